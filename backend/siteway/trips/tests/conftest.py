import pytest

from siteway.commute_requests.tests.clock import NOW
from siteway.notifications.models import Notification
from siteway.trips.tests.scenario import TripScenario


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def draft_trip(planner_client):
    """Builds a TripScenario whose trip is not saved yet."""
    return lambda **options: TripScenario(planner_client, **options)


@pytest.fixture
def assign_trip(draft_trip):
    """Builds a TripScenario whose trip is assigned, and empties the inboxes."""

    def build_scenario(**options):
        trip = draft_trip(**options)
        trip.create_trip()
        Notification.objects.all().delete()
        return trip

    return build_scenario


@pytest.fixture
def start_trip(assign_trip):
    """Builds a TripScenario whose trip is in progress, and empties the inboxes."""

    def build_scenario(**options):
        trip = assign_trip(**options)
        assert trip.post_as_driver("start").status_code == 200
        Notification.objects.all().delete()
        return trip

    return build_scenario
