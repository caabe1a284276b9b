from datetime import timedelta

import pytest
from django.db import IntegrityError

from siteway.accounts.tests.factories import DriverFactory, UserFactory
from siteway.core.errors import RuleViolationError
from siteway.fleet.reservations import activate_trip_reservation, save_reservation
from siteway.fleet.selectors import list_vehicles
from siteway.fleet.service_status import set_out_of_service
from siteway.fleet.tests.factories import ReservationFactory, VehicleFactory
from siteway.locations.tests.factories import HubFactory
from siteway.notifications.models import Notification

pytestmark = pytest.mark.django_db


def build_reservation(**overrides):
    return ReservationFactory.build(
        **{"hub": HubFactory(), "vehicle": VehicleFactory(), "driver": DriverFactory(), **overrides}
    )


def get_error_code(function, argument):
    with pytest.raises(RuleViolationError) as error_info:
        function(argument)
    return error_info.value.code


@pytest.mark.parametrize("field", ["vehicle", "driver"])
def test_overlapping_reservation_is_refused(field):
    existing = ReservationFactory()

    reservation = build_reservation(**{field: getattr(existing, field)})

    assert get_error_code(save_reservation, reservation) == f"{field}_busy"


def test_reservation_may_start_when_previous_one_ends():
    existing = ReservationFactory()

    save_reservation(build_reservation(vehicle=existing.vehicle, starts_at=existing.ends_at))

    assert existing.vehicle.reservations.count() == 2


def test_reservation_with_same_id_is_replaced():
    existing = ReservationFactory()
    ends_at = existing.ends_at + timedelta(hours=1)

    save_reservation(build_reservation(id=existing.id, vehicle=existing.vehicle, ends_at=ends_at))

    assert existing.vehicle.reservations.get().ends_at == ends_at


def test_user_without_driver_role_cannot_be_reserved():
    assert get_error_code(save_reservation, build_reservation(driver=UserFactory())) == "driver_unavailable"


def test_database_refuses_overlap_that_bypasses_service():
    existing = ReservationFactory()

    with pytest.raises(IntegrityError, match="reservation_vehicle_no_overlap"):
        ReservationFactory(vehicle=existing.vehicle)


@pytest.mark.parametrize("field", ["vehicle", "driver"])
def test_second_trip_cannot_run_at_same_time(field):
    running = ReservationFactory(is_running=True)

    later = ReservationFactory(starts_at=running.ends_at, **{field: getattr(running, field)})

    assert get_error_code(activate_trip_reservation, later.id) == f"{field}_on_another_trip"


@pytest.mark.parametrize(
    ("is_out_of_service", "is_running", "expected_status"),
    [(False, False, "available"), (False, True, "in_use"), (True, True, "out_of_service")],
)
def test_vehicle_status_is_derived(is_out_of_service, is_running, expected_status):
    ReservationFactory(vehicle__is_out_of_service=is_out_of_service, is_running=is_running)

    assert list_vehicles().get().status == expected_status


def test_taking_vehicle_out_of_service_notifies_planner_and_driver(planner_client, hub):
    reservation = ReservationFactory(hub=hub)

    set_out_of_service(vehicle=reservation.vehicle, is_out_of_service=True)

    assert {notification.user for notification in Notification.objects.all()} == {
        planner_client.user,
        reservation.driver,
    }
