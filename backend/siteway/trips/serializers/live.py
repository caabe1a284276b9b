from typing import Any

from rest_framework import serializers

from siteway.core.serializers import BoundedDateTimeField, FiniteFloatField, InputSerializer, OutputSerializer
from siteway.tracking.constants import MAX_POSITION_BATCH_SIZE
from siteway.trips.models import TripStatus


class PositionSampleSerializer(InputSerializer):
    latitude = FiniteFloatField(min_value=-90, max_value=90)
    longitude = FiniteFloatField(min_value=-180, max_value=180)
    speed_kmh = FiniteFloatField(allow_null=True, required=False, help_text="Null or negative if unknown.")
    accuracy_m = FiniteFloatField(allow_null=True, required=False)
    recorded_at = BoundedDateTimeField()


class PositionBatchSerializer(InputSerializer):
    positions = serializers.ListSerializer[Any](child=PositionSampleSerializer(), max_length=MAX_POSITION_BATCH_SIZE)


class PositionReceiptSerializer(OutputSerializer):
    status = serializers.ChoiceField(TripStatus.choices, help_text="The phone stops sharing when the trip is closed.")


class TripPositionSerializer(OutputSerializer):
    latitude = serializers.FloatField()
    longitude = serializers.FloatField()
    speed_kmh = serializers.FloatField(allow_null=True)
    recorded_at = serializers.DateTimeField()


class LiveStopSerializer(OutputSerializer):
    sequence = serializers.IntegerField()
    estimated_arrival_at = serializers.DateTimeField(
        allow_null=True, help_text="Null before the first position, and for a reached or skipped stop."
    )
    arrived_at = serializers.DateTimeField(allow_null=True)


class LiveStateSerializer(OutputSerializer):
    """Everything but `status` is null or empty unless the trip, and for a requestor the own request, is in progress."""

    status = serializers.ChoiceField(TripStatus.choices)
    position = TripPositionSerializer(allow_null=True)
    target_stop_sequence = serializers.IntegerField(
        source="target_stop.sequence",
        allow_null=True,
        help_text="A passenger's pickup, then the drop-off. For anyone else, the next stop.",
    )
    estimated_arrival_at = serializers.DateTimeField(
        allow_null=True, help_text="At the target stop. The arrival time once the vehicle is there."
    )
    distance_km = serializers.FloatField(allow_null=True, help_text="In a straight line to the target stop.")
    stops = LiveStopSerializer(many=True, help_text="A requestor gets only the own pickup and drop-off.")


# Shared by every poll and position upload, because building the fields costs five times as much as using them.
LIVE_STATE_SERIALIZER = LiveStateSerializer()
