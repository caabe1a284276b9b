"""Explains why a request is on no suggested trip."""

from collections.abc import Sequence

from siteway.commute_requests.models import CommuteRequest
from siteway.trip_suggestions.models import UnplacedReason
from siteway.trip_suggestions.pooling.problem import Demand, PooledTrip, PoolingProblem, build_demand
from siteway.trip_suggestions.pooling.schedule import FleetSchedule


def find_unplaced_reason(demand: Demand, schedule: FleetSchedule) -> UnplacedReason:
    if demand.earliest_pickup_at > demand.latest_pickup_at:
        return UnplacedReason.PICKUP_WINDOW_MISSED
    seat_counts = [vehicle.seat_count for vehicle in schedule.problem.vehicles]
    if seat_counts and max(seat_counts) < demand.commute_request.passenger_count:
        return UnplacedReason.TOO_FEW_SEATS
    return UnplacedReason.NO_DRIVER_FREE if schedule.list_free_vehicles(demand) else UnplacedReason.NO_VEHICLE_FREE


def find_unplaced_reasons(problem: PoolingProblem, trips: Sequence[PooledTrip]) -> dict[CommuteRequest, UnplacedReason]:
    schedule = FleetSchedule(problem)
    for trip in trips:
        schedule.add_trip(trip)
    served_requests = {commute_request for trip in trips for commute_request in trip.commute_requests}
    return {
        commute_request: find_unplaced_reason(build_demand(commute_request, problem), schedule)
        for commute_request in problem.commute_requests
        if commute_request not in served_requests
    }
