import factory

from siteway.locations.models import Hub, Location


class HubFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Hub

    name = factory.Sequence(lambda index: f"Hub {index}")


class LocationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Location

    name = factory.Sequence(lambda index: f"Site {index}")
    latitude = factory.Sequence(lambda index: 25 + index % 10 * 0.01)
    longitude = 55.0
    hub = factory.SubFactory(HubFactory)
