import gc
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from siteway.imports.constants import JOB_RETENTION
from siteway.imports.models import PENDING_STATUSES, ImportJob
from siteway.imports.processing import process_job


@shared_task
def process_import_job(job_id: str) -> None:
    # Every row stays referenced until the job ends, so collections free almost nothing but cost a third of its time.
    gc.disable()
    try:
        process_job(UUID(job_id))
    finally:
        gc.enable()


@shared_task
def sweep_import_jobs() -> None:
    """Requeue the jobs whose message was lost or whose worker died, and delete old jobs with their personal data."""
    for job_id in ImportJob.objects.filter(status__in=PENDING_STATUSES).values_list("id", flat=True):
        process_import_job.delay(str(job_id))
    ImportJob.objects.filter(queued_at__lt=timezone.now() - JOB_RETENTION).only("id").delete()
