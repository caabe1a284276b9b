import uuid

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from siteway.accounts.selectors import list_active_administrators
from siteway.accounts.services.sign_in import issue_tokens
from siteway.accounts.tests.factories import PASSWORD, InvitedUserFactory, UserFactory
from siteway.core.roles import Role
from siteway.locations.tests.factories import HubFactory, LocationFactory
from tests.concurrency import run_concurrently
from tests.helpers import UserClient


def create_user(client, **overrides):
    payload = {"name": "Ines Duarte", "email": "ines@example.com", "employee_number": "X-1", "roles": ["clerk"]}
    return client.post("/api/v1/users", {**payload, **overrides})


def update_user(client, user, **changes):
    return client.patch(f"/api/v1/users/{user.id}", changes)


def test_email_is_stored_in_lower_case(administrator_client):
    assert create_user(administrator_client, email="Ines@Example.COM").json()["email"] == "ines@example.com"


def test_pasted_email_is_stored_without_direction_marks(administrator_client):
    assert create_user(administrator_client, email="ines@example.com\u202c").json()["email"] == "ines@example.com"


@pytest.mark.parametrize(("field", "value"), [("email", "TAKEN@example.com"), ("employee_number", "t-1")])
def test_duplicate_in_other_letter_case_is_refused(administrator_client, field, value):
    UserFactory(email="taken@example.com", employee_number="T-1")

    assert create_user(administrator_client, **{field: value}).json()["code"] == f"duplicate_{field}"


@pytest.mark.parametrize(
    ("field", "value"),
    [("roles", []), ("password", "short"), ("hub_id", uuid.UUID(int=1)), ("location_ids", [uuid.UUID(int=1)])],
)
def test_invalid_value_is_reported_on_its_field(administrator_client, field, value):
    assert list(create_user(administrator_client, **{field: value}).json()["field_errors"]) == [field]


def test_repeated_create_sends_one_invitation(administrator_client, immediate_commit_hooks, mailoutbox):
    user_id = uuid.uuid4()

    status_codes = [create_user(administrator_client, id=user_id).status_code for _ in range(2)]

    assert status_codes == [201, 200]
    assert [(message.subject, message.to) for message in mailoutbox] == [("Welcome to Siteway", ["ines@example.com"])]


def test_user_created_with_password_is_not_invited(administrator_client, immediate_commit_hooks, mailoutbox):
    response = create_user(administrator_client, password=PASSWORD)

    assert response.json()["status"] == "active"
    assert mailoutbox == []


def test_corrected_email_receives_new_invitation(administrator_client, published_events, mailoutbox):
    update_user(administrator_client, InvitedUserFactory(), email="corrected@example.com")

    assert [message.to for message in mailoutbox] == [["corrected@example.com"]]


def test_other_edit_does_not_repeat_invitation(administrator_client, published_events, mailoutbox):
    update_user(administrator_client, InvitedUserFactory(), name="New Name")

    assert mailoutbox == []


def test_password_set_by_administrator_allows_sign_in(administrator_client):
    user = InvitedUserFactory()

    update_user(administrator_client, user, password=PASSWORD)

    assert APIClient().post("/api/v1/auth/login", {"email": user.email, "password": PASSWORD}).status_code == 200


def test_new_planner_needs_hub(administrator_client):
    response = create_user(administrator_client, roles=["planner"])

    assert response.json()["field_errors"] == {"hub_id": ["A planner needs a hub."]}


def test_planner_cannot_lose_hub(administrator_client, planner_client):
    assert update_user(administrator_client, planner_client.user, hub_id=None).json()["code"] == "hub_required"


def test_user_cannot_move_to_inactive_hub(administrator_client):
    response = update_user(administrator_client, UserFactory(), hub_id=HubFactory(is_active=False).id)

    assert response.json()["code"] == "hub_unavailable"


def test_inactive_site_cannot_be_added(administrator_client):
    response = create_user(administrator_client, location_ids=[LocationFactory(is_active=False).id])

    assert response.json()["code"] == "location_unavailable"


def test_user_keeps_hub_and_site_that_became_inactive(administrator_client):
    location = LocationFactory(is_active=False, hub=HubFactory(is_active=False))
    user = UserFactory(hub=location.hub)
    user.locations.add(location)

    response = update_user(administrator_client, user, hub_id=location.hub_id, location_ids=[location.id])

    assert response.status_code == 200


def test_update_leaves_omitted_fields_unchanged(administrator_client, hub):
    user = create_user(
        administrator_client, hub_id=hub.id, location_ids=[LocationFactory().id], is_commute_entitled=True
    ).json()

    response = administrator_client.patch(f"/api/v1/users/{user['id']}", {"name": "Ines Silva"})

    assert response.json() == {**user, "name": "Ines Silva"}


def test_refresh_token_stays_revoked_after_reactivation(administrator_client):
    user = UserFactory()
    tokens = issue_tokens(user)

    update_user(administrator_client, user, is_active=False)
    update_user(administrator_client, user, is_active=True)

    assert APIClient().post("/api/v1/auth/refresh", {"refresh": tokens.refresh}).status_code == 401


def test_update_publishes_profile_change_to_that_user(administrator_client, published_events):
    user = UserFactory(last_login=timezone.now())

    update_user(administrator_client, user, is_commute_entitled=True)

    assert (user.id, {"type": "changed", "topics": ["profile"]}) in published_events


@pytest.mark.parametrize("changes", [{"is_active": False}, {"roles": ["manager"]}])
def test_last_active_administrator_is_protected(administrator_client, changes):
    UserFactory(roles=[Role.ADMINISTRATOR], is_active=False)

    response = update_user(administrator_client, administrator_client.user, **changes)

    assert response.json()["code"] == "last_administrator"
    assert list_active_administrators().count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_demotions_leave_one_administrator():
    first, second = UserFactory.create_batch(2, roles=[Role.ADMINISTRATOR])

    responses = run_concurrently(
        lambda: update_user(UserClient(first), first, roles=["manager"]),
        lambda: update_user(UserClient(second), second, is_active=False),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
    assert list_active_administrators().count() == 1
