import pytest

from siteway.commute_requests.tests.clock import format_timestamp, get_time
from siteway.fleet.models import Vehicle
from siteway.trips.tests.scenario import list_notification_titles


def test_start_puts_trip_and_requests_in_progress(assign_trip):
    trip = assign_trip(rides=["AB", "AB"])

    response = trip.post_as_driver("start")

    assert response.json()["status"] == "in_progress"
    assert trip.list_request_statuses() == ["in_progress", "in_progress"]


def test_repeated_start_changes_nothing(start_trip, time_machine):
    trip = start_trip()
    time_machine.move_to(get_time(1))

    response = trip.post_as_driver("start")

    assert (response.status_code, response.json()["started_at"]) == (200, format_timestamp(0))


@pytest.mark.parametrize(("start_minutes", "expected_status_code"), [(12 * 60, 200), (12 * 60 + 1, 422)])
def test_start_is_available_from_12_hours_before_first_stop(assign_trip, start_minutes, expected_status_code):
    trip = assign_trip(start_minutes=start_minutes)

    assert trip.post_as_driver("start").status_code == expected_status_code


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [({"is_out_of_service": True}, "vehicle_out_of_service"), ({"seat_count": 1}, "seat_count_exceeded")],
)
def test_start_rechecks_vehicle(assign_trip, changes, expected_code):
    trip = assign_trip(rides=["AB", "AB"])
    Vehicle.objects.update(**changes)

    assert trip.post_as_driver("start").json()["code"] == expected_code


@pytest.mark.parametrize("resource", ["vehicle", "driver"])
def test_vehicle_and_driver_run_one_trip_at_a_time(start_trip, assign_trip, resource):
    running_trip = start_trip()
    later_trip = assign_trip(start_minutes=60, **{resource: getattr(running_trip, resource)})

    assert later_trip.post_as_driver("start").json()["code"] == f"{resource}_on_another_trip"


def test_cancelled_trip_cannot_start(assign_trip):
    trip = assign_trip()
    trip.post_as_planner("cancel")

    assert trip.post_as_driver("start").json()["code"] == "trip_cancelled"


def test_every_later_action_needs_start(assign_trip):
    trip = assign_trip()

    responses = [
        trip.post_arrival(1),
        trip.post_outcome("picked_up"),
        trip.post_positions(),
        trip.post_as_driver("close"),
    ]

    assert {response.json()["code"] for response in responses} == {"trip_not_started"}


def test_arrival_reaches_only_one_visit_of_repeated_location(start_trip):
    trip = start_trip(rides=["AB", "BA"], route="ABA")

    trip.post_arrival(1)

    assert trip.list_stop_values("arrived_at") == [format_timestamp(0), None, None]
    assert trip.get_request(1)["ride"]["dropoff_stop"]["sequence"] == 3


@pytest.mark.parametrize(("reported_minutes", "expected_minutes"), [(5, 5), (120, 30)])
def test_arrival_keeps_past_time_and_clamps_future_time(start_trip, time_machine, reported_minutes, expected_minutes):
    trip = start_trip()
    time_machine.move_to(get_time(30))

    trip.post_arrival(1, occurred_at=get_time(reported_minutes))

    assert trip.list_stop_values("arrived_at")[0] == format_timestamp(expected_minutes)


def test_repeated_arrival_keeps_first_time(start_trip, time_machine):
    trip = start_trip()
    trip.post_arrival(1)
    time_machine.move_to(get_time(3))

    assert trip.post_arrival(1).json()["stops"][0]["arrived_at"] == format_timestamp(0)


@pytest.mark.parametrize("sequence", [0, 3, 10**30])
def test_arrival_at_unknown_stop_answers_404(start_trip, sequence):
    assert start_trip().post_arrival(sequence).status_code == 404


def test_arrival_notifies_only_passengers_who_wait_there(start_trip):
    trip = start_trip(rides=["AC", "BC"], route="ABC")

    trip.post_arrival(1)

    assert [list_notification_titles(item.requestor) for item in trip.requests] == [["Your van has arrived"], []]


def test_arrival_that_waited_in_outbox_is_not_announced(start_trip, time_machine):
    trip = start_trip()
    time_machine.move_to(get_time(20))

    trip.post_arrival(1, occurred_at=get_time(1))

    assert list_notification_titles(trip.requests[0].requestor) == []


def list_today_ids(driver_client):
    return [row["id"] for row in driver_client.get("/api/v1/trips/today").json()["trips"]]


def test_trip_started_before_midnight_is_listed_after_midnight(start_trip, time_machine):
    minutes_until_23_40 = 14 * 60 + 40
    time_machine.move_to(get_time(minutes_until_23_40))
    trip = start_trip(start_minutes=minutes_until_23_40)

    time_machine.move_to(get_time(minutes_until_23_40 + 30))

    assert list_today_ids(trip.driver_client) == [trip.id]


@pytest.mark.parametrize(
    ("current_hours", "trip_hours", "is_listed"),
    [(0, -30, True), (0, 14, True), (0, 16, False), (11, 22, True), (11, 24, False)],
)
def test_today_covers_overdue_trips_rest_of_day_and_next_12_hours(
    assign_trip, time_machine, current_hours, trip_hours, is_listed
):
    trip = assign_trip(start_minutes=trip_hours * 60)

    time_machine.move_to(get_time(current_hours * 60))

    assert (trip.id in list_today_ids(trip.driver_client)) == is_listed


@pytest.mark.parametrize(("current_hours", "is_listed"), [(14, True), (15, False)])
def test_closed_trip_is_listed_until_midnight(start_trip, time_machine, current_hours, is_listed):
    trip = start_trip()
    trip.post_as_driver("close", reason="Flat tyre")

    time_machine.move_to(get_time(current_hours * 60))

    assert (trip.id in list_today_ids(trip.driver_client)) == is_listed


def test_today_holds_full_detail_of_own_trips_only(assign_trip):
    trip = assign_trip()
    assign_trip()

    assert trip.driver_client.get("/api/v1/trips/today").json()["trips"] == [trip.get_trip()]
