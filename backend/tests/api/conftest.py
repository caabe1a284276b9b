import pytest
import time_machine
from django.db import transaction
from django.test import override_settings

from siteway.commute_requests.tests.clock import NOW
from tests.api.company import Company


@pytest.fixture(scope="module", autouse=True)
def isolate_media_root(tmp_path_factory):
    """Replaces the fixture of each test, because the photos of `company` last for a module."""
    with override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")):
        yield


@pytest.fixture(scope="module")
def company(isolate_media_root, django_db_setup, django_db_blocker):
    """Created once for a module, in a transaction around those of its tests."""
    with time_machine.travel(NOW, tick=False), django_db_blocker.unblock(), transaction.atomic():
        yield Company()
        transaction.set_rollback(True)
