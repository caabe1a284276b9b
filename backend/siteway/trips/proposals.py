"""Pure functions that propose the order and the times of one trip's stops."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple

from siteway.commute_requests.models import CommuteRequest
from siteway.core.company_time import round_up_to_minute
from siteway.locations.models import Location
from siteway.tracking.travel_times import TravelSpeeds, estimate_travel_time
from siteway.trips.constants import PICKUP_WINDOW
from siteway.trips.plans import PlannedStop, list_used_indexes


class DraftStop(NamedTuple):
    """A stop whose time is still to be proposed, unless the planner fixed its `planned_at`."""

    location: Location
    planned_at: datetime | None = None


@dataclass
class RouteBuilder:
    """Follows a vehicle from stop to stop, with the requests that still wait and those on board."""

    waiting_requests: Sequence[CommuteRequest]
    speeds: TravelSpeeds
    departs_at: datetime
    location: Location | None = None
    boarded_requests: Sequence[CommuteRequest] = ()
    stops: list[PlannedStop] = field(default_factory=list)

    def estimate_arrival(self, destination: Location) -> datetime:
        travel_time = estimate_travel_time(self.location or destination, destination, self.speeds)
        return round_up_to_minute(self.departs_at + travel_time)

    def propose_time(self, location: Location, required_pickups: Sequence[CommuteRequest]) -> datetime:
        """Wait for `required_pickups`, and for every other pickup that fits in the earliest one's window."""
        arrives_at = self.estimate_arrival(location)
        pickup_times = [item.pickup_at for item in self.waiting_requests if item.pickup_location == location]
        if not pickup_times:
            return arrives_at
        window_starts_at = min(pickup_times)
        if any(item.dropoff_location == location for item in self.boarded_requests):
            window_starts_at = min(window_starts_at, arrives_at)
        pooled_times = [pickup_at for pickup_at in pickup_times if pickup_at <= window_starts_at + PICKUP_WINDOW]
        return round_up_to_minute(max([arrives_at, *pooled_times, *(item.pickup_at for item in required_pickups)]))

    def add_stop(self, draft: DraftStop, required_pickups: Sequence[CommuteRequest] = ()) -> None:
        planned_at = draft.planned_at or self.propose_time(draft.location, required_pickups)
        boarding_requests = [
            item
            for item in self.waiting_requests
            if item.pickup_location == draft.location and (item.pickup_at <= planned_at or item in required_pickups)
        ]
        staying_requests = [item for item in self.boarded_requests if item.dropoff_location != draft.location]
        self.boarded_requests = [*staying_requests, *boarding_requests]
        self.waiting_requests = [item for item in self.waiting_requests if item not in boarding_requests]
        self.location = draft.location
        self.departs_at = planned_at
        self.stops.append(PlannedStop(location_id=draft.location.id, planned_at=planned_at))

    def estimate_pickup_time(self, commute_request: CommuteRequest) -> datetime:
        return max(self.estimate_arrival(commute_request.pickup_location), commute_request.pickup_at)

    def select_next_location(self) -> Location:
        """Select the stop that can be served first, unless a drop-off would make the next pickup miss its window."""
        dropoff_locations = [item.dropoff_location for item in self.boarded_requests]
        if not self.waiting_requests:
            return min(dropoff_locations, key=self.estimate_arrival)
        next_request = min(self.waiting_requests, key=self.estimate_pickup_time)
        if not dropoff_locations:
            return next_request.pickup_location

        dropoff_location = min(dropoff_locations, key=self.estimate_arrival)
        dropoff_at = self.estimate_arrival(dropoff_location)
        direct_pickup_at = self.estimate_pickup_time(next_request)
        detour_pickup_at = dropoff_at + estimate_travel_time(
            dropoff_location, next_request.pickup_location, self.speeds
        )
        is_window_missed = direct_pickup_at <= next_request.pickup_at + PICKUP_WINDOW < detour_pickup_at
        return next_request.pickup_location if direct_pickup_at < dropoff_at or is_window_missed else dropoff_location


def schedule_stops(
    commute_requests: Sequence[CommuteRequest],
    drafts: Sequence[DraftStop],
    *,
    speeds: TravelSpeeds,
    earliest_start_at: datetime,
) -> list[PlannedStop]:
    """Give each of `drafts` a time, and keep their order."""
    builder = RouteBuilder(commute_requests, speeds, departs_at=earliest_start_at)
    for index, draft in enumerate(drafts):
        later_locations = [later_draft.location for later_draft in drafts[index + 1 :]]
        required_pickups = [
            item
            for item in builder.waiting_requests
            if item.pickup_location == draft.location and not can_serve_request(later_locations, item)
        ]
        builder.add_stop(draft, required_pickups)
    return builder.stops


def can_serve_request(locations: Sequence[Location], commute_request: CommuteRequest) -> bool:
    if commute_request.pickup_location not in locations:
        return False
    return commute_request.dropoff_location in locations[locations.index(commute_request.pickup_location) :]


def propose_stops(
    commute_requests: Sequence[CommuteRequest], *, speeds: TravelSpeeds, earliest_start_at: datetime
) -> list[PlannedStop]:
    """Propose an order in which each pickup precedes its drop-off and every stop is used, with times."""
    builder = RouteBuilder(commute_requests, speeds, departs_at=earliest_start_at)
    drafts: list[DraftStop] = []
    while builder.waiting_requests or builder.boarded_requests:
        drafts.append(DraftStop(builder.select_next_location()))
        builder.add_stop(drafts[-1])

    # A request boards at the visit closest to its time, which can leave a later visit to that location unused.
    stops = builder.stops
    while len(used_indexes := list_used_indexes(commute_requests, stops)) < len(stops):
        drafts = [drafts[index] for index in used_indexes]
        stops = schedule_stops(commute_requests, drafts, speeds=speeds, earliest_start_at=earliest_start_at)
    return stops
