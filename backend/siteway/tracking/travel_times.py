"""Pure estimates of travel times and of arrival times at a trip's stops."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from siteway.locations.models import Location
from siteway.tracking.constants import DEFAULT_TRAVEL_SPEED_KMH
from siteway.tracking.geometry import Point, compute_distance_km

# The ids of an origin and a destination.
LocationPair = tuple[UUID, UUID]


@dataclass(frozen=True, kw_only=True)
class TravelSpeeds:
    """Straight-line speeds. `TravelSpeeds()` is an installation without history."""

    speed_kmh_by_pair: Mapping[LocationPair, float] = field(default_factory=dict)
    typical_speed_kmh: float = DEFAULT_TRAVEL_SPEED_KMH


@dataclass(frozen=True, kw_only=True)
class RouteStop:
    """`planned_pickup_at` is the stop's planned time if a passenger boards there, else None."""

    location: Location
    planned_pickup_at: datetime | None = None


def get_departure_time(arrived_at: datetime, planned_pickup_at: datetime | None) -> datetime:
    """A vehicle does not leave a pickup stop before its planned time."""
    return arrived_at if planned_pickup_at is None else max(arrived_at, planned_pickup_at)


def estimate_travel_time(origin: Location, destination: Location, speeds: TravelSpeeds) -> timedelta:
    """Return the time from one stop to the next, including the usual time for boarding at `origin`."""
    speed_kmh = speeds.speed_kmh_by_pair.get((origin.id, destination.id), speeds.typical_speed_kmh)
    return timedelta(hours=compute_distance_km(origin, destination) / speed_kmh)


def estimate_remaining_time(
    position: Point, origin: Location | None, destination: Location, speeds: TravelSpeeds
) -> timedelta:
    """Return the time from `position` to `destination`. `origin` is None on the way to the first stop."""
    speed_kmh = speeds.typical_speed_kmh
    if origin is not None:
        speed_kmh = speeds.speed_kmh_by_pair.get((origin.id, destination.id), speed_kmh)
    return timedelta(hours=compute_distance_km(position, destination) / speed_kmh)


def estimate_stop_arrivals(
    *,
    position: Point,
    recorded_at: datetime,
    last_reached_stop: RouteStop | None,
    remaining_stops: Sequence[RouteStop],
    speeds: TravelSpeeds,
) -> list[datetime]:
    """Return the arrival time at each of `remaining_stops`, for a vehicle that was at `position` at `recorded_at`.

    `remaining_stops` are the stops after `last_reached_stop`, in order, without skipped ones.
    """
    arrival_times: list[datetime] = []
    origin = last_reached_stop.location if last_reached_stop else None
    departs_at = get_departure_time(recorded_at, last_reached_stop.planned_pickup_at if last_reached_stop else None)
    for stop in remaining_stops:
        if origin is not None and arrival_times:
            arrives_at = departs_at + estimate_travel_time(origin, stop.location, speeds)
        else:
            arrives_at = departs_at + estimate_remaining_time(position, origin, stop.location, speeds)
        arrival_times.append(arrives_at)
        origin = stop.location
        departs_at = get_departure_time(arrives_at, stop.planned_pickup_at)
    return arrival_times
