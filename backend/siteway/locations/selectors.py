from uuid import UUID

from django.db.models import Count, Q, QuerySet

from siteway.core.errors import RuleViolationError
from siteway.locations.models import Hub, Location


def list_hubs(*, search: str = "", is_active: bool | None = None) -> QuerySet[Hub]:
    hubs = Hub.objects.annotate(location_count=Count("locations", filter=Q(locations__is_active=True)))
    if search:
        hubs = hubs.filter(name__icontains=search)
    if is_active is not None:
        hubs = hubs.filter(is_active=is_active)
    return hubs.order_by("name")


def list_locations(
    *, search: str = "", hub_id: UUID | None = None, is_active: bool | None = None
) -> QuerySet[Location]:
    locations = Location.objects.select_related("hub")
    if search:
        locations = locations.filter(name__icontains=search)
    if hub_id:
        locations = locations.filter(hub_id=hub_id)
    if is_active is not None:
        locations = locations.filter(is_active=is_active)
    return locations.order_by("name")


def get_chosen_hub(hub_id: UUID) -> Hub:
    """Resolve the `hub_id` of a request body, whether or not that hub is active."""
    hub = Hub.objects.filter(id=hub_id).first()
    if hub is None:
        raise RuleViolationError("hub_unavailable", "Choose a hub from the list.", field="hub_id")
    return hub


def get_chosen_locations(location_ids: list[UUID]) -> list[Location]:
    """Resolve the `location_ids` of a request body, whether or not those locations are active."""
    locations = list(Location.objects.filter(id__in=location_ids))
    if len(locations) != len(set(location_ids)):
        raise RuleViolationError("location_unavailable", "Choose sites from the list.", field="location_ids")
    return locations


def get_active_location(location_id: UUID, *, field: str) -> Location:
    """Resolve an id from a request body. A failure is reported on `field`."""
    location = Location.objects.filter(id=location_id, is_active=True).first()
    if location is None:
        raise RuleViolationError("location_unavailable", "This location is not in use. Choose another.", field=field)
    return location
