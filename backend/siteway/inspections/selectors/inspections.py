from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django.shortcuts import get_object_or_404

from siteway.fleet.selectors import list_vehicles
from siteway.inspections.models import Inspection
from siteway.inspections.selectors.defects import list_defects
from siteway.photos.models import Photo


def list_inspections(
    *,
    search: str = "",
    vehicle_id: UUID | None = None,
    campaign_id: UUID | None = None,
    inspector_id: UUID | None = None,
) -> QuerySet[Inspection]:
    """List inspections, newest first. `search` matches the plate."""
    inspections = Inspection.objects.select_related("vehicle__hub", "inspector", "template", "campaign")
    if search:
        inspections = inspections.filter(vehicle__in=list_vehicles(search=search).values("id"))
    if vehicle_id:
        inspections = inspections.filter(vehicle_id=vehicle_id)
    if campaign_id:
        inspections = inspections.filter(campaign_id=campaign_id)
    if inspector_id:
        inspections = inspections.filter(inspector_id=inspector_id)
    return inspections.defer("template__items").order_by("-inspected_at", "id")


def get_inspection(inspection_id: UUID) -> Inspection:
    inspections = list_inspections().prefetch_related(
        "results",
        Prefetch("closed_defects", list_defects()),
        Prefetch("vehicle__defects", list_defects(is_open=True), to_attr="open_defects"),
    )
    return get_object_or_404(inspections, id=inspection_id)


def get_inspection_photo(*, inspection_id: UUID, photo_id: UUID) -> Photo:
    photos = Photo.objects.filter(inspection_results__inspection_id=inspection_id).distinct()
    return get_object_or_404(photos, id=photo_id)
