import asyncio
import threading
from contextlib import asynccontextmanager
from datetime import timedelta
from unittest.mock import AsyncMock, Mock

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.contrib.auth.hashers import make_password
from django.db import OperationalError
from redis import RedisError
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from siteway.accounts.models import User
from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.notifications import consumers, listener
from siteway.notifications.audiences import select_role
from siteway.notifications.events import publish_change, send_events

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_S = 10


@pytest.fixture
def user():
    return UserFactory(roles=[Role.PLANNER])


@pytest.fixture
def token(user):
    return AccessToken.for_user(user)


@pytest.fixture(autouse=True)
async def stop_event_listener():
    yield
    listener.get_event_listener().task.cancel()
    listener.get_event_listener.cache_clear()
    await get_channel_layer().flush()


@asynccontextmanager
async def open_socket(first_message):
    socket = WebsocketCommunicator(application, "/api/v1/events")
    await socket.connect(RECEIVE_TIMEOUT_S)
    await socket.send_json_to(first_message)
    yield socket
    await socket.disconnect(timeout=RECEIVE_TIMEOUT_S)


@database_sync_to_async
def publish_to_planners():
    publish_change(topics=[Topic.TRIPS], audience=select_role(Role.PLANNER))


async def test_socket_receives_change_for_its_user(token):
    async with open_socket({"token": str(token)}) as socket:
        await socket.receive_json_from(RECEIVE_TIMEOUT_S)

        await publish_to_planners()

        assert await socket.receive_json_from(RECEIVE_TIMEOUT_S) == {"type": "changed", "topics": ["trips"]}


async def test_socket_does_not_receive_change_for_other_user(token):
    manager = await database_sync_to_async(UserFactory)(roles=[Role.MANAGER])

    async with open_socket({"token": str(AccessToken.for_user(manager))}) as socket:
        await socket.receive_json_from(RECEIVE_TIMEOUT_S)
        await publish_to_planners()

        assert await socket.receive_nothing(0.3)


@pytest.mark.parametrize("changes", [{"is_active": False}, {"roles": [Role.MANAGER]}])
async def test_open_socket_receives_nothing_after_access_is_removed(token, changes):
    async with open_socket({"token": str(token)}) as socket:
        await socket.receive_json_from(RECEIVE_TIMEOUT_S)

        await database_sync_to_async(User.objects.update)(**changes)
        await publish_to_planners()

        assert await socket.receive_nothing(0.3)


async def test_open_socket_closes_instead_of_delivering_after_password_change(token):
    async with open_socket({"token": str(token)}) as socket:
        await socket.receive_json_from(RECEIVE_TIMEOUT_S)

        await database_sync_to_async(User.objects.update)(password=make_password("another password"))
        await publish_to_planners()

        assert (await socket.receive_output(RECEIVE_TIMEOUT_S))["code"] == 4401


@pytest.mark.parametrize("message", [{"token": "invalid"}, {}, []])
async def test_socket_closes_without_valid_token(message):
    async with open_socket(message) as socket:
        assert (await socket.receive_output(RECEIVE_TIMEOUT_S))["code"] == 4401


async def test_socket_closes_when_token_expires(token):
    token.set_exp(lifetime=timedelta(seconds=3))

    async with open_socket({"token": str(token)}) as socket:
        await socket.receive_json_from(RECEIVE_TIMEOUT_S)

        assert (await socket.receive_output(RECEIVE_TIMEOUT_S))["code"] == 4401


async def test_socket_closes_with_try_again_later_without_postgres(token, monkeypatch):
    monkeypatch.setattr(consumers, "authenticate_message", AsyncMock(side_effect=OperationalError))

    async with open_socket({"token": str(token)}) as socket:
        assert (await socket.receive_output(RECEIVE_TIMEOUT_S))["code"] == 1013


async def test_event_is_forwarded_while_database_thread_is_blocked(user, token):
    query_finished = threading.Event()
    async with open_socket({"token": str(token)}) as socket:
        await socket.receive_json_from(RECEIVE_TIMEOUT_S)
        blocked_query = asyncio.create_task(database_sync_to_async(query_finished.wait)(2 * RECEIVE_TIMEOUT_S))

        send_events({user: {"type": "changed"}})

        assert await socket.receive_json_from(RECEIVE_TIMEOUT_S) == {"type": "changed"}
        query_finished.set()
        await blocked_query


async def test_socket_closes_if_no_token_arrives(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_S", 0)
    socket = WebsocketCommunicator(application, "/api/v1/events")

    await socket.connect(RECEIVE_TIMEOUT_S)

    assert (await socket.receive_output(RECEIVE_TIMEOUT_S))["code"] == 4401
    await socket.disconnect(timeout=RECEIVE_TIMEOUT_S)


async def test_authentication_may_outlast_the_token_timeout(token, monkeypatch):
    async def authenticate_slowly(text):
        await asyncio.sleep(1.5)
        return token

    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_S", 1)
    monkeypatch.setattr(consumers, "authenticate_message", authenticate_slowly)

    async with open_socket({"token": str(token)}) as socket:
        assert await socket.receive_json_from(RECEIVE_TIMEOUT_S) == {"type": "ready"}


async def test_disconnect_removes_the_queue(token):
    async with open_socket({"token": str(token)}) as socket:
        await socket.receive_json_from(RECEIVE_TIMEOUT_S)

    assert listener.get_event_listener().queues_by_user_id == {}


async def test_full_queue_does_not_delay_another_socket(user, monkeypatch):
    monkeypatch.setattr(listener, "MAX_QUEUED_EVENT_COUNT", 1)
    event_listener, user_id = listener.get_event_listener(), str(user.id)

    async with event_listener.open_queue(user_id), event_listener.open_queue(user_id) as read_queue:
        for index in range(3):
            send_events({user: {"type": index}})
            event = await asyncio.wait_for(read_queue.get(), RECEIVE_TIMEOUT_S)

            assert event["text"] == f'{{"type": {index}}}'


async def test_listener_subscribes_after_redis_was_down_at_its_start(monkeypatch):
    channel_layer = get_channel_layer()
    new_channel = AsyncMock(side_effect=[RedisError, await channel_layer.new_channel()])
    group_joined = asyncio.Event()
    failing_layer = Mock(new_channel=new_channel, receive=channel_layer.receive)
    failing_layer.group_add = AsyncMock(side_effect=lambda *args: group_joined.set())
    monkeypatch.setattr(listener, "channel_layers", {"default": failing_layer})
    monkeypatch.setattr(listener, "JOIN_RETRY_DELAY_S", 0)

    listener.get_event_listener()

    assert await asyncio.wait_for(group_joined.wait(), RECEIVE_TIMEOUT_S)
