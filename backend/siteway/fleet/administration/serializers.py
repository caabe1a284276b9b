from rest_framework import serializers

from siteway.core.serializers import InputSerializer, ModelOutputSerializer, OutputSerializer
from siteway.fleet.administration.selectors import MAX_LISTED_RESERVATION_COUNT
from siteway.fleet.models import MAX_PAYLOAD_KG, MAX_SEAT_COUNT, Reservation


class PlannedWorkItemSerializer(ModelOutputSerializer[Reservation]):
    hub_name = serializers.CharField(source="hub.name")
    vehicle_plate = serializers.CharField(source="vehicle.plate")
    driver_name = serializers.CharField(source="driver.name")

    class Meta:
        model = Reservation
        fields = [
            "id",
            "kind",
            "reference",
            "starts_at",
            "ends_at",
            "is_running",
            "hub_name",
            "vehicle_plate",
            "driver_name",
        ]


class PlannedWorkSerializer(OutputSerializer):
    trip_count = serializers.IntegerField()
    journey_count = serializers.IntegerField()
    items = PlannedWorkItemSerializer(many=True, help_text=f"The earliest {MAX_LISTED_RESERVATION_COUNT}.")


class VehiclePlannedWorkQuerySerializer(InputSerializer):
    seat_count = serializers.IntegerField(required=False, min_value=0, max_value=MAX_SEAT_COUNT)
    payload_kg = serializers.IntegerField(required=False, min_value=0, max_value=MAX_PAYLOAD_KG)


class SetupSummaryQuerySerializer(InputSerializer):
    hub_id = serializers.UUIDField(required=False, help_text="Count only this hub's locations, vehicles and users.")


class SetupSummarySerializer(OutputSerializer):
    """Counts of active records."""

    hub_count = serializers.IntegerField()
    location_count = serializers.IntegerField()
    vehicle_count = serializers.IntegerField()
    out_of_service_count = serializers.IntegerField()
    user_count = serializers.IntegerField(help_text="Includes invited users and the caller.")
    planner_count = serializers.IntegerField()
    driver_count = serializers.IntegerField()
