import pytest

from siteway.commute_requests.tests.clock import format_timestamp, get_time
from siteway.fleet.models import Vehicle
from siteway.tracking.models import VehiclePosition
from siteway.trips.tests.scenario import build_sample, list_notification_titles


def test_punctual_trip_appears_with_100_in_driver_scores(start_trip):
    trip = start_trip()
    trip.deliver_passenger()

    trip.post_as_driver("close")

    [row] = trip.driver_client.get("/api/v1/trips/scores").json()["results"]
    assert (row["id"], row["status"], row["score"]) == (trip.id, "closed", 100)


def test_breakdown_explains_score(start_trip, time_machine):
    trip = start_trip()
    time_machine.move_to(get_time(60))
    trip.post_positions(*[build_sample(minutes, speed_kmh=106 if minutes == 4 else 50) for minutes in range(11)])
    trip.post_arrival(1, occurred_at=get_time(8))
    trip.post_arrival(2, occurred_at=get_time(18))
    trip.deliver_passenger()

    body = trip.post_as_driver("close", occurred_at=get_time(20)).json()

    assert body["score"] == 84
    assert body["score_breakdown"] == {
        "mean_lateness_minutes": 8,
        "lateness_penalty": 6,
        "overspeed_sample_count": 1,
        "overspeed_penalty": 10,
        "max_speed_kmh": 106,
        "max_speed_at": format_timestamp(4),
        "unmarked_passenger_count": 0,
        "unmarked_penalty": 0,
        "tracked_ratio": 0.5,
        "closed_by_name": trip.driver.name,
        "is_closed_by_planner": False,
    }


@pytest.mark.parametrize(("speeds_kmh", "expected_score"), [([100], 100), ([100.8], 90), ([110] * 5, 70)])
def test_only_samples_above_100_kmh_cost_points(start_trip, time_machine, speeds_kmh, expected_score):
    trip = start_trip()
    time_machine.move_to(get_time(5))
    trip.post_positions(*[build_sample(minutes, speed_kmh=speed) for minutes, speed in enumerate(speeds_kmh)])
    trip.deliver_passenger()

    assert trip.post_as_driver("close").json()["score"] == expected_score


def test_position_jump_costs_no_points(start_trip, time_machine):
    trip = start_trip()
    time_machine.move_to(get_time(1))
    trip.post_positions(build_sample(0, 25.0), build_sample(0.25, 25.05, speed_kmh=180), build_sample(0.5, 25.004))
    trip.deliver_passenger()

    assert trip.post_as_driver("close").json()["score"] == 100


def test_close_needs_reason_while_passenger_is_unmarked(start_trip):
    assert start_trip().post_as_driver("close").json()["code"] == "reason_required"


def test_close_needs_reason_while_passenger_is_on_board(start_trip):
    trip = start_trip()
    trip.board_passenger()

    assert trip.post_as_driver("close").json()["code"] == "reason_required"


def test_unmarked_passenger_costs_20_points(start_trip):
    assert start_trip().post_as_driver("close", reason="Flat tyre").json()["score"] == 80


def test_passenger_on_board_counts_as_marked(start_trip):
    trip = start_trip()
    trip.board_passenger()

    assert trip.post_as_driver("close", reason="Flat tyre").json()["score"] == 100


def test_only_undelivered_requests_return_to_queue(start_trip):
    trip = start_trip(rides=["AB"] * 4)
    trip.deliver_passenger(0)
    trip.post_outcome("no_show", 1)
    trip.post_outcome("picked_up", 2)

    trip.post_as_driver("close", reason="Flat tyre")

    assert trip.list_request_statuses() == ["completed", "no_show", "submitted", "submitted"]


def test_planners_are_told_of_undelivered_requests(start_trip, planner_client):
    start_trip().post_as_driver("close", reason="Flat tyre")

    assert list_notification_titles(planner_client.user) == ["1 request returned to the queue"]


@pytest.mark.parametrize(("is_out_of_service", "expected_status"), [(False, "available"), (True, "out_of_service")])
def test_close_frees_vehicle_unless_it_failed_during_trip(start_trip, is_out_of_service, expected_status):
    trip = start_trip()
    Vehicle.objects.update(is_out_of_service=is_out_of_service)
    trip.deliver_passenger()

    assert trip.post_as_driver("close").status_code == 200

    assert trip.planner_client.get(f"/api/v1/vehicles/{trip.vehicle.id}").json()["status"] == expected_status


def test_planner_always_needs_reason(start_trip):
    trip = start_trip()
    trip.deliver_passenger()

    assert trip.post_as_planner("close").json()["code"] == "reason_required"


def test_breakdown_names_planner_who_closed_trip(start_trip, planner_client):
    breakdown = start_trip().post_as_planner("close", reason="No contact").json()["score_breakdown"]

    assert (breakdown["closed_by_name"], breakdown["is_closed_by_planner"]) == (planner_client.user.name, True)


def test_dropoff_after_planner_close_completes_request(start_trip):
    trip = start_trip()
    trip.post_as_planner("close", reason="No contact")

    trip.deliver_passenger()

    assert (trip.get_request()["status"], trip.get_request()["trip_id"]) == ("completed", trip.id)


@pytest.mark.parametrize("outcome", ["picked_up", "no_show"])
def test_other_outcome_after_planner_close_is_stored_and_leaves_request_in_queue(start_trip, outcome):
    trip = start_trip()
    trip.post_as_planner("close", reason="No contact")

    trip.post_arrival(1)
    response = trip.post_outcome(outcome)

    assert (response.json()["passengers"][0]["outcome"], trip.get_request()["status"]) == (outcome, "submitted")


def test_dropoff_after_planner_close_leaves_request_on_its_new_trip(start_trip):
    trip = start_trip()
    trip.post_as_planner("close", reason="No contact")
    new_trip_id = trip.post_plan().json()["id"]

    trip.deliver_passenger()

    assert (trip.get_request()["status"], trip.get_request()["trip_id"]) == ("assigned", new_trip_id)


def test_score_stands_after_late_driver_actions(start_trip):
    trip = start_trip()
    expected_breakdown = trip.post_as_planner("close", reason="No contact").json()["score_breakdown"]

    trip.deliver_passenger()
    body = trip.post_as_driver("close").json()

    assert (body["score"], body["score_breakdown"]) == (80, expected_breakdown)


def test_late_upload_stores_only_samples_from_before_close(start_trip, time_machine):
    trip = start_trip()
    time_machine.move_to(get_time(5))
    trip.post_as_planner("close", reason="No contact")
    time_machine.move_to(get_time(10))

    response = trip.post_positions(build_sample(4), build_sample(6))

    assert (response.status_code, response.json()) == (200, {"status": "closed"})
    assert VehiclePosition.objects.get().recorded_at == get_time(4)
