from collections.abc import Sequence
from dataclasses import asdict, dataclass, field
from datetime import date, datetime, timedelta
from random import Random
from typing import TypeVar
from uuid import UUID

from django.utils import timezone

from dev.seed.company import HISTORY_DAY_COUNT, Company
from dev.seed.rides.history_data import CANCELLATION_REASONS, DEMAND_BY_WEEKDAY, RECURRING_RUNS, RecurringRun
from dev.seed.rides.records import BOARDING_TIME, RideRecords, SeededTrip
from siteway.accounts.models import User
from siteway.commute_requests.constants import EXPIRY_DELAY, EXPIRY_REASON
from siteway.commute_requests.models import CommuteRequest, RequestStatus
from siteway.fleet.models import Vehicle, VehicleType
from siteway.trips.models import PassengerOutcome, ScoreBreakdown, TripPassenger, TripStatus
from siteway.trips.plans import count_passengers
from siteway.trips.scoring import compute_score_components

ResourceT = TypeVar("ResourceT", Vehicle, User)

LOGIN_RIDE_PROBABILITY = 0.45
CANCELLATION_PROBABILITY = 0.06
EXPIRY_PROBABILITY = 0.012
NO_SHOW_PROBABILITY = 0.09
TRAFFIC_PROBABILITY = 0.14
OVERSPEED_PROBABILITY = 0.16
PICKUP_INTERVAL = timedelta(minutes=15)
# A run is seeded only if each of its requests has ended by now, even one that expired.
MIN_RUN_AGE = EXPIRY_DELAY + PICKUP_INTERVAL
TURNAROUND_TIME = timedelta(minutes=20)


def seed_history(company: Company, random: Random) -> None:
    history = HistoryBuilder(company, RideRecords(random), random)
    today = timezone.localdate()
    for day_offset in range(-HISTORY_DAY_COUNT, 1):
        history.add_day(today + timedelta(days=day_offset))
    history.records.insert_rows()


@dataclass
class HistoryBuilder:
    company: Company
    records: RideRecords
    random: Random
    free_at_by_resource_id: dict[UUID, datetime] = field(default_factory=dict)

    def draw_boolean(self, probability: float) -> bool:
        return self.random.random() < probability

    def add_day(self, day: date) -> None:
        employees = self.random.sample(self.company.employees, len(self.company.employees))
        for run in RECURRING_RUNS:
            starts_at = timezone.make_aware(datetime.combine(day, run.start_time))
            has_demand = self.draw_boolean(run.weekday_probability * DEMAND_BY_WEEKDAY[day.weekday()])
            if has_demand and starts_at < timezone.now() - MIN_RUN_AGE:
                requestors = [employees.pop() for _ in range(self.random.randint(2, 4))]
                if run.passenger_login and self.draw_boolean(LOGIN_RIDE_PROBABILITY):
                    requestors[-1] = self.company.user_by_login[run.passenger_login]
                self.add_run(run, self.add_requests(run, requestors, starts_at))

    def add_requests(self, run: RecurringRun, requestors: Sequence[User], starts_at: datetime) -> list[CommuteRequest]:
        *pickup_locations, dropoff_location = (self.company.location_by_name[name] for name in run.route)
        return [
            self.records.add_request(
                requestor=requestor,
                pickup_location=pickup_locations[index % len(pickup_locations)],
                dropoff_location=dropoff_location,
                pickup_at=starts_at + index % len(pickup_locations) * PICKUP_INTERVAL,
                passenger_count=self.random.choices([1, 2, 3], weights=[14, 4, 2])[0],
            )
            for index, requestor in enumerate(requestors)
        ]

    def add_run(self, run: RecurringRun, commute_requests: Sequence[CommuteRequest]) -> None:
        for commute_request in commute_requests:
            self.draw_cancellation(commute_request)
        served_requests = [item for item in commute_requests if item.status == RequestStatus.SUBMITTED]
        if not served_requests:
            return
        vehicles = [
            vehicle
            for vehicle in self.list_free_resources(list(self.company.vehicle_by_plate.values()), commute_requests[0])
            if vehicle.type != VehicleType.TRUCK and vehicle.seat_count >= count_passengers(served_requests)
        ]
        vehicle = self.random.choice(vehicles)
        driver = self.company.user_by_login.get(run.driver_login) or self.random.choice(
            self.list_free_resources(self.company.shuttle_drivers, commute_requests[0])
        )
        closed_at = self.drive_trip(self.records.add_trip(served_requests, vehicle=vehicle, driver=driver))
        self.free_at_by_resource_id |= dict.fromkeys([vehicle.id, driver.id], closed_at + TURNAROUND_TIME)

    def draw_cancellation(self, commute_request: CommuteRequest) -> None:
        if self.draw_boolean(CANCELLATION_PROBABILITY):
            cancelled_at = commute_request.created_at + self.records.draw_minutes(10, 60)
            reason = self.random.choice(CANCELLATION_REASONS)
            self.records.set_status(commute_request, RequestStatus.CANCELLED, cancelled_at, reason)
        elif self.draw_boolean(EXPIRY_PROBABILITY):
            expired_at = commute_request.pickup_at + EXPIRY_DELAY
            self.records.set_status(commute_request, RequestStatus.CANCELLED, expired_at, EXPIRY_REASON)
            commute_request.is_unserved = True

    def list_free_resources(self, resources: Sequence[ResourceT], first_request: CommuteRequest) -> list[ResourceT]:
        starts_at = first_request.pickup_at
        return [
            resource
            for resource in resources
            if resource.hub_id == first_request.hub_id
            and self.free_at_by_resource_id.get(resource.id, starts_at) <= starts_at
        ]

    def drive_trip(self, seeded_trip: SeededTrip) -> datetime:
        """Take the trip from Start to Close, and return the time of the close."""
        self.records.start_trip(seeded_trip)
        has_traffic = self.draw_boolean(TRAFFIC_PROBABILITY)
        has_no_show = len(seeded_trip.passengers) > 1 and self.draw_boolean(NO_SHOW_PROBABILITY)
        lateness = self.records.draw_minutes(4, 14) if has_traffic else self.records.draw_minutes(-3, 3)
        for stop in seeded_trip.stops:
            lateness += self.records.draw_minutes(-1.5, 1.5)
            if has_no_show and seeded_trip.passengers[-1].pickup_stop is stop:
                self.mark_no_show(seeded_trip.passengers[-1], stop.planned_at + abs(lateness) + BOARDING_TIME)
            self.records.serve_stop(seeded_trip, stop, stop.planned_at + lateness)
        trip = seeded_trip.trip
        trip.status = TripStatus.CLOSED
        trip.closed_at = trip.planned_end_at + lateness + self.records.draw_minutes(1, 3)
        trip.closed_by = trip.driver
        self.score_trip(seeded_trip)
        return trip.closed_at

    def mark_no_show(self, passenger: TripPassenger, marked_at: datetime) -> None:
        passenger.outcome = PassengerOutcome.NO_SHOW
        passenger.outcome_at = marked_at
        self.records.set_status(passenger.commute_request, RequestStatus.NO_SHOW, marked_at)

    def score_trip(self, seeded_trip: SeededTrip) -> None:
        trip = seeded_trip.trip
        has_overspeed = self.draw_boolean(OVERSPEED_PROBABILITY)
        components = compute_score_components(
            arrival_offsets=[stop.arrived_at - stop.planned_at for stop in seeded_trip.stops if stop.arrived_at],
            overspeed_sample_count=self.random.choice([1, 1, 1, 2, 2, 4]) if has_overspeed else 0,
            unmarked_passenger_count=0,
        )
        trip.score = components.score
        self.records.score_breakdowns.append(
            ScoreBreakdown(
                trip=trip,
                max_speed_kmh=self.random.randint(102, 116) if has_overspeed else self.random.randint(58, 94),
                max_speed_at=trip.planned_start_at + (trip.planned_end_at - trip.planned_start_at) / 2,
                tracked_ratio=min(self.random.randint(90, 110), 100) / 100,
                **asdict(components),
            )
        )
