from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.db import transaction
from django.utils import timezone

from siteway.accounts.models import User
from siteway.accounts.tests.factories import UserFactory
from siteway.notifications.models import Notification, PendingDelivery
from siteway.notifications.tasks import MAX_FAILURE_COUNT, deliver_pending_notifications
from siteway.notifications.tests.helpers import notify_requestor
from tests.concurrency import run_concurrently

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("immediate_commit_hooks")]

MAILBOX_FULL_ERROR = SMTPRecipientsRefused({"user@example.com": (452, b"Mailbox full")})


def patch_send_mail(side_effect):
    return patch("siteway.core.mail.send_mail", side_effect=side_effect)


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


def test_registration_reaches_gateway(requestor_client, push_gateway):
    requestor_client.post("/api/v1/push/registrations", {"token": "installation-1"})

    assert push_gateway.user_id_by_token == {"installation-1": requestor_client.user.id}
