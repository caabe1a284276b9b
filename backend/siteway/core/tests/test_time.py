from datetime import UTC, date, datetime, timedelta

import pytest
from rest_framework.exceptions import ValidationError

from siteway.core.company_time import clamp_to_now, get_day_end, get_day_start
from siteway.core.serializers import BoundedDateTimeField


def test_day_starts_at_company_midnight():
    assert get_day_start(date(2027, 2, 16)) == datetime(2027, 2, 15, 18, 30, tzinfo=UTC)


def test_day_with_daylight_saving_change_has_23_hours(settings):
    settings.TIME_ZONE = "Europe/London"
    day = date(2027, 3, 28)

    assert get_day_end(day) - get_day_start(day) == timedelta(hours=23)


def test_future_timestamp_is_clamped_to_now(time_machine):
    now = datetime(2027, 1, 8, 10, tzinfo=UTC)
    time_machine.move_to(now, tick=False)

    assert clamp_to_now(now + timedelta(hours=2)) == now


@pytest.mark.parametrize("text", ["2027-01-08T10:00:00", "9999-12-31T23:59:59-12:00"])
def test_timestamp_field_refuses_naive_and_overflowing_values(text):
    with pytest.raises(ValidationError):
        BoundedDateTimeField().run_validation(text)
