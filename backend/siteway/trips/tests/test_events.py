import pytest

from siteway.accounts.models import User
from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.locations.tests.factories import HubFactory
from siteway.trips.tests.scenario import build_sample
from tests.helpers import UserClient


@pytest.fixture
def trip(start_trip, published_events):
    trip = start_trip(rides=["AB", "BC"], route="ABC")
    published_events.clear()
    return trip


def get_position_events(published_events):
    return {user_id: event for user_id, event in published_events if event["type"] == "position"}


def test_position_goes_to_passengers_and_hub_planners_only(trip, planner_client, published_events):
    UserFactory(roles=[Role.PLANNER, Role.REQUESTOR], hub=HubFactory())

    trip.post_positions(build_sample())

    expected_ids = {planner_client.user.id, *(commute_request.requestor_id for commute_request in trip.requests)}
    assert get_position_events(published_events).keys() == expected_ids


def test_position_event_carries_body_that_each_user_polls(trip, planner_client, hub, published_events):
    trip.update_request(1, requestor=UserFactory(roles=[Role.PLANNER, Role.REQUESTOR], hub=hub))
    users = [planner_client.user, *(commute_request.requestor for commute_request in trip.requests)]

    trip.post_positions(build_sample())

    assert get_position_events(published_events) == {
        user.id: {"type": "position", "trip_id": trip.id, "live": UserClient(user).get(f"{trip.path}/live").json()}
        for user in users
    }


@pytest.mark.parametrize(
    "end_ride",
    [
        lambda trip: trip.deliver_passenger(0),
        lambda trip: trip.post_outcome("no_show", 0),
        lambda trip: trip.cancel_as_planner(0),
        lambda trip: User.objects.filter(id=trip.requests[0].requestor_id).update(is_active=False),
    ],
    ids=["dropped", "no_show", "cancelled", "deactivated"],
)
def test_finished_ride_ends_position_events(trip, planner_client, published_events, end_ride):
    trip.post_arrival(1)
    end_ride(trip)

    trip.post_positions(build_sample())

    assert get_position_events(published_events).keys() == {planner_client.user.id, trip.requests[1].requestor_id}


def test_closed_trip_publishes_no_position(trip, published_events):
    trip.post_as_planner("close", reason="No contact")

    trip.post_positions(build_sample())

    assert get_position_events(published_events) == {}


def test_late_sample_publishes_nothing(trip, published_events):
    trip.post_positions(build_sample(0))
    published_events.clear()

    trip.post_positions(build_sample(-1))

    assert published_events == []


def test_upload_invalidates_no_list(trip, published_events):
    trip.post_positions(build_sample())

    assert {event["type"] for _, event in published_events} == {"position"}


@pytest.mark.parametrize(
    "change_trip",
    [
        lambda trip: trip.post_arrival(2),
        lambda trip: trip.post_outcome("no_show"),
        lambda trip: trip.cancel_as_planner(),
        lambda trip: trip.post_as_driver("close", reason="Flat tyre"),
    ],
    ids=["arrival", "outcome", "cancellation", "close"],
)
def test_change_invalidates_live_state_for_everyone_on_trip(trip, planner_client, published_events, change_trip):
    trip.post_arrival(1)
    published_events.clear()

    change_trip(trip)

    user_ids = {user_id for user_id, event in published_events if "tracking" in event["topics"]}
    assert user_ids == {planner_client.user.id, trip.driver.id, *(item.requestor_id for item in trip.requests)}
