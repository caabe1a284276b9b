from random import Random

from dev.seed.company import HISTORY_DAY_COUNT, Company
from dev.seed.inspections.records import create_inspection
from siteway.inspections.selectors.templates import get_routine_template

NEVER_INSPECTED_PLATE = "KT 019 TK"
INTERVAL_DAY_COUNT = 27

# An offset of -30 makes a vehicle due today, and a lower one late. The other vehicles are not yet due.
LATEST_DAY_OFFSET_BY_PLATE = {"KT 551 BS": -1, "KT 117 VN": -33, "KT 308 CR": -30, "KT 594 VN": -30}

# Keyed by plate and inspection index. Index 0 is the latest inspection, so only its defects are still open.
FAILS_BY_INSPECTION = {
    ("KT 551 BS", 0): {"service_brakes": "Pedal sinks to the floor. Fluid is leaking at the rear left wheel."},
    ("KT 236 VN", 0): {"lights_and_reflectors": "Right rear indicator does not flash."},
    ("KT 642 CR", 0): {"mirrors_and_glass": "Stone chip in the windscreen, passenger side."},
    ("KT 128 BS", 0): {"emergency_equipment": "Fire extinguisher is past its service date."},
    ("KT 482 VN", 1): {"wipers_and_washers": "Washer jets are blocked."},
    ("KT 714 BS", 1): {"doors_and_exits": "Rear door sticks and needs two hands to open."},
    ("KT 387 TK", 1): {"load_restraints": "Two ratchet straps are frayed."},
    ("KT 271 CR", 1): {"horn": "Horn works only now and then."},
}


def seed_routine_inspections(company: Company) -> None:
    random = Random(4)
    template = get_routine_template()
    for plate in company.vehicle_by_plate:
        if plate == NEVER_INSPECTED_PLATE:
            continue
        latest_day_offset = LATEST_DAY_OFFSET_BY_PLATE.get(plate, random.randint(-26, -5))
        for index, day_offset in enumerate(range(latest_day_offset, -HISTORY_DAY_COUNT - 1, -INTERVAL_DAY_COUNT)):
            create_inspection(
                company,
                plate=plate,
                day_offset=day_offset,
                template=template,
                remark_by_failed_code=FAILS_BY_INSPECTION.get((plate, index), {}),
            )
