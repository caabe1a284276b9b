from itertools import groupby

from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from siteway.commute_requests.constants import EXPIRY_DELAY, EXPIRY_REASON
from siteway.commute_requests.messages import notify_request_expired, notify_urgent_requests
from siteway.commute_requests.models import CommuteRequest, RequestStatus
from siteway.commute_requests.selectors import build_urgent_filter, list_unassigned_requests
from siteway.commute_requests.services import publish_request_change, set_request_status
from siteway.core.topics import Topic
from siteway.notifications.audiences import select_hub_planners
from siteway.notifications.events import publish_change


def lock_unassigned_requests() -> QuerySet[CommuteRequest]:
    """A row that another transaction holds is being assigned or cancelled, so it is left for the next run."""
    return list_unassigned_requests().select_for_update(no_key=True, skip_locked=True, of=["self"])


@shared_task
@transaction.atomic
def alert_on_unassigned_requests() -> None:
    urgent_requests = list(
        lock_unassigned_requests().filter(build_urgent_filter(), is_alert_sent=False).order_by("hub_id", "pickup_at")
    )
    for hub_id, hub_requests in groupby(urgent_requests, key=lambda commute_request: commute_request.hub_id):
        notify_urgent_requests(list(hub_requests))
        publish_change(topics=[Topic.REQUESTS], audience=select_hub_planners(hub_id))
    urgent_ids = [commute_request.id for commute_request in urgent_requests]
    CommuteRequest.objects.filter(id__in=urgent_ids).update(is_alert_sent=True)


@shared_task
@transaction.atomic
def expire_unassigned_requests() -> None:
    cutoff_at = timezone.now() - EXPIRY_DELAY
    expired_requests = list(
        lock_unassigned_requests().filter(pickup_at__lte=cutoff_at).exclude(returned_at__gt=cutoff_at)
    )
    set_request_status(expired_requests, RequestStatus.CANCELLED, reason=EXPIRY_REASON, is_unserved=True)
    for commute_request in expired_requests:
        notify_request_expired(commute_request)
        publish_request_change(commute_request)
