from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from siteway.inspections.models import ChecklistTemplate


def list_templates(*, search: str = "", is_active: bool | None = None) -> QuerySet[ChecklistTemplate]:
    templates = ChecklistTemplate.objects.filter(name__icontains=search)
    if is_active is not None:
        templates = templates.filter(is_active=is_active)
    return templates.order_by("-is_routine", "-is_active", "name", "id")


def get_routine_template() -> ChecklistTemplate:
    return get_object_or_404(ChecklistTemplate, is_routine=True)
