from rest_framework import serializers

from siteway.commute_requests.serializers import CommuteRequestSummarySerializer, QueueQuerySerializer
from siteway.core.serializers import BoundedListField, CreateSerializer, InputSerializer, ModelOutputSerializer
from siteway.fleet.serializers import DriverSummarySerializer, VehicleSummarySerializer
from siteway.locations.serializers import LocationSummarySerializer
from siteway.trip_suggestions.constants import MAX_RUN_REQUEST_COUNT
from siteway.trip_suggestions.models import SuggestedStop, SuggestionRun, TripSuggestion, UnplacedRequest
from siteway.trip_suggestions.wording import format_unplaced_reason


class SuggestionRunCreateSerializer(CreateSerializer, QueueQuerySerializer):
    """The queue's current filters."""


class SuggestionSelectionSerializer(InputSerializer):
    suggestion_ids = BoundedListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_RUN_REQUEST_COUNT)


class SuggestedStopSerializer(ModelOutputSerializer[SuggestedStop]):
    location = LocationSummarySerializer()

    class Meta:
        model = SuggestedStop
        fields = ["sequence", "location", "planned_at"]


class TripSuggestionSerializer(ModelOutputSerializer[TripSuggestion]):
    id = serializers.UUIDField(help_text="Also the trip's id. Send it as `id` when the builder saves this suggestion.")
    vehicle = VehicleSummarySerializer()
    driver = DriverSummarySerializer()
    requests = CommuteRequestSummarySerializer(source="commute_requests", many=True)
    stops = SuggestedStopSerializer(many=True)
    trip_reference = serializers.CharField(allow_null=True, help_text="Null until the trip is created.")
    refusal_message = serializers.CharField(
        source="current_refusal_message",
        allow_null=True,
        help_text="Why the trip could not be created, if it was tried.",
    )

    class Meta:
        model = TripSuggestion
        fields = [
            "id",
            "planned_start_at",
            "planned_end_at",
            "vehicle",
            "driver",
            "passenger_count",
            "requests",
            "stops",
            "trip_reference",
            "refusal_message",
        ]


class UnplacedRideSerializer(ModelOutputSerializer[UnplacedRequest]):
    request = CommuteRequestSummarySerializer(source="commute_request")
    message = serializers.SerializerMethodField()

    class Meta:
        model = UnplacedRequest
        fields = ["request", "reason", "message"]

    def get_message(self, unplaced_request: UnplacedRequest) -> str:
        return format_unplaced_reason(unplaced_request)


class SuggestionRunSerializer(ModelOutputSerializer[SuggestionRun]):
    date = serializers.DateField(source="pickup_date", allow_null=True, help_text="Null for every date.")
    suggestions = TripSuggestionSerializer(many=True)
    unplaced_requests = UnplacedRideSerializer(many=True)

    class Meta:
        model = SuggestionRun
        fields = [
            "id",
            "date",
            "start_hour",
            "end_hour",
            "search",
            "status",
            "progress_percent",
            "request_count",
            "pooled_request_count",
            "distance_change_percent",
            "suggestions",
            "unplaced_requests",
        ]
