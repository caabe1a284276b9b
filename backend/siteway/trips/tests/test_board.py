import pytest

from siteway.accounts.models import User
from siteway.commute_requests.tests.clock import get_time
from siteway.fleet.models import Vehicle
from siteway.trips.tests.factories import TripPassengerFactory
from siteway.trips.tests.scenario import build_sample


def get_board(planner_client):
    return planner_client.get("/api/v1/trips/board").json()


def test_punctual_running_trip_has_position_and_next_stop(start_trip, planner_client):
    trip = start_trip()
    trip.board_passenger()
    trip.post_positions(build_sample(latitude=25.01))

    [row] = get_board(planner_client)["running_trips"]

    assert (row["position"]["latitude"], row["route"]["next_stop"]["location"]["name"]) == (25.01, "B")
    assert (row["route"]["reached_stop_count"], row["route"]["stop_count"]) == (1, 2)


def test_attention_trips_are_ordered_by_severity(start_trip, assign_trip, planner_client):
    late_trip = start_trip(start_minutes=-30)
    untracked_trip = start_trip(start_minutes=10)
    untracked_trip.post_positions(build_sample(-3))
    unstarted_trip = assign_trip(start_minutes=-1)
    blocked_trip = assign_trip(start_minutes=3 * 24 * 60)
    Vehicle.objects.filter(id=blocked_trip.vehicle.id).update(is_out_of_service=True)

    board = get_board(planner_client)

    assert [(row["id"], row["attention_reasons"]) for row in board["attention_trips"]] == [
        (blocked_trip.id, ["reassign"]),
        (unstarted_trip.id, ["not_started"]),
        (untracked_trip.id, ["location_delayed"]),
        (late_trip.id, ["late"]),
    ]
    assert (board["running_trips"], board["running_count"]) == ([], 2)


@pytest.mark.parametrize("samples", [[], [build_sample()]], ids=["never_tracked", "tracked"])
@pytest.mark.parametrize(("minutes", "expected_reasons"), [(2, []), (3, ["location_delayed"])])
def test_location_is_delayed_after_2_minutes(start_trip, time_machine, samples, minutes, expected_reasons):
    trip = start_trip(start_minutes=20)
    trip.post_positions(*samples)

    time_machine.move_to(get_time(minutes))

    assert trip.get_trip()["attention_reasons"] == expected_reasons


@pytest.mark.parametrize(("delay_minutes", "expected_reasons"), [(4, []), (6, ["late"])])
def test_trip_is_late_when_eta_exceeds_plan_by_over_5_minutes(start_trip, delay_minutes, expected_reasons):
    trip = start_trip(rides=["BC"], route="BC", start_minutes=10 - delay_minutes)

    trip.post_positions(build_sample())

    body = trip.get_trip()
    assert (body["route"]["delay_minutes"], body["attention_reasons"]) == (delay_minutes, expected_reasons)


def test_deactivated_driver_requires_reassignment(assign_trip, planner_client):
    trip = assign_trip(start_minutes=60)
    User.objects.filter(id=trip.driver.id).update(is_active=False)

    [row] = get_board(planner_client)["attention_trips"]

    assert row["reassignment_reason"] == "The driver is no longer available."


def test_upcoming_trips_are_those_of_today(assign_trip, planner_client):
    today_trip = assign_trip(start_minutes=60)
    assign_trip(start_minutes=24 * 60)

    board = get_board(planner_client)

    assert ([row["id"] for row in board["upcoming_trips"]], board["upcoming_count"]) == ([today_trip.id], 1)


def test_board_omits_trips_of_other_hubs(planner_client):
    TripPassengerFactory(trip__status="in_progress")

    assert not any(get_board(planner_client).values())
