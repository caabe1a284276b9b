import uuid

import pytest

from siteway.accounts.tests.factories import UserFactory
from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.tests.clock import format_timestamp, get_time
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from siteway.locations.tests.factories import LocationFactory
from tests.concurrency import RACING_CLIENT_COUNT, run_concurrently
from tests.helpers import UserClient

PATH = "/api/v1/requests"
FOURTEEN_DAYS_IN_MINUTES = 14 * 24 * 60


@pytest.fixture
def payload(hub):
    return {
        "pickup_location_id": LocationFactory(hub=hub).id,
        "dropoff_location_id": LocationFactory(hub=hub).id,
        "pickup_at": get_time(120),
        "passenger_count": 2,
    }


def test_new_request_appears_as_submitted_in_hub_queue(requestor_client, planner_client, payload):
    response = requestor_client.post(PATH, payload)

    [row] = planner_client.get(PATH).json()["results"]
    assert response.status_code == 201
    assert (row["id"], row["status"], row["trip_id"]) == (response.json()["id"], "submitted", None)


def test_request_belongs_to_hub_of_pickup_location(requestor_client, payload):
    other_hub_location = LocationFactory()

    requestor_client.post(PATH, {**payload, "pickup_location_id": other_hub_location.id})

    assert CommuteRequest.objects.get().hub == other_hub_location.hub


def test_timeline_starts_with_submission(requestor_client, payload):
    response = requestor_client.post(PATH, payload)

    assert response.json()["status_changes"] == [
        {"status": "submitted", "occurred_at": format_timestamp(0), "reason": ""}
    ]


def test_create_publishes_change_to_requestor_and_planners(requestor_client, planner_client, payload, published_events):
    requestor_client.post(PATH, payload)

    expected_event = {"type": "changed", "topics": ["requests"]}
    assert dict(published_events) == {requestor_client.user.id: expected_event, planner_client.user.id: expected_event}


def test_create_requires_entitlement(payload):
    response = UserClient(UserFactory(is_commute_entitled=False)).post(PATH, payload)

    assert (response.status_code, response.json()["code"]) == (403, "entitlement_required")


def test_create_rejects_same_pickup_and_dropoff(requestor_client, payload):
    response = requestor_client.post(PATH, {**payload, "dropoff_location_id": payload["pickup_location_id"]})

    assert (response.status_code, response.json()["code"]) == (422, "same_location")


@pytest.mark.parametrize("field", ["pickup_location_id", "dropoff_location_id"])
def test_create_rejects_inactive_location(requestor_client, payload, field):
    response = requestor_client.post(PATH, {**payload, field: LocationFactory(is_active=False).id})

    assert list(response.json()["field_errors"]) == [field]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("pickup_at", get_time(60)),
        ("pickup_at", get_time(FOURTEEN_DAYS_IN_MINUTES)),
        ("passenger_count", 6),
        ("note", "n" * 1000),
    ],
    ids=["earliest_time", "latest_time", "max_passenger_count", "longest_note"],
)
def test_create_accepts_value_at_limit(requestor_client, payload, field, value):
    assert requestor_client.post(PATH, {**payload, field: value}).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("pickup_at", get_time(59.9)),
        ("pickup_at", get_time(FOURTEEN_DAYS_IN_MINUTES + 1)),
        ("passenger_count", 0),
        ("passenger_count", 7),
        ("note", "n" * 1001),
    ],
    ids=["too_soon", "too_far_ahead", "no_passenger", "too_many_passengers", "note_too_long"],
)
def test_create_rejects_value_past_limit(requestor_client, payload, field, value):
    response = requestor_client.post(PATH, {**payload, field: value})

    assert (response.status_code, list(response.json()["field_errors"])) == (422, [field])


@pytest.mark.parametrize(
    ("statuses", "expected_status_code"),
    [(["submitted", "assigned", "in_progress"], 422), (["assigned"] * 2 + ["completed", "cancelled", "no_show"], 201)],
)
def test_limit_of_three_counts_only_open_requests(requestor_client, payload, statuses, expected_status_code):
    for status in statuses:
        CommuteRequestFactory(requestor=requestor_client.user, status=status)

    assert requestor_client.post(PATH, payload).status_code == expected_status_code


def test_retried_create_returns_stored_request_although_rules_would_now_refuse(requestor_client, payload, time_machine):
    payload["id"] = uuid.uuid4()
    requestor_client.post(PATH, payload)
    time_machine.move_to(get_time(90))

    response = requestor_client.post(PATH, payload)

    assert (response.status_code, CommuteRequest.objects.count()) == (200, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_share_last_open_slot(requestor_client, payload):
    CommuteRequestFactory.create_batch(2, requestor=requestor_client.user)

    responses = run_concurrently(*[lambda: UserClient(requestor_client.user).post(PATH, payload)] * RACING_CLIENT_COUNT)

    assert sorted(response.status_code for response in responses) == [201] + [422] * (RACING_CLIENT_COUNT - 1)
