from dataclasses import dataclass

from django.db.models import Count

from siteway.analytics.selectors.scope import Scope
from siteway.inspections.models import Defect


@dataclass
class DefectCounts:
    open_count: int = 0
    critical_count: int = 0


def count_open_defects(scope: Scope) -> list[DefectCounts]:
    """Count the defects that were open at the end of each bucket. A defect belongs to its vehicle's hub."""
    rows = (
        Defect.objects.filter(vehicle__hub_id__in=scope.hub_ids, opened_at__lt=scope.period.ends_at)
        .exclude(closed_at__lt=scope.period.starts_at)
        .values(
            "is_critical",
            opened_index=scope.build_bucket_index("opened_at"),
            closed_index=scope.build_bucket_index("closed_at"),
        )
        .annotate(defect_count=Count("*"))
    )
    bucket_counts = [DefectCounts() for _ in scope.buckets]
    for row in rows:
        # closed_index is None for a defect that is still open.
        for counts in bucket_counts[row["opened_index"] : row["closed_index"]]:
            counts.open_count += row["defect_count"]
            if row["is_critical"]:
                counts.critical_count += row["defect_count"]
    return bucket_counts
