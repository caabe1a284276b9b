import pytest

from siteway.accounts.tests.factories import DriverFactory
from siteway.fleet.tests.factories import VehicleFactory
from siteway.journeys.tests.factories import create_draft, create_sent_journey
from siteway.journeys.tests.helpers import (
    build_timestamp,
    create_clerk_client,
    list_notification_titles,
    post_action,
    post_cancellation,
    post_correction,
    post_reassignment,
    record_event,
    record_events_through,
)
from siteway.locations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


def list_refreshed_user_ids(published_events):
    return {user_id for user_id, event in published_events if "journeys" in event.get("topics", [])}


def test_send_tells_driver_route_company_time_and_vehicle(origin, destination):
    draft = create_draft(
        vehicle__plate="KT 260 TK",
        planned_start_at=build_timestamp(0),
        segments=[{"origin": origin, "destination": destination}],
    )

    post_action(draft, "send")

    notification = draft.driver.notifications.get()
    assert notification.body == "Main Store → Pipe Yard (Cement), Mon 4 Mar, 15:30. You drive KT 260 TK."
    assert (notification.target, notification.target_id) == ("driver_journey", draft.id)


@pytest.mark.usefixtures("published_events")
def test_assignment_and_cancellation_reach_driver_by_email(mailoutbox):
    journey = create_sent_journey()

    post_cancellation(journey)

    assert [message.to for message in mailoutbox] == [[journey.driver.email]] * 2


def test_send_and_cancellation_tell_clerk(destination_clerk_client, journey):
    post_cancellation(journey)

    assert list_notification_titles(destination_clerk_client.user) == [
        "Journey J-42 calls at your site",
        "Journey J-42 is cancelled",
    ]


def test_driver_who_is_also_clerk_is_told_once(origin):
    user = create_clerk_client(origin, roles=["driver", "clerk"]).user

    create_sent_journey(reference="J-42", driver=user, segments=[{"origin": origin}])

    assert list_notification_titles(user) == ["New journey J-42"]


def test_driver_change_tells_both_drivers(journey):
    new_driver = DriverFactory()

    post_reassignment(journey, driver=new_driver)

    assert list_notification_titles(new_driver) == ["New journey J-42"]
    assert list_notification_titles(journey.driver)[1:] == ["Journey J-42 has another driver"]


def test_vehicle_change_tells_driver(journey):
    post_reassignment(journey, vehicle=VehicleFactory())

    assert list_notification_titles(journey.driver)[1:] == ["Journey J-42 has another vehicle"]


def test_shortage_tells_planner(destination_clerk_client, journey, segment):
    record_events_through(segment, "unload_start")

    record_event(destination_clerk_client, segment, "unload_end", quantity="92", remark="Torn and wet")

    notification = journey.planner.notifications.get()
    assert notification.title == "8 bags short on J-42"
    assert notification.body == "Ines Duarte recorded unloading end for Cement at Pipe Yard: “Torn and wet”"


def test_correction_tells_no_planner(planner_client, segment):
    record_events_through(segment, "unload_end")

    post_correction(planner_client, segment, "unload_end", quantity="92")

    assert list_notification_titles(planner_client.user) == []


def test_events_after_cancellation_tell_planner_once(journey, segment):
    post_cancellation(journey)

    record_events_through(segment, "unload_end")

    assert list_notification_titles(journey.planner) == ["New record on cancelled journey J-42"]


def test_events_from_former_driver_tell_planner_once(journey, segment):
    post_reassignment(journey, driver=DriverFactory())

    record_events_through(segment, "load_end")

    assert list_notification_titles(journey.planner) == ["New record from a former driver of J-42"]


def test_event_refreshes_participants_only(destination_clerk_client, journey, segment, published_events):
    create_draft()
    create_clerk_client(LocationFactory())

    record_events_through(segment, "load_start")

    expected_ids = {journey.planner_id, journey.driver_id, destination_clerk_client.user.id}
    assert list_refreshed_user_ids(published_events) == expected_ids


@pytest.mark.usefixtures("origin_clerk_client")
def test_draft_change_refreshes_planners_only(planner_client, hub, origin, published_events):
    draft = create_draft(hub=hub, planner=planner_client.user, segments=[{"origin": origin}])

    planner_client.delete(f"/api/v1/journeys/{draft.id}")

    assert list_refreshed_user_ids(published_events) == {planner_client.user.id}


def test_reassignment_refreshes_former_driver(journey, published_events):
    post_reassignment(journey, driver=DriverFactory())

    assert journey.driver_id in list_refreshed_user_ids(published_events)
