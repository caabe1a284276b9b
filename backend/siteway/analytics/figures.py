"""Derives the five measures from the counts of one or more consecutive buckets."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import TypeVar
from uuid import UUID

from django.utils import timezone

from siteway.analytics.periods import Period
from siteway.analytics.selectors.campaigns import CampaignCounts
from siteway.analytics.selectors.defects import DefectCounts
from siteway.analytics.selectors.rides import RideCounts, sum_ride_counts

NumberT = TypeVar("NumberT", int, Decimal)

PRECISION = Decimal("0.1")


@dataclass(frozen=True)
class BucketCounts:
    """`rides` and `defects` have one item for each of `buckets`."""

    buckets: list[Period]
    rides: list[RideCounts]
    defects: list[DefectCounts]
    campaigns: list[CampaignCounts]


@dataclass(frozen=True)
class CampaignFigures:
    id: UUID
    title: str
    period: Period
    is_active: bool
    target_count: int
    inspected_count: int

    @property
    def completion_percent(self) -> Decimal | None:
        return compute_percent(self.inspected_count, self.target_count)


@dataclass(frozen=True)
class Figures:
    """The measures of one period. None means that there is no data."""

    period: Period
    request_count: int
    requests_per_day: Decimal
    pickup_count: int
    on_time_pickup_count: int
    on_time_pickup_percent: Decimal | None
    unserved_request_count: int
    scored_trip_count: int
    average_trip_score: Decimal | None
    open_defect_count: int | None
    critical_defect_count: int | None
    campaigns: list[CampaignFigures]

    @property
    def active_campaign_count(self) -> int:
        return sum(campaign.is_active for campaign in self.campaigns)

    @property
    def campaign_target_count(self) -> int:
        return sum(campaign.target_count for campaign in self.campaigns)

    @property
    def campaign_inspected_count(self) -> int:
        return sum(campaign.inspected_count for campaign in self.campaigns)

    @property
    def campaign_completion_percent(self) -> Decimal | None:
        return compute_percent(self.campaign_inspected_count, self.campaign_target_count)


@dataclass(frozen=True)
class Changes:
    """Campaign completion has no change, because two periods hold different campaigns."""

    requests_per_day: Decimal
    on_time_pickup_percent: Decimal | None
    average_trip_score: Decimal | None
    open_defect_count: int | None


def compute_quotient(numerator: int, denominator: int) -> Decimal:
    return (Decimal(numerator) / denominator).quantize(PRECISION, ROUND_HALF_UP)


def compute_mean(value_sum: int, value_count: int) -> Decimal | None:
    return compute_quotient(value_sum, value_count) if value_count else None


def compute_percent(matching_count: int, total_count: int) -> Decimal | None:
    return compute_mean(100 * matching_count, total_count)


def compute_figures(counts: BucketCounts, *, first_index: int, last_index: int) -> Figures:
    """Rides add up over the buckets. Defects and campaigns are as they stood at the end of the last one."""
    period = Period(counts.buckets[first_index].start_date, counts.buckets[last_index].end_date)
    has_started = period.start_date <= timezone.localdate()
    rides = sum_ride_counts(counts.rides[first_index : last_index + 1])
    defects = counts.defects[last_index]
    return Figures(
        period=period,
        request_count=rides.request_count,
        requests_per_day=compute_quotient(rides.request_count, period.day_count),
        pickup_count=rides.pickup_count,
        on_time_pickup_count=rides.on_time_pickup_count,
        on_time_pickup_percent=compute_percent(rides.on_time_pickup_count, rides.pickup_count),
        unserved_request_count=rides.unserved_request_count,
        scored_trip_count=rides.scored_trip_count,
        average_trip_score=compute_mean(rides.score_sum, rides.scored_trip_count),
        open_defect_count=defects.open_count if has_started else None,
        critical_defect_count=defects.critical_count if has_started else None,
        campaigns=compute_campaign_figures(counts.campaigns, period, last_index) if has_started else [],
    )


def compute_campaign_figures(campaigns: list[CampaignCounts], period: Period, last_index: int) -> list[CampaignFigures]:
    last_date = min(period.end_date, timezone.localdate())
    return [
        CampaignFigures(
            id=campaign.id,
            title=campaign.title,
            period=campaign.window,
            is_active=campaign.window.end_date >= last_date,
            target_count=campaign.target_count,
            inspected_count=campaign.count_inspected_targets(last_index),
        )
        for campaign in campaigns
        if campaign.window.has_overlap(period)
    ]


def compute_difference(value: NumberT | None, previous_value: NumberT | None) -> NumberT | None:
    return None if value is None or previous_value is None else value - previous_value


def compute_changes(current: Figures, previous: Figures) -> Changes:
    return Changes(
        requests_per_day=current.requests_per_day - previous.requests_per_day,
        on_time_pickup_percent=compute_difference(current.on_time_pickup_percent, previous.on_time_pickup_percent),
        average_trip_score=compute_difference(current.average_trip_score, previous.average_trip_score),
        open_defect_count=compute_difference(current.open_defect_count, previous.open_defect_count),
    )
