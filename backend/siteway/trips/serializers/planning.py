from typing import Any

from rest_framework import serializers

from siteway.core.constants import MAX_NOTE_LENGTH
from siteway.core.serializers import (
    BoundedDateField,
    BoundedDateTimeField,
    BoundedListField,
    CreateSerializer,
    InputSerializer,
    OutputSerializer,
    SearchQuerySerializer,
)
from siteway.locations.serializers import LocationSummarySerializer
from siteway.trips.constants import MAX_STOP_COUNT, MAX_TRIP_REQUEST_COUNT
from siteway.trips.models import TripStatus
from siteway.trips.serializers.requests import CommuteRequestSerializer


class TripQuerySerializer(SearchQuerySerializer):
    status = serializers.ChoiceField(TripStatus.choices, required=False)
    date = BoundedDateField(source="start_date", required=False, help_text="The date of the first stop.")


class ReasonSerializer(InputSerializer):
    reason = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class PlannedStopSerializer(InputSerializer):
    location_id = serializers.UUIDField()
    planned_at = BoundedDateTimeField()


class RequestSelectionSerializer(InputSerializer):
    request_ids = BoundedListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_TRIP_REQUEST_COUNT)


class TripAssignmentSerializer(InputSerializer):
    vehicle_id = serializers.UUIDField()
    driver_id = serializers.UUIDField()


class TripPlanSerializer(RequestSelectionSerializer, TripAssignmentSerializer):
    stops = serializers.ListSerializer[Any](child=PlannedStopSerializer(), min_length=2, max_length=MAX_STOP_COUNT)


class TripCreateSerializer(CreateSerializer, TripPlanSerializer):
    pass


class DraftStopSerializer(InputSerializer):
    location_id = serializers.UUIDField()
    planned_at = BoundedDateTimeField(allow_null=True, default=None, help_text="Omit to have the time proposed.")


class TripDraftSerializer(RequestSelectionSerializer):
    stops = serializers.ListSerializer[Any](
        child=DraftStopSerializer(),
        max_length=MAX_STOP_COUNT,
        required=False,
        help_text="Omit to have the order proposed.",
    )


class ProposedPassengerSerializer(OutputSerializer):
    request_id = serializers.UUIDField(source="id")
    name = serializers.CharField(source="requestor.name")
    passenger_count = serializers.IntegerField()
    requested_pickup_at = serializers.DateTimeField(source="pickup_at")


class ProposedStopSerializer(OutputSerializer):
    location = LocationSummarySerializer()
    planned_at = serializers.DateTimeField()
    pickup_count = serializers.IntegerField()
    dropoff_count = serializers.IntegerField()
    pickups = ProposedPassengerSerializer(many=True)
    dropoffs = ProposedPassengerSerializer(many=True)


class RouteErrorSerializer(OutputSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field = serializers.CharField(help_text='"stops", or a path such as "stops.1.planned_at".')


class TripProposalSerializer(OutputSerializer):
    requests = CommuteRequestSerializer(many=True)
    passenger_count = serializers.IntegerField()
    stops = ProposedStopSerializer(many=True)
    reservation_starts_at = serializers.DateTimeField(help_text="The `starts_at` of the availability lists.")
    reservation_ends_at = serializers.DateTimeField(help_text="The `ends_at` of the availability lists.")
    error = RouteErrorSerializer(allow_null=True, help_text="Why these stops would be refused when saved.")


class DriverScoreSerializer(OutputSerializer):
    average_score = serializers.IntegerField(allow_null=True, help_text="Over the hub's trips of the last 30 days.")
