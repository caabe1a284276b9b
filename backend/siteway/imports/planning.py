"""Works out what each row would do, without writing. The preview and the save share it."""

from collections.abc import Iterable
from copy import copy
from typing import Any

from siteway.core.errors import RuleViolationError
from siteway.core.saving import assign_fields
from siteway.imports.cell_validation import CellValidator, ValidCell
from siteway.imports.columns import Column
from siteway.imports.errors import InvalidCellError
from siteway.imports.importers.base import Importer
from siteway.imports.planned_rows import PlannedRow
from siteway.imports.reading.tables import TableRow


class RowPlanner:
    def __init__(self, importer: Importer[Any]) -> None:
        self.importer = importer
        self.cell_validator = CellValidator(importer)
        self.required_columns = importer.list_required_columns()
        self.first_row_by_key: dict[str, PlannedRow[Any]] = {}

    def plan_rows(self, sources: Iterable[TableRow]) -> list[PlannedRow[Any]]:
        rows = [self.plan_row(source) for source in sources]
        self.importer.review_rows([row for row in rows if row.is_saved])
        return rows

    def plan_row(self, source: TableRow) -> PlannedRow[Any]:
        row = PlannedRow(source, record=self.importer.model())
        if source.has_surplus_cells:
            row.add_error(None, "This row has more cells than the header. Look for a stray value or separator.")
            return row
        cell_by_column = self.validate_cells(row)
        if key_cell := cell_by_column.get(self.importer.key_column):
            self.match_record(row, self.importer.normalize_key(key_cell.value))
        if not row.errors:
            self.apply_cells(row, cell_by_column)
        if row.is_saved:
            try:
                self.importer.validate_row(row)
            except RuleViolationError as error:
                row.add_error(self.importer.get_column(error.field), error.message)
        return row

    def validate_cells(self, row: PlannedRow[Any]) -> dict[Column, ValidCell]:
        cell_by_column = {}
        for column, text in row.source.text_by_column.items():
            try:
                if cell := self.cell_validator.validate_cell(column, text):
                    cell_by_column[column] = cell
            except InvalidCellError as error:
                row.add_error(column, str(error))
        return cell_by_column

    def match_record(self, row: PlannedRow[Any], key: str) -> None:
        first_row = self.first_row_by_key.setdefault(key, row)
        if first_row is not row:
            # Both are refused, because either could be the correct one.
            self.refuse_duplicate_key(row, other_row=first_row)
            if not first_row.errors:
                self.refuse_duplicate_key(first_row, other_row=row)
        row.previous = self.importer.record_by_key.get(key)
        if row.previous:
            row.record = copy(row.previous)
        else:
            self.refuse_missing_columns(row)

    def refuse_duplicate_key(self, row: PlannedRow[Any], *, other_row: PlannedRow[Any]) -> None:
        column = self.importer.key_column
        row.add_error(column, f"Row {other_row.source.number} has the same {column.header.lower()}. Keep only one.")

    def refuse_missing_columns(self, row: PlannedRow[Any]) -> None:
        for column in self.required_columns:
            if column not in row.source.text_by_column:
                row.add_error(column, f"This {row.record._meta.verbose_name} is new, so the file needs this column.")

    def apply_cells(self, row: PlannedRow[Any], cell_by_column: dict[Column, ValidCell]) -> None:
        for column in self.importer.columns:
            cell = cell_by_column.get(column)
            # A matched record keeps the stored spelling of its key.
            if cell is None or (row.previous and column is self.importer.key_column):
                continue
            old_value = self.format_stored_value(row, column)
            if cell.formatted_value != old_value:
                row.changed_values[column.field] = cell.value
                row.changes.append({"column": column.header, "old_value": old_value, "new_value": cell.formatted_value})
        assign_fields(row.record, row.changed_values)

    def format_stored_value(self, row: PlannedRow[Any], column: Column) -> str:
        if row.previous is None:
            return ""
        stored_value = self.importer.get_stored_value(row.previous, column.field)
        return column.cell_type.format_value(stored_value, self.importer.references)
