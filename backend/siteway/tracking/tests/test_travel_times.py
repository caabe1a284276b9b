import math
from datetime import UTC, datetime, timedelta

import pytest

from siteway.locations.models import Location
from siteway.tracking.geometry import EARTH_RADIUS_KM, compute_distance_km
from siteway.tracking.tests.factories import build_location
from siteway.tracking.travel_times import RouteStop, TravelSpeeds, estimate_stop_arrivals, estimate_travel_time

NOW = datetime(2025, 3, 3, 10, tzinfo=UTC)
MINUTE = timedelta(minutes=1)
CAMP, OFFICE, JETTY = (build_location(north_km=north_km) for north_km in (0, 10, 30))
SPEEDS = TravelSpeeds(speed_kmh_by_pair={(CAMP.id, OFFICE.id): 20}, typical_speed_kmh=60)


def estimate_minutes(*, north_km, last_reached_stop, remaining_stops):
    arrival_times = estimate_stop_arrivals(
        position=build_location(north_km=north_km),
        recorded_at=NOW,
        last_reached_stop=last_reached_stop,
        remaining_stops=remaining_stops,
        speeds=SPEEDS,
    )
    return [round((arrives_at - NOW) / MINUTE, 3) for arrives_at in arrival_times]


def test_distance_from_london_to_paris():
    london, paris = Location(latitude=51.5074, longitude=-0.1278), Location(latitude=48.8566, longitude=2.3522)

    assert compute_distance_km(london, paris) == pytest.approx(343.6, abs=0.1)


def test_distance_between_antipodes_is_half_the_circumference():
    distance_km = compute_distance_km(Location(latitude=8, longitude=0), Location(latitude=-8, longitude=180))

    assert distance_km == pytest.approx(math.pi * EARTH_RADIUS_KM)


def test_travel_time_uses_the_speed_of_the_pair():
    assert estimate_travel_time(CAMP, OFFICE, SPEEDS) / MINUTE == pytest.approx(30)


def test_travel_time_in_a_direction_without_history_uses_the_typical_speed():
    assert estimate_travel_time(OFFICE, CAMP, SPEEDS) / MINUTE == pytest.approx(10)


def test_travel_time_without_any_history_uses_the_default_speed():
    assert estimate_travel_time(CAMP, OFFICE, TravelSpeeds()) / MINUTE == pytest.approx(20)


def test_arrivals_run_from_the_position_through_the_remaining_stops():
    remaining_stops = [RouteStop(location=location) for location in (OFFICE, JETTY, CAMP)]

    minutes = estimate_minutes(north_km=5, last_reached_stop=RouteStop(location=CAMP), remaining_stops=remaining_stops)

    assert minutes == [15, 35, 65]


def test_vehicle_waits_at_a_remaining_pickup_stop_until_its_planned_time():
    remaining_stops = [RouteStop(location=OFFICE, planned_pickup_at=NOW + 40 * MINUTE), RouteStop(location=JETTY)]

    minutes = estimate_minutes(north_km=5, last_reached_stop=None, remaining_stops=remaining_stops)

    assert minutes == [5, 60]


def test_vehicle_waits_at_the_reached_pickup_stop_until_its_planned_time():
    pickup_stop = RouteStop(location=OFFICE, planned_pickup_at=NOW + 8 * MINUTE)

    minutes = estimate_minutes(north_km=10, last_reached_stop=pickup_stop, remaining_stops=[RouteStop(location=JETTY)])

    assert minutes == [28]


def test_late_vehicle_does_not_wait_at_a_pickup_stop():
    remaining_stops = [RouteStop(location=OFFICE, planned_pickup_at=NOW - MINUTE), RouteStop(location=JETTY)]

    minutes = estimate_minutes(north_km=5, last_reached_stop=None, remaining_stops=remaining_stops)

    assert minutes == [5, 25]
