from dataclasses import dataclass
from datetime import date
from uuid import UUID

from siteway.analytics.figures import BucketCounts, Changes, Figures, compute_changes, compute_figures
from siteway.analytics.periods import BucketSize, get_previous_period, resolve_period, select_bucket_size, split_period
from siteway.analytics.selectors.campaigns import count_campaign_targets
from siteway.analytics.selectors.defects import count_open_defects
from siteway.analytics.selectors.rides import count_rides
from siteway.analytics.selectors.scope import Scope
from siteway.locations.models import Hub
from siteway.locations.selectors import get_chosen_hub


@dataclass(frozen=True)
class Report:
    hub_name: str | None
    bucket_size: BucketSize
    totals: Figures
    previous_totals: Figures
    series: list[Figures]

    @property
    def changes(self) -> Changes:
        return compute_changes(self.totals, self.previous_totals)


def build_report(
    *, day_count: int, hub_id: UUID | None = None, start_date: date | None = None, end_date: date | None = None
) -> Report:
    """Nothing is cached or pre-aggregated, because an offline phone can add records to any past date."""
    period = resolve_period(start_date=start_date, end_date=end_date, day_count=day_count)
    hub = get_chosen_hub(hub_id) if hub_id else None
    hub_ids = [hub.id] if hub else list(Hub.objects.values_list("id", flat=True))
    bucket_size = select_bucket_size(period)
    # The previous period is bucket 0, so each table is read once.
    buckets = [get_previous_period(period), *split_period(period, bucket_size)]
    scope = Scope(hub_ids=hub_ids, buckets=buckets)
    counts = BucketCounts(
        buckets=buckets,
        rides=count_rides(scope),
        defects=count_open_defects(scope),
        campaigns=count_campaign_targets(scope),
    )
    return Report(
        hub_name=hub.name if hub else None,
        bucket_size=bucket_size,
        totals=compute_figures(counts, first_index=1, last_index=len(buckets) - 1),
        previous_totals=compute_figures(counts, first_index=0, last_index=0),
        series=[compute_figures(counts, first_index=index, last_index=index) for index in range(1, len(buckets))],
    )
