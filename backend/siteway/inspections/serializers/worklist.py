from django.utils import timezone
from rest_framework import serializers

from siteway.core.serializers import InputSerializer, OutputSerializer
from siteway.fleet.models import VehicleStatus, VehicleType
from siteway.inspections.serializers.campaigns import CampaignSummarySerializer
from siteway.inspections.serializers.templates import ChecklistItemSerializer

# Without it, DateTimeField looks up the current time zone for each of a reply's thousands of timestamps.
COMPANY_TIME_ZONE = timezone.get_default_timezone()


class OpenDefectSerializer(ChecklistItemSerializer):
    id = serializers.UUIDField()
    remark_excerpt = serializers.CharField()
    opened_at = serializers.DateTimeField(default_timezone=COMPANY_TIME_ZONE)


class WorklistVehicleSerializer(OutputSerializer):
    id = serializers.UUIDField()
    plate = serializers.CharField()
    type = serializers.ChoiceField(VehicleType.choices)
    hub_name = serializers.CharField()
    status = serializers.ChoiceField(VehicleStatus.choices)
    routine_due_date = serializers.DateField(help_text="Today for a vehicle without a routine inspection.")
    last_routine_inspection_at = serializers.DateTimeField(allow_null=True, default_timezone=COMPANY_TIME_ZONE)
    odometer_km = serializers.IntegerField(allow_null=True)
    odometer_read_at = serializers.DateTimeField(allow_null=True, default_timezone=COMPANY_TIME_ZONE)
    open_defects = OpenDefectSerializer(many=True, help_text="Critical first.")


class VehicleWorklistSerializer(OutputSerializer):
    vehicles = WorklistVehicleSerializer(many=True)


class WorklistCampaignSerializer(CampaignSummarySerializer):
    items = ChecklistItemSerializer(source="template.items", many=True)
    remaining_vehicle_ids = serializers.ListField(child=serializers.UUIDField(), help_text="Active vehicles, by plate.")

    class Meta(CampaignSummarySerializer.Meta):
        fields = [*CampaignSummarySerializer.Meta.fields, "items", "remaining_vehicle_ids"]


class CampaignWorklistSerializer(OutputSerializer):
    campaigns = WorklistCampaignSerializer(many=True)


class VehicleChecklistItemSerializer(ChecklistItemSerializer):
    open_defect = OpenDefectSerializer(allow_null=True)


class VehicleChecklistSerializer(OutputSerializer):
    template_id = serializers.UUIDField()
    template_name = serializers.CharField()
    vehicle = WorklistVehicleSerializer()
    items = VehicleChecklistItemSerializer(many=True)


class VehicleChecklistQuerySerializer(InputSerializer):
    campaign_id = serializers.UUIDField(required=False)
