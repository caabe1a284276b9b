from collections.abc import Collection
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from django.db.models import Q

from siteway.tracking.constants import DEFAULT_TRAVEL_SPEED_KMH, MAX_POSITION_AGE
from siteway.tracking.models import TravelSpeed, VehiclePosition
from siteway.tracking.travel_times import TravelSpeeds


def load_travel_speeds(location_ids: Collection[UUID]) -> TravelSpeeds:
    """Load the speeds between `location_ids` and the fleet's typical speed, in one query."""
    rows = TravelSpeed.objects.filter(Q(origin__in=location_ids, destination__in=location_ids) | Q(origin=None))
    speed_kmh_by_pair = {}
    typical_speed_kmh = DEFAULT_TRAVEL_SPEED_KMH
    for origin_id, destination_id, speed_kmh in rows.values_list("origin_id", "destination_id", "speed_kmh"):
        if origin_id is None or destination_id is None:
            typical_speed_kmh = speed_kmh
        else:
            speed_kmh_by_pair[origin_id, destination_id] = speed_kmh
    return TravelSpeeds(speed_kmh_by_pair=speed_kmh_by_pair, typical_speed_kmh=typical_speed_kmh)


def count_overspeed_samples(*, trip_id: UUID, speed_limit_kmh: float) -> int:
    return VehiclePosition.objects.filter(trip_id=trip_id, speed_kmh__gt=speed_limit_kmh).count()


def compute_tracked_ratio(*, trip_id: UUID, starts_at: datetime, ends_at: datetime) -> float:
    """Return the share of the period, from 0 to 1, outside gaps between samples longer than MAX_POSITION_AGE."""
    positions = VehiclePosition.objects.filter(trip_id=trip_id, recorded_at__range=(starts_at, ends_at))
    sample_times = sorted(positions.values_list("recorded_at", flat=True))
    if not sample_times or starts_at == ends_at:
        return 0.0
    intervals = (later - earlier for earlier, later in pairwise([starts_at, *sample_times, ends_at]))
    tracked_duration = sum((interval for interval in intervals if interval <= MAX_POSITION_AGE), timedelta(0))
    return tracked_duration / (ends_at - starts_at)
