from datetime import timedelta

from django.utils import timezone

from siteway.fleet.tests.factories import ReservationFactory
from siteway.inspections.tests.helpers import get_vehicle_status, list_rows
from siteway.notifications.models import Notification


def test_fail_of_critical_item_takes_vehicle_out_of_service(routine_form, vehicle):
    inspection = routine_form.submit_results({"brakes": "fail"})

    assert inspection["vehicle_effect"] == "taken_out_of_service"
    assert get_vehicle_status(routine_form.client, vehicle) == "out_of_service"


def test_fail_of_other_item_keeps_vehicle_in_service(routine_form, vehicle):
    inspection = routine_form.submit_results({"horn": "fail"})

    assert inspection["vehicle_effect"] == "kept_in_service"
    assert get_vehicle_status(routine_form.client, vehicle) == "available"


def test_inspector_can_flag_any_fail_as_critical(routine_form):
    payload = routine_form.build_payload({"horn": "fail"})
    payload["results"][2]["is_critical"] = True

    assert routine_form.post_payload(payload).json()["vehicle_effect"] == "taken_out_of_service"


def test_inspector_cannot_downgrade_a_critical_item(routine_form):
    payload = routine_form.build_payload({"brakes": "fail"})
    payload["results"][0]["is_critical"] = False

    assert routine_form.post_payload(payload).json()["vehicle_effect"] == "taken_out_of_service"


def test_critical_flag_on_a_pass_is_ignored(routine_form):
    payload = routine_form.build_payload()
    payload["results"][0]["is_critical"] = True

    assert routine_form.post_payload(payload).json()["vehicle_effect"] == "kept_in_service"


def test_later_pass_returns_vehicle_to_service(routine_form, vehicle):
    routine_form.submit_results({"brakes": "fail"})

    inspection = routine_form.submit_results()

    assert inspection["vehicle_effect"] == "returned_to_service"
    assert get_vehicle_status(routine_form.client, vehicle) == "available"


def test_not_applicable_on_critical_defect_keeps_vehicle_out_of_service(routine_form, vehicle):
    routine_form.submit_results({"brakes": "fail"})

    inspection = routine_form.submit_results({"brakes": "na"})

    assert inspection["vehicle_effect"] == "kept_out_of_service"
    assert get_vehicle_status(routine_form.client, vehicle) == "out_of_service"


def test_reply_lists_closed_and_open_defects(routine_form):
    routine_form.submit_results({"brakes": "fail", "tyres": "fail"})

    inspection = routine_form.submit_results({"brakes": "na"})

    assert [defect["label"] for defect in inspection["closed_defects"]] == ["Tyres"]
    assert [defect["label"] for defect in inspection["open_defects"]] == ["Brakes"]


def test_failed_vehicle_is_unavailable_in_trip_builder(routine_form, planner_client):
    now = timezone.now()

    routine_form.submit_results({"brakes": "fail"})

    [option] = list_rows(planner_client, "availability/vehicles", starts_at=now, ends_at=now + timedelta(hours=1))
    assert option["unavailable_reason"] == "out_of_service"


def test_critical_fail_notifies_planner_driver_and_owner(routine_form, vehicle, planner_client, campaign_owner_client):
    reservation = ReservationFactory(vehicle=vehicle, hub=planner_client.user.hub)

    routine_form.submit_results({"brakes": "fail"})

    assert dict(Notification.objects.filter(pending_deliveries__channel="email").values_list("user_id", "target")) == {
        planner_client.user.id: "planner_trip",
        reservation.driver_id: "driver_trip",
        campaign_owner_client.user.id: "owner_vehicle",
    }


def test_second_critical_fail_does_not_notify_again(routine_form, campaign_owner_client):
    routine_form.submit_results({"brakes": "fail"})

    routine_form.submit_results({"brakes": "fail"})

    notification = campaign_owner_client.user.notifications.get()
    assert notification.body == "It stays off the road until an inspection passes it. Open defects: Brakes."
