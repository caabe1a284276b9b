from datetime import timedelta

MAX_RUN_REQUEST_COUNT = 2000
# No stop is suggested sooner than this, so that the planner can review it and the driver can reach it.
PREPARATION_TIME = timedelta(minutes=10)
# A run that is still queued after this long is enqueued again.
ENQUEUE_RETRY_DELAY = timedelta(seconds=20)
# A run that makes no progress for this long fails.
PROGRESS_TIMEOUT = timedelta(minutes=5)
RUN_RETENTION = timedelta(days=1)
