from collections.abc import Collection
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from siteway.imports.text import normalize_name
from siteway.locations.models import Hub, Location

NamedT = TypeVar("NamedT", Hub, Location)


class NameIndex(Generic[NamedT]):
    def __init__(self, records: Collection[NamedT]) -> None:
        self.record_by_id: dict[UUID, NamedT] = {record.id: record for record in records}
        self.record_by_name: dict[str, NamedT] = {normalize_name(record.name): record for record in records}

    def find_record(self, name: str) -> NamedT | None:
        return self.record_by_name.get(normalize_name(name))


@dataclass(frozen=True)
class References:
    """The records that cells refer to by name, loaded once for a file."""

    hubs: NameIndex[Hub]
    locations: NameIndex[Location]


def load_references() -> References:
    return References(hubs=NameIndex(Hub.objects.all()), locations=NameIndex(Location.objects.all()))
