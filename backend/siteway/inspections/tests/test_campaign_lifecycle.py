from datetime import date, timedelta

import pytest

from siteway.core.company_time import get_day_end
from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.tasks import end_expired_campaigns
from siteway.inspections.tests.factories import CampaignFactory, InspectorFactory
from siteway.inspections.tests.helpers import list_recipient_ids
from siteway.notifications.models import Notification
from tests.concurrency import run_concurrently
from tests.helpers import UserClient

pytestmark = pytest.mark.django_db


def create_draft(**overrides):
    values = {"status": "draft", "inspectors": [InspectorFactory()], "vehicles": [VehicleFactory()], **overrides}
    return CampaignFactory(**values)


def publish_campaign(campaign):
    return UserClient(campaign.owner).post(f"/api/v1/campaigns/{campaign.id}/publish")


def test_publication_activates_the_campaign():
    campaign = publish_campaign(create_draft()).json()

    assert (campaign["status"], campaign["inspected_count"], campaign["target_count"]) == ("active", 0, 1)


def test_publication_notifies_assigned_inspectors(inspector_client, time_machine):
    time_machine.move_to(date(2027, 1, 2))
    draft = create_draft(inspectors=[inspector_client.user], start_date=date(2027, 1, 4), end_date=date(2027, 1, 15))

    publish_campaign(draft)

    notification = Notification.objects.get()
    assert notification.user == inspector_client.user
    assert notification.body == "HSE asks you to inspect 1 vehicle, Mon 4 Jan to Fri 15 Jan."


@pytest.mark.usefixtures("inspector_client")
def test_publication_event_skips_unassigned_inspectors(published_events):
    draft = create_draft()

    publish_campaign(draft)

    assert list_recipient_ids(published_events, "campaigns") == {draft.owner_id, draft.inspectors.get().id}


@pytest.mark.django_db(transaction=True)
def test_concurrent_publications_notify_once():
    draft = create_draft()

    responses = run_concurrently(lambda: publish_campaign(draft), lambda: publish_campaign(draft))

    assert [response.status_code for response in responses] == [200, 200]
    assert Notification.objects.count() == 1


def test_vehicle_added_after_publication_is_not_a_target(vehicle):
    campaign = CampaignFactory(status="draft", inspectors=[InspectorFactory()], is_for_all_vehicles=True)
    publish_campaign(campaign)

    VehicleFactory()

    assert publish_campaign(campaign).json()["target_count"] == 1
    assert campaign.targets.get().vehicle == vehicle


def test_publication_drops_deactivated_vehicles(vehicle):
    draft = create_draft(vehicles=[vehicle, VehicleFactory(is_active=False)])

    assert publish_campaign(draft).json()["vehicle_ids"] == [str(vehicle.id)]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"inspectors": []}, "inspectors_required"),
        ({"vehicles": []}, "vehicles_required"),
        ({"template__is_active": False}, "template_unavailable"),
    ],
)
def test_incomplete_draft_cannot_be_published(overrides, expected_code):
    assert publish_campaign(create_draft(**overrides)).json()["code"] == expected_code


def test_campaign_with_past_dates_is_published_as_ended_without_notifications():
    response = publish_campaign(create_draft(start_date=date(2001, 1, 1)))

    assert response.json()["status"] == "ended"
    assert not Notification.objects.exists()


@pytest.mark.parametrize(("offset_minutes", "expected_status"), [(-1, "active"), (0, "ended")])
def test_job_ends_campaign_at_midnight_after_end_date(campaign, time_machine, offset_minutes, expected_status):
    time_machine.move_to(get_day_end(campaign.end_date) + timedelta(minutes=offset_minutes), tick=False)

    end_expired_campaigns()

    campaign.refresh_from_db()
    assert campaign.status == expected_status


def test_job_tells_the_owner_the_coverage_once(campaign, time_machine):
    time_machine.move_to(get_day_end(campaign.end_date))

    end_expired_campaigns()
    end_expired_campaigns()

    assert campaign.owner.notifications.get().body == "Inspectors covered 0 of 1 vehicle."


def test_job_ignores_drafts():
    draft = create_draft(start_date=date(2001, 1, 1))

    end_expired_campaigns()

    draft.refresh_from_db()
    assert draft.status == "draft"


def test_campaign_reads_as_ended_before_the_job_runs(campaign_owner_client, campaign, time_machine):
    time_machine.move_to(get_day_end(campaign.end_date))

    assert campaign_owner_client.get(f"/api/v1/campaigns/{campaign.id}").json()["status"] == "ended"


@pytest.mark.parametrize(
    ("today", "expected_values"),
    [(date(2027, 1, 3), (False, 12)), (date(2027, 1, 8), (True, 7)), (date(2027, 1, 20), (True, 0))],
)
def test_reply_locates_today_in_the_window(campaign_owner_client, time_machine, today, expected_values):
    campaign = CampaignFactory(start_date=date(2027, 1, 4), end_date=date(2027, 1, 15))
    time_machine.move_to(today)

    body = campaign_owner_client.get(f"/api/v1/campaigns/{campaign.id}").json()

    assert (body["has_started"], body["remaining_day_count"]) == expected_values
