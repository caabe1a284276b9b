import pytest

from siteway.accounts.tests.factories import DriverFactory
from siteway.fleet.models import Reservation
from siteway.trips.models import Trip, TripPassenger
from siteway.trips.services import cancellation
from tests.helpers import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def race_calls(*functions):
    return [response.status_code for response in run_concurrently(*functions)]


def test_overlapping_trips_for_one_vehicle_leave_refused_requests_submitted(draft_trip):
    first_trip = draft_trip()
    second_trip = draft_trip(vehicle=first_trip.vehicle, start_minutes=5)

    status_codes = race_calls(first_trip.post_plan, second_trip.post_plan)

    request_statuses = first_trip.list_request_statuses() + second_trip.list_request_statuses()
    assert sorted(zip(status_codes, request_statuses, strict=True)) == [(201, "assigned"), (422, "submitted")]


def test_requests_join_only_one_of_two_concurrent_trips(draft_trip):
    first_trip, second_trip = draft_trip(rides=["AB", "AB"]), draft_trip()
    second_trip.payload["request_ids"] = first_trip.payload["request_ids"][::-1]

    status_codes = race_calls(first_trip.post_plan, second_trip.post_plan)

    assert (sorted(status_codes), Reservation.objects.count(), TripPassenger.objects.count()) == ([201, 422], 1, 2)


def test_either_cancellation_or_start_wins(assign_trip):
    trip = assign_trip()

    status_codes = race_calls(trip.cancel_as_requestor, lambda: trip.post_as_driver("start"))

    assert (status_codes, trip.get_request()["status"], trip.get_trip()["status"]) in [
        ([200, 422], "cancelled", "cancelled"),
        ([422, 200], "in_progress", "in_progress"),
    ]


def test_either_reassignment_or_start_wins(assign_trip):
    trip, new_driver = assign_trip(), DriverFactory()

    status_codes = race_calls(lambda: trip.put_plan(driver_id=new_driver.id), lambda: trip.post_as_driver("start"))

    assert status_codes in ([200, 404], [422, 200])


def test_request_assigned_while_cancellation_waits_for_its_lock_leaves_new_trip(draft_trip, monkeypatch):
    trip, lock_requests = draft_trip(), cancellation.lock_requests

    def assign_then_lock_requests(request_ids):
        if not Trip.objects.exists():
            run_concurrently(trip.create_trip)
        return lock_requests(request_ids)

    monkeypatch.setattr(cancellation, "lock_requests", assign_then_lock_requests)

    response = trip.cancel_as_requestor()

    assert (response.json()["status"], trip.get_trip()["status"]) == ("cancelled", "cancelled")


def test_last_two_requests_leaving_together_cancel_trip(assign_trip):
    trip = assign_trip(rides=["AB", "BC"], route="ABC")

    status_codes = race_calls(lambda: trip.cancel_as_requestor(0), lambda: trip.cancel_as_requestor(1))

    assert (status_codes, trip.get_trip()["status"]) == ([200, 200], "cancelled")


def test_dropoff_concurrent_with_planner_close_completes_request(start_trip):
    trip = start_trip()
    trip.board_passenger()
    trip.post_arrival(2)

    status_codes = race_calls(
        lambda: trip.post_outcome("dropped"), lambda: trip.post_as_planner("close", reason="No contact")
    )

    assert (status_codes, trip.get_request()["status"]) == ([200, 200], "completed")
