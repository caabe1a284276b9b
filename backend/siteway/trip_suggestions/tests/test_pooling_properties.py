import random
from dataclasses import replace
from itertools import permutations

import pytest

from benchmarks.trip_suggestions.evaluation import find_violations
from siteway.accounts.models import User
from siteway.fleet.models import Vehicle
from siteway.tracking.tests.factories import build_location
from siteway.tracking.travel_times import TravelSpeeds
from siteway.trip_suggestions.tests.problems import build_busy_period, build_problem, build_request, solve_problem

# Two of them have the same coordinates.
LOCATIONS = [build_location(north_km=north_km) for north_km in (0, 0, 2, 5, 12)]
LOCATION_PAIRS = list(permutations(LOCATIONS, 2))


def generate_request(generator):
    origin, destination = generator.choice(LOCATION_PAIRS)
    passenger_count = generator.choice([1, 1, 1, 2, 3, 6])
    return build_request(origin, destination, minute=generator.uniform(0, 200), passenger_count=passenger_count)


def generate_busy_period(generator):
    start_minute = generator.uniform(-120, 240)
    return build_busy_period(start_minute, start_minute + generator.uniform(5, 60), generator.choice(LOCATIONS))


def generate_problem(seed):
    """Vehicles and drivers have separate reservations, and a detour can be faster than the direct leg."""
    generator = random.Random(seed)
    vehicles = [Vehicle(seat_count=generator.randint(0, 14)) for _ in range(generator.randint(1, 5))]
    drivers = [User() for _ in range(generator.randint(1, 5))]
    speed_kmh_by_pair = {
        (origin.id, destination.id): generator.uniform(5, 90) for origin, destination in LOCATION_PAIRS
    }
    return build_problem(
        [generate_request(generator) for _ in range(generator.randint(3, 35))],
        vehicles=vehicles,
        drivers=drivers,
        busy_periods_by_id={owner.id: [generate_busy_period(generator)] for owner in [*vehicles, *drivers]},
        speeds=TravelSpeeds(speed_kmh_by_pair=speed_kmh_by_pair),
    )


@pytest.mark.parametrize("seed", range(50))
def test_pooled_trips_violate_no_rule(seed):
    problem = generate_problem(seed)

    trips = solve_problem(problem)

    assert list(find_violations(trips, problem)) == []


def test_violation_check_detects_a_duplicated_overfull_trip():
    problem = build_problem([build_request(passenger_count=5)])
    [trip] = solve_problem(problem)

    violations = find_violations([trip, replace(trip, vehicle=Vehicle(seat_count=4))], problem)

    assert set(violations) == {"seat_count_exceeded", "request_on_several_trips", "reservation_unreachable"}
