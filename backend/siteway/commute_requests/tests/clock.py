from datetime import datetime, timedelta

# 09:00 in the time zone of the test settings.
NOW = datetime.fromisoformat("2027-03-10T09:00:00+05:30")


def get_time(minutes):
    """Return the time `minutes` after NOW."""
    return NOW + timedelta(minutes=minutes)


def format_timestamp(minutes):
    """Return get_time(minutes) as the API formats it."""
    return get_time(minutes).isoformat()
