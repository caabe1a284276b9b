"""A worker's two steps: build the preview of a job, and save a confirmed job."""

import logging
from collections import Counter
from collections.abc import Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from django.db import OperationalError, transaction
from django.utils import timezone

from siteway.core.idempotency import compute_fingerprint
from siteway.core.roles import Role
from siteway.imports.constants import PENDING_JOB_TIMEOUT
from siteway.imports.errors import UnreadableFileError
from siteway.imports.importers import IMPORTER_CLASS_BY_KIND
from siteway.imports.importers.base import Importer
from siteway.imports.models import PENDING_STATUSES, ImportJob, ImportOutcome, ImportRow, ImportStatus
from siteway.imports.planned_rows import PlannedRow
from siteway.imports.planning import RowPlanner
from siteway.imports.progress import ProgressReporter, publish_job_change
from siteway.imports.reading.tables import read_table
from siteway.imports.text import normalize_text, truncate_text
from siteway.notifications.audiences import select_role
from siteway.notifications.events import publish_change

logger = logging.getLogger(__name__)

READ_PERCENT = 15
PLANNED_PERCENT = 50


@transaction.atomic
def process_job(job_id: UUID) -> None:
    """The row lock marks the job as running. If the worker dies, the lock is released and the sweep retries."""
    pending_jobs = ImportJob.objects.filter(status__in=PENDING_STATUSES)
    job = pending_jobs.select_for_update(no_key=True, skip_locked=True).filter(id=job_id).first()
    if job is None:
        return
    if job.queued_at < timezone.now() - PENDING_JOB_TIMEOUT:
        fail_job(job, "The server could not finish this import in time. Nothing was saved. Upload the file again.")
        return
    try:
        run_job(job)
    except UnreadableFileError as error:
        fail_job(job, error.message)
    except OperationalError:
        # A deadlock or a lost connection is transient, so the job stays pending.
        raise
    except Exception:
        logger.exception("Import job %s failed", job.id)
        fail_job(job, "Something went wrong on the server. Nothing was saved. Upload the file again.")


def fail_job(job: ImportJob, message: str) -> None:
    update_job(job, status=ImportStatus.FAILED, error_message=message, content=b"")


def update_job(job: ImportJob, **values: Any) -> None:
    ImportJob.objects.filter(id=job.id).update(**values)
    publish_job_change(job)


@transaction.atomic
def run_job(job: ImportJob) -> None:
    """Save exactly what the confirmed preview showed. If the result would now differ, ask again with a new preview."""
    importer_class = IMPORTER_CLASS_BY_KIND[job.kind]
    table = read_table(bytes(job.content), importer_class.columns, importer_class.key_column)
    is_confirmed = job.status == ImportStatus.SAVING
    if is_confirmed:
        updated_rows = job.rows.filter(outcome=ImportOutcome.UPDATED)
        importer_class.lock_records(list(updated_rows.values_list("record_id", flat=True)))

    importer = importer_class()
    progress = ProgressReporter(job)
    batches = progress.iterate_batches(table.rows, start_percent=READ_PERCENT, end_percent=PLANNED_PERCENT)
    rows = RowPlanner(importer).plan_rows(chain.from_iterable(batches))
    fingerprint = compute_fingerprint({"rows": [(row.changes, row.errors, row.affected_work_count) for row in rows]})

    if is_confirmed and fingerprint == job.preview_fingerprint:
        save_records(importer, [row for row in rows if row.is_saved], progress)
        update_job(job, status=ImportStatus.COMPLETED, content=b"")
    else:
        replace_preview_rows(job, importer, rows, progress)
        update_job(
            job,
            status=ImportStatus.READY,
            preview_version=job.preview_version + 1,
            preview_fingerprint=fingerprint,
            ignored_columns=table.ignored_headers,
            **count_outcomes(rows),
        )


def save_records(importer: Importer[Any], rows: Sequence[PlannedRow[Any]], progress: ProgressReporter) -> None:
    for batch in progress.iterate_batches(rows, start_percent=PLANNED_PERCENT, end_percent=100):
        importer.save_batch(batch)
    importer.announce_changes(rows)
    publish_change(topics=importer.topics, audience=select_role(Role.ADMINISTRATOR))


def replace_preview_rows(
    job: ImportJob, importer: Importer[Any], rows: Sequence[PlannedRow[Any]], progress: ProgressReporter
) -> None:
    job.rows.all().delete()
    for batch in progress.iterate_batches(rows, start_percent=PLANNED_PERCENT, end_percent=100):
        ImportRow.objects.bulk_create(build_preview_row(job, importer, row) for row in batch)


def build_preview_row(job: ImportJob, importer: Importer[Any], row: PlannedRow[Any]) -> ImportRow:
    return ImportRow(
        job_id=job.id,
        row_number=row.source.number,
        outcome=row.outcome,
        label=truncate_text(normalize_text(importer.build_label(row))),
        summary=importer.build_summary(row) if row.outcome == ImportOutcome.CREATED else "",
        record_id=row.previous.id if row.previous else None,
        cell_changes=row.changes if row.outcome == ImportOutcome.UPDATED else [],
        cell_errors=row.errors,
        affected_work_count=row.affected_work_count,
    )


def count_outcomes(rows: Sequence[PlannedRow[Any]]) -> dict[str, int]:
    outcome_counts = Counter(row.outcome for row in rows)
    return {
        "created_count": outcome_counts[ImportOutcome.CREATED],
        "updated_count": outcome_counts[ImportOutcome.UPDATED],
        "unchanged_count": outcome_counts[ImportOutcome.UNCHANGED],
        "refused_count": outcome_counts[ImportOutcome.REFUSED],
        "affected_work_count": sum(row.affected_work_count for row in rows),
    }
