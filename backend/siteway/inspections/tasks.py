from celery import shared_task

from siteway.inspections.services import campaigns


@shared_task
def end_expired_campaigns() -> None:
    campaigns.end_expired_campaigns()
