import logging
from collections.abc import Callable
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from siteway.notifications.models import Notification
from siteway.notifications.push import get_push_gateway
from siteway.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

DELIVERY_WINDOW = timedelta(hours=24)
# This many failures in one run indicate an outage, so the rest wait for the next run.
MAX_FAILURE_COUNT = 3


@shared_task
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
    except SMTPRecipientsRefused:
        logger.warning("The mail server refused the recipient of notification %s; not retried", notification.id)


def drain_queue(*, pending_field: str, deliver: Callable[[Notification], None]) -> None:
    """Deliver each notification whose `pending_field` is set. Row locks let several workers share the queue."""
    queue = (
        Notification.objects.filter(**{pending_field: True})
        .filter(created_at__gt=timezone.now() - DELIVERY_WINDOW, user__is_active=True)
        .select_related("user")
        .select_for_update(skip_locked=True, of=["self"])
        .order_by("created_at")
    )
    failed_ids: list[UUID] = []
    while len(failed_ids) < MAX_FAILURE_COUNT:
        with transaction.atomic():
            notification = queue.exclude(id__in=failed_ids).first()
            if notification is None:
                return
            try:
                deliver(notification)
            except Exception as error:
                logger.warning("%s failed for notification %s: %r", deliver.__name__, notification.id, error)
                failed_ids.append(notification.id)
            else:
                Notification.objects.filter(id=notification.id).update(**{pending_field: False})
