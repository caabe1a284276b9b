from datetime import timedelta

import factory
from django.utils import timezone

from siteway.accounts.tests.factories import DriverFactory
from siteway.commute_requests.models import RequestStatus
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from siteway.fleet.tests.factories import VehicleFactory
from siteway.locations.tests.factories import HubFactory, LocationFactory
from siteway.trips.models import ScoreBreakdown, Trip, TripPassenger, TripStatus, TripStop


class TripFactory(factory.django.DjangoModelFactory):
    """The trip's row alone, with no stops, passengers or reservation."""

    class Meta:
        model = Trip

    class Params:
        is_closed = factory.Trait(
            status=TripStatus.CLOSED,
            started_at=factory.SelfAttribute("planned_start_at"),
            closed_at=factory.SelfAttribute("planned_end_at"),
            closed_by=factory.SelfAttribute("driver"),
            score=100,
        )

    reference = factory.Sequence(lambda index: f"T-{900_000 + index}")
    hub = factory.SubFactory(HubFactory)
    vehicle = factory.SubFactory(VehicleFactory, hub=factory.SelfAttribute("..hub"))
    driver = factory.SubFactory(DriverFactory)
    planned_start_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=2))
    planned_end_at = factory.LazyAttribute(lambda trip: trip.planned_start_at + timedelta(minutes=30))


class TripStopFactory(factory.django.DjangoModelFactory):
    """Appends a stop to its trip."""

    class Meta:
        model = TripStop

    trip = factory.SubFactory(TripFactory)
    sequence = factory.LazyAttribute(lambda stop: stop.trip.stops.count() + 1)
    location = factory.SubFactory(LocationFactory, hub=factory.SelfAttribute("..trip.hub"))
    planned_at = factory.SelfAttribute("trip.planned_start_at")


class TripPassengerFactory(factory.django.DjangoModelFactory):
    """Adds a request to its trip, with a new pickup stop and a new drop-off stop."""

    class Meta:
        model = TripPassenger

    trip = factory.SubFactory(TripFactory)
    commute_request = factory.SubFactory(
        CommuteRequestFactory,
        hub=factory.SelfAttribute("..trip.hub"),
        pickup_at=factory.SelfAttribute("..trip.planned_start_at"),
        status=RequestStatus.ASSIGNED,
    )
    pickup_stop = factory.SubFactory(
        TripStopFactory,
        trip=factory.SelfAttribute("..trip"),
        location=factory.SelfAttribute("..commute_request.pickup_location"),
    )
    dropoff_stop = factory.SubFactory(
        TripStopFactory,
        trip=factory.SelfAttribute("..trip"),
        location=factory.SelfAttribute("..commute_request.dropoff_location"),
        planned_at=factory.SelfAttribute("trip.planned_end_at"),
    )


class ScoreBreakdownFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ScoreBreakdown

    trip = factory.SubFactory(TripFactory, is_closed=True)
    mean_lateness_minutes = 0
    lateness_penalty = 0
    overspeed_sample_count = 0
    overspeed_penalty = 0
    unmarked_passenger_count = 0
    unmarked_penalty = 0
    tracked_ratio = 1
