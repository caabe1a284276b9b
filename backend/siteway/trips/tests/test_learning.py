import pytest

from siteway.commute_requests.tests.clock import get_time
from siteway.locations.tests.factories import LocationFactory
from siteway.tracking.constants import MIN_LEG_COUNT
from siteway.tracking.selectors import load_travel_speeds
from siteway.trips.tasks import learn_travel_speeds
from siteway.trips.tests.factories import TripPassengerFactory
from siteway.trips.tests.scenario import get_latitude

pytestmark = pytest.mark.django_db


def learn_speeds(*, arrival_minutes, start_minutes=-60, is_closed=True):
    """Learn from equal 5 km trips. `arrival_minutes` are relative to the planned pickup."""
    origin, destination = (LocationFactory(latitude=get_latitude(name)) for name in "AB")
    TripPassengerFactory.create_batch(
        MIN_LEG_COUNT + 1,
        trip__is_closed=is_closed,
        trip__planned_start_at=get_time(start_minutes),
        commute_request__pickup_location=origin,
        commute_request__dropoff_location=destination,
        pickup_stop__arrived_at=get_time(start_minutes + arrival_minutes[0]),
        dropoff_stop__arrived_at=get_time(start_minutes + arrival_minutes[1]),
    )
    learn_travel_speeds()
    return [round(speed) for speed in load_travel_speeds([origin.id, destination.id]).speed_kmh_by_pair.values()]


def test_speed_is_learned_from_consecutive_stops_of_one_trip():
    assert learn_speeds(arrival_minutes=(2, 7)) == [60]


def test_wait_for_planned_pickup_is_not_learned():
    assert learn_speeds(arrival_minutes=(-20, 5)) == [60]


def test_open_trips_are_not_learned():
    assert learn_speeds(arrival_minutes=(0, 5), is_closed=False) == []


def test_trips_older_than_60_days_are_not_learned():
    assert learn_speeds(arrival_minutes=(0, 5), start_minutes=-61 * 24 * 60) == []
