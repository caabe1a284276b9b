from rest_framework import serializers

from siteway.core.constants import MAX_NAME_LENGTH
from siteway.core.serializers import (
    CreateSerializer,
    FiniteFloatField,
    InputSerializer,
    ModelOutputSerializer,
    SearchQuerySerializer,
)
from siteway.locations.models import Hub, Location


class HubSerializer(ModelOutputSerializer[Hub]):
    location_count = serializers.IntegerField()

    class Meta:
        model = Hub
        fields = ["id", "name", "is_active", "location_count"]


class HubQuerySerializer(SearchQuerySerializer):
    is_active = serializers.BooleanField(allow_null=True, default=None)


class HubFieldsSerializer(InputSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class HubCreateSerializer(CreateSerializer, HubFieldsSerializer):
    pass


class HubUpdateSerializer(HubFieldsSerializer):
    is_active = serializers.BooleanField()


class LocationSummarySerializer(ModelOutputSerializer[Location]):
    class Meta:
        model = Location
        fields = ["id", "name", "latitude", "longitude"]


class LocationSerializer(ModelOutputSerializer[Location]):
    hub_id = serializers.UUIDField()
    hub_name = serializers.CharField(source="hub.name")

    class Meta:
        model = Location
        fields = ["id", "name", "latitude", "longitude", "hub_id", "hub_name", "is_active"]


class LocationQuerySerializer(SearchQuerySerializer):
    hub_id = serializers.UUIDField(required=False)
    is_active = serializers.BooleanField(allow_null=True, default=None)


class LocationFieldsSerializer(InputSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    latitude = FiniteFloatField(min_value=-90, max_value=90)
    longitude = FiniteFloatField(min_value=-180, max_value=180)
    hub_id = serializers.UUIDField()


class LocationCreateSerializer(CreateSerializer, LocationFieldsSerializer):
    pass


class LocationUpdateSerializer(LocationFieldsSerializer):
    is_active = serializers.BooleanField(required=False)
