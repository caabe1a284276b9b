"""Converts between a cell's text and the value that the API takes for the same field."""

import re
from decimal import Decimal
from typing import Any

from django.db.models import TextChoices
from django.utils.text import get_text_list
from rest_framework.fields import empty

from siteway.imports.errors import InvalidCellError
from siteway.imports.name_index import References
from siteway.imports.text import normalize_keyword, normalize_text, truncate_text

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]")
DECIMAL_PATTERN = re.compile(r"[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?", re.IGNORECASE)


class TextCell:
    # What an empty cell means in an optional column. `empty` leaves the stored value or the default.
    blank_value: Any = empty

    def parse_text(self, text: str, references: References) -> Any:
        normalized_text = normalize_text(text)
        if CONTROL_CHARACTER_PATTERN.search(normalized_text):
            raise InvalidCellError("This cell holds an invisible character. Retype it.")
        return normalized_text

    def format_value(self, value: Any, references: References) -> str:
        """Equal values must give equal text, because changes are detected by comparing it."""
        return str(value)


class IdentifierCell(TextCell):
    # Exporters write ="00123" or '00123 to keep leading zeros.
    TEXT_MARKER_PATTERN = re.compile(r"""="(.*)"|'(\d+)""")
    CONVERTED_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+|\d{4}-\d\d-\d\d \d\d:\d\d:\d\d", re.IGNORECASE)

    def parse_text(self, text: str, references: References) -> Any:
        if self.CONVERTED_PATTERN.fullmatch(text):
            raise InvalidCellError(
                "The spreadsheet turned this into a date or a rounded number. Format the column as text and retype it."
            )
        marked = self.TEXT_MARKER_PATTERN.fullmatch(text)
        return super().parse_text(marked.expand(r"\1\2") if marked else text, references)


class BooleanCell(TextCell):
    def parse_text(self, text: str, references: References) -> bool:
        if text.lower() in {"yes", "y", "true", "1"}:
            return True
        if text.lower() in {"no", "n", "false", "0"}:
            return False
        raise InvalidCellError("Write Yes or No.")

    def format_value(self, value: Any, references: References) -> str:
        return "Yes" if value else "No"


class IntegerCell(TextCell):
    AMBIGUOUS_PATTERN = re.compile(r"\d{1,3}[.,]\d{3}")
    # Groups of thousands, then an optional fraction after the other separator: "1.200,00".
    GROUPED_PATTERN = re.compile(r"\d{1,3}(?P<separator>[.,])\d{3}((?P=separator)\d{3})*((?!(?P=separator))[.,]\d+)?")

    def __init__(self, *, unit: str = "") -> None:
        self.unit = unit

    def parse_text(self, text: str, references: References) -> int:
        digits = re.sub(r"[\s'’]", "", text).lower().removesuffix(self.unit)
        if self.AMBIGUOUS_PATTERN.fullmatch(digits):
            raise InvalidCellError(
                f"{digits} could mean thousands or a decimal. Write a whole number with no separator, such as 1200."
            )
        if grouped := self.GROUPED_PATTERN.fullmatch(digits):
            digits = digits.replace(grouped["separator"], "")
        number = parse_decimal(digits)
        if number is None or not number.is_integer():
            raise InvalidCellError("Write a whole number.")
        return int(number)


class CoordinateCell(TextCell):
    def parse_text(self, text: str, references: References) -> float:
        # No coordinate reaches 1,000, so a comma is always the decimal separator.
        number = parse_decimal(text.removesuffix("°"))
        if number is None:
            raise InvalidCellError("Write decimal degrees, such as 4.8156 or -7.0498.")
        return number

    def format_value(self, value: Any, references: References) -> str:
        return format(Decimal(str(value)), "f")


class ChoiceCell(TextCell):
    def __init__(self, choices: type[TextChoices]) -> None:
        self.choices = choices
        self.choice_by_keyword = {
            normalize_keyword(name): choice for choice in choices for name in (choice.value, str(choice.label))
        }

    def parse_text(self, text: str, references: References) -> Any:
        choice = self.choice_by_keyword.get(normalize_keyword(text))
        if choice is None:
            raise InvalidCellError(f"“{truncate_text(text)}” is not known. Use {get_text_list(self.choices.labels)}.")
        return choice.value

    def format_value(self, value: Any, references: References) -> str:
        return str(self.choices(value).label)


class ChoiceListCell(ChoiceCell):
    def parse_text(self, text: str, references: References) -> list[str]:
        parse_choice = super().parse_text
        return [parse_choice(item, references) for item in split_list(text, separators=",;|/\n")]

    def format_value(self, value: Any, references: References) -> str:
        return ", ".join(str(choice.label) for choice in self.choices if choice in value)


class HubCell(TextCell):
    blank_value = None

    def parse_text(self, text: str, references: References) -> Any:
        hub = references.hubs.find_record(text)
        if hub is None:
            raise InvalidCellError("No hub has this name. Check the spelling, or add the hub first.")
        return hub.id

    def format_value(self, value: Any, references: References) -> str:
        return references.hubs.record_by_id[value].name if value else ""


class LocationListCell(TextCell):
    blank_value = ()

    def parse_text(self, text: str, references: References) -> list[Any]:
        # A name can contain a separator, so text is split only when it is not a name itself.
        if location := references.locations.find_record(text):
            return [location.id]
        separator = next((character for character in "\n;|," if character in text), None)
        if separator is None:
            raise InvalidCellError(
                f"No location is called “{truncate_text(text)}”. Check the spelling, or add it first."
            )
        names = split_list(text, separators=separator)
        return list({location_id for name in names for location_id in self.parse_text(name, references)})

    def format_value(self, value: Any, references: References) -> str:
        return "; ".join(sorted(references.locations.record_by_id[location_id].name for location_id in value))


def parse_decimal(text: str) -> float | None:
    digits = text.replace(",", ".").replace("\N{MINUS SIGN}", "-")
    return float(digits) if DECIMAL_PATTERN.fullmatch(digits) else None


def split_list(text: str, *, separators: str) -> list[str]:
    return [item.strip() for item in re.split(f"[{separators}]", text) if item.strip()]
