from datetime import timedelta
from decimal import Decimal

import factory
from django.utils import timezone

from siteway.accounts.tests.factories import DriverFactory, UserFactory
from siteway.core.roles import Role
from siteway.fleet.tests.factories import VehicleFactory
from siteway.journeys.models import Journey, Segment, SegmentEvent
from siteway.journeys.services.dispatch import send_journey
from siteway.locations.tests.factories import HubFactory, LocationFactory


class JourneyFactory(factory.django.DjangoModelFactory):
    """A draft with no segments. Most tests need create_draft or create_sent_journey."""

    class Meta:
        model = Journey

    reference = factory.Sequence(lambda index: f"J-9{index:05}")
    hub = factory.SubFactory(HubFactory)
    planner = factory.SubFactory(UserFactory, roles=[Role.PLANNER], hub=factory.SelfAttribute("..hub"))
    vehicle = factory.SubFactory(VehicleFactory)
    driver = factory.SubFactory(DriverFactory)
    planned_start_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=2))
    planned_end_at = factory.LazyAttribute(lambda journey: journey.planned_start_at + timedelta(hours=1))


class SegmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Segment

    journey = factory.SubFactory(JourneyFactory)
    sequence = factory.LazyAttribute(lambda segment: segment.journey.segments.count() + 1)
    origin = factory.SubFactory(LocationFactory)
    destination = factory.SubFactory(LocationFactory)
    cargo = "Cement"
    planned_quantity = Decimal(100)
    quantity_unit = "bags"
    planned_start_at = factory.SelfAttribute("journey.planned_start_at")
    planned_end_at = factory.SelfAttribute("journey.planned_end_at")


class SegmentEventFactory(factory.django.DjangoModelFactory):
    """Builds events that bypass the rules. Pass a segment and an author to save one."""

    class Meta:
        model = SegmentEvent

    author_role = Role.DRIVER
    occurred_at = factory.LazyFunction(timezone.now)
    original_occurred_at = factory.SelfAttribute("occurred_at")
    quantity = factory.LazyAttribute(lambda event: Decimal(100) if event.type.endswith("_end") else None)


def create_draft(*, segments=({},), **journey_fields):
    """`segments` holds the SegmentFactory overrides of each segment."""
    journey = JourneyFactory(**journey_fields)
    for segment_fields in segments:
        SegmentFactory(journey=journey, **segment_fields)
    return journey


def create_sent_journey(**draft_fields):
    journey = create_draft(**draft_fields)
    send_journey(journey_id=journey.id, planner=journey.planner)
    journey.refresh_from_db()
    return journey
