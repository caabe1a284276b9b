"""Writes inspections directly, because the service refuses a campaign inspection that is over 72 hours old."""

from datetime import date, timedelta
from random import Random

from django.utils import timezone

from dev.seed.company import Company
from dev.seed.photos import create_sample_photo
from siteway.core.company_time import get_day_start
from siteway.inspections.models import Campaign, ChecklistTemplate, Inspection, InspectionResult, ItemResult

WORKING_MINUTES = range(8 * 60, 16 * 60)


def get_relative_date(day_offset: int) -> date:
    return timezone.localdate() + timedelta(days=day_offset)


def compute_odometer_km(plate: str, day_offset: int) -> int:
    """Seeding by `plate` gives each vehicle a fixed daily distance, so its readings only rise."""
    random = Random(plate)
    return random.randrange(30_000, 190_000) + day_offset * random.randrange(60, 180)


def create_inspection(
    company: Company,
    *,
    plate: str,
    day_offset: int,
    template: ChecklistTemplate,
    remark_by_failed_code: dict[str, str],
    campaign: Campaign | None = None,
) -> Inspection:
    inspector = company.user_by_login["inspector"]
    minute = Random(f"{plate} {day_offset}").choice(WORKING_MINUTES)
    inspected_at = get_day_start(get_relative_date(day_offset)) + timedelta(minutes=minute)
    failed_items = [item for item in template.items if item["code"] in remark_by_failed_code]
    inspection = Inspection.objects.create(
        vehicle=company.vehicle_by_plate[plate],
        inspector=inspector,
        template=template,
        campaign=campaign,
        odometer_km=compute_odometer_km(plate, day_offset),
        signature_name=inspector.name,
        inspected_at=inspected_at,
        created_at=inspected_at,
        defect_count=len(failed_items),
        critical_defect_count=sum(item["is_critical"] for item in failed_items),
    )
    create_results(inspection, remark_by_failed_code)
    return inspection


def create_results(inspection: Inspection, remark_by_failed_code: dict[str, str]) -> None:
    results = []
    for sequence, item in enumerate(inspection.template.items, start=1):
        result = InspectionResult(
            inspection=inspection, sequence=sequence, code=item["code"], label=item["label"], result=ItemResult.PASS
        )
        if remark := remark_by_failed_code.get(item["code"]):
            result.result = ItemResult.FAIL
            result.is_critical = item["is_critical"]
            result.remark = remark
            result.photo = create_sample_photo(uploader=inspection.inspector, subject="vehicle_part")
        results.append(result)
    InspectionResult.objects.bulk_create(results)
