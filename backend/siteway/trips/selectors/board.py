from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from siteway.core.company_time import get_day_end
from siteway.fleet.assignment import select_reassignment_required
from siteway.trips.models import OPEN_TRIP_STATUSES, Trip, TripStatus
from siteway.trips.progress import AttentionReason, list_attention_reasons
from siteway.trips.selectors.trips import prefetch_summaries

MAX_UPCOMING_TRIP_COUNT = 20


@dataclass(frozen=True, kw_only=True)
class LiveBoard:
    attention_trips: list[Trip]
    running_trips: list[Trip]
    upcoming_trips: list[Trip]
    running_count: int
    upcoming_count: int


def get_live_board(hub_id: UUID) -> LiveBoard:
    open_trips = Trip.objects.filter(hub_id=hub_id, status__in=OPEN_TRIP_STATUSES).order_by("planned_start_at", "id")
    active_filter = (
        Q(status=TripStatus.IN_PROGRESS) | Q(planned_start_at__lt=timezone.now()) | select_reassignment_required()
    )
    active_trips = list(prefetch_summaries(open_trips.filter(active_filter)))
    upcoming_trips = open_trips.exclude(active_filter).filter(planned_start_at__lt=get_day_end(timezone.localdate()))

    reasons_by_trip = {trip: list_attention_reasons(trip) for trip in active_trips}
    attention_trips = [trip for trip in active_trips if reasons_by_trip[trip]]
    return LiveBoard(
        attention_trips=sorted(attention_trips, key=lambda trip: list(AttentionReason).index(reasons_by_trip[trip][0])),
        running_trips=[trip for trip in active_trips if not reasons_by_trip[trip]],
        upcoming_trips=list(prefetch_summaries(upcoming_trips)[:MAX_UPCOMING_TRIP_COUNT]),
        running_count=sum(trip.status == TripStatus.IN_PROGRESS for trip in active_trips),
        upcoming_count=upcoming_trips.count(),
    )
