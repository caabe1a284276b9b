"""Derives a vehicle's defects and service status from its inspections, without the database.

Phones upload late and out of order, so each upload replays the whole history in `inspected_at` order.
"""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime
from itertools import groupby
from uuid import UUID

from siteway.inspections.models import VehicleEffect

OUT_OF_SERVICE_EFFECTS = {VehicleEffect.TAKEN_OUT_OF_SERVICE, VehicleEffect.KEPT_OUT_OF_SERVICE}


@dataclass(frozen=True)
class InspectionRecord:
    id: UUID
    inspected_at: datetime
    passed_codes: set[str]
    failed_codes: set[str]
    # The subset of `failed_codes` that failed as critical.
    critical_codes: set[str]


@dataclass
class DefectRecord:
    code: str
    # Oldest first.
    failed_inspections: list[InspectionRecord] = field(default_factory=list)
    closing_inspection: InspectionRecord | None = None

    @property
    def is_critical(self) -> bool:
        return any(self.code in inspection.critical_codes for inspection in self.failed_inspections)


@dataclass
class VehicleHistory:
    open_defect_by_code: dict[str, DefectRecord] = field(default_factory=dict)
    closed_defects: list[DefectRecord] = field(default_factory=list)
    effect_by_inspection_id: dict[UUID, VehicleEffect] = field(default_factory=dict)
    is_out_of_service: bool = False

    @property
    def defects(self) -> list[DefectRecord]:
        return [*self.closed_defects, *self.open_defect_by_code.values()]


def replay_inspections(inspections: Iterable[InspectionRecord]) -> VehicleHistory:
    """Return the history of one vehicle. The order of `inspections` does not affect it.

    Among inspections with equal `inspected_at`, passes apply first, so only a strictly later pass clears a fail.
    """
    history = VehicleHistory()
    for _, group in groupby(sorted(inspections, key=get_sort_key), key=lambda inspection: inspection.inspected_at):
        simultaneous_inspections = list(group)
        for inspection in simultaneous_inspections:
            apply_passes(history, inspection)
        for inspection in simultaneous_inspections:
            apply_fails(history, inspection)
            effect = compute_effect(history, inspection)
            history.effect_by_inspection_id[inspection.id] = effect
            history.is_out_of_service = effect in OUT_OF_SERVICE_EFFECTS
    return history


def get_sort_key(inspection: InspectionRecord) -> tuple[datetime, bool, UUID]:
    return inspection.inspected_at, bool(inspection.failed_codes), inspection.id


def apply_passes(history: VehicleHistory, inspection: InspectionRecord) -> None:
    for code in sorted(inspection.passed_codes & history.open_defect_by_code.keys()):
        defect = history.open_defect_by_code.pop(code)
        defect.closing_inspection = inspection
        history.closed_defects.append(defect)


def apply_fails(history: VehicleHistory, inspection: InspectionRecord) -> None:
    for code in sorted(inspection.failed_codes):
        defect = history.open_defect_by_code.setdefault(code, DefectRecord(code))
        defect.failed_inspections.append(inspection)


def compute_effect(history: VehicleHistory, inspection: InspectionRecord) -> VehicleEffect:
    """Expects the defects of `history` to include `inspection`, and its service status to precede it."""
    if not history.is_out_of_service:
        return VehicleEffect.TAKEN_OUT_OF_SERVICE if inspection.critical_codes else VehicleEffect.KEPT_IN_SERVICE
    has_open_critical_defect = any(defect.is_critical for defect in history.open_defect_by_code.values())
    if inspection.failed_codes or has_open_critical_defect:
        return VehicleEffect.KEPT_OUT_OF_SERVICE
    return VehicleEffect.RETURNED_TO_SERVICE
