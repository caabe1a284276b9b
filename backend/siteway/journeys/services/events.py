from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from siteway.accounts.models import User
from siteway.core.company_time import clamp_to_now
from siteway.core.errors import AccessDeniedError, ConflictError
from siteway.core.roles import Role
from siteway.journeys.access import JourneyAccess, load_access
from siteway.journeys.choices import JourneyFlag, JourneyStatus, SegmentEventType
from siteway.journeys.models import SENT, Journey, Segment, SegmentEvent
from siteway.journeys.selectors import list_hub_journeys, list_segments
from siteway.journeys.services.event_validation import validate_event_order, validate_quantity
from siteway.journeys.services.progress import update_progress
from siteway.journeys.services.socket_events import publish_journey_change
from siteway.photos.services import get_own_photo


@transaction.atomic
def record_event(
    *,
    record_id: UUID,
    segment_id: UUID,
    author: User,
    event_type: str,
    occurred_at: datetime,
    quantity: Decimal | None = None,
    remark: str = "",
    is_loading_unconfirmed: bool = False,
) -> None:
    """Store a driver's or clerk's event. An offline phone may have missed a reassignment or a cancellation."""
    access = load_access(author)
    segment = get_segment_for_update(segment_id, journeys=Journey.objects.filter(access.select_recordable()))
    flags: list[str] = []
    if segment.journey.status == JourneyStatus.CANCELLED:
        flags.append(JourneyFlag.RECEIVED_AFTER_CANCELLATION)
    author_role = access.find_recording_role(segment, event_type)
    if author_role is None:
        validate_is_former_driver(access, segment, event_type)
        author_role = Role.DRIVER
        flags.append(JourneyFlag.FORMER_DRIVER)
    append_event(
        SegmentEvent(
            id=record_id,
            segment=segment,
            type=event_type,
            author=author,
            author_role=author_role,
            original_occurred_at=occurred_at,
            quantity=quantity,
            remark=remark,
            is_loading_unconfirmed=is_loading_unconfirmed,
            flags=flags,
        )
    )


@transaction.atomic
def record_correction(
    *,
    record_id: UUID,
    segment_id: UUID,
    planner: User,
    event_type: str,
    occurred_at: datetime,
    quantity: Decimal | None,
    reason: str,
) -> None:
    """Store a planner's event, which outranks the others of its type or supplies one that never arrived."""
    segment = get_segment_for_update(segment_id, journeys=list_hub_journeys(planner).filter(SENT))
    append_event(
        SegmentEvent(
            id=record_id,
            segment=segment,
            type=event_type,
            author=planner,
            author_role=Role.PLANNER,
            original_occurred_at=occurred_at,
            quantity=quantity,
            remark=reason,
        )
    )


@transaction.atomic
def attach_photo(*, event_id: UUID, author: User, photo_id: UUID) -> None:
    events = SegmentEvent.objects.select_for_update(no_key=True, of=["self"])
    event = get_object_or_404(events, id=event_id, author=author)
    if event.photo_id == photo_id:
        return
    if event.photo_id is not None:
        raise ConflictError("photo_already_attached", "This record already has a photo.", field="photo_id")
    event.photo = get_own_photo(photo_id, uploader=author, field="photo_id")
    event.save(update_fields=["photo"])
    publish_journey_change(event.segment.journey)


def get_segment_for_update(segment_id: UUID, *, journeys: QuerySet[Journey]) -> Segment:
    """Return the segment with its journey locked, provided that the journey is one of `journeys`."""
    # The scope is checked in its own query. After waiting for a reassignment, a locking query would see the new
    # driver but not the new former_drivers row, and refuse the former driver.
    segment = get_object_or_404(list_segments(), id=segment_id, journey__in=journeys)
    segment.journey = Journey.objects.select_for_update(no_key=True, of=["self"]).get(id=segment.journey_id)
    return segment


def validate_is_former_driver(access: JourneyAccess, segment: Segment, event_type: str) -> None:
    if not access.is_former_driver(segment):
        location_name = segment.get_event_location(event_type).name
        raise AccessDeniedError(
            "location_not_assigned",
            f"{SegmentEventType(event_type).label} is recorded at {location_name}, which is not one of your sites.",
        )


def append_event(event: SegmentEvent) -> None:
    event.occurred_at = clamp_to_now(event.original_occurred_at)
    validate_event_order(event)
    validate_quantity(event)
    event.save(force_insert=True)
    update_progress(event)
