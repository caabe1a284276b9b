from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from siteway.accounts.models import User
from siteway.commute_requests.constants import MAX_LEAD_TIME, MAX_OPEN_REQUEST_COUNT, MIN_LEAD_TIME
from siteway.commute_requests.messages import notify_request_returned
from siteway.commute_requests.models import CommuteRequest, RequestStatus, RequestStatusChange
from siteway.commute_requests.selectors import list_open_requests, list_requests
from siteway.core.errors import AccessDeniedError, RuleViolationError
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.locations.selectors import get_active_location
from siteway.notifications.audiences import select_hub_planners, select_users
from siteway.notifications.events import publish_change


@transaction.atomic
def create_request(
    *,
    record_id: UUID,
    requestor: User,
    pickup_location_id: UUID,
    dropoff_location_id: UUID,
    pickup_at: datetime,
    passenger_count: int,
    note: str = "",
) -> None:
    validate_entitlement(requestor)
    validate_locations_differ(pickup_location_id, dropoff_location_id)
    validate_lead_time(pickup_at)
    pickup_location = get_active_location(pickup_location_id, field="pickup_location_id")
    dropoff_location = get_active_location(dropoff_location_id, field="dropoff_location_id")
    validate_open_request_count(requestor)
    commute_request = CommuteRequest.objects.create(
        id=record_id,
        requestor=requestor,
        hub_id=pickup_location.hub_id,
        pickup_location=pickup_location,
        dropoff_location=dropoff_location,
        pickup_at=pickup_at,
        passenger_count=passenger_count,
        note=note,
    )
    commute_request.status_changes.create(status=RequestStatus.SUBMITTED, occurred_at=commute_request.created_at)
    publish_request_change(commute_request)


def validate_entitlement(requestor: User) -> None:
    if not requestor.is_commute_entitled:
        raise AccessDeniedError(
            "entitlement_required", "Your account does not include free commuting. Ask an administrator about it."
        )


def validate_locations_differ(pickup_location_id: UUID, dropoff_location_id: UUID) -> None:
    if pickup_location_id == dropoff_location_id:
        raise RuleViolationError(
            "same_location", "Pickup and drop-off must be different locations.", field="dropoff_location_id"
        )


def validate_lead_time(pickup_at: datetime) -> None:
    lead_time = pickup_at - timezone.now()
    if lead_time < MIN_LEAD_TIME:
        raise RuleViolationError("pickup_too_soon", "Choose a time at least 1 hour from now.", field="pickup_at")
    if lead_time > MAX_LEAD_TIME:
        message = f"Choose a time within the next {MAX_LEAD_TIME.days} days."
        raise RuleViolationError("pickup_too_far_ahead", message, field="pickup_at")


def validate_open_request_count(requestor: User) -> None:
    # The row lock makes one user's concurrent creates count each other.
    User.objects.select_for_update(no_key=True).get(id=requestor.id)
    if list_open_requests(requestor).count() >= MAX_OPEN_REQUEST_COUNT:
        raise RuleViolationError(
            "open_request_limit_reached",
            f"You already have {MAX_OPEN_REQUEST_COUNT} open requests. Cancel one, or book again after your next ride.",
        )


def lock_requests(request_ids: Iterable[UUID]) -> list[CommuteRequest]:
    """Lock in id order, so that two callers with overlapping `request_ids` cannot deadlock."""
    return list(list_requests().filter(id__in=request_ids).select_for_update(no_key=True, of=["self"]).order_by("id"))


def set_request_status(
    commute_requests: Sequence[CommuteRequest],
    status: RequestStatus,
    *,
    reason: str = "",
    occurred_at: datetime | None = None,
    is_unserved: bool = False,
) -> None:
    """Update the locked `commute_requests` that are not in `status` yet, and extend their timelines."""
    changed_requests = [commute_request for commute_request in commute_requests if commute_request.status != status]
    for commute_request in changed_requests:
        commute_request.status = status
        commute_request.is_unserved = is_unserved
    CommuteRequest.objects.bulk_update(changed_requests, ["status", "is_unserved"])
    RequestStatusChange.objects.bulk_create(
        RequestStatusChange(
            commute_request=commute_request, status=status, reason=reason, occurred_at=occurred_at or timezone.now()
        )
        for commute_request in changed_requests
    )


def return_requests_to_queue(commute_requests: Sequence[CommuteRequest], *, reason: str) -> None:
    """`reason` appears on each requestor's timeline, so it must name no other passenger."""
    set_request_status(commute_requests, RequestStatus.SUBMITTED, reason=reason)
    for commute_request in commute_requests:
        commute_request.returned_at = timezone.now()
        commute_request.is_alert_sent = False
        notify_request_returned(commute_request)
    CommuteRequest.objects.bulk_update(commute_requests, ["returned_at", "is_alert_sent"])


def publish_request_change(commute_request: CommuteRequest) -> None:
    audience = select_users(Role.REQUESTOR, commute_request.requestor_id) | select_hub_planners(commute_request.hub_id)
    publish_change(topics=[Topic.REQUESTS], audience=audience)
