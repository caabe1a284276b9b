"""The effect of a critical fail on the vehicle's trips and journeys."""

import pytest

from siteway.commute_requests.tests.clock import NOW
from siteway.inspections.tests.helpers import get_vehicle_status
from siteway.journeys.tests.factories import create_draft, create_sent_journey
from siteway.journeys.tests.helpers import fetch_journey, post_action
from siteway.trips.tests.scenario import TripScenario
from tests.concurrency import run_concurrently, run_overlapping


@pytest.fixture
def draft_trip(planner_client, vehicle, time_machine):
    time_machine.move_to(NOW)
    return TripScenario(planner_client, vehicle=vehicle)


@pytest.fixture
def trip(draft_trip):
    draft_trip.create_trip()
    return draft_trip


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
    response = run_overlapping(
        lambda: routine_form.submit_results({"brakes": "fail"}), lambda: trip.post_as_driver("start")
    )

    assert (response.status_code, response.json().get("code")) == (422, "vehicle_out_of_service")
