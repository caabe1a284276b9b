from abc import ABC, abstractmethod
from collections.abc import Sequence
from typing import Any, Generic
from uuid import UUID

from django.db.models import QuerySet

from siteway.core.serializers import InputSerializer
from siteway.core.topics import Topic
from siteway.imports.columns import Column
from siteway.imports.name_index import load_references
from siteway.imports.planned_rows import PlannedRow, RecordT
from siteway.imports.text import normalize_name


class Importer(ABC, Generic[RecordT]):
    """What differs between the kinds of import. An instance holds the stored records, so a row runs no query."""

    model: type[RecordT]
    # The serializer of the endpoint that updates one record.
    serializer_class: type[InputSerializer]
    columns: Sequence[Column]
    key_column: Column
    # The columns that make up the title of a row in the preview.
    label_columns: Sequence[Column]
    topics: Sequence[Topic]

    def __init__(self) -> None:
        self.record_by_key: dict[str, RecordT] = {
            self.normalize_key(getattr(record, self.key_column.field)): record for record in self.get_queryset()
        }
        self.references = load_references()

    @classmethod
    def get_queryset(cls) -> QuerySet[Any]:
        return cls.model.objects.all()

    @classmethod
    def get_column(cls, field: str | None) -> Column | None:
        return next((column for column in cls.columns if column.field == field), None)

    @classmethod
    def list_required_columns(cls) -> list[Column]:
        fields = cls.serializer_class().fields
        return [column for column in cls.columns if fields[column.field].required]

    @classmethod
    def lock_records(cls, record_ids: Sequence[UUID | None]) -> None:
        list(cls.get_queryset().filter(id__in=record_ids).select_for_update(no_key=True).order_by("id").only("id"))

    def normalize_key(self, key: str) -> str:
        return normalize_name(key)

    def get_stored_value(self, record: RecordT, field: str) -> Any:
        return getattr(record, field)

    def build_label(self, row: PlannedRow[RecordT]) -> str:
        """A file of updates may lack one of `label_columns`, in which case the stored value is used."""
        texts = (
            row.source.text_by_column.get(column) or getattr(row.record, column.field) for column in self.label_columns
        )
        return " · ".join(text for text in texts if text)

    def build_summary(self, row: PlannedRow[RecordT]) -> str:
        """List the new values that the label does not show."""
        label_headers = {column.header for column in self.label_columns}
        changes = [change for change in row.changes if change["column"] not in label_headers]
        return "\n".join(f"{change['column']}: {change['new_value']}" for change in changes)

    @abstractmethod
    def validate_row(self, row: PlannedRow[RecordT]) -> None:
        """Apply the rules of the single-record endpoints, which raise RuleViolationError."""

    def review_rows(self, rows: Sequence[PlannedRow[RecordT]]) -> None:
        """Add the errors and the affected work that depend on several of the created and updated `rows`."""

    def save_batch(self, rows: Sequence[PlannedRow[RecordT]]) -> None:
        # An upsert, because bulk_update builds a CASE expression with a branch for every row and field.
        model_fields = {field.attname for field in self.model._meta.fields}
        self.get_queryset().bulk_create(
            [row.record for row in rows],
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[column.field for column in self.columns if column.field in model_fields],
        )

    def announce_changes(self, rows: Sequence[PlannedRow[RecordT]]) -> None:
        """Tell the people whom the saved `rows` affect."""
