from datetime import timedelta

MAX_POSITION_BATCH_SIZE = 500
MAX_ACCURACY_M = 200
MAX_PLAUSIBLE_SPEED_KMH = 200
# A sample is compared with the previous plausible one only within this interval.
JUMP_FILTER_WINDOW = timedelta(minutes=2)
# A position older than this is shown as "Location delayed".
MAX_POSITION_AGE = timedelta(minutes=2)

# Travel speeds are straight-line distance over elapsed time, so they include detours and boarding.
DEFAULT_TRAVEL_SPEED_KMH = 30.0
MIN_TRAVEL_SPEED_KMH = 1.0
MIN_LEG_COUNT = 5
