from siteway.core.company_time import format_date_time
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.fleet.models import Reservation, ReservationKind, Vehicle
from siteway.notifications.audiences import select_hub_planners, select_users
from siteway.notifications.events import publish_change
from siteway.notifications.models import NotificationTarget
from siteway.notifications.services import notify_users


def set_out_of_service(*, vehicle: Vehicle, is_out_of_service: bool) -> None:
    """Update `vehicle`, which the caller has locked with lock_vehicle, and tell those whose work depends on it."""
    if vehicle.is_out_of_service == is_out_of_service:
        return
    vehicle.is_out_of_service = is_out_of_service
    vehicle.save(update_fields=["is_out_of_service"])

    audience = select_hub_planners(vehicle.hub_id)
    for reservation in vehicle.reservations.order_by("starts_at"):
        audience |= select_hub_planners(reservation.hub_id) | select_users(Role.DRIVER, reservation.driver_id)
        if is_out_of_service:
            notify_out_of_service(reservation)
    publish_change(topics=[Topic.VEHICLES, Topic.AVAILABILITY, Topic.TRIPS, Topic.JOURNEYS], audience=audience)


def notify_out_of_service(reservation: Reservation) -> None:
    is_trip = reservation.kind == ReservationKind.TRIP
    title = f"{reservation.vehicle.plate} is out of service"
    work_label = f"{reservation.kind} {reservation.reference} ({format_date_time(reservation.starts_at)})"
    notify_users(
        audience=select_hub_planners(reservation.hub_id),
        title=title,
        body=f"It failed an inspection, so {work_label} needs another vehicle.",
        target=NotificationTarget.PLANNER_TRIP if is_trip else NotificationTarget.PLANNER_JOURNEY,
        target_id=reservation.id,
        is_emailed=True,
    )
    notify_users(
        audience=select_users(Role.DRIVER, reservation.driver_id),
        title=title,
        body=f"It failed an inspection. Do not drive it for {work_label}. Your planner has been told.",
        target=NotificationTarget.DRIVER_TRIP if is_trip else NotificationTarget.DRIVER_JOURNEY,
        target_id=reservation.id,
        is_emailed=True,
    )
