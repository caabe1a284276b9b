"""Turns a solver's route into trips that satisfy the rules that the solver cannot express."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import groupby

from siteway.commute_requests.models import CommuteRequest
from siteway.tracking.travel_times import TravelSpeeds
from siteway.trip_suggestions.pooling.problem import (
    Demand,
    PooledStop,
    PooledTrip,
    RouteStep,
    Slot,
    convert_to_planned_stops,
    estimate_leg_duration,
)
from siteway.trips.constants import RESERVATION_MARGIN
from siteway.trips.plans import PlannedStop, count_passengers, find_route_error, list_used_indexes


def split_where_empty(route: Sequence[RouteStep]) -> Iterator[Sequence[RouteStep]]:
    start_index = on_board_count = 0
    for end_index, step in enumerate(route, start=1):
        on_board_count += 1 if step.is_pickup else -1
        if on_board_count == 0:
            yield route[start_index:end_index]
            start_index = end_index


def is_route_valid(commute_requests: Sequence[CommuteRequest], stops: Sequence[PlannedStop]) -> bool:
    """A trip matches requests to stops by its own rule, which can leave a second visit to a location unused."""
    if find_route_error(commute_requests, stops):
        return False
    return len(list_used_indexes(commute_requests, stops)) == len(stops)


def schedule_trip(steps: Sequence[RouteStep], slot: Slot, speeds: TravelSpeeds) -> PooledTrip | None:
    """Plan each stop as early as possible. Return None if `steps` break a limit or do not fit in `slot`."""
    commute_requests = [step.demand.commute_request for step in steps if step.is_pickup]
    if count_passengers(commute_requests) > slot.vehicle.seat_count:
        return None
    stops = []
    origin = steps[0].location
    planned_at = slot.estimate_earliest_arrival(origin, speeds)
    for location, grouped_steps in groupby(steps, key=lambda step: step.location):
        stop_steps = list(grouped_steps)
        arrives_at = planned_at + estimate_leg_duration(origin, location, speeds)
        planned_at = max(arrives_at, *(step.demand.earliest_pickup_at for step in stop_steps))
        if any(planned_at > step.deadline_at for step in stop_steps):
            return None
        stops.append(PooledStop(location=location, planned_at=planned_at))
        origin = location
    is_within_slot = planned_at + RESERVATION_MARGIN <= slot.estimate_latest_departure(origin, speeds)
    if not is_within_slot or not is_route_valid(commute_requests, convert_to_planned_stops(stops)):
        return None
    return PooledTrip(vehicle=slot.vehicle, driver=slot.driver, commute_requests=commute_requests, stops=stops)


def schedule_route(route: Sequence[RouteStep], slot: Slot, speeds: TravelSpeeds) -> list[PooledTrip] | None:
    """Return the consecutive trips of `route`, or None if one of them is invalid."""
    trips = []
    for steps in split_where_empty(route):
        trip = schedule_trip(steps, slot, speeds)
        if trip is None:
            return None
        trips.append(trip)
        released_at = trip.stops[-1].planned_at + RESERVATION_MARGIN
        slot = replace(slot, previous_stops=[replace(trip.stops[-1], planned_at=released_at)])
    return trips


def extract_valid_trips(route: Sequence[RouteStep], slot: Slot, speeds: TravelSpeeds) -> list[PooledTrip]:
    """Accept the demands of `route` in boarding order, omitting each one that would make a trip invalid."""
    accepted_demands: set[Demand] = set()
    accepted_trips: list[PooledTrip] = []
    for demand in (step.demand for step in route if step.is_pickup):
        candidate_demands = accepted_demands | {demand}
        if trips := schedule_route([step for step in route if step.demand in candidate_demands], slot, speeds):
            accepted_demands, accepted_trips = candidate_demands, trips
    return accepted_trips
