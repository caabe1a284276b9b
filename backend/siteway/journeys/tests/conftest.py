import pytest

from siteway.journeys.tests.factories import create_sent_journey
from siteway.journeys.tests.helpers import create_clerk_client
from siteway.locations.tests.factories import LocationFactory


@pytest.fixture
def origin(hub):
    return LocationFactory(name="Main Store", hub=hub)


@pytest.fixture
def destination(hub):
    return LocationFactory(name="Pipe Yard", hub=hub)


@pytest.fixture
def origin_clerk_client(origin):
    return create_clerk_client(origin, name="Bayo Ojo")


@pytest.fixture
def destination_clerk_client(destination):
    return create_clerk_client(destination, name="Ines Duarte")


@pytest.fixture
def journey(hub, planner_client, driver_client, origin, destination):
    """A dispatched journey with one segment of 100 bags."""
    return create_sent_journey(
        reference="J-42",
        hub=hub,
        planner=planner_client.user,
        driver=driver_client.user,
        segments=[{"origin": origin, "destination": destination}],
    )


@pytest.fixture
def segment(journey):
    return journey.segments.get()
