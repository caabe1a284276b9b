"""Whether a vehicle and a driver may be given work. Trips and journeys share these rules."""

from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q

from siteway.accounts.models import User
from siteway.core.errors import RuleViolationError
from siteway.core.roles import Role
from siteway.fleet.models import Reservation, Vehicle


def select_capacity_exceeded(*, seat_count: int | F | None = None, payload_kg: int | F | None = None) -> Q:
    """Filter reservations to those that exceed either given limit. With no limit, the filter is empty."""
    condition = Q()
    if seat_count is not None:
        # A running trip cannot change its vehicle.
        condition |= Q(required_seat_count__gt=seat_count, is_running=False)
    if payload_kg is not None:
        condition |= Q(required_payload_kg__gt=payload_kg)
    return condition


def select_reassignment_required() -> Q:
    """The filter equivalent of find_assignment_error, for trips, journeys and their reservations."""
    is_exceeded = select_capacity_exceeded(seat_count=F("vehicle__seat_count"), payload_kg=F("vehicle__payload_kg"))
    return (
        Q(vehicle__is_out_of_service=True)
        | Q(vehicle__is_active=False)
        | Q(driver__is_active=False)
        | ~Q(driver__roles__contains=[Role.DRIVER])
        | Q(Exists(Reservation.objects.filter(is_exceeded, id=OuterRef("id"))))
    )


def find_assignment_error(
    vehicle: Vehicle, driver: User, *, passenger_count: int = 0, weight_kg: int = 0
) -> RuleViolationError | None:
    if vehicle.is_out_of_service:
        return RuleViolationError("vehicle_out_of_service", f"{vehicle.plate} is out of service.", field="vehicle_id")
    if not vehicle.is_active:
        return RuleViolationError(
            "vehicle_unavailable", f"{vehicle.plate} is no longer in the fleet.", field="vehicle_id"
        )
    if not driver.can_act_as(Role.DRIVER):
        return RuleViolationError("driver_unavailable", "The driver is no longer available.", field="driver_id")
    if passenger_count > vehicle.seat_count:
        message = f"{vehicle.plate} now seats {vehicle.seat_count}, and this trip needs {passenger_count}."
        return RuleViolationError("seat_count_exceeded", message, field="vehicle_id")
    if weight_kg > vehicle.payload_kg:
        message = f"{vehicle.plate} now carries {vehicle.payload_kg:,} kg, and one load weighs {weight_kg:,} kg."
        return RuleViolationError("payload_exceeded", message, field="vehicle_id")
    return None


def validate_assignment(vehicle: Vehicle, driver: User, *, passenger_count: int = 0) -> None:
    if error := find_assignment_error(vehicle, driver, passenger_count=passenger_count):
        raise error


def lock_vehicle(vehicle_id: UUID) -> Vehicle:
    vehicle = Vehicle.objects.select_for_update(no_key=True).filter(id=vehicle_id).first()
    if vehicle is None:
        raise RuleViolationError("vehicle_unavailable", "Choose a vehicle from the list.", field="vehicle_id")
    return vehicle


def lock_vehicle_and_driver(*, vehicle_id: UUID, driver_id: UUID) -> tuple[Vehicle, User]:
    """Lock both rows, always in this order. Concurrent inserts under an exclusion constraint deadlock without it."""
    vehicle = lock_vehicle(vehicle_id)
    driver = User.objects.select_for_update(no_key=True).filter(id=driver_id).first()
    if driver is None:
        raise RuleViolationError("driver_unavailable", "Choose a driver from the list.", field="driver_id")
    return vehicle, driver
