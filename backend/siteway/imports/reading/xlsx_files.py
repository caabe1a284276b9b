import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import openpyxl

from siteway.imports.constants import MAX_EXPANDED_BYTES, MAX_EXPANSION_RATIO
from siteway.imports.errors import UnreadableFileError

# A number format that pads with zeros, after an optional literal prefix: 00000 or "E-"00000.
PADDED_FORMAT_PATTERN = re.compile(r'(?P<prefix>("[^"]*"|\\.|-)*)(?P<zeros>0+)')


def is_xlsx(content: bytes) -> bool:
    return content.startswith(b"PK\x03\x04")


@contextmanager
def report_damaged_workbook() -> Iterator[None]:
    try:
        yield
    # openpyxl has no base exception: damage raises the errors of zipfile, zlib, the XML parser or its own models.
    except Exception as error:
        raise UnreadableFileError("This workbook cannot be opened. Save it as XLSX or as CSV UTF-8.") from error


def validate_expanded_size(content: bytes) -> None:
    """Check the sizes that the archive declares, beyond which zipfile does not decompress."""
    with report_damaged_workbook(), zipfile.ZipFile(io.BytesIO(content)) as archive:
        expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    if expanded_bytes > min(MAX_EXPANDED_BYTES, MAX_EXPANSION_RATIO * len(content)):
        raise UnreadableFileError("This workbook is too large once unpacked. Copy only your rows into the template.")


def read_xlsx_sheets(content: bytes) -> dict[str, Iterator[list[str]]]:
    """Return the rows of each visible sheet, by its title."""
    with report_damaged_workbook():
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    return {sheet.title: read_sheet_rows(sheet) for sheet in workbook.worksheets if sheet.sheet_state == "visible"}


def read_sheet_rows(sheet: Any) -> Iterator[list[str]]:
    # Some exporters declare too small a range, and openpyxl would silently stop there.
    sheet.reset_dimensions()
    with report_damaged_workbook():
        for cells in sheet.iter_rows():
            yield [format_cell(cell) for cell in cells]


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if cell.data_type != "n" or value != int(value):
        return str(value)
    padded_format = PADDED_FORMAT_PATTERN.fullmatch(cell.number_format)
    if padded_format is None:
        return str(int(value))
    return re.sub(r'["\\]', "", padded_format["prefix"]) + str(int(value)).zfill(len(padded_format["zeros"]))
