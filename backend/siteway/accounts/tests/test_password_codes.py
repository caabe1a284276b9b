import re
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from siteway.accounts.models import PasswordCode, User
from siteway.accounts.tasks import delete_expired_credentials, send_pending_password_codes
from siteway.accounts.tests.factories import InvitedUserFactory, UserFactory
from tests.concurrency import run_concurrently

EMAIL = "amara@example.com"
UNKNOWN_EMAIL = "nobody@example.com"
NEW_PASSWORD = "another-long-password"


@pytest.fixture
def user(db):
    return UserFactory(email=EMAIL)


def request_code(email=EMAIL):
    return APIClient().post("/api/v1/auth/password-code", {"email": email})


def read_mailed_code():
    send_pending_password_codes()
    return re.search(r"^\d{8}$", mail.outbox[-1].body, re.MULTILINE).group()


def obtain_code():
    request_code()
    return read_mailed_code()


def redeem_code(code, email=EMAIL, password=NEW_PASSWORD):
    return APIClient().post("/api/v1/auth/password", {"email": email, "code": code, "password": password})


def sign_in(password):
    return APIClient().post("/api/v1/auth/login", {"email": EMAIL, "password": password})


def test_redeemed_code_returns_working_tokens(user):
    tokens = redeem_code(obtain_code(), email=EMAIL.upper()).json()

    assert APIClient().get("/api/v1/me", headers={"Authorization": f"Bearer {tokens['access']}"}).status_code == 200
    assert APIClient().post("/api/v1/auth/refresh", {"refresh": tokens["refresh"]}).status_code == 200


def test_new_password_works_despite_earlier_failed_sign_ins(user):
    for _ in range(10):
        sign_in("wrong")

    redeem_code(obtain_code())

    assert sign_in(NEW_PASSWORD).status_code == 200


def test_code_is_single_use(user):
    code = obtain_code()
    redeem_code(code)

    assert redeem_code(code).json()["code"] == "invalid_code"


@pytest.mark.django_db(transaction=True)
def test_concurrent_redemptions_succeed_once(user):
    code = obtain_code()

    responses = run_concurrently(lambda: redeem_code(code), lambda: redeem_code(code))

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(
    ("user_factory", "age", "expected_status"),
    [
        (UserFactory, timedelta(minutes=29), 200),
        (UserFactory, timedelta(minutes=31), 422),
        (InvitedUserFactory, timedelta(days=6), 200),
        (InvitedUserFactory, timedelta(days=7, minutes=1), 422),
    ],
)
def test_code_expires(db, time_machine, user_factory, age, expected_status):
    user_factory(email=EMAIL)
    code = obtain_code()

    time_machine.move_to(timezone.now() + age)

    assert redeem_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(user, failure_count, expected_status):
    code = obtain_code()

    for _ in range(failure_count):
        redeem_code("wrong")

    assert redeem_code(code).status_code == expected_status


def test_weak_password_does_not_consume_code(user):
    code = obtain_code()

    redeem_code(code, password="short")

    assert redeem_code(code).status_code == 200


def test_new_code_replaces_previous_code(user):
    previous_code, new_code = obtain_code(), obtain_code()

    assert [redeem_code(code).status_code for code in (previous_code, new_code)] == [422, 200]


def test_code_does_not_work_for_next_owner_of_address(user):
    code = obtain_code()

    User.objects.update(email="moved@example.com")
    UserFactory(email=EMAIL)

    assert redeem_code(code).status_code == 422


def test_code_is_not_stored_in_plain_text(user):
    code = obtain_code()

    assert code not in str(PasswordCode.objects.values().get())


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_request_limit_is_the_same_with_and_without_account(user, email):
    assert [request_code(email).status_code for _ in range(4)] == [204, 204, 204, 429]


def test_request_limit_ends_after_one_hour(user, time_machine):
    for _ in range(3):
        request_code()

    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert request_code().status_code == 204


def test_wrong_code_and_unknown_address_get_same_answer(user):
    obtain_code()

    assert redeem_code("wrong").json() == redeem_code("wrong", email=UNKNOWN_EMAIL).json()


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_address_without_active_account_gets_no_email(db, mailoutbox, email):
    UserFactory(email=EMAIL, is_active=False)
    request_code(email)

    send_pending_password_codes()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("first_result", "expected_retry_count"),
    [
        (ConnectionRefusedError(), 1),
        (SMTPRecipientsRefused({EMAIL: (450, b"Greylisted")}), 1),
        (SMTPRecipientsRefused({EMAIL: (550, b"Unknown user")}), 0),
        (SMTPDataError(554, b"Rejected"), 0),
        (1, 0),
    ],
)
def test_email_is_retried_only_after_temporary_failure(
    user, time_machine, mailoutbox, first_result, expected_retry_count
):
    request_code()
    with patch.object(mail.EmailMessage, "send", side_effect=[first_result]):
        send_pending_password_codes()

    time_machine.move_to(timezone.now() + timedelta(minutes=2))
    send_pending_password_codes()

    assert len(mailoutbox) == expected_retry_count


def test_lifetime_starts_when_delayed_email_is_sent(user, time_machine):
    request_code()

    time_machine.move_to(timezone.now() + timedelta(hours=3))
    delete_expired_credentials()

    assert redeem_code(read_mailed_code()).status_code == 200


def test_cleanup_deletes_expired_code(user, time_machine):
    obtain_code()

    time_machine.move_to(timezone.now() + timedelta(hours=2))
    delete_expired_credentials()

    assert not PasswordCode.objects.exists()


def test_resent_invitation_activates_user(administrator_client):
    user = InvitedUserFactory(email=EMAIL)

    administrator_client.post(f"/api/v1/users/{user.id}/invitation")
    redeem_code(read_mailed_code())

    assert administrator_client.get(f"/api/v1/users/{user.id}").json()["status"] == "active"


@pytest.mark.parametrize(("is_active", "expected_code"), [(True, "user_has_password"), (False, "user_inactive")])
def test_only_invited_user_can_be_invited_again(administrator_client, is_active, expected_code):
    user = UserFactory(is_active=is_active)

    assert administrator_client.post(f"/api/v1/users/{user.id}/invitation").json()["code"] == expected_code
