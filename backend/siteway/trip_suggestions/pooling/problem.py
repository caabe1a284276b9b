"""The input and output of pooling. Nothing in this package reads the database, so the models may be unsaved."""

import math
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from siteway.accounts.models import User
from siteway.commute_requests.models import CommuteRequest
from siteway.core.company_time import round_down_to_minute, round_up_to_minute
from siteway.fleet.models import Vehicle
from siteway.locations.models import Location
from siteway.tracking.travel_times import TravelSpeeds, estimate_travel_time
from siteway.trips.constants import PICKUP_WINDOW
from siteway.trips.plans import PlannedStop

MINUTE = timedelta(minutes=1)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
DROPOFF_ALLOWANCE = timedelta(minutes=20)
MAX_DETOUR_FACTOR = 1.5


@dataclass(frozen=True, kw_only=True, eq=False)
class BusyPeriod:
    """Reserved work of a vehicle or driver."""

    starts_at: datetime
    ends_at: datetime
    start_location: Location
    end_location: Location


@dataclass(frozen=True, kw_only=True)
class PoolingProblem:
    """`busy_periods_by_id` is keyed by vehicle id and by driver id. No stop is planned before `starts_at`."""

    commute_requests: Sequence[CommuteRequest]
    vehicles: Sequence[Vehicle]
    drivers: Sequence[User]
    busy_periods_by_id: Mapping[UUID, Sequence[BusyPeriod]]
    speeds: TravelSpeeds
    starts_at: datetime


@dataclass(frozen=True, kw_only=True, eq=False)
class Demand:
    """A request with its time windows, in whole minutes."""

    commute_request: CommuteRequest
    earliest_pickup_at: datetime
    latest_pickup_at: datetime
    latest_dropoff_at: datetime


@dataclass(frozen=True, kw_only=True)
class PooledStop:
    location: Location
    planned_at: datetime


@dataclass(frozen=True, kw_only=True)
class Slot:
    """A period in which `vehicle` and `driver` are both free.

    `previous_stops` are where and when they become free, and `next_stops` where and when they are needed again. Each
    list has two stops if the vehicle and the driver work apart, and none if no such work is known.
    """

    vehicle: Vehicle
    driver: User
    starts_at: datetime
    ends_at: datetime
    previous_stops: Collection[PooledStop]
    next_stops: Collection[PooledStop]

    def estimate_earliest_arrival(self, location: Location, speeds: TravelSpeeds) -> datetime:
        arrival_times = [
            stop.planned_at + estimate_leg_duration(stop.location, location, speeds) for stop in self.previous_stops
        ]
        return max([self.starts_at, *arrival_times])

    def estimate_latest_departure(self, location: Location, speeds: TravelSpeeds) -> datetime:
        departure_times = [
            stop.planned_at - estimate_leg_duration(location, stop.location, speeds) for stop in self.next_stops
        ]
        return min([self.ends_at, *departure_times])


@dataclass(frozen=True, kw_only=True)
class RouteStep:
    """The pickup or the drop-off of one demand."""

    demand: Demand
    is_pickup: bool

    @property
    def location(self) -> Location:
        commute_request = self.demand.commute_request
        return commute_request.pickup_location if self.is_pickup else commute_request.dropoff_location

    @property
    def deadline_at(self) -> datetime:
        return self.demand.latest_pickup_at if self.is_pickup else self.demand.latest_dropoff_at


@dataclass(frozen=True, kw_only=True)
class PooledTrip:
    vehicle: Vehicle
    driver: User
    commute_requests: Sequence[CommuteRequest]
    stops: Sequence[PooledStop]


def convert_to_planned_stops(stops: Sequence[PooledStop]) -> list[PlannedStop]:
    return [PlannedStop(location_id=stop.location.id, planned_at=stop.planned_at) for stop in stops]


def estimate_leg_duration(origin: Location, destination: Location, speeds: TravelSpeeds) -> timedelta:
    """Return the travel time rounded up to whole minutes."""
    return math.ceil(estimate_travel_time(origin, destination, speeds) / MINUTE) * MINUTE


def build_demand(commute_request: CommuteRequest, problem: PoolingProblem) -> Demand:
    pickup_at = commute_request.pickup_at
    direct_duration = estimate_travel_time(
        commute_request.pickup_location, commute_request.dropoff_location, problem.speeds
    )
    return Demand(
        commute_request=commute_request,
        earliest_pickup_at=round_up_to_minute(max(pickup_at, problem.starts_at)),
        latest_pickup_at=round_down_to_minute(pickup_at + PICKUP_WINDOW),
        latest_dropoff_at=round_down_to_minute(pickup_at + DROPOFF_ALLOWANCE + MAX_DETOUR_FACTOR * direct_duration),
    )
