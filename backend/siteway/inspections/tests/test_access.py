import pytest

from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.tests.factories import CampaignFactory, FailedResultFactory, InspectorFactory
from siteway.inspections.tests.helpers import list_ids
from siteway.photos.tests.factories import PhotoFactory, build_image_file, open_image

CAMPAIGN_PATHS = [
    "/api/v1/campaigns/{campaign_id}",
    "/api/v1/campaigns/{campaign_id}/targets",
    "/api/v1/vehicles/{vehicle_id}/checklist?campaign_id={campaign_id}",
]


def get_photo(client, inspection_id, photo_id, **query):
    return client.get(f"/api/v1/inspections/{inspection_id}/photos/{photo_id}", query, headers={"Accept": "image/*"})


def test_inspector_lists_only_assigned_published_campaigns(inspector_client, campaign):
    CampaignFactory(inspectors=[InspectorFactory()])
    CampaignFactory(inspectors=[inspector_client.user], status="draft")

    assert list_ids(inspector_client, "campaigns") == [campaign.id]


@pytest.mark.parametrize("path", CAMPAIGN_PATHS)
def test_unassigned_campaign_answers_404(inspector_client, vehicle, path):
    campaign = CampaignFactory(inspectors=[InspectorFactory()], vehicles=[vehicle])

    assert inspector_client.get(path.format(campaign_id=campaign.id, vehicle_id=vehicle.id)).status_code == 404


@pytest.mark.parametrize("path", CAMPAIGN_PATHS)
def test_draft_answers_404_to_its_inspector(inspector_client, vehicle, path):
    draft = CampaignFactory(inspectors=[inspector_client.user], vehicles=[vehicle], status="draft")

    assert inspector_client.get(path.format(campaign_id=draft.id, vehicle_id=vehicle.id)).status_code == 404


def test_campaign_checklist_of_vehicle_outside_the_targets_answers_404(inspector_client, campaign):
    response = inspector_client.get(f"/api/v1/vehicles/{VehicleFactory().id}/checklist?campaign_id={campaign.id}")

    assert response.status_code == 404


def test_owner_sees_campaigns_of_other_owners(campaign_owner_client, campaign):
    assert list_ids(campaign_owner_client, "campaigns") == [campaign.id]


@pytest.mark.django_db
@pytest.mark.parametrize("client_name", ["inspector_client", "campaign_owner_client"])
def test_reader_of_inspection_gets_its_photo(request, client_name):
    result = FailedResultFactory()

    response = get_photo(request.getfixturevalue(client_name), result.inspection_id, result.photo_id)

    with result.photo.file.open("rb") as file:
        assert response.getvalue() == file.read()


def test_thumbnail_is_320_pixels_on_its_long_side(inspector_client):
    result = FailedResultFactory(photo=PhotoFactory(file=build_image_file(size=(1600, 1200))))

    response = get_photo(inspector_client, result.inspection_id, result.photo_id, is_thumbnail=True)

    assert open_image(response.content).size == (320, 240)


def test_photo_attached_to_two_results_is_served(inspector_client):
    result = FailedResultFactory()
    FailedResultFactory(inspection=result.inspection, photo=result.photo, code="tyres")

    response = get_photo(inspector_client, result.inspection_id, result.photo_id)

    assert len(response.getvalue()) == result.photo.file.size


def test_driver_cannot_get_inspection_photo(driver_client):
    result = FailedResultFactory()

    assert get_photo(driver_client, result.inspection_id, result.photo_id).status_code == 403


def test_photo_outside_the_inspection_answers_404(inspector_client):
    result = FailedResultFactory()

    assert get_photo(inspector_client, result.inspection_id, PhotoFactory().id).status_code == 404
