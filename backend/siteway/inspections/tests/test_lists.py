from datetime import date

import pytest
from django.utils import timezone

from siteway.accounts.tests.factories import UserFactory
from siteway.inspections.tests.factories import (
    CampaignFactory,
    CampaignTargetFactory,
    DefectFactory,
    InspectionFactory,
)
from siteway.inspections.tests.helpers import get_past_timestamp, list_ids, list_rows
from tests.helpers import UserClient, count_queries


def test_defects_are_paged_open_first_then_critical_then_newest(inspector_client):
    expected_defects = [
        DefectFactory(is_critical=True, opened_at=get_past_timestamp(days=9)),
        DefectFactory(opened_at=get_past_timestamp(days=2)),
        DefectFactory(opened_at=get_past_timestamp(days=3)),
        DefectFactory(is_critical=True, closed_at=timezone.now()),
        DefectFactory(closed_at=timezone.now()),
    ]

    first_page = inspector_client.get("/api/v1/defects?page_size=3").json()
    second_page = inspector_client.get(first_page["next"]).json()

    rows = first_page["results"] + second_page["results"]
    assert [row["id"] for row in rows] == [str(defect.id) for defect in expected_defects]


def test_defects_filter_by_open_state(inspector_client):
    open_defect, closed_defect = DefectFactory(), DefectFactory(closed_at=timezone.now())

    assert list_ids(inspector_client, "defects", is_open=True) == [open_defect.id]
    assert list_ids(inspector_client, "defects", is_open=False) == [closed_defect.id]


@pytest.mark.parametrize("parameter", ["vehicle_id", "campaign_id", "is_critical", "search"])
def test_defect_filter_selects_matching_rows(inspector_client, vehicle, campaign, parameter):
    defect = DefectFactory(vehicle=vehicle, is_critical=True, latest_result__inspection__campaign=campaign)
    DefectFactory()
    query = {"vehicle_id": vehicle.id, "campaign_id": campaign.id, "is_critical": True, "search": vehicle.plate.lower()}

    assert list_ids(inspector_client, "defects", **{parameter: query[parameter]}) == [defect.id]


def test_defect_shows_photo_and_inspection_of_its_latest_fail(routine_form):
    routine_form.submit_results({"brakes": "fail"})
    inspection = routine_form.submit_results({"brakes": "fail"})

    [row] = list_rows(routine_form.client, "defects")

    assert (row["inspection_id"], row["photo_id"]) == (inspection["id"], inspection["results"][0]["photo_id"])


def test_defect_detail_lists_its_inspections(routine_form):
    first_fail = routine_form.submit_results({"brakes": "fail"})
    second_fail = routine_form.submit_results({"brakes": "fail"})
    closing_inspection = routine_form.submit_results()

    defect = routine_form.client.get(f"/api/v1/defects/{first_fail['results'][0]['defect_id']}").json()

    assert [report["inspection_id"] for report in defect["reports"]] == [second_fail["id"], first_fail["id"]]
    assert defect["closing_inspection_id"] == closing_inspection["id"]


def test_open_defect_has_null_closing_fields(inspector_client):
    defect = inspector_client.get(f"/api/v1/defects/{DefectFactory().id}").json()

    assert (defect["closing_inspection_id"], defect["closing_inspector_name"]) == (None, None)


def test_defect_counts_separate_open_critical_and_closed(inspector_client):
    DefectFactory()
    DefectFactory(is_critical=True, vehicle__is_out_of_service=True)
    DefectFactory(is_critical=True, closed_at=timezone.now())

    counts = inspector_client.get("/api/v1/defects/counts").json()

    assert counts == {"open_count": 2, "open_critical_count": 1, "closed_count": 1, "out_of_service_count": 1}


def test_inspections_are_listed_by_inspection_time_not_receipt(inspector_client):
    latest_inspection = InspectionFactory(inspected_at=get_past_timestamp(hours=1))
    late_upload = InspectionFactory(inspected_at=get_past_timestamp(hours=2))

    assert list_ids(inspector_client, "inspections") == [latest_inspection.id, late_upload.id]


@pytest.mark.parametrize("parameter", ["vehicle_id", "campaign_id", "inspector_id", "search"])
def test_inspection_filter_selects_matching_rows(inspector_client, vehicle, campaign, parameter):
    inspection = InspectionFactory(vehicle=vehicle, campaign=campaign)
    InspectionFactory()
    query = {
        "vehicle_id": vehicle.id,
        "campaign_id": campaign.id,
        "inspector_id": inspection.inspector_id,
        "search": vehicle.plate.replace(" ", ""),
    }

    assert list_ids(inspector_client, "inspections", **{parameter: query[parameter]}) == [inspection.id]


def test_campaigns_are_listed_active_then_draft_then_ended(campaign_owner_client):
    CampaignFactory(start_date=date(2001, 1, 1))
    CampaignFactory(status="draft")
    CampaignFactory()

    assert [row["status"] for row in list_rows(campaign_owner_client, "campaigns")] == ["active", "draft", "ended"]


def test_campaign_counts_exclude_discarded_drafts(campaign_owner_client):
    CampaignFactory.create_batch(2)
    CampaignFactory(status="draft", is_discarded=True)
    CampaignFactory(start_date=date(2001, 1, 1))

    counts = campaign_owner_client.get("/api/v1/campaigns/counts").json()

    assert counts == {"active_count": 2, "draft_count": 0, "ended_count": 1}


def create_related_rows(*, campaign, inspector, row_count):
    """Add `row_count` rows to each list of this app."""
    for _ in range(row_count):
        target = CampaignTargetFactory(campaign=campaign, vehicle__is_out_of_service=True)
        other_campaign = CampaignFactory(inspectors=[inspector], vehicles=[target.vehicle])
        defect = DefectFactory(vehicle=target.vehicle, latest_result__inspection__campaign=other_campaign)
        campaign.inspectors.add(defect.latest_result.inspection.inspector)


@pytest.mark.parametrize(
    "path",
    [
        "inspections",
        "defects",
        "checklist-templates",
        "inspectors",
        "campaigns",
        "campaigns/{campaign_id}",
        "campaigns/{campaign_id}/targets",
        "inspection-worklist/vehicles",
        "inspection-worklist/campaigns",
    ],
)
def test_query_count_is_constant(db, path):
    client = UserClient(UserFactory(roles=["inspector", "campaign_owner"]))
    campaign = CampaignFactory()
    url = f"/api/v1/{path.format(campaign_id=campaign.id)}"
    create_related_rows(campaign=campaign, inspector=client.user, row_count=1)
    expected_count = count_queries(client, url)

    create_related_rows(campaign=campaign, inspector=client.user, row_count=49)

    assert count_queries(client, url) == expected_count
