from datetime import date, datetime, timedelta

import pytest
from django.utils import timezone

from siteway.core.company_time import get_day_end
from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.models import Campaign
from siteway.inspections.tasks import end_expired_campaigns
from siteway.inspections.tests.factories import CampaignFactory, CampaignTargetFactory
from siteway.inspections.tests.helpers import build_campaign_payload, get_past_timestamp, list_rows


def get_campaign(client, campaign):
    return client.get(f"/api/v1/campaigns/{campaign.id}").json()


def test_campaign_that_ended_yesterday_rejects_inspection(campaign_owner_client, routine_form, routine_template):
    yesterday = timezone.localdate() - timedelta(days=1)
    payload = build_campaign_payload(
        end_date=yesterday, template_id=routine_template.id, inspector_ids=[routine_form.client.user.id]
    )
    campaign_id = campaign_owner_client.post("/api/v1/campaigns", payload).json()["id"]
    campaign_owner_client.post(f"/api/v1/campaigns/{campaign_id}/publish")

    response = routine_form.post_results(campaign_id=campaign_id)

    assert (response.status_code, response.json()["code"]) == (422, "outside_campaign_window")


@pytest.mark.parametrize(
    ("inspected_at", "expected_status"),
    [
        ("2026-02-14T23:59:00+05:30", 422),
        ("2026-02-15T00:00:00+05:30", 201),
        ("2026-02-16T23:59:00+05:30", 201),
        ("2026-02-17T00:00:00+05:30", 422),
    ],
)
def test_window_spans_whole_days_in_company_zone(campaign_form, time_machine, inspected_at, expected_status):
    Campaign.objects.update(start_date=date(2026, 2, 15), end_date=date(2026, 2, 16))
    time_machine.move_to(datetime.fromisoformat("2026-02-17T09:00:00+05:30"))

    assert campaign_form.post_results(inspected_at=inspected_at).status_code == expected_status


@pytest.mark.parametrize(
    ("upload_delay", "expected_status"), [(timedelta(hours=72), 201), (timedelta(hours=72, seconds=1), 422)]
)
def test_upload_may_be_72_hours_late(campaign_form, time_machine, upload_delay, expected_status):
    inspected_at = timezone.now().replace(microsecond=0)
    time_machine.move_to(inspected_at + upload_delay, tick=False)

    assert campaign_form.post_results(inspected_at=inspected_at).status_code == expected_status


def test_inspection_made_in_window_counts_after_the_job_ended_the_campaign(campaign_form, campaign, time_machine):
    time_machine.move_to(get_day_end(campaign.end_date))
    end_expired_campaigns()

    campaign_form.submit_results(inspected_at=get_past_timestamp(hours=1))

    assert get_campaign(campaign_form.client, campaign)["inspected_count"] == 1


def test_repeat_of_accepted_inspection_answers_200_after_the_window(campaign_form, campaign, time_machine):
    payload = campaign_form.build_payload()
    campaign_form.post_payload(payload)
    time_machine.move_to(get_day_end(campaign.end_date))

    assert campaign_form.post_payload(payload).status_code == 200


def test_rejected_inspection_can_be_resent_without_the_campaign(campaign_form, campaign, time_machine):
    time_machine.move_to(get_day_end(campaign.end_date))
    payload = campaign_form.build_payload({"brakes": "fail"})
    rejection = campaign_form.post_payload(payload)

    response = campaign_form.post_payload({**payload, "campaign_id": None})

    assert list(rejection.json()["field_errors"]) == ["campaign_id"]
    assert response.json()["vehicle_effect"] == "taken_out_of_service"


def test_unassigned_inspector_is_rejected(campaign_form, campaign):
    campaign.inspectors.clear()

    assert campaign_form.post_results().json()["code"] == "campaign_unavailable"


def test_draft_rejects_inspection(campaign_form):
    Campaign.objects.update(status="draft")

    assert campaign_form.post_results().json()["code"] == "campaign_unavailable"


def test_vehicle_outside_the_targets_is_rejected(campaign_form):
    assert campaign_form.post_results(vehicle_id=VehicleFactory().id).json()["code"] == "vehicle_not_in_campaign"


def test_other_template_is_rejected(routine_form, campaign):
    assert routine_form.post_results(campaign_id=campaign.id).json()["code"] == "campaign_template_mismatch"


def test_campaign_on_routine_template_resets_routine_interval(routine_form, routine_template, vehicle):
    campaign = CampaignFactory(template=routine_template, inspectors=[routine_form.client.user], vehicles=[vehicle])
    inspected_at = get_past_timestamp(hours=1)

    routine_form.submit_results(campaign_id=campaign.id, inspected_at=inspected_at)

    vehicle.refresh_from_db()
    assert vehicle.last_routine_inspection_at == inspected_at


def test_vehicle_inspected_twice_counts_once(campaign_form, campaign):
    CampaignTargetFactory(campaign=campaign)

    campaign_form.submit_results()
    campaign_form.submit_results()

    body = get_campaign(campaign_form.client, campaign)
    assert (body["inspected_count"], body["target_count"]) == (1, 2)


def test_routine_inspection_does_not_count_towards_coverage(routine_form, campaign):
    routine_form.submit_results()

    assert get_campaign(routine_form.client, campaign)["inspected_count"] == 0


def test_rejected_inspection_does_not_count_towards_coverage(campaign_form, campaign):
    payload = campaign_form.build_payload()
    del payload["results"][0]

    campaign_form.post_payload(payload)

    assert get_campaign(campaign_form.client, campaign)["inspected_count"] == 0


def test_target_keeps_the_earliest_inspection_time(campaign_form, campaign):
    timestamps = [get_past_timestamp(hours=hour_count) for hour_count in (2, 3, 1)]

    for timestamp in timestamps:
        campaign_form.submit_results(inspected_at=timestamp)

    assert campaign.targets.get().inspected_at == min(timestamps)


def test_remaining_targets_exclude_inspected_vehicles(campaign_form, campaign):
    remaining_vehicle = CampaignTargetFactory(campaign=campaign).vehicle
    campaign_form.submit_results()

    rows = list_rows(campaign_form.client, f"campaigns/{campaign.id}/targets", is_inspected=False)

    assert [row["vehicle"]["plate"] for row in rows] == [remaining_vehicle.plate]


def test_inspected_target_links_to_its_latest_inspection(campaign_form, campaign):
    campaign_form.submit_results()
    inspection = campaign_form.submit_results({"horn": "fail"})

    [row] = list_rows(campaign_form.client, f"campaigns/{campaign.id}/targets", is_inspected=True)

    assert (row["inspection_id"], row["defect_count"]) == (inspection["id"], 1)


def test_findings_count_only_defects_reported_in_the_campaign(campaign_form, routine_form, campaign):
    campaign_form.submit_results({"brakes": "fail", "horn": "fail"})
    campaign_form.submit_results({"brakes": "fail"})
    routine_form.submit_results({"brakes": "fail", "tyres": "fail"})

    findings = get_campaign(campaign_form.client, campaign)["findings"]

    assert (findings["defect_count"], findings["open_defect_count"]) == (2, 1)


def test_findings_list_only_targets_that_are_out_of_service(campaign_form, campaign, vehicle):
    CampaignTargetFactory(campaign=campaign)
    VehicleFactory(is_out_of_service=True)
    campaign_form.submit_results({"brakes": "fail"})

    findings = get_campaign(campaign_form.client, campaign)["findings"]

    assert [row["plate"] for row in findings["out_of_service_vehicles"]] == [vehicle.plate]
