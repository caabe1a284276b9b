from siteway.core.company_time import format_time
from siteway.core.text import format_count
from siteway.trip_suggestions.models import UnplacedReason, UnplacedRequest


def format_unplaced_reason(unplaced_request: UnplacedRequest) -> str:
    commute_request = unplaced_request.commute_request
    location_name = commute_request.pickup_location.name
    pickup_time = format_time(commute_request.pickup_at)
    passengers = format_count(commute_request.passenger_count, "passenger")
    message_by_reason: dict[str, str] = {
        UnplacedReason.PICKUP_WINDOW_MISSED: f"It is too late to reach {location_name} for {pickup_time}.",
        UnplacedReason.TOO_FEW_SEATS: f"No vehicle at this hub seats {passengers}.",
        UnplacedReason.NO_DRIVER_FREE: f"No driver is free at {pickup_time}.",
        UnplacedReason.NO_VEHICLE_FREE: f"No vehicle is free near {location_name} at {pickup_time}.",
    }
    return message_by_reason[unplaced_request.reason]
