from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Avg, Count, QuerySet
from django.db.models.functions import TruncDate
from django.utils import timezone

from siteway.core.company_time import get_day_end, get_day_start
from siteway.trips.models import Trip, TripStatus
from siteway.trips.scoring import round_half_up
from siteway.trips.selectors.trips import prefetch_summaries

SCORE_PERIOD = timedelta(days=30)


def list_closed_trips(driver_id: UUID) -> QuerySet[Trip]:
    return Trip.objects.filter(driver_id=driver_id, status=TripStatus.CLOSED)


def list_scored_trips(driver_id: UUID) -> QuerySet[Trip]:
    return prefetch_summaries(list_closed_trips(driver_id)).order_by("-closed_at", "id")


def get_period_start_date(end_date: date) -> date:
    return end_date - SCORE_PERIOD + timedelta(days=1)


def list_period_trips(driver_id: UUID, end_date: date) -> QuerySet[Trip]:
    """List the trips that closed in the SCORE_PERIOD that ends with `end_date`."""
    return list_closed_trips(driver_id).filter(
        closed_at__gte=get_day_start(get_period_start_date(end_date)), closed_at__lt=get_day_end(end_date)
    )


def compute_average_score(trips: QuerySet[Trip]) -> int | None:
    average = trips.aggregate(average=Avg("score"))["average"]
    return None if average is None else round_half_up(average)


def summarize_scores(driver_id: UUID) -> dict[str, Any]:
    today = timezone.localdate()
    trips = list_period_trips(driver_id, today)
    average = compute_average_score(trips)
    previous_average = compute_average_score(list_period_trips(driver_id, today - SCORE_PERIOD))
    days = list(
        trips.values(date=TruncDate("closed_at"))
        .annotate(average=Avg("score"), trip_count=Count("id"))
        .order_by("date")
    )
    return {
        "start_date": get_period_start_date(today),
        "end_date": today,
        "trip_count": sum(day["trip_count"] for day in days),
        "average_score": average,
        "average_score_change": None if average is None or previous_average is None else average - previous_average,
        "series": [{**day, "average_score": round_half_up(day["average"])} for day in days],
    }


def compute_hub_driver_score(*, hub_id: UUID, driver_id: UUID) -> int | None:
    """A planner sees no trip of another hub, so those are not counted."""
    return compute_average_score(list_period_trips(driver_id, timezone.localdate()).filter(hub_id=hub_id))
