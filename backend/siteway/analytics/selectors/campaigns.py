from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count
from django.utils import timezone

from siteway.analytics.periods import Period
from siteway.analytics.selectors.scope import Scope
from siteway.inspections.models import Campaign, CampaignStatus, CampaignTarget


@dataclass(frozen=True)
class CampaignCounts:
    id: UUID
    title: str
    window: Period
    # The key is the bucket of a target's first inspection, or None if it has not been inspected.
    target_count_by_bucket_index: dict[int | None, int]

    @property
    def target_count(self) -> int:
        return sum(self.target_count_by_bucket_index.values())

    def count_inspected_targets(self, last_bucket_index: int) -> int:
        return sum(
            target_count
            for bucket_index, target_count in self.target_count_by_bucket_index.items()
            if bucket_index is not None and bucket_index <= last_bucket_index
        )


def count_campaign_targets(scope: Scope) -> list[CampaignCounts]:
    """List the campaigns that ran during `scope`, latest first, counting only the vehicles of its hubs."""
    campaigns = Campaign.objects.exclude(status=CampaignStatus.DRAFT).filter(
        start_date__lte=min(scope.period.end_date, timezone.localdate()), end_date__gte=scope.period.start_date
    )
    rows = (
        CampaignTarget.objects.filter(campaign__in=campaigns, vehicle__hub_id__in=scope.hub_ids)
        .values("campaign_id", bucket_index=scope.build_bucket_index("inspected_at"))
        .annotate(target_count=Count("*"))
    )
    counts_by_campaign_id: dict[UUID, dict[int | None, int]] = defaultdict(dict)
    for row in rows:
        counts_by_campaign_id[row["campaign_id"]][row["bucket_index"]] = row["target_count"]
    return [
        CampaignCounts(
            id=campaign.id,
            title=campaign.title,
            window=Period(campaign.start_date, campaign.end_date),
            target_count_by_bucket_index=counts_by_campaign_id[campaign.id],
        )
        for campaign in campaigns.order_by("-end_date", "title", "id")
        if campaign.id in counts_by_campaign_id
    ]
