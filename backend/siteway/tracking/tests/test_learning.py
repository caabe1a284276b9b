from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from siteway.locations.tests.factories import LocationFactory
from siteway.tracking.constants import DEFAULT_TRAVEL_SPEED_KMH, MIN_LEG_COUNT
from siteway.tracking.learning import ObservedLeg, compute_median_speeds, measure_speed_kmh
from siteway.tracking.selectors import load_travel_speeds
from siteway.tracking.services import store_travel_speeds
from siteway.tracking.tests.factories import build_location
from siteway.tracking.travel_times import TravelSpeeds

ARRIVED_AT = datetime(2025, 3, 3, 10, tzinfo=UTC)
MINUTE = timedelta(minutes=1)
CAMP, OFFICE, JETTY = (build_location(north_km=north_km) for north_km in (0, 10, 30))
LOCATION_BY_ID = {location.id: location for location in (CAMP, OFFICE, JETTY)}


@pytest.fixture
def stored_locations(db):
    for location in LOCATION_BY_ID.values():
        LocationFactory(id=location.id, latitude=location.latitude, longitude=location.longitude)


def build_leg(duration_minutes, *, origin=CAMP, destination=OFFICE):
    return ObservedLeg(
        origin_id=origin.id,
        destination_id=destination.id,
        origin_arrived_at=ARRIVED_AT,
        destination_arrived_at=ARRIVED_AT + duration_minutes * MINUTE,
    )


def test_wait_for_the_planned_time_is_not_learned_as_driving():
    planned_at = ARRIVED_AT + 45 * MINUTE
    leg = replace(build_leg(60), planned_pickup_at=planned_at, last_boarded_at=planned_at - MINUTE)

    assert measure_speed_kmh(leg, LOCATION_BY_ID) == pytest.approx(40)


def test_leg_of_a_late_vehicle_starts_at_its_arrival():
    leg = replace(build_leg(15), planned_pickup_at=ARRIVED_AT - 30 * MINUTE, last_boarded_at=ARRIVED_AT + MINUTE)

    assert measure_speed_kmh(leg, LOCATION_BY_ID) == pytest.approx(40)


def test_leg_is_ignored_when_everyone_boarded_long_before_the_planned_time():
    leg = replace(build_leg(20), planned_pickup_at=ARRIVED_AT + 10 * MINUTE, last_boarded_at=ARRIVED_AT + MINUTE)

    assert measure_speed_kmh(leg, LOCATION_BY_ID) is None


@pytest.mark.parametrize("duration_minutes", [-5, 0, 1, 24 * 60])
def test_leg_with_an_implausible_duration_is_ignored(duration_minutes):
    assert measure_speed_kmh(build_leg(duration_minutes), LOCATION_BY_ID) is None


def test_leg_within_one_location_is_ignored():
    assert measure_speed_kmh(build_leg(10, destination=CAMP), LOCATION_BY_ID) is None


def test_pair_speed_is_the_median_of_its_legs():
    legs = [build_leg(duration_minutes) for duration_minutes in (10, 12, 15, 20, 180)]

    speeds = compute_median_speeds(legs, LOCATION_BY_ID)

    assert speeds.speed_kmh_by_pair == {(CAMP.id, OFFICE.id): pytest.approx(40)}


def test_pairs_with_little_history_contribute_only_to_the_typical_speed():
    legs = [*[build_leg(10)] * (MIN_LEG_COUNT - 1), build_leg(30, destination=JETTY)]

    speeds = compute_median_speeds(legs, LOCATION_BY_ID)

    assert speeds == TravelSpeeds(typical_speed_kmh=pytest.approx(60))


def test_fleet_with_little_history_keeps_the_default_speed():
    speeds = compute_median_speeds([build_leg(5)] * (MIN_LEG_COUNT - 1), LOCATION_BY_ID)

    assert speeds.typical_speed_kmh == DEFAULT_TRAVEL_SPEED_KMH


@pytest.mark.django_db
def test_new_installation_loads_the_default_speed():
    assert load_travel_speeds([CAMP.id, OFFICE.id]) == TravelSpeeds()


@pytest.mark.usefixtures("stored_locations")
def test_one_query_loads_only_the_speeds_between_the_given_locations(django_assert_num_queries):
    store_travel_speeds([build_leg(15), build_leg(30, destination=JETTY)] * MIN_LEG_COUNT)

    with django_assert_num_queries(1):
        speeds = load_travel_speeds([CAMP.id, OFFICE.id])

    assert speeds.speed_kmh_by_pair == {(CAMP.id, OFFICE.id): pytest.approx(40)}
    assert speeds.typical_speed_kmh == pytest.approx(50)


@pytest.mark.usefixtures("stored_locations")
def test_storing_speeds_replaces_the_earlier_ones():
    store_travel_speeds([build_leg(15)] * MIN_LEG_COUNT)

    store_travel_speeds([build_leg(30, destination=JETTY)] * MIN_LEG_COUNT)

    assert load_travel_speeds(LOCATION_BY_ID.keys()).speed_kmh_by_pair == {(CAMP.id, JETTY.id): pytest.approx(60)}
