from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from siteway.core.errors import RuleViolationError
from siteway.core.saving import assign_fields, save_unique
from siteway.locations.models import Hub, Location
from siteway.locations.selectors import get_active_hub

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


def create_location(*, record_id: UUID, name: str, latitude: float, longitude: float, hub_id: UUID) -> None:
    hub = get_active_hub(hub_id)
    save_unique(Location(id=record_id, name=name, latitude=latitude, longitude=longitude, hub=hub), FIELD_BY_CONSTRAINT)


@transaction.atomic
def update_location(*, location_id: UUID, changes: dict[str, Any]) -> None:
    location = get_object_or_404(Location.objects.select_for_update(no_key=True), id=location_id)
    assign_fields(location, changes)
    if location.is_active or "hub_id" in changes:
        location.hub = get_active_hub(location.hub_id)
    save_unique(location, FIELD_BY_CONSTRAINT)
