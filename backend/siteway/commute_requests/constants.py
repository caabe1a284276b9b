from datetime import timedelta

MAX_PASSENGER_COUNT = 6
MAX_OPEN_REQUEST_COUNT = 3
MIN_LEAD_TIME = timedelta(minutes=60)
MAX_LEAD_TIME = timedelta(days=14)

# An unassigned request is urgent from this long before its pickup_at.
URGENT_LEAD_TIME = timedelta(minutes=30)
# An unassigned request expires this long after the later of its pickup_at and its returned_at.
EXPIRY_DELAY = timedelta(hours=2)
EXPIRY_REASON = "No vehicle was found in time."
