from uuid import UUID

from django.db import transaction
from django.db.models import Q

from siteway.core.company_time import format_date_time
from siteway.core.errors import RuleViolationError
from siteway.fleet.assignment import lock_vehicle_and_driver, validate_assignment
from siteway.fleet.models import RUNNING_TRIP, Reservation


@transaction.atomic
def save_reservation(reservation: Reservation) -> None:
    """Insert `reservation`, or replace the one with its id, if its vehicle and driver are usable and free."""
    reservation.vehicle, reservation.driver = lock_vehicle_and_driver(
        vehicle_id=reservation.vehicle_id, driver_id=reservation.driver_id
    )
    validate_assignment(reservation.vehicle, reservation.driver)
    validate_no_overlap(reservation)
    reservation.save()


def validate_no_overlap(reservation: Reservation) -> None:
    overlapping = (
        Reservation.objects.filter(starts_at__lt=reservation.ends_at, ends_at__gt=reservation.starts_at)
        .exclude(id=reservation.id)
        .order_by("-ends_at")
    )
    if conflict := overlapping.filter(vehicle=reservation.vehicle).first():
        message = f"{reservation.vehicle.plate} is busy until {format_date_time(conflict.ends_at)}."
        raise RuleViolationError("vehicle_busy", f"{message} Choose another vehicle or time.", field="vehicle_id")
    if conflict := overlapping.filter(driver=reservation.driver).first():
        message = f"{reservation.driver.name} is busy until {format_date_time(conflict.ends_at)}."
        raise RuleViolationError("driver_busy", f"{message} Choose another driver or time.", field="driver_id")


@transaction.atomic
def activate_trip_reservation(trip_id: UUID) -> None:
    """Recheck the vehicle and the driver under their row locks, and mark them as running the trip."""
    reservation = Reservation.objects.get(id=trip_id)
    vehicle, driver = lock_vehicle_and_driver(vehicle_id=reservation.vehicle_id, driver_id=reservation.driver_id)
    validate_assignment(vehicle, driver, passenger_count=reservation.required_seat_count)
    running_trips = Reservation.objects.filter(RUNNING_TRIP & ~Q(id=trip_id))
    if running_trip := running_trips.filter(driver=driver).first():
        raise RuleViolationError(
            "driver_on_another_trip", f"Close trip {running_trip.reference} before you start this one."
        )
    if running_trips.filter(vehicle=vehicle).exists():
        raise RuleViolationError("vehicle_on_another_trip", f"{vehicle.plate} is still on another trip.")
    mark_reservation_running(trip_id)


def mark_reservation_running(reservation_id: UUID) -> None:
    Reservation.objects.filter(id=reservation_id).update(is_running=True)


def release_reservation(reservation_id: UUID) -> None:
    Reservation.objects.filter(id=reservation_id).delete()
