"""The notifications that concern a request alone."""

from collections.abc import Sequence

from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.wording import append_reason, format_ride
from siteway.core.roles import Role
from siteway.core.text import format_count
from siteway.notifications.audiences import select_hub_planners, select_users
from siteway.notifications.models import NotificationTarget
from siteway.notifications.services import notify_users


def notify_requestor(commute_request: CommuteRequest, *, title: str, body: str, is_emailed: bool = False) -> None:
    notify_users(
        audience=select_users(Role.REQUESTOR, commute_request.requestor_id),
        title=title,
        body=body,
        target=NotificationTarget.REQUESTOR_REQUEST,
        target_id=commute_request.id,
        is_emailed=is_emailed,
    )


def notify_request_cancelled(commute_request: CommuteRequest, reason: str) -> None:
    body = append_reason(f"A planner cancelled your {format_ride(commute_request)}.", reason)
    notify_requestor(commute_request, title="Your ride was cancelled", body=body, is_emailed=True)


def notify_request_expired(commute_request: CommuteRequest) -> None:
    body = f"Sorry, no vehicle was found for your {format_ride(commute_request)}. Book again if you still need it."
    notify_requestor(commute_request, title="Your ride was cancelled", body=body, is_emailed=True)


def notify_request_returned(commute_request: CommuteRequest) -> None:
    body = f"Your {format_ride(commute_request)} is back with the planners. You will hear when it has a new vehicle."
    notify_requestor(commute_request, title="Your ride needs a new vehicle", body=body, is_emailed=True)


def notify_urgent_requests(commute_requests: Sequence[CommuteRequest]) -> None:
    """`commute_requests` belong to one hub and are ordered by pickup_at."""
    earliest_request = commute_requests[0]
    body = f"{earliest_request.requestor.name}’s {format_ride(earliest_request)} has no vehicle yet."
    if len(commute_requests) > 1:
        body += f" {len(commute_requests) - 1} more at the top of the queue."
    notify_users(
        audience=select_hub_planners(earliest_request.hub_id),
        title=f"{format_count(len(commute_requests), 'pickup')} due soon",
        body=body,
        target=NotificationTarget.PLANNER_QUEUE,
    )
