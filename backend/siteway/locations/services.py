from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from siteway.core.errors import RuleViolationError
from siteway.core.saving import assign_fields, save_unique
from siteway.locations.models import Hub, Location
from siteway.locations.selectors import get_chosen_hub

FIELD_BY_CONSTRAINT = {"hub_name_unique": "name", "location_name_unique": "name"}


def create_hub(*, record_id: UUID, name: str) -> None:
    save_unique(Hub(id=record_id, name=name), FIELD_BY_CONSTRAINT)


@transaction.atomic
def update_hub(*, hub_id: UUID, changes: dict[str, Any]) -> None:
    hub = get_object_or_404(Hub.objects.select_for_update(no_key=True), id=hub_id)
    assign_fields(hub, changes)
    if not hub.is_active:
        validate_hub_has_no_active_location(hub)
    save_unique(hub, FIELD_BY_CONSTRAINT)


def validate_hub_has_no_active_location(hub: Hub) -> None:
    if hub.locations.filter(is_active=True).exists():
        raise RuleViolationError(
            "hub_has_locations", "This hub still has locations. Move or deactivate them first.", field="is_active"
        )


def validate_hub_choice(hub: Hub | None, *, previous_hub_id: UUID | None) -> None:
    """A record may stay at an inactive hub, but not move to one."""
    if hub and not hub.is_active and hub.id != previous_hub_id:
        raise RuleViolationError("hub_unavailable", f"{hub.name} is not in use. Choose another hub.", field="hub_id")


def validate_location(location: Location, previous: Location | None) -> None:
    # An active location sends requests to its hub, so it may not even stay at an inactive one.
    previous_hub_id = previous.hub_id if previous and not location.is_active else None
    validate_hub_choice(location.hub, previous_hub_id=previous_hub_id)


def save_location(location: Location, previous: Location | None) -> None:
    location.hub = get_chosen_hub(location.hub_id)
    validate_location(location, previous)
    save_unique(location, FIELD_BY_CONSTRAINT)


def create_location(*, record_id: UUID, name: str, latitude: float, longitude: float, hub_id: UUID) -> None:
    location = Location(id=record_id, name=name, latitude=latitude, longitude=longitude, hub_id=hub_id)
    save_location(location, previous=None)
