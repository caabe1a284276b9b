import pytest

from siteway.accounts.tests.factories import DriverFactory
from siteway.fleet.models import Reservation
from siteway.fleet.tests.factories import VehicleFactory
from siteway.trips.models import Trip, TripPassenger
from siteway.trips.services import cancellation
from tests.concurrency import RACING_CLIENT_COUNT, run_concurrently
from tests.helpers import UserClient

pytestmark = pytest.mark.django_db(transaction=True)

REFUSED_CLIENT_COUNT = RACING_CLIENT_COUNT - 1


def race_calls(*functions):
    return [response.status_code for response in run_concurrently(*functions)]


def test_overlapping_trips_for_one_vehicle_leave_refused_requests_submitted(draft_trip):
    vehicle = VehicleFactory()
    trips = [draft_trip(vehicle=vehicle, start_minutes=index % 10) for index in range(RACING_CLIENT_COUNT)]

    status_codes = race_calls(*(trip.post_plan for trip in trips))

    outcomes = zip(status_codes, (trip.get_request()["status"] for trip in trips), strict=True)
    assert sorted(outcomes) == [(201, "assigned")] + [(422, "submitted")] * REFUSED_CLIENT_COUNT


def test_requests_join_only_one_of_concurrent_trips(draft_trip):
    request_ids = draft_trip(rides=["AB", "AB"]).payload["request_ids"]
    trips = [draft_trip(rides=[]) for _ in range(RACING_CLIENT_COUNT)]
    for index, trip in enumerate(trips):
        trip.payload["request_ids"] = request_ids if index % 2 else request_ids[::-1]

    status_codes = race_calls(*(trip.post_plan for trip in trips))

    assert sorted(status_codes) == [201] + [422] * REFUSED_CLIENT_COUNT
    assert (Reservation.objects.count(), TripPassenger.objects.count()) == (1, 2)


def test_either_cancellation_or_start_wins(assign_trip):
    trip, pair_count = assign_trip(), RACING_CLIENT_COUNT // 2
    calls = [trip.cancel_as_requestor, lambda: UserClient(trip.driver).post(f"{trip.path}/start")]

    status_codes = race_calls(*calls * pair_count)

    assert (status_codes, trip.get_request()["status"], trip.get_trip()["status"]) in [
        ([200, 422] * pair_count, "cancelled", "cancelled"),
        ([422, 200] * pair_count, "in_progress", "in_progress"),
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
