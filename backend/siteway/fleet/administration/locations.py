from collections.abc import Sequence
from copy import copy
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from siteway.core.saving import assign_fields
from siteway.core.topics import Topic
from siteway.fleet.models import Reservation
from siteway.fleet.planned_work import describe_work, notify_driver, notify_planners, select_planners_and_drivers
from siteway.locations.models import Location
from siteway.locations.services import save_location
from siteway.notifications.events import publish_change


class LocationChange(NamedTuple):
    location: Location
    previous: Location

    @property
    def is_deactivated(self) -> bool:
        return self.previous.is_active and not self.location.is_active

    @property
    def is_moved(self) -> bool:
        return (self.location.latitude, self.location.longitude) != (self.previous.latitude, self.previous.longitude)


@transaction.atomic
def update_location(*, location_id: UUID, changes: dict[str, Any]) -> None:
    previous = get_object_or_404(Location.objects.select_for_update(no_key=True), id=location_id)
    location = copy(previous)
    assign_fields(location, changes)
    save_location(location, previous)
    announce_location_changes([LocationChange(location, previous)])


def list_affected_work(changes: Sequence[LocationChange]) -> list[tuple[LocationChange, Reservation]]:
    """Pair each move or deactivation in `changes` with each reservation that stops at its location."""
    change_by_id = {change.location.id: change for change in changes if change.is_deactivated or change.is_moved}
    return [
        (change_by_id[location_id], reservation)
        for reservation in Reservation.objects.filter(location_ids__overlap=list(change_by_id)).order_by("starts_at")
        for location_id in change_by_id.keys() & reservation.location_ids
    ]


def announce_location_changes(changes: Sequence[LocationChange]) -> None:
    affected_work = list_affected_work(changes)
    for change, reservation in affected_work:
        if change.is_deactivated:
            notify_location_deactivated(change.location, reservation)
        if change.is_moved:
            notify_location_moved(change.location, reservation)
    audience = select_planners_and_drivers([reservation for _, reservation in affected_work])
    publish_change(topics=[Topic.LOCATIONS, Topic.TRIPS, Topic.JOURNEYS], audience=audience)


def notify_location_deactivated(location: Location, reservation: Reservation) -> None:
    notify_planners(
        reservation,
        title=f"{location.name} is no longer in use",
        body=f"An administrator deactivated it. Check whether {describe_work(reservation)} should still stop there.",
    )


def notify_location_moved(location: Location, reservation: Reservation) -> None:
    title = f"{location.name} has moved on the map"
    work_label = describe_work(reservation)
    notify_planners(reservation, title=title, body=f"Check that the times of {work_label} still work.")
    notify_driver(reservation, title=title, body=f"You stop there on {work_label}. Check the map before you go.")
