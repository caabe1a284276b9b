"""A driver and two clerks record one journey offline. Their queues then reach the server in any interleaving."""

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from siteway.journeys.tests.factories import create_sent_journey
from siteway.journeys.tests.helpers import EVENT_TYPES, build_event_payload, fetch_journey

LOADING_TYPES, UNLOADING_TYPES = EVENT_TYPES[:2], EVENT_TYPES[2:]
# These two hold the server's clock.
IGNORED_FIELDS = {"updated_at", "closed_at"}


@st.composite
def draw_queue(draw, client, segment, event_types):
    """Draw the calls that one phone queued for one segment. It may stop early and may record a type twice."""
    # A narrow range of minutes makes ties, and kept events that are out of order, common.
    minute = draw(st.integers(0, 6))
    omitted_count = draw(st.sampled_from([0, 0, 0, 1, 2]))
    calls = []
    for event_type in event_types[: len(event_types) - omitted_count]:
        for _ in range(draw(st.sampled_from([1, 1, 1, 2]))):
            minute += draw(st.integers(0, 2))
            payload = build_event_payload(event_type, id=str(draw(st.uuids())), minute=minute, remark="Counted")
            if event_type.endswith("_end"):
                payload["quantity"] = draw(st.sampled_from(["100", "96", "80.5"]))
            if event_type == "unload_start":
                payload["is_loading_unconfirmed"] = "load_end" not in event_types
            calls.append((client, f"/api/v1/segments/{segment.id}/events", payload))
    return calls


@st.composite
def draw_schedule(draw, queues):
    """Draw an interleaving that keeps each queue's order, and repeat some calls at any later position."""
    iterators = [iter(queue) for queue in queues]
    queue_indexes = draw(st.permutations([index for index, queue in enumerate(queues) for _ in queue]))
    calls = [next(iterators[index]) for index in queue_indexes]
    for _ in range(draw(st.integers(1, 4))):
        call_index = draw(st.integers(0, len(calls) - 1))
        calls.insert(draw(st.integers(call_index + 1, len(calls))), calls[call_index])
    return calls


@transaction.atomic
def compute_result(journey, calls):
    """Send `calls`, return the journey as the planner then sees it, and roll back."""
    for client, path, payload in calls:
        response = client.post(path, payload)
        assert response.status_code in (200, 201), response.content
    result = {name: value for name, value in fetch_journey(journey).items() if name not in IGNORED_FIELDS}
    transaction.set_rollback(True)
    return result


@pytest.fixture
def round_trip_journey(driver_client, origin, destination):
    return create_sent_journey(
        driver=driver_client.user,
        segments=[{"origin": origin, "destination": destination}, {"origin": destination, "destination": origin}],
    )


# The examples can share the fixtures, because compute_result rolls back.
@settings(
    derandomize=True,
    max_examples=30,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
def test_result_does_not_depend_on_interleaving_or_retries(
    driver_client, origin_clerk_client, destination_clerk_client, round_trip_journey, data
):
    outbound, inbound = round_trip_journey.segments.all()
    queues = [
        data.draw(draw_queue(driver_client, outbound, EVENT_TYPES)),
        data.draw(draw_queue(driver_client, inbound, EVENT_TYPES)),
        data.draw(draw_queue(origin_clerk_client, outbound, LOADING_TYPES)),
        data.draw(draw_queue(origin_clerk_client, inbound, UNLOADING_TYPES)),
        data.draw(draw_queue(destination_clerk_client, outbound, UNLOADING_TYPES)),
        data.draw(draw_queue(destination_clerk_client, inbound, LOADING_TYPES)),
    ]
    sequential_calls = [call for queue in queues for call in queue]

    result = compute_result(round_trip_journey, data.draw(draw_schedule(queues)))

    assert result == compute_result(round_trip_journey, sequential_calls)
    assert sum(len(segment["events"]) for segment in result["segments"]) == len(sequential_calls)
