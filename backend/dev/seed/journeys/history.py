"""Closed journeys of the past weeks. They are inserted in bulk, because the services take too long for a seed."""

from datetime import datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from random import Random

from django.db.models import F
from django.utils import timezone

from dev.seed.company import HISTORY_DAY_COUNT, Company
from dev.seed.journeys import data
from siteway.accounts.models import User
from siteway.core.company_time import get_day_start
from siteway.core.references import generate_reference
from siteway.core.roles import Role
from siteway.fleet.models import Vehicle, VehicleType
from siteway.journeys.choices import JourneyStatus, SegmentEventType
from siteway.journeys.models import Journey, Segment, SegmentEvent
from siteway.journeys.resolution import resolve_events
from siteway.journeys.selectors import RECENTLY_CLOSED_PERIOD
from siteway.journeys.services.progress import assign_derived_fields

RANDOM_SEED = 1042
SEGMENT_DURATION = timedelta(minutes=90)
SEGMENT_INTERVAL = timedelta(hours=2)
MAX_HISTORY_SEGMENT_COUNT = 3
WEEKDAY_JOURNEY_PROBABILITY = 0.6
WEEKEND_JOURNEY_PROBABILITY = 0.2
CANCELLATION_PROBABILITY = 0.04
SHORTAGE_PROBABILITY = 0.05


def seed_journey_history(company: Company) -> None:
    builder = HistoryBuilder(company)
    # Drivers and clerks see recently closed journeys, and their lists should hold the current scenario only.
    latest_start_at = timezone.now() - RECENTLY_CLOSED_PERIOD - MAX_HISTORY_SEGMENT_COUNT * SEGMENT_INTERVAL
    for day_offset in range(-HISTORY_DAY_COUNT, 0):
        day = timezone.localdate() + timedelta(days=day_offset)
        probability = WEEKDAY_JOURNEY_PROBABILITY if day.weekday() < 5 else WEEKEND_JOURNEY_PROBABILITY
        for vehicle, driver in builder.choose_assignments(probability):
            start_at = get_day_start(day) + timedelta(minutes=builder.random.randrange(6 * 60, 12 * 60, 30))
            if start_at < latest_start_at:
                builder.add_journey(vehicle, driver, start_at)
    builder.save_records()


class HistoryBuilder:
    def __init__(self, company: Company) -> None:
        self.company = company
        self.random = Random(RANDOM_SEED)
        self.clerk_by_location = {
            location: user for user in company.user_by_login.values() for location in user.locations.all()
        }
        self.journeys: list[Journey] = []
        self.segments: list[Segment] = []
        self.events: list[SegmentEvent] = []

    def choose_assignments(self, probability: float) -> list[tuple[Vehicle, User]]:
        """Pair each hub's drivers with its trucks for one day, and keep each pair with `probability`."""
        assignments: list[tuple[Vehicle, User]] = []
        vehicles = self.company.vehicle_by_plate.values()
        for hub in self.company.hub_by_name.values():
            trucks = [vehicle for vehicle in vehicles if vehicle.hub == hub and vehicle.type == VehicleType.TRUCK]
            drivers = [driver for driver in self.company.truck_drivers if driver.hub == hub]
            assignments.extend(zip(self.random.sample(trucks, len(drivers)), drivers, strict=True))
        return [assignment for assignment in assignments if self.random.random() < probability]

    def add_journey(self, vehicle: Vehicle, driver: User, start_at: datetime) -> None:
        sent_at = start_at - timedelta(minutes=self.random.randint(18 * 60, 22 * 60))
        journey = Journey(
            reference=generate_reference("J"),
            hub=vehicle.hub,
            planner=self.company.user_by_login[data.PLANNER_LOGIN_BY_HUB[vehicle.hub.name]],
            vehicle=vehicle,
            driver=driver,
            planned_start_at=start_at,
            created_at=sent_at,
            sent_at=sent_at,
        )
        segments = self.build_segments(journey)
        journey.planned_end_at = segments[-1].planned_end_at
        if self.random.random() < CANCELLATION_PROBABILITY:
            journey.status = JourneyStatus.CANCELLED
            journey.closed_at = start_at - timedelta(minutes=self.random.randint(10, 50))
            journey.cancellation_reason = self.random.choice(data.CANCELLATION_REASONS)
        else:
            self.complete_journey(journey, segments)
        self.journeys.append(journey)
        self.segments.extend(segments)

    def build_segments(self, journey: Journey) -> list[Segment]:
        segment_count = self.random.randint(1, MAX_HISTORY_SEGMENT_COUNT)
        route_names = self.random.sample(data.LOCATION_NAMES_BY_HUB[journey.hub.name], segment_count + 1)
        payload_kg = journey.get_vehicle().payload_kg
        cargo_names = [name for name, cargo in data.CARGO_BY_NAME.items() if cargo.weight_kg <= payload_kg]
        self.random.shuffle(cargo_names)
        return [
            Segment(
                journey=journey,
                sequence=index + 1,
                origin=self.company.location_by_name[origin_name],
                destination=self.company.location_by_name[destination_name],
                planned_start_at=journey.planned_start_at + index * SEGMENT_INTERVAL,
                planned_end_at=journey.planned_start_at + index * SEGMENT_INTERVAL + SEGMENT_DURATION,
                **data.build_cargo_fields(cargo_names[index]),
            )
            for index, (origin_name, destination_name) in enumerate(pairwise(route_names))
        ]

    def complete_journey(self, journey: Journey, segments: list[Segment]) -> None:
        states = [
            resolve_events(self.build_events(segment), planned_quantity=segment.planned_quantity)
            for segment in segments
        ]
        self.events.extend(event for state in states for event in state.events)
        assign_derived_fields(journey, states)
        journey.status = JourneyStatus.COMPLETED
        journey.closed_at = self.events[-1].occurred_at

    def build_events(self, segment: Segment) -> list[SegmentEvent]:
        quantity = segment.planned_quantity
        events = [
            self.build_event(segment, SegmentEventType.LOAD_START, planned_minute=0),
            self.build_event(segment, SegmentEventType.LOAD_END, planned_minute=25, quantity=quantity),
            self.build_event(segment, SegmentEventType.UNLOAD_START, planned_minute=60),
            self.build_event(segment, SegmentEventType.UNLOAD_END, planned_minute=85, quantity=quantity),
        ]
        if self.random.random() < SHORTAGE_PROBABILITY:
            events[-1].quantity = quantity - max(1, int(quantity) // 15)
            events[-1].remark = self.random.choice(data.SHORTAGE_REMARKS)
        return events

    def build_event(
        self, segment: Segment, event_type: SegmentEventType, *, planned_minute: int, quantity: Decimal | None = None
    ) -> SegmentEvent:
        occurred_at = segment.planned_start_at + timedelta(minutes=planned_minute + self.random.randint(-4, 10))
        clerk = self.clerk_by_location.get(segment.get_event_location(event_type))
        return SegmentEvent(
            segment=segment,
            type=event_type,
            author=clerk or segment.journey.get_driver(),
            author_role=Role.CLERK if clerk else Role.DRIVER,
            occurred_at=occurred_at,
            original_occurred_at=occurred_at,
            created_at=occurred_at,
            quantity=quantity,
        )

    def save_records(self) -> None:
        Journey.objects.bulk_create(self.journeys)
        Journey.objects.filter(closed_at__isnull=False).update(updated_at=F("closed_at"))
        Segment.objects.bulk_create(self.segments)
        SegmentEvent.objects.bulk_create(self.events)
