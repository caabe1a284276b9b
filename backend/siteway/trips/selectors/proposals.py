from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import TypedDict
from uuid import UUID

from django.utils import timezone

from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.selectors import list_requests
from siteway.core.errors import RuleViolationError
from siteway.locations.models import Location
from siteway.tracking.selectors import load_travel_speeds
from siteway.trips.constants import RESERVATION_MARGIN
from siteway.trips.plans import count_passengers, find_route_error, list_stop_pairs, select_stop_pair
from siteway.trips.proposals import DraftStop, propose_stops, schedule_stops
from siteway.trips.selectors.planning import get_plan_locations, select_hub_requests
from siteway.trips.selectors.requests import annotate_trip_id

# An overdue pickup is proposed this far from now.
MIN_START_DELAY = timedelta(minutes=10)


class DraftStopInput(TypedDict):
    location_id: UUID
    planned_at: datetime | None


@dataclass(frozen=True)
class ProposedStop:
    location: Location
    planned_at: datetime
    pickups: list[CommuteRequest] = field(default_factory=list)
    dropoffs: list[CommuteRequest] = field(default_factory=list)

    @property
    def pickup_count(self) -> int:
        return count_passengers(self.pickups)

    @property
    def dropoff_count(self) -> int:
        return count_passengers(self.dropoffs)


@dataclass(frozen=True, kw_only=True)
class TripProposal:
    requests: list[CommuteRequest]
    passenger_count: int
    stops: list[ProposedStop]
    reservation_starts_at: datetime
    reservation_ends_at: datetime
    error: RuleViolationError | None


def get_trip_proposal(
    *, hub_id: UUID, request_ids: Collection[UUID], stops: Sequence[DraftStopInput] = ()
) -> TripProposal:
    """Time `stops` in their order, or propose the order too if there are none. Nothing is saved."""
    candidates = annotate_trip_id(list_requests().filter(id__in=request_ids))
    commute_requests = select_hub_requests(candidates, hub_id=hub_id, request_ids=request_ids)
    location_by_id = get_plan_locations(commute_requests, [stop["location_id"] for stop in stops])
    speeds = load_travel_speeds(location_by_id.keys())
    earliest_start_at = max(timezone.now() + MIN_START_DELAY, commute_requests[0].pickup_at)
    if stops:
        drafts = [DraftStop(location_by_id[stop["location_id"]], stop["planned_at"]) for stop in stops]
        planned_stops = schedule_stops(commute_requests, drafts, speeds=speeds, earliest_start_at=earliest_start_at)
    else:
        planned_stops = propose_stops(commute_requests, speeds=speeds, earliest_start_at=earliest_start_at)

    proposed_stops = [ProposedStop(location_by_id[stop["location_id"]], stop["planned_at"]) for stop in planned_stops]
    for commute_request in commute_requests:
        if list_stop_pairs(commute_request, planned_stops):
            pickup_index, dropoff_index = select_stop_pair(commute_request, planned_stops)
            proposed_stops[pickup_index].pickups.append(commute_request)
            proposed_stops[dropoff_index].dropoffs.append(commute_request)
    return TripProposal(
        requests=commute_requests,
        passenger_count=count_passengers(commute_requests),
        stops=proposed_stops,
        reservation_starts_at=min(stop.planned_at for stop in proposed_stops),
        reservation_ends_at=max(stop.planned_at for stop in proposed_stops) + RESERVATION_MARGIN,
        error=find_route_error(commute_requests, planned_stops),
    )
