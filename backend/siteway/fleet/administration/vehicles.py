from collections.abc import Sequence
from copy import copy
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from siteway.core.roles import Role
from siteway.core.saving import assign_fields, save_unique
from siteway.core.topics import Topic
from siteway.fleet.models import Reservation, ReservationKind, Vehicle
from siteway.fleet.planned_work import (
    ASSIGNMENT_TOPICS,
    notify_vehicle_unusable,
    select_planners_and_drivers,
)
from siteway.locations.selectors import get_chosen_hub
from siteway.locations.services import validate_hub_choice
from siteway.notifications.audiences import select_role
from siteway.notifications.events import publish_change


class VehicleChange(NamedTuple):
    vehicle: Vehicle
    # None for a new vehicle.
    previous: Vehicle | None

    def is_work_affected(self, reservation: Reservation) -> bool:
        if self.previous is None:
            return False
        if not self.vehicle.is_active:
            return self.previous.is_active
        if reservation.kind == ReservationKind.TRIP:
            is_reduced = self.vehicle.seat_count < self.previous.seat_count
            is_exceeded = reservation.required_seat_count > self.vehicle.seat_count and not reservation.is_running
        else:
            is_reduced = self.vehicle.payload_kg < self.previous.payload_kg
            is_exceeded = reservation.required_payload_kg > self.vehicle.payload_kg
        return is_reduced and is_exceeded


def validate_vehicle(vehicle: Vehicle, previous: Vehicle | None) -> None:
    validate_hub_choice(vehicle.hub, previous_hub_id=previous.hub_id if previous else None)


def save_vehicle(vehicle: Vehicle, previous: Vehicle | None) -> None:
    vehicle.hub = get_chosen_hub(vehicle.hub_id)
    validate_vehicle(vehicle, previous)
    save_unique(vehicle, {"vehicle_plate_unique": "plate"})
    announce_vehicle_changes([VehicleChange(vehicle, previous)])


def create_vehicle(*, record_id: UUID, **values: Any) -> None:
    save_vehicle(Vehicle(id=record_id, **values), previous=None)


@transaction.atomic
def update_vehicle(*, vehicle_id: UUID, changes: dict[str, Any]) -> None:
    previous = get_object_or_404(Vehicle.objects.select_for_update(no_key=True), id=vehicle_id)
    vehicle = copy(previous)
    assign_fields(vehicle, changes)
    save_vehicle(vehicle, previous)


def list_affected_work(changes: Sequence[VehicleChange]) -> list[Reservation]:
    change_by_vehicle_id = {change.vehicle.id: change for change in changes if change.previous}
    reservations = Reservation.objects.filter(vehicle_id__in=change_by_vehicle_id).select_related("vehicle")
    return [
        reservation
        for reservation in reservations.order_by("starts_at")
        if change_by_vehicle_id[reservation.vehicle_id].is_work_affected(reservation)
    ]


def announce_vehicle_changes(changes: Sequence[VehicleChange]) -> None:
    reservations = list_affected_work(changes)
    for reservation in reservations:
        if reservation.vehicle.is_active:
            notify_capacity_reduced(reservation)
        else:
            title = f"{reservation.vehicle.plate} has left the fleet"
            notify_vehicle_unusable(reservation, title=title, cause="An administrator deactivated it")
    audience = select_role(Role.ADMINISTRATOR) | select_role(Role.PLANNER) | select_planners_and_drivers(reservations)
    publish_change(topics=[Topic.VEHICLES, *ASSIGNMENT_TOPICS], audience=audience)
    publish_change(
        topics=[Topic.VEHICLES, Topic.INSPECTIONS, Topic.CAMPAIGNS],
        audience=select_role(Role.INSPECTOR) | select_role(Role.CAMPAIGN_OWNER),
    )


def notify_capacity_reduced(reservation: Reservation) -> None:
    vehicle = reservation.vehicle
    if reservation.kind == ReservationKind.TRIP:
        title = f"{vehicle.plate} has fewer seats"
        cause = f"It now seats {vehicle.seat_count}"
    else:
        title = f"{vehicle.plate} has a lower payload"
        cause = f"It now carries {vehicle.payload_kg:,} kg"
    notify_vehicle_unusable(reservation, title=title, cause=cause)
