"""Publishes events to users' open sockets. Delivery is best effort: the app also polls."""

import asyncio
import functools
import json
import logging
import threading
from collections.abc import Mapping, Sequence
from concurrent.futures import Future
from typing import Any, TypedDict

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction
from django.db.models import Q
from rest_framework_simplejwt.utils import get_md5_hash_password

from siteway.accounts.models import User
from siteway.core.topics import Topic
from siteway.notifications.audiences import resolve_audience

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_S = 2
# The EventListener of every socket process is in this group.
EVENT_GROUP_NAME = "events"

# A JSON object with a "type" key.
Event = Mapping[str, Any]


class EncodedEvent(TypedDict):
    text: str
    # The claim of the user's current tokens. A socket that was opened before a password change has another.
    revocation_claim: str


def publish_change(*, topics: Sequence[Topic], audience: Q) -> None:
    """After the commit, tell the apps of `audience` to refetch the data under `topics`."""
    event = {"type": "changed", "topics": topics}
    publish_events(dict.fromkeys(resolve_audience(audience), event))


def publish_events(event_by_user: Mapping[User, Event]) -> None:
    """After the commit, send each user their event. Take the users from resolve_audience."""
    if event_by_user:
        transaction.on_commit(lambda: send_events(event_by_user).add_done_callback(_log_failure))


def send_events(event_by_user: Mapping[User, Event]) -> Future[None]:
    event_by_user_id = {
        str(user.id): EncodedEvent(
            text=json.dumps(event, cls=DjangoJSONEncoder), revocation_claim=get_md5_hash_password(user.password)
        )
        for user, event in event_by_user.items()
    }
    return asyncio.run_coroutine_threadsafe(_send_to_group(event_by_user_id), _get_publisher_loop())


@functools.cache
def _get_publisher_loop() -> asyncio.AbstractEventLoop:
    """One background loop for the process reuses its Redis connection, and a request never waits for Redis."""
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, name="event-publisher", daemon=True).start()
    return loop


async def _send_to_group(event_by_user_id: Mapping[str, EncodedEvent]) -> None:
    """One message holds every user's event, so an audience of any size costs one round trip."""
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    async with asyncio.timeout(PUBLISH_TIMEOUT_S):
        await channel_layer.group_send(EVENT_GROUP_NAME, {"type": "events", "event_by_user_id": event_by_user_id})


def _log_failure(future: Future[None]) -> None:
    if error := future.exception():
        logger.warning("Could not publish socket events: %r", error)
