from dataclasses import replace
from itertools import permutations

from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.trip_suggestions.evaluation import find_violations
from siteway.accounts.models import User
from siteway.fleet.models import Vehicle
from siteway.tracking.tests.factories import build_location
from siteway.tracking.travel_times import TravelSpeeds
from siteway.trip_suggestions.tests.problems import build_busy_period, build_problem, build_request, solve_problem

# Two of them have the same coordinates.
LOCATIONS = [build_location(north_km=north_km) for north_km in (0, 0, 2, 5, 12)]
LOCATION_PAIRS = list(permutations(LOCATIONS, 2))


@st.composite
def generate_request(draw):
    origin, destination = draw(st.sampled_from(LOCATION_PAIRS))
    return build_request(origin, destination, minute=draw(st.floats(0, 180)), passenger_count=draw(st.integers(1, 6)))


@st.composite
def generate_busy_period(draw):
    start_minute = draw(st.floats(-120, 240))
    return build_busy_period(start_minute, start_minute + draw(st.floats(5, 60)), draw(st.sampled_from(LOCATIONS)))


@st.composite
def generate_problem(draw):
    vehicles = [Vehicle(seat_count=seat_count) for seat_count in draw(st.lists(st.integers(0, 14), max_size=4))]
    drivers = [User() for _ in range(draw(st.integers(1, 4)))]
    # With learned speeds, a detour can be faster than the direct leg.
    speed_kmh_by_pair = {(origin.id, destination.id): draw(st.floats(5, 90)) for origin, destination in LOCATION_PAIRS}
    return build_problem(
        draw(st.lists(generate_request(), min_size=5, max_size=25)),
        vehicles=vehicles,
        drivers=drivers,
        busy_periods_by_id={owner.id: [draw(generate_busy_period())] for owner in [*vehicles, *drivers]},
        speeds=TravelSpeeds(speed_kmh_by_pair=speed_kmh_by_pair),
    )


@settings(deadline=None, derandomize=True, database=None)
@given(generate_problem())
def test_pooled_trips_violate_no_rule(problem):
    assert list(find_violations(solve_problem(problem), problem)) == []


def test_violation_check_detects_a_duplicated_overfull_trip():
    problem = build_problem([build_request(passenger_count=5)])
    [trip] = solve_problem(problem)

    violations = find_violations([trip, replace(trip, vehicle=Vehicle(seat_count=4))], problem)

    assert set(violations) == {"seat_count_exceeded", "request_on_several_trips", "reservation_unreachable"}
