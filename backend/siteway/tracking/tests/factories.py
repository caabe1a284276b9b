import math
import uuid

import factory
from django.utils import timezone

from siteway.fleet.tests.factories import VehicleFactory
from siteway.locations.models import Location
from siteway.tracking.geometry import EARTH_RADIUS_KM
from siteway.tracking.models import VehiclePosition


def build_location(*, north_km):
    """Build an unsaved location on one meridian, so that distances are differences of `north_km`."""
    return Location(name=f"Km {north_km}", latitude=25 + math.degrees(north_km / EARTH_RADIUS_KM), longitude=55)


class VehiclePositionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VehiclePosition

    trip_id = factory.LazyFunction(uuid.uuid4)
    vehicle = factory.SubFactory(VehicleFactory)
    latitude = 25.0
    longitude = 55.0
    speed_kmh = 40.0
    recorded_at = factory.LazyFunction(timezone.now)
    device_recorded_at = factory.SelfAttribute("recorded_at")
