import uuid
from datetime import datetime

import pytest

from siteway.accounts.tests.factories import UserFactory
from siteway.fleet.models import Reservation
from siteway.fleet.tests.factories import VehicleFactory
from siteway.journeys.models import Journey
from siteway.journeys.tests.factories import create_draft
from siteway.journeys.tests.helpers import build_timestamp, fetch_journey, fetch_references, get_error, post_action
from siteway.locations.tests.factories import LocationFactory


@pytest.fixture
def build_plan(origin, destination):
    def build_segment_plan(start_minute=0, **overrides):
        return {
            "origin_id": origin.id,
            "destination_id": destination.id,
            "cargo": "Cement",
            "planned_quantity": "120",
            "quantity_unit": "bags",
            "planned_start_at": build_timestamp(start_minute),
            "planned_end_at": build_timestamp(start_minute + 60),
            **overrides,
        }

    return build_segment_plan


def test_draft_needs_no_vehicle_or_driver(planner_client, build_plan):
    response = planner_client.post("/api/v1/journeys", {"segments": [build_plan()]})

    assert response.status_code == 201
    assert [response.json()[name] for name in ("status", "vehicle", "driver")] == ["draft", None, None]


def test_draft_belongs_to_hub_of_planner_not_of_origin(planner_client, hub, build_plan):
    planner_client.post("/api/v1/journeys", {"segments": [build_plan(origin_id=LocationFactory().id)]})

    assert Journey.objects.get().hub == hub


def test_draft_reserves_nothing(planner_client, driver_client, build_plan):
    payload = {"vehicle_id": VehicleFactory().id, "driver_id": driver_client.user.id, "segments": [build_plan()]}

    response = planner_client.post("/api/v1/journeys", payload)

    assert response.status_code == 201
    assert not Reservation.objects.exists()


def test_repeated_create_stores_one_journey(planner_client, build_plan):
    payload = {"id": uuid.uuid4(), "segments": [build_plan()]}

    first, second = (planner_client.post("/api/v1/journeys", payload) for _ in range(2))

    assert (first.status_code, second.status_code) == (201, 200)
    assert second.json() == first.json()


def test_planned_period_spans_all_segments(planner_client, build_plan):
    body = planner_client.post("/api/v1/journeys", {"segments": [build_plan(90), build_plan(0)]}).json()

    assert datetime.fromisoformat(body["planned_start_at"]) == build_timestamp(0)
    assert datetime.fromisoformat(body["planned_end_at"]) == build_timestamp(150)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("cargo", " "),
        ("planned_quantity", "0"),
        ("planned_quantity", "1.2345"),
        ("planned_quantity", "1e30"),
        ("weight_kg", -1),
        ("planned_end_at", build_timestamp(0)),
        ("origin_id", uuid.UUID(int=1)),
    ],
)
def test_invalid_segment_value_is_reported_on_its_field(planner_client, build_plan, field, value):
    response = planner_client.post("/api/v1/journeys", {"segments": [build_plan(), build_plan(**{field: value})]})

    assert response.status_code == 422
    assert list(response.json()["field_errors"]) == [f"segments.1.{field}"]


def test_destination_must_differ_from_origin(planner_client, origin, build_plan):
    response = planner_client.post("/api/v1/journeys", {"segments": [build_plan(destination_id=origin.id)]})

    assert get_error(response) == (422, "same_location")


@pytest.mark.parametrize(
    ("segment_count", "expected_message"),
    [(0, "Add at least one segment."), (51, "A journey can have at most 50 segments.")],
)
def test_segment_count_outside_limits_is_refused(planner_client, build_plan, segment_count, expected_message):
    response = planner_client.post("/api/v1/journeys", {"segments": [build_plan()] * segment_count})

    assert response.json()["field_errors"] == {"segments": [expected_message]}


def test_fifty_segments_are_accepted(planner_client, build_plan):
    response = planner_client.post("/api/v1/journeys", {"segments": [build_plan()] * 50})

    assert response.json()["segment_count"] == 50


@pytest.mark.parametrize(("weight_kg", "expected_status_code"), [(9000, 201), (9001, 422)])
def test_weight_of_each_segment_must_fit_payload(planner_client, build_plan, weight_kg, expected_status_code):
    payload = {"vehicle_id": VehicleFactory(payload_kg=9000).id, "segments": [build_plan(weight_kg=weight_kg)] * 2}

    assert planner_client.post("/api/v1/journeys", payload).status_code == expected_status_code


def test_unknown_vehicle_is_refused(planner_client, build_plan):
    response = planner_client.post("/api/v1/journeys", {"vehicle_id": uuid.uuid4(), "segments": [build_plan()]})

    assert get_error(response) == (422, "vehicle_unavailable")


def test_user_without_driver_role_is_refused(planner_client, build_plan):
    response = planner_client.post("/api/v1/journeys", {"driver_id": UserFactory().id, "segments": [build_plan()]})

    assert get_error(response) == (422, "driver_unavailable")


def test_update_reorders_segments_before_their_times_are_changed(planner_client, build_plan):
    cement, pipe = build_plan(0), build_plan(90, cargo="Drill pipe")
    journey_id = planner_client.post("/api/v1/journeys", {"segments": [cement, pipe]}).json()["id"]

    body = planner_client.put(f"/api/v1/journeys/{journey_id}", {"segments": [pipe, cement]}).json()

    assert [(row["sequence"], row["cargo"]) for row in body["segments"]] == [(1, "Drill pipe"), (2, "Cement")]


def test_refused_update_keeps_stored_draft(planner_client, hub, origin, build_plan):
    draft = create_draft(hub=hub)
    expected_body = fetch_journey(draft)

    planner_client.put(f"/api/v1/journeys/{draft.id}", {"segments": [build_plan(destination_id=origin.id)]})

    assert fetch_journey(draft) == expected_body


def test_sent_journey_cannot_be_updated(planner_client, journey, build_plan):
    response = planner_client.put(f"/api/v1/journeys/{journey.id}", {"segments": [build_plan()]})

    assert get_error(response) == (422, "journey_already_sent")


@pytest.mark.parametrize(("segment_changes", "expected_status"), [({}, 200), ({"planned_quantity": "7"}, 422)])
def test_update_after_send_succeeds_only_with_sent_values(
    planner_client, driver_client, hub, build_plan, segment_changes, expected_status
):
    path = f"/api/v1/journeys/{create_draft(hub=hub).id}"
    assignment = {"vehicle_id": VehicleFactory(payload_kg=9000).id, "driver_id": driver_client.user.id}
    planner_client.put(path, {**assignment, "segments": [build_plan()]})
    planner_client.post(f"{path}/send")

    response = planner_client.put(path, {**assignment, "segments": [build_plan(**segment_changes)]})

    assert response.status_code == expected_status


def test_discarded_draft_leaves_list(planner_client, hub):
    draft = create_draft(hub=hub)

    planner_client.delete(f"/api/v1/journeys/{draft.id}")

    assert fetch_references(planner_client, "/api/v1/journeys") == []


def test_discarded_draft_cannot_be_sent(planner_client, hub):
    draft = create_draft(hub=hub)

    planner_client.delete(f"/api/v1/journeys/{draft.id}")

    assert post_action(draft, "send").status_code == 404


def test_repeated_discard_succeeds(planner_client, hub):
    path = f"/api/v1/journeys/{create_draft(hub=hub).id}"

    assert [planner_client.delete(path).status_code for _ in range(2)] == [204, 204]


def test_sent_journey_cannot_be_discarded(planner_client, journey):
    assert get_error(planner_client.delete(f"/api/v1/journeys/{journey.id}")) == (422, "journey_already_sent")
