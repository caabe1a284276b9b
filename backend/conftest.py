from concurrent.futures import Future

import pytest
from django.db import transaction

from dev.push import FakePushGateway
from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.locations.tests.factories import HubFactory
from siteway.notifications import events
from tests.helpers import UserClient


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(autouse=True)
def push_gateway():
    FakePushGateway.reset_state()
    return FakePushGateway


@pytest.fixture
def immediate_commit_hooks(monkeypatch):
    """Runs on_commit callbacks at once, because a test's own transaction never commits."""
    monkeypatch.setattr(transaction, "on_commit", lambda callback: callback())


@pytest.fixture
def published_events(monkeypatch, immediate_commit_hooks):
    """The (user_id, event) pairs that were published to sockets."""
    recorded_events = []

    def record_events(event_by_user):
        recorded_events.extend((user.id, event) for user, event in event_by_user.items())
        return Future()

    monkeypatch.setattr(events, "send_events", record_events)
    return recorded_events


@pytest.fixture
def hub(db):
    """The hub of every client fixture's user."""
    return HubFactory()


@pytest.fixture
def requestor_client(hub):
    return UserClient(UserFactory(roles=[Role.REQUESTOR], hub=hub, is_commute_entitled=True))


@pytest.fixture
def planner_client(hub):
    return UserClient(UserFactory(roles=[Role.PLANNER], hub=hub))


@pytest.fixture
def driver_client(hub):
    return UserClient(UserFactory(roles=[Role.DRIVER], hub=hub))


@pytest.fixture
def inspector_client(hub):
    return UserClient(UserFactory(roles=[Role.INSPECTOR], hub=hub))


@pytest.fixture
def campaign_owner_client(hub):
    return UserClient(UserFactory(roles=[Role.CAMPAIGN_OWNER], hub=hub))


@pytest.fixture
def manager_client(hub):
    return UserClient(UserFactory(roles=[Role.MANAGER], hub=hub))


@pytest.fixture
def administrator_client(hub):
    return UserClient(UserFactory(roles=[Role.ADMINISTRATOR], hub=hub))
