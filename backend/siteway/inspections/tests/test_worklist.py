from datetime import timedelta

from django.utils import timezone

from siteway.accounts.tests.factories import UserFactory
from siteway.core.company_time import get_day_end, get_day_start
from siteway.fleet.models import Vehicle
from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.tests.factories import (
    BRAKES,
    HORN,
    TYRES,
    CampaignFactory,
    CampaignTargetFactory,
    DefectFactory,
)
from siteway.inspections.tests.helpers import put_template
from tests.helpers import UserClient


def list_vehicles(client):
    return client.get("/api/v1/inspection-worklist/vehicles").json()["vehicles"]


def list_campaigns(client):
    return client.get("/api/v1/inspection-worklist/campaigns").json()["campaigns"]


def get_checklist(client, vehicle, **query):
    return client.get(f"/api/v1/vehicles/{vehicle.id}/checklist", query).json()


def test_vehicle_never_inspected_is_due_today(inspector_client, time_machine):
    VehicleFactory()
    today = timezone.localdate()
    time_machine.move_to(get_day_start(today))

    [row] = list_vehicles(inspector_client)

    assert (row["routine_due_date"], row["last_routine_inspection_at"]) == (today.isoformat(), None)


def test_vehicle_is_due_30_days_after_the_local_date_of_its_inspection(routine_form):
    routine_form.submit_results(inspected_at="2020-12-06T00:10:00+05:30")

    [row] = list_vehicles(routine_form.client)

    assert row["routine_due_date"] == "2021-01-05"


def test_odometer_comes_from_the_latest_inspection_on_any_template(routine_form, campaign_form):
    campaign_form.submit_results(campaign_id=None, odometer_km=2000, inspected_at="2020-12-07T09:00:00+05:30")
    routine_form.submit_results(odometer_km=1000, inspected_at="2020-12-06T09:00:00+05:30")

    [row] = list_vehicles(routine_form.client)

    assert (row["odometer_km"], row["odometer_read_at"]) == (2000, "2020-12-07T09:00:00+05:30")


def test_vehicle_lists_its_open_defects_critical_first(routine_form):
    routine_form.submit_results({"brakes": "fail", "tyres": "fail"})
    routine_form.submit_results({"brakes": "na", "horn": "fail"})

    [row] = list_vehicles(routine_form.client)

    assert [defect["code"] for defect in row["open_defects"]] == ["brakes", "horn"]


def test_long_remark_is_truncated(inspector_client):
    DefectFactory(latest_result__remark="x" * 1000)

    [row] = list_vehicles(inspector_client)

    assert row["open_defects"][0]["remark_excerpt"] == "x" * 119 + "…"


def test_deactivated_vehicle_is_not_listed(inspector_client):
    VehicleFactory(is_active=False)

    assert list_vehicles(inspector_client) == []


def test_1200_vehicles_fit_in_one_reply_under_500_kb(inspector_client, hub):
    Vehicle.objects.bulk_create(
        VehicleFactory.build_batch(1200, hub=hub, odometer_km=184_210, last_routine_inspection_at=timezone.now())
    )

    response = inspector_client.get("/api/v1/inspection-worklist/vehicles")

    assert len(response.json()["vehicles"]) == 1200
    assert len(response.content) < 500_000


def test_inspection_status_equals_the_worklist_row(routine_form, campaign_owner_client, vehicle):
    routine_form.submit_results({"brakes": "fail"})

    response = campaign_owner_client.get(f"/api/v1/vehicles/{vehicle.id}/inspection-status")

    assert [response.json()] == list_vehicles(routine_form.client)


def test_campaign_includes_its_template_items(inspector_client, campaign):
    [row] = list_campaigns(inspector_client)

    assert (row["template_id"], row["items"]) == (str(campaign.template_id), [BRAKES, TYRES, HORN])


def test_remaining_vehicle_ids_exclude_inspected_and_deactivated_vehicles(inspector_client, campaign, vehicle):
    CampaignTargetFactory(campaign=campaign, inspected_at=timezone.now())
    CampaignTargetFactory(campaign=campaign, vehicle__is_active=False)

    [row] = list_campaigns(inspector_client)

    assert (row["remaining_vehicle_ids"], row["inspected_count"], row["target_count"]) == ([str(vehicle.id)], 1, 3)


def test_upcoming_campaign_is_listed(inspector_client):
    CampaignFactory(inspectors=[inspector_client.user], start_date=timezone.localdate() + timedelta(days=3))

    assert [row["has_started"] for row in list_campaigns(inspector_client)] == [False]


def test_campaign_leaves_the_worklist_after_its_end_date(inspector_client, campaign, time_machine):
    time_machine.move_to(get_day_end(campaign.end_date))

    assert list_campaigns(inspector_client) == []


def test_inspector_who_is_also_an_owner_gets_only_assigned_campaigns(db):
    user = UserFactory(roles=["inspector", "campaign_owner"])
    assigned_campaign = CampaignFactory(inspectors=[user])
    CampaignFactory(owner=user)

    assert [row["id"] for row in list_campaigns(UserClient(user))] == [str(assigned_campaign.id)]


def test_checklist_defaults_to_routine_template(inspector_client, vehicle, routine_template):
    checklist = get_checklist(inspector_client, vehicle)

    assert checklist["template_id"] == str(routine_template.id)
    assert checklist["items"] == [{**item, "open_defect": None} for item in routine_template.items]


def test_checklist_uses_campaign_template(inspector_client, vehicle, campaign):
    checklist = get_checklist(inspector_client, vehicle, campaign_id=campaign.id)

    assert checklist["template_id"] == str(campaign.template_id)


def test_checklist_attaches_open_defect_to_its_item(routine_form, vehicle):
    routine_form.submit_results({"tyres": "fail"})

    items = get_checklist(routine_form.client, vehicle)["items"]

    assert [item["open_defect"] is not None for item in items] == [False, True, False]


def test_checklist_appends_open_defect_whose_item_was_removed(
    campaign_owner_client, routine_form, routine_template, vehicle
):
    routine_form.submit_results({"brakes": "fail"})
    put_template(campaign_owner_client, routine_template, items=[HORN])

    items = get_checklist(routine_form.client, vehicle)["items"]

    assert [(item["label"], item["is_critical"]) for item in items] == [("Horn", False), ("Brakes", True)]
