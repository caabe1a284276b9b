import pytest

from siteway.locations.tests.factories import HubFactory


@pytest.fixture
def hub(db):
    return HubFactory(name="North")
