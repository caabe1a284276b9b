import pytest

from siteway.accounts.tests.factories import DriverFactory, UserFactory
from siteway.core.roles import Role
from siteway.journeys.tests.factories import create_draft, create_sent_journey
from siteway.journeys.tests.helpers import (
    build_timestamp,
    create_clerk_client,
    get_error,
    post_correction,
    post_event,
    post_reassignment,
    record_events_through,
)
from tests.helpers import UserClient


@pytest.fixture
def other_journey(db):
    """A dispatched journey of another hub, with other locations and another driver."""
    return create_sent_journey()


@pytest.mark.parametrize(
    "client_name", ["planner_client", "driver_client", "origin_clerk_client", "destination_clerk_client"]
)
def test_participant_sees_own_journey_only(request, journey, other_journey, client_name):
    client = request.getfixturevalue(client_name)

    assert client.get(f"/api/v1/journeys/{journey.id}").status_code == 200
    assert client.get(f"/api/v1/journeys/{other_journey.id}").status_code == 404


@pytest.mark.parametrize("client_name", ["driver_client", "origin_clerk_client"])
def test_draft_is_out_of_scope_for_driver_and_clerk(request, driver_client, origin, client_name):
    draft = create_draft(driver=driver_client.user, segments=[{"origin": origin}])
    client = request.getfixturevalue(client_name)

    assert client.get(f"/api/v1/journeys/{draft.id}").status_code == 404
    assert post_event(client, draft.segments.get(), "load_start").status_code == 404


@pytest.mark.parametrize("client_name", ["driver_client", "origin_clerk_client"])
def test_event_on_other_journey_is_refused(request, other_journey, client_name):
    client = request.getfixturevalue(client_name)

    assert post_event(client, other_journey.segments.get(), "load_start").status_code == 404


def test_former_driver_no_longer_sees_journey(driver_client, journey):
    post_reassignment(journey, driver=DriverFactory())

    assert driver_client.get(f"/api/v1/journeys/{journey.id}").status_code == 404


@pytest.mark.parametrize(
    ("client_name", "event_type", "expected_status_code"),
    [
        ("origin_clerk_client", "load_start", 201),
        ("origin_clerk_client", "load_end", 201),
        ("origin_clerk_client", "unload_start", 403),
        ("origin_clerk_client", "unload_end", 403),
        ("destination_clerk_client", "load_start", 403),
        ("destination_clerk_client", "load_end", 403),
        ("destination_clerk_client", "unload_start", 201),
        ("destination_clerk_client", "unload_end", 201),
    ],
)
def test_clerk_records_at_own_site_only(request, segment, client_name, event_type, expected_status_code):
    record_events_through(segment, "unload_start")

    response = post_event(request.getfixturevalue(client_name), segment, event_type)

    assert response.status_code == expected_status_code


def test_sites_give_no_access_without_clerk_role(journey, origin):
    client = create_clerk_client(origin, roles=[Role.DRIVER])

    assert client.get(f"/api/v1/journeys/{journey.id}").status_code == 404


def test_hub_and_assignment_give_no_access_without_their_roles(driver_client, journey):
    driver_client.user.roles = [Role.CLERK]
    driver_client.user.save()

    assert driver_client.get(f"/api/v1/journeys/{journey.id}").status_code == 404


def test_planner_role_does_not_widen_recording_scope(hub, segment):
    client = UserClient(UserFactory(roles=[Role.PLANNER, Role.DRIVER, Role.CLERK], hub=hub))

    assert post_event(client, segment, "load_start").status_code == 404


@pytest.mark.parametrize("action", ["send", "reassign", "cancel", "review"])
def test_planner_cannot_change_journey_of_other_hub_that_they_see_as_clerk(hub, other_journey, action):
    client = create_clerk_client(other_journey.segments.get().origin, roles=[Role.PLANNER, Role.CLERK], hub=hub)
    payload = {"vehicle_id": other_journey.vehicle_id, "driver_id": other_journey.driver_id, "reason": "Rain"}

    assert client.post(f"/api/v1/journeys/{other_journey.id}/{action}", payload).status_code == 404


@pytest.mark.parametrize("method", ["put", "delete"])
def test_planner_cannot_change_draft_of_other_hub(planner_client, origin, destination, method):
    draft = create_draft()
    plan = {
        "origin_id": origin.id,
        "destination_id": destination.id,
        "cargo": "Valves",
        "planned_quantity": "12",
        "quantity_unit": "crates",
        "planned_start_at": build_timestamp(0),
        "planned_end_at": build_timestamp(60),
    }

    response = getattr(planner_client, method)(f"/api/v1/journeys/{draft.id}", {"segments": [plan]})

    assert response.status_code == 404
    assert draft.segments.get(journey__is_discarded=False).cargo == "Cement"


def test_planner_cannot_correct_segment_of_other_hub(planner_client, other_journey):
    assert post_correction(planner_client, other_journey.segments.get(), "load_start").status_code == 404


def test_planner_without_hub_is_told_why(db):
    client = UserClient(UserFactory(roles=[Role.PLANNER]))

    assert get_error(client.get("/api/v1/journeys")) == (403, "hub_required")
