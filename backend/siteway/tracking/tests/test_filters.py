from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from siteway.tracking.filters import PositionSample, is_plausible

SAMPLE = PositionSample(latitude=25, longitude=55, speed_kmh=40, recorded_at=datetime(2025, 3, 3, 10, tzinfo=UTC))


@pytest.mark.parametrize("changes", [{"latitude": 0, "longitude": 0}, {"accuracy_m": 200.1}, {"speed_kmh": 200.1}])
def test_sample_past_a_limit_is_implausible(changes):
    assert not is_plausible(replace(SAMPLE, **changes), None)


@pytest.mark.parametrize("changes", [{"latitude": 0}, {"accuracy_m": 200}, {"speed_kmh": 200}, {"speed_kmh": None}])
def test_sample_within_the_limits_is_plausible(changes):
    assert is_plausible(replace(SAMPLE, **changes), None)


@pytest.mark.parametrize(("interval_s", "is_expected_plausible"), [(120, False), (121, True)])
def test_implied_speed_is_checked_only_within_two_minutes(interval_s, is_expected_plausible):
    distant_sample = replace(SAMPLE, latitude=26, recorded_at=SAMPLE.recorded_at + timedelta(seconds=interval_s))

    assert is_plausible(distant_sample, SAMPLE) is is_expected_plausible


def test_crossing_the_antimeridian_is_plausible():
    previous_sample = replace(SAMPLE, longitude=179.999)
    sample = replace(SAMPLE, longitude=-179.999, recorded_at=SAMPLE.recorded_at + timedelta(seconds=15))

    assert is_plausible(sample, previous_sample)
