import uuid

import factory
from django.utils import timezone

from siteway.fleet.tests.factories import VehicleFactory
from siteway.tracking.models import VehiclePosition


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
