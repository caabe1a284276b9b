"""Receives the published events once for each process, and passes them to that process's sockets."""

import asyncio
import functools
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

from siteway.notifications.events import EVENT_GROUP_NAME, EncodedEvent

logger = logging.getLogger(__name__)

JOIN_RETRY_DELAY_S = 2
# A client that falls this far behind misses events, and catches up at its next poll.
MAX_QUEUED_EVENT_COUNT = 1000


class EventListener:
    def __init__(self) -> None:
        self.channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        self.queues_by_user_id: dict[str, set[asyncio.Queue[EncodedEvent]]] = {}
        self.first_join_attempt_finished = asyncio.Event()
        self.task = asyncio.create_task(self.route_events())

    @asynccontextmanager
    async def open_queue(self, user_id: str) -> AsyncIterator[asyncio.Queue[EncodedEvent]]:
        """Yield a queue of the user's events. Each socket has its own, so a slow client delays no other."""
        await self.first_join_attempt_finished.wait()
        queue = asyncio.Queue[EncodedEvent](MAX_QUEUED_EVENT_COUNT)
        queues = self.queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self.queues_by_user_id[user_id]

    async def route_events(self) -> None:
        channel_name = await self.join_group()
        while True:
            message = await self.channel_layer.receive(channel_name)
            for user_id, event in message["event_by_user_id"].items():
                for queue in self.queues_by_user_id.get(user_id, ()):
                    with suppress(asyncio.QueueFull):
                        queue.put_nowait(event)

    async def join_group(self) -> str:
        """Return the name of the channel that joined. After a later outage, the Redis client resubscribes itself."""
        while True:
            try:
                channel_name = await self.channel_layer.new_channel()
                await self.channel_layer.group_add(EVENT_GROUP_NAME, channel_name)
                return channel_name
            except RedisError as error:
                logger.warning("Could not subscribe to socket events: %r", error)
            finally:
                self.first_join_attempt_finished.set()
            await asyncio.sleep(JOIN_RETRY_DELAY_S)


@functools.cache
def get_event_listener() -> EventListener:
    """The first call starts the listener on the running event loop."""
    return EventListener()
