from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from siteway.core.roles import Role
from siteway.journeys.models import Segment, SegmentEvent
from siteway.journeys.tests.factories import SegmentEventFactory, create_draft, create_sent_journey
from siteway.journeys.tests.helpers import (
    EVENT_TYPES,
    build_timestamp,
    create_clerk_client,
    fetch_references,
    post_cancellation,
    record_events_through,
)
from tests.helpers import count_queries

PATH = "/api/v1/journeys/assigned"
# Android's AsyncStorage reads about 2 MB in one value.
MAX_REPLY_BYTES = 1_200_000


def fetch_segment_values(client, *names):
    [journey] = client.get(PATH).json()["results"]
    return [tuple(segment[name] for name in names) for segment in journey["segments"]]


def create_recorded_journeys(*, journey_count, segment_count, **segment_fields):
    journeys = [create_sent_journey(segments=[segment_fields] * segment_count) for _ in range(journey_count)]
    SegmentEvent.objects.bulk_create(
        SegmentEventFactory.build(segment=segment, type=event_type, author=journeys[0].driver)
        for segment in Segment.objects.filter(journey__in=journeys)
        for event_type in EVENT_TYPES
    )


@pytest.mark.parametrize("client_name", ["driver_client", "origin_clerk_client", "destination_clerk_client"])
def test_list_holds_own_sent_journeys_only(request, journey, origin, destination, client_name):
    create_draft(driver=journey.driver, segments=[{"origin": origin, "destination": destination}])
    create_sent_journey(hub=journey.hub)

    assert fetch_references(request.getfixturevalue(client_name), PATH) == [journey.reference]


def test_list_row_equals_detail(driver_client, journey, segment):
    record_events_through(segment, "load_end")

    assert driver_client.get(PATH).json()["results"] == [driver_client.get(f"/api/v1/journeys/{journey.id}").json()]


def test_open_journey_stays_listed_long_after_planned_end(driver_client, journey):
    with time_machine.travel(timezone.now() + timedelta(days=30)):
        assert fetch_references(driver_client, PATH) == [journey.reference]


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (25, 0)])
def test_completed_journey_is_listed_for_one_day_after_receipt(driver_client, segment, elapsed_hours, expected_count):
    record_events_through(segment, "unload_end")

    with time_machine.travel(timezone.now() + timedelta(hours=elapsed_hours)):
        assert len(fetch_references(driver_client, PATH)) == expected_count


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (25, 0)])
def test_cancelled_journey_is_listed_for_one_day(driver_client, journey, elapsed_hours, expected_count):
    post_cancellation(journey)

    with time_machine.travel(timezone.now() + timedelta(hours=elapsed_hours)):
        assert len(fetch_references(driver_client, PATH)) == expected_count


def test_user_with_all_roles_gets_driver_and_clerk_journeys_once_in_start_order(hub, origin):
    client = create_clerk_client(origin, roles=[Role.PLANNER, Role.DRIVER, Role.CLERK], hub=hub)
    as_both = create_sent_journey(driver=client.user, segments=[{"origin": origin}, {"destination": origin}])
    as_driver = create_sent_journey(driver=client.user, planned_start_at=build_timestamp(0))
    as_clerk = create_sent_journey(segments=[{"origin": origin}], planned_start_at=build_timestamp(1))
    create_sent_journey(hub=hub)

    assert fetch_references(client, PATH) == [as_driver.reference, as_clerk.reference, as_both.reference]


def test_clerk_may_record_at_own_site_only(origin_clerk_client, origin):
    create_sent_journey(segments=[{"origin": origin}, {"destination": origin}, {}])

    permissions = fetch_segment_values(origin_clerk_client, "can_record_loading", "can_record_unloading")

    assert permissions == [(True, False), (False, True), (False, False)]


def test_driver_may_record_at_both_ends(driver_client, journey):
    assert fetch_segment_values(driver_client, "can_record_loading", "can_record_unloading") == [(True, True)]


def test_cancelled_journey_offers_no_recording(driver_client, journey):
    post_cancellation(journey)

    assert fetch_segment_values(driver_client, "can_record_loading", "can_record_unloading") == [(False, False)]


def test_driver_who_is_also_clerk_can_identify_loads_at_own_site(origin):
    client = create_clerk_client(origin, roles=[Role.DRIVER, Role.CLERK])
    create_sent_journey(driver=client.user, segments=[{"origin": origin}, {"destination": origin}, {}])

    site_markers = fetch_segment_values(client, "is_clerk_at_origin", "is_clerk_at_destination")

    assert site_markers == [(True, False), (False, True), (False, False)]


def test_query_count_is_constant(origin_clerk_client, origin):
    create_recorded_journeys(journey_count=1, segment_count=1, origin=origin)
    expected_count = count_queries(origin_clerk_client, PATH)

    create_recorded_journeys(journey_count=49, segment_count=2, origin=origin)

    assert count_queries(origin_clerk_client, PATH) == expected_count


def test_fifty_fully_recorded_journeys_of_ten_segments_fit_one_storage_value(origin_clerk_client, origin, destination):
    create_recorded_journeys(journey_count=50, segment_count=10, origin=origin, destination=destination)

    response = origin_clerk_client.get(PATH)

    assert len(response.json()["results"]) == 50
    assert len(response.content) < MAX_REPLY_BYTES
