from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import BooleanField, Case, Count, ExpressionWrapper, Min, Q, QuerySet, Sum, When
from django.db.models.functions import TruncDate, TruncHour
from django.utils import timezone

from siteway.accounts.models import User
from siteway.commute_requests.constants import URGENT_LEAD_TIME
from siteway.commute_requests.models import OPEN_REQUEST_STATUSES, CommuteRequest, RequestStatus
from siteway.core.company_time import get_day_end, get_day_start
from siteway.core.roles import Role


def list_requests() -> QuerySet[CommuteRequest]:
    return CommuteRequest.objects.select_related("requestor", "pickup_location", "dropoff_location")


def is_hub_planner(user: User, hub_id: UUID) -> bool:
    return user.has_role(Role.PLANNER) and user.hub_id == hub_id


def list_visible_requests(user: User) -> QuerySet[CommuteRequest]:
    scope = Q(id__in=[])
    if user.has_role(Role.REQUESTOR):
        scope |= Q(requestor=user)
    if user.has_role(Role.PLANNER):
        scope |= Q(hub_id=user.hub_id)
    return list_requests().filter(scope)


def list_own_requests(requestor: User) -> QuerySet[CommuteRequest]:
    return list_requests().filter(requestor=requestor).order_by("-pickup_at", "id")


def list_past_requests(requestor: User) -> QuerySet[CommuteRequest]:
    return list_own_requests(requestor).exclude(status__in=OPEN_REQUEST_STATUSES)


def list_open_requests(requestor: User) -> QuerySet[CommuteRequest]:
    return list_own_requests(requestor).filter(status__in=OPEN_REQUEST_STATUSES).order_by("pickup_at", "id")


def list_unassigned_requests() -> QuerySet[CommuteRequest]:
    return list_requests().filter(status=RequestStatus.SUBMITTED)


def build_urgent_filter() -> Q:
    return Q(pickup_at__lte=timezone.now() + URGENT_LEAD_TIME)


def build_priority_filter() -> Q:
    return build_urgent_filter() | Q(returned_at__isnull=False)


def list_queue(
    *, hub_id: UUID, pickup_date: date | None = None, start_hour: int = 0, end_hour: int = 24, search: str = ""
) -> QuerySet[CommuteRequest]:
    """List the hub's urgent and returned requests, then the other unassigned ones that match the filters."""
    filters = Q(pickup_at__hour__gte=start_hour, pickup_at__hour__lt=end_hour)
    if pickup_date:
        filters &= Q(pickup_at__gte=get_day_start(pickup_date), pickup_at__lt=get_day_end(pickup_date))
    if search:
        filters &= (
            Q(requestor__name__icontains=search)
            | Q(pickup_location__name__icontains=search)
            | Q(dropoff_location__name__icontains=search)
        )
    priority_filter = build_priority_filter()
    return (
        list_unassigned_requests()
        .filter(priority_filter | filters, hub_id=hub_id)
        .annotate(rank=Case(When(priority_filter, then=0), default=1))
        .order_by("rank", "pickup_at", "id")
    )


def summarize_queue(*, hub_id: UUID, **filters: Any) -> dict[str, Any]:
    """`filters` are those of list_queue. They apply to "hours" only."""
    whole_queue = list_unassigned_requests().filter(hub_id=hub_id)
    urgent_filter = build_urgent_filter()
    totals = whole_queue.aggregate(
        waiting_count=Count("id"),
        urgent_count=Count("id", filter=urgent_filter),
        earliest_urgent_pickup_at=Min("pickup_at", filter=urgent_filter),
        returned_count=Count("returned_at"),
    )
    days = whole_queue.values(date=TruncDate("pickup_at")).annotate(request_count=Count("id")).order_by("date")
    hours = (
        list_queue(hub_id=hub_id, **filters)
        .values(
            is_priority=ExpressionWrapper(build_priority_filter(), BooleanField()), starts_at=TruncHour("pickup_at")
        )
        .annotate(request_count=Count("id"), total_passenger_count=Sum("passenger_count"))
        .order_by("-is_priority", "starts_at")
    )
    return {**totals, "days": days, "hours": hours}
