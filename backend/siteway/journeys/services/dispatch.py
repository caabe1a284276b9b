"""Sending, reassigning and cancelling. Locks are taken in the order journey, vehicle, driver."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from siteway.accounts.models import User
from siteway.core.errors import RuleViolationError
from siteway.fleet.models import Reservation, ReservationKind
from siteway.fleet.reservations import release_reservation, save_reservation
from siteway.journeys import messages
from siteway.journeys.choices import JourneyStatus
from siteway.journeys.models import Journey
from siteway.journeys.selectors import get_journey_for_update
from siteway.journeys.services.plan_validation import (
    validate_chronological_order,
    validate_locations_are_active,
    validate_payload,
)
from siteway.journeys.services.socket_events import publish_journey_change, publish_reservation_change


@transaction.atomic
def send_journey(*, journey_id: UUID, planner: User) -> None:
    journey = get_journey_for_update(journey_id=journey_id, planner=planner)
    validate_is_not_cancelled(journey)
    if journey.status != JourneyStatus.DRAFT:
        return
    if journey.vehicle_id is None:
        raise RuleViolationError("vehicle_required", "Choose a vehicle before you send.", field="vehicle_id")
    if journey.driver_id is None:
        raise RuleViolationError("driver_required", "Choose a driver before you send.", field="driver_id")
    segments = list(journey.segments.all())
    validate_locations_are_active(segments)
    validate_chronological_order(segments)

    journey.status = JourneyStatus.DISPATCHED
    journey.sent_at = timezone.now()
    save_assignment(journey, vehicle_id=journey.vehicle_id, driver_id=journey.driver_id)
    messages.notify_journey_sent(journey)


@transaction.atomic
def reassign_journey(*, journey_id: UUID, planner: User, vehicle_id: UUID, driver_id: UUID) -> None:
    journey = get_journey_for_update(journey_id=journey_id, planner=planner)
    validate_is_open(journey)
    if (journey.vehicle_id, journey.driver_id) == (vehicle_id, driver_id):
        return

    previous_driver = journey.get_driver()
    save_assignment(journey, vehicle_id=vehicle_id, driver_id=driver_id)
    if previous_driver.id == driver_id:
        messages.notify_vehicle_changed(journey)
    else:
        journey.former_drivers.add(previous_driver)
        messages.notify_driver_changed(journey, former_driver=previous_driver)


@transaction.atomic
def cancel_journey(*, journey_id: UUID, planner: User, reason: str) -> None:
    journey = get_journey_for_update(journey_id=journey_id, planner=planner)
    if journey.status == JourneyStatus.CANCELLED:
        return
    validate_is_open(journey)

    journey.status = JourneyStatus.CANCELLED
    journey.closed_at = timezone.now()
    journey.cancellation_reason = reason
    journey.save()
    release_reservation(journey.id)
    messages.notify_journey_cancelled(journey, planner=planner)
    publish_journey_change(journey)
    publish_reservation_change()


def save_assignment(journey: Journey, *, vehicle_id: UUID, driver_id: UUID) -> None:
    """Reserve the vehicle and the driver for the planned period, and save `journey` with them."""
    segments = list(journey.segments.all())
    reservation = Reservation(
        id=journey.id,
        kind=ReservationKind.JOURNEY,
        reference=journey.reference,
        hub_id=journey.hub_id,
        vehicle_id=vehicle_id,
        driver_id=driver_id,
        starts_at=journey.planned_start_at,
        ends_at=journey.planned_end_at,
        is_running=journey.status == JourneyStatus.IN_PROGRESS,
        location_ids=[segment.origin_id for segment in segments] + [segment.destination_id for segment in segments],
        required_payload_kg=journey.required_payload_kg,
    )
    save_reservation(reservation)
    validate_payload(segments, reservation.vehicle)
    journey.vehicle = reservation.vehicle
    journey.driver = reservation.driver
    journey.save()
    publish_journey_change(journey)
    publish_reservation_change()


def validate_is_not_cancelled(journey: Journey) -> None:
    if journey.status == JourneyStatus.CANCELLED:
        raise RuleViolationError("journey_cancelled", f"{journey.reference} was cancelled.")


def validate_is_open(journey: Journey) -> None:
    validate_is_not_cancelled(journey)
    if journey.status == JourneyStatus.DRAFT:
        raise RuleViolationError("journey_not_sent", f"{journey.reference} is still a draft. Edit or discard it.")
    if journey.status == JourneyStatus.COMPLETED:
        raise RuleViolationError("journey_completed", f"{journey.reference} is already completed.")
