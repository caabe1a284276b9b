from datetime import timedelta

import factory
from django.utils import timezone

from siteway.accounts.tests.factories import UserFactory
from siteway.commute_requests.models import CommuteRequest
from siteway.locations.tests.factories import HubFactory, LocationFactory


class CommuteRequestFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CommuteRequest

    requestor = factory.SubFactory(UserFactory, is_commute_entitled=True)
    hub = factory.SubFactory(HubFactory)
    pickup_location = factory.SubFactory(LocationFactory, hub=factory.SelfAttribute("..hub"))
    dropoff_location = factory.SubFactory(LocationFactory, hub=factory.SelfAttribute("..hub"))
    pickup_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=2))
    passenger_count = 1
