"""Turns a solver's route into trips that satisfy the rules that the solver cannot express."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import groupby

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
from siteway.trips.plans import count_passengers, find_route_error


def split_where_empty(route: Sequence[RouteStep]) -> Iterator[Sequence[RouteStep]]:
    start_index = on_board_count = 0
    for end_index, step in enumerate(route, start=1):
        on_board_count += 1 if step.is_pickup else -1
        if on_board_count == 0:
            yield route[start_index:end_index]
            start_index = end_index


def schedule_trip(steps: Sequence[RouteStep], slot: Slot, speeds: TravelSpeeds) -> PooledTrip | None:
    """Plan each stop as early as possible. Return None if `steps` break a limit or do not fit in `slot`."""
    commute_requests = [step.demand.commute_request for step in steps if step.is_pickup]
    if count_passengers(commute_requests) > slot.vehicle.seat_count:
        return None
    stops = []
    origin, planned_at = slot.start_location, slot.starts_at
    for location, grouped_steps in groupby(steps, key=lambda step: step.location):
        stop_steps = list(grouped_steps)
        arrives_at = planned_at + estimate_leg_duration(origin, location, speeds)
        planned_at = max(arrives_at, *(step.demand.earliest_pickup_at for step in stop_steps))
        if any(planned_at > step.deadline_at for step in stop_steps):
            return None
        stops.append(PooledStop(location=location, planned_at=planned_at))
        origin = location
    ends_at = planned_at + RESERVATION_MARGIN + estimate_leg_duration(origin, slot.end_location, speeds)
    if ends_at > slot.ends_at or find_route_error(commute_requests, convert_to_planned_stops(stops)):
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
        last_stop = trip.stops[-1]
        slot = replace(slot, starts_at=last_stop.planned_at + RESERVATION_MARGIN, start_location=last_stop.location)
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
