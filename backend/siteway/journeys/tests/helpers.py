import uuid
from datetime import UTC, datetime, timedelta

from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from tests.helpers import UserClient

EVENT_TYPES = ["load_start", "load_end", "unload_start", "unload_end"]
# A past time, so that the server does not clamp it.
BASE_TIMESTAMP = datetime(2024, 3, 4, 10, 0, tzinfo=UTC)


def build_timestamp(minute):
    return BASE_TIMESTAMP + timedelta(minutes=minute)


def create_clerk_client(*locations, **user_fields):
    clerk = UserFactory(**{"roles": [Role.CLERK], **user_fields})
    clerk.locations.set(locations)
    return UserClient(clerk)


def build_event_payload(event_type, *, minute=0, **overrides):
    """An end event reports the factory's planned quantity."""
    payload = {"id": str(uuid.uuid4()), "type": event_type, "occurred_at": build_timestamp(minute)}
    if event_type.endswith("_end"):
        payload["quantity"] = "100"
    return {**payload, **overrides}


def post_event(client, segment, event_type, **overrides):
    return client.post(f"/api/v1/segments/{segment.id}/events", build_event_payload(event_type, **overrides))


def record_event(client, segment, event_type, **overrides):
    """Post an event that must be accepted, and return its id."""
    response = post_event(client, segment, event_type, **overrides)
    assert response.status_code == 201, response.content
    return response.json()["id"]


def record_events_through(segment, last_event_type):
    """Record each event up to `last_event_type` as the journey's driver, all at minute 0."""
    for event_type in EVENT_TYPES[: EVENT_TYPES.index(last_event_type) + 1]:
        record_event(UserClient(segment.journey.driver), segment, event_type)


def post_correction(client, segment, event_type, **overrides):
    payload = build_event_payload(event_type, **{"reason": "Checked the delivery note", **overrides})
    return client.post(f"/api/v1/segments/{segment.id}/corrections", payload)


def post_action(journey, action, payload=None):
    return UserClient(journey.planner).post(f"/api/v1/journeys/{journey.id}/{action}", payload)


def post_reassignment(journey, *, vehicle=None, driver=None):
    payload = {"vehicle_id": (vehicle or journey.vehicle).id, "driver_id": (driver or journey.driver).id}
    return post_action(journey, "reassign", payload)


def post_cancellation(journey, reason="The crane is broken"):
    return post_action(journey, "cancel", {"reason": reason})


def fetch_journey(journey):
    """Return the detail as its planner sees it."""
    return UserClient(journey.planner).get(f"/api/v1/journeys/{journey.id}").json()


def fetch_segment(segment):
    return fetch_journey(segment.journey)["segments"][segment.sequence - 1]


def fetch_references(client, path, query=None):
    return [row["reference"] for row in client.get(path, query).json()["results"]]


def get_error(response):
    return response.status_code, response.json()["code"]


def list_notification_titles(user):
    return list(user.notifications.order_by("created_at").values_list("title", flat=True))
