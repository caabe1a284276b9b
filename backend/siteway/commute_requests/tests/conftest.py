import pytest

from siteway.commute_requests.tests.clock import NOW


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)
