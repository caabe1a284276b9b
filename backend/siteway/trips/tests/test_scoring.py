from datetime import timedelta

import pytest

from siteway.trips.scoring import compute_score_components


def compute_score(lateness_minutes=(), overspeed_sample_count=0, unmarked_passenger_count=0):
    return compute_score_components(
        arrival_offsets=[timedelta(minutes=minutes) for minutes in lateness_minutes],
        overspeed_sample_count=overspeed_sample_count,
        unmarked_passenger_count=unmarked_passenger_count,
    ).score


@pytest.mark.parametrize(
    ("lateness_minutes", "expected_score"), [([], 100), ([0, 0, 15], 100), ([8, 8, 8], 94), ([-10, 20], 90), ([90], 60)]
)
def test_mean_lateness_beyond_5_minutes_costs_2_points_a_minute_up_to_40(lateness_minutes, expected_score):
    assert compute_score(lateness_minutes) == expected_score


@pytest.mark.parametrize(("sample_count", "expected_score"), [(1, 90), (3, 70), (5, 70)])
def test_overspeed_sample_costs_10_points_up_to_30(sample_count, expected_score):
    assert compute_score(overspeed_sample_count=sample_count) == expected_score


@pytest.mark.parametrize("passenger_count", [1, 4])
def test_unmarked_passengers_cost_20_points_in_total(passenger_count):
    assert compute_score(unmarked_passenger_count=passenger_count) == 80


@pytest.mark.parametrize(("lateness_minutes", "expected_score"), [(5.25, 100), (5.75, 99), (5.76, 98)])
def test_score_is_rounded_half_up(lateness_minutes, expected_score):
    assert compute_score([lateness_minutes]) == expected_score


def test_penalties_add_up():
    assert compute_score([600], overspeed_sample_count=50, unmarked_passenger_count=1) == 10
