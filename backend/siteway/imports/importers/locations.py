from collections import Counter
from collections.abc import Sequence

from siteway.core.topics import Topic
from siteway.fleet.administration.locations import LocationChange, announce_location_changes, list_affected_work
from siteway.imports.cells import CoordinateCell, HubCell, TextCell
from siteway.imports.columns import ACTIVE_COLUMN, Column
from siteway.imports.importers.base import Importer
from siteway.imports.planned_rows import PlannedRow
from siteway.locations.models import Location
from siteway.locations.serializers import LocationUpdateSerializer
from siteway.locations.services import validate_location


class LocationImporter(Importer[Location]):
    model = Location
    serializer_class = LocationUpdateSerializer
    topics = [Topic.LOCATIONS, Topic.HUBS]
    key_column = Column(
        header="Name",
        field="name",
        cell_type=TextCell(),
        description="A location that already has this name is updated.",
        example="Pipe Yard",
        aliases=["Location name", "Location", "Site name", "Site"],
    )
    label_columns = [key_column]
    columns = [
        key_column,
        Column(
            header="Latitude",
            field="latitude",
            cell_type=CoordinateCell(),
            description="Decimal degrees, negative in the south.",
            example="4.8156",
            aliases=["Lat"],
        ),
        Column(
            header="Longitude",
            field="longitude",
            cell_type=CoordinateCell(),
            description="Decimal degrees, negative in the west.",
            example="7.0498",
            aliases=["Lng", "Lon", "Long"],
        ),
        Column(
            header="Hub",
            field="hub_id",
            cell_type=HubCell(),
            description="The name of the hub that plans pickups here.",
            example="North Hub",
            aliases=["Hub name"],
        ),
        ACTIVE_COLUMN,
    ]

    def validate_row(self, row: PlannedRow[Location]) -> None:
        row.record.hub = self.references.hubs.record_by_id[row.record.hub_id]
        validate_location(row.record, row.previous)

    def review_rows(self, rows: Sequence[PlannedRow[Location]]) -> None:
        work_counts = Counter(change.location.id for change, _ in list_affected_work(list_changes(rows)))
        for row in rows:
            row.affected_work_count = work_counts[row.record.id]

    def announce_changes(self, rows: Sequence[PlannedRow[Location]]) -> None:
        announce_location_changes(list_changes(rows))


def list_changes(rows: Sequence[PlannedRow[Location]]) -> list[LocationChange]:
    return [LocationChange(row.record, row.previous) for row in rows if row.previous]
