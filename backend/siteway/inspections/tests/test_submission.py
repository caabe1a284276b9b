import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.models import Inspection
from siteway.inspections.tests.factories import HORN, ChecklistTemplateFactory
from siteway.inspections.tests.helpers import InspectionForm, get_past_timestamp, list_recipient_ids
from siteway.photos.tests.factories import PhotoFactory


def test_reply_counts_failed_items(routine_form):
    inspection = routine_form.submit_results({"brakes": "fail", "horn": "fail"})

    assert (inspection["defect_count"], inspection["critical_defect_count"]) == (2, 1)


def test_detail_equals_the_reply(routine_form, campaign_owner_client):
    inspection = routine_form.submit_results({"brakes": "fail"})

    response = campaign_owner_client.get(f"/api/v1/inspections/{inspection['id']}")

    assert response.json() == inspection


def test_results_keep_form_order(routine_form):
    inspection = routine_form.submit_results({"brakes": "fail", "tyres": "na"})

    answers = [(result["code"], result["result"]) for result in inspection["results"]]
    assert answers == [("brakes", "fail"), ("tyres", "na"), ("horn", "pass")]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"), [("remark", " ", "remark_required"), ("photo_id", None, "photo_required")]
)
def test_fail_requires_remark_and_photo(routine_form, field, value, expected_code):
    payload = routine_form.build_payload({"tyres": "fail"})
    payload["results"][1][field] = value

    error = routine_form.post_payload(payload).json()

    assert (error["code"], list(error["field_errors"])) == (expected_code, [f"results.1.{field}"])


def test_photo_of_another_user_is_rejected(routine_form):
    payload = routine_form.build_payload({"brakes": "fail"})
    payload["results"][0]["photo_id"] = str(PhotoFactory().id)

    assert routine_form.post_payload(payload).json()["code"] == "photo_missing"


def test_unanswered_item_is_rejected(routine_form):
    payload = routine_form.build_payload()
    del payload["results"][1]

    error = routine_form.post_payload(payload).json()

    assert error["field_errors"] == {"results": ["Every item needs an answer, and Tyres has none."]}


def test_item_answered_twice_is_rejected(routine_form):
    payload = routine_form.build_payload()
    payload["results"].append(routine_form.build_result(HORN, "fail"))

    error = routine_form.post_payload(payload).json()

    assert error["field_errors"] == {"results": ["Horn is on the checklist more than once."]}


def test_remark_above_1000_characters_is_rejected(routine_form):
    payload = routine_form.build_payload({"brakes": "fail"})
    payload["results"][0]["remark"] = "x" * 1001

    assert list(routine_form.post_payload(payload).json()["field_errors"]) == ["results.0.remark"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("vehicle_id", uuid.UUID(int=1)),
        ("template_id", uuid.UUID(int=1)),
        ("odometer_km", -1),
        ("odometer_km", 10_000_000),
        ("signature_name", " "),
        ("results", []),
    ],
)
def test_invalid_value_is_reported_on_its_field(routine_form, field, value):
    response = routine_form.post_results(**{field: value})

    assert (response.status_code, list(response.json()["field_errors"])) == (422, [field])


def test_form_with_200_items_and_an_open_defect_is_accepted(routine_form, vehicle):
    routine_form.submit_results({"horn": "fail"})
    items = [{"code": f"item_{index}", "label": f"Item {index}", "is_critical": False} for index in range(200)]
    form = InspectionForm(routine_form.client, vehicle, ChecklistTemplateFactory(items=items))
    form.items = [*items, HORN]

    inspection = form.submit_results()

    assert [defect["code"] for defect in inspection["closed_defects"]] == ["horn"]


def test_inspection_of_deactivated_vehicle_is_accepted(inspector_client, routine_template):
    form = InspectionForm(inspector_client, VehicleFactory(is_active=False), routine_template)

    assert form.post_results().status_code == 201


def test_inspection_without_campaign_has_no_age_limit(routine_form):
    assert routine_form.post_results(inspected_at=get_past_timestamp(days=400)).status_code == 201


def test_future_timestamp_is_clamped_and_the_original_is_kept(routine_form):
    future_timestamp = timezone.now() + timedelta(hours=2)

    routine_form.submit_results(inspected_at=future_timestamp)

    inspection = Inspection.objects.get()
    assert inspection.inspected_at <= timezone.now()
    assert inspection.reported_inspected_at == future_timestamp


def test_odometer_follows_the_latest_inspection_even_if_it_is_lower(routine_form, vehicle):
    routine_form.submit_results(odometer_km=842_100, inspected_at=get_past_timestamp(hours=2))

    routine_form.submit_results(odometer_km=84_210, inspected_at=get_past_timestamp(hours=1))

    vehicle.refresh_from_db()
    assert vehicle.odometer_km == 84_210


def test_late_upload_does_not_move_last_routine_inspection_back(routine_form, vehicle):
    latest_timestamp = get_past_timestamp(days=1)
    routine_form.submit_results(inspected_at=latest_timestamp)

    routine_form.submit_results(inspected_at=get_past_timestamp(days=5))

    vehicle.refresh_from_db()
    assert vehicle.last_routine_inspection_at == latest_timestamp


def test_other_template_does_not_reset_routine_interval(campaign_form, vehicle):
    campaign_form.submit_results(campaign_id=None)

    vehicle.refresh_from_db()
    assert vehicle.last_routine_inspection_at is None


@pytest.mark.usefixtures("planner_client", "driver_client")
def test_inspection_event_reaches_only_inspectors_and_owners(routine_form, campaign_owner_client, published_events):
    routine_form.submit_results()

    expected_ids = {routine_form.client.user.id, campaign_owner_client.user.id}
    assert list_recipient_ids(published_events, "inspections") == expected_ids
