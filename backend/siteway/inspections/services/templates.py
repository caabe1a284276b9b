from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from siteway.core.errors import RuleViolationError
from siteway.inspections.models import ChecklistItem, ChecklistTemplate
from siteway.inspections.services.events import publish_template_change


def create_template(*, record_id: UUID, name: str, items: list[ChecklistItem]) -> None:
    ChecklistTemplate.objects.create(id=record_id, name=name, items=items)
    publish_template_change()


@transaction.atomic
def update_template(*, template_id: UUID, name: str, items: list[ChecklistItem], is_active: bool) -> None:
    template = get_object_or_404(ChecklistTemplate.objects.select_for_update(no_key=True), id=template_id)
    if template.is_routine and not is_active:
        raise RuleViolationError(
            "routine_template_required", "Routine inspections need this checklist. Edit it instead.", field="is_active"
        )
    if items != template.items:
        template.revisions.create(items=template.items, replaced_at=timezone.now())
    template.name = name
    template.items = items
    template.is_active = is_active
    template.save()
    publish_template_change()
