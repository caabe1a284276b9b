import uuid

import pytest

from siteway.accounts.tests.factories import UserFactory
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from siteway.fleet.tests.factories import VehicleFactory
from siteway.locations.models import Location
from siteway.trips.models import Trip


def test_create_trip_assigns_requests(draft_trip):
    trip = draft_trip()

    body = trip.post_plan().json()

    assert (body["status"], [stop["sequence"] for stop in body["stops"]]) == ("assigned", [1, 2])
    assert (trip.get_request()["status"], trip.get_request()["trip_id"]) == ("assigned", body["id"])


def test_stops_count_people_who_board_and_alight(draft_trip):
    trip = draft_trip(rides=["AC", "BC"], route="ABC")
    trip.update_request(0, passenger_count=3)

    body = trip.post_plan().json()

    assert [(stop["pickup_count"], stop["dropoff_count"]) for stop in body["stops"]] == [(3, 0), (1, 0), (0, 4)]
    assert body["passenger_count"] == 4


def test_create_trip_emails_driver_and_requestors(draft_trip, immediate_commit_hooks, mailoutbox):
    trip = draft_trip()

    trip.create_trip()

    assert {email.to[0]: email.subject for email in mailoutbox} == {
        trip.driver.email: f"New trip {trip.reference}",
        trip.requests[0].requestor.email: "Your ride is confirmed",
    }


def test_create_trip_requires_planner_role(draft_trip, driver_client):
    assert driver_client.post("/api/v1/trips", draft_trip().payload).status_code == 403


def test_create_trip_rejects_passenger_count_above_seat_count(draft_trip):
    trip = draft_trip(rides=["AB"] * 3, vehicle=VehicleFactory(seat_count=6))
    for index, passenger_count in enumerate([3, 3, 2]):
        trip.update_request(index, passenger_count=passenger_count)

    response = trip.post_plan()

    assert (response.status_code, response.json()["code"]) == (422, "seat_count_exceeded")


def test_passengers_may_fill_every_seat(draft_trip):
    trip = draft_trip(rides=["AB"] * 2, vehicle=VehicleFactory(seat_count=2))

    assert trip.post_plan().status_code == 201


def test_create_trip_rejects_dropoff_before_pickup(draft_trip):
    assert draft_trip(route="BA").post_plan().json()["code"] == "stop_order_invalid"


def test_create_trip_rejects_more_than_50_stops(draft_trip):
    response = draft_trip(route="ABC" * 17).post_plan()

    assert (response.status_code, list(response.json()["field_errors"])) == (422, ["stops"])


def test_create_trip_rejects_vehicle_out_of_service(draft_trip):
    trip = draft_trip(vehicle=VehicleFactory(is_out_of_service=True))

    assert trip.post_plan().json()["code"] == "vehicle_out_of_service"


def test_create_trip_rejects_user_without_driver_role(draft_trip):
    assert draft_trip(driver=UserFactory()).post_plan().json()["code"] == "driver_unavailable"


@pytest.mark.parametrize("status", ["assigned", "cancelled", "completed"])
def test_create_trip_rejects_request_that_left_queue(draft_trip, status):
    trip = draft_trip()
    trip.update_request(0, status=status)

    assert trip.post_plan().json()["code"] == "request_unavailable"


def test_request_of_other_hub_is_refused_like_unknown_request(draft_trip):
    trip = draft_trip()

    response = trip.post_plan(request_ids=[CommuteRequestFactory().id])

    assert response.status_code == 422
    assert response.json() == trip.post_plan(request_ids=[uuid.uuid4()]).json()


def test_repeated_request_id_counts_once(draft_trip):
    trip = draft_trip()

    assert trip.post_plan(request_ids=[trip.requests[0].id] * 2).json()["passenger_count"] == 1


@pytest.mark.parametrize(("inactive_name", "expected_status_code"), [("A", 201), ("C", 422)])
def test_inactive_location_is_usable_only_for_request_booked_there(draft_trip, inactive_name, expected_status_code):
    trip = draft_trip(route="ABC")
    Location.objects.filter(name=inactive_name).update(is_active=False)

    assert trip.post_plan().status_code == expected_status_code


@pytest.mark.parametrize("resource", ["vehicle", "driver"])
@pytest.mark.parametrize(("start_minutes", "expected_status_code"), [(14, 422), (15, 201)])
def test_reservation_ends_5_minutes_after_last_stop(
    assign_trip, draft_trip, resource, start_minutes, expected_status_code
):
    first_trip = assign_trip()

    response = draft_trip(start_minutes=start_minutes, **{resource: getattr(first_trip, resource)}).post_plan()

    assert response.status_code == expected_status_code


def test_retried_create_stores_one_trip(draft_trip):
    trip, trip_id = draft_trip(), uuid.uuid4()

    status_codes = [trip.post_plan(id=trip_id).status_code for _ in range(2)]

    assert (status_codes, Trip.objects.count()) == ([201, 200], 1)
