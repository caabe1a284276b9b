from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.utils import timezone

from siteway.tracking.models import VehiclePosition


@shared_task
def delete_expired_positions() -> None:
    cutoff_at = timezone.now() - timedelta(days=settings.POSITION_RETENTION_DAYS)
    VehiclePosition.objects.filter(recorded_at__lt=cutoff_at).delete()
