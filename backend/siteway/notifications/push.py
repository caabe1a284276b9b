from collections.abc import Mapping
from typing import Any, Protocol
from uuid import UUID

from django.conf import settings
from django.db.models import Q
from django.utils.module_loading import import_string

from siteway.notifications.audiences import resolve_audience
from siteway.notifications.events import send_events
from siteway.notifications.models import PushRegistration


class PushGateway(Protocol):
    """Delivers notifications to phones. settings.PUSH_GATEWAY names the implementation."""

    def register(self, *, user_id: UUID, token: str) -> None: ...

    def send(self, *, user_id: UUID, title: str, body: str, data: Mapping[str, Any]) -> None:
        """Raise on failure, so that the message is retried. `data` is the serialized inbox row."""


class SocketPushGateway:
    """Delivers to the user's open apps, which show a banner."""

    def register(self, *, user_id: UUID, token: str) -> None:
        PushRegistration.objects.update_or_create(token=token, defaults={"user_id": user_id})

    def send(self, *, user_id: UUID, title: str, body: str, data: Mapping[str, Any]) -> None:
        event = {"type": "notification", "notification": data}
        send_events(dict.fromkeys(resolve_audience(Q(id=user_id)), event)).result()


def get_push_gateway() -> PushGateway:
    gateway: PushGateway = import_string(settings.PUSH_GATEWAY)()
    return gateway
