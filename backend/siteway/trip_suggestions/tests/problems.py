"""Builds pooling problems from unsaved models. A kilometre takes a little less than a minute."""

from datetime import UTC, datetime

from siteway.accounts.models import User
from siteway.commute_requests.models import CommuteRequest
from siteway.fleet.models import Vehicle
from siteway.tracking.tests.factories import build_location
from siteway.tracking.travel_times import TravelSpeeds
from siteway.trip_suggestions.pooling.batches import pool_requests
from siteway.trip_suggestions.pooling.problem import MINUTE, BusyPeriod, PoolingProblem

REFERENCE_AT = datetime(2025, 3, 3, 8, tzinfo=UTC)
CAMP, OFFICE, JETTY = (build_location(north_km=north_km) for north_km in (0, 10, 30))


def build_request(origin=CAMP, destination=JETTY, *, minute=0, passenger_count=1):
    return CommuteRequest(
        pickup_location=origin,
        dropoff_location=destination,
        pickup_at=REFERENCE_AT + minute * MINUTE,
        passenger_count=passenger_count,
    )


def build_busy_period(start_minute, end_minute, location=CAMP):
    return BusyPeriod(
        starts_at=REFERENCE_AT + start_minute * MINUTE,
        ends_at=REFERENCE_AT + end_minute * MINUTE,
        start_location=location,
        end_location=location,
    )


def build_problem(commute_requests, **overrides):
    defaults = {
        "vehicles": [Vehicle(seat_count=6)],
        "drivers": [User()],
        "busy_periods_by_id": {},
        "speeds": TravelSpeeds(typical_speed_kmh=60.01),
        "starts_at": REFERENCE_AT - 120 * MINUTE,
    }
    return PoolingProblem(commute_requests=commute_requests, **{**defaults, **overrides})


def solve_problem(problem):
    return pool_requests(problem, report_progress=lambda _: None)
