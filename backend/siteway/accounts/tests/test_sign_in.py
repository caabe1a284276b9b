from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from config import settings as production_settings
from siteway.accounts.models import User
from siteway.accounts.tests.factories import PASSWORD, UserFactory


@pytest.fixture
def user(db):
    return UserFactory(email="amara@example.com")


def post_sign_in(email="amara@example.com", password=PASSWORD):
    return APIClient().post("/api/v1/auth/login", {"email": email, "password": password})


def post_refresh_token(path, tokens):
    return APIClient().post(f"/api/v1/auth/{path}", {"refresh": tokens["refresh"]})


def get_profile(tokens):
    return APIClient().get("/api/v1/me", headers={"Authorization": f"Bearer {tokens['access']}"})


def fail_sign_ins(count, email="amara@example.com"):
    for _ in range(count):
        post_sign_in(email, "wrong")


def test_sign_in_accepts_email_in_any_case(user):
    tokens = post_sign_in(" Amara@Example.com ").json()

    assert get_profile(tokens).json()["id"] == str(user.id)


def test_production_hasher_stores_argon2id_with_19_mib(db, settings):
    settings.PASSWORD_HASHERS = production_settings.PASSWORD_HASHERS

    assert UserFactory().password.startswith("argon2$argon2id$v=19$m=19456,")


def test_refresh_token_is_not_stored(user):
    post_sign_in()

    assert OutstandingToken.objects.get(user=user).token == ""


def test_wrong_password_and_unknown_email_get_same_answer(user):
    wrong_password_response = post_sign_in(password="wrong")
    unknown_email_response = post_sign_in("nobody@example.com")

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json() == unknown_email_response.json()


def test_sign_in_is_throttled_after_ten_failures(user):
    fail_sign_ins(10)

    assert post_sign_in().status_code == 429


def test_throttle_ends_after_fifteen_minutes(user, time_machine):
    fail_sign_ins(10)

    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

    assert post_sign_in().status_code == 200


def test_throttle_does_not_affect_other_accounts(user):
    fail_sign_ins(10, "other@example.com")

    assert post_sign_in().status_code == 200


def test_refresh_token_can_be_reused(user):
    tokens = post_sign_in().json()
    post_refresh_token("refresh", tokens)

    assert get_profile(post_refresh_token("refresh", tokens).json()).status_code == 200


def test_sign_out_revokes_refresh_token(user):
    tokens = post_sign_in().json()

    post_refresh_token("logout", tokens)

    assert post_refresh_token("refresh", tokens).status_code == 401


def test_repeated_sign_out_succeeds(user):
    tokens = post_sign_in().json()
    post_refresh_token("logout", tokens)

    assert post_refresh_token("logout", tokens).status_code == 204


@pytest.mark.parametrize("changes", [{"is_active": False}, {"password": "other-hash"}])
def test_deactivation_and_password_change_invalidate_both_tokens(user, changes):
    tokens = post_sign_in().json()

    User.objects.update(**changes)

    assert get_profile(tokens).status_code == 401
    assert post_refresh_token("refresh", tokens).status_code == 401
