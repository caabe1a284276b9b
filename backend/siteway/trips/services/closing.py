from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from django.db import transaction

from siteway.accounts.models import User
from siteway.commute_requests.services import return_requests_to_queue
from siteway.core.company_time import clamp_to_now
from siteway.core.errors import RuleViolationError
from siteway.fleet.reservations import release_reservation
from siteway.tracking.models import VehiclePosition
from siteway.tracking.selectors import compute_tracked_ratio, count_overspeed_samples
from siteway.trips import messages
from siteway.trips.models import UNDELIVERED_OUTCOMES, PassengerOutcome, ScoreBreakdown, Trip, TripPassenger, TripStatus
from siteway.trips.plans import count_passengers
from siteway.trips.scoring import SPEED_LIMIT_KMH, compute_score_components
from siteway.trips.selectors.trips import is_trip_driver, list_visible_trips
from siteway.trips.services.events import publish_reservation_change, select_trip_audience
from siteway.trips.services.locking import build_status_error, lock_current_passengers, lock_trip
from siteway.trips.services.punctuality import refresh_pickup_punctuality


@transaction.atomic
def close_trip(*, trip_id: UUID, user: User, reason: str = "", occurred_at: datetime | None = None) -> None:
    """Close and score a running trip. `user` is its driver or a planner of its hub."""
    trip = lock_trip(trip_id, scope=list_visible_trips(user))
    if trip.status == TripStatus.CLOSED:
        return
    if trip.started_at is None:
        raise build_status_error(trip)
    is_driver = is_trip_driver(user, trip)
    undelivered_passengers = [item for item in lock_current_passengers(trip) if item.outcome in UNDELIVERED_OUTCOMES]
    validate_reason(reason, is_driver=is_driver, has_undelivered_passengers=bool(undelivered_passengers))
    audience = select_trip_audience(trip)

    trip.status = TripStatus.CLOSED
    trip.closed_at = max(clamp_to_now(occurred_at), trip.started_at)
    trip.closed_by = user
    trip.end_reason = reason
    tracked_ratio = compute_tracked_ratio(trip_id=trip.id, starts_at=trip.started_at, ends_at=trip.closed_at)
    trip.score = save_score_breakdown(trip, undelivered_passengers, tracked_ratio)
    trip.position_latitude = trip.position_longitude = trip.position_speed_kmh = trip.position_recorded_at = None
    trip.save()
    trip.stops.update(estimated_arrival_at=None)
    release_reservation(trip.id)
    release_passengers(undelivered_passengers, reason="The trip ended before your drop-off.")

    if not is_driver:
        messages.notify_driver_trip_closed(trip, planner=user)
    elif undelivered_passengers:
        messages.notify_planners_requests_undelivered(trip, len(undelivered_passengers))
    publish_reservation_change(audience)


def validate_reason(reason: str, *, is_driver: bool, has_undelivered_passengers: bool) -> None:
    if reason:
        return
    if not is_driver:
        raise RuleViolationError("reason_required", "Give a reason for closing this trip.", field="reason")
    if has_undelivered_passengers:
        message = "Not everyone has been dropped off. Give a reason for closing the trip."
        raise RuleViolationError("reason_required", message, field="reason")


def save_score_breakdown(trip: Trip, passengers: Sequence[TripPassenger], tracked_ratio: float) -> int:
    """Store the breakdown and return the score."""
    unmarked_requests = [item.commute_request for item in passengers if item.outcome == PassengerOutcome.PENDING]
    used_stops = trip.stops.filter(is_skipped=False)
    components = compute_score_components(
        arrival_offsets=[stop.arrived_at - stop.planned_at for stop in used_stops if stop.arrived_at],
        overspeed_sample_count=count_overspeed_samples(trip_id=trip.id, speed_limit_kmh=SPEED_LIMIT_KMH),
        unmarked_passenger_count=count_passengers(unmarked_requests),
    )
    positions = VehiclePosition.objects.filter(trip_id=trip.id, speed_kmh__isnull=False)
    fastest_position = positions.order_by("-speed_kmh", "recorded_at").first()
    ScoreBreakdown.objects.create(
        trip=trip,
        max_speed_kmh=fastest_position.speed_kmh if fastest_position else None,
        max_speed_at=fastest_position.recorded_at if fastest_position else None,
        tracked_ratio=tracked_ratio,
        **asdict(components),
    )
    return components.score


def release_passengers(passengers: Sequence[TripPassenger], *, reason: str) -> None:
    """Return the locked requests of `passengers` to the queue, and keep the rows as the trip's record."""
    TripPassenger.objects.filter(id__in=[passenger.id for passenger in passengers]).update(is_current=False)
    commute_requests = [passenger.commute_request for passenger in passengers]
    refresh_pickup_punctuality(commute_requests)
    return_requests_to_queue(commute_requests, reason=reason)
