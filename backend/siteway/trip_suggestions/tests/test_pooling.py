import pytest

from siteway.accounts.models import User
from siteway.fleet.models import Vehicle
from siteway.trip_suggestions.models import UnplacedReason
from siteway.trip_suggestions.pooling.batches import pool_requests
from siteway.trip_suggestions.pooling.problem import MINUTE
from siteway.trip_suggestions.pooling.unplaced import find_unplaced_reasons
from siteway.trip_suggestions.tests.problems import (
    CAMP,
    JETTY,
    OFFICE,
    REFERENCE_AT,
    build_busy_period,
    build_problem,
    build_request,
    solve_problem,
)
from siteway.trips.plans import count_passengers

CAR, VAN, BUS = (Vehicle(seat_count=seat_count) for seat_count in (4, 6, 30))
DRIVER, OTHER_DRIVER = User(), User()


def list_stops(trip):
    return [(stop.location, (stop.planned_at - REFERENCE_AT) / MINUTE) for stop in trip.stops]


def test_requests_along_one_route_share_a_trip():
    problem = build_problem([build_request(CAMP, JETTY), build_request(OFFICE, JETTY, minute=12)])

    [trip] = solve_problem(problem)

    assert list_stops(trip) == [(CAMP, 0), (OFFICE, 12), (JETTY, 32)]


def test_requests_at_one_location_board_together_at_the_later_time():
    problem = build_problem([build_request(), build_request(minute=15)])

    [trip] = solve_problem(problem)

    assert list_stops(trip) == [(CAMP, 15), (JETTY, 45)]


def test_requests_further_apart_than_the_pickup_window_get_separate_trips():
    commute_requests = [build_request(), build_request(minute=16)]

    trips = solve_problem(build_problem(commute_requests, vehicles=[CAR, VAN], drivers=[DRIVER, OTHER_DRIVER]))

    assert [list_stops(trip)[0] for trip in trips] == [(CAMP, 0), (CAMP, 16)]


def test_passenger_total_is_limited_although_the_load_fits_at_each_moment():
    commute_requests = [
        build_request(CAMP, JETTY, passenger_count=3),
        build_request(CAMP, OFFICE, passenger_count=3),
        build_request(OFFICE, JETTY, minute=10, passenger_count=3),
    ]

    trips = solve_problem(build_problem(commute_requests, vehicles=[CAR, VAN], drivers=[DRIVER, OTHER_DRIVER]))

    assert [(trip.vehicle, count_passengers(trip.commute_requests)) for trip in trips] == [(VAN, 6), (CAR, 3)]


def test_next_trip_starts_after_the_reservation_margin_and_the_empty_drive():
    problem = build_problem([build_request(CAMP, OFFICE), build_request(CAMP, OFFICE, minute=20, passenger_count=6)])

    trips = solve_problem(problem)

    assert [list_stops(trip) for trip in trips] == [[(CAMP, 0), (OFFICE, 10)], [(CAMP, 25), (OFFICE, 35)]]


def test_only_driver_takes_the_smallest_vehicle_that_fits():
    problem = build_problem([build_request(passenger_count=5)], vehicles=[BUS, VAN, CAR], drivers=[DRIVER])

    [trip] = solve_problem(problem)

    assert trip.vehicle == VAN


@pytest.mark.parametrize("car_period", [build_busy_period(-10, 60), build_busy_period(-100, -60, JETTY)])
def test_smaller_vehicle_is_not_taken_if_busy_or_further_away(car_period):
    busy_periods_by_id = {CAR.id: [car_period]}

    [trip] = solve_problem(build_problem([build_request()], vehicles=[BUS, CAR], busy_periods_by_id=busy_periods_by_id))

    assert trip.vehicle == BUS


def test_smallest_vehicle_that_fits_is_chosen():
    commute_requests = [build_request(passenger_count=5)]

    [trip] = solve_problem(build_problem(commute_requests, vehicles=[BUS, CAR, VAN], drivers=[User(), User(), User()]))

    assert trip.vehicle == VAN


@pytest.mark.parametrize("owner", [VAN, DRIVER], ids=["vehicle", "driver"])
def test_pickup_allows_for_the_drive_from_an_earlier_reservation(owner):
    periods_by_id = {owner.id: [build_busy_period(-60, -3, OFFICE)]}
    problem = build_problem([build_request()], vehicles=[VAN], drivers=[DRIVER], busy_periods_by_id=periods_by_id)

    [trip] = solve_problem(problem)

    assert list_stops(trip)[0] == (CAMP, 7)


@pytest.mark.parametrize(("start_minute", "expected_trip_count"), [(64, 0), (65, 1)])
def test_trip_leaves_time_to_reach_a_later_reservation(start_minute, expected_trip_count):
    periods_by_id = {VAN.id: [build_busy_period(start_minute, 120, CAMP)]}

    trips = solve_problem(build_problem([build_request()], vehicles=[VAN], busy_periods_by_id=periods_by_id))

    assert len(trips) == expected_trip_count


def test_only_driver_takes_the_vehicle_that_is_free_at_the_pickup():
    periods_by_id = {BUS.id: [build_busy_period(-10, 20)]}

    [trip] = solve_problem(build_problem([build_request()], vehicles=[BUS, CAR], busy_periods_by_id=periods_by_id))

    assert trip.vehicle == CAR


def test_only_vehicle_takes_the_driver_who_can_reach_the_pickup():
    periods_by_id = {DRIVER.id: [build_busy_period(-60, 0, JETTY)], OTHER_DRIVER.id: [build_busy_period(-60, 5, CAMP)]}
    problem = build_problem([build_request()], drivers=[DRIVER, OTHER_DRIVER], busy_periods_by_id=periods_by_id)

    [trip] = solve_problem(problem)

    assert trip.driver == OTHER_DRIVER


def test_vehicle_keeps_its_driver_between_trips():
    commute_requests = [build_request(), build_request(minute=300)]

    trips = solve_problem(build_problem(commute_requests, drivers=[DRIVER, OTHER_DRIVER]))

    assert [trip.driver for trip in trips] == [DRIVER, DRIVER]


def test_no_stop_is_planned_before_the_start_of_the_problem():
    [trip] = solve_problem(build_problem([build_request()], starts_at=REFERENCE_AT + 8.5 * MINUTE))

    assert list_stops(trip)[0] == (CAMP, 9)


def test_progress_is_reported_after_each_batch():
    finished_ratios = []

    pool_requests(build_problem([build_request(), build_request(minute=300)]), finished_ratios.append)

    assert finished_ratios == [0.5, 1]


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"starts_at": REFERENCE_AT + 16 * MINUTE}, UnplacedReason.PICKUP_WINDOW_MISSED),
        ({"vehicles": [CAR]}, UnplacedReason.TOO_FEW_SEATS),
        ({"vehicles": []}, UnplacedReason.NO_VEHICLE_FREE),
        ({"drivers": []}, UnplacedReason.NO_DRIVER_FREE),
        ({"busy_periods_by_id": {VAN.id: [build_busy_period(0, 60)]}}, UnplacedReason.NO_VEHICLE_FREE),
        ({"busy_periods_by_id": {DRIVER.id: [build_busy_period(0, 60)]}}, UnplacedReason.NO_DRIVER_FREE),
        ({"busy_periods_by_id": {DRIVER.id: [build_busy_period(-60, 0, JETTY)]}}, UnplacedReason.NO_DRIVER_FREE),
    ],
)
def test_unplaced_request_gets_its_reason(overrides, expected_reason):
    commute_request = build_request(passenger_count=5)
    problem = build_problem([commute_request], **{"vehicles": [VAN], "drivers": [DRIVER], **overrides})

    reason_by_request = find_unplaced_reasons(problem, solve_problem(problem))

    assert reason_by_request == {commute_request: expected_reason}
