from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Value
from django.db.models.functions import Least
from django.utils import timezone

from siteway.accounts.models import User
from siteway.core.company_time import clamp_to_now
from siteway.core.errors import RuleViolationError
from siteway.fleet.assignment import lock_vehicle
from siteway.inspections.constants import MAX_CAMPAIGN_UPLOAD_DELAY_HOURS
from siteway.inspections.messages import format_window
from siteway.inspections.models import Campaign, ChecklistTemplate, Inspection, InspectionResult, ItemResult
from siteway.inspections.selectors.campaigns import get_assigned_campaign
from siteway.inspections.services.events import publish_inspection_change
from siteway.inspections.services.results import build_results
from siteway.inspections.services.vehicle_state import update_vehicle_state


@transaction.atomic
def submit_inspection(
    *,
    record_id: UUID,
    inspector: User,
    vehicle_id: UUID,
    template_id: UUID,
    odometer_km: int,
    signature_name: str,
    answers: list[dict[str, Any]],
    campaign_id: UUID | None = None,
    inspected_at: datetime | None = None,
) -> None:
    """Store an inspection. Its vehicle or template may have been deactivated while the phone was offline."""
    vehicle = lock_vehicle(vehicle_id)
    inspection = Inspection(
        id=record_id,
        vehicle=vehicle,
        inspector=inspector,
        template=get_template(template_id),
        odometer_km=odometer_km,
        signature_name=signature_name,
        inspected_at=clamp_to_now(inspected_at),
        reported_inspected_at=inspected_at,
    )
    if campaign_id:
        add_to_campaign(inspection, get_assigned_campaign(campaign_id, inspector=inspector, vehicle=vehicle))
    results = build_results(inspection, answers)
    inspection.defect_count = sum(result.result == ItemResult.FAIL for result in results)
    inspection.critical_defect_count = sum(result.is_critical for result in results)
    inspection.save()
    InspectionResult.objects.bulk_create(results)
    update_vehicle_state(vehicle)
    publish_inspection_change()


def get_template(template_id: UUID) -> ChecklistTemplate:
    template = ChecklistTemplate.objects.filter(id=template_id).first()
    if template is None:
        raise RuleViolationError("template_unavailable", "This checklist does not exist.", field="template_id")
    return template


def add_to_campaign(inspection: Inspection, campaign: Campaign) -> None:
    validate_campaign_window(campaign, inspection.inspected_at)
    if inspection.template_id != campaign.template_id:
        raise RuleViolationError(
            "campaign_template_mismatch", f"{campaign.title} uses another checklist.", field="campaign_id"
        )
    inspection.campaign = campaign
    # PostgreSQL's LEAST ignores the null of a vehicle that was not inspected before.
    campaign.targets.filter(vehicle=inspection.vehicle).update(
        inspected_at=Least("inspected_at", Value(inspection.inspected_at))
    )


def validate_campaign_window(campaign: Campaign, inspected_at: datetime) -> None:
    if not campaign.start_date <= timezone.localdate(inspected_at) <= campaign.end_date:
        raise RuleViolationError(
            "outside_campaign_window",
            f"This inspection is outside the window of {campaign.title} ({format_window(campaign)}).",
            field="campaign_id",
        )
    if timezone.now() - inspected_at > timedelta(hours=MAX_CAMPAIGN_UPLOAD_DELAY_HOURS):
        raise RuleViolationError(
            "outside_campaign_window",
            f"This inspection is more than {MAX_CAMPAIGN_UPLOAD_DELAY_HOURS} hours old, "
            f"so it no longer counts towards {campaign.title}.",
            field="campaign_id",
        )
