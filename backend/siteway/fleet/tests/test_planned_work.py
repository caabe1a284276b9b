from datetime import timedelta

import pytest

from siteway.fleet.assignment import REASSIGNMENT_REQUIRED
from siteway.fleet.models import Reservation, ReservationKind
from siteway.fleet.tests.factories import ReservationFactory
from siteway.notifications.models import Notification

BLOCKING_CHANGES = [
    ("vehicles", {"is_active": False}),
    ("users", {"is_active": False}),
    ("users", {"roles": ["requestor"]}),
]


def build_path(collection, reservation):
    record_id = reservation.vehicle_id if collection == "vehicles" else reservation.driver_id
    return f"/api/v1/{collection}/{record_id}"


@pytest.mark.parametrize("collection", ["vehicles", "users"])
def test_planned_work_lists_own_reservations_in_time_order(administrator_client, collection):
    trip = ReservationFactory()
    journey = ReservationFactory(
        kind=ReservationKind.JOURNEY,
        vehicle=trip.vehicle,
        driver=trip.driver,
        starts_at=trip.starts_at - timedelta(hours=1),
    )
    ReservationFactory()

    work = administrator_client.get(f"{build_path(collection, trip)}/planned-work").json()

    assert (work["trip_count"], work["journey_count"]) == (1, 1)
    assert [item["reference"] for item in work["items"]] == [journey.reference, trip.reference]


@pytest.mark.parametrize(("collection", "changes"), BLOCKING_CHANGES)
def test_blocking_change_flags_planned_work(administrator_client, collection, changes):
    reservation = ReservationFactory()

    administrator_client.patch(build_path(collection, reservation), changes)

    assert Reservation.objects.get(REASSIGNMENT_REQUIRED) == reservation


@pytest.mark.parametrize(("collection", "changes"), BLOCKING_CHANGES)
def test_repeated_blocking_change_notifies_planner_once(administrator_client, planner_client, hub, collection, changes):
    reservation = ReservationFactory(hub=hub)

    for _ in range(2):
        administrator_client.patch(build_path(collection, reservation), changes)

    notification = planner_client.user.notifications.get()
    assert (notification.target, notification.target_id) == ("planner_trip", reservation.id)


def test_vehicle_deactivation_notifies_driver(administrator_client):
    reservation = ReservationFactory()

    administrator_client.patch(build_path("vehicles", reservation), {"is_active": False})

    assert "Do not drive it" in reservation.driver.notifications.get().body


@pytest.mark.parametrize(
    ("kind", "changes", "expected_count"),
    [
        (ReservationKind.TRIP, {"seat_count": 7}, 1),
        (ReservationKind.TRIP, {"seat_count": 9, "payload_kg": 1}, 0),
        (ReservationKind.JOURNEY, {"payload_kg": 999}, 1),
        (ReservationKind.JOURNEY, {"seat_count": 1, "payload_kg": 1001}, 0),
    ],
)
def test_planner_is_notified_of_reduced_capacity_that_work_uses(
    administrator_client, planner_client, hub, kind, changes, expected_count
):
    reservation = ReservationFactory(hub=hub, kind=kind, vehicle__seat_count=8, vehicle__payload_kg=1000)

    administrator_client.patch(build_path("vehicles", reservation), changes)

    assert planner_client.user.notifications.count() == expected_count


def test_renaming_driver_notifies_nobody(administrator_client, planner_client, hub):
    reservation = ReservationFactory(hub=hub)

    administrator_client.patch(build_path("users", reservation), {"name": "New Name"})

    assert not Notification.objects.exists()
