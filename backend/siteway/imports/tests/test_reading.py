import io

import openpyxl
import pytest

from siteway.imports.errors import UnreadableFileError
from siteway.imports.importers.users import UserImporter
from siteway.imports.reading.tables import read_table
from siteway.imports.template_files import build_xlsx
from siteway.imports.tests.helpers import replace_in_first_sheet, save_workbook

SHEET_ROWS = [["Employee number", "Name"], ["00123", "Obi, Zoë"]]
EXPECTED_CELLS = [{"Employee number": "00123", "Name": "Obi, Zoë"}]


def read_rows(content):
    content = content.encode() if isinstance(content, str) else content
    return read_table(content, UserImporter.columns, UserImporter.key_column).rows


def read_cells(content):
    return [{column.header: text for column, text in row.text_by_column.items()} for row in read_rows(content)]


def load_workbook(**rows_by_title):
    return openpyxl.load_workbook(io.BytesIO(build_xlsx(rows_by_title)))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param('\ufeffEmployee number,Name\r\n00123,"Obi, Zoë"\r\n', id="byte-order mark"),
        pytest.param("Employee number;Name\n00123;Obi, Zoë", id="semicolons"),
        pytest.param("sep=;\nEmployee number;Name\n00123;Obi, Zoë", id="separator line"),
        pytest.param("Employee number\tName\r00123\tObi, Zoë\r", id="tabs and carriage returns"),
        pytest.param(' NAME ,employee_number\n"Obi, Zoë", 00123\u200b\n', id="header case, spacing and order"),
        pytest.param("Staff, January, all hubs\n\nEmployee number;Name\n00123;Obi, Zoë", id="title"),
        pytest.param(";Employee number;Name;\n\n;;;\n;00123;Obi, Zoë;\n;;;\n", id="empty rows and columns"),
        pytest.param("Employee number;Name\n00123;Obi, Zoë\nEmployee number;Name\n", id="repeated header"),
    ],
)
def test_csv_variant_gives_same_cells(content):
    assert read_cells(content) == EXPECTED_CELLS


def test_lists_in_cells_do_not_change_detected_delimiter():
    content = "Employee number;Roles\n" + "1;Driver, Employee, Clerk\n" * 40

    assert read_cells(content)[0]["Roles"] == "Driver, Employee, Clerk"


def test_row_numbers_match_spreadsheet():
    rows = read_rows('Title\n\nEmployee number,Name\n1,"Two\nlines"\n\n2,Ann\n')

    assert [row.number for row in rows] == [4, 6]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("Employee number,Name\n1,Zoë".encode("cp1252"), "CSV UTF-8"),
        ("Employee number,Name\n1,Zoe".encode("utf-16-le"), "CSV UTF-8"),
        ("1,Ann\n2,Bo\n", "No header row"),
        ("\ufeff", "No header row"),
        ("Name,Email\nAnn,ann@example.com", "no “Employee number” column"),
        ("Employee number,Name,Full name\n1,Ann,Ann Obi", "Columns 2 and 3 both mean “Name”"),
        ("Employee number,Name\n", "no rows"),
        ('Employee number,Name\n1,"Ann\n2,Bo\n', "Row 2 has a stray quotation mark"),
    ],
)
def test_unreadable_file_gets_message_with_cause(content, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        read_rows(content)


def test_file_at_row_limit_is_read():
    assert len(read_rows("Employee number,Name\n" + "1,Ann\n" * 50_000)) == 50_000


def test_file_above_row_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="more than 50,000 rows"):
        read_rows("Employee number,Name\n" + "1,Ann\n" * 50_001)


@pytest.mark.parametrize(
    ("number_format", "expected_text"),
    [("00000", "00123"), ('"E-"00000', "E-00123"), ("General", "123"), ("#,##0.00", "123")],
)
def test_xlsx_number_keeps_zeros_of_its_format(number_format, expected_text):
    workbook = load_workbook(Staff=SHEET_ROWS)
    workbook["Staff"]["A2"] = 123
    workbook["Staff"]["A2"].number_format = number_format

    assert read_cells(save_workbook(workbook))[0]["Employee number"] == expected_text


def test_xlsx_table_is_found_among_other_and_hidden_sheets():
    workbook = load_workbook(Notes=[["Read this first"]], Old=SHEET_ROWS, Staff=SHEET_ROWS)
    workbook["Old"].sheet_state = "hidden"

    assert read_cells(save_workbook(workbook)) == EXPECTED_CELLS


def test_xlsx_with_two_matching_sheets_is_refused():
    with pytest.raises(UnreadableFileError, match="“North” and “East”"):
        read_rows(build_xlsx({"North": SHEET_ROWS, "East": SHEET_ROWS}))


def test_xlsx_is_read_beyond_its_declared_range():
    content = replace_in_first_sheet(build_xlsx({"Staff": SHEET_ROWS}), b'ref="A1:B2"', b'ref="A1:A1"')

    assert read_cells(content) == EXPECTED_CELLS


@pytest.mark.parametrize(
    ("appended_xml", "expected_message"), [(b'<row r="2000000000"/>', "beyond row"), (b"<row", "cannot be opened")]
)
def test_malformed_sheet_is_refused(appended_xml, expected_message):
    content = replace_in_first_sheet(build_xlsx({"Staff": SHEET_ROWS}), b"</sheetData>", appended_xml + b"</sheetData>")

    with pytest.raises(UnreadableFileError, match=expected_message):
        read_rows(content)


def test_sheet_that_declares_an_xml_entity_is_refused():
    """An entity can expand far beyond the archive's declared size. openpyxl refuses one only with defusedxml."""
    declaration = b'<!DOCTYPE worksheet [<!ENTITY text "text">]>'
    content = replace_in_first_sheet(build_xlsx({"Staff": SHEET_ROWS}), b"<worksheet", declaration + b"<worksheet")

    with pytest.raises(UnreadableFileError, match="cannot be opened"):
        read_rows(content)
