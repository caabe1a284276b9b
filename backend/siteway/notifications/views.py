from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import ALL_ROLES
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.notifications.push import get_push_gateway
from siteway.notifications.serializers import (
    InboxSummarySerializer,
    MarkReadSerializer,
    NotificationSerializer,
    PushRegistrationSerializer,
)
from siteway.notifications.services import mark_notifications_read


class NotificationListView(ApiView):
    @endpoint(
        "list_notifications", roles=ALL_ROLES, topics=[Topic.NOTIFICATIONS], response=NotificationSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        return self.build_page_response(self.user.notifications.order_by("-created_at", "id"), NotificationSerializer)


class InboxSummaryView(ApiView):
    @endpoint("get_inbox_summary", roles=ALL_ROLES, topics=[Topic.NOTIFICATIONS], response=InboxSummarySerializer)
    def get(self, request: Request) -> Response:
        unread_count = self.user.notifications.filter(is_read=False).count()
        return Response(InboxSummarySerializer({"unread_count": unread_count}).data)


class MarkReadView(ApiView):
    @endpoint("mark_notifications_read", roles=ALL_ROLES, topics=[Topic.NOTIFICATIONS], body=MarkReadSerializer)
    def post(self, request: Request) -> Response:
        mark_notifications_read(user=self.user, **self.parse_body(MarkReadSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PushRegistrationView(ApiView):
    @endpoint("register_push_token", roles=ALL_ROLES, topics=[Topic.SYSTEM], body=PushRegistrationSerializer)
    def post(self, request: Request) -> Response:
        get_push_gateway().register(user_id=self.user.id, **self.parse_body(PushRegistrationSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
