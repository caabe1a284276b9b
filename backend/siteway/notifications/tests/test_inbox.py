import pytest

from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.notifications.tests.helpers import notify_requestor

pytestmark = pytest.mark.django_db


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


def test_notification_of_other_user_cannot_be_marked_read(requestor_client):
    other_user = UserFactory()
    notify_requestor(other_user)

    requestor_client.post("/api/v1/notifications/read", {"notification_ids": [other_user.notifications.get().id]})

    assert not other_user.notifications.get().is_read
