from rest_framework.test import APIClient
from rest_framework_simplejwt.token_blacklist.models import BlacklistedToken

from siteway.accounts.services.sign_in import issue_tokens
from siteway.accounts.tests.factories import PASSWORD


def change_password(client, current_password=PASSWORD, new_password="another-long-password"):
    return client.post("/api/v1/me/password", {"current_password": current_password, "new_password": new_password})


def test_password_change_returns_working_tokens(driver_client):
    tokens = change_password(driver_client).json()

    assert APIClient().post("/api/v1/auth/refresh", {"refresh": tokens["refresh"]}).status_code == 200


def test_password_change_blacklists_earlier_refresh_tokens(driver_client):
    earlier_tokens = issue_tokens(driver_client.user)

    change_password(driver_client)

    assert BlacklistedToken.objects.get().token.user == driver_client.user
    assert APIClient().post("/api/v1/auth/refresh", {"refresh": earlier_tokens.refresh}).status_code == 401


def test_wrong_current_password_is_a_field_error(driver_client):
    response = change_password(driver_client, current_password="wrong")

    assert response.status_code == 422
    assert list(response.json()["field_errors"]) == ["current_password"]


def test_common_password_is_refused(driver_client):
    assert list(change_password(driver_client, new_password="password123").json()["field_errors"]) == ["new_password"]


def test_current_password_attempts_are_throttled(driver_client):
    for _ in range(10):
        change_password(driver_client, current_password="wrong")

    assert change_password(driver_client).status_code == 429
