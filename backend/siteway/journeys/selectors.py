from datetime import date, timedelta
from uuid import UUID

from django.db.models import Count, F, OuterRef, Prefetch, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404
from django.utils import timezone

from siteway.accounts.models import User
from siteway.accounts.selectors import get_planner_hub_id
from siteway.core.company_time import get_day_end, get_day_start
from siteway.fleet.assignment import select_reassignment_required
from siteway.fleet.selectors import list_vehicles
from siteway.journeys.access import load_access
from siteway.journeys.choices import CLOSED_STATUSES, OPEN_STATUSES, JourneyStatus
from siteway.journeys.models import FLAGGED, Journey, Segment, SegmentEvent
from siteway.locations.selectors import list_locations
from siteway.photos.models import Photo

RECENTLY_CLOSED_PERIOD = timedelta(days=1)


def list_segments() -> QuerySet[Segment]:
    return Segment.objects.select_related("origin", "destination")


def list_events() -> QuerySet[SegmentEvent]:
    return SegmentEvent.objects.annotate(author_name=F("author__name"))


def list_journey_details() -> QuerySet[Journey]:
    return Journey.objects.select_related("planner", "vehicle", "driver").prefetch_related(
        Prefetch("segments", list_segments()), Prefetch("segments__events", list_events())
    )


def get_visible_journey(*, journey_id: UUID, user: User) -> Journey:
    return get_object_or_404(list_journey_details(), load_access(user).select_visible(), id=journey_id)


def get_visible_event_photo(*, event_id: UUID, user: User) -> Photo:
    journeys = Journey.objects.filter(load_access(user).select_visible())
    events = SegmentEvent.objects.filter(id=event_id, segment__journey__in=journeys)
    return get_object_or_404(Photo, id__in=events.values("photo_id"))


def list_assigned_journeys(user: User) -> QuerySet[Journey]:
    is_current = Q(closed_at__isnull=True) | Q(closed_at__gte=timezone.now() - RECENTLY_CLOSED_PERIOD)
    journeys = list_journey_details().filter(is_current, load_access(user).select_assigned())
    return journeys.order_by("planned_start_at", "id")


def list_hub_journeys(planner: User) -> QuerySet[Journey]:
    return Journey.objects.filter(hub_id=get_planner_hub_id(planner), is_discarded=False)


def get_journey_for_update(*, journey_id: UUID, planner: User) -> Journey:
    return get_object_or_404(list_hub_journeys(planner).select_for_update(no_key=True, of=["self"]), id=journey_id)


def list_journeys(
    *,
    planner: User,
    search: str = "",
    status: str | None = None,
    is_open: bool | None = None,
    is_flagged: bool | None = None,
    is_attention_required: bool | None = None,
    start_date: date | None = None,
    end_date: date | None = None,
) -> QuerySet[Journey]:
    """List the hub's journeys, soonest first if the filter admits only unfinished ones, and otherwise latest first."""
    journeys = list_hub_journeys(planner)
    if search:
        journeys = journeys.filter(build_search_filter(search))
    if status:
        journeys = journeys.filter(status=status)
    if start_date:
        journeys = journeys.filter(planned_end_at__gt=get_day_start(start_date))
    if end_date:
        journeys = journeys.filter(planned_start_at__lt=get_day_end(end_date))
    journeys = journeys.filter(
        build_boolean_filter(Q(status__in=OPEN_STATUSES), expected=is_open),
        build_boolean_filter(FLAGGED, expected=is_flagged),
        build_boolean_filter(select_attention_required(), expected=is_attention_required),
    )
    is_soonest_first = is_open or (status is not None and status not in CLOSED_STATUSES)
    return (
        journeys.select_related("vehicle", "driver")
        .prefetch_related(Prefetch("segments", list_segments()))
        .order_by("planned_start_at" if is_soonest_first else "-planned_start_at", "id")
    )


def select_attention_required() -> Q:
    """The filter equivalent of Journey.is_attention_required."""
    return Q(is_review_required=True) | (Q(status__in=OPEN_STATUSES) & select_reassignment_required())


def build_boolean_filter(condition: Q, *, expected: bool | None) -> Q:
    if expected is None:
        return Q()
    return condition if expected else ~condition


def build_search_filter(search: str) -> Q:
    # With literal ids, PostgreSQL can combine the segment indexes instead of scanning the table.
    location_ids = list(list_locations(search=search).values_list("id", flat=True))
    matching_segments = Segment.objects.filter(
        Q(cargo__icontains=search) | Q(origin__in=location_ids) | Q(destination__in=location_ids),
        journey=OuterRef("id"),
    )
    return (
        Q(reference__icontains=search)
        | Q(vehicle__in=list_vehicles(search=search).values("id"))
        | Q(driver__in=User.objects.filter(name__icontains=search))
        # With Exists, PostgreSQL would first collect the matching segments of every hub.
        | Q(id=Subquery(matching_segments.order_by().values("journey_id")[:1]))
    )


def count_journeys(planner: User) -> dict[str, int]:
    journeys = list_hub_journeys(planner)
    count_by_status = journeys.filter(status__in=[JourneyStatus.DRAFT, *OPEN_STATUSES]).aggregate(
        draft_count=Count("id", filter=Q(status=JourneyStatus.DRAFT)),
        dispatched_count=Count("id", filter=Q(status=JourneyStatus.DISPATCHED)),
        in_progress_count=Count("id", filter=Q(status=JourneyStatus.IN_PROGRESS)),
    )
    return {**count_by_status, "attention_required_count": journeys.filter(select_attention_required()).count()}
