"""A draft reserves nothing. Availability and the order of the times are checked when it is sent."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from siteway.accounts.models import User
from siteway.accounts.selectors import get_planner_hub_id
from siteway.core.errors import RuleViolationError
from siteway.core.references import generate_reference
from siteway.core.roles import Role
from siteway.fleet.assignment import lock_vehicle
from siteway.journeys.choices import JourneyStatus
from siteway.journeys.models import Journey, Segment
from siteway.journeys.selectors import get_journey_for_update
from siteway.journeys.services.plan_validation import validate_locations_are_active, validate_payload, validate_segment
from siteway.journeys.services.socket_events import publish_journey_change

# The validated fields of SegmentPlanSerializer.
SegmentPlan = Mapping[str, Any]


@transaction.atomic
def create_draft(
    *,
    record_id: UUID,
    planner: User,
    vehicle_id: UUID | None,
    driver_id: UUID | None,
    segment_plans: Sequence[SegmentPlan],
) -> None:
    hub_id = get_planner_hub_id(planner)
    journey = Journey(id=record_id, reference=generate_reference("J"), hub_id=hub_id, planner=planner)
    save_draft(journey, vehicle_id=vehicle_id, driver_id=driver_id, segment_plans=segment_plans)


@transaction.atomic
def replace_draft(
    *,
    journey_id: UUID,
    planner: User,
    vehicle_id: UUID | None,
    driver_id: UUID | None,
    segment_plans: Sequence[SegmentPlan],
) -> None:
    journey = get_journey_for_update(journey_id=journey_id, planner=planner)
    # A client that lost the reply to its send repeats this call first, when the journey is no longer a draft.
    if (journey.vehicle_id, journey.driver_id) == (vehicle_id, driver_id) and has_segment_plans(journey, segment_plans):
        return
    validate_is_draft(journey)
    journey.segments.all().delete()
    save_draft(journey, vehicle_id=vehicle_id, driver_id=driver_id, segment_plans=segment_plans)


@transaction.atomic
def discard_draft(*, journey_id: UUID, planner: User) -> None:
    # Discarded drafts stay in scope here, so that a repeated call succeeds.
    journeys = Journey.objects.filter(hub_id=get_planner_hub_id(planner))
    journey = get_object_or_404(journeys.select_for_update(no_key=True, of=["self"]), id=journey_id)
    validate_is_draft(journey)
    journey.is_discarded = True
    journey.save()
    publish_journey_change(journey)


def save_draft(
    journey: Journey, *, vehicle_id: UUID | None, driver_id: UUID | None, segment_plans: Sequence[SegmentPlan]
) -> None:
    segments = [Segment(journey=journey, sequence=index + 1, **plan) for index, plan in enumerate(segment_plans)]
    for segment in segments:
        validate_segment(segment)
    validate_locations_are_active(segments)
    journey.vehicle = lock_vehicle(vehicle_id) if vehicle_id else None
    journey.driver = get_driver(driver_id) if driver_id else None
    if journey.vehicle:
        validate_payload(segments, journey.vehicle)

    journey.planned_start_at = min(segment.planned_start_at for segment in segments)
    journey.planned_end_at = max(segment.planned_end_at for segment in segments)
    journey.save()
    Segment.objects.bulk_create(segments)
    publish_journey_change(journey)


def has_segment_plans(journey: Journey, segment_plans: Sequence[SegmentPlan]) -> bool:
    stored_plans = journey.segments.order_by("sequence").values(*segment_plans[0])
    return list(stored_plans) == list(segment_plans)


def get_driver(driver_id: UUID) -> User:
    driver = User.objects.filter(id=driver_id, roles__contains=[Role.DRIVER]).first()
    if driver is None:
        raise RuleViolationError("driver_unavailable", "Choose a driver from the list.", field="driver_id")
    return driver


def validate_is_draft(journey: Journey) -> None:
    if journey.status != JourneyStatus.DRAFT:
        raise RuleViolationError(
            "journey_already_sent", f"{journey.reference} was already sent, so it can no longer be edited or discarded."
        )
