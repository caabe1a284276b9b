import pytest

from siteway.analytics.tests.helpers import parse_local_time


@pytest.fixture(autouse=True)
def company_clock(settings, time_machine):
    """It is 10 November 2026 in Berlin, where 29 March had 23 hours and 25 October had 25."""
    settings.TIME_ZONE = "Europe/Berlin"
    time_machine.move_to(parse_local_time("2026-11-10 12:00"))
