from siteway.accounts.tests.factories import DriverFactory
from siteway.journeys.tests.helpers import (
    fetch_journey,
    fetch_segment,
    post_action,
    post_cancellation,
    post_event,
    post_reassignment,
    record_event,
    record_events_through,
)


def record_short_load(client, segment):
    record_events_through(segment, "load_start")
    record_event(client, segment, "load_end", quantity="90", remark="Out of stock")


def test_planner_sees_difference_between_loaded_and_unloaded(driver_client, journey, segment):
    record_events_through(segment, "unload_start")

    record_event(driver_client, segment, "unload_end", quantity="98.5")

    body = fetch_journey(journey)
    assert body["segments"][0]["quantity_difference"] == "-1.5"
    assert (body["flags"], body["is_attention_required"]) == (["quantity_difference"], True)


def test_unconfirmed_loading_is_accepted_and_flagged(destination_clerk_client, segment):
    record_event(destination_clerk_client, segment, "unload_start", is_loading_unconfirmed=True)

    assert fetch_segment(segment)["flags"] == ["loading_not_recorded"]


def test_loading_record_clears_loading_not_recorded(destination_clerk_client, journey, segment):
    record_event(destination_clerk_client, segment, "unload_start", minute=60, is_loading_unconfirmed=True)

    record_events_through(segment, "load_end")

    body = fetch_journey(journey)
    assert (body["flags"], body["is_review_required"]) == ([], False)


def test_event_from_former_driver_is_stored_and_flagged(driver_client, journey, segment):
    post_reassignment(journey, driver=DriverFactory())
    post_reassignment(journey, driver=DriverFactory())

    response = post_event(driver_client, segment, "load_start")

    assert (response.status_code, response.json()["flags"]) == (201, ["former_driver"])
    assert fetch_journey(journey)["flags"] == ["former_driver"]


def test_driver_who_is_assigned_again_is_not_flagged(driver_client, journey, segment):
    post_reassignment(journey, driver=DriverFactory())
    post_reassignment(journey, driver=driver_client.user)

    assert post_event(driver_client, segment, "load_start").json()["flags"] == []


def test_event_received_before_reassignment_is_not_flagged(journey, segment):
    record_events_through(segment, "load_start")

    post_reassignment(journey, driver=DriverFactory())

    assert fetch_segment(segment)["flags"] == []


def test_event_on_cancelled_journey_is_stored_and_flagged(origin_clerk_client, journey, segment):
    post_cancellation(journey)

    response = post_event(origin_clerk_client, segment, "load_start")

    assert (response.status_code, response.json()["flags"]) == (201, ["received_after_cancellation"])
    assert fetch_journey(journey)["flags"] == ["received_after_cancellation"]


def test_review_keeps_flags_and_ends_attention(driver_client, journey, segment):
    record_short_load(driver_client, segment)

    body = post_action(journey, "review").json()

    assert (body["flags"], body["is_attention_required"]) == (["loaded_off_plan"], False)


def test_regular_event_after_review_needs_no_new_review(driver_client, journey, segment):
    record_short_load(driver_client, segment)
    post_action(journey, "review")

    record_event(driver_client, segment, "unload_start")

    assert fetch_journey(journey)["is_review_required"] is False


def test_further_conflicting_event_needs_new_review(driver_client, journey, segment):
    record_events_through(segment, "load_end")
    record_event(driver_client, segment, "load_end", minute=1, quantity="99")
    post_action(journey, "review")

    record_event(driver_client, segment, "load_end", minute=2, quantity="96")

    assert fetch_journey(journey)["is_review_required"] is True
