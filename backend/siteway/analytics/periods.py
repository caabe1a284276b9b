"""Date ranges in the company's time zone, and their division into chart buckets."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import groupby

from django.db.models import TextChoices
from django.utils import timezone

from siteway.analytics.constants import MAX_DAY_COUNT, MAX_DAY_COUNT_FOR_DAY_BUCKETS, MAX_DAY_COUNT_FOR_WEEK_BUCKETS
from siteway.core.company_time import get_day_end, get_day_start
from siteway.core.errors import RuleViolationError


class BucketSize(TextChoices):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class Period:
    """`end_date` is inclusive, and `ends_at` is exclusive."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def starts_at(self) -> datetime:
        return get_day_start(self.start_date)

    @property
    def ends_at(self) -> datetime:
        return get_day_end(self.end_date)

    def has_overlap(self, other: "Period") -> bool:
        return self.start_date <= other.end_date and other.start_date <= self.end_date


def resolve_period(*, start_date: date | None, end_date: date | None, day_count: int) -> Period:
    """`end_date` defaults to today. Without `start_date`, the period has `day_count` days."""
    end_date = end_date or timezone.localdate()
    period = Period(start_date or end_date - timedelta(days=day_count - 1), end_date)
    if period.end_date < period.start_date:
        raise RuleViolationError("dates_out_of_order", "The end date is before the start date.", field="end_date")
    if period.day_count > MAX_DAY_COUNT:
        raise RuleViolationError("date_range_too_long", "Choose a range of two years or less.", field="start_date")
    return period


def get_previous_period(period: Period) -> Period:
    return Period(period.start_date - timedelta(days=period.day_count), period.start_date - timedelta(days=1))


def select_bucket_size(period: Period) -> BucketSize:
    if period.day_count <= MAX_DAY_COUNT_FOR_DAY_BUCKETS:
        return BucketSize.DAY
    if period.day_count <= MAX_DAY_COUNT_FOR_WEEK_BUCKETS:
        return BucketSize.WEEK
    return BucketSize.MONTH


def truncate_date(day: date, bucket_size: BucketSize) -> date:
    if bucket_size == BucketSize.MONTH:
        return day.replace(day=1)
    if bucket_size == BucketSize.WEEK:
        return day - timedelta(days=day.weekday())
    return day


def split_period(period: Period, bucket_size: BucketSize) -> list[Period]:
    """Split into days, weeks from Monday or calendar months. The first and last bucket are clipped to `period`."""
    days = [period.start_date + timedelta(days=offset) for offset in range(period.day_count)]
    day_groups = [list(group) for _, group in groupby(days, key=lambda day: truncate_date(day, bucket_size))]
    return [Period(group[0], group[-1]) for group in day_groups]
