from collections import Counter
from typing import Any

from rest_framework import serializers

from siteway.core.constants import MAX_NAME_LENGTH
from siteway.core.serializers import (
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
    SearchQuerySerializer,
)
from siteway.inspections.constants import MAX_CHECKLIST_ITEM_COUNT, MAX_ITEM_CODE_LENGTH, MAX_ITEM_LABEL_LENGTH
from siteway.inspections.models import ChecklistTemplate


class ChecklistItemSerializer(OutputSerializer):
    code = serializers.CharField()
    # DRF moves declared fields off the class, so this does not replace the `label` attribute of Field.
    label = serializers.CharField()  # type: ignore[assignment]
    is_critical = serializers.BooleanField()


class ChecklistTemplateSummarySerializer(ModelOutputSerializer[ChecklistTemplate]):
    item_count = serializers.SerializerMethodField()
    critical_item_count = serializers.SerializerMethodField()

    class Meta:
        model = ChecklistTemplate
        fields = ["id", "name", "is_routine", "is_active", "item_count", "critical_item_count"]

    def get_item_count(self, template: ChecklistTemplate) -> int:
        return len(template.items)

    def get_critical_item_count(self, template: ChecklistTemplate) -> int:
        return sum(item["is_critical"] for item in template.items)


class ChecklistTemplateSerializer(ChecklistTemplateSummarySerializer):
    items = ChecklistItemSerializer(many=True)

    class Meta(ChecklistTemplateSummarySerializer.Meta):
        fields = [*ChecklistTemplateSummarySerializer.Meta.fields, "items"]


class ChecklistTemplateQuerySerializer(SearchQuerySerializer):
    is_active = serializers.BooleanField(allow_null=True, default=None)


class ChecklistItemFieldsSerializer(InputSerializer):
    code = serializers.CharField(
        max_length=MAX_ITEM_CODE_LENGTH,
        help_text="Identifies the inspected part in every template. A pass closes the open defect with the same code.",
    )
    label = serializers.CharField(max_length=MAX_ITEM_LABEL_LENGTH)  # type: ignore[assignment]
    is_critical = serializers.BooleanField(default=False)


def validate_codes_are_unique(items: list[dict[str, Any]]) -> None:
    count_by_code = Counter(item["code"] for item in items)
    for item in items:
        if count_by_code[item["code"]] > 1:
            raise serializers.ValidationError(f"{item['label']} is on the checklist more than once.")


class ChecklistTemplateFieldsSerializer(InputSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    items = serializers.ListSerializer[Any](
        child=ChecklistItemFieldsSerializer(),
        allow_empty=False,
        max_length=MAX_CHECKLIST_ITEM_COUNT,
        validators=[validate_codes_are_unique],
        error_messages={
            "empty": "Add at least one item.",
            "max_length": "A checklist can have at most {max_length} items.",
        },
    )


class ChecklistTemplateCreateSerializer(CreateSerializer, ChecklistTemplateFieldsSerializer):
    pass


class ChecklistTemplateUpdateSerializer(ChecklistTemplateFieldsSerializer):
    is_active = serializers.BooleanField()
