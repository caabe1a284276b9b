from typing import Any

from siteway.imports.importers.base import Importer
from siteway.imports.importers.locations import LocationImporter
from siteway.imports.importers.users import UserImporter
from siteway.imports.importers.vehicles import VehicleImporter
from siteway.imports.models import ImportKind

IMPORTER_CLASS_BY_KIND: dict[str, type[Importer[Any]]] = {
    ImportKind.USERS: UserImporter,
    ImportKind.LOCATIONS: LocationImporter,
    ImportKind.VEHICLES: VehicleImporter,
}
