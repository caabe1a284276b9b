import pytest

from siteway.accounts.tests.factories import DriverFactory, InvitedUserFactory, UserFactory
from siteway.locations.tests.factories import HubFactory, LocationFactory
from tests.helpers import count_queries


def list_users(client, **query):
    return client.get("/api/v1/users", query).json()["results"]


@pytest.mark.parametrize("search", ["AMARA", "okoye amara", "a.o@site", "x-204"])
def test_search_matches_name_email_or_employee_number(administrator_client, search):
    UserFactory(name="Amara Okoye", email="a.o@site.example", employee_number="X-20417")

    assert [user["name"] for user in list_users(administrator_client, search=search)] == ["Amara Okoye"]


def test_search_treats_wildcard_as_text(administrator_client):
    assert list_users(administrator_client, search="%") == []


def test_role_and_hub_filters_combine(administrator_client, hub):
    driver = DriverFactory(hub=hub)
    DriverFactory(hub=HubFactory())

    users = list_users(administrator_client, role="driver", hub_id=hub.id)

    assert [user["id"] for user in users] == [str(driver.id)]


@pytest.mark.parametrize("status", ["active", "invited", "inactive"])
def test_status_filter_agrees_with_reported_status(administrator_client, status):
    InvitedUserFactory()
    InvitedUserFactory(is_active=False)

    assert [user["status"] for user in list_users(administrator_client, status=status)] == [status]


def test_active_count_includes_invited_users(administrator_client):
    InvitedUserFactory.create_batch(2)
    UserFactory(is_active=False)

    counts = administrator_client.get("/api/v1/users/summary").json()

    assert counts == {"active_count": 3, "invited_count": 2, "inactive_count": 1}


def test_list_query_count_is_constant(administrator_client, hub):
    expected_count = count_queries(administrator_client, "/api/v1/users")

    LocationFactory().clerks.set(UserFactory.create_batch(49, hub=hub))

    assert count_queries(administrator_client, "/api/v1/users") == expected_count
