import pytest

from siteway.core.roles import Role
from siteway.imports.cells import BooleanCell, ChoiceListCell, CoordinateCell, IdentifierCell, IntegerCell
from siteway.imports.errors import InvalidCellError


def parse_text(cell_type, text):
    return cell_type.parse_text(text, references=None)


@pytest.mark.parametrize(
    "text", ["1200", "1200.0", "1200,00", "1\u00a0200", "1'200", "1,200.00", "1.200,00", "1.2E+03", "1200 KG"]
)
def test_integer_accepts_unambiguous_notations(text):
    assert parse_text(IntegerCell(unit="kg"), text) == 1200


@pytest.mark.parametrize("text", ["1,200", "12.000"])
def test_integer_with_ambiguous_separator_is_refused(text):
    with pytest.raises(InvalidCellError, match="thousands or a decimal"):
        parse_text(IntegerCell(), text)


@pytest.mark.parametrize("text", ["1.5", "1,200.50", "1.200.00", "12 t", "1e999"])
def test_integer_refuses_other_text(text):
    with pytest.raises(InvalidCellError, match="whole number"):
        parse_text(IntegerCell(), text)


@pytest.mark.parametrize("text", ["-4.815", "-4,815", "\N{MINUS SIGN}4.815°", "-4.815E+00"])
def test_coordinate_accepts_decimal_notations(text):
    assert parse_text(CoordinateCell(), text) == -4.815


@pytest.mark.parametrize("text", ["4.815 S", "4°48'54\"", "nan", "4.815.000", "4_8"])
def test_coordinate_refuses_other_notations(text):
    with pytest.raises(InvalidCellError, match="decimal degrees"):
        parse_text(CoordinateCell(), text)


@pytest.mark.parametrize(
    ("text", "expected"), [("Yes", True), ("TRUE", True), ("1", True), ("no", False), ("N", False)]
)
def test_boolean_accepts_common_words(text, expected):
    assert parse_text(BooleanCell(), text) is expected


@pytest.mark.parametrize("text", ["00123", '="00123"', "'00123"])
def test_identifier_keeps_leading_zeros(text):
    assert parse_text(IdentifierCell(), text) == "00123"


@pytest.mark.parametrize("text", ["1.23457E+11", "2027-01-02 00:00:00"])
def test_identifier_converted_by_spreadsheet_is_refused(text):
    with pytest.raises(InvalidCellError, match="Format the column as text"):
        parse_text(IdentifierCell(), text)


@pytest.mark.parametrize("text", ["Employee, Campaign owner", "requestor;campaign_owner;", "EMPLOYEE\nCampaign Owner"])
def test_roles_match_by_label_or_value(text):
    assert parse_text(ChoiceListCell(Role), text) == ["requestor", "campaign_owner"]


def test_control_character_is_refused():
    with pytest.raises(InvalidCellError, match="invisible character"):
        parse_text(IdentifierCell(), "\x1bKT 1")
