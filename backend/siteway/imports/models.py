from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from siteway.accounts.models import User
from siteway.core.models import BaseModel


class ImportKind(models.TextChoices):
    USERS = "users"
    LOCATIONS = "locations"
    VEHICLES = "vehicles"


class ImportStatus(models.TextChoices):
    CHECKING = "checking"
    READY = "ready"
    SAVING = "saving"
    COMPLETED = "completed"
    FAILED = "failed"


PENDING_STATUSES = [ImportStatus.CHECKING, ImportStatus.SAVING]


class ImportOutcome(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REFUSED = "refused"


class ImportJob(BaseModel):
    """An uploaded file. While its status is pending, it is also the durable queue entry for a worker."""

    uploader = models.ForeignKey(User, on_delete=models.PROTECT, related_name="import_jobs", db_index=False)
    kind = models.CharField(max_length=10, choices=ImportKind.choices)
    file_name = models.CharField(max_length=255)
    # Stored in the database, so that workers need no shared disk. Emptied when the job ends.
    content = models.BinaryField()
    status = models.CharField(max_length=10, choices=ImportStatus.choices, default=ImportStatus.CHECKING)
    queued_at = models.DateTimeField(default=timezone.now)
    error_message = models.TextField(blank=True, help_text="Why the job failed. Nothing was saved.")
    preview_version = models.PositiveIntegerField(
        default=0, help_text="Above 1 if records changed before a confirmed preview was saved, so it was rebuilt."
    )
    preview_fingerprint = models.CharField(max_length=64, blank=True)
    ignored_columns = ArrayField(models.TextField(), default=list, help_text="The file's unrecognised headers.")
    created_count = models.PositiveIntegerField(default=0)
    updated_count = models.PositiveIntegerField(default=0)
    unchanged_count = models.PositiveIntegerField(default=0)
    refused_count = models.PositiveIntegerField(default=0)
    affected_work_count = models.PositiveIntegerField(default=0, help_text="Planned trips and journeys.")

    class Meta:
        indexes = [models.Index(fields=["uploader", "-created_at"], name="import_job_history")]

    def __str__(self) -> str:
        return self.file_name


class ImportProgress(models.Model):
    """Separate from ImportJob, whose row the worker keeps locked until it commits."""

    job = models.OneToOneField(ImportJob, primary_key=True, on_delete=models.CASCADE, related_name="progress")
    percent = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.percent}%"


class ImportRow(models.Model):
    """The preview of one row of the file."""

    job = models.ForeignKey(ImportJob, on_delete=models.CASCADE, related_name="rows", db_index=False)
    row_number = models.PositiveIntegerField(help_text="As a spreadsheet shows it.")
    outcome = models.CharField(max_length=10, choices=ImportOutcome.choices)
    label = models.TextField(blank=True)
    summary = models.TextField(blank=True, help_text="The values of a created record.")
    # The stored record that the row matches.
    record_id = models.UUIDField(null=True)
    cell_changes = models.JSONField()
    cell_errors = models.JSONField()
    affected_work_count = models.PositiveIntegerField()

    class Meta:
        indexes = [models.Index(fields=["job", "outcome", "row_number"], name="import_row_outcome")]
        constraints = [models.UniqueConstraint(fields=["job", "row_number"], name="import_row_number_unique")]

    def __str__(self) -> str:
        return f"Row {self.row_number}"
