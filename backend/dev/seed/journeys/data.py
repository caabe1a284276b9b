from decimal import Decimal
from typing import Any, NamedTuple

from dev.seed.company_data import EAST_HUB, HARBOUR_HUB, NORTH_HUB


class Cargo(NamedTuple):
    planned_quantity: Decimal
    quantity_unit: str
    weight_kg: int


CARGO_BY_NAME = {
    "Cement": Cargo(Decimal(120), "bags", 6000),
    "Drill pipe": Cargo(Decimal(40), "pieces", 5600),
    "Valves": Cargo(Decimal(12), "crates", 1800),
    "Scaffolding": Cargo(Decimal("2.5"), "t", 2500),
    "Lubricating oil": Cargo(Decimal(20), "drums", 4000),
    "Empty pallets": Cargo(Decimal(60), "pieces", 1500),
    "Drinking water": Cargo(Decimal(6), "pallets", 4800),
    "Power cable": Cargo(Decimal(8), "reels", 3200),
    "Oxygen": Cargo(Decimal(36), "cylinders", 2400),
    "Barite": Cargo(Decimal(160), "bags", 4000),
    "Pump spares": Cargo(Decimal(5), "crates", 900),
    "Gravel": Cargo(Decimal("7.5"), "t", 7500),
}

PLANNER_LOGIN_BY_HUB = {NORTH_HUB: "planner", HARBOUR_HUB: "harbourplanner", EAST_HUB: "eastplanner"}

LOCATION_NAMES_BY_HUB = {
    NORTH_HUB: ["Main Store", "Pipe Yard", "Jetty 2", "Workshop", "Processing Plant", "North Camp"],
    HARBOUR_HUB: ["Tank Farm", "Harbour Gate", "Marine Base", "Jetty 2"],
    EAST_HUB: ["East Camp", "Gas Terminal", "Training Centre", "Main Store"],
}

SHORTAGE_REMARKS = ["Damaged on the road, set aside", "Counted twice with the driver", "Wrong grade, sent back"]
CANCELLATION_REASONS = ["The road is flooded", "The supplier's delivery is late", "The site has no crane today"]


def build_cargo_fields(cargo_name: str) -> dict[str, Any]:
    """Build the Segment fields that describe the cargo."""
    return {"cargo": cargo_name, **CARGO_BY_NAME[cargo_name]._asdict()}
