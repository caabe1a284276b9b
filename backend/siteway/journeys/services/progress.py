"""Keeps a journey's status, flags and reservation in step with its events."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from siteway.accounts.models import User
from siteway.fleet.reservations import mark_reservation_running, release_reservation
from siteway.journeys.choices import OPEN_STATUSES, JourneyStatus, SegmentStatus
from siteway.journeys.messages import notify_flags_raised
from siteway.journeys.models import Journey, Segment, SegmentEvent
from siteway.journeys.resolution import SegmentState, resolve_events, sort_flags
from siteway.journeys.selectors import get_journey_for_update
from siteway.journeys.services.socket_events import publish_journey_change, publish_reservation_change


def update_progress(new_event: SegmentEvent) -> None:
    """Update the journey of the saved `new_event`. The caller holds the journey's lock."""
    journey = new_event.segment.journey
    segment_by_id = journey.segments.prefetch_related("events").in_bulk()
    segment = segment_by_id[new_event.segment_id]
    raised_flags = find_raised_flags(segment, new_event)

    assign_derived_fields(journey, [each.state for each in segment_by_id.values()])
    if not journey.flags:
        journey.is_review_required = False
    elif not new_event.is_correction and (raised_flags or is_irregular(segment, new_event)):
        journey.is_review_required = True
    if journey.status in OPEN_STATUSES:
        advance_status(journey, is_completed=journey.completed_segment_count == len(segment_by_id))
    journey.save()

    if not new_event.is_correction:
        notify_flags_raised(segment, event=new_event, raised_flags=raised_flags)
    publish_journey_change(journey)


def assign_derived_fields(journey: Journey, states: Sequence[SegmentState]) -> None:
    journey.completed_segment_count = sum(state.status == SegmentStatus.COMPLETED for state in states)
    journey.flags = sort_flags({flag for state in states for flag in state.flags})


def find_raised_flags(segment: Segment, new_event: SegmentEvent) -> set[str]:
    earlier_events = [event for event in segment.state.events if event != new_event]
    earlier_state = resolve_events(earlier_events, planned_quantity=segment.planned_quantity)
    return set(segment.state.flags) - set(earlier_state.flags)


def is_irregular(segment: Segment, event: SegmentEvent) -> bool:
    """Return whether `event` needs a review even if its segment already had the same flags."""
    return bool(event.flags) or any(conflict.type == event.type for conflict in segment.state.conflicts)


def advance_status(journey: Journey, *, is_completed: bool) -> None:
    if is_completed:
        journey.status = JourneyStatus.COMPLETED
        journey.closed_at = timezone.now()
        release_reservation(journey.id)
        publish_reservation_change()
    elif journey.status == JourneyStatus.DISPATCHED:
        journey.status = JourneyStatus.IN_PROGRESS
        mark_reservation_running(journey.id)
        publish_reservation_change()


@transaction.atomic
def review_journey(*, journey_id: UUID, planner: User) -> None:
    """Mark the current flags as seen. They stay on the journey, and a later irregular event needs a new review."""
    journey = get_journey_for_update(journey_id=journey_id, planner=planner)
    if journey.is_review_required:
        journey.is_review_required = False
        journey.save()
        publish_journey_change(journey)
