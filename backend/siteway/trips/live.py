"""Builds what one user may see of a running trip. The poll and the socket event share it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TypedDict

from siteway.tracking.geometry import compute_distance_km
from siteway.trips.models import UNDELIVERED_OUTCOMES, LatestPosition, PassengerOutcome, Trip, TripStatus, TripStop
from siteway.trips.progress import find_next_stop


class PassengerState(TypedDict):
    """The fields of a TripPassenger that decide what its requestor sees."""

    outcome: str
    pickup_stop_id: int
    dropoff_stop_id: int


@dataclass(frozen=True, kw_only=True)
class LiveState:
    status: str
    position: LatestPosition | None = None
    stops: tuple[TripStop, ...] = ()
    target_stop: TripStop | None = None

    @property
    def estimated_arrival_at(self) -> datetime | None:
        if self.target_stop is None:
            return None
        return self.target_stop.arrived_at or self.target_stop.estimated_arrival_at

    @property
    def distance_km(self) -> float | None:
        if self.position is None or self.target_stop is None:
            return None
        return round(compute_distance_km(self.position, self.target_stop.location), 2)


def build_live_state(
    trip: Trip, stops: Sequence[TripStop], *, own_passengers: Sequence[PassengerState], can_see_whole_trip: bool
) -> LiveState:
    """`own_passengers` are the user's requests on `trip`. Its driver and its planners `can_see_whole_trip`."""
    riding_passengers = [passenger for passenger in own_passengers if passenger["outcome"] in UNDELIVERED_OUTCOMES]
    if trip.status != TripStatus.IN_PROGRESS or not (riding_passengers or can_see_whole_trip):
        return LiveState(status=trip.status)
    return LiveState(
        status=trip.status,
        position=trip.position,
        stops=tuple(stops if can_see_whole_trip else list_own_stops(stops, riding_passengers)),
        target_stop=find_own_target_stop(stops, riding_passengers) or find_next_stop(trip, stops),
    )


def list_own_stops(stops: Sequence[TripStop], passengers: Sequence[PassengerState]) -> list[TripStop]:
    stop_ids = {stop_id for item in passengers for stop_id in (item["pickup_stop_id"], item["dropoff_stop_id"])}
    return [stop for stop in stops if stop.id in stop_ids]


def find_own_target_stop(stops: Sequence[TripStop], passengers: Sequence[PassengerState]) -> TripStop | None:
    stop_ids = {
        passenger["pickup_stop_id" if passenger["outcome"] == PassengerOutcome.PENDING else "dropoff_stop_id"]
        for passenger in passengers
    }
    return next((stop for stop in stops if stop.id in stop_ids), None)
