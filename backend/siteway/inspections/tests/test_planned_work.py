"""The effect of a critical fail on the vehicle's trips and journeys."""

import threading
import time

import pytest
from django.db import connection, transaction

from siteway.commute_requests.tests.clock import NOW
from siteway.inspections.tests.helpers import get_vehicle_status
from siteway.journeys.tests.factories import create_draft, create_sent_journey
from siteway.journeys.tests.helpers import fetch_journey, post_action
from siteway.trips.tests.scenario import TripScenario
from tests.helpers import run_concurrently

TIMEOUT_S = 30


@pytest.fixture
def draft_trip(planner_client, vehicle, time_machine):
    time_machine.move_to(NOW)
    return TripScenario(planner_client, vehicle=vehicle)


@pytest.fixture
def trip(draft_trip):
    draft_trip.create_trip()
    return draft_trip


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_S
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was still false after {TIMEOUT_S} s"
        time.sleep(0.01)


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None


def test_failed_vehicle_cannot_be_assigned(routine_form, draft_trip):
    routine_form.submit_results({"brakes": "fail"})

    assert draft_trip.post_plan().json()["code"] == "vehicle_out_of_service"


def test_fail_after_assignment_refuses_start(routine_form, trip):
    routine_form.submit_results({"brakes": "fail"})

    assert trip.post_as_driver("start").json()["code"] == "vehicle_out_of_service"


def test_fail_after_assignment_requires_reassignment(routine_form, trip):
    routine_form.submit_results({"brakes": "fail"})

    assert trip.get_trip()["is_reassignment_required"]


def test_return_to_service_allows_start(routine_form, trip):
    routine_form.submit_results({"brakes": "fail"})

    routine_form.submit_results()

    assert trip.post_as_driver("start").json()["status"] == "in_progress"


def test_fail_during_trip_keeps_vehicle_out_of_service_after_close(routine_form, trip, vehicle):
    trip.post_as_driver("start")
    routine_form.submit_results({"brakes": "fail"})
    trip.deliver_passenger()

    response = trip.post_as_driver("close")

    assert response.json()["status"] == "closed"
    assert get_vehicle_status(routine_form.client, vehicle) == "out_of_service"


def test_journey_with_failed_vehicle_cannot_be_sent(routine_form, vehicle):
    journey = create_draft(vehicle=vehicle)

    routine_form.submit_results({"brakes": "fail"})

    assert post_action(journey, "send").json()["code"] == "vehicle_out_of_service"


def test_fail_after_dispatch_requires_reassignment(routine_form, vehicle):
    journey = create_sent_journey(vehicle=vehicle)

    routine_form.submit_results({"brakes": "fail"})

    assert fetch_journey(journey)["is_reassignment_required"]


@pytest.mark.django_db(transaction=True)
def test_critical_fail_racing_start_gives_a_serial_outcome(routine_form, trip, vehicle):
    payload = routine_form.build_payload({"brakes": "fail"})

    _, response = run_concurrently(lambda: routine_form.post_payload(payload), lambda: trip.post_as_driver("start"))

    assert (response.status_code, trip.get_trip()["status"]) in [(200, "in_progress"), (422, "assigned")]
    assert get_vehicle_status(routine_form.client, vehicle) == "out_of_service"
    assert trip.driver.notifications.filter(title=f"{vehicle.plate} is out of service").exists()


@pytest.mark.django_db(transaction=True)
def test_start_waits_for_an_uncommitted_critical_fail(routine_form, trip):
    inspection_saved, start_finished = threading.Event(), threading.Event()

    @transaction.atomic
    def submit_with_delayed_commit():
        routine_form.submit_results({"brakes": "fail"})
        inspection_saved.set()
        wait_until(lambda: is_blocking_another_connection() or start_finished.is_set())

    def start_trip():
        wait_until(inspection_saved.is_set)
        response = trip.post_as_driver("start")
        start_finished.set()
        return response

    _, response = run_concurrently(submit_with_delayed_commit, start_trip)

    assert (response.status_code, response.json().get("code")) == (422, "vehicle_out_of_service")
