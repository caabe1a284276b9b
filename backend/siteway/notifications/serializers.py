from rest_framework import serializers

from siteway.core.serializers import BoundedListField, InputSerializer, ModelOutputSerializer, OutputSerializer
from siteway.notifications.models import Notification


class NotificationSerializer(ModelOutputSerializer[Notification]):
    class Meta:
        model = Notification
        fields = ["id", "title", "body", "target", "target_id", "is_read", "created_at"]


class InboxSummarySerializer(OutputSerializer):
    unread_count = serializers.IntegerField()


class MarkReadSerializer(InputSerializer):
    notification_ids = BoundedListField(
        child=serializers.UUIDField(), max_length=200, required=False, help_text="Omit to mark the whole inbox."
    )


class PushRegistrationSerializer(InputSerializer):
    token = serializers.CharField(max_length=255)
