import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from siteway.core.mail_errors import MESSAGE_REFUSAL_ERRORS, is_permanent_refusal
from siteway.notifications.models import Notification
from siteway.notifications.push import get_push_gateway
from siteway.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

DELIVERY_WINDOW = timedelta(hours=24)
# This many failures in one run indicate an outage, so the rest wait for the next run.
MAX_FAILURE_COUNT = 3


# Each run drains the whole queue. The expiry keeps runs from accumulating behind an unresponsive mail server.
@shared_task(expires=60)
def deliver_pending_notifications() -> None:
    drain_queue(pending_field="is_push_pending", deliver=send_push)
    drain_queue(pending_field="is_email_pending", deliver=send_email)


def send_push(notification: Notification) -> None:
    get_push_gateway().send(
        user_id=notification.user_id,
        title=notification.title,
        body=notification.body,
        data=NotificationSerializer(notification).data,
    )


def send_email(notification: Notification) -> None:
    # A title can contain users' text, and a header must not contain line breaks.
    subject = " ".join(notification.title.split())
    try:
        send_mail(subject, notification.body, from_email=None, recipient_list=[notification.user.email])
    except MESSAGE_REFUSAL_ERRORS as error:
        if not is_permanent_refusal(error):
            raise
        logger.warning("The mail server permanently refused notification %s; not retried", notification.id)


def drain_queue(*, pending_field: str, deliver: Callable[[Notification], None]) -> None:
    """Deliver each notification whose `pending_field` is set. Row locks let several workers share the queue."""
    queue = (
        Notification.objects.filter(**{pending_field: True})
        .filter(created_at__gt=timezone.now() - DELIVERY_WINDOW, user__is_active=True)
        .select_related("user")
        .select_for_update(skip_locked=True, of=["self"])
        .order_by("created_at")
    )
    skipped_ids: list[UUID] = []
    failure_count = 0
    while failure_count < MAX_FAILURE_COUNT:
        with transaction.atomic():
            notification = queue.exclude(id__in=skipped_ids).first()
            if notification is None:
                return
            try:
                deliver(notification)
            except MESSAGE_REFUSAL_ERRORS:
                logger.warning("The mail server deferred notification %s", notification.id)
                skipped_ids.append(notification.id)
            except Exception as error:
                logger.warning("%s failed for notification %s: %r", deliver.__name__, notification.id, error)
                skipped_ids.append(notification.id)
                failure_count += 1
            else:
                Notification.objects.filter(id=notification.id).update(**{pending_field: False})
