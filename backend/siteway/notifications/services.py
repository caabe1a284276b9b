from uuid import UUID

from django.db.models import Q

from siteway.accounts.models import User
from siteway.core.jobs import enqueue_on_commit
from siteway.notifications.audiences import resolve_audience
from siteway.notifications.models import DeliveryChannel, Notification, NotificationTarget, PendingDelivery
from siteway.notifications.tasks import deliver_pending_notifications


def notify_users(
    *,
    audience: Q,
    title: str,
    body: str,
    target: NotificationTarget,
    target_id: UUID | None = None,
    is_emailed: bool = False,
) -> None:
    """Save an inbox row for each user of `audience` in the current transaction, and deliver it after the commit."""
    notifications = Notification.objects.bulk_create(
        Notification(user_id=user.id, title=title, body=body, target=target, target_id=target_id)
        for user in resolve_audience(audience)
    )
    channels = [DeliveryChannel.PUSH, DeliveryChannel.EMAIL] if is_emailed else [DeliveryChannel.PUSH]
    PendingDelivery.objects.bulk_create(
        PendingDelivery(notification=notification, channel=channel)
        for notification in notifications
        for channel in channels
    )
    if notifications:
        enqueue_on_commit(deliver_pending_notifications)


def mark_notifications_read(*, user: User, notification_ids: list[UUID] | None = None) -> None:
    """Mark `notification_ids` as read, or the whole inbox if it is None."""
    notifications = user.notifications.filter(is_read=False)
    if notification_ids is not None:
        notifications = notifications.filter(id__in=notification_ids)
    notifications.update(is_read=True)
