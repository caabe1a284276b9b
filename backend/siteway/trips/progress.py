"""Derives how far a trip has come, and whether it needs a planner's attention."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from django.db import models
from django.utils import timezone

from siteway.fleet.assignment import find_assignment_error
from siteway.tracking.constants import MAX_POSITION_AGE
from siteway.trips.constants import LATENESS_TOLERANCE
from siteway.trips.models import OPEN_TRIP_STATUSES, Trip, TripStatus, TripStop


class AttentionReason(models.TextChoices):
    """In descending order of severity."""

    REASSIGN = "reassign"
    NOT_STARTED = "not_started"
    LOCATION_DELAYED = "location_delayed"
    LATE = "late"


@dataclass(frozen=True, kw_only=True)
class RouteSummary:
    origin_name: str
    destination_name: str
    stop_count: int
    reached_stop_count: int
    next_stop: TripStop | None
    delay_minutes: int


def find_last_reached_stop(stops: Sequence[TripStop]) -> TripStop | None:
    return next((stop for stop in reversed(stops) if stop.arrived_at), None)


def list_remaining_stops(stops: Sequence[TripStop]) -> list[TripStop]:
    last_reached_stop = find_last_reached_stop(stops)
    last_sequence = last_reached_stop.sequence if last_reached_stop else 0
    return [stop for stop in stops if stop.sequence > last_sequence and not stop.is_skipped]


def find_next_stop(trip: Trip, stops: Sequence[TripStop]) -> TripStop | None:
    if trip.status != TripStatus.IN_PROGRESS:
        return None
    return next(iter(list_remaining_stops(stops)), None)


def compute_delay(next_stop: TripStop | None) -> timedelta:
    """An estimate in the past is outdated, because the vehicle has still not arrived."""
    if next_stop is None:
        return timedelta(0)
    now = timezone.now()
    arrives_at = max(next_stop.estimated_arrival_at or now, now)
    return max(arrives_at - next_stop.planned_at, timedelta(0))


def summarize_route(trip: Trip) -> RouteSummary:
    stops = list(trip.stops.all())
    used_stops = [stop for stop in stops if not stop.is_skipped]
    next_stop = find_next_stop(trip, stops)
    return RouteSummary(
        origin_name=stops[0].location.name,
        destination_name=stops[-1].location.name,
        stop_count=len(used_stops),
        reached_stop_count=sum(stop.arrived_at is not None for stop in used_stops),
        next_stop=next_stop,
        delay_minutes=round(compute_delay(next_stop) / timedelta(minutes=1)),
    )


def find_reassignment_reason(trip: Trip) -> str | None:
    if trip.status not in OPEN_TRIP_STATUSES:
        return None
    # A running trip cannot change its vehicle, so its seats are not checked.
    passenger_count = trip.passenger_count if trip.status == TripStatus.ASSIGNED else 0
    error = find_assignment_error(trip.vehicle, trip.driver, passenger_count=passenger_count)
    return error.message if error else None


def is_location_delayed(trip: Trip) -> bool:
    last_seen_at = trip.position_recorded_at or trip.started_at
    if trip.status != TripStatus.IN_PROGRESS or last_seen_at is None:
        return False
    return timezone.now() - last_seen_at > MAX_POSITION_AGE


def list_attention_reasons(trip: Trip) -> list[AttentionReason]:
    next_stop = find_next_stop(trip, list(trip.stops.all()))
    is_present_by_reason = {
        AttentionReason.REASSIGN: find_reassignment_reason(trip) is not None,
        AttentionReason.NOT_STARTED: trip.status == TripStatus.ASSIGNED and trip.planned_start_at < timezone.now(),
        AttentionReason.LOCATION_DELAYED: is_location_delayed(trip),
        AttentionReason.LATE: compute_delay(next_stop) > LATENESS_TOLERANCE,
    }
    return [reason for reason in AttentionReason if is_present_by_reason[reason]]
