from datetime import date, timedelta

import pytest

from siteway.core.company_time import get_day_start
from siteway.fleet.service_status import set_out_of_service
from siteway.journeys.tests.factories import create_draft, create_sent_journey
from siteway.journeys.tests.helpers import (
    build_timestamp,
    fetch_references,
    post_action,
    post_cancellation,
    record_events_through,
)
from tests.helpers import count_queries

PATH = "/api/v1/journeys"


def create_conflicting_journey(**fields):
    journey = create_sent_journey(**fields)
    for _ in range(2):
        record_events_through(journey.segments.get(), "load_start")
    return journey


@pytest.fixture
def mixed_journeys(hub):
    """One journey in each state, named by its reference, in ascending order of planned start."""
    create_draft(hub=hub, reference="draft", vehicle=None, driver=None)
    create_sent_journey(hub=hub, reference="dispatched")
    create_conflicting_journey(hub=hub, reference="flagged")
    post_action(create_conflicting_journey(hub=hub, reference="reviewed"), "review")
    out_of_service = create_sent_journey(hub=hub, reference="out_of_service")
    cancelled = create_sent_journey(hub=hub, reference="cancelled")
    post_cancellation(cancelled)
    for journey in (out_of_service, cancelled):
        set_out_of_service(vehicle=journey.vehicle, is_out_of_service=True)
    create_conflicting_journey(reference="other_hub")


@pytest.mark.usefixtures("mixed_journeys")
@pytest.mark.parametrize(
    ("query", "expected_references"),
    [
        ({}, ["cancelled", "out_of_service", "reviewed", "flagged", "dispatched", "draft"]),
        ({"status": "dispatched"}, ["dispatched", "out_of_service"]),
        ({"is_open": True}, ["dispatched", "flagged", "reviewed", "out_of_service"]),
        ({"is_flagged": True}, ["reviewed", "flagged"]),
        ({"is_attention_required": True}, ["out_of_service", "flagged"]),
        ({"is_attention_required": False}, ["cancelled", "reviewed", "dispatched", "draft"]),
    ],
)
def test_filter_selects_and_orders_journeys(planner_client, query, expected_references):
    assert fetch_references(planner_client, PATH, query) == expected_references


@pytest.mark.usefixtures("mixed_journeys")
def test_rows_that_require_attention_say_so(planner_client):
    rows = planner_client.get(PATH).json()["results"]

    assert [row["reference"] for row in rows if row["is_attention_required"]] == ["out_of_service", "flagged"]


@pytest.mark.usefixtures("mixed_journeys")
def test_counts_cover_own_hub(planner_client):
    assert planner_client.get(f"{PATH}/counts").json() == {
        "draft_count": 1,
        "dispatched_count": 2,
        "in_progress_count": 2,
        "attention_required_count": 2,
    }


@pytest.mark.parametrize("search", ["j-1042", "kt260", "adeyemi", "DRILL", "main sto", "pipe yard"])
def test_search_matches_reference_plate_driver_cargo_and_location(planner_client, hub, origin, destination, search):
    create_draft(hub=hub)
    create_draft(
        hub=hub,
        reference="J-1042",
        vehicle__plate="KT 260 TK",
        driver__name="Samuel Adeyemi",
        segments=[{"cargo": "Drill bits", "origin": origin, "destination": destination}] * 2,
    )

    assert fetch_references(planner_client, PATH, {"search": search}) == ["J-1042"]


def test_search_finds_draft_without_vehicle_or_driver(planner_client, hub):
    draft = create_draft(hub=hub, vehicle=None, driver=None)

    assert fetch_references(planner_client, PATH, {"search": "cement"}) == [draft.reference]


def test_date_filter_selects_journeys_that_overlap_company_day(planner_client, hub):
    day = date(2024, 3, 4)
    for reference, start_hour in [("before", -1), ("overnight", -0.5), ("late", 23.5), ("after", 24)]:
        create_draft(hub=hub, reference=reference, planned_start_at=get_day_start(day) + timedelta(hours=start_hour))

    assert fetch_references(planner_client, PATH, {"start_date": day, "end_date": day}) == ["late", "overnight"]


def test_row_summarises_route_and_cargo(planner_client, hub, origin, destination):
    outbound = {"origin": origin, "destination": destination}
    inbound = {"origin": destination, "destination": origin, "cargo": "Pallets"}
    create_draft(hub=hub, segments=[outbound, inbound, outbound])

    [row] = planner_client.get(PATH).json()["results"]

    assert row["route_names"] == ["Main Store", "Pipe Yard", "Main Store", "Pipe Yard"]
    assert row["cargo_names"] == ["Cement", "Pallets"]


def test_query_count_is_constant(planner_client, hub):
    create_sent_journey(hub=hub, planner=planner_client.user)
    expected_count = count_queries(planner_client, PATH)

    for index in range(49):
        create_sent_journey(hub=hub, planner=planner_client.user, planned_start_at=build_timestamp(index))

    assert count_queries(planner_client, PATH) == expected_count
