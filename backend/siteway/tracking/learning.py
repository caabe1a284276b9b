"""Pure functions that derive median travel speeds from the legs of closed trips."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import chain
from statistics import median
from uuid import UUID

from siteway.locations.models import Location
from siteway.tracking.constants import (
    DEFAULT_TRAVEL_SPEED_KMH,
    MAX_PLAUSIBLE_SPEED_KMH,
    MIN_LEG_COUNT,
    MIN_TRAVEL_SPEED_KMH,
)
from siteway.tracking.geometry import compute_speed_kmh
from siteway.tracking.travel_times import LocationPair, TravelSpeeds, get_departure_time

MAX_DEPARTURE_UNCERTAINTY = timedelta(minutes=2)


@dataclass(frozen=True, kw_only=True, slots=True)
class ObservedLeg:
    """The drive between two consecutively reached stops of one closed trip.

    `origin_id` and `destination_id` are the stops' location ids. If the origin is a pickup stop,
    `planned_pickup_at` is its planned time and `last_boarded_at` is the latest "picked up" or "no-show" time of the
    passengers who board there (None if unknown). For any other origin both are None.
    """

    origin_id: UUID
    destination_id: UUID
    origin_arrived_at: datetime
    destination_arrived_at: datetime
    planned_pickup_at: datetime | None = None
    last_boarded_at: datetime | None = None


def is_departure_unknown(leg: ObservedLeg, departed_at: datetime) -> bool:
    """With everyone on board well before the planned time, the driver may have left at once or waited."""
    if leg.last_boarded_at is None:
        return False
    return departed_at - max(leg.last_boarded_at, leg.origin_arrived_at) > MAX_DEPARTURE_UNCERTAINTY


def measure_speed_kmh(leg: ObservedLeg, location_by_id: Mapping[UUID, Location]) -> float | None:
    """Return the speed of `leg` without the wait for its planned time, or None if its times are unusable."""
    departed_at = get_departure_time(leg.origin_arrived_at, leg.planned_pickup_at)
    duration = leg.destination_arrived_at - departed_at
    if duration <= timedelta(0) or is_departure_unknown(leg, departed_at):
        return None
    speed_kmh = compute_speed_kmh(location_by_id[leg.origin_id], location_by_id[leg.destination_id], duration)
    return speed_kmh if MIN_TRAVEL_SPEED_KMH <= speed_kmh <= MAX_PLAUSIBLE_SPEED_KMH else None


def compute_median_speeds(legs: Iterable[ObservedLeg], location_by_id: Mapping[UUID, Location]) -> TravelSpeeds:
    """Return the median of each pair, and of the fleet, that has at least MIN_LEG_COUNT usable legs."""
    speeds_by_pair: dict[LocationPair, list[float]] = defaultdict(list)
    for leg in legs:
        speed_kmh = measure_speed_kmh(leg, location_by_id)
        if speed_kmh is not None:
            speeds_by_pair[leg.origin_id, leg.destination_id].append(speed_kmh)
    fleet_speeds = list(chain.from_iterable(speeds_by_pair.values()))
    return TravelSpeeds(
        speed_kmh_by_pair={
            pair: median(speeds) for pair, speeds in speeds_by_pair.items() if len(speeds) >= MIN_LEG_COUNT
        },
        typical_speed_kmh=median(fleet_speeds) if len(fleet_speeds) >= MIN_LEG_COUNT else DEFAULT_TRAVEL_SPEED_KMH,
    )
