from collections.abc import Iterable
from typing import Any

from dev.seed.company import Company
from dev.seed.inspections.records import create_inspection, get_relative_date
from siteway.inspections.messages import notify_assigned_inspectors
from siteway.inspections.models import Campaign, CampaignStatus, CampaignTarget, ChecklistTemplate, OwnerDepartment

# Columns: code, label, is_critical
TYRE_ITEM_ROWS = [
    ("tread_depth", "Tread depth of 3 mm or more", True),
    ("sidewalls", "Sidewalls free of cuts and bulges", True),
    ("wheels", "Wheels", True),
    ("tyre_pressure", "Tyre pressure", False),
    ("even_wear", "Even wear", False),
    ("spare_tyre", "Spare tyre and jack", False),
    ("mud_flaps", "Mud flaps", False),
]
LOAD_ITEM_ROWS = [
    ("anchor_points", "Anchor points", True),
    ("headboard", "Headboard", True),
    ("tailgate_latches", "Tailgate latches", True),
    ("load_bed", "Load bed", False),
    ("tarpaulin", "Tarpaulin", False),
]
PASSENGER_ITEM_ROWS = [
    ("seat_belts", "Seat belts", True),
    ("seat_mountings", "Seat mountings", True),
    ("doors_and_exits", "Doors and exits", False),
    ("emergency_equipment", "Emergency equipment", False),
]

TYRE_REMAINING_PLATES = {"KT 260 TK", "KT 903 BS", "KT 642 CR", "KT 775 VN", "KT 019 TK", "KT 330 BS"}
TYRE_FAILS_BY_PLATE = {
    "KT 482 VN": {"tyre_pressure": "Front right is at 1.6 bar, should be 3.2."},
    "KT 714 BS": {"mud_flaps": "Rear left mud flap is torn off."},
    "KT 671 TK": {"even_wear": "Front tyres are wearing on the inner edge. Check the alignment."},
    "KT 463 VN": {"spare_tyre": "Spare tyre is cracked and holds no air."},
    "KT 916 TK": {"tyre_pressure": "Both inner rear tyres are low."},
}
TYRE_REINSPECTED_PLATES = ["KT 482 VN", "KT 916 TK"]

LOAD_INSPECTED_PLATES = ["KT 260 TK", "KT 671 TK", "KT 152 TK", "KT 387 TK", "KT 916 TK"]
LOAD_REINSPECTED_PLATE = "KT 845 TK"
LOAD_REMAINING_PLATE = "KT 538 TK"

BUS_PLATES = ["KT 903 BS", "KT 551 BS", "KT 714 BS", "KT 128 BS", "KT 330 BS"]


def seed_active_campaign(company: Company) -> None:
    campaign = create_campaign(
        company,
        plates=company.vehicle_by_plate,
        title="Rainy season tyres",
        focus="Tread, sidewalls and pressure on every vehicle before the roads get wet.",
        owner_department=OwnerDepartment.HSE,
        start_date=get_relative_date(-4),
        end_date=get_relative_date(7),
        template=create_template("Tyre check", TYRE_ITEM_ROWS),
        is_for_all_vehicles=True,
        status=CampaignStatus.ACTIVE,
    )
    notify_assigned_inspectors(campaign, [company.user_by_login["inspector"].id])
    for index, plate in enumerate(sorted(company.vehicle_by_plate.keys() - TYRE_REMAINING_PLATES)):
        inspect_target(company, campaign, plate, day_offset=-4 + index % 3, fails=TYRE_FAILS_BY_PLATE.get(plate, {}))
    for plate in TYRE_REINSPECTED_PLATES:
        inspect_target(company, campaign, plate, day_offset=-1, fails={})


def seed_ended_campaign(company: Company) -> None:
    campaign = create_campaign(
        company,
        plates=[*LOAD_INSPECTED_PLATES, LOAD_REINSPECTED_PLATE, LOAD_REMAINING_PLATE],
        title="Truck load securing",
        focus="Anchor points, headboards and latches on the trucks that carry pipe.",
        owner_department=OwnerDepartment.WORKSHOP,
        start_date=get_relative_date(-24),
        end_date=get_relative_date(-11),
        template=create_template("Load securing", LOAD_ITEM_ROWS),
        status=CampaignStatus.ENDED,
    )
    for index, plate in enumerate(LOAD_INSPECTED_PLATES):
        inspect_target(company, campaign, plate, day_offset=-23 + 2 * index, fails={})
    fails = {"anchor_points": "Weld on the front left anchor point is cracked."}
    inspect_target(company, campaign, LOAD_REINSPECTED_PLATE, day_offset=-20, fails=fails)
    inspect_target(company, campaign, LOAD_REINSPECTED_PLATE, day_offset=-19, fails={})


def seed_draft_campaign(company: Company) -> None:
    create_campaign(
        company,
        plates=BUS_PLATES,
        title="Bus seat belts and exits",
        focus="Every belt latches and every emergency exit opens from the inside.",
        owner_department=OwnerDepartment.HSE,
        start_date=get_relative_date(10),
        end_date=get_relative_date(21),
        template=create_template("Passenger safety", PASSENGER_ITEM_ROWS),
    )


def create_template(name: str, item_rows: list[tuple[str, str, bool]]) -> ChecklistTemplate:
    items = [{"code": code, "label": label, "is_critical": is_critical} for code, label, is_critical in item_rows]
    return ChecklistTemplate.objects.create(name=name, items=items)


def create_campaign(company: Company, *, plates: Iterable[str], **fields: Any) -> Campaign:
    campaign = Campaign.objects.create(owner=company.user_by_login["hse"], **fields)
    campaign.inspectors.add(company.user_by_login["inspector"])
    CampaignTarget.objects.bulk_create(
        CampaignTarget(campaign=campaign, vehicle=company.vehicle_by_plate[plate]) for plate in plates
    )
    return campaign


def inspect_target(company: Company, campaign: Campaign, plate: str, *, day_offset: int, fails: dict[str, str]) -> None:
    inspection = create_inspection(
        company,
        plate=plate,
        day_offset=day_offset,
        template=campaign.template,
        remark_by_failed_code=fails,
        campaign=campaign,
    )
    campaign.targets.filter(vehicle=inspection.vehicle, inspected_at=None).update(inspected_at=inspection.inspected_at)
