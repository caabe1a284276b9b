from decimal import Decimal
from itertools import permutations
from uuid import UUID

import pytest

from siteway.journeys.resolution import Conflict, resolve_events
from siteway.journeys.tests.factories import SegmentEventFactory
from siteway.journeys.tests.helpers import EVENT_TYPES, build_timestamp


def build_event(event_type, minute=0, **overrides):
    return SegmentEventFactory.build(type=event_type, occurred_at=build_timestamp(minute), **overrides)


def resolve_state(*events):
    return resolve_events(events, planned_quantity=Decimal(100))


@pytest.mark.parametrize(
    ("event_count", "expected_status"),
    [(0, "planned"), (1, "loading"), (2, "in_transit"), (3, "unloading"), (4, "completed")],
)
def test_status_follows_furthest_event(event_count, expected_status):
    events = [build_event(event_type) for event_type in EVENT_TYPES[:event_count]]

    assert resolve_state(*events).status == expected_status


def test_regular_events_raise_no_flag():
    events = [build_event(event_type, minute) for minute, event_type in enumerate(EVENT_TYPES)]

    assert resolve_state(*events).flags == []


def test_latest_event_is_kept_for_any_input_order():
    first, second, third = (build_event("load_end", minute) for minute in (1, 2, 3))

    conflict_logs = [resolve_state(*events).conflicts for events in permutations([first, second, third])]

    assert conflict_logs == [[Conflict("load_end", third.id, [second.id, first.id])]] * 6


def test_greater_id_breaks_timestamp_tie():
    lesser, greater = (build_event("load_end", id=UUID(int=value), quantity=value) for value in (98, 99))

    assert resolve_state(lesser, greater).loaded_quantity == 99
    assert resolve_state(greater, lesser).loaded_quantity == 99


def test_correction_outranks_later_event():
    correction = build_event("load_end", 5, quantity=97, author_role="planner", created_at=build_timestamp(6))

    assert resolve_state(correction, build_event("load_end", 30)).loaded_quantity == 97


def test_second_correction_can_move_time_backwards():
    first = build_event("load_start", 20, author_role="planner", created_at=build_timestamp(60))
    second = build_event("load_start", 10, author_role="planner", created_at=build_timestamp(61))

    assert resolve_state(first, second).occurred_at_by_type == {"load_start": build_timestamp(10)}


def test_kept_events_out_of_order_are_flagged():
    state = resolve_state(build_event("load_start", 0), build_event("load_end", 10), build_event("load_start", 20))

    assert state.flags == ["out_of_order", "conflict"]


@pytest.mark.parametrize(("unloaded_quantity", "expected_difference"), [("92", "-8"), ("100.001", "0.001")])
def test_any_difference_between_loaded_and_unloaded_is_flagged(unloaded_quantity, expected_difference):
    state = resolve_state(build_event("load_end"), build_event("unload_end", quantity=Decimal(unloaded_quantity)))

    assert state.quantity_difference == Decimal(expected_difference)
    assert state.flags == ["quantity_difference"]


@pytest.mark.parametrize(
    ("quantity", "expected_flags"), [(95, []), (94, ["loaded_off_plan"]), (0, ["loaded_off_plan"])]
)
def test_load_more_than_five_percent_off_plan_is_flagged(quantity, expected_flags):
    assert resolve_state(build_event("load_end", quantity=Decimal(quantity))).flags == expected_flags
