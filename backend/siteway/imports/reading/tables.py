"""Finds the table in a file and maps its cells to columns."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from siteway.core.text import strip_padding
from siteway.imports.columns import Column, count_known_headers, find_column
from siteway.imports.constants import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_SCANNED_ROW_COUNT
from siteway.imports.errors import UnreadableFileError
from siteway.imports.reading.csv_files import read_csv_rows
from siteway.imports.reading.xlsx_files import is_xlsx, read_xlsx_sheets
from siteway.imports.text import truncate_text

# The key and one value. A title can equal a single header.
MIN_HEADER_COUNT = 2


@dataclass(frozen=True)
class SheetRow:
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Sheet:
    title: str
    header: SheetRow
    rows: Iterator[SheetRow]


@dataclass(frozen=True)
class TableRow:
    number: int
    text_by_column: dict[Column, str]
    has_surplus_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    ignored_headers: list[str]


def read_table(content: bytes, columns: Sequence[Column], key_column: Column) -> Table:
    sheet = select_sheet(content, columns, key_column)
    headers = sheet.header.cells
    index_by_column = map_columns(headers, columns)
    data_rows = (row for row in sheet.rows if row.cells != headers)
    rows = [
        TableRow(
            number=row.number,
            text_by_column={
                column: row.cells[index] if index < len(row.cells) else "" for column, index in index_by_column.items()
            },
            has_surplus_cells=any(row.cells[len(headers) :]),
        )
        for row in islice(data_rows, MAX_ROW_COUNT + 1)
    ]
    if not rows:
        raise UnreadableFileError("This file has no rows under its header.")
    if len(rows) > MAX_ROW_COUNT:
        raise UnreadableFileError(f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files.")
    ignored_headers = [truncate_text(header) for header in headers if header and not find_column(columns, header)]
    return Table(rows, ignored_headers)


def select_sheet(content: bytes, columns: Sequence[Column], key_column: Column) -> Sheet:
    rows_by_title = read_xlsx_sheets(content) if is_xlsx(content) else {"": read_csv_rows(content, columns)}
    sheets = [
        sheet for title, rows in rows_by_title.items() if (sheet := find_header(title, iterate_rows(rows), columns))
    ]
    if not sheets:
        headers = ", ".join(column.header for column in columns)
        raise UnreadableFileError(f"No header row was found. Start the file with these column names: {headers}.")
    keyed_sheets = [sheet for sheet in sheets if count_known_headers([key_column], sheet.header.cells)]
    if not keyed_sheets:
        raise UnreadableFileError(
            f"The header in row {sheets[0].header.number} has no “{key_column.header}” column. Rows are matched by it."
        )
    if len(keyed_sheets) > 1:
        first, second, *_ = keyed_sheets
        raise UnreadableFileError(
            f"The sheets “{first.title}” and “{second.title}” both have these columns. Keep only the one to import."
        )
    return keyed_sheets[0]


def iterate_rows(rows: Iterator[list[str]]) -> Iterator[SheetRow]:
    """Number the rows, and skip the empty ones."""
    for number, raw_cells in enumerate(rows, start=1):
        if number > MAX_SCANNED_ROW_COUNT or len(raw_cells) > MAX_COLUMN_COUNT:
            raise UnreadableFileError(
                f"This file reaches beyond row {MAX_SCANNED_ROW_COUNT:,} or column {MAX_COLUMN_COUNT}. "
                "Delete the unused rows and columns."
            )
        cells = [strip_padding(cell) if cell else "" for cell in raw_cells]
        if any(cells):
            yield SheetRow(number, cells)


def find_header(title: str, rows: Iterator[SheetRow], columns: Sequence[Column]) -> Sheet | None:
    """The header is the first of the top rows with the most known column names."""
    top_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    header_counts = [count_known_headers(columns, row.cells) for row in top_rows]
    if max(header_counts, default=0) < MIN_HEADER_COUNT:
        return None
    header_index = header_counts.index(max(header_counts))
    return Sheet(title, header=top_rows[header_index], rows=chain(top_rows[header_index + 1 :], rows))


def map_columns(headers: Sequence[str], columns: Sequence[Column]) -> dict[Column, int]:
    index_by_column: dict[Column, int] = {}
    for index, header in enumerate(headers):
        column = find_column(columns, header)
        if column is None:
            continue
        if column in index_by_column:
            raise UnreadableFileError(
                f"Columns {index_by_column[column] + 1} and {index + 1} both mean “{column.header}”. Remove one."
            )
        index_by_column[column] = index
    return index_by_column
