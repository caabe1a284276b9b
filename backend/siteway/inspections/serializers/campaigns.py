from typing import Any
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from siteway.core.constants import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from siteway.core.serializers import (
    BoundedDateField,
    BoundedListField,
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
    SearchQuerySerializer,
)
from siteway.inspections.constants import MAX_CAMPAIGN_INSPECTOR_COUNT, MAX_CAMPAIGN_VEHICLE_COUNT
from siteway.inspections.models import Campaign, CampaignStatus, OwnerDepartment
from siteway.inspections.selectors.campaigns import get_campaign_findings, get_chosen_vehicle_ids
from siteway.inspections.serializers.vehicles import InspectedVehicleSerializer


class InspectorSerializer(OutputSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    hub_name = serializers.CharField(source="hub.name", allow_null=True)


class CampaignSummarySerializer(ModelOutputSerializer[Campaign]):
    status = serializers.ChoiceField(CampaignStatus.choices, source="current_status")
    template_id = serializers.UUIDField()
    template_name = serializers.CharField(source="template.name")
    inspected_count = serializers.IntegerField()
    target_count = serializers.IntegerField()
    has_started = serializers.SerializerMethodField()
    remaining_day_count = serializers.SerializerMethodField(help_text="Days after today until the end date, or 0.")

    class Meta:
        model = Campaign
        fields = [
            "id",
            "title",
            "focus",
            "owner_department",
            "status",
            "start_date",
            "end_date",
            "template_id",
            "template_name",
            "inspected_count",
            "target_count",
            "has_started",
            "remaining_day_count",
        ]

    def get_has_started(self, campaign: Campaign) -> bool:
        return campaign.status != CampaignStatus.DRAFT and campaign.start_date <= timezone.localdate()

    def get_remaining_day_count(self, campaign: Campaign) -> int:
        return max(0, (campaign.end_date - timezone.localdate()).days)


class CampaignFindingsSerializer(OutputSerializer):
    defect_count = serializers.IntegerField()
    open_defect_count = serializers.IntegerField()
    out_of_service_vehicles = InspectedVehicleSerializer(many=True)


class CampaignSerializer(CampaignSummarySerializer):
    owner_name = serializers.CharField(source="owner.name")
    inspectors = InspectorSerializer(many=True)
    vehicle_ids = serializers.SerializerMethodField(help_text="Null for all vehicles.")
    findings = serializers.SerializerMethodField()

    class Meta(CampaignSummarySerializer.Meta):
        fields = [*CampaignSummarySerializer.Meta.fields, "owner_name", "inspectors", "vehicle_ids", "findings"]

    def get_vehicle_ids(self, campaign: Campaign) -> list[UUID] | None:
        return get_chosen_vehicle_ids(campaign)

    @extend_schema_field(CampaignFindingsSerializer)
    def get_findings(self, campaign: Campaign) -> dict[str, Any]:
        return CampaignFindingsSerializer(get_campaign_findings(campaign)).data


class CampaignCountsSerializer(OutputSerializer):
    active_count = serializers.IntegerField()
    draft_count = serializers.IntegerField()
    ended_count = serializers.IntegerField()


class CampaignTargetSerializer(OutputSerializer):
    vehicle = InspectedVehicleSerializer()
    inspected_at = serializers.DateTimeField(allow_null=True, help_text="When the campaign first covered the vehicle.")
    inspection_id = serializers.UUIDField(allow_null=True, help_text="Its latest inspection in the campaign.")
    defect_count = serializers.IntegerField(allow_null=True, help_text="The failed items of that inspection.")


class CampaignQuerySerializer(SearchQuerySerializer):
    status = serializers.ChoiceField(CampaignStatus.choices, required=False)


class CampaignTargetQuerySerializer(SearchQuerySerializer):
    is_inspected = serializers.BooleanField(allow_null=True, default=None)


class CampaignFieldsSerializer(InputSerializer):
    title = serializers.CharField(max_length=MAX_NAME_LENGTH)
    focus = serializers.CharField(max_length=MAX_NOTE_LENGTH)
    owner_department = serializers.ChoiceField(OwnerDepartment.choices)
    start_date = BoundedDateField()
    end_date = BoundedDateField()
    template_id = serializers.UUIDField()
    inspector_ids = BoundedListField(child=serializers.UUIDField(), max_length=MAX_CAMPAIGN_INSPECTOR_COUNT)
    vehicle_ids = BoundedListField(
        child=serializers.UUIDField(),
        max_length=MAX_CAMPAIGN_VEHICLE_COUNT,
        allow_null=True,
        help_text="Null for all vehicles.",
    )


class CampaignCreateSerializer(CreateSerializer, CampaignFieldsSerializer):
    pass
