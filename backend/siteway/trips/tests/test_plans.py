from datetime import UTC, datetime, timedelta

import pytest

from siteway.commute_requests.models import CommuteRequest
from siteway.core.errors import RuleViolationError
from siteway.locations.models import Location
from siteway.trips.plans import find_route_error, select_stop_pair, validate_plan

START_AT = datetime(2027, 1, 8, 9, tzinfo=UTC)
LOCATION_BY_NAME = {name: Location(name=name) for name in "ABC"}


def build_request(route, minutes=0, passenger_count=1):
    return CommuteRequest(
        pickup_location=LOCATION_BY_NAME[route[0]],
        dropoff_location=LOCATION_BY_NAME[route[1]],
        pickup_at=START_AT + timedelta(minutes=minutes),
        passenger_count=passenger_count,
    )


def build_stops(route, minutes):
    return [
        {"location_id": LOCATION_BY_NAME[name].id, "planned_at": START_AT + timedelta(minutes=offset)}
        for name, offset in zip(route, minutes, strict=True)
    ]


def test_seat_limit_applies_to_passenger_total_even_if_rides_do_not_overlap():
    commute_requests = [build_request("AB", passenger_count=4), build_request("BC", passenger_count=4)]

    with pytest.raises(RuleViolationError, match="8 passengers do not fit in 6 seats"):
        validate_plan(commute_requests=commute_requests, stops=build_stops("ABC", [0, 10, 20]), seat_count=6)


@pytest.mark.parametrize(
    ("route", "minutes", "expected_code"),
    [
        ("BA", [0, 10], "stop_order_invalid"),
        ("AC", [0, 10], "stop_order_invalid"),
        ("CB", [0, 10], "stop_order_invalid"),
        ("AB", [10, 0], "stop_times_out_of_order"),
        ("AB", [0, 24 * 60 + 1], "trip_duration_exceeded"),
        ("ABC" * 17, range(51), "stop_count_exceeded"),
    ],
)
def test_invalid_route_has_error_code(route, minutes, expected_code):
    error = find_route_error([build_request("AB")], build_stops(route, minutes))

    assert error.code == expected_code


def test_route_may_contain_stop_that_no_request_uses():
    assert find_route_error([build_request("AB")], build_stops("CAB", [0, 10, 20])) is None


def test_dropoff_is_first_matching_stop_after_pickup():
    assert select_stop_pair(build_request("BA"), build_stops("ABACA", [0, 10, 20, 30, 40])) == (1, 2)


@pytest.mark.parametrize(
    ("requested_minutes", "expected_pair"), [(0, (0, 1)), (1, (0, 1)), (20, (2, 3)), (30, (2, 3)), (90, (2, 3))]
)
def test_pickup_is_visit_closest_to_pickup_window(requested_minutes, expected_pair):
    stops = build_stops("ABAB", [0, 15, 30, 45])

    assert select_stop_pair(build_request("AB", requested_minutes), stops) == expected_pair
