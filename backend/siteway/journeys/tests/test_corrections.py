from siteway.journeys.tests.factories import create_draft
from siteway.journeys.tests.helpers import (
    fetch_journey,
    fetch_segment,
    get_error,
    post_correction,
    record_event,
    record_events_through,
)


def test_correction_outranks_event_that_occurs_and_arrives_later(planner_client, driver_client, segment):
    record_events_through(segment, "load_end")
    post_correction(planner_client, segment, "load_end", minute=5, quantity="80")

    record_event(driver_client, segment, "load_end", minute=30)

    assert fetch_segment(segment)["loaded_quantity"] == "80"


def test_correction_is_logged_with_reason_beside_replaced_event(planner_client, segment):
    record_events_through(segment, "load_start")

    post_correction(planner_client, segment, "load_start", minute=5, reason="Gate log")

    events = fetch_segment(segment)["events"]
    assert [(event["author_role"], event["remark"], event["is_kept"]) for event in events] == [
        ("planner", "Gate log", True),
        ("driver", "", False),
    ]


def test_correction_clears_flags_that_it_resolves(planner_client, destination_clerk_client, journey, segment):
    record_events_through(segment, "unload_end")
    record_event(destination_clerk_client, segment, "unload_end", minute=3, quantity="96")

    post_correction(planner_client, segment, "unload_end", minute=3, quantity="100")

    body = fetch_journey(journey)
    assert (body["flags"], body["is_review_required"]) == ([], False)


def test_correction_supplies_missing_event_and_completes_journey(planner_client, journey, segment):
    record_events_through(segment, "unload_start")

    post_correction(planner_client, segment, "unload_end", reason="The phone was lost")

    assert fetch_journey(journey)["status"] == "completed"


def test_correction_needs_reason(planner_client, segment):
    response = post_correction(planner_client, segment, "load_start", reason="")

    assert response.json()["field_errors"] == {"reason": ["Give a reason."]}


def test_end_correction_needs_quantity(planner_client, segment):
    record_events_through(segment, "load_end")

    assert get_error(post_correction(planner_client, segment, "load_end", quantity=None)) == (422, "quantity_required")


def test_correction_follows_event_order(planner_client, segment):
    assert get_error(post_correction(planner_client, segment, "load_end")) == (422, "event_out_of_order")


def test_repeat_of_first_correction_does_not_outrank_second(planner_client, segment):
    record_events_through(segment, "load_end")
    first_id = post_correction(planner_client, segment, "load_end", quantity="80").json()["id"]
    post_correction(planner_client, segment, "load_end", quantity="85")

    response = post_correction(planner_client, segment, "load_end", id=first_id, quantity="80")

    assert response.status_code == 200
    assert fetch_segment(segment)["loaded_quantity"] == "85"


def test_draft_segment_cannot_be_corrected(planner_client, hub):
    segment = create_draft(hub=hub).segments.get()

    assert post_correction(planner_client, segment, "load_start").status_code == 404
