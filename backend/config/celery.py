import os
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

SCHEDULE_BY_TASK_NAME: dict[str, timedelta | crontab] = {
    "siteway.notifications.tasks.deliver_pending_notifications": timedelta(seconds=30),
    "siteway.accounts.tasks.send_pending_password_codes": timedelta(seconds=30),
    "siteway.commute_requests.tasks.alert_on_unassigned_requests": timedelta(minutes=1),
    "siteway.commute_requests.tasks.expire_unassigned_requests": timedelta(minutes=1),
    "siteway.imports.tasks.sweep_import_jobs": timedelta(minutes=1),
    "siteway.trip_suggestions.tasks.sweep_suggestion_runs": timedelta(minutes=1),
    "siteway.inspections.tasks.end_expired_campaigns": crontab(minute=1),
    "siteway.tracking.tasks.delete_expired_positions": crontab(hour=2, minute=0),
    "siteway.trips.tasks.learn_travel_speeds": crontab(hour=2, minute=20),
    "siteway.accounts.tasks.delete_expired_credentials": crontab(hour=2, minute=40),
}

app = Celery("siteway")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": schedule} for task_name, schedule in SCHEDULE_BY_TASK_NAME.items()
}
app.autodiscover_tasks()
