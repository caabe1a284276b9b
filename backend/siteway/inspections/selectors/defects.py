from uuid import UUID

from django.db.models import Count, Prefetch, Q, QuerySet
from django.shortcuts import get_object_or_404

from siteway.fleet.models import Vehicle
from siteway.fleet.selectors import list_vehicles
from siteway.inspections.models import Defect, InspectionResult


def list_defects(
    *,
    search: str = "",
    is_open: bool | None = None,
    is_critical: bool | None = None,
    vehicle_id: UUID | None = None,
    campaign_id: UUID | None = None,
) -> QuerySet[Defect]:
    """List open defects before closed ones, each critical first and then newest first. `search` matches the plate."""
    defects = Defect.objects.select_related("vehicle__hub", "latest_result__inspection__inspector")
    if search:
        defects = defects.filter(vehicle__in=list_vehicles(search=search).values("id"))
    if is_open is not None:
        defects = defects.filter(is_open=is_open)
    if is_critical is not None:
        defects = defects.filter(is_critical=is_critical)
    if vehicle_id:
        defects = defects.filter(vehicle_id=vehicle_id)
    if campaign_id:
        campaign_results = InspectionResult.objects.filter(inspection__campaign_id=campaign_id, defect__isnull=False)
        defects = defects.filter(id__in=campaign_results.values("defect_id"))
    return defects.order_by("-is_open", "-is_critical", "-opened_at", "id")


def get_defect(defect_id: UUID) -> Defect:
    failed_results = InspectionResult.objects.select_related("inspection__inspector").order_by(
        "-inspection__inspected_at", "-inspection_id"
    )
    defects = list_defects().select_related("closing_inspection__inspector")
    return get_object_or_404(defects.prefetch_related(Prefetch("failed_results", failed_results)), id=defect_id)


def count_defects() -> dict[str, int]:
    defect_counts = Defect.objects.aggregate(
        open_count=Count("id", filter=Q(is_open=True)),
        open_critical_count=Count("id", filter=Q(is_open=True, is_critical=True)),
        closed_count=Count("id", filter=Q(is_open=False)),
    )
    out_of_service_count = Vehicle.objects.filter(is_active=True, is_out_of_service=True).count()
    return {**defect_counts, "out_of_service_count": out_of_service_count}
