import pytest

from siteway.accounts.tests.factories import DriverFactory, UserFactory
from siteway.core.roles import Role
from siteway.journeys.tests.helpers import fetch_segment, get_error, post_reassignment, record_event
from siteway.locations.tests.factories import HubFactory
from siteway.photos.tests.factories import PhotoFactory, build_image_file, open_image
from tests.helpers import UserClient


@pytest.fixture
def photo_path(driver_client, segment):
    """The photo endpoint of an event by the driver."""
    return f"/api/v1/segment-events/{record_event(driver_client, segment, 'load_start')}/photo"


@pytest.fixture
def photo(driver_client):
    return PhotoFactory(uploader=driver_client.user)


@pytest.mark.parametrize("client_name", ["planner_client", "driver_client", "destination_clerk_client"])
def test_participant_downloads_photo_from_url_in_detail(
    request, driver_client, segment, photo_path, photo, client_name
):
    driver_client.put(photo_path, {"photo_id": photo.id})
    photo_url = fetch_segment(segment)["events"][0]["photo_url"]

    response = request.getfixturevalue(client_name).get(photo_url, HTTP_ACCEPT="image/*")

    assert response["Content-Type"] == "image/jpeg"
    with photo.file.open("rb") as stored_file:
        assert response.getvalue() == stored_file.read()


def test_thumbnail_is_320_pixels_on_its_long_side(driver_client, photo_path):
    photo = PhotoFactory(uploader=driver_client.user, file=build_image_file(size=(1200, 1600)))
    driver_client.put(photo_path, {"photo_id": photo.id})

    image = open_image(driver_client.get(photo_path, {"is_thumbnail": True}).content)

    assert (image.format, image.size) == ("JPEG", (240, 320))


@pytest.mark.parametrize("role", [Role.PLANNER, Role.DRIVER, Role.CLERK])
def test_photo_is_hidden_from_user_who_cannot_see_journey(driver_client, photo_path, photo, role):
    driver_client.put(photo_path, {"photo_id": photo.id})

    response = UserClient(UserFactory(roles=[role], hub=HubFactory())).get(photo_path)

    assert response.status_code == 404


def test_event_without_photo_answers_404(planner_client, photo_path, photo):
    assert planner_client.get(photo_path).status_code == 404


def test_repeated_attachment_succeeds(driver_client, photo_path, photo):
    assert [driver_client.put(photo_path, {"photo_id": photo.id}).status_code for _ in range(2)] == [200, 200]


def test_attached_photo_cannot_be_replaced(driver_client, photo_path, photo):
    driver_client.put(photo_path, {"photo_id": photo.id})

    response = driver_client.put(photo_path, {"photo_id": PhotoFactory(uploader=driver_client.user).id})

    assert get_error(response) == (409, "photo_already_attached")


def test_photo_of_other_uploader_cannot_be_attached(driver_client, photo_path):
    assert get_error(driver_client.put(photo_path, {"photo_id": PhotoFactory().id})) == (422, "photo_missing")


def test_photo_cannot_be_attached_to_event_of_other_author(origin_clerk_client, photo_path):
    photo = PhotoFactory(uploader=origin_clerk_client.user)

    assert origin_clerk_client.put(photo_path, {"photo_id": photo.id}).status_code == 404


def test_former_driver_can_still_attach_queued_photo(driver_client, journey, photo_path, photo):
    post_reassignment(journey, driver=DriverFactory())

    assert driver_client.put(photo_path, {"photo_id": photo.id}).json()["photo_url"] == photo_path
