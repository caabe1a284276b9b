from typing import Any

from rest_framework import serializers

from siteway.core.constants import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from siteway.core.serializers import (
    BoundedDateTimeField,
    CreateSerializer,
    ModelOutputSerializer,
    SearchQuerySerializer,
)
from siteway.inspections.constants import MAX_ODOMETER_KM, MAX_RESULT_COUNT
from siteway.inspections.history import OUT_OF_SERVICE_EFFECTS
from siteway.inspections.models import Inspection, InspectionKind, InspectionResult, ItemResult
from siteway.inspections.serializers.defects import DefectSerializer
from siteway.inspections.serializers.templates import ChecklistItemFieldsSerializer, validate_codes_are_unique
from siteway.inspections.serializers.vehicles import InspectedVehicleSerializer


class InspectionSummarySerializer(ModelOutputSerializer[Inspection]):
    vehicle = InspectedVehicleSerializer()
    kind = serializers.ChoiceField(InspectionKind.choices)
    template_id = serializers.UUIDField()
    template_name = serializers.CharField(source="template.name")
    campaign_id = serializers.UUIDField(allow_null=True)
    campaign_title = serializers.CharField(source="campaign.title", allow_null=True)
    inspector_id = serializers.UUIDField()
    inspector_name = serializers.CharField(source="inspector.name")

    class Meta:
        model = Inspection
        fields = [
            "id",
            "vehicle",
            "kind",
            "template_id",
            "template_name",
            "campaign_id",
            "campaign_title",
            "inspector_id",
            "inspector_name",
            "inspected_at",
            "odometer_km",
            "defect_count",
            "critical_defect_count",
            "vehicle_effect",
        ]


class InspectionResultSerializer(ModelOutputSerializer[InspectionResult]):
    photo_id = serializers.UUIDField(allow_null=True)
    defect_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = InspectionResult
        fields = ["code", "label", "result", "is_critical", "remark", "photo_id", "defect_id"]


class InspectionSerializer(InspectionSummarySerializer):
    submitted_at = serializers.DateTimeField(source="created_at")
    results = InspectionResultSerializer(many=True)
    is_effect_superseded = serializers.SerializerMethodField(
        help_text="A later inspection changed the service status, so `vehicle_effect` no longer holds."
    )
    closed_defects = DefectSerializer(many=True, help_text="The defects that this inspection passed.")
    open_defects = DefectSerializer(
        source="vehicle.open_defects", many=True, help_text="The defects that the vehicle has now."
    )

    class Meta(InspectionSummarySerializer.Meta):
        fields = [
            *InspectionSummarySerializer.Meta.fields,
            "signature_name",
            "submitted_at",
            "results",
            "is_effect_superseded",
            "closed_defects",
            "open_defects",
        ]

    def get_is_effect_superseded(self, inspection: Inspection) -> bool:
        return (inspection.vehicle_effect in OUT_OF_SERVICE_EFFECTS) != inspection.vehicle.is_out_of_service


class InspectionQuerySerializer(SearchQuerySerializer):
    vehicle_id = serializers.UUIDField(required=False)
    campaign_id = serializers.UUIDField(required=False)
    inspector_id = serializers.UUIDField(required=False)


class InspectionAnswerSerializer(ChecklistItemFieldsSerializer):
    result = serializers.ChoiceField(ItemResult.choices)
    remark = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
    photo_id = serializers.UUIDField(allow_null=True, default=None)


class InspectionCreateSerializer(CreateSerializer):
    vehicle_id = serializers.UUIDField()
    template_id = serializers.UUIDField()
    campaign_id = serializers.UUIDField(allow_null=True, default=None)
    odometer_km = serializers.IntegerField(min_value=0, max_value=MAX_ODOMETER_KM)
    signature_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    inspected_at = BoundedDateTimeField(required=False)
    results = serializers.ListSerializer[Any](
        child=InspectionAnswerSerializer(),
        source="answers",
        allow_empty=False,
        max_length=MAX_RESULT_COUNT,
        validators=[validate_codes_are_unique],
    )
