from datetime import timedelta

REFERENCE_PREFIX = "T"
MAX_STOP_COUNT = 50
MAX_TRIP_REQUEST_COUNT = 200
MAX_TRIP_DURATION = timedelta(hours=24)
# A pickup is expected between the requested time and this much later.
PICKUP_WINDOW = timedelta(minutes=15)
# The reservation outlasts the last stop by this much.
RESERVATION_MARGIN = timedelta(minutes=5)
# Start is available from this long before the first stop.
START_WINDOW = timedelta(hours=12)
LATENESS_TOLERANCE = timedelta(minutes=5)
# Requestors are told when the vehicle is this close to their pickup.
APPROACH_NOTICE_TIME = timedelta(minutes=5)
