from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from siteway.imports.cells import BooleanCell, TextCell
from siteway.imports.text import normalize_keyword


@dataclass(frozen=True, eq=False)
class Column:
    header: str
    # The field of the API's serializer.
    field: str
    cell_type: TextCell
    description: str
    example: str
    aliases: Sequence[str] = ()

    @cached_property
    def keywords(self) -> set[str]:
        return {normalize_keyword(name) for name in (self.header, *self.aliases)}


def find_column(columns: Sequence[Column], header: str) -> Column | None:
    keyword = normalize_keyword(header)
    return next((column for column in columns if keyword in column.keywords), None)


def count_known_headers(columns: Sequence[Column], cells: Sequence[str]) -> int:
    return len({find_column(columns, cell) for cell in set(cells)} - {None})


ACTIVE_COLUMN = Column(
    header="Active",
    field="is_active",
    cell_type=BooleanCell(),
    description="Yes or No. If it is empty, a new record is active and an existing one stays as it is.",
    example="Yes",
    aliases=["Is active"],
)
