from datetime import timedelta

import pytest
from django.utils import timezone

from siteway.fleet.tests.factories import ReservationFactory, VehicleFactory


def list_options(client, resource, **filters):
    starts_at = timezone.now() + timedelta(hours=2)
    query = {"starts_at": starts_at, "ends_at": starts_at + timedelta(minutes=30), **filters}
    return client.get(f"/api/v1/availability/{resource}", query).json()["results"]


@pytest.mark.parametrize(
    ("attributes", "expected_reason"),
    [
        ({}, None),
        ({"is_out_of_service": True}, "out_of_service"),
        ({"seat_count": 6}, "too_few_seats"),
        ({"payload_kg": 499}, "payload_too_low"),
    ],
)
def test_vehicle_is_listed_with_unavailable_reason(planner_client, attributes, expected_reason):
    VehicleFactory(**attributes)

    [option] = list_options(planner_client, "vehicles", passenger_count=8, weight_kg=500)

    assert option["unavailable_reason"] == expected_reason


@pytest.mark.parametrize("resource", ["vehicles", "drivers"])
def test_overlapping_reservation_makes_option_busy(planner_client, resource):
    ReservationFactory()

    assert list_options(planner_client, resource)[0]["unavailable_reason"] == "busy"


def test_reservation_being_edited_does_not_make_option_busy(planner_client):
    reservation = ReservationFactory()

    assert list_options(planner_client, "drivers", excluded_id=reservation.id)[0]["unavailable_reason"] is None


def test_vehicles_are_ordered_by_availability_then_hub_then_size(planner_client, hub):
    VehicleFactory(plate="TOO SMALL", hub=hub, seat_count=2)
    VehicleFactory(plate="OTHER HUB", seat_count=4)
    VehicleFactory(plate="TRUCK", hub=hub, seat_count=4, type="truck")
    VehicleFactory(plate="LARGE", hub=hub, seat_count=20)
    VehicleFactory(plate="SMALLEST", hub=hub, seat_count=4)

    options = list_options(planner_client, "vehicles", passenger_count=4)

    assert [option["plate"] for option in options] == ["SMALLEST", "LARGE", "TRUCK", "OTHER HUB", "TOO SMALL"]
