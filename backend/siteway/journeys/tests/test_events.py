import uuid
from datetime import datetime

import pytest
import time_machine

from siteway.journeys.models import SegmentEvent
from siteway.journeys.tests.helpers import (
    EVENT_TYPES,
    build_timestamp,
    fetch_segment,
    get_error,
    post_event,
    record_event,
    record_events_through,
)


def test_planner_sees_times_that_clerk_recorded_offline(origin_clerk_client, segment):
    record_event(origin_clerk_client, segment, "load_start", minute=0)
    record_event(origin_clerk_client, segment, "load_end", minute=22)

    body = fetch_segment(segment)

    assert datetime.fromisoformat(body["load_start_at"]) == build_timestamp(0)
    assert datetime.fromisoformat(body["load_end_at"]) == build_timestamp(22)
    assert (body["unload_start_at"], body["unload_end_at"]) == (None, None)


def test_each_event_keeps_its_own_author_and_remark(driver_client, origin_clerk_client, segment):
    record_event(driver_client, segment, "load_start", remark="Bay 2")
    record_event(origin_clerk_client, segment, "load_end", remark="Strapped")

    events = fetch_segment(segment)["events"]

    assert [(event["author_name"], event["author_role"], event["remark"]) for event in events] == [
        (driver_client.user.name, "driver", "Bay 2"),
        ("Bayo Ojo", "clerk", "Strapped"),
    ]


def test_refused_event_can_be_fixed_and_resent_with_same_id(driver_client, segment):
    record_events_through(segment, "load_start")
    event_id = uuid.uuid4()

    refused = post_event(driver_client, segment, "load_end", id=event_id, quantity="90")
    resent = post_event(driver_client, segment, "load_end", id=event_id, quantity="90", remark="Torn")

    assert (refused.status_code, resent.status_code) == (422, 201)


@pytest.mark.parametrize(("remark_length", "expected_status_code"), [(1000, 201), (1001, 422)])
def test_remark_length_is_limited(driver_client, segment, remark_length, expected_status_code):
    response = post_event(driver_client, segment, "load_start", remark="x" * remark_length)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("event_type", EVENT_TYPES[1:])
def test_event_without_preceding_event_is_refused(driver_client, segment, event_type):
    assert get_error(post_event(driver_client, segment, event_type)) == (422, "event_out_of_order")


def test_event_that_occurred_before_preceding_event_is_refused(driver_client, segment):
    record_event(driver_client, segment, "load_start", minute=10)

    response = post_event(driver_client, segment, "load_end", minute=9)

    assert response.json()["message"] == "Loading end cannot be before loading start (Mon 4 Mar, 15:40)."


def test_replaced_event_still_counts_as_preceding_event(driver_client, origin_clerk_client, segment):
    record_event(driver_client, segment, "load_start", minute=0)
    record_event(origin_clerk_client, segment, "load_start", minute=30)

    assert post_event(driver_client, segment, "load_end", minute=20).status_code == 201


def test_unconfirmed_loading_exempts_only_unload_start(driver_client, segment):
    response = post_event(driver_client, segment, "unload_end", is_loading_unconfirmed=True)

    assert get_error(response) == (422, "event_out_of_order")


def test_repeated_event_is_stored_once(driver_client, segment):
    event_id = record_event(driver_client, segment, "load_start")

    response = post_event(driver_client, segment, "load_start", id=event_id)

    assert (response.status_code, response.json()["id"]) == (200, event_id)
    assert SegmentEvent.objects.count() == 1


def test_same_id_with_other_content_is_refused(driver_client, segment):
    event_id = record_event(driver_client, segment, "load_start")

    assert get_error(post_event(driver_client, segment, "load_start", id=event_id, minute=1)) == (409, "id_conflict")


def test_same_id_from_other_author_is_refused(driver_client, origin_clerk_client, segment):
    event_id = record_event(driver_client, segment, "load_start")

    assert get_error(post_event(origin_clerk_client, segment, "load_start", id=event_id)) == (409, "id_conflict")


def test_future_timestamp_is_clamped_and_original_is_kept(driver_client, segment):
    with time_machine.travel(build_timestamp(0), tick=False):
        record_event(driver_client, segment, "load_start", minute=120)

    event = SegmentEvent.objects.get()
    assert (event.occurred_at, event.original_occurred_at) == (build_timestamp(0), build_timestamp(120))


def test_later_repeat_of_clamped_event_is_recognised(driver_client, segment):
    with time_machine.travel(build_timestamp(0), tick=False):
        event_id = record_event(driver_client, segment, "load_start", minute=120)

    with time_machine.travel(build_timestamp(5), tick=False):
        response = post_event(driver_client, segment, "load_start", id=event_id, minute=120)

    assert response.status_code == 200
    assert datetime.fromisoformat(response.json()["occurred_at"]) == build_timestamp(0)


def test_phone_two_hours_fast_does_not_outrank_later_event(driver_client, origin_clerk_client, segment):
    with time_machine.travel(build_timestamp(0), tick=False):
        record_event(driver_client, segment, "load_start", minute=110)
        driver_event_id = record_event(driver_client, segment, "load_end", minute=120, quantity="100")

    with time_machine.travel(build_timestamp(10), tick=False):
        clerk_event_id = record_event(origin_clerk_client, segment, "load_end", minute=10, quantity="96")

    body = fetch_segment(segment)
    assert body["loaded_quantity"] == "96"
    assert body["conflicts"] == [
        {"type": "load_end", "kept_event_id": clerk_event_id, "replaced_event_ids": [driver_event_id]}
    ]


def test_earlier_event_that_arrives_last_is_shown_as_replaced(driver_client, origin_clerk_client, segment):
    record_events_through(segment, "load_start")
    record_event(origin_clerk_client, segment, "load_end", minute=20, quantity="96")

    record_event(driver_client, segment, "load_end", minute=10, quantity="100")

    end_events = fetch_segment(segment)["events"][1:]
    assert [(event["quantity"], event["is_kept"]) for event in end_events] == [("96", True), ("100", False)]
