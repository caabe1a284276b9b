from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from django.utils import timezone

from dev.seed.company import Company
from dev.seed.rides import current_data
from dev.seed.rides.current_data import RequestRow, TripRow
from dev.seed.rides.records import RideRecords, SeededTrip
from siteway.accounts.models import User
from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.tasks import alert_on_unassigned_requests
from siteway.core.company_time import get_day_end
from siteway.fleet.reservations import activate_trip_reservation, save_reservation
from siteway.notifications.models import Notification
from siteway.tracking.filters import PositionSample
from siteway.tracking.services import store_positions
from siteway.trips import messages
from siteway.trips.services.planning import build_reservation
from siteway.trips.services.positions import save_latest_position
from siteway.trips.services.route import refresh_route

ROUNDING_STEP_S = 5 * 60
SAMPLE_INTERVAL = timedelta(seconds=15)


@dataclass
class CurrentWorkBuilder:
    company: Company
    records: RideRecords
    employees: Iterator[User]
    base_at: datetime

    def add_request(self, row: RequestRow, base_at: datetime | None = None) -> CommuteRequest:
        return self.records.add_request(
            requestor=self.company.user_by_login[row.login] if row.login else next(self.employees),
            pickup_location=self.company.location_by_name[row.pickup_name],
            dropoff_location=self.company.location_by_name[row.dropoff_name],
            pickup_at=(base_at or self.base_at) + timedelta(minutes=row.minutes),
            passenger_count=row.passenger_count,
            note=row.note,
        )

    def add_trip(self, row: TripRow) -> SeededTrip:
        return self.records.add_trip(
            [self.add_request(request_row) for request_row in row.requests],
            vehicle=self.company.vehicle_by_plate[row.plate],
            driver=User.objects.get(name=row.driver_name),
        )

    def add_running_trip(self, row: TripRow) -> SeededTrip:
        seeded_trip = self.add_trip(row)
        self.records.start_trip(seeded_trip)
        self.records.serve_stop(seeded_trip, seeded_trip.stops[0], seeded_trip.trip.planned_start_at)
        return seeded_trip


def seed_current_work(company: Company, random: Random) -> None:
    now = timezone.now()
    base_at = datetime.fromtimestamp(round(now.timestamp() / ROUNDING_STEP_S) * ROUNDING_STEP_S, now.tzinfo)
    records = RideRecords(random)
    builder = CurrentWorkBuilder(company, records, iter(company.employees), base_at)
    for request_row in current_data.QUEUE_ROWS:
        builder.add_request(request_row)
    for request_row in current_data.TOMORROW_QUEUE_ROWS:
        builder.add_request(request_row, base_at=get_day_end(timezone.localdate()))
    assigned_trips = [builder.add_trip(row) for row in current_data.ASSIGNED_TRIP_ROWS]
    running_trips = [builder.add_running_trip(row) for row in current_data.RUNNING_TRIP_ROWS]
    records.insert_rows()

    for seeded_trip in [*assigned_trips, *running_trips]:
        passenger_count = sum(passenger.commute_request.passenger_count for passenger in seeded_trip.passengers)
        save_reservation(build_reservation(seeded_trip.trip, passenger_count=passenger_count))
        seed_assignment_notifications(seeded_trip)
    for seeded_trip in running_trips:
        activate_trip_reservation(seeded_trip.trip.id)
        seed_positions(seeded_trip)
        for passenger in seeded_trip.passengers:
            messages.notify_passenger_trip_started(passenger)
    alert_on_unassigned_requests()


def seed_assignment_notifications(seeded_trip: SeededTrip) -> None:
    messages.notify_driver_assigned(seeded_trip.trip)
    for passenger in seeded_trip.passengers:
        messages.notify_passenger_assigned(passenger)
    target_ids = [seeded_trip.trip.id, *(passenger.commute_request_id for passenger in seeded_trip.passengers)]
    Notification.objects.filter(target_id__in=target_ids).update(created_at=seeded_trip.trip.created_at)


def seed_positions(seeded_trip: SeededTrip) -> None:
    """Store a straight track that leaves the first stop on time and ends now, short of the second stop."""
    trip = seeded_trip.trip
    first_stop, second_stop = seeded_trip.stops[:2]
    origin, destination = first_stop.location, second_stop.location
    sample_count = (timezone.now() - first_stop.planned_at) // SAMPLE_INTERVAL + 1
    step_ratio = SAMPLE_INTERVAL / (second_stop.planned_at - first_stop.planned_at)
    samples = [
        PositionSample(
            latitude=origin.latitude + (destination.latitude - origin.latitude) * step_ratio * index,
            longitude=origin.longitude + (destination.longitude - origin.longitude) * step_ratio * index,
            speed_kmh=38 + index % 15,
            recorded_at=first_stop.planned_at + SAMPLE_INTERVAL * index,
        )
        for index in range(sample_count)
    ]
    if latest_position := store_positions(trip_id=trip.id, vehicle_id=trip.vehicle_id, samples=samples):
        save_latest_position(trip, latest_position)
        refresh_route(trip)
