from functools import lru_cache
from typing import Any, NamedTuple

from openpyxl.cell.cell import ERROR_CODES
from rest_framework.exceptions import ValidationError
from rest_framework.fields import empty

from siteway.core.exception_handler import flatten_validation_detail
from siteway.imports.columns import Column
from siteway.imports.errors import InvalidCellError
from siteway.imports.importers.base import Importer

CACHE_SIZE = 4096


class ValidCell(NamedTuple):
    value: Any
    formatted_value: str


class CellValidator:
    """Validates a cell with the matching field of the API's serializer."""

    def __init__(self, importer: Importer[Any]) -> None:
        self.references = importer.references
        self.serializer = importer.serializer_class()
        # Roles, hubs and Yes or No repeat on almost every row.
        self.validate_cell = lru_cache(CACHE_SIZE)(self._validate_cell)

    def _validate_cell(self, column: Column, text: str) -> ValidCell | None:
        """Return None for an empty cell that leaves its field alone."""
        value = self._parse_cell(column, text)
        if value is empty:
            return None
        try:
            value = self.serializer.fields[column.field].run_validation(value)
            if validate_field := getattr(self.serializer, f"validate_{column.field}", None):
                value = validate_field(value)
        except ValidationError as error:
            messages = [message for _, message in flatten_validation_detail(error.detail)]
            raise InvalidCellError(" ".join(messages)) from error
        return ValidCell(value, column.cell_type.format_value(value, self.references))

    def _parse_cell(self, column: Column, text: str) -> Any:
        if text in ERROR_CODES:
            raise InvalidCellError("This cell holds a spreadsheet error. Correct its formula.")
        if text:
            return column.cell_type.parse_text(text, self.references)
        if self.serializer.fields[column.field].required:
            raise InvalidCellError("Fill in this cell.")
        return column.cell_type.blank_value
