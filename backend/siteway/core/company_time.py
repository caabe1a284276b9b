"""Dates and clock times in the company's time zone (settings.TIME_ZONE)."""

from datetime import UTC, date, datetime, time, timedelta

from django.utils import dateformat, timezone


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, tzinfo=timezone.get_default_timezone()).astimezone(UTC)


def get_day_end(day: date) -> datetime:
    """Return the exclusive end of `day`."""
    return get_day_start(day + timedelta(days=1))


def clamp_to_now(timestamp: datetime | None) -> datetime:
    """Return a phone's `timestamp`, or the time of receipt if it is missing or in the future."""
    now = timezone.now()
    return now if timestamp is None else min(timestamp, now)


def round_down_to_minute(timestamp: datetime) -> datetime:
    return timestamp.replace(second=0, microsecond=0)


def round_up_to_minute(timestamp: datetime) -> datetime:
    minute_start = round_down_to_minute(timestamp)
    return minute_start if minute_start == timestamp else minute_start + timedelta(minutes=1)


def format_time(timestamp: datetime) -> str:
    """Format as "07:30"."""
    return dateformat.format(timezone.localtime(timestamp), "H:i")


def format_date_time(timestamp: datetime) -> str:
    """Format as "Sat 9 Jan, 07:30"."""
    return dateformat.format(timezone.localtime(timestamp), "D j M, H:i")
