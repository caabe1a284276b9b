"""Inspections upload late, repeatedly and out of order."""

import pytest
from django.db import transaction
from hypothesis import given, settings

from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.models import Defect, Inspection
from siteway.inspections.services.inspections import submit_inspection
from siteway.inspections.tests.factories import HORN, ChecklistTemplateFactory, InspectorFactory
from siteway.inspections.tests.helpers import InspectionForm, get_past_timestamp, get_vehicle_status, list_rows
from siteway.inspections.tests.strategies import ITEM_CODES, RECORD_LISTS
from siteway.photos.tests.factories import PhotoFactory
from tests.concurrency import run_concurrently
from tests.helpers import UserClient


def build_answer(record, code, photo):
    answer = {"code": code, "label": code, "result": "pass" if code in record.passed_codes else "na"}
    if code in record.failed_codes:
        is_critical = code in record.critical_codes
        answer |= {"result": "fail", "is_critical": is_critical, "remark": "Worn out", "photo_id": photo.id}
    return answer


def read_stored_state(vehicle):
    vehicle.refresh_from_db()
    defect_fields = ["latest_result__code", "latest_result__inspection", "failed_results__inspection", "is_critical"]
    return {
        "is_out_of_service": vehicle.is_out_of_service,
        "odometer_km": vehicle.odometer_km,
        "effects": dict(vehicle.inspections.values_list("id", "vehicle_effect")),
        "defects": set(vehicle.defects.values_list(*defect_fields, "opened_at", "closed_at", "closing_inspection")),
    }


@transaction.atomic
def simulate_uploads(records):
    """Submit `records` in order for a new vehicle, return the stored state, and roll back."""
    vehicle, template = VehicleFactory(), ChecklistTemplateFactory(items=[HORN])
    photo = PhotoFactory(uploader=InspectorFactory())
    for record in records:
        submit_inspection(
            record_id=record.id,
            inspector=photo.uploader,
            vehicle_id=vehicle.id,
            template_id=template.id,
            odometer_km=record.id.int % 100_000,
            signature_name="Grace Obi",
            inspected_at=record.inspected_at,
            answers=[build_answer(record, code, photo) for code in ITEM_CODES],
        )
    state = read_stored_state(vehicle)
    transaction.set_rollback(True)
    return state


@pytest.mark.django_db
@settings(derandomize=True, deadline=None, max_examples=40)
@given(records=RECORD_LISTS)
def test_stored_state_is_independent_of_arrival_order(records):
    expected_state = simulate_uploads(sorted(records, key=lambda record: (record.inspected_at, record.id)))

    assert simulate_uploads(records) == expected_state


def test_earlier_pass_uploaded_after_critical_fail_keeps_vehicle_out_of_service(routine_form, vehicle):
    routine_form.submit_results({"brakes": "fail"}, inspected_at=get_past_timestamp(hours=1))

    routine_form.submit_results(inspected_at=get_past_timestamp(hours=2))

    assert get_vehicle_status(routine_form.client, vehicle) == "out_of_service"


def test_earlier_critical_fail_uploaded_after_pass_keeps_vehicle_available(routine_form, vehicle):
    routine_form.submit_results(inspected_at=get_past_timestamp(hours=1))

    routine_form.submit_results({"brakes": "fail"}, inspected_at=get_past_timestamp(hours=2))

    assert get_vehicle_status(routine_form.client, vehicle) == "available"


def test_reply_to_late_upload_says_that_its_effect_is_superseded(routine_form):
    routine_form.submit_results({"brakes": "fail"}, inspected_at=get_past_timestamp(hours=1))

    inspection = routine_form.submit_results(inspected_at=get_past_timestamp(hours=2))

    assert inspection["is_effect_superseded"]
    assert inspection["vehicle"]["is_out_of_service"]


def test_open_defect_keeps_its_id_when_a_late_pass_splits_it(routine_form):
    routine_form.submit_results({"horn": "fail"}, inspected_at=get_past_timestamp(hours=3))
    [defect] = routine_form.submit_results({"horn": "fail"}, inspected_at=get_past_timestamp(hours=1))["open_defects"]

    routine_form.submit_results(inspected_at=get_past_timestamp(hours=2))

    rows = list_rows(routine_form.client, "defects")
    assert [(row["is_open"], row["id"] == defect["id"]) for row in rows] == [(True, True), (False, False)]


def test_repeated_upload_answers_200_and_changes_nothing(routine_form, vehicle):
    payload = routine_form.build_payload({"brakes": "fail"})
    routine_form.post_payload(payload)
    routine_form.submit_results()

    response = routine_form.post_payload(payload)

    assert (response.status_code, Inspection.objects.count()) == (200, 2)
    assert get_vehicle_status(routine_form.client, vehicle) == "available"


def test_repeated_id_with_other_results_answers_409(routine_form):
    inspection = routine_form.submit_results()

    response = routine_form.post_results({"horn": "na"}, id=inspection["id"])

    assert response.status_code == 409


@pytest.mark.django_db(transaction=True)
def test_concurrent_fails_of_one_item_open_one_defect(vehicle, routine_template):
    first_form, second_form = (
        InspectionForm(UserClient(InspectorFactory()), vehicle, routine_template) for _ in range(2)
    )

    run_concurrently(
        lambda: first_form.submit_results({"horn": "fail"}), lambda: second_form.submit_results({"horn": "fail"})
    )

    assert Defect.objects.get().failed_results.count() == 2
