from datetime import timedelta

import pytest

from siteway.fleet.assignment import select_reassignment_required
from siteway.fleet.models import Reservation, ReservationKind
from siteway.fleet.tests.factories import ReservationFactory
from siteway.notifications.models import Notification

BLOCKING_CHANGES = [
    ("vehicles", {"is_active": False}),
    ("users", {"is_active": False}),
    ("users", {"roles": ["requestor"]}),
]
CAPACITY_CASES = [
    ({"required_seat_count": 5}, {"seat_count": 4}, 1),
    ({"required_seat_count": 5}, {"seat_count": 5, "payload_kg": 0}, 0),
    ({"required_seat_count": 5, "is_running": True}, {"seat_count": 4}, 0),
    ({"kind": ReservationKind.JOURNEY, "required_payload_kg": 600}, {"payload_kg": 599}, 1),
    ({"kind": ReservationKind.JOURNEY, "required_payload_kg": 600}, {"seat_count": 0, "payload_kg": 600}, 0),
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

    assert Reservation.objects.get(select_reassignment_required()) == reservation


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


@pytest.mark.parametrize(("work", "changes", "expected_count"), CAPACITY_CASES)
def test_planner_is_notified_only_of_work_that_no_longer_fits(
    administrator_client, planner_client, hub, work, changes, expected_count
):
    reservation = ReservationFactory(hub=hub, **work)

    administrator_client.patch(build_path("vehicles", reservation), changes)

    assert planner_client.user.notifications.count() == expected_count


@pytest.mark.parametrize(("work", "limits", "expected_count"), CAPACITY_CASES)
def test_planned_work_lists_only_work_that_exceeds_limits(administrator_client, work, limits, expected_count):
    reservation = ReservationFactory(**work)

    response = administrator_client.get(f"{build_path('vehicles', reservation)}/planned-work", limits)

    assert len(response.json()["items"]) == expected_count


def test_renaming_driver_notifies_nobody(administrator_client, planner_client, hub):
    reservation = ReservationFactory(hub=hub)

    administrator_client.patch(build_path("users", reservation), {"name": "New Name"})

    assert not Notification.objects.exists()
