from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.db import transaction
from django.utils import timezone

from siteway.accounts.models import User
from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.notifications.audiences import select_users
from siteway.notifications.models import Notification, NotificationTarget, PendingDelivery
from siteway.notifications.services import notify_users
from siteway.notifications.tasks import MAX_FAILURE_COUNT, deliver_pending_notifications
from tests.concurrency import run_concurrently

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("immediate_commit_hooks")]

MAILBOX_FULL_ERROR = SMTPRecipientsRefused({"user@example.com": (452, b"Mailbox full")})


def patch_send_mail(side_effect):
    return patch("siteway.core.mail.send_mail", side_effect=side_effect)


def notify_requestor(user, *, title="Vehicle assigned", is_emailed=False):
    notify_users(
        audience=select_users(Role.REQUESTOR, user.id),
        title=title,
        body="Pickup at 07:50.",
        target=NotificationTarget.REQUESTOR_REQUEST,
        is_emailed=is_emailed,
    )


def test_notification_is_pushed_once(push_gateway):
    user = UserFactory()

    notify_requestor(user)
    deliver_pending_notifications()

    assert [message.user_id for message in push_gateway.messages] == [user.id]


def test_failed_push_is_retried_by_periodic_task(push_gateway):
    push_gateway.is_failing = True
    notify_requestor(UserFactory())

    push_gateway.is_failing = False
    deliver_pending_notifications()

    assert len(push_gateway.messages) == 1


def test_email_is_sent_while_push_fails(push_gateway, mailoutbox):
    user = UserFactory()
    push_gateway.is_failing = True

    notify_requestor(user, is_emailed=True)

    assert [message.to for message in mailoutbox] == [[user.email]]


@pytest.mark.parametrize("error", [MAILBOX_FULL_ERROR, SMTPDataError(451, b"Try again later")])
def test_temporarily_refused_email_is_retried(error, mailoutbox):
    with patch_send_mail(error):
        notify_requestor(UserFactory(), is_emailed=True)

    deliver_pending_notifications()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    "error", [SMTPRecipientsRefused({"user@example.com": (550, b"No such user")}), SMTPDataError(554, b"Rejected")]
)
def test_permanently_refused_email_is_not_retried(error, mailoutbox):
    with patch_send_mail(error):
        notify_requestor(UserFactory(), is_emailed=True)

    deliver_pending_notifications()

    assert mailoutbox == []


@pytest.mark.parametrize("error", [MAILBOX_FULL_ERROR, UnicodeError("encoding with 'idna' codec failed")])
def test_deferred_emails_do_not_block_later_ones(error):
    users = UserFactory.create_batch(MAX_FAILURE_COUNT + 1)
    with patch_send_mail(error):
        for user in users:
            notify_requestor(user, is_emailed=True)

    with patch_send_mail([error] * MAX_FAILURE_COUNT + [None]):
        deliver_pending_notifications()

    assert {delivery.notification.user for delivery in PendingDelivery.objects.all()} == set(users[:-1])


@pytest.mark.parametrize(("outage_hours", "expected_email_count"), [(23, 1), (25, 0)])
def test_email_is_retried_for_24_hours(time_machine, mailoutbox, outage_hours, expected_email_count):
    with patch_send_mail(ConnectionRefusedError):
        notify_requestor(UserFactory(), is_emailed=True)
    time_machine.move_to(timezone.now() + timedelta(hours=outage_hours))

    deliver_pending_notifications()

    assert (len(mailoutbox), PendingDelivery.objects.count()) == (expected_email_count, 0)


def test_pending_email_is_discarded_after_deactivation(mailoutbox):
    with patch_send_mail(ConnectionRefusedError):
        notify_requestor(UserFactory(), is_emailed=True)
    User.objects.update(is_active=False)

    deliver_pending_notifications()

    assert (mailoutbox, PendingDelivery.objects.count()) == ([], 0)


@pytest.mark.django_db(transaction=True)
def test_inbox_row_is_not_locked_while_worker_waits_for_mail_server():
    unlocked_counts = []

    @transaction.atomic
    def count_unlocked_notifications():
        unlocked_counts.append(len(Notification.objects.select_for_update(no_key=True, skip_locked=True)))

    with patch_send_mail(lambda *args, **kwargs: run_concurrently(count_unlocked_notifications)):
        notify_requestor(UserFactory(), is_emailed=True)

    assert unlocked_counts == [1]


def test_line_break_in_title_stays_out_of_email_headers(mailoutbox):
    notify_requestor(UserFactory(), title="Gate\nBcc: x@example.com", is_emailed=True)

    assert mailoutbox[0].subject == "Gate Bcc: x@example.com"


@pytest.mark.parametrize("attributes", [{"is_active": False}, {"roles": [Role.MANAGER]}])
def test_inactive_user_or_user_without_role_is_not_notified(attributes):
    user = UserFactory(**attributes)

    notify_requestor(user)

    assert not user.notifications.exists()


def test_inbox_lists_only_own_notifications(requestor_client):
    notify_requestor(requestor_client.user, title="Own")
    notify_requestor(UserFactory(), title="Other")

    response = requestor_client.get("/api/v1/notifications")

    assert [row["title"] for row in response.json()["results"]] == ["Own"]


def test_mark_read_reduces_unread_count(requestor_client):
    notify_requestor(requestor_client.user)
    notify_requestor(requestor_client.user)
    notification_id = requestor_client.user.notifications.first().id

    requestor_client.post("/api/v1/notifications/read", {"notification_ids": [notification_id]})

    assert requestor_client.get("/api/v1/notifications/summary").json() == {"unread_count": 1}


def test_registration_reaches_gateway(requestor_client, push_gateway):
    requestor_client.post("/api/v1/push/registrations", {"token": "installation-1"})

    assert push_gateway.user_id_by_token == {"installation-1": requestor_client.user.id}
