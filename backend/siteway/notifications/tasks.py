import logging
from collections.abc import Callable
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from siteway.core.mail import EmailDeferredError, send_email
from siteway.notifications.models import DeliveryChannel, Notification, PendingDelivery
from siteway.notifications.push import get_push_gateway
from siteway.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

DELIVERY_WINDOW = timedelta(hours=24)
# This many failures in one run indicate an outage, so the rest wait for the next run.
MAX_FAILURE_COUNT = 3


# Each run drains the whole queue. The expiry keeps runs from accumulating behind an unresponsive mail server.
@shared_task(expires=60)
def deliver_pending_notifications() -> None:
    drain_queue(DeliveryChannel.PUSH, deliver=push_notification)
    drain_queue(DeliveryChannel.EMAIL, deliver=email_notification)


def push_notification(notification: Notification) -> None:
    get_push_gateway().send(
        user_id=notification.user_id,
        title=notification.title,
        body=notification.body,
        data=NotificationSerializer(notification).data,
    )


def email_notification(notification: Notification) -> None:
    send_email(recipient=notification.user.email, subject=notification.title, body=notification.body)


def is_deliverable(notification: Notification) -> bool:
    return notification.user.is_active and timezone.now() - notification.created_at < DELIVERY_WINDOW


def drain_queue(channel: DeliveryChannel, *, deliver: Callable[[Notification], None]) -> None:
    """Deliver or discard each pending delivery of `channel`. Row locks let several workers share the queue."""
    queue = (
        PendingDelivery.objects.filter(channel=channel)
        .select_related("notification__user")
        .select_for_update(skip_locked=True, of=["self"])
        .order_by("id")
    )
    skipped_ids: list[int] = []
    failure_count = 0
    while failure_count < MAX_FAILURE_COUNT:
        with transaction.atomic():
            delivery = queue.exclude(id__in=skipped_ids).first()
            if delivery is None:
                return
            try:
                if is_deliverable(delivery.notification):
                    deliver(delivery.notification)
            except EmailDeferredError as error:
                logger.warning("Deferred the %s: %s", delivery, error)
                skipped_ids.append(delivery.id)
            except Exception as error:
                logger.warning("Could not deliver the %s: %r", delivery, error)
                skipped_ids.append(delivery.id)
                failure_count += 1
            else:
                delivery.delete()
