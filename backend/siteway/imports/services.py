import hashlib
from typing import TYPE_CHECKING
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from siteway.accounts.models import User
from siteway.core.constants import MAX_FILE_BYTES
from siteway.core.errors import ConflictError, PayloadTooLargeError, RuleViolationError
from siteway.core.idempotency import create_idempotently
from siteway.core.jobs import enqueue_on_commit
from siteway.imports.models import ImportJob, ImportProgress, ImportStatus
from siteway.imports.reading.xlsx_files import is_xlsx, validate_expanded_size
from siteway.imports.selectors import get_job
from siteway.imports.tasks import process_import_job

if TYPE_CHECKING:
    from django.core.files import File


def upload_file(*, record_id: UUID, uploader: User, kind: str, file: "File[bytes]") -> bool:
    """Queue the preview of `file` and return True, or return False if this call repeats an earlier upload."""
    if file.size > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            "file_too_large", "This file is larger than 10 MB. Split it into smaller files.", field="file"
        )
    content = file.read()
    if is_xlsx(content):
        validate_expanded_size(content)

    def create_job() -> None:
        job = ImportJob.objects.create(id=record_id, uploader=uploader, kind=kind, file_name=str(file), content=content)
        ImportProgress.objects.create(job=job)
        enqueue_on_commit(process_import_job, str(job.id))

    return create_idempotently(
        model=ImportJob,
        record_id=record_id,
        content={"user_id": uploader.id, "kind": kind, "sha256": hashlib.sha256(content).hexdigest()},
        create=create_job,
    )


@transaction.atomic
def confirm_job(*, job_id: UUID, uploader: User, preview_version: int, can_skip_refused_rows: bool) -> None:
    job = get_job(job_id=job_id, uploader=uploader)
    if job.status in (ImportStatus.SAVING, ImportStatus.COMPLETED):
        return
    validate_confirmation(job, preview_version=preview_version, can_skip_refused_rows=can_skip_refused_rows)
    # A conditional update instead of a row lock, which would wait for a worker that is saving the job.
    ready_job = ImportJob.objects.filter(id=job.id, status=ImportStatus.READY, preview_version=preview_version)
    if ready_job.update(status=ImportStatus.SAVING, queued_at=timezone.now()):
        ImportProgress.objects.filter(job=job).update(percent=0)
        enqueue_on_commit(process_import_job, str(job.id))


def validate_confirmation(job: ImportJob, *, preview_version: int, can_skip_refused_rows: bool) -> None:
    if job.status != ImportStatus.READY:
        raise RuleViolationError("import_not_ready", job.error_message or "The file is still being checked.")
    if preview_version != job.preview_version:
        raise ConflictError("preview_outdated", "Some records have changed since this preview. Check the new one.")
    if job.refused_count and not can_skip_refused_rows:
        raise RuleViolationError(
            "import_has_refused_rows", "Some rows were refused. Correct the file, or import without those rows."
        )
