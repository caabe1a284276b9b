import pytest

from siteway.accounts.tests.factories import DriverFactory
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from siteway.fleet.tests.factories import VehicleFactory
from siteway.locations.tests.factories import LocationFactory
from siteway.trip_suggestions.tests.calls import get_local_time


@pytest.fixture
def camp(hub):
    return LocationFactory(name="North Camp", latitude=25.0, hub=hub)


@pytest.fixture
def jetty(hub):
    """Just under 20 minutes from `camp` at the default speed."""
    return LocationFactory(name="Jetty 2", latitude=25.089, hub=hub)


@pytest.fixture
def van(hub):
    return VehicleFactory(hub=hub, seat_count=6)


@pytest.fixture
def driver(hub):
    return DriverFactory(hub=hub)


@pytest.fixture
def create_request(hub, camp, jetty, van, driver, time_machine, published_events):
    """Books a ride at an hour of today, in a hub with one van and one driver. The clock stands at 06:00."""
    time_machine.move_to(get_local_time(6), tick=False)

    def create_request_at(hour, **fields):
        defaults = {"hub": hub, "pickup_location": camp, "dropoff_location": jetty}
        return CommuteRequestFactory(pickup_at=get_local_time(hour), **{**defaults, **fields})

    return create_request_at
