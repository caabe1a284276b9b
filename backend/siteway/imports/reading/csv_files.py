import csv
import io
import re
from collections.abc import Iterator, Sequence
from itertools import islice

import clevercsv

from siteway.imports.columns import Column, count_known_headers
from siteway.imports.constants import HEADER_SEARCH_ROW_COUNT
from siteway.imports.errors import UnreadableFileError

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_LENGTH = 10_000
ENCODING_MESSAGE = "This file is not UTF-8 text. Save it as CSV UTF-8 or as XLSX, and upload it again."


def read_csv_rows(content: bytes, columns: Sequence[Column]) -> Iterator[list[str]]:
    text = decode_content(content)
    # Without `strict`, an unclosed quotation mark would swallow the following rows.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=detect_delimiter(text, columns), skipinitialspace=True, strict=True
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


def decode_content(content: bytes) -> str:
    # A zero byte is valid UTF-8, but PostgreSQL cannot store it in text.
    if b"\0" in content:
        raise UnreadableFileError(ENCODING_MESSAGE)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise UnreadableFileError(ENCODING_MESSAGE) from error


def detect_delimiter(text: str, columns: Sequence[Column]) -> str:
    """Detect from the header line alone, because lists such as "Driver, Employee" in the data mislead detection."""
    lines = [line[:MAX_HEADER_LINE_LENGTH] for line in islice(io.StringIO(text, newline=None), HEADER_SEARCH_ROW_COUNT)]
    header_line = max(
        lines, key=lambda line: count_known_headers(columns, re.split(f"[{DELIMITERS}]", line)), default=""
    )
    dialect = clevercsv.Detector().detect(header_line, delimiters=DELIMITERS)
    return dialect.delimiter if dialect and dialect.delimiter else ","
