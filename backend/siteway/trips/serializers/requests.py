from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.serializers import (
    CommuteRequestSummarySerializer,
    QueueQuerySerializer,
    RequestStatusChangeSerializer,
)
from siteway.core.serializers import ModelOutputSerializer, OutputSerializer
from siteway.fleet.serializers import VehicleSummarySerializer
from siteway.trips.models import TripPassenger, TripStop
from siteway.trips.selectors.requests import RequestScope


class CommuteRequestQuerySerializer(QueueQuerySerializer):
    scope = serializers.ChoiceField(
        RequestScope.choices,
        required=False,
        help_text=(
            "`own` and `past` are the caller's requests, latest first. `queue` is the hub's unassigned requests, "
            "and the only scope that the filters apply to. The default is `queue` for a planner, else `own`."
        ),
    )


class CommuteRequestSerializer(CommuteRequestSummarySerializer):
    trip_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = CommuteRequest
        fields = [*CommuteRequestSummarySerializer.Meta.fields, "trip_id"]


class RideStopSerializer(ModelOutputSerializer[TripStop]):
    class Meta:
        model = TripStop
        fields = ["sequence", "planned_at", "arrived_at"]


class RideSerializer(ModelOutputSerializer[TripPassenger]):
    """What a requestor may know of the trip."""

    trip_reference = serializers.CharField(source="trip.reference")
    vehicle = VehicleSummarySerializer(source="trip.vehicle")
    driver_first_name = serializers.CharField(source="trip.driver.first_name")
    pickup_stop = RideStopSerializer()
    dropoff_stop = RideStopSerializer()

    class Meta:
        model = TripPassenger
        fields = [
            "trip_reference",
            "vehicle",
            "driver_first_name",
            "pickup_stop",
            "dropoff_stop",
            "outcome",
            "outcome_at",
            "picked_up_at",
        ]


class CommuteRequestDetailSerializer(CommuteRequestSerializer):
    can_requestor_cancel = serializers.BooleanField()
    status_changes = RequestStatusChangeSerializer(many=True, help_text="Oldest first.")
    ride = serializers.SerializerMethodField()

    class Meta:
        model = CommuteRequest
        fields = [*CommuteRequestSerializer.Meta.fields, "can_requestor_cancel", "status_changes", "ride"]

    @extend_schema_field(RideSerializer(allow_null=True))
    def get_ride(self, commute_request: CommuteRequest) -> dict[str, Any] | None:
        passenger = next((item for item in commute_request.trip_passengers.all() if item.is_current), None)
        return RideSerializer(passenger).data if passenger else None


class OpenRequestsSerializer(OutputSerializer):
    requests = CommuteRequestDetailSerializer(many=True, help_text="Earliest first.")
    max_open_request_count = serializers.IntegerField()
