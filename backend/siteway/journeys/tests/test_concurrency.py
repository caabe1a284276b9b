import uuid
from functools import partial

import pytest

from siteway.accounts.tests.factories import DriverFactory
from siteway.core.errors import RuleViolationError
from siteway.fleet.models import Reservation
from siteway.fleet.reservations import save_reservation
from siteway.fleet.tests.factories import ReservationFactory
from siteway.journeys.models import SegmentEvent
from siteway.journeys.tests.factories import create_draft, create_sent_journey
from siteway.journeys.tests.helpers import (
    fetch_journey,
    post_action,
    post_cancellation,
    post_event,
    post_reassignment,
    record_events_through,
)
from tests.concurrency import run_concurrently, run_overlapping
from tests.helpers import UserClient

pytestmark = pytest.mark.django_db(transaction=True)


def test_simultaneous_events_of_one_type_are_flagged_as_conflict(driver_client, origin_clerk_client, journey, segment):
    run_overlapping(
        partial(post_event, driver_client, segment, "load_start", minute=1),
        partial(post_event, origin_clerk_client, segment, "load_start", minute=2),
    )

    assert fetch_journey(journey)["flags"] == ["conflict"]


def test_simultaneous_repeats_store_one_event(journey, segment):
    event_id = uuid.uuid4()

    responses = run_concurrently(
        *(partial(post_event, UserClient(journey.driver), segment, "load_start", id=event_id) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert SegmentEvent.objects.count() == 1


def test_simultaneous_last_events_complete_journey():
    journey = create_sent_journey(segments=[{}, {}, {}])
    segments = list(journey.segments.all())
    for segment in segments:
        record_events_through(segment, "unload_start")

    run_concurrently(*(partial(post_event, UserClient(journey.driver), segment, "unload_end") for segment in segments))

    assert fetch_journey(journey)["status"] == "completed"


def test_cancellation_against_last_event_has_one_consistent_outcome(driver_client, journey, segment):
    record_events_through(segment, "unload_start")

    cancellation, event = run_concurrently(
        partial(post_cancellation, journey), partial(post_event, driver_client, segment, "unload_end")
    )

    assert (fetch_journey(journey)["status"], cancellation.status_code, event.json()["flags"]) in [
        ("completed", 422, []),
        ("cancelled", 200, ["received_after_cancellation"]),
    ]


def test_event_that_waits_for_reassignment_is_stored_as_from_former_driver(driver_client, journey, segment):
    response = run_overlapping(
        partial(post_reassignment, journey, driver=DriverFactory()),
        partial(post_event, driver_client, segment, "load_start"),
    )

    assert response.status_code == 201
    assert response.json()["flags"] == ["former_driver"]


def test_send_against_trip_on_same_vehicle_reserves_it_once():
    draft = create_draft()
    trip_reservation = ReservationFactory.build(
        hub=draft.hub, vehicle=draft.vehicle, driver=DriverFactory(), starts_at=draft.planned_start_at
    )

    def reserve_trip():
        try:
            return save_reservation(trip_reservation)
        except RuleViolationError as error:
            return error.code

    response, trip_error_code = run_concurrently(partial(post_action, draft, "send"), reserve_trip)

    assert (Reservation.objects.get().kind, response.json().get("code"), trip_error_code) in [
        ("journey", None, "vehicle_busy"),
        ("trip", "vehicle_busy", None),
    ]


def test_simultaneous_sends_for_one_driver_dispatch_one_journey():
    driver = DriverFactory()
    drafts = [create_draft(driver=driver) for _ in range(2)]

    run_concurrently(*(partial(post_action, draft, "send") for draft in drafts))

    assert sorted(fetch_journey(draft)["status"] for draft in drafts) == ["dispatched", "draft"]


def test_simultaneous_sends_of_one_journey_notify_driver_once():
    draft = create_draft()

    responses = run_concurrently(*[partial(post_action, draft, "send")] * 2)

    assert [response.status_code for response in responses] == [200, 200]
    assert draft.driver.notifications.count() == 1
