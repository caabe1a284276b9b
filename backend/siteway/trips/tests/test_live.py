from datetime import datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from siteway.commute_requests.tests.clock import NOW, format_timestamp, get_time
from siteway.tracking.models import VehiclePosition
from siteway.trips.tests.scenario import build_sample, get_latitude, list_notification_titles
from tests.helpers import count_queries

NEAR_B_LATITUDE = get_latitude("B") - 0.01


def get_eta_minutes(live):
    return round((datetime.fromisoformat(live["estimated_arrival_at"]) - NOW) / timedelta(minutes=1))


def test_live_has_no_position_or_eta_before_first_sample(start_trip):
    live = start_trip().get_live()

    assert (live["status"], live["position"], live["estimated_arrival_at"]) == ("in_progress", None, None)


def test_requestor_sees_latest_position_and_distance_to_pickup(start_trip):
    trip = start_trip(rides=["BC"], route="BC")

    trip.post_positions(build_sample(-0.25, 24.999), build_sample(0, 25.0))

    live = trip.get_live()
    assert live["position"] == {
        "latitude": 25.0,
        "longitude": 55.0,
        "speed_kmh": 40,
        "recorded_at": format_timestamp(0),
    }
    assert live["distance_km"] == 5


@pytest.mark.parametrize("speed_kmh", [-1, None])
def test_unknown_speed_is_stored_as_null(start_trip, speed_kmh):
    trip = start_trip()

    trip.post_positions(build_sample(speed_kmh=speed_kmh))

    assert trip.get_live()["position"]["speed_kmh"] is None


def test_late_repeated_samples_are_stored_once_and_do_not_move_marker(start_trip, time_machine):
    trip = start_trip()
    time_machine.move_to(get_time(6))
    trip.post_positions(build_sample(5))

    for _ in range(2):
        trip.post_positions(*[build_sample(minutes) for minutes in range(1, 5)])

    assert (trip.get_live()["position"]["recorded_at"], VehiclePosition.objects.count()) == (format_timestamp(5), 5)


def test_implausible_sample_is_acknowledged_and_ignored(start_trip):
    trip = start_trip()

    response = trip.post_positions({**build_sample(), "accuracy_m": 201})

    assert (response.status_code, trip.get_live()["position"]) == (200, None)


@pytest.mark.parametrize(("sample_count", "expected_status_code"), [(500, 200), (501, 422)])
def test_batch_holds_up_to_500_samples(start_trip, sample_count, expected_status_code):
    samples = [build_sample(-index / 4) for index in range(sample_count)]

    assert start_trip().post_positions(*samples).status_code == expected_status_code


def test_eta_runs_through_remaining_stops_to_own_pickup(start_trip):
    trip = start_trip(rides=["CD", "BD"], route="CBD")

    trip.post_positions(build_sample(latitude=get_latitude("A")))

    assert [get_eta_minutes(trip.get_live(index)) for index in (0, 1)] == [20, 30]


def test_eta_includes_wait_for_planned_time_of_earlier_pickup(start_trip):
    trip = start_trip(rides=["AC", "BC"], route="ABC", start_minutes=30)

    trip.post_positions(build_sample(latitude=get_latitude("A")))

    assert get_eta_minutes(trip.get_live(1)) == 40


def test_eta_targets_dropoff_after_pickup(start_trip):
    trip = start_trip()
    trip.post_positions(build_sample(latitude=get_latitude("A")))

    trip.board_passenger()

    assert (trip.get_live()["target_stop_sequence"], get_eta_minutes(trip.get_live())) == (2, 10)


def test_eta_restarts_from_arrival_that_is_newer_than_last_sample(start_trip, time_machine):
    trip = start_trip(rides=["BC"], route="BC")
    trip.post_positions(build_sample(latitude=get_latitude("A")))
    time_machine.move_to(get_time(25))

    trip.board_passenger()

    assert get_eta_minutes(trip.get_live()) == 35


def test_eta_omits_skipped_stop(start_trip):
    trip = start_trip(rides=["CD", "BD"], route="CBD")
    trip.post_positions(build_sample(latitude=get_latitude("A")))

    trip.cancel_as_planner(0)

    assert get_eta_minutes(trip.get_live(1)) == 10


def test_requestor_sees_only_own_stops(start_trip):
    trip = start_trip(rides=["AD", "BC"], route="ABCD")

    assert [stop["sequence"] for stop in trip.get_live(1)["stops"]] == [2, 3]


def test_dropped_requestor_no_longer_sees_running_vehicle(start_trip):
    trip = start_trip(rides=["AB", "AC"], route="ABC")
    trip.post_positions(build_sample())

    trip.deliver_passenger(0)

    assert {key: value for key, value in trip.get_live(0).items() if value} == {"status": "in_progress"}


def test_requestor_with_two_requests_on_trip_follows_remaining_request(start_trip):
    trip = start_trip(rides=["AB", "CA"], route="ABCA")
    trip.update_request(1, requestor=trip.requests[0].requestor)

    trip.deliver_passenger(0)

    assert trip.get_live(0)["target_stop_sequence"] == 3


def test_close_removes_position_from_trip(start_trip):
    trip = start_trip()
    trip.post_positions(build_sample())

    assert trip.post_as_driver("close", reason="Flat tyre").json()["position"] is None


def test_requestor_is_told_once_when_vehicle_is_5_minutes_away(start_trip):
    trip = start_trip(rides=["BD", "CD"], route="BCD")

    trip.post_positions(build_sample(-0.25, NEAR_B_LATITUDE))
    trip.post_positions(build_sample(0, NEAR_B_LATITUDE))

    titles = [list_notification_titles(commute_request.requestor) for commute_request in trip.requests]
    assert titles == [["Your van is about 5 minutes away"], []]


def test_delayed_position_does_not_announce_approach(start_trip, time_machine):
    trip = start_trip(rides=["BC"], route="BC")
    time_machine.move_to(get_time(30))

    trip.post_positions(build_sample(1, NEAR_B_LATITUDE))

    assert list_notification_titles(trip.requests[0].requestor) == []


def test_live_runs_one_query_beyond_authentication(start_trip):
    trip = start_trip(rides=["AD", "BC"], route="ABCD")
    trip.post_positions(build_sample())

    clients = [trip.get_requestor_client(), trip.planner_client, trip.driver_client]

    assert [count_queries(client, f"{trip.path}/live") for client in clients] == [2, 2, 2]


def count_upload_queries(trip):
    with CaptureQueriesContext(connection) as context:
        trip.post_positions(build_sample())
    return len(context)


def test_upload_query_count_is_independent_of_stops_and_passengers(start_trip):
    short_trip = start_trip(rides=["BC"], route="BC")
    long_trip = start_trip(rides=["BI", "CH", "DG", "EF"] * 2, route="BCDEFGHI")

    assert count_upload_queries(long_trip) == count_upload_queries(short_trip)
