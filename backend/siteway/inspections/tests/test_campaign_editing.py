import uuid
from datetime import timedelta

import pytest

from siteway.accounts.tests.factories import DriverFactory
from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.tests.factories import CampaignFactory, ChecklistTemplateFactory, InspectorFactory
from siteway.inspections.tests.helpers import build_campaign_payload, list_ids
from siteway.notifications.models import Notification


def post_campaign(client, **overrides):
    return client.post("/api/v1/campaigns", build_campaign_payload(**overrides))


def patch_campaign(client, campaign, **changes):
    return client.patch(f"/api/v1/campaigns/{campaign.id}", changes)


def test_new_campaign_is_a_draft_that_notifies_nobody(campaign_owner_client):
    response = post_campaign(campaign_owner_client)

    assert (response.status_code, response.json()["status"]) == (201, "draft")
    assert not Notification.objects.exists()


def test_repeated_create_answers_200(campaign_owner_client):
    payload = build_campaign_payload(id=uuid.uuid4())
    campaign_owner_client.post("/api/v1/campaigns", payload)

    assert campaign_owner_client.post("/api/v1/campaigns", payload).status_code == 200


def test_draft_for_all_vehicles_counts_the_active_fleet(campaign_owner_client):
    VehicleFactory.create_batch(2)
    VehicleFactory(is_active=False)

    campaign = post_campaign(campaign_owner_client, vehicle_ids=None).json()

    assert (campaign["vehicle_ids"], campaign["target_count"]) == (None, 2)


@pytest.mark.parametrize(("end_date", "expected_status"), [("2026-02-15", 422), ("2026-02-16", 201)])
def test_end_date_must_not_precede_start_date(campaign_owner_client, end_date, expected_status):
    response = post_campaign(campaign_owner_client, start_date="2026-02-16", end_date=end_date)

    assert response.status_code == expected_status


def test_deactivated_template_cannot_be_chosen(campaign_owner_client):
    response = post_campaign(campaign_owner_client, template_id=ChecklistTemplateFactory(is_active=False).id)

    assert response.json()["code"] == "template_unavailable"


def test_user_without_inspector_role_cannot_be_assigned(campaign_owner_client):
    response = post_campaign(campaign_owner_client, inspector_ids=[DriverFactory().id])

    assert response.json()["code"] == "inspector_unavailable"


def test_deactivated_vehicle_cannot_be_chosen(campaign_owner_client):
    response = post_campaign(campaign_owner_client, vehicle_ids=[VehicleFactory(is_active=False).id])

    assert response.json()["code"] == "vehicle_unavailable"


def test_draft_edit_replaces_targets(campaign_owner_client, vehicle):
    draft = CampaignFactory(status="draft", vehicles=[VehicleFactory()])

    response = patch_campaign(campaign_owner_client, draft, vehicle_ids=[vehicle.id, vehicle.id])

    assert response.json()["vehicle_ids"] == [str(vehicle.id)]


def test_draft_edit_checks_end_date_against_stored_start_date(campaign_owner_client):
    draft = CampaignFactory(status="draft")

    response = patch_campaign(campaign_owner_client, draft, end_date=draft.start_date - timedelta(days=1))

    assert response.json()["code"] == "end_before_start"


def test_inspector_deactivated_since_does_not_block_an_edit(campaign_owner_client):
    inspector = InspectorFactory(is_active=False)
    draft = CampaignFactory(status="draft", inspectors=[inspector])

    response = patch_campaign(campaign_owner_client, draft, title="Seat belts", inspector_ids=[inspector.id])

    assert response.json()["title"] == "Seat belts"


@pytest.mark.parametrize(
    ("field", "value"),
    [("vehicle_ids", None), ("vehicle_ids", []), ("end_date", "2199-01-01"), ("template_id", uuid.UUID(int=1))],
)
def test_targets_window_and_template_are_fixed_at_publication(campaign_owner_client, campaign, field, value):
    error = patch_campaign(campaign_owner_client, campaign, **{field: value}).json()

    assert (error["code"], list(error["field_errors"])) == ("campaign_published", [field])


def test_published_campaign_accepts_unchanged_fixed_fields(campaign_owner_client, campaign, vehicle):
    response = patch_campaign(
        campaign_owner_client, campaign, title="Seat belts", end_date=campaign.end_date, vehicle_ids=[vehicle.id]
    )

    assert response.json()["title"] == "Seat belts"


def test_only_the_added_inspector_is_notified(campaign_owner_client, inspector_client, campaign):
    added_inspector = InspectorFactory()

    patch_campaign(campaign_owner_client, campaign, inspector_ids=[inspector_client.user.id, added_inspector.id])

    assert Notification.objects.get().user == added_inspector


def test_published_campaign_keeps_at_least_one_inspector(campaign_owner_client, campaign):
    response = patch_campaign(campaign_owner_client, campaign, inspector_ids=[])

    assert (response.json()["code"], campaign.inspectors.count()) == ("inspectors_required", 1)


def test_ended_campaign_cannot_be_edited(campaign_owner_client, campaign, time_machine):
    time_machine.move_to(campaign.end_date + timedelta(days=2))

    assert patch_campaign(campaign_owner_client, campaign, title="Seat belts").json()["code"] == "campaign_ended"


def test_discarded_draft_leaves_the_list(campaign_owner_client):
    draft = CampaignFactory(status="draft")

    campaign_owner_client.post(f"/api/v1/campaigns/{draft.id}/discard")

    assert list_ids(campaign_owner_client, "campaigns") == []


def test_published_campaign_cannot_be_discarded(campaign_owner_client, campaign):
    response = campaign_owner_client.post(f"/api/v1/campaigns/{campaign.id}/discard")

    assert response.json()["code"] == "campaign_published"


def test_inspector_picker_lists_only_active_inspectors(campaign_owner_client):
    inspector = InspectorFactory()
    InspectorFactory(is_active=False)

    assert list_ids(campaign_owner_client, "inspectors") == [inspector.id]
