import pytest

from siteway.locations.tests.factories import HubFactory, LocationFactory
from tests.helpers import count_queries


def build_payload(hub, **overrides):
    return {"name": "North Camp", "latitude": 4.9, "longitude": 7.0, "hub_id": str(hub.id), **overrides}


def test_create_location_rejects_name_that_differs_only_in_case(administrator_client, hub):
    LocationFactory(name="NORTH CAMP")

    response = administrator_client.post("/api/v1/locations", build_payload(hub))

    assert response.json()["field_errors"] == {"name": ["Another location has this name."]}


@pytest.mark.parametrize("latitude", [90.1, "NaN"])
def test_create_location_rejects_invalid_latitude(administrator_client, hub, latitude):
    response = administrator_client.post("/api/v1/locations", build_payload(hub, latitude=latitude))

    assert list(response.json()["field_errors"]) == ["latitude"]


def test_deactivated_location_leaves_active_list(administrator_client):
    location = LocationFactory()

    administrator_client.patch(f"/api/v1/locations/{location.id}", {"is_active": False})

    assert administrator_client.get("/api/v1/locations?is_active=true").json()["results"] == []


def test_hub_with_active_location_cannot_be_deactivated(administrator_client, hub):
    LocationFactory(hub=hub)

    response = administrator_client.patch(f"/api/v1/hubs/{hub.id}", {"is_active": False})

    assert response.json()["code"] == "hub_has_locations"


def test_location_cannot_be_reactivated_at_inactive_hub(administrator_client):
    location = LocationFactory(is_active=False, hub=HubFactory(is_active=False))

    response = administrator_client.patch(f"/api/v1/locations/{location.id}", {"is_active": True})

    assert response.json()["code"] == "hub_unavailable"


def test_next_page_continues_in_name_order(requestor_client):
    for name in ["C", "A", "B"]:
        LocationFactory(name=name)

    first_page = requestor_client.get("/api/v1/locations?page_size=2").json()
    second_page = requestor_client.get(first_page["next"]).json()

    assert [row["name"] for row in first_page["results"] + second_page["results"]] == ["A", "B", "C"]


@pytest.mark.parametrize("path", ["/api/v1/locations", "/api/v1/hubs"])
def test_list_query_count_is_constant(requestor_client, path):
    LocationFactory()
    expected_count = count_queries(requestor_client, path)

    LocationFactory.create_batch(49)

    assert count_queries(requestor_client, path) == expected_count
