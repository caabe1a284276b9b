"""Pools requests in consecutive batches, because the solver's time grows much faster than its input."""

from collections.abc import Callable, Mapping, Sequence
from datetime import datetime, timedelta
from itertools import chain

from siteway.accounts.models import User
from siteway.fleet.models import Vehicle
from siteway.trip_suggestions.pooling.problem import Demand, PooledTrip, PoolingProblem, build_demand
from siteway.trip_suggestions.pooling.routes import extract_valid_trips, split_where_empty
from siteway.trip_suggestions.pooling.schedule import FleetSchedule
from siteway.trip_suggestions.pooling.solver import solve_routes
from siteway.trip_suggestions.pooling.vehicle_size import assign_smaller_vehicles
from siteway.trips.constants import RESERVATION_MARGIN

BATCH_SIZE = 40
# The solver also sees this many later demands, so that the end of a batch does not separate similar requests.
LOOKAHEAD_SIZE = 40
# A vehicle keeps one driver through a pass, so a longer batch would miss drivers who are free for only a part of it.
MAX_BATCH_DURATION = timedelta(hours=2)


def list_demands(problem: PoolingProblem) -> list[Demand]:
    demands = [build_demand(commute_request, problem) for commute_request in problem.commute_requests]
    return sorted(
        (demand for demand in demands if demand.earliest_pickup_at <= demand.latest_pickup_at),
        key=lambda demand: (
            demand.earliest_pickup_at,
            demand.commute_request.pickup_location.name,
            demand.commute_request.dropoff_location.name,
        ),
    )


def compute_service_period(demands: Sequence[Demand]) -> tuple[datetime, datetime]:
    """Return the period that contains every reservation for `demands`."""
    starts_at = min(demand.earliest_pickup_at for demand in demands)
    return starts_at, max(demand.latest_dropoff_at for demand in demands) + RESERVATION_MARGIN


def exclude_served_demands(demands: Sequence[Demand], trips: Sequence[PooledTrip]) -> list[Demand]:
    served_ids = {commute_request.id for trip in trips for commute_request in trip.commute_requests}
    return [demand for demand in demands if demand.commute_request.id not in served_ids]


def solve_pass(
    *,
    batch: Sequence[Demand],
    lookahead: Sequence[Demand],
    driver_by_vehicle: Mapping[Vehicle, User],
    schedule: FleetSchedule,
) -> list[PooledTrip]:
    """Add trips for `batch` to `schedule`, and return them. Demands of `lookahead` may share those trips."""
    demands = [*batch, *lookahead]
    speeds = schedule.problem.speeds
    slots = schedule.list_slots(driver_by_vehicle, *compute_service_period(demands))
    trips = []
    for route, slot in zip(solve_routes(demands, slots, speeds), slots, strict=True):
        batch_parts = [steps for steps in split_where_empty(route) if any(step.demand in batch for step in steps)]
        # Trips in an earlier slot of this pass may have moved the vehicle or the driver.
        current_slot = schedule.build_slot(slot.vehicle, slot.driver, slot.starts_at, slot.ends_at)
        for trip in extract_valid_trips(list(chain.from_iterable(batch_parts)), current_slot, speeds):
            schedule.add_trip(trip)
            trips.append(trip)
    return trips


def pool_batch(batch: Sequence[Demand], lookahead: Sequence[Demand], schedule: FleetSchedule) -> None:
    """Solve `batch` repeatedly, because each pass omits the demands that exceed a trip's passenger total."""
    problem = schedule.problem
    while batch:
        driver_by_vehicle = schedule.assign_drivers(problem.vehicles, problem.drivers, *compute_service_period(batch))
        trips = solve_pass(batch=batch, lookahead=lookahead, driver_by_vehicle=driver_by_vehicle, schedule=schedule)
        if not trips:
            return
        batch, lookahead = exclude_served_demands(batch, trips), exclude_served_demands(lookahead, trips)


def pool_remaining_demands(demands: Sequence[Demand], schedule: FleetSchedule) -> None:
    """Retry each demand with the vehicles and drivers that are free for it, which its batch may not have paired."""
    while demands:
        demand = demands[0]
        driver_by_vehicle = schedule.assign_drivers(
            schedule.list_free_vehicles(demand), schedule.list_free_drivers(demand), *compute_service_period([demand])
        )
        batch = [item for item in demands[:BATCH_SIZE] if item.earliest_pickup_at <= demand.latest_dropoff_at]
        trips = solve_pass(batch=batch, lookahead=[], driver_by_vehicle=driver_by_vehicle, schedule=schedule)
        demands = exclude_served_demands(demands, trips) if trips else demands[1:]


def pool_requests(problem: PoolingProblem, report_progress: Callable[[float], None]) -> list[PooledTrip]:
    """Return trips that can all be created together. `report_progress` receives the finished ratio, from 0 to 1."""
    schedule = FleetSchedule(problem)
    pending_demands = demands = list_demands(problem)
    while pending_demands:
        batch_ends_at = pending_demands[0].earliest_pickup_at + MAX_BATCH_DURATION
        batch = [demand for demand in pending_demands[:BATCH_SIZE] if demand.earliest_pickup_at < batch_ends_at]
        later_demands = pending_demands[len(batch) :]
        pool_batch(batch, later_demands[:LOOKAHEAD_SIZE], schedule)
        pending_demands = exclude_served_demands(later_demands, schedule.trips)
        report_progress(1 - len(pending_demands) / len(problem.commute_requests))
    pool_remaining_demands(exclude_served_demands(demands, schedule.trips), schedule)
    return assign_smaller_vehicles(schedule.trips, problem)
