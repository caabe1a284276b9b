from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from siteway.core.serializers import ModelOutputSerializer, OutputSerializer
from siteway.fleet.serializers import DriverSummarySerializer, VehicleSummarySerializer
from siteway.locations.serializers import LocationSummarySerializer
from siteway.trips.models import ABSENT_OUTCOMES, ScoreBreakdown, Trip, TripPassenger, TripStop
from siteway.trips.plans import count_passengers
from siteway.trips.progress import AttentionReason, find_reassignment_reason, list_attention_reasons, summarize_route
from siteway.trips.serializers.live import LiveStopSerializer, TripPositionSerializer


class StopSummarySerializer(LiveStopSerializer):
    location = LocationSummarySerializer()
    planned_at = serializers.DateTimeField()


class TripStopSerializer(StopSummarySerializer):
    """The counts are people, without no-shows and cancelled requests."""

    is_skipped = serializers.BooleanField(help_text="Cancellations or no-shows left the stop unused.")
    pickup_count = serializers.SerializerMethodField()
    dropoff_count = serializers.SerializerMethodField()

    def get_pickup_count(self, stop: TripStop) -> int:
        passengers = list_travelling_passengers(stop.trip)
        return count_passengers([item.commute_request for item in passengers if item.pickup_stop_id == stop.id])

    def get_dropoff_count(self, stop: TripStop) -> int:
        passengers = list_travelling_passengers(stop.trip)
        return count_passengers([item.commute_request for item in passengers if item.dropoff_stop_id == stop.id])


def list_travelling_passengers(trip: Trip) -> list[TripPassenger]:
    return [passenger for passenger in trip.passengers.all() if passenger.outcome not in ABSENT_OUTCOMES]


class TripPassengerSerializer(ModelOutputSerializer[TripPassenger]):
    request_id = serializers.UUIDField(source="commute_request_id")
    name = serializers.CharField(source="commute_request.requestor.name")
    passenger_count = serializers.IntegerField(source="commute_request.passenger_count")
    note = serializers.CharField(source="commute_request.note")
    requested_pickup_at = serializers.DateTimeField(source="commute_request.pickup_at")
    pickup_stop_sequence = serializers.IntegerField()
    dropoff_stop_sequence = serializers.IntegerField()

    class Meta:
        model = TripPassenger
        fields = [
            "request_id",
            "name",
            "passenger_count",
            "note",
            "requested_pickup_at",
            "pickup_stop_sequence",
            "dropoff_stop_sequence",
            "outcome",
            "outcome_at",
            "picked_up_at",
        ]


class ScoreBreakdownSerializer(ModelOutputSerializer[ScoreBreakdown]):
    closed_by_name = serializers.CharField(source="trip.closed_by.name")
    is_closed_by_planner = serializers.BooleanField(source="trip.is_closed_by_planner")

    class Meta:
        model = ScoreBreakdown
        fields = [
            "mean_lateness_minutes",
            "lateness_penalty",
            "overspeed_sample_count",
            "overspeed_penalty",
            "max_speed_kmh",
            "max_speed_at",
            "unmarked_passenger_count",
            "unmarked_penalty",
            "tracked_ratio",
            "closed_by_name",
            "is_closed_by_planner",
        ]


class RouteSummarySerializer(OutputSerializer):
    origin_name = serializers.CharField()
    destination_name = serializers.CharField()
    stop_count = serializers.IntegerField(help_text="Without skipped stops.")
    reached_stop_count = serializers.IntegerField()
    next_stop = StopSummarySerializer(allow_null=True, help_text="Null unless the trip is running and has a stop left.")
    delay_minutes = serializers.IntegerField(help_text="How late the vehicle is expected at the next stop.")

    def to_representation(self, instance: Trip) -> dict[str, Any]:
        return super().to_representation(summarize_route(instance))


class TripSummarySerializer(ModelOutputSerializer[Trip]):
    vehicle = VehicleSummarySerializer()
    driver = DriverSummarySerializer()
    passenger_count = serializers.IntegerField(help_text="The seats booked, without cancelled requests.")
    route = RouteSummarySerializer(source="*")
    position = TripPositionSerializer(allow_null=True)
    attention_reasons = serializers.SerializerMethodField(help_text="The most severe first.")
    is_reassignment_required = serializers.SerializerMethodField()
    reassignment_reason = serializers.SerializerMethodField()
    score_breakdown = ScoreBreakdownSerializer(allow_null=True)

    class Meta:
        model = Trip
        fields = [
            "id",
            "reference",
            "status",
            "vehicle",
            "driver",
            "passenger_count",
            "planned_start_at",
            "planned_end_at",
            "started_at",
            "closed_at",
            "route",
            "position",
            "attention_reasons",
            "is_reassignment_required",
            "reassignment_reason",
            "score",
            "score_breakdown",
        ]

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(AttentionReason.choices)))
    def get_attention_reasons(self, trip: Trip) -> list[AttentionReason]:
        return list_attention_reasons(trip)

    def get_is_reassignment_required(self, trip: Trip) -> bool:
        return find_reassignment_reason(trip) is not None

    def get_reassignment_reason(self, trip: Trip) -> str | None:
        return find_reassignment_reason(trip)


class TripSerializer(TripSummarySerializer):
    start_available_at = serializers.DateTimeField()
    stops = TripStopSerializer(many=True)
    passengers = TripPassengerSerializer(many=True)

    class Meta:
        model = Trip
        fields = [*TripSummarySerializer.Meta.fields, "start_available_at", "end_reason", "stops", "passengers"]


class LiveBoardSerializer(OutputSerializer):
    """No trip is in two of the lists."""

    attention_trips = TripSummarySerializer(many=True, help_text="Running or not, the most severe first.")
    running_trips = TripSummarySerializer(many=True, help_text="The running trips that need no attention.")
    upcoming_trips = TripSummarySerializer(many=True, help_text="The next 20 of today's unstarted trips.")
    running_count = serializers.IntegerField(help_text="Includes the running trips that need attention.")
    upcoming_count = serializers.IntegerField(help_text="Not limited to 20.")
