from rest_framework import serializers

from siteway.core.serializers import ModelOutputSerializer, OutputSerializer, SearchQuerySerializer
from siteway.inspections.models import Defect
from siteway.inspections.serializers.vehicles import InspectedVehicleSerializer


class DefectSerializer(ModelOutputSerializer[Defect]):
    """The label, remark, photo and inspection are those of the most recent fail."""

    vehicle = InspectedVehicleSerializer()
    code = serializers.CharField(source="latest_result.code")
    label = serializers.CharField(source="latest_result.label")  # type: ignore[assignment]
    remark = serializers.CharField(source="latest_result.remark")
    photo_id = serializers.UUIDField(source="latest_result.photo_id")
    inspection_id = serializers.UUIDField(source="latest_result.inspection_id")
    inspector_name = serializers.CharField(source="latest_result.inspection.inspector.name")
    is_open = serializers.BooleanField()

    class Meta:
        model = Defect
        fields = [
            "id",
            "vehicle",
            "code",
            "label",
            "remark",
            "photo_id",
            "inspection_id",
            "inspector_name",
            "is_critical",
            "is_open",
            "opened_at",
            "closed_at",
        ]


class DefectReportSerializer(OutputSerializer):
    inspection_id = serializers.UUIDField()
    inspected_at = serializers.DateTimeField(source="inspection.inspected_at")
    inspector_name = serializers.CharField(source="inspection.inspector.name")
    is_critical = serializers.BooleanField()
    remark = serializers.CharField()
    photo_id = serializers.UUIDField()


class DefectDetailSerializer(DefectSerializer):
    reports = DefectReportSerializer(source="failed_results", many=True, help_text="Every fail, newest first.")
    closing_inspection_id = serializers.UUIDField(allow_null=True)
    closing_inspector_name = serializers.CharField(source="closing_inspection.inspector.name", allow_null=True)

    class Meta(DefectSerializer.Meta):
        fields = [*DefectSerializer.Meta.fields, "reports", "closing_inspection_id", "closing_inspector_name"]


class DefectCountsSerializer(OutputSerializer):
    open_count = serializers.IntegerField()
    open_critical_count = serializers.IntegerField()
    closed_count = serializers.IntegerField()
    out_of_service_count = serializers.IntegerField()


class DefectQuerySerializer(SearchQuerySerializer):
    is_open = serializers.BooleanField(allow_null=True, default=None)
    is_critical = serializers.BooleanField(allow_null=True, default=None)
    vehicle_id = serializers.UUIDField(required=False)
    campaign_id = serializers.UUIDField(required=False)
