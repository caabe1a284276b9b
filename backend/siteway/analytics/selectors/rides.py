"""Requests, pickups and trip scores. These are events, so the counts of several buckets add up."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import astuple, dataclass
from typing import Any

from django.db.models import Count, F, Q, QuerySet, Sum
from django.utils import timezone

from siteway.analytics.constants import ON_TIME_TOLERANCE
from siteway.analytics.selectors.scope import Scope
from siteway.commute_requests.constants import EXPIRY_DELAY
from siteway.commute_requests.models import CommuteRequest, RequestStatus
from siteway.trips.models import Trip, TripPassenger

# Each row has "bucket_index" and some fields of RideCounts.
CountRows = Iterable[Mapping[str, Any]]


@dataclass(frozen=True)
class RideCounts:
    request_count: int = 0
    unserved_request_count: int = 0
    pickup_count: int = 0
    on_time_pickup_count: int = 0
    scored_trip_count: int = 0
    score_sum: int = 0


def sum_ride_counts(counts: Sequence[RideCounts]) -> RideCounts:
    return RideCounts(*(sum(column) for column in zip(*map(astuple, counts), strict=True)))


def count_rides(scope: Scope) -> list[RideCounts]:
    """Return one item for each bucket of `scope`."""
    bucket_counters: list[Counter[str]] = [Counter() for _ in scope.buckets]
    for run_query in (count_requests, count_late_cancellations, count_overdue_requests, count_pickups, sum_scores):
        for row in run_query(scope):
            values = dict(row)
            bucket_counters[values.pop("bucket_index")].update(values)
    return [RideCounts(**counter) for counter in bucket_counters]


def group_requests(scope: Scope, **conditions: Any) -> QuerySet[CommuteRequest, Any]:
    return CommuteRequest.objects.filter(
        hub_id__in=scope.hub_ids,
        pickup_at__gte=scope.period.starts_at,
        pickup_at__lt=scope.period.ends_at,
        **conditions,
    ).values(bucket_index=scope.build_bucket_index("pickup_at"))


def count_requests(scope: Scope) -> CountRows:
    return group_requests(scope).annotate(request_count=Count("*"))


def count_late_cancellations(scope: Scope) -> CountRows:
    """A request that expired, or was given up after its pickup time, was never served."""
    return group_requests(
        scope,
        status=RequestStatus.CANCELLED,
        status_changes__status=RequestStatus.CANCELLED,
        status_changes__occurred_at__gte=F("pickup_at"),
    ).annotate(unserved_request_count=Count("*"))


def count_overdue_requests(scope: Scope) -> CountRows:
    """A request on a trip that was never started does not expire, but it was never served either."""
    return group_requests(
        scope,
        status__in=[RequestStatus.SUBMITTED, RequestStatus.ASSIGNED],
        pickup_at__lte=timezone.now() - EXPIRY_DELAY,
    ).annotate(unserved_request_count=Count("*"))


def count_pickups(scope: Scope) -> CountRows:
    """Count each request whose vehicle reached its pickup stop, whether or not the passenger was there."""
    on_time = Q(pickup_stop__arrived_at__lte=F("pickup_stop__planned_at") + ON_TIME_TOLERANCE)
    return (
        TripPassenger.objects.filter(
            is_current=True,
            pickup_stop__arrived_at__isnull=False,
            commute_request__hub_id__in=scope.hub_ids,
            commute_request__pickup_at__gte=scope.period.starts_at,
            commute_request__pickup_at__lt=scope.period.ends_at,
        )
        .values(bucket_index=scope.build_bucket_index("commute_request__pickup_at"))
        .annotate(pickup_count=Count("*"), on_time_pickup_count=Count("id", filter=on_time))
    )


def sum_scores(scope: Scope) -> CountRows:
    """A trip counts on the date of its planned start, however late it was closed."""
    return (
        Trip.objects.filter(
            hub_id__in=scope.hub_ids,
            planned_start_at__gte=scope.period.starts_at,
            planned_start_at__lt=scope.period.ends_at,
        )
        .values(bucket_index=scope.build_bucket_index("planned_start_at"))
        .annotate(scored_trip_count=Count("score"), score_sum=Sum("score", default=0))
    )
