from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from siteway.accounts.models import User
from siteway.imports.models import ImportJob, ImportRow


def list_jobs(*, uploader: User, kind: str | None = None) -> QuerySet[ImportJob]:
    jobs = ImportJob.objects.filter(uploader=uploader).select_related("progress").defer("content")
    if kind:
        jobs = jobs.filter(kind=kind)
    return jobs.order_by("-created_at")


def get_job(*, job_id: UUID, uploader: User) -> ImportJob:
    return get_object_or_404(list_jobs(uploader=uploader), id=job_id)


def list_rows(*, job: ImportJob, outcome: str | None = None) -> QuerySet[ImportRow]:
    rows = job.rows.order_by("row_number")
    return rows.filter(outcome=outcome) if outcome else rows
