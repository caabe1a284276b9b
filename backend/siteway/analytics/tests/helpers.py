from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from siteway.commute_requests.models import RequestStatus
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from siteway.trips.models import TripStatus
from siteway.trips.services.driving import record_arrival
from siteway.trips.tests.factories import TripFactory, TripPassengerFactory

# Runs a test on a day of 24, 23 and 25 hours.
parametrize_day_lengths = pytest.mark.parametrize(
    ("previous_day", "day", "next_day"),
    [
        ("2026-06-09", "2026-06-10", "2026-06-11"),
        ("2026-03-28", "2026-03-29", "2026-03-30"),
        ("2026-10-24", "2026-10-25", "2026-10-26"),
    ],
)


def parse_local_time(text):
    return timezone.make_aware(datetime.fromisoformat(text)).astimezone(UTC)


def get_report(client, start_date, end_date, **query):
    response = client.get("/api/v1/analytics", {"start_date": start_date, "end_date": end_date, **query})
    assert response.status_code == 200, response.content
    return response.json()


def get_series(report, field):
    return [figures[field] for figures in report["series"]]


def create_requests(*pickup_times, **values):
    return [CommuteRequestFactory(pickup_at=parse_local_time(time), **values) for time in pickup_times]


def create_scored_trip(start_time, *, score, **values):
    return TripFactory(is_closed=True, planned_start_at=parse_local_time(start_time), score=score, **values)


def create_waiting_passenger(planned_time, **values):
    """Create a passenger of a running trip that has not reached the pickup stop."""
    return TripPassengerFactory(
        trip__status=TripStatus.IN_PROGRESS,
        trip__planned_start_at=parse_local_time(planned_time),
        trip__started_at=parse_local_time(planned_time) - timedelta(minutes=30),
        commute_request__status=RequestStatus.IN_PROGRESS,
        **values,
    )


def record_stop_arrival(stop, *, delay_s):
    arrived_at = stop.planned_at + timedelta(seconds=delay_s)
    record_arrival(trip_id=stop.trip_id, driver=stop.trip.driver, sequence=stop.sequence, occurred_at=arrived_at)


def create_pickup(planned_time, *, delay_s, **values):
    passenger = create_waiting_passenger(planned_time, **values)
    record_stop_arrival(passenger.pickup_stop, delay_s=delay_s)
    return passenger
