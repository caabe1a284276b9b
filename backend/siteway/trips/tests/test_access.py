import json

import pytest

from siteway.accounts.tests.factories import UserFactory
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from siteway.core.roles import Role
from tests.helpers import UserClient


def test_other_driver_gets_404_for_trip(start_trip, driver_client):
    trip = start_trip()
    trip.driver_client = driver_client

    responses = [
        driver_client.get(trip.path),
        driver_client.get(f"{trip.path}/live"),
        trip.post_as_driver("start"),
        trip.post_arrival(1),
        trip.post_outcome("picked_up"),
        trip.post_positions(),
        trip.post_as_driver("close", reason="Flat tyre"),
    ]

    assert {response.status_code for response in responses} == {404}


def test_other_requestor_gets_404_for_request_and_live_state(start_trip, requestor_client):
    trip = start_trip()
    request_path = f"/api/v1/requests/{trip.requests[0].id}"

    responses = [
        requestor_client.get(request_path),
        requestor_client.post(f"{request_path}/cancel"),
        requestor_client.get(f"{trip.path}/live"),
    ]

    assert {response.status_code for response in responses} == {404}


def test_driver_cannot_mark_passenger_of_other_trip(start_trip):
    trip, other_trip = start_trip(), start_trip()
    trip.post_arrival(1)

    response = trip.post_as_driver(f"passengers/{other_trip.requests[0].id}/outcome", outcome="picked_up")

    assert response.status_code == 404


def test_requestor_sees_vehicle_and_driver_first_name(assign_trip):
    trip = assign_trip()

    ride = trip.get_request()["ride"]

    assert (ride["vehicle"]["plate"], ride["driver_first_name"]) == (trip.vehicle.plate, trip.driver.first_name)


def test_requestor_sees_no_other_passenger_and_no_driver_identity(start_trip):
    trip = start_trip(rides=["AB", "AC"], route="ABC")
    other_request = trip.requests[1]

    text = json.dumps([trip.get_request(0), trip.get_live(0)])

    private_values = [other_request.id, other_request.requestor, other_request.dropoff_location_id, trip.driver.id]
    assert [value for value in [*private_values, trip.driver.name] if str(value) in text] == []


def test_driver_close_reason_is_not_shown_to_requestor(start_trip):
    trip = start_trip()

    trip.post_as_driver("close", reason="Lena felt ill")

    assert "Lena" not in json.dumps(trip.get_request()) + trip.requests[0].requestor.notifications.get().body


def test_requestor_cannot_list_queue(requestor_client):
    assert requestor_client.get("/api/v1/requests", {"scope": "queue"}).status_code == 403


@pytest.mark.parametrize(("scope", "expected_note"), [("own", "Own"), ("queue", "Queued")])
def test_user_with_both_roles_selects_list_by_scope(hub, scope, expected_note):
    user = UserFactory(roles=[Role.PLANNER, Role.REQUESTOR], hub=hub)
    CommuteRequestFactory(requestor=user, note="Own")
    CommuteRequestFactory(hub=hub, note="Queued")

    rows = UserClient(user).get("/api/v1/requests", {"scope": scope}).json()["results"]

    assert [row["note"] for row in rows] == [expected_note]


def test_planner_cancels_own_request_without_reason(draft_trip, hub):
    trip = draft_trip()
    trip.update_request(0, requestor=UserFactory(roles=[Role.PLANNER, Role.REQUESTOR], hub=hub))

    assert trip.cancel_as_requestor().status_code == 200


def test_planner_without_hub_sees_no_trip(assign_trip):
    assert UserClient(UserFactory(roles=[Role.PLANNER])).get(assign_trip().path).status_code == 404
