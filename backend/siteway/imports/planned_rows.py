from dataclasses import dataclass, field
from typing import Any, Generic, TypedDict, TypeVar

from siteway.accounts.models import User
from siteway.fleet.models import Vehicle
from siteway.imports.columns import Column
from siteway.imports.models import ImportOutcome
from siteway.imports.reading.tables import TableRow
from siteway.imports.text import truncate_text
from siteway.locations.models import Location

RecordT = TypeVar("RecordT", bound=User | Location | Vehicle)


class CellChange(TypedDict):
    column: str
    old_value: str
    new_value: str


class CellError(TypedDict):
    column: str | None
    value: str
    message: str


@dataclass
class PlannedRow(Generic[RecordT]):
    """What saving one row of the file would do."""

    source: TableRow
    # The unsaved result, and the stored record that the row matches.
    record: RecordT
    previous: RecordT | None = None
    changed_values: dict[str, Any] = field(default_factory=dict)
    changes: list[CellChange] = field(default_factory=list)
    errors: list[CellError] = field(default_factory=list)
    affected_work_count: int = 0

    @property
    def outcome(self) -> ImportOutcome:
        if self.errors:
            return ImportOutcome.REFUSED
        if self.previous is None:
            return ImportOutcome.CREATED
        return ImportOutcome.UPDATED if self.changes else ImportOutcome.UNCHANGED

    @property
    def is_saved(self) -> bool:
        return bool(self.changes) and not self.errors

    def add_error(self, column: Column | None, message: str) -> None:
        value = truncate_text(self.source.text_by_column.get(column, "")) if column else ""
        self.errors.append({"column": column.header if column else None, "value": value, "message": message})
