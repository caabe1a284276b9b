"""Moves pooled trips to smaller vehicles. While drivers are scarce, the solver sees only the largest ones."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from itertools import pairwise

from siteway.tracking.travel_times import TravelSpeeds
from siteway.trip_suggestions.pooling.problem import BusyPeriod, PooledTrip, PoolingProblem, estimate_leg_duration
from siteway.trip_suggestions.pooling.schedule import build_trip_period
from siteway.trips.plans import count_passengers


def list_transfers(periods: set[BusyPeriod], speeds: TravelSpeeds) -> list[tuple[timedelta, timedelta]]:
    """Return the required and the available time for each empty drive between one vehicle's `periods`."""
    return [
        (estimate_leg_duration(earlier.end_location, later.start_location, speeds), later.starts_at - earlier.ends_at)
        for earlier, later in pairwise(sorted(periods, key=lambda period: period.starts_at))
    ]


def can_move_period(
    period: BusyPeriod, source_periods: set[BusyPeriod], target_periods: set[BusyPeriod], speeds: TravelSpeeds
) -> bool:
    """Return whether both vehicles still reach all their work after the move, with no more empty driving."""
    old_transfers = list_transfers(source_periods, speeds) + list_transfers(target_periods, speeds)
    new_transfers = list_transfers(source_periods - {period}, speeds) + list_transfers(
        target_periods | {period}, speeds
    )
    old_duration = sum((required for required, _ in old_transfers), timedelta(0))
    new_duration = sum((required for required, _ in new_transfers), timedelta(0))
    return new_duration <= old_duration and all(required <= available for required, available in new_transfers)


def assign_smaller_vehicles(trips: Sequence[PooledTrip], problem: PoolingProblem) -> list[PooledTrip]:
    """Give each trip the smallest vehicle that seats it and that can_move_period allows. Drivers and times stay."""
    trip_periods = [build_trip_period(trip) for trip in trips]
    periods_by_vehicle = {vehicle: set(problem.busy_periods_by_id.get(vehicle.id, [])) for vehicle in problem.vehicles}
    for trip, period in zip(trips, trip_periods, strict=True):
        periods_by_vehicle[trip.vehicle].add(period)

    vehicles_by_size = sorted(problem.vehicles, key=lambda vehicle: vehicle.seat_count)
    assigned_trips = []
    for trip, period in zip(trips, trip_periods, strict=True):
        smaller_vehicles = (
            vehicle
            for vehicle in vehicles_by_size
            if count_passengers(trip.commute_requests) <= vehicle.seat_count < trip.vehicle.seat_count
            and can_move_period(period, periods_by_vehicle[trip.vehicle], periods_by_vehicle[vehicle], problem.speeds)
        )
        assigned_vehicle = next(smaller_vehicles, trip.vehicle)
        periods_by_vehicle[trip.vehicle].remove(period)
        periods_by_vehicle[assigned_vehicle].add(period)
        assigned_trips.append(replace(trip, vehicle=assigned_vehicle))
    return assigned_trips
