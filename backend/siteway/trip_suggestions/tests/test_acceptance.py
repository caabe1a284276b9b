import uuid

import pytest

from siteway.commute_requests.models import CommuteRequest, RequestStatus
from siteway.fleet.models import Vehicle
from siteway.locations.tests.factories import HubFactory
from siteway.trip_suggestions.models import SuggestionRun
from siteway.trip_suggestions.tests.calls import create_suggested_trips, get_local_time, suggest_trips
from siteway.trips.models import Trip
from tests.concurrency import run_concurrently
from tests.helpers import UserClient


@pytest.fixture
def run(planner_client, create_request):
    """12 requests, pooled into suggestions at 09:00 and 11:00."""
    for hour in [9, 11] * 6:
        create_request(hour)
    return suggest_trips(planner_client)


def test_one_call_assigns_every_pooled_request(planner_client, run):
    response = create_suggested_trips(planner_client, run, run["suggestions"])

    references = [suggestion["trip_reference"] for suggestion in response.json()["suggestions"]]
    assert references == [trip.reference for trip in Trip.objects.order_by("planned_start_at")]
    assert CommuteRequest.objects.filter(status=RequestStatus.ASSIGNED).count() == 12


def test_suggestion_that_is_left_out_is_not_created(planner_client, run):
    chosen_suggestion = run["suggestions"][1]

    create_suggested_trips(planner_client, run, [chosen_suggestion])

    assert str(Trip.objects.get().id) == chosen_suggestion["id"]


def test_stale_suggestion_is_refused_alone_with_its_reason(planner_client, run):
    cancelled_request = run["suggestions"][0]["requests"][0]
    CommuteRequest.objects.filter(id=cancelled_request["id"]).update(status=RequestStatus.CANCELLED)

    stale, created = create_suggested_trips(planner_client, run, run["suggestions"]).json()["suggestions"]

    assert stale["refusal_message"] == f"{cancelled_request['requestor_name']}’s request was cancelled."
    assert (stale["trip_reference"], created["trip_reference"]) == (None, Trip.objects.get().reference)


def test_suggestion_whose_first_pickup_has_passed_is_refused(planner_client, run, time_machine):
    time_machine.move_to(get_local_time(9.5))

    stale, _ = create_suggested_trips(planner_client, run, run["suggestions"]).json()["suggestions"]

    assert stale["refusal_message"] == "The first pickup, at 09:00, has passed. Suggest trips again."


def test_refused_suggestion_can_be_created_once_the_cause_is_gone(planner_client, run):
    Vehicle.objects.update(is_out_of_service=True)
    create_suggested_trips(planner_client, run, run["suggestions"])
    Vehicle.objects.update(is_out_of_service=False)

    response = create_suggested_trips(planner_client, run, run["suggestions"])

    assert [suggestion["refusal_message"] for suggestion in response.json()["suggestions"]] == [None, None]
    assert Trip.objects.count() == 2


def test_repeated_call_creates_nothing_twice(planner_client, run):
    first_response = create_suggested_trips(planner_client, run, run["suggestions"])

    second_response = create_suggested_trips(planner_client, run, run["suggestions"])

    assert second_response.json() == first_response.json()
    assert Trip.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_calls_create_each_trip_once(planner_client, run):
    def create_all_trips():
        return create_suggested_trips(UserClient(planner_client.user), run, run["suggestions"]).json()

    first_body, second_body = run_concurrently(create_all_trips, create_all_trips)

    assert first_body == second_body
    assert Trip.objects.count() == 2


def test_journey_cannot_take_id_of_suggested_trip(planner_client, run, camp, jetty):
    """Trips and journeys share Reservation ids, so sending that journey would replace the trip's reservation."""
    create_suggested_trips(planner_client, run, run["suggestions"])
    segment = {
        "origin_id": camp.id,
        "destination_id": jetty.id,
        "cargo": "Cement",
        "planned_quantity": "100",
        "quantity_unit": "bags",
        "planned_start_at": get_local_time(14),
        "planned_end_at": get_local_time(15),
    }

    response = planner_client.post("/api/v1/journeys", {"id": run["suggestions"][0]["id"], "segments": [segment]})

    assert response.status_code == 409


def test_unknown_suggestion_id_rejects_the_whole_call(planner_client, run):
    response = create_suggested_trips(planner_client, run, [*run["suggestions"], {"id": uuid.uuid4()}])

    assert (response.status_code, response.json()["code"]) == (422, "suggestion_unavailable")
    assert not Trip.objects.exists()


def test_suggestions_of_another_hub_are_not_found(planner_client, run):
    SuggestionRun.objects.update(hub=HubFactory())

    assert create_suggested_trips(planner_client, run, run["suggestions"]).status_code == 404
