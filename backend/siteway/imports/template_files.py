"""A template has no example row, which could be imported by mistake."""

import csv
import io
from typing import Any

import openpyxl
from django.db.models import TextChoices
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from siteway.imports.importers import IMPORTER_CLASS_BY_KIND

MIN_COLUMN_WIDTH = 24


class TemplateFormat(TextChoices):
    XLSX = "xlsx"
    CSV = "csv"


MEDIA_TYPE_BY_FORMAT: dict[str, str] = {
    TemplateFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    TemplateFormat.CSV: "text/csv",
}


def describe_columns(kind: str) -> list[dict[str, Any]]:
    importer_class = IMPORTER_CLASS_BY_KIND[kind]
    required_columns = importer_class.list_required_columns()
    return [
        {
            "header": column.header,
            "is_required": column in required_columns,
            "example": column.example,
            "description": column.description,
        }
        for column in importer_class.columns
    ]


def build_template(*, kind: str, file_format: str) -> bytes:
    columns = describe_columns(kind)
    headers = [column["header"] for column in columns]
    if file_format == TemplateFormat.CSV:
        return build_csv([headers])
    guide_rows = [
        [column["header"], "Yes" if column["is_required"] else "No", column["example"], column["description"]]
        for column in columns
    ]
    return build_xlsx(
        {kind.capitalize(): [headers], "Guide": [["Column", "Required", "Example", "Notes"], *guide_rows]}
    )


def build_csv(rows: list[list[str]]) -> bytes:
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    # The byte-order mark makes Excel open and save the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")


def build_xlsx(rows_by_title: dict[str, list[list[str]]]) -> bytes:
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.worksheets[0])
    for title, rows in rows_by_title.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
        sheet.freeze_panes = "A2"
        for column_number, texts in enumerate(zip(*rows, strict=True), start=1):
            sheet.cell(row=1, column=column_number).font = Font(bold=True)
            dimension = sheet.column_dimensions[get_column_letter(column_number)]
            dimension.width = max(MIN_COLUMN_WIDTH, *map(len, texts))
            # A text column keeps the leading zeros of what is typed into it.
            dimension.number_format = FORMAT_TEXT
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
