"""Whether a vehicle and a driver may be given work. Trips and journeys share these rules."""

from uuid import UUID

from django.db.models import Q

from siteway.accounts.models import User
from siteway.core.errors import RuleViolationError
from siteway.core.roles import Role
from siteway.fleet.models import Vehicle

# The filter equivalent of find_assignment_error, for a model with `vehicle` and `driver` foreign keys.
REASSIGNMENT_REQUIRED = (
    Q(vehicle__is_out_of_service=True)
    | Q(vehicle__is_active=False)
    | Q(driver__is_active=False)
    | ~Q(driver__roles__contains=[Role.DRIVER])
)


def find_assignment_error(vehicle: Vehicle, driver: User) -> RuleViolationError | None:
    if vehicle.is_out_of_service:
        return RuleViolationError("vehicle_out_of_service", f"{vehicle.plate} is out of service.", field="vehicle_id")
    if not vehicle.is_active:
        return RuleViolationError(
            "vehicle_unavailable", f"{vehicle.plate} is no longer in the fleet.", field="vehicle_id"
        )
    if not driver.can_act_as(Role.DRIVER):
        return RuleViolationError("driver_unavailable", "The driver is no longer available.", field="driver_id")
    return None


def validate_assignment(vehicle: Vehicle, driver: User) -> None:
    if error := find_assignment_error(vehicle, driver):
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
