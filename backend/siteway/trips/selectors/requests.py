"""Commute requests together with the trips that carry them."""

from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import OuterRef, Prefetch, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from siteway.accounts.models import User
from siteway.accounts.selectors import get_planner_hub_id
from siteway.commute_requests import selectors
from siteway.commute_requests.models import CommuteRequest
from siteway.core.errors import RoleRequiredError
from siteway.core.roles import Role
from siteway.trips.models import TripPassenger

CURRENT_PASSENGERS = TripPassenger.objects.filter(is_current=True).order_by()


class RequestScope(models.TextChoices):
    OWN = "own"
    PAST = "past"
    QUEUE = "queue"


def annotate_trip_id(commute_requests: QuerySet[CommuteRequest]) -> QuerySet[CommuteRequest]:
    trip_ids = CURRENT_PASSENGERS.filter(commute_request=OuterRef("id")).values("trip_id")
    return commute_requests.annotate(trip_id=Subquery(trip_ids))


def prefetch_request_details(commute_requests: QuerySet[CommuteRequest]) -> QuerySet[CommuteRequest]:
    passengers = CURRENT_PASSENGERS.select_related("trip__vehicle", "trip__driver", "pickup_stop", "dropoff_stop")
    return annotate_trip_id(commute_requests).prefetch_related(
        "status_changes", Prefetch("trip_passengers", passengers)
    )


def list_scoped_requests(*, user: User, scope: str | None = None, **queue_filters: Any) -> QuerySet[CommuteRequest]:
    scope = scope or (RequestScope.QUEUE if user.has_role(Role.PLANNER) else RequestScope.OWN)
    if not user.has_role(Role.PLANNER if scope == RequestScope.QUEUE else Role.REQUESTOR):
        raise RoleRequiredError
    if scope == RequestScope.QUEUE:
        return annotate_trip_id(selectors.list_queue(hub_id=get_planner_hub_id(user), **queue_filters))
    if scope == RequestScope.PAST:
        return annotate_trip_id(selectors.list_past_requests(user))
    return annotate_trip_id(selectors.list_own_requests(user))


def list_open_request_details(requestor: User) -> QuerySet[CommuteRequest]:
    return prefetch_request_details(selectors.list_open_requests(requestor))


def get_request_detail(*, request_id: UUID, user: User) -> CommuteRequest:
    return get_object_or_404(prefetch_request_details(selectors.list_visible_requests(user)), id=request_id)
