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


class DeliveryChannel(models.TextChoices):
    PUSH = "push"
    EMAIL = "email"


class Notification(BaseModel):
    """An inbox row."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="notifications", db_index=False)
    title = models.TextField()
    body = models.TextField()
    target = models.CharField(max_length=30, choices=NotificationTarget.choices)
    target_id = models.UUIDField(null=True)
    is_read = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="notification_inbox"),
            models.Index(fields=["user"], condition=models.Q(is_read=False), name="notification_unread"),
        ]

    def __str__(self) -> str:
        return self.title


class PendingDelivery(models.Model):
    """A durable queue entry. It is separate from Notification, because a worker locks it while it waits for SMTP."""

    notification = models.ForeignKey(Notification, on_delete=models.CASCADE, related_name="pending_deliveries")
    channel = models.CharField(max_length=10, choices=DeliveryChannel.choices)

    def __str__(self) -> str:
        return f"{self.channel} of notification {self.notification_id}"


class PushRegistration(models.Model):
    """The user who last signed in on an installation of the app."""

    token = models.CharField(primary_key=True, max_length=255)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="push_registrations")
    registered_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"Installation of {self.user_id}"
