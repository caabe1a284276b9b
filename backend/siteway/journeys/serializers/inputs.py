from decimal import Decimal

from rest_framework import serializers

from siteway.core.constants import MAX_NOTE_LENGTH
from siteway.core.serializers import (
    BoundedDateField,
    BoundedDateTimeField,
    CreateSerializer,
    InputSerializer,
    SearchQuerySerializer,
)
from siteway.journeys.choices import JourneyStatus, SegmentEventType
from siteway.journeys.constants import MAX_CARGO_LENGTH, MAX_QUANTITY_UNIT_LENGTH, MAX_SEGMENT_COUNT, MAX_WEIGHT_KG
from siteway.journeys.serializers.fields import QuantityField, ReasonField


class JourneyQuerySerializer(SearchQuerySerializer):
    status = serializers.ChoiceField(JourneyStatus.choices, required=False)
    is_open = serializers.BooleanField(allow_null=True, default=None, help_text="Dispatched or in progress.")
    is_flagged = serializers.BooleanField(allow_null=True, default=None, help_text="Has flags, reviewed or not.")
    is_attention_required = serializers.BooleanField(allow_null=True, default=None)
    start_date = BoundedDateField(required=False)
    end_date = BoundedDateField(required=False, help_text="Inclusive.")


class SegmentPlanSerializer(InputSerializer):
    origin_id = serializers.UUIDField()
    destination_id = serializers.UUIDField()
    cargo = serializers.CharField(max_length=MAX_CARGO_LENGTH)
    planned_quantity = QuantityField(
        min_value=Decimal("0.001"), error_messages={"min_value": "Enter a quantity above zero."}
    )
    quantity_unit = serializers.CharField(max_length=MAX_QUANTITY_UNIT_LENGTH)
    weight_kg = serializers.IntegerField(min_value=0, max_value=MAX_WEIGHT_KG, allow_null=True, default=None)
    planned_start_at = BoundedDateTimeField()
    planned_end_at = BoundedDateTimeField()


class JourneyDraftSerializer(InputSerializer):
    vehicle_id = serializers.UUIDField(allow_null=True, default=None)
    driver_id = serializers.UUIDField(allow_null=True, default=None)
    segments = serializers.ListSerializer[SegmentPlanSerializer](
        child=SegmentPlanSerializer(),
        source="segment_plans",
        min_length=1,
        max_length=MAX_SEGMENT_COUNT,
        error_messages={
            "min_length": "Add at least one segment.",
            "max_length": "A journey can have at most {max_length} segments.",
        },
    )


class JourneyCreateSerializer(CreateSerializer, JourneyDraftSerializer):
    pass


class JourneyAssignmentSerializer(InputSerializer):
    vehicle_id = serializers.UUIDField()
    driver_id = serializers.UUIDField()


class JourneyCancellationSerializer(InputSerializer):
    reason = ReasonField(max_length=MAX_NOTE_LENGTH)


class SegmentEventFieldsSerializer(CreateSerializer):
    type = serializers.ChoiceField(SegmentEventType.choices, source="event_type")
    occurred_at = BoundedDateTimeField()
    quantity = QuantityField(
        min_value=Decimal(0),
        allow_null=True,
        default=None,
        error_messages={"min_value": "The quantity cannot be negative."},
        help_text="Required for load_end and unload_end.",
    )


class SegmentEventCreateSerializer(SegmentEventFieldsSerializer):
    remark = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
    is_loading_unconfirmed = serializers.BooleanField(
        default=False, help_text="Accept an unload_start although the load_end may still be on another phone."
    )


class SegmentCorrectionCreateSerializer(SegmentEventFieldsSerializer):
    reason = ReasonField(max_length=MAX_NOTE_LENGTH)


class SegmentEventPhotoSerializer(InputSerializer):
    photo_id = serializers.UUIDField()
