"""Tells people when a change to a vehicle, a driver or a location affects their trips and journeys."""

from collections.abc import Sequence

from django.db.models import Q

from siteway.core.company_time import format_date_time
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.fleet.models import Reservation, ReservationKind
from siteway.notifications.audiences import select_hub_planners, select_users
from siteway.notifications.models import NotificationTarget
from siteway.notifications.services import notify_users

# The data that depends on whether a vehicle or a driver may be given work.
ASSIGNMENT_TOPICS = [Topic.AVAILABILITY, Topic.TRIPS, Topic.JOURNEYS]


def describe_work(reservation: Reservation) -> str:
    """Format as "trip T-2318 (Sat 9 Jan, 07:30)"."""
    return f"{reservation.kind} {reservation.reference} ({format_date_time(reservation.starts_at)})"


def select_planners_and_drivers(reservations: Sequence[Reservation]) -> Q:
    audience = select_users(Role.DRIVER, *{reservation.driver_id for reservation in reservations})
    for hub_id in {reservation.hub_id for reservation in reservations}:
        audience |= select_hub_planners(hub_id)
    return audience


def notify_planners(reservation: Reservation, *, title: str, body: str) -> None:
    is_trip = reservation.kind == ReservationKind.TRIP
    notify_users(
        audience=select_hub_planners(reservation.hub_id),
        title=title,
        body=body,
        target=NotificationTarget.PLANNER_TRIP if is_trip else NotificationTarget.PLANNER_JOURNEY,
        target_id=reservation.id,
        is_emailed=True,
    )


def notify_driver(reservation: Reservation, *, title: str, body: str) -> None:
    is_trip = reservation.kind == ReservationKind.TRIP
    notify_users(
        audience=select_users(Role.DRIVER, reservation.driver_id),
        title=title,
        body=body,
        target=NotificationTarget.DRIVER_TRIP if is_trip else NotificationTarget.DRIVER_JOURNEY,
        target_id=reservation.id,
        is_emailed=True,
    )


def notify_vehicle_unusable(reservation: Reservation, *, title: str, cause: str) -> None:
    work_label = describe_work(reservation)
    notify_planners(reservation, title=title, body=f"{cause}, so {work_label} needs another vehicle.")
    notify_driver(
        reservation, title=title, body=f"{cause}. Do not drive it for {work_label}. Your planner has been told."
    )
