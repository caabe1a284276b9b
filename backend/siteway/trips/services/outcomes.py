"""A driver marks passengers. The calls come from an outbox, so they can be repeated or late."""

from datetime import datetime
from uuid import UUID

from django.db import models, transaction
from django.shortcuts import get_object_or_404

from siteway.accounts.models import User
from siteway.commute_requests.models import RequestStatus
from siteway.commute_requests.services import lock_requests, set_request_status
from siteway.core.company_time import clamp_to_now, format_time
from siteway.core.errors import RuleViolationError
from siteway.trips.messages import notify_passenger_no_show
from siteway.trips.models import PassengerOutcome, TripPassenger, TripStatus
from siteway.trips.services.events import publish_progress_change
from siteway.trips.services.locking import lock_trip, validate_trip_accepts_driver_actions
from siteway.trips.services.punctuality import refresh_pickup_punctuality
from siteway.trips.services.route import refresh_route


class DriverOutcome(models.TextChoices):
    """The values of PassengerOutcome that a driver records."""

    PICKED_UP = "picked_up"
    DROPPED = "dropped"
    NO_SHOW = "no_show"


REQUEST_STATUS_BY_OUTCOME: dict[str, RequestStatus] = {
    DriverOutcome.PICKED_UP: RequestStatus.IN_PROGRESS,
    DriverOutcome.DROPPED: RequestStatus.COMPLETED,
    DriverOutcome.NO_SHOW: RequestStatus.NO_SHOW,
}


@transaction.atomic
def record_outcome(
    *, trip_id: UUID, driver: User, request_id: UUID, outcome: str, occurred_at: datetime | None = None
) -> None:
    trip = lock_trip(trip_id, scope=driver.trips.all())
    passenger = get_object_or_404(
        trip.passengers.select_related("pickup_stop", "dropoff_stop"), commute_request_id=request_id
    )
    [passenger.commute_request] = lock_requests([request_id])
    outcome_at = clamp_to_now(occurred_at)
    is_repeated = occurred_at is not None and not store_report(passenger, outcome, reported_at=occurred_at)
    if is_repeated or is_superseded(passenger, outcome, outcome_at):
        return
    validate_trip_accepts_driver_actions(trip)
    validate_outcome(passenger, outcome, outcome_at)

    passenger.outcome = outcome
    passenger.outcome_at = outcome_at
    if outcome != DriverOutcome.DROPPED:
        passenger.picked_up_at = outcome_at if outcome == DriverOutcome.PICKED_UP else None
    if trip.status == TripStatus.IN_PROGRESS or is_late_delivery(passenger):
        passenger.is_current = True
        set_request_status([passenger.commute_request], REQUEST_STATUS_BY_OUTCOME[outcome], occurred_at=outcome_at)
        if outcome == DriverOutcome.NO_SHOW:
            notify_passenger_no_show(passenger)
    passenger.save()
    refresh_pickup_punctuality([passenger.commute_request])
    refresh_route(trip)
    publish_progress_change(trip)


def store_report(passenger: TripPassenger, outcome: str, *, reported_at: datetime) -> bool:
    """Return False if the same report is already stored."""
    _, is_created = passenger.reports.get_or_create(outcome=outcome, reported_at=reported_at)
    return is_created


def is_superseded(passenger: TripPassenger, outcome: str, outcome_at: datetime) -> bool:
    """Return whether `outcome` already took effect, or a cancellation or a later outcome replaced it."""
    if passenger.outcome in (outcome, PassengerOutcome.CANCELLED):
        return True
    if outcome == DriverOutcome.DROPPED:
        return False
    if outcome == DriverOutcome.PICKED_UP and passenger.outcome == PassengerOutcome.DROPPED:
        return True
    return passenger.outcome_at is not None and outcome_at < passenger.outcome_at


def validate_outcome(passenger: TripPassenger, outcome: str, outcome_at: datetime) -> None:
    name = passenger.commute_request.requestor.name
    stop = passenger.dropoff_stop if outcome == DriverOutcome.DROPPED else passenger.pickup_stop
    if passenger.outcome == PassengerOutcome.DROPPED:
        raise RuleViolationError("passenger_already_dropped", f"{name} has already been dropped off.")
    if stop.arrived_at is None:
        raise RuleViolationError("stop_not_reached", f"Mark your arrival at {stop.location.name} first.")
    if outcome == DriverOutcome.DROPPED and passenger.outcome != PassengerOutcome.PICKED_UP:
        raise RuleViolationError("passenger_not_on_board", f"Mark {name} as picked up first.")
    if outcome == DriverOutcome.NO_SHOW and outcome_at < stop.planned_at:
        message = f"Wait until {format_time(stop.planned_at)} before you mark {name} as a no-show."
        raise RuleViolationError("no_show_too_early", message)


def is_late_delivery(passenger: TripPassenger) -> bool:
    """After a planner's close only a drop-off changes the request, and only if no other trip has taken it."""
    other_passengers = passenger.commute_request.trip_passengers.filter(is_current=True).exclude(id=passenger.id)
    return passenger.outcome == PassengerOutcome.DROPPED and not other_passengers.exists()
