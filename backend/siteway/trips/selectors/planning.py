from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from siteway.commute_requests.models import CommuteRequest
from siteway.core.errors import RuleViolationError
from siteway.locations.models import Location
from siteway.locations.selectors import get_active_location


def select_hub_requests(
    candidates: Iterable[CommuteRequest], *, hub_id: UUID, request_ids: Collection[UUID]
) -> list[CommuteRequest]:
    """Return the `candidates` named by `request_ids`, by pickup time. Each must exist and belong to the hub."""
    commute_requests = [item for item in candidates if item.id in request_ids and item.hub_id == hub_id]
    if len(commute_requests) < len(set(request_ids)):
        message = "One of these requests is not in your hub’s queue."
        raise RuleViolationError("request_unavailable", message, field="request_ids")
    return sorted(commute_requests, key=lambda item: (item.pickup_at, item.created_at, item.id))


def get_plan_locations(
    commute_requests: Sequence[CommuteRequest], stop_location_ids: Sequence[UUID]
) -> dict[UUID, Location]:
    """Map ids to locations. A request's own locations stay usable after deactivation; any other must be active."""
    location_by_id = {
        location.id: location
        for commute_request in commute_requests
        for location in (commute_request.pickup_location, commute_request.dropoff_location)
    }
    for index, location_id in enumerate(stop_location_ids):
        if location_id not in location_by_id:
            location_by_id[location_id] = get_active_location(location_id, field=f"stops.{index}.location_id")
    return location_by_id
