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


def get_active_hub(hub_id: UUID, *, field: str = "hub_id") -> Hub:
    """Resolve an id from a request body. A failure is reported on `field`."""
    hub = Hub.objects.filter(id=hub_id, is_active=True).first()
    if hub is None:
        raise RuleViolationError("hub_unavailable", "This hub is not in use. Choose another.", field=field)
    return hub


def get_active_location(location_id: UUID, *, field: str) -> Location:
    """Resolve an id from a request body. A failure is reported on `field`."""
    location = Location.objects.filter(id=location_id, is_active=True).first()
    if location is None:
        raise RuleViolationError("location_unavailable", "This location is not in use. Choose another.", field=field)
    return location
