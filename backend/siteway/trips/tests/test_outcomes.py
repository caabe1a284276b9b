import pytest

from siteway.commute_requests.tests.clock import format_timestamp, get_time


@pytest.fixture
def trip(start_trip, time_machine):
    """The vehicle reached its first stop at the planned time, 10 minutes ago."""
    trip = start_trip()
    trip.post_arrival(1)
    time_machine.move_to(get_time(10))
    return trip


def test_dropoff_completes_request_at_time_of_action(trip):
    trip.post_outcome("picked_up", occurred_at=get_time(1))
    trip.post_arrival(2, occurred_at=get_time(7))

    trip.post_outcome("dropped", occurred_at=get_time(8))

    assert [(change["status"], change["occurred_at"]) for change in trip.get_request()["status_changes"]] == [
        ("assigned", format_timestamp(0)),
        ("in_progress", format_timestamp(0)),
        ("completed", format_timestamp(8)),
    ]


@pytest.mark.parametrize("outcome", ["picked_up", "no_show"])
def test_outcome_needs_arrival_at_pickup_stop(start_trip, outcome):
    assert start_trip().post_outcome(outcome).json()["code"] == "stop_not_reached"


def test_dropoff_needs_arrival_at_dropoff_stop(trip):
    trip.post_outcome("picked_up")

    assert trip.post_outcome("dropped").json()["code"] == "stop_not_reached"


def test_dropoff_needs_pickup(trip):
    trip.post_arrival(2)

    assert trip.post_outcome("dropped").json()["code"] == "passenger_not_on_board"


def test_refused_outcome_is_accepted_when_sent_again_after_arrival(start_trip):
    trip = start_trip()
    trip.post_outcome("picked_up", occurred_at=get_time(0))
    trip.post_arrival(1)

    response = trip.post_outcome("picked_up", occurred_at=get_time(0))

    assert response.json()["passengers"][0]["outcome"] == "picked_up"


@pytest.mark.parametrize(("minutes", "expected_status"), [(-0.1, "in_progress"), (0, "no_show")])
def test_no_show_is_available_from_planned_time(trip, minutes, expected_status):
    trip.post_outcome("no_show", occurred_at=get_time(minutes))

    assert trip.get_request()["status"] == expected_status


def test_future_timestamp_does_not_unlock_no_show(start_trip):
    trip = start_trip(start_minutes=20)
    trip.post_arrival(1)

    assert trip.post_outcome("no_show", occurred_at=get_time(25)).json()["code"] == "no_show_too_early"


def test_no_show_skips_unused_dropoff_stop(trip):
    trip.post_outcome("no_show")

    assert trip.list_stop_values("is_skipped") == [False, True]


def test_corrected_no_show_restores_request_and_dropoff_stop(trip):
    trip.post_outcome("no_show")

    trip.post_outcome("picked_up")

    assert (trip.get_request()["status"], trip.list_stop_values("is_skipped")) == ("in_progress", [False, False])


def test_pickup_can_be_corrected_to_no_show(trip):
    trip.post_outcome("picked_up")

    [passenger] = trip.post_outcome("no_show").json()["passengers"]

    assert (passenger["outcome"], passenger["picked_up_at"]) == ("no_show", None)


def test_no_show_cannot_be_corrected_after_driver_closes(trip):
    trip.post_outcome("no_show")
    trip.post_as_driver("close")

    assert trip.post_outcome("picked_up").json()["code"] == "trip_closed"


def test_dropped_passenger_cannot_become_no_show(trip):
    trip.deliver_passenger()

    assert trip.post_outcome("no_show").json()["code"] == "passenger_already_dropped"


@pytest.mark.parametrize("clock_offset_minutes", [0, 120])
def test_repeated_no_show_does_not_undo_correction(trip, time_machine, clock_offset_minutes):
    trip.post_outcome("no_show", occurred_at=get_time(clock_offset_minutes + 1))
    trip.post_outcome("picked_up", occurred_at=get_time(clock_offset_minutes + 2))
    time_machine.move_to(get_time(11))

    response = trip.post_outcome("no_show", occurred_at=get_time(clock_offset_minutes + 1))

    assert response.json()["passengers"][0]["outcome"] == "picked_up"


def test_older_outcome_that_arrives_late_does_not_replace_newer_outcome(trip):
    trip.post_outcome("picked_up", occurred_at=get_time(2))

    response = trip.post_outcome("no_show", occurred_at=get_time(1))

    assert response.json()["passengers"][0]["outcome"] == "picked_up"


def test_replaying_whole_trip_after_close_changes_nothing(trip, time_machine):
    trip.deliver_passenger()
    expected_body = trip.post_as_driver("close").json()
    time_machine.move_to(get_time(60))

    responses = [
        trip.post_as_driver("start"),
        trip.post_arrival(1),
        trip.post_outcome("picked_up"),
        trip.post_arrival(2),
        trip.post_outcome("dropped"),
        trip.post_as_driver("close"),
    ]

    assert [response.json() for response in responses] == [expected_body] * len(responses)
