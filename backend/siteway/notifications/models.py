from django.db import models

from siteway.accounts.models import User
from siteway.core.models import BaseModel


class NotificationTarget(models.TextChoices):
    """What a notification opens. Each value belongs to one role."""

    REQUESTOR_REQUEST = "requestor_request"
    PLANNER_QUEUE = "planner_queue"
    PLANNER_TRIP = "planner_trip"
    PLANNER_JOURNEY = "planner_journey"
    DRIVER_HOME = "driver_home"
    DRIVER_TRIP = "driver_trip"
    DRIVER_JOURNEY = "driver_journey"
    CLERK_LOADS = "clerk_loads"
    INSPECTOR_HOME = "inspector_home"
    OWNER_CAMPAIGN = "owner_campaign"
    OWNER_VEHICLE = "owner_vehicle"


class Notification(BaseModel):
    """An inbox row, which is also the durable queue entry for its push message and email."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="notifications", db_index=False)
    title = models.TextField()
    body = models.TextField()
    target = models.CharField(max_length=30, choices=NotificationTarget.choices)
    target_id = models.UUIDField(null=True)
    is_read = models.BooleanField(default=False)
    is_push_pending = models.BooleanField(default=True)
    is_email_pending = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="notification_inbox"),
            models.Index(fields=["user"], condition=models.Q(is_read=False), name="notification_unread"),
            models.Index(
                fields=["created_at"], condition=models.Q(is_push_pending=True), name="notification_push_pending"
            ),
            models.Index(
                fields=["created_at"], condition=models.Q(is_email_pending=True), name="notification_email_pending"
            ),
        ]

    def __str__(self) -> str:
        return self.title


class PushRegistration(models.Model):
    """The user who last signed in on an installation of the app."""

    token = models.CharField(primary_key=True, max_length=255)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="push_registrations")
    registered_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"Installation of {self.user_id}"
