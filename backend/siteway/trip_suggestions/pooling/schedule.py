"""Pairs vehicles with drivers and finds the periods in which both are free."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from siteway.accounts.models import User
from siteway.core.company_time import round_down_to_minute, round_up_to_minute
from siteway.fleet.models import Vehicle
from siteway.trip_suggestions.pooling.problem import (
    BusyPeriod,
    Demand,
    PooledStop,
    PooledTrip,
    PoolingProblem,
    Slot,
    estimate_leg_duration,
)
from siteway.trips.constants import RESERVATION_MARGIN


def list_gaps(
    busy_periods: Sequence[BusyPeriod], starts_at: datetime, ends_at: datetime
) -> Iterator[tuple[datetime, datetime]]:
    """Yield the parts of [starts_at, ends_at) outside `busy_periods`, which may overlap."""
    overlapping = [period for period in busy_periods if period.starts_at < ends_at and period.ends_at > starts_at]
    gap_starts_at = starts_at
    for period in sorted(overlapping, key=lambda item: item.starts_at):
        if gap_starts_at < period.starts_at:
            yield gap_starts_at, period.starts_at
        gap_starts_at = max(gap_starts_at, period.ends_at)
    if gap_starts_at < ends_at:
        yield gap_starts_at, ends_at


def sum_free_time(busy_periods: Sequence[BusyPeriod], starts_at: datetime, ends_at: datetime) -> timedelta:
    return sum((end - start for start, end in list_gaps(busy_periods, starts_at, ends_at)), timedelta(0))


def build_trip_period(trip: PooledTrip) -> BusyPeriod:
    return BusyPeriod(
        starts_at=trip.stops[0].planned_at,
        ends_at=trip.stops[-1].planned_at + RESERVATION_MARGIN,
        start_location=trip.stops[0].location,
        end_location=trip.stops[-1].location,
    )


class FleetSchedule:
    """The existing reservations and the trips pooled so far."""

    def __init__(self, problem: PoolingProblem) -> None:
        self.problem = problem
        self.trips: list[PooledTrip] = []
        self.periods_by_id: dict[UUID, list[BusyPeriod]] = defaultdict(
            list, {owner_id: list(periods) for owner_id, periods in problem.busy_periods_by_id.items()}
        )

    def add_trip(self, trip: PooledTrip) -> None:
        period = build_trip_period(trip)
        self.trips.append(trip)
        self.periods_by_id[trip.vehicle.id].append(period)
        self.periods_by_id[trip.driver.id].append(period)

    def has_time_for(self, owner_id: UUID, demand: Demand) -> bool:
        """Return whether a direct trip for `demand` fits between the periods of the vehicle or driver `owner_id`."""
        speeds = self.problem.speeds
        origin, destination = demand.commute_request.pickup_location, demand.commute_request.dropoff_location
        reserved_duration = estimate_leg_duration(origin, destination, speeds) + RESERVATION_MARGIN
        pickup_at = demand.earliest_pickup_at
        for period in sorted(self.periods_by_id[owner_id], key=lambda item: item.starts_at):
            transfer_duration = estimate_leg_duration(destination, period.start_location, speeds)
            if pickup_at + reserved_duration + transfer_duration <= period.starts_at:
                break
            pickup_at = max(pickup_at, period.ends_at + estimate_leg_duration(period.end_location, origin, speeds))
        return pickup_at <= demand.latest_pickup_at

    def list_free_vehicles(self, demand: Demand) -> list[Vehicle]:
        return [
            vehicle
            for vehicle in self.problem.vehicles
            if vehicle.seat_count >= demand.commute_request.passenger_count and self.has_time_for(vehicle.id, demand)
        ]

    def list_free_drivers(self, demand: Demand) -> list[User]:
        return [driver for driver in self.problem.drivers if self.has_time_for(driver.id, demand)]

    def list_slots(
        self, driver_by_vehicle: Mapping[Vehicle, User], starts_at: datetime, ends_at: datetime
    ) -> list[Slot]:
        slots = [
            self.build_slot(vehicle, driver, *gap)
            for vehicle, driver in driver_by_vehicle.items()
            for gap in list_gaps(self.list_joint_periods(vehicle, driver), starts_at, ends_at)
        ]
        return [slot for slot in slots if slot.ends_at - slot.starts_at > RESERVATION_MARGIN]

    def list_joint_periods(self, vehicle: Vehicle, driver: User) -> list[BusyPeriod]:
        return self.periods_by_id[vehicle.id] + self.periods_by_id[driver.id]

    def assign_drivers(
        self, vehicles: Sequence[Vehicle], drivers: Sequence[User], starts_at: datetime, ends_at: datetime
    ) -> dict[Vehicle, User]:
        """Give each vehicle one driver. If drivers are scarce, the vehicles with the most free seat time get them."""

        def compute_seat_time(vehicle: Vehicle) -> timedelta:
            return vehicle.seat_count * sum_free_time(self.periods_by_id[vehicle.id], starts_at, ends_at)

        remaining_drivers = list(drivers)
        driver_by_vehicle = {}
        for vehicle in sorted(vehicles, key=compute_seat_time, reverse=True)[: len(drivers)]:
            driver_by_vehicle[vehicle] = self.select_driver(vehicle, remaining_drivers, starts_at, ends_at)
            remaining_drivers.remove(driver_by_vehicle[vehicle])
        return driver_by_vehicle

    def select_driver(self, vehicle: Vehicle, drivers: Sequence[User], starts_at: datetime, ends_at: datetime) -> User:
        """Return the driver who shares the most free time with `vehicle`, and on a tie the most similar schedule."""
        vehicle_periods = set(self.periods_by_id[vehicle.id])

        def rank_driver(driver: User) -> tuple[timedelta, int]:
            joint_free_time = sum_free_time(self.list_joint_periods(vehicle, driver), starts_at, ends_at)
            return -joint_free_time, len(vehicle_periods.symmetric_difference(self.periods_by_id[driver.id]))

        return min(drivers, key=rank_driver)

    def build_slot(self, vehicle: Vehicle, driver: User, starts_at: datetime, ends_at: datetime) -> Slot:
        """Build the slot around a gap. It extends to the adjacent work of `vehicle` and `driver`, if there is any."""
        previous_stops, next_stops = set(), set()
        for periods in (self.periods_by_id[vehicle.id], self.periods_by_id[driver.id]):
            if earlier_periods := [period for period in periods if period.ends_at <= starts_at]:
                period = max(earlier_periods, key=lambda item: item.ends_at)
                released_at = round_up_to_minute(max(period.ends_at, self.problem.starts_at))
                previous_stops.add(PooledStop(location=period.end_location, planned_at=released_at))
            if later_periods := [period for period in periods if period.starts_at >= ends_at]:
                period = min(later_periods, key=lambda item: item.starts_at)
                required_at = round_down_to_minute(period.starts_at)
                next_stops.add(PooledStop(location=period.start_location, planned_at=required_at))
        return Slot(
            vehicle=vehicle,
            driver=driver,
            starts_at=max((stop.planned_at for stop in previous_stops), default=starts_at),
            ends_at=min((stop.planned_at for stop in next_stops), default=ends_at),
            previous_stops=previous_stops,
            next_stops=next_stops,
        )
