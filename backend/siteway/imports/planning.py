"""Works out what each row would do, without writing. The preview and the save share it."""

from collections.abc import Iterable
from copy import copy
from typing import Any

from openpyxl.cell.cell import ERROR_CODES
from rest_framework.exceptions import ValidationError
from rest_framework.fields import empty

from siteway.core.errors import RuleViolationError
from siteway.core.exception_handler import flatten_validation_detail
from siteway.core.saving import assign_fields
from siteway.imports.columns import Column
from siteway.imports.errors import InvalidCellError
from siteway.imports.importers.base import Importer
from siteway.imports.planned_rows import PlannedRow
from siteway.imports.reading.tables import TableRow


class RowPlanner:
    def __init__(self, importer: Importer[Any]) -> None:
        self.importer = importer
        # One instance serves every row, because building a serializer's fields costs more than validating.
        self.serializer = importer.serializer_class(partial=True)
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
        values = self.validate_values(row, self.parse_cells(row))
        if key := values.get(self.importer.key_column.field):
            self.match_record(row, self.importer.normalize_key(key))
        if not row.errors:
            self.apply_values(row, values)
        if row.is_saved:
            try:
                self.importer.validate_row(row)
            except RuleViolationError as error:
                row.add_error(self.importer.get_column(error.field), error.message)
        return row

    def parse_cells(self, row: PlannedRow[Any]) -> dict[str, Any]:
        values = {}
        for column, text in row.source.text_by_column.items():
            try:
                values[column.field] = self.parse_cell(column, text)
            except InvalidCellError as error:
                row.add_error(column, str(error))
        return {field: value for field, value in values.items() if value is not empty}

    def parse_cell(self, column: Column, text: str) -> Any:
        if text in ERROR_CODES:
            raise InvalidCellError("This cell holds a spreadsheet error. Correct its formula.")
        if text:
            return column.cell_type.parse_text(text, self.importer.references)
        if column in self.required_columns:
            raise InvalidCellError("Fill in this cell.")
        return column.cell_type.blank_value

    def validate_values(self, row: PlannedRow[Any], values: dict[str, Any]) -> dict[str, Any]:
        """Return the values that the API's serializer accepts, and add an error to `row` for each other one."""
        try:
            return dict(self.serializer.run_validation(values))
        except ValidationError as error:
            for path, message in flatten_validation_detail(error.detail):
                row.add_error(self.importer.get_column(path.split(".")[0]), message)
            return {field: value for field, value in values.items() if field not in error.detail}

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

    def apply_values(self, row: PlannedRow[Any], values: dict[str, Any]) -> None:
        for column in self.importer.columns:
            # A matched record keeps the stored spelling of its key.
            if column.field not in values or (row.previous and column is self.importer.key_column):
                continue
            old_text = self.format_stored_value(row, column)
            new_text = column.cell_type.format_value(values[column.field], self.importer.references)
            if new_text != (old_text or ""):
                row.changed_values[column.field] = values[column.field]
                row.changes.append({"column": column.header, "old_value": old_text, "new_value": new_text})
        assign_fields(row.record, row.changed_values)

    def format_stored_value(self, row: PlannedRow[Any], column: Column) -> str | None:
        if row.previous is None:
            return None
        stored_value = self.importer.get_stored_value(row.previous, column.field)
        return column.cell_type.format_value(stored_value, self.importer.references)
