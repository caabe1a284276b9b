"""Requests, pickups and trip scores. These are events, so the counts of several buckets add up."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import astuple, dataclass
from typing import Any

from django.db.models import Count, Q, QuerySet, Sum
from django.utils import timezone

from siteway.analytics.selectors.scope import Scope
from siteway.commute_requests.constants import EXPIRY_DELAY
from siteway.commute_requests.models import WAITING_REQUEST_STATUSES, CommuteRequest
from siteway.trips.models import Trip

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
    for run_query in (count_requests, count_overdue_requests, sum_scores):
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
    """Every column that this reads is in the index request_by_hub."""
    return group_requests(scope).annotate(
        request_count=Count("*"),
        unserved_request_count=Count("is_unserved", filter=Q(is_unserved=True)),
        pickup_count=Count("is_pickup_on_time"),
        on_time_pickup_count=Count("is_pickup_on_time", filter=Q(is_pickup_on_time=True)),
    )


def count_overdue_requests(scope: Scope) -> CountRows:
    """A request on a trip that was never started does not expire, but it was never served either."""
    return group_requests(
        scope,
        status__in=WAITING_REQUEST_STATUSES,
        pickup_at__lte=timezone.now() - EXPIRY_DELAY,
    ).annotate(unserved_request_count=Count("*"))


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
