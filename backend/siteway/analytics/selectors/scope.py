from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import DateTimeField, Func, IntegerField, Value

from siteway.analytics.periods import Period


@dataclass(frozen=True)
class Scope:
    """The hubs to count, and the consecutive periods to group the counts by.

    "All hubs" is also a list of ids, so that one index on (hub, timestamp) serves every filter.
    """

    hub_ids: list[UUID]
    buckets: list[Period]

    @property
    def period(self) -> Period:
        return Period(self.buckets[0].start_date, self.buckets[-1].end_date)

    def build_bucket_index(self, field_name: str) -> Func:
        """Map a timestamp column to the index of the first bucket that ends after it, or len(buckets) if none does.

        A binary search over the boundaries is several times faster than converting each row to a local date.
        """
        boundaries = Value([bucket.ends_at for bucket in self.buckets], ArrayField(DateTimeField()))
        return Func(field_name, boundaries, function="WIDTH_BUCKET", output_field=IntegerField())
