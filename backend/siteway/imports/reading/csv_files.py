import csv
import io
import re
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import TextIO

import clevercsv

from siteway.imports.columns import Column, count_known_headers
from siteway.imports.constants import HEADER_SEARCH_ROW_COUNT
from siteway.imports.errors import UnreadableFileError

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_LENGTH = 10_000
ENCODING_MESSAGE = "This file is not UTF-8 text. Save it as CSV UTF-8 or as XLSX, and upload it again."


def read_csv_rows(content: bytes, columns: Sequence[Column]) -> Iterator[list[str]]:
    validate_encoding(content)
    # Without `strict`, an unclosed quotation mark would swallow the following rows.
    reader = csv.reader(
        open_text(content), delimiter=detect_delimiter(content, columns), skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number} has a stray quotation mark or a very long cell. Correct it, or save the file as XLSX."
        ) from error


def open_text(content: bytes) -> TextIO:
    """Decode while reading, because a StringIO holds four bytes for each character."""
    return io.TextIOWrapper(io.BytesIO(content), encoding="utf-8-sig", newline="")


def validate_encoding(content: bytes) -> None:
    # A zero byte is valid UTF-8, but PostgreSQL cannot store it in text.
    if b"\0" in content:
        raise UnreadableFileError(ENCODING_MESSAGE)
    try:
        content.decode()
    except UnicodeDecodeError as error:
        raise UnreadableFileError(ENCODING_MESSAGE) from error


def detect_delimiter(content: bytes, columns: Sequence[Column]) -> str:
    """Detect from the header line alone, because lists such as "Driver, Employee" in the data mislead detection."""
    lines = [line[:MAX_HEADER_LINE_LENGTH] for line in islice(open_text(content), HEADER_SEARCH_ROW_COUNT)]
    header_line = max(
        lines, key=lambda line: count_known_headers(columns, re.split(f"[{DELIMITERS}]", line)), default=""
    )
    dialect = clevercsv.Detector().detect(header_line, delimiters=DELIMITERS)
    return dialect.delimiter if dialect and dialect.delimiter else ","
