import pytest

from siteway.accounts.tests.factories import DriverFactory
from siteway.fleet.models import Reservation
from siteway.fleet.selectors import list_vehicles
from siteway.fleet.service_status import set_out_of_service
from siteway.fleet.tests.factories import ReservationFactory, VehicleFactory
from siteway.journeys.tests.factories import create_draft, create_sent_journey
from siteway.journeys.tests.helpers import (
    build_timestamp,
    fetch_journey,
    get_error,
    post_action,
    post_cancellation,
    post_reassignment,
    record_events_through,
)

pytestmark = pytest.mark.django_db


def test_send_reserves_vehicle_and_driver_for_planned_period():
    draft = create_draft()

    response = post_action(draft, "send")

    assert response.json()["status"] == "dispatched"
    reservation = Reservation.objects.get(id=draft.id)
    assert (reservation.vehicle, reservation.driver) == (draft.vehicle, draft.driver)
    assert (reservation.starts_at, reservation.ends_at) == (draft.planned_start_at, draft.planned_end_at)


def test_repeated_send_changes_nothing(journey, segment):
    record_events_through(segment, "load_start")
    expected_body = fetch_journey(journey)

    response = post_action(journey, "send")

    assert (response.status_code, response.json()) == (200, expected_body)


@pytest.mark.parametrize(
    ("draft_fields", "expected_code"),
    [
        ({"vehicle": None}, "vehicle_required"),
        ({"driver": None}, "driver_required"),
        ({"vehicle__is_out_of_service": True}, "vehicle_out_of_service"),
        ({"driver__is_active": False}, "driver_unavailable"),
        ({"vehicle__payload_kg": 500, "segments": [{"weight_kg": 501}]}, "payload_exceeded"),
        ({"segments": [{"destination__is_active": False}]}, "location_unavailable"),
        ({"segments": [{}, {"planned_start_at": build_timestamp(0)}]}, "segments_out_of_order"),
    ],
)
def test_invalid_draft_is_not_sent(draft_fields, expected_code):
    draft = create_draft(**draft_fields)

    response = post_action(draft, "send")

    assert get_error(response) == (422, expected_code)
    assert fetch_journey(draft)["status"] == "draft"
    assert not Reservation.objects.exists()


@pytest.mark.parametrize("field", ["vehicle", "driver"])
def test_send_is_refused_while_trip_overlaps(field):
    draft = create_draft()
    ReservationFactory(starts_at=draft.planned_start_at, **{field: getattr(draft, field)})

    assert get_error(post_action(draft, "send")) == (422, f"{field}_busy")


def test_reassignment_moves_reservation(journey):
    vehicle, driver = VehicleFactory(), DriverFactory()

    post_reassignment(journey, vehicle=vehicle, driver=driver)

    assert list(Reservation.objects.values_list("vehicle", "driver")) == [(vehicle.id, driver.id)]


def test_reassignment_of_running_journey_puts_new_vehicle_in_use(journey, segment):
    record_events_through(segment, "load_start")
    vehicle = VehicleFactory()

    post_reassignment(journey, vehicle=vehicle)

    assert list(list_vehicles(status="in_use")) == [vehicle]


def test_reassignment_to_vehicle_with_too_low_payload_keeps_reservation():
    journey = create_sent_journey(segments=[{"weight_kg": 900}])

    response = post_reassignment(journey, vehicle=VehicleFactory(payload_kg=899))

    assert get_error(response) == (422, "payload_exceeded")
    assert Reservation.objects.get().vehicle == journey.vehicle


def test_reassignment_to_busy_driver_is_refused(journey):
    busy_driver = ReservationFactory(starts_at=journey.planned_start_at).driver

    assert get_error(post_reassignment(journey, driver=busy_driver)) == (422, "driver_busy")


def test_repeated_reassignment_changes_nothing(journey):
    driver = DriverFactory()

    first, second = (post_reassignment(journey, driver=driver) for _ in range(2))

    assert (second.status_code, second.json()) == (200, first.json())


def test_vehicle_out_of_service_requires_reassignment(journey):
    set_out_of_service(vehicle=journey.vehicle, is_out_of_service=True)

    body = fetch_journey(journey)

    assert body["is_reassignment_required"] is True
    assert body["reassignment_reason"] == f"{journey.vehicle.plate} is out of service."


def test_cancellation_stores_reason(journey):
    body = post_cancellation(journey, "Vessel delayed").json()

    assert (body["status"], body["cancellation_reason"]) == ("cancelled", "Vessel delayed")


def test_cancellation_releases_reservation(journey):
    post_cancellation(journey)

    assert not Reservation.objects.exists()


def test_cancellation_needs_reason(journey):
    assert post_cancellation(journey, " ").json()["field_errors"] == {"reason": ["Give a reason."]}


def test_repeated_cancellation_changes_nothing(journey):
    first, second = (post_cancellation(journey, reason) for reason in ("Vessel delayed", "Another reason"))

    assert (second.status_code, second.json()) == (200, first.json())


def test_cancelled_journey_cannot_be_sent_again(journey):
    post_cancellation(journey)

    assert get_error(post_action(journey, "send")) == (422, "journey_cancelled")


def test_cancelled_journey_cannot_be_reassigned(journey):
    post_cancellation(journey)

    assert get_error(post_reassignment(journey, driver=DriverFactory())) == (422, "journey_cancelled")


@pytest.mark.parametrize("post_change", [post_cancellation, post_reassignment])
def test_draft_cannot_be_cancelled_or_reassigned(post_change):
    assert get_error(post_change(create_draft())) == (422, "journey_not_sent")


@pytest.mark.parametrize("post_change", [post_cancellation, post_reassignment])
def test_completed_journey_cannot_be_cancelled_or_reassigned(journey, segment, post_change):
    record_events_through(segment, "unload_end")

    assert get_error(post_change(journey)) == (422, "journey_completed")
