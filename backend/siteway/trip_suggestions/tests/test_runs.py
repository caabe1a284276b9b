import uuid

import pytest

from siteway.accounts.models import User
from siteway.commute_requests.models import RequestStatus
from siteway.fleet.models import Reservation, Vehicle, VehicleType
from siteway.journeys.tests.factories import create_sent_journey
from siteway.locations.tests.factories import HubFactory
from siteway.tracking.models import TravelSpeed
from siteway.trip_suggestions.models import SuggestionRun
from siteway.trip_suggestions.services import starting
from siteway.trip_suggestions.tests.calls import RUNS_PATH, TODAY, create_suggested_trips, get_local_time, suggest_trips
from tests.helpers import count_queries


def list_stops(suggestion):
    return [(stop["location"]["name"], stop["planned_at"][11:16]) for stop in suggestion["stops"]]


def test_suggestion_has_what_the_trip_builder_needs(planner_client, create_request, van, driver):
    commute_requests = [create_request(9, passenger_count=2), create_request(9.25, passenger_count=3)]

    [suggestion] = suggest_trips(planner_client)["suggestions"]

    assert list_stops(suggestion) == [("North Camp", "09:15"), ("Jetty 2", "09:35")]
    assert [item["id"] for item in suggestion["requests"]] == [str(item.id) for item in commute_requests]
    assert (suggestion["vehicle"]["id"], suggestion["driver"]["id"]) == (str(van.id), str(driver.id))
    assert suggestion["passenger_count"] == 5


def test_completed_run_reports_its_totals(planner_client, create_request):
    for hour in (9, 9, 9, 9, 5):
        create_request(hour)

    run = suggest_trips(planner_client)

    assert (run["status"], run["progress_percent"]) == ("completed", 100)
    assert (run["pooled_request_count"], run["request_count"], run["distance_change_percent"]) == (4, 5, -75)


def test_run_pools_only_the_hubs_unassigned_requests_in_the_window(planner_client, create_request):
    expected_request = create_request(9)
    create_request(10)
    create_request(24 + 9)
    create_request(9, status=RequestStatus.CANCELLED)
    create_request(9, hub=HubFactory())

    [suggestion] = suggest_trips(planner_client, date=TODAY, start_hour=6, end_hour=10)["suggestions"]

    assert [item["id"] for item in suggestion["requests"]] == [str(expected_request.id)]


@pytest.mark.usefixtures("published_events")
def test_empty_queue_completes_without_suggestions(planner_client):
    run = suggest_trips(planner_client)

    assert (run["status"], run["suggestions"], run["distance_change_percent"]) == ("completed", [], None)


def test_unplaced_request_is_listed_with_a_message(planner_client, create_request, van):
    commute_request = create_request(10)
    create_sent_journey(vehicle=van, planned_start_at=get_local_time(9.5))

    [unplaced] = suggest_trips(planner_client)["unplaced_requests"]

    assert unplaced["request"]["id"] == str(commute_request.id)
    assert unplaced["message"] == "No vehicle is free near North Camp at 10:00."


@pytest.mark.parametrize("changes", [{"is_out_of_service": True}, {"is_active": False}, {"type": VehicleType.TRUCK}])
def test_unsuitable_vehicle_is_not_suggested(planner_client, create_request, changes):
    create_request(9)
    Vehicle.objects.update(**changes)

    assert suggest_trips(planner_client)["suggestions"] == []


@pytest.mark.parametrize("changes", [{"is_active": False}, {"hub": None}, {"roles": ["clerk"]}])
def test_unsuitable_driver_is_not_suggested(planner_client, create_request, driver, changes):
    create_request(9)
    User.objects.filter(id=driver.id).update(**changes)

    assert suggest_trips(planner_client)["suggestions"] == []


def test_stop_times_use_the_learned_speed(planner_client, create_request, camp, jetty):
    create_request(9)
    TravelSpeed.objects.create(origin=camp, destination=jetty, speed_kmh=60)

    [suggestion] = suggest_trips(planner_client)["suggestions"]

    assert list_stops(suggestion)[1] == ("Jetty 2", "09:10")


def test_pickup_allows_for_the_drive_from_the_last_stop_of_an_existing_trip(planner_client, create_request):
    create_request(9)
    first_run = suggest_trips(planner_client)
    create_suggested_trips(planner_client, first_run, first_run["suggestions"])
    create_request(9.5)

    [suggestion] = suggest_trips(planner_client)["suggestions"]

    assert list_stops(suggestion)[0] == ("North Camp", "09:45")


def test_pickup_allows_for_the_drive_from_the_drivers_journey(planner_client, create_request, driver, camp, jetty):
    create_request(9.25)
    segments = [{"origin": camp, "destination": jetty}]
    create_sent_journey(driver=driver, planned_start_at=get_local_time(8), segments=segments)

    [suggestion] = suggest_trips(planner_client)["suggestions"]

    assert list_stops(suggestion)[0] == ("North Camp", "09:20")


def test_overdue_running_reservation_still_holds_its_vehicle(planner_client, create_request, van, camp):
    create_request(6)
    create_sent_journey(vehicle=van, segments=[{"destination": camp}])
    Reservation.objects.update(starts_at=get_local_time(3), ends_at=get_local_time(4), is_running=True)

    assert suggest_trips(planner_client)["suggestions"] == []


def test_repeated_start_returns_the_same_run(planner_client):
    payload = {"id": uuid.uuid4()}
    planner_client.post(RUNS_PATH, payload)

    response = planner_client.post(RUNS_PATH, payload)

    assert response.status_code == 200
    assert SuggestionRun.objects.count() == 1


def test_start_rejects_an_empty_hour_window(planner_client):
    response = planner_client.post(RUNS_PATH, {"start_hour": 10, "end_hour": 10})

    assert (response.status_code, list(response.json()["field_errors"])) == (422, ["end_hour"])


def test_start_rejects_a_queue_above_the_limit(planner_client, create_request, monkeypatch):
    monkeypatch.setattr(starting, "MAX_RUN_REQUEST_COUNT", 1)
    create_request(9)
    create_request(10)

    response = planner_client.post(RUNS_PATH, {})

    assert (response.status_code, response.json()["code"]) == (422, "request_count_exceeded")


def test_run_of_another_hub_is_not_found(planner_client):
    run = suggest_trips(planner_client)
    SuggestionRun.objects.update(hub=HubFactory())

    assert planner_client.get(f"{RUNS_PATH}/{run['id']}").status_code == 404


def test_reading_a_run_takes_the_same_queries_for_1_suggestion_and_50(planner_client, create_request):
    create_request(5)
    create_request(8)
    small_run = suggest_trips(planner_client)
    for hour in range(9, 58):
        create_request(5)
        create_request(hour)
    large_run = suggest_trips(planner_client)

    query_counts = [count_queries(planner_client, f"{RUNS_PATH}/{run['id']}") for run in (small_run, large_run)]

    assert len(large_run["suggestions"]) == len(large_run["unplaced_requests"]) == 50
    assert query_counts[0] == query_counts[1]
