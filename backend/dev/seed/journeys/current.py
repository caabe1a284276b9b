"""Journeys around the present time, made through the services. Times are minutes from now."""

import uuid
from datetime import datetime, timedelta
from decimal import Decimal

from django.utils import timezone

from dev.seed.company import Company
from dev.seed.journeys.data import PLANNER_LOGIN_BY_HUB, build_cargo_fields
from dev.seed.photos import create_sample_photo
from siteway.accounts.models import User
from siteway.journeys.choices import SegmentEventType
from siteway.journeys.models import Journey, Segment
from siteway.journeys.services import dispatch, drafts, events

# Columns: origin, destination, cargo, start minute, end minute
SegmentRow = tuple[str, str, str, int, int]

LOAD_START, LOAD_END, UNLOAD_START, UNLOAD_END = SegmentEventType
SENT_MINUTE = -240


class ScenarioBuilder:
    def __init__(self, company: Company) -> None:
        self.company = company
        self.driver_by_name = {user.name: user for user in [*company.truck_drivers, company.user_by_login["driver"]]}
        now = timezone.now().replace(second=0, microsecond=0)
        # Rounded up, so that planned times are multiples of five minutes and never earlier than stated.
        self.base_at = now + timedelta(minutes=5 - now.minute % 5)

    def get_timestamp(self, minute: int) -> datetime:
        return self.base_at + timedelta(minutes=minute)

    def create_draft(self, plate: str, driver_name: str | None, segment_rows: list[SegmentRow]) -> Journey:
        journey_id = uuid.uuid4()
        vehicle = self.company.vehicle_by_plate[plate]
        drafts.create_draft(
            record_id=journey_id,
            planner=self.company.user_by_login[PLANNER_LOGIN_BY_HUB[vehicle.hub.name]],
            vehicle_id=vehicle.id,
            driver_id=self.driver_by_name[driver_name].id if driver_name else None,
            segment_plans=[
                {
                    "origin_id": self.company.location_by_name[origin_name].id,
                    "destination_id": self.company.location_by_name[destination_name].id,
                    "planned_start_at": self.get_timestamp(start_minute),
                    "planned_end_at": self.get_timestamp(end_minute),
                    **build_cargo_fields(cargo_name),
                }
                for origin_name, destination_name, cargo_name, start_minute, end_minute in segment_rows
            ],
        )
        return Journey.objects.get(id=journey_id)

    def create_sent_journey(self, plate: str, driver_name: str, segment_rows: list[SegmentRow]) -> Journey:
        journey = self.create_draft(plate, driver_name, segment_rows)
        dispatch.send_journey(journey_id=journey.id, planner=journey.planner)
        sent_at = self.get_timestamp(SENT_MINUTE)
        Journey.objects.filter(id=journey.id).update(created_at=sent_at, sent_at=sent_at)
        return journey

    def record_event(
        self,
        segment: Segment,
        author: User,
        event_type: SegmentEventType,
        *,
        minute: int,
        quantity: int | None = None,
        remark: str = "",
    ) -> uuid.UUID:
        event_id = uuid.uuid4()
        events.record_event(
            record_id=event_id,
            segment_id=segment.id,
            author=author,
            event_type=event_type,
            occurred_at=self.get_timestamp(minute),
            quantity=None if quantity is None else Decimal(quantity),
            remark=remark,
        )
        return event_id


def seed_current_journeys(company: Company) -> None:
    builder = ScenarioBuilder(company)
    seed_cancelled_journey(builder)
    seed_journey_with_shortage(builder)
    seed_journeys_in_transit(builder)
    seed_upcoming_journeys(builder)


def seed_cancelled_journey(builder: ScenarioBuilder) -> None:
    journey = builder.create_sent_journey(
        "KT 671 TK", "Blessing Udo", [("Airstrip", "Workshop", "Pump spares", 30, 120)]
    )
    dispatch.cancel_journey(journey_id=journey.id, planner=journey.planner, reason="The cargo flight is delayed")


def seed_journey_with_shortage(builder: ScenarioBuilder) -> None:
    segment_rows = [
        ("Main Store", "Pipe Yard", "Cement", -135, -50),
        ("Pipe Yard", "Jetty 2", "Drill pipe", -30, 75),
        ("Jetty 2", "Workshop", "Power cable", 90, 180),
    ]
    journey = builder.create_sent_journey("KT 260 TK", "Musa Danjuma", segment_rows)
    cement, drill_pipe, _ = journey.segments.all()
    store_clerk, yard_clerk = builder.company.user_by_login["storeclerk"], builder.company.user_by_login["clerk"]

    builder.record_event(cement, store_clerk, LOAD_START, minute=-135)
    builder.record_event(cement, store_clerk, LOAD_END, minute=-113, quantity=120)
    builder.record_event(cement, yard_clerk, UNLOAD_START, minute=-80)
    shortage_event_id = builder.record_event(
        cement, yard_clerk, UNLOAD_END, minute=-57, quantity=112, remark="Torn and wet, left on the truck"
    )
    photo = create_sample_photo(uploader=yard_clerk, subject="cargo")
    events.attach_photo(event_id=shortage_event_id, author=yard_clerk, photo_id=photo.id)
    builder.record_event(cement, journey.get_driver(), UNLOAD_END, minute=-60, quantity=120)
    builder.record_event(drill_pipe, yard_clerk, LOAD_START, minute=-27)


def seed_journeys_in_transit(builder: ScenarioBuilder) -> None:
    for plate, driver_name, segment_row in [
        ("KT 845 TK", "Pavel Novak", ("Main Store", "Pipe Yard", "Valves", -35, 45)),
        ("KT 387 TK", "Emeka Obi", ("Harbour Gate", "Marine Base", "Barite", -40, 60)),
    ]:
        journey = builder.create_sent_journey(plate, driver_name, [segment_row])
        segment, driver = journey.segments.get(), journey.get_driver()
        builder.record_event(segment, driver, LOAD_START, minute=-33)
        builder.record_event(segment, driver, LOAD_END, minute=-12, quantity=int(segment.planned_quantity))


def seed_upcoming_journeys(builder: ScenarioBuilder) -> None:
    builder.create_sent_journey("KT 152 TK", "Blessing Udo", [("Main Store", "North Camp", "Drinking water", 60, 150)])
    builder.create_sent_journey("KT 019 TK", "Yaw Asante", [("East Camp", "Gas Terminal", "Oxygen", 90, 170)])
    driver_login_rows = [
        ("Pipe Yard", "Tank Farm", "Scaffolding", 300, 375),
        ("Tank Farm", "Jetty 2", "Lubricating oil", 390, 465),
        ("Jetty 2", "Main Store", "Empty pallets", 480, 555),
    ]
    builder.create_sent_journey("KT 260 TK", builder.company.user_by_login["driver"].name, driver_login_rows)
    draft_rows = [("Main Store", "Pipe Yard", "Cement", 1320, 1410), ("Pipe Yard", "Jetty 2", "Drill pipe", 1440, 1575)]
    builder.create_draft("KT 260 TK", None, draft_rows)
