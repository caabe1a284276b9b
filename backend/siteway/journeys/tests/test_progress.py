import pytest

from siteway.fleet.models import Reservation
from siteway.fleet.selectors import list_vehicles
from siteway.fleet.service_status import set_out_of_service
from siteway.journeys.tests.factories import create_sent_journey
from siteway.journeys.tests.helpers import (
    fetch_journey,
    post_cancellation,
    post_event,
    record_event,
    record_events_through,
)

pytestmark = pytest.mark.django_db


def test_first_event_starts_journey(journey, segment):
    record_events_through(segment, "load_start")

    assert fetch_journey(journey)["status"] == "in_progress"
    assert list_vehicles().get().status == "in_use"


def test_journey_stays_in_progress_while_one_segment_is_not_unloaded():
    journey = create_sent_journey(segments=[{}, {}])

    record_events_through(journey.segments.last(), "unload_end")

    body = fetch_journey(journey)
    assert (body["status"], body["completed_segment_count"]) == ("in_progress", 1)


def test_unload_end_on_every_segment_completes_journey():
    journey = create_sent_journey(segments=[{}, {}])

    for segment in journey.segments.all():
        record_events_through(segment, "unload_end")

    assert fetch_journey(journey)["status"] == "completed"
    assert not Reservation.objects.exists()


def test_event_after_completion_updates_values_only(destination_clerk_client, journey, segment):
    record_events_through(segment, "unload_end")
    expected_closed_at = fetch_journey(journey)["closed_at"]

    record_event(destination_clerk_client, segment, "unload_end", minute=5, quantity="98")

    body = fetch_journey(journey)
    assert (body["status"], body["closed_at"]) == ("completed", expected_closed_at)
    assert body["segments"][0]["unloaded_quantity"] == "98"


def test_events_do_not_reopen_cancelled_journey(journey, segment):
    post_cancellation(journey)

    record_events_through(segment, "unload_end")

    assert fetch_journey(journey)["status"] == "cancelled"


def test_refused_event_does_not_affect_other_segments(driver_client):
    journey = create_sent_journey(driver=driver_client.user, segments=[{}, {}, {}])

    for segment, event_type in zip(journey.segments.all(), ["load_start", "load_end", "load_start"], strict=True):
        post_event(driver_client, segment, event_type)

    assert [row["status"] for row in fetch_journey(journey)["segments"]] == ["loading", "planned", "loading"]


def test_event_is_stored_after_vehicle_went_out_of_service(driver_client, journey, segment):
    set_out_of_service(vehicle=journey.vehicle, is_out_of_service=True)

    assert post_event(driver_client, segment, "load_start").status_code == 201
