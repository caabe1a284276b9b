from siteway.core.topics import Topic
from siteway.fleet.models import Vehicle
from siteway.fleet.planned_work import ASSIGNMENT_TOPICS, notify_vehicle_unusable, select_planners_and_drivers
from siteway.notifications.audiences import select_hub_planners
from siteway.notifications.events import publish_change


def set_out_of_service(*, vehicle: Vehicle, is_out_of_service: bool) -> None:
    """Update `vehicle`, which the caller has locked with lock_vehicle, and tell those whose work depends on it."""
    if vehicle.is_out_of_service == is_out_of_service:
        return
    vehicle.is_out_of_service = is_out_of_service
    vehicle.save(update_fields=["is_out_of_service"])

    reservations = list(vehicle.reservations.order_by("starts_at"))
    if is_out_of_service:
        for reservation in reservations:
            notify_vehicle_unusable(
                reservation, title=f"{vehicle.plate} is out of service", cause="It failed an inspection"
            )
    publish_change(
        topics=[Topic.VEHICLES, *ASSIGNMENT_TOPICS],
        audience=select_hub_planners(vehicle.hub_id) | select_planners_and_drivers(reservations),
    )
