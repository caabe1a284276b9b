from datetime import date, timedelta

import pytest

from siteway.analytics.periods import BucketSize, Period, select_bucket_size, split_period


@pytest.mark.parametrize(
    ("day_count", "expected_size"),
    [(62, BucketSize.DAY), (63, BucketSize.WEEK), (366, BucketSize.WEEK), (367, BucketSize.MONTH)],
)
def test_bucket_size_grows_with_day_count(day_count, expected_size):
    start_date = date(2026, 1, 1)

    bucket_size = select_bucket_size(Period(start_date, start_date + timedelta(days=day_count - 1)))

    assert bucket_size == expected_size


def test_weeks_start_on_monday_and_are_clipped_to_period():
    buckets = split_period(Period(date(2025, 12, 27), date(2026, 1, 6)), BucketSize.WEEK)

    assert buckets == [
        Period(date(2025, 12, 27), date(2025, 12, 28)),
        Period(date(2025, 12, 29), date(2026, 1, 4)),
        Period(date(2026, 1, 5), date(2026, 1, 6)),
    ]


def test_months_follow_calendar_and_are_clipped_to_period():
    buckets = split_period(Period(date(2024, 1, 31), date(2024, 3, 2)), BucketSize.MONTH)

    assert buckets == [
        Period(date(2024, 1, 31), date(2024, 1, 31)),
        Period(date(2024, 2, 1), date(2024, 2, 29)),
        Period(date(2024, 3, 1), date(2024, 3, 2)),
    ]
