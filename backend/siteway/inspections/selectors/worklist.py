"""What an inspector needs to list the vehicles that are due and to fill in any vehicle's form."""

from collections import defaultdict
from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet, Subquery
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from siteway.accounts.models import User
from siteway.fleet.models import Vehicle
from siteway.fleet.selectors import list_vehicles
from siteway.inspections.constants import REMARK_EXCERPT_LENGTH, ROUTINE_INSPECTION_INTERVAL
from siteway.inspections.models import Campaign, CampaignStatus, CampaignTarget, ChecklistItem
from siteway.inspections.selectors.campaigns import list_campaigns, select_assigned_campaigns
from siteway.inspections.selectors.defects import list_defects
from siteway.inspections.selectors.inspections import list_inspections
from siteway.inspections.selectors.templates import get_routine_template

# The whole fleet goes into one reply, and dictionaries cost much less to build than model instances.
Row = dict[str, Any]


def list_worklist_vehicles() -> list[Row]:
    return build_vehicle_rows(list_vehicles(is_active=True))


def get_worklist_vehicle(vehicle_id: UUID) -> Row:
    rows = build_vehicle_rows(list_vehicles().filter(id=vehicle_id))
    if not rows:
        raise Http404(f"No vehicle has the id {vehicle_id}")
    return rows[0]


def build_vehicle_rows(vehicles: QuerySet[Vehicle]) -> list[Row]:
    open_defects_by_vehicle_id = group_open_defects(vehicles)
    latest_inspection = list_inspections().filter(vehicle=OuterRef("id"))[:1]
    rows = vehicles.annotate(
        hub_name=F("hub__name"), odometer_read_at=Subquery(latest_inspection.values("inspected_at"))
    ).values()
    return [
        {
            **row,
            "routine_due_date": compute_due_date(row["last_routine_inspection_at"]),
            "open_defects": open_defects_by_vehicle_id[row["id"]],
        }
        for row in rows
    ]


def compute_due_date(last_routine_inspection_at: datetime | None) -> date:
    if last_routine_inspection_at is None:
        return timezone.localdate()
    return timezone.localdate(last_routine_inspection_at, timezone.get_default_timezone()) + ROUTINE_INSPECTION_INTERVAL


def group_open_defects(vehicles: QuerySet[Vehicle]) -> defaultdict[UUID, list[Row]]:
    defects = list_defects(is_open=True).filter(vehicle__in=vehicles.values("id"))
    rows = defects.values(
        "id",
        "vehicle_id",
        "is_critical",
        "opened_at",
        code=F("latest_result__code"),
        label=F("latest_result__label"),
        remark=F("latest_result__remark"),
    )
    rows_by_vehicle_id: defaultdict[UUID, list[Row]] = defaultdict(list)
    for row in rows:
        rows_by_vehicle_id[row["vehicle_id"]].append({**row, "remark_excerpt": truncate_remark(row["remark"])})
    return rows_by_vehicle_id


def truncate_remark(remark: str) -> str:
    return remark if len(remark) <= REMARK_EXCERPT_LENGTH else f"{remark[: REMARK_EXCERPT_LENGTH - 1]}…"


def list_worklist_campaigns(inspector: User) -> QuerySet[Campaign]:
    """Include campaigns that have not started, so that a phone which is offline on the start date has them."""
    remaining_targets = CampaignTarget.objects.filter(
        campaign=OuterRef("id"), inspected_at__isnull=True, vehicle__is_active=True
    ).order_by("vehicle__plate")
    return (
        list_campaigns(user=inspector, status=CampaignStatus.ACTIVE)
        .filter(select_assigned_campaigns(inspector))
        .annotate(remaining_vehicle_ids=ArraySubquery(remaining_targets.values("vehicle_id")))
        .order_by("end_date", "id")
    )


def get_vehicle_checklist(*, vehicle_id: UUID, inspector: User, campaign_id: UUID | None = None) -> Row:
    if campaign_id:
        campaigns = Campaign.objects.filter(select_assigned_campaigns(inspector), targets__vehicle_id=vehicle_id)
        template = get_object_or_404(campaigns, id=campaign_id).template
    else:
        template = get_routine_template()
    vehicle = get_worklist_vehicle(vehicle_id)
    return {
        "template_id": template.id,
        "template_name": template.name,
        "vehicle": vehicle,
        "items": merge_open_defects(template.items, vehicle["open_defects"]),
    }


def merge_open_defects(items: list[ChecklistItem], open_defects: list[Row]) -> list[Row]:
    """Attach each open defect to the item with its code, and append an item for a defect that has none."""
    row_by_code: dict[str, Row] = {item["code"]: {**item, "open_defect": None} for item in items}
    for defect in open_defects:
        defect_item = {"code": defect["code"], "label": defect["label"], "is_critical": False}
        row = row_by_code.setdefault(defect["code"], defect_item)
        row["is_critical"] = row["is_critical"] or defect["is_critical"]
        row["open_defect"] = defect
    return list(row_by_code.values())
