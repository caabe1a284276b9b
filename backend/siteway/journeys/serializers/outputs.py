from django.urls import reverse
from django.utils.functional import cached_property
from rest_framework import serializers

from siteway.core.serializers import ModelOutputSerializer, OutputSerializer
from siteway.fleet.serializers import DriverSummarySerializer, VehicleSummarySerializer
from siteway.journeys.access import JourneyAccess, load_access
from siteway.journeys.choices import JourneyFlag, JourneyStatus, SegmentEventType, SegmentStatus
from siteway.journeys.descriptions import list_cargo_names, list_route_names
from siteway.journeys.models import Journey, Segment, SegmentEvent
from siteway.journeys.serializers.fields import QuantityField
from siteway.locations.serializers import LocationSummarySerializer


class SegmentEventSerializer(ModelOutputSerializer[SegmentEvent]):
    """An event whose author_role is planner is a correction, and its remark is the reason."""

    quantity = QuantityField(allow_null=True)
    author_name = serializers.CharField()
    photo_url = serializers.SerializerMethodField(help_text="A path on this server that needs the access token.")
    is_kept = serializers.BooleanField(help_text="False if another event of its type outranks it.")

    class Meta:
        model = SegmentEvent
        fields = [
            "id",
            "type",
            "occurred_at",
            "quantity",
            "remark",
            "author_name",
            "author_role",
            "photo_url",
            "is_kept",
            "flags",
        ]

    def get_photo_url(self, event: SegmentEvent) -> str | None:
        return reverse("segment-event-photo", args=[event.id]) if event.photo_id else None


class SegmentConflictSerializer(OutputSerializer):
    """The ids refer to the segment's events."""

    type = serializers.ChoiceField(SegmentEventType.choices)
    kept_event_id = serializers.UUIDField()
    replaced_event_ids = serializers.ListField(child=serializers.UUIDField())


class SegmentSerializer(OutputSerializer):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField(help_text="Starts at 1.")
    origin = LocationSummarySerializer()
    destination = LocationSummarySerializer()
    cargo = serializers.CharField()
    planned_quantity = QuantityField()
    quantity_unit = serializers.CharField()
    weight_kg = serializers.IntegerField(allow_null=True)
    planned_start_at = serializers.DateTimeField()
    planned_end_at = serializers.DateTimeField()

    status = serializers.ChoiceField(SegmentStatus.choices, source="state.status")
    load_start_at = serializers.DateTimeField(source="state.occurred_at_by_type.load_start", allow_null=True)
    load_end_at = serializers.DateTimeField(source="state.occurred_at_by_type.load_end", allow_null=True)
    unload_start_at = serializers.DateTimeField(source="state.occurred_at_by_type.unload_start", allow_null=True)
    unload_end_at = serializers.DateTimeField(source="state.occurred_at_by_type.unload_end", allow_null=True)
    loaded_quantity = QuantityField(source="state.loaded_quantity", allow_null=True)
    unloaded_quantity = QuantityField(source="state.unloaded_quantity", allow_null=True)
    quantity_difference = QuantityField(
        source="state.quantity_difference", allow_null=True, help_text="Unloaded minus loaded. Negative means short."
    )
    flags = serializers.ListField(source="state.flags", child=serializers.ChoiceField(JourneyFlag.choices))
    events = SegmentEventSerializer(
        source="state.events", many=True, help_text="In type order, with the kept event of each type first."
    )
    conflicts = SegmentConflictSerializer(source="state.conflicts", many=True)

    can_record_loading = serializers.SerializerMethodField()
    can_record_unloading = serializers.SerializerMethodField()
    is_clerk_at_origin = serializers.SerializerMethodField()
    is_clerk_at_destination = serializers.SerializerMethodField()

    @cached_property
    def access(self) -> JourneyAccess:
        return load_access(self.context["user"])

    def can_record(self, segment: Segment, event_type: SegmentEventType) -> bool:
        if segment.journey.status in (JourneyStatus.DRAFT, JourneyStatus.CANCELLED):
            return False
        return self.access.find_recording_role(segment, event_type) is not None

    def get_can_record_loading(self, segment: Segment) -> bool:
        return self.can_record(segment, SegmentEventType.LOAD_START)

    def get_can_record_unloading(self, segment: Segment) -> bool:
        return self.can_record(segment, SegmentEventType.UNLOAD_START)

    def get_is_clerk_at_origin(self, segment: Segment) -> bool:
        return segment.origin_id in self.access.clerk_location_ids

    def get_is_clerk_at_destination(self, segment: Segment) -> bool:
        return segment.destination_id in self.access.clerk_location_ids


class JourneySummarySerializer(ModelOutputSerializer[Journey]):
    vehicle = VehicleSummarySerializer(allow_null=True, help_text="Null only in a draft.")
    driver = DriverSummarySerializer(allow_null=True, help_text="Null only in a draft.")
    segment_count = serializers.IntegerField(source="segments.count")
    route_names = serializers.SerializerMethodField(help_text="The locations in driving order.")
    cargo_names = serializers.SerializerMethodField()
    is_attention_required = serializers.BooleanField(help_text="A review or a reassignment is required.")

    class Meta:
        model = Journey
        fields = [
            "id",
            "reference",
            "status",
            "vehicle",
            "driver",
            "planned_start_at",
            "planned_end_at",
            "route_names",
            "cargo_names",
            "segment_count",
            "completed_segment_count",
            "flags",
            "is_review_required",
            "is_reassignment_required",
            "is_attention_required",
        ]

    def get_route_names(self, journey: Journey) -> list[str]:
        return list_route_names(journey.segments.all())

    def get_cargo_names(self, journey: Journey) -> list[str]:
        return list_cargo_names(journey.segments.all())


class JourneySerializer(JourneySummarySerializer):
    planner_name = serializers.CharField(source="planner.name")
    segments = SegmentSerializer(many=True)

    class Meta(JourneySummarySerializer.Meta):
        fields = [
            *JourneySummarySerializer.Meta.fields,
            "planner_name",
            "sent_at",
            "closed_at",
            "updated_at",
            "cancellation_reason",
            "reassignment_reason",
            "segments",
        ]


class JourneyCountsSerializer(OutputSerializer):
    draft_count = serializers.IntegerField()
    dispatched_count = serializers.IntegerField()
    in_progress_count = serializers.IntegerField()
    attention_required_count = serializers.IntegerField()
