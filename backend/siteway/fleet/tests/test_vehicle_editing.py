import uuid

import pytest

from siteway.fleet.tests.factories import VehicleFactory
from siteway.locations.tests.factories import HubFactory


def create_vehicle(client, hub, **overrides):
    payload = {"plate": "KT 482 VN", "type": "van", "seat_count": 8, "payload_kg": 900, "hub_id": hub.id}
    return client.post("/api/v1/vehicles", {**payload, **overrides})


def test_new_vehicle_is_available(administrator_client, hub):
    assert create_vehicle(administrator_client, hub).json()["status"] == "available"


def test_repeated_create_returns_stored_vehicle(administrator_client, hub):
    vehicle_id = uuid.uuid4()

    assert [create_vehicle(administrator_client, hub, id=vehicle_id).status_code for _ in range(2)] == [201, 200]


def test_plate_that_differs_only_in_case_and_separators_is_refused(administrator_client, hub):
    VehicleFactory(plate="kt-482vn")

    assert create_vehicle(administrator_client, hub).json()["code"] == "duplicate_plate"


@pytest.mark.parametrize(("field", "value"), [("plate", "- -"), ("seat_count", -1), ("payload_kg", 10**10)])
def test_invalid_value_is_reported_on_its_field(administrator_client, hub, field, value):
    assert list(create_vehicle(administrator_client, hub, **{field: value}).json()["field_errors"]) == [field]


def test_vehicle_cannot_join_inactive_hub(administrator_client):
    assert create_vehicle(administrator_client, HubFactory(is_active=False)).json()["code"] == "hub_unavailable"


def test_update_cannot_return_vehicle_to_service(administrator_client):
    vehicle = VehicleFactory(is_out_of_service=True)

    response = administrator_client.patch(
        f"/api/v1/vehicles/{vehicle.id}", {"seat_count": 12, "status": "available", "is_out_of_service": False}
    )

    assert (response.json()["seat_count"], response.json()["status"]) == (12, "out_of_service")
