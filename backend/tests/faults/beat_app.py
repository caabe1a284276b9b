"""The Celery app with its notification retry every second, so that the tests do not wait 30 s for it."""

from config.celery import app

app.conf.beat_schedule["siteway.notifications.tasks.deliver_pending_notifications"]["schedule"] = 1
