"""Stores what a vehicle's inspections imply: its defects, service status, odometer and last routine inspection."""

from uuid import UUID

from django.db.models import Prefetch

from siteway.core.saving import assign_fields
from siteway.fleet.models import Vehicle
from siteway.fleet.service_status import set_out_of_service
from siteway.inspections.history import DefectRecord, InspectionRecord, replay_inspections
from siteway.inspections.messages import notify_vehicle_out_of_service
from siteway.inspections.models import Defect, Inspection, InspectionResult, ItemResult, VehicleEffect


def update_vehicle_state(vehicle: Vehicle) -> None:
    """Recompute everything that derives from the inspections of `vehicle`, which the caller has locked."""
    inspections = load_inspections(vehicle)
    history = replay_inspections(build_inspection_record(inspection) for inspection in inspections)
    save_defects(vehicle, inspections, history.defects)
    save_effects(inspections, history.effect_by_inspection_id)
    save_latest_readings(vehicle)
    if history.is_out_of_service and not vehicle.is_out_of_service:
        notify_vehicle_out_of_service(vehicle)
    set_out_of_service(vehicle=vehicle, is_out_of_service=history.is_out_of_service)


def load_inspections(vehicle: Vehicle) -> list[Inspection]:
    """Load the results of only those items that have ever failed, because no other answer affects the history."""
    failed_codes = InspectionResult.objects.filter(inspection__vehicle=vehicle, result=ItemResult.FAIL).values("code")
    results = InspectionResult.objects.filter(code__in=failed_codes)
    return list(vehicle.inspections.prefetch_related(Prefetch("results", results)))


def build_inspection_record(inspection: Inspection) -> InspectionRecord:
    results = inspection.results.all()
    return InspectionRecord(
        id=inspection.id,
        inspected_at=inspection.inspected_at,
        passed_codes={result.code for result in results if result.result == ItemResult.PASS},
        failed_codes={result.code for result in results if result.result == ItemResult.FAIL},
        critical_codes={result.code for result in results if result.is_critical},
    )


def save_defects(vehicle: Vehicle, inspections: list[Inspection], records: list[DefectRecord]) -> None:
    """Update the stored defects in place. A late upload can extend or split a defect but never removes one."""
    result_by_key = {
        (inspection.id, result.code): result for inspection in inspections for result in inspection.results.all()
    }
    defect_by_result_id = {defect.latest_result_id: defect for defect in vehicle.defects.all()}
    for record in records:
        failed_results = [result_by_key[inspection.id, record.code] for inspection in record.failed_inspections]
        matches = [defect_by_result_id[result.id] for result in failed_results if result.id in defect_by_result_id]
        save_defect(matches[-1] if matches else Defect(vehicle=vehicle), record, failed_results)


def save_defect(defect: Defect, record: DefectRecord, failed_results: list[InspectionResult]) -> None:
    closing_inspection = record.closing_inspection
    values = {
        "latest_result_id": failed_results[-1].id,
        "is_critical": record.is_critical,
        "opened_at": record.failed_inspections[0].inspected_at,
        "closed_at": closing_inspection.inspected_at if closing_inspection else None,
        "closing_inspection_id": closing_inspection.id if closing_inspection else None,
    }
    if any(getattr(defect, name) != value for name, value in values.items()):
        assign_fields(defect, values)
        defect.save()
    if unlinked_results := [result for result in failed_results if result.defect_id != defect.id]:
        defect.failed_results.add(*unlinked_results)


def save_effects(inspections: list[Inspection], effect_by_inspection_id: dict[UUID, VehicleEffect]) -> None:
    for inspection in inspections:
        if inspection.vehicle_effect != effect_by_inspection_id[inspection.id]:
            inspection.vehicle_effect = effect_by_inspection_id[inspection.id]
            inspection.save(update_fields=["vehicle_effect"])


def save_latest_readings(vehicle: Vehicle) -> None:
    inspections = vehicle.inspections.order_by("-inspected_at", "id")
    routine_inspections = inspections.filter(template__is_routine=True)
    vehicle.odometer_km = inspections.values_list("odometer_km", flat=True).first()
    vehicle.last_routine_inspection_at = routine_inspections.values_list("inspected_at", flat=True).first()
    vehicle.save(update_fields=["odometer_km", "last_routine_inspection_at"])
