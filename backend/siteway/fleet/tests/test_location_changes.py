import pytest

from siteway.fleet.tests.factories import ReservationFactory
from siteway.locations.tests.factories import LocationFactory
from siteway.notifications.models import Notification


@pytest.fixture
def location(hub):
    return LocationFactory(name="Pipe Yard", latitude=5, hub=hub)


@pytest.fixture
def reservation(hub, location):
    """A trip that stops at `location` twice."""
    return ReservationFactory(hub=hub, location_ids=[location.id, LocationFactory().id, location.id])


def test_planned_work_lists_only_work_that_stops_at_location(administrator_client, location, reservation):
    ReservationFactory(location_ids=[LocationFactory().id])

    work = administrator_client.get(f"/api/v1/locations/{location.id}/planned-work").json()

    assert [item["reference"] for item in work["items"]] == [reservation.reference]


@pytest.mark.parametrize("changes", [{"is_active": False}, {"latitude": 6}])
def test_repeated_change_notifies_planner_once(administrator_client, planner_client, location, reservation, changes):
    for _ in range(2):
        administrator_client.patch(f"/api/v1/locations/{location.id}", changes)

    assert planner_client.user.notifications.get().target_id == reservation.id


def test_move_notifies_driver(administrator_client, location, reservation):
    administrator_client.patch(f"/api/v1/locations/{location.id}", {"latitude": 6})

    assert reservation.driver.notifications.get().title == "Pipe Yard has moved on the map"


@pytest.mark.usefixtures("planner_client", "reservation")
def test_rename_notifies_nobody(administrator_client, location):
    administrator_client.patch(f"/api/v1/locations/{location.id}", {"name": "Steel Yard"})

    assert not Notification.objects.exists()
