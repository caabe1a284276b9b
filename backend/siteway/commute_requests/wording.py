from siteway.commute_requests.models import CommuteRequest
from siteway.core.company_time import format_date_time


def format_ride(commute_request: CommuteRequest) -> str:
    """Format as "ride from North Camp to Head Office (Sat 9 Jan, 07:30)"."""
    return (
        f"ride from {commute_request.pickup_location.name} to {commute_request.dropoff_location.name} "
        f"({format_date_time(commute_request.pickup_at)})"
    )


def append_reason(text: str, reason: str) -> str:
    return f"{text} Reason: {reason}" if reason else text
