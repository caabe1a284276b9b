import io
import uuid

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from siteway.core.constants import MAX_FILE_BYTES
from siteway.photos.models import Photo
from siteway.photos.tests.factories import BLUE, RED, build_sideways_jpeg, encode_image
from tests.concurrency import run_concurrently
from tests.helpers import UserClient

PHOTO_ID = uuid.UUID(int=1)
JPEG_CONTENT = encode_image(Image.new("RGB", (40, 20)))


def post_photo(client, content=JPEG_CONTENT, *, file_name="photo.jpg"):
    payload = {"id": PHOTO_ID, "file": SimpleUploadedFile(file_name, content)}
    return client.post("/api/v1/photos", payload, format="multipart")


def open_stored_image():
    with Photo.objects.get().file.open("rb") as file:
        return Image.open(io.BytesIO(file.read()))


def list_stored_file_names(settings):
    return [path.name for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def test_photo_with_exif_orientation_6_is_stored_upright(driver_client):
    post_photo(driver_client, build_sideways_jpeg())

    image = open_stored_image()
    assert image.size == (32, 64)
    assert image.getpixel((16, 8)) == pytest.approx(RED, abs=8)
    assert image.getpixel((16, 56)) == pytest.approx(BLUE, abs=8)


def test_gps_tags_and_other_metadata_are_removed(driver_client):
    post_photo(driver_client, build_sideways_jpeg())

    # APP0 is the JFIF header. EXIF, XMP and comments each have their own marker.
    assert [marker for marker, _ in open_stored_image().applist] == ["APP0"]


def test_upload_without_id_gets_one(driver_client):
    payload = {"file": SimpleUploadedFile("photo.jpg", JPEG_CONTENT)}

    response = driver_client.post("/api/v1/photos", payload, format="multipart")

    assert response.json() == {"id": str(Photo.objects.get().id)}


def test_stored_file_is_named_by_id(driver_client, settings):
    post_photo(driver_client, file_name="delivery note.html")

    assert list_stored_file_names(settings) == [f"{PHOTO_ID}.jpg"]


def test_repeated_upload_stores_one_file(driver_client, settings):
    responses = [post_photo(driver_client) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert len(list_stored_file_names(settings)) == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_repeats_store_one_file(driver_client, settings):
    responses = run_concurrently(*[lambda: post_photo(UserClient(driver_client.user))] * 2)

    assert sorted(response.status_code for response in responses) == [200, 201]
    assert len(list_stored_file_names(settings)) == 1


def test_same_id_with_other_content_is_refused(driver_client):
    post_photo(driver_client)

    assert post_photo(driver_client, build_sideways_jpeg()).status_code == 409


def test_same_id_from_other_uploader_is_refused(driver_client, inspector_client):
    post_photo(driver_client)

    assert post_photo(inspector_client).status_code == 409


@pytest.mark.parametrize(("byte_count", "expected_status_code"), [(MAX_FILE_BYTES, 201), (MAX_FILE_BYTES + 1, 413)])
def test_file_size_is_limited(driver_client, byte_count, expected_status_code):
    assert post_photo(driver_client, JPEG_CONTENT.ljust(byte_count, b"\0")).status_code == expected_status_code


@pytest.mark.parametrize("content", [b"", b"This is text."])
def test_unreadable_file_is_field_error_and_is_not_stored(driver_client, settings, content):
    response = post_photo(driver_client, content)

    assert (response.status_code, list(response.json()["field_errors"])) == (422, ["file"])
    assert list_stored_file_names(settings) == []


def test_id_of_refused_upload_can_be_used_again(driver_client):
    post_photo(driver_client, JPEG_CONTENT[:100])

    assert post_photo(driver_client).status_code == 201
