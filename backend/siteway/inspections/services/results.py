"""Validates the answers of an inspection against the template as the inspector's phone knew it."""

from typing import Any

from siteway.core.errors import RuleViolationError
from siteway.inspections.models import ChecklistItem, ChecklistTemplate, Inspection, InspectionResult, ItemResult
from siteway.photos.services import get_own_photo


def build_results(inspection: Inspection, answers: list[dict[str, Any]]) -> list[InspectionResult]:
    """Return unsaved results. A fail is critical if the template says so or the inspector flagged it."""
    results = [
        InspectionResult(inspection=inspection, sequence=sequence, **answer)
        for sequence, answer in enumerate(answers, start=1)
    ]
    critical_codes = get_critical_codes(inspection)
    for index, result in enumerate(results):
        is_fail = result.result == ItemResult.FAIL
        result.is_critical = is_fail and (result.is_critical or result.code in critical_codes)
        if is_fail:
            validate_fail_has_remark_and_photo(result, index)
        if result.photo_id:
            field = f"results.{index}.photo_id"
            result.photo = get_own_photo(result.photo_id, uploader=inspection.inspector, field=field)
    validate_checklist_is_complete(inspection.template, {result.code for result in results})
    return results


def get_critical_codes(inspection: Inspection) -> set[str]:
    """Read the template as it was at `inspected_at`, so that the time of upload cannot change the outcome."""
    template = inspection.template
    revision = template.revisions.filter(replaced_at__gt=inspection.inspected_at).order_by("replaced_at").first()
    items: list[ChecklistItem] = revision.items if revision else template.items
    return {item["code"] for item in items if item["is_critical"]}


def validate_fail_has_remark_and_photo(result: InspectionResult, index: int) -> None:
    if not result.remark:
        raise RuleViolationError(
            "remark_required", f"{result.label} failed, so it needs a remark.", field=f"results.{index}.remark"
        )
    if not result.photo_id:
        raise RuleViolationError(
            "photo_required", f"{result.label} failed, so it needs a photo.", field=f"results.{index}.photo_id"
        )


def validate_checklist_is_complete(template: ChecklistTemplate, answered_codes: set[str]) -> None:
    """Require an answer to each current item, or to each item of a revision that a phone may have cached."""
    unanswered_items = list_unanswered_items(template.items, answered_codes)
    if not unanswered_items:
        return
    if all(list_unanswered_items(revision.items, answered_codes) for revision in template.revisions.all()):
        message = f"Every item needs an answer, and {unanswered_items[0]['label']} has none."
        raise RuleViolationError("checklist_incomplete", message, field="results")


def list_unanswered_items(items: list[ChecklistItem], answered_codes: set[str]) -> list[ChecklistItem]:
    return [item for item in items if item["code"] not in answered_codes]
