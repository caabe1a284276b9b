from typing import Any

from rest_framework import serializers

from siteway.commute_requests.constants import MAX_PASSENGER_COUNT
from siteway.commute_requests.models import CommuteRequest, RequestStatusChange
from siteway.core.constants import MAX_NOTE_LENGTH
from siteway.core.serializers import (
    BoundedDateField,
    BoundedDateTimeField,
    CreateSerializer,
    ModelOutputSerializer,
    OutputSerializer,
    SearchQuerySerializer,
)
from siteway.locations.serializers import LocationSummarySerializer


class CommuteRequestCreateSerializer(CreateSerializer):
    pickup_location_id = serializers.UUIDField()
    dropoff_location_id = serializers.UUIDField()
    pickup_at = BoundedDateTimeField()
    passenger_count = serializers.IntegerField(min_value=1, max_value=MAX_PASSENGER_COUNT)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class CommuteRequestSummarySerializer(ModelOutputSerializer[CommuteRequest]):
    requestor_name = serializers.CharField(source="requestor.name")
    pickup_location = LocationSummarySerializer()
    dropoff_location = LocationSummarySerializer()
    is_urgent = serializers.BooleanField(help_text="Still unassigned 30 minutes before its pickup.")
    is_returned = serializers.BooleanField(help_text="Back in the queue after it was on a trip.")

    class Meta:
        model = CommuteRequest
        fields = [
            "id",
            "status",
            "requestor_name",
            "pickup_location",
            "dropoff_location",
            "pickup_at",
            "passenger_count",
            "note",
            "is_urgent",
            "is_returned",
            "created_at",
        ]


class RequestStatusChangeSerializer(ModelOutputSerializer[RequestStatusChange]):
    class Meta:
        model = RequestStatusChange
        fields = ["status", "occurred_at", "reason"]


class QueueQuerySerializer(SearchQuerySerializer):
    date = BoundedDateField(source="pickup_date", required=False, help_text="Omit for every date.")
    start_hour = serializers.IntegerField(min_value=0, max_value=23, default=0)
    end_hour = serializers.IntegerField(min_value=1, max_value=24, default=24, help_text="Exclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_hour"] <= attrs["start_hour"]:
            raise serializers.ValidationError({"end_hour": "The window must end after it starts."})
        return attrs


class QueueDaySerializer(OutputSerializer):
    date = serializers.DateField()
    request_count = serializers.IntegerField()


class QueueHourSerializer(OutputSerializer):
    is_priority = serializers.BooleanField(help_text="Counts the urgent and returned requests of this hour.")
    starts_at = serializers.DateTimeField()
    request_count = serializers.IntegerField()
    passenger_count = serializers.IntegerField(source="total_passenger_count")


class QueueSummarySerializer(OutputSerializer):
    """Only `hours` follows the filters. The other counts cover the hub's whole queue."""

    waiting_count = serializers.IntegerField()
    urgent_count = serializers.IntegerField()
    earliest_urgent_pickup_at = serializers.DateTimeField(allow_null=True)
    returned_count = serializers.IntegerField()
    days = QueueDaySerializer(many=True)
    hours = QueueHourSerializer(many=True, help_text="The totals of the list's sections, in the list's order.")
