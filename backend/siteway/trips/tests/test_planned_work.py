"""The effect on a trip of an administrator's change to its vehicle or locations."""

import pytest

from siteway.fleet.models import Reservation, Vehicle


@pytest.mark.parametrize(("seat_count", "expected_reasons"), [(1, [["reassign"]]), (2, [])])
def test_board_flags_trip_that_exceeds_reduced_seats(assign_trip, planner_client, seat_count, expected_reasons):
    assign_trip(rides=["AB", "AB"], start_minutes=60)

    Vehicle.objects.update(seat_count=seat_count)

    rows = planner_client.get("/api/v1/trips/board").json()["attention_trips"]
    assert [row["attention_reasons"] for row in rows] == expected_reasons


def test_running_trip_is_not_flagged_for_reduced_seats(start_trip):
    trip = start_trip(rides=["AB", "AB"])

    Vehicle.objects.update(seat_count=1)

    assert trip.get_trip()["is_reassignment_required"] is False


def test_cancelled_request_releases_its_seat_and_location(assign_trip):
    trip = assign_trip(rides=["AC", "BC"], route="ABC")

    trip.cancel_as_requestor(0)

    expected_ids = [trip.get_location(name).id for name in "BC"]
    assert Reservation.objects.values_list("required_seat_count", "location_ids").get() == (1, expected_ids)


def test_trip_is_planned_work_of_its_stop(assign_trip, administrator_client):
    location = assign_trip().get_location("B")

    response = administrator_client.get(f"/api/v1/locations/{location.id}/planned-work")

    assert response.json()["trip_count"] == 1
