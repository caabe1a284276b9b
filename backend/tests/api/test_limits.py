"""Input far past each limit is refused with a short reply and a bounded allocation."""

import tracemalloc
from contextlib import contextmanager

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import resolve
from rest_framework.test import APIRequestFactory
from rest_framework_simplejwt.tokens import AccessToken

from siteway.core.roles import Role
from siteway.imports.tests.helpers import LOCATIONS_HEADER, post_file, run_worker
from siteway.photos.tests.factories import build_png_with_declared_size
from tests.api.access_table import AUTHENTICATED, ROLES_BY_ROUTE
from tests.api.calls import PATH_PREFIX
from tests.api.examples import build_example

pytestmark = pytest.mark.django_db

MEGABYTE = 1024 * 1024
REQUEST_MEMORY_CAP_BYTES = 16 * MEGABYTE
IMPORT_MEMORY_CAP_BYTES = 64 * MEGABYTE
# About as many items as fit in a JSON body.
LONG_LIST = [""] * 300_000


@contextmanager
def assert_peak_allocation_below(cap_bytes):
    tracemalloc.start()
    try:
        yield
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()
    assert peak_bytes < cap_bytes


def build_request(company, route, **changes):
    role = min(ROLES_BY_ROUTE[route] & AUTHENTICATED)
    example = build_example(company, route, role)
    method, path = route.split()
    factory = APIRequestFactory(HTTP_AUTHORIZATION=f"Bearer {AccessToken.for_user(company.user_by_role[role])}")
    return getattr(factory, method.lower())(
        PATH_PREFIX + path.format(**example.path_parameters),
        {**(example.body or {}), **changes},
        format="multipart" if "file" in changes else "json",
    )


def send_under_memory_cap(request):
    """Takes an encoded `request`, so that only the server's allocations count."""
    view, _, path_parameters = resolve(request.path)
    with assert_peak_allocation_below(REQUEST_MEMORY_CAP_BYTES):
        response = view(request, **path_parameters).render()
    request.close()
    return response


def test_json_body_above_1_mb_is_refused(company):
    response = send_under_memory_cap(build_request(company, "POST /auth/login", password="x" * 20 * MEGABYTE))

    assert (response.status_code, response.data["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("route", ["POST /photos", "POST /imports"])
def test_upload_far_above_10_mb_is_refused_unread(company, route):
    request = build_request(company, route, file=SimpleUploadedFile("file", bytes(20 * MEGABYTE)))

    response = send_under_memory_cap(request)

    assert (response.status_code, response.data["code"]) == (413, "file_too_large")
    assert len(request.read()) == int(request.headers["Content-Length"])


@pytest.mark.parametrize("side_px", [7_072, 60_000])
def test_photo_above_50_megapixels_is_refused(company, side_px):
    file = SimpleUploadedFile("photo.png", build_png_with_declared_size(side_px, side_px))

    response = send_under_memory_cap(build_request(company, "POST /photos", file=file))

    assert (response.status_code, response.data["code"]) == (422, "photo_too_many_pixels")


@pytest.mark.parametrize(
    ("route", "field"),
    [
        ("POST /requests", "note"),
        ("POST /requests/{request_id}/cancel", "reason"),
        ("POST /trips/{trip_id}/cancel", "reason"),
        ("POST /trips/{trip_id}/close", "reason"),
        ("POST /journeys/{journey_id}/cancel", "reason"),
        ("POST /segments/{segment_id}/events", "remark"),
        ("POST /segments/{segment_id}/corrections", "reason"),
        ("POST /campaigns", "focus"),
    ],
)
def test_text_above_1000_characters_is_refused(company, route, field):
    response = send_under_memory_cap(build_request(company, route, **{field: "x" * 1_000_000}))

    assert response.data["field_errors"] == {field: ["Ensure this field has no more than 1000 characters."]}


@pytest.mark.parametrize(
    ("route", "field", "max_item_count"),
    [
        ("POST /trips/{trip_id}/positions", "positions", 500),
        ("POST /trips", "stops", 50),
        ("POST /trips", "request_ids", 200),
        ("POST /trips/proposal", "stops", 50),
        ("POST /suggestion-runs/{run_id}/trips", "suggestion_ids", 2000),
        ("POST /journeys", "segments", 50),
        ("POST /checklist-templates", "items", 200),
        ("POST /inspections", "results", 1000),
        ("POST /campaigns", "inspector_ids", 500),
        ("POST /campaigns", "vehicle_ids", 5000),
        ("POST /notifications/read", "notification_ids", 200),
        ("POST /users", "roles", 8),
        ("POST /users", "location_ids", 200),
    ],
)
def test_list_above_its_limit_gets_one_error_that_names_the_limit(company, route, field, max_item_count):
    response = send_under_memory_cap(build_request(company, route, **{field: LONG_LIST}))

    assert list(response.data["field_errors"]) == [field]
    assert f" {max_item_count} " in response.data["field_errors"][field][0]


@pytest.mark.parametrize("route", ["GET /analytics", "GET /analytics/export"])
def test_analytics_range_above_2_years_is_refused(company, route):
    response = send_under_memory_cap(build_request(company, route, start_date="1970-01-01", end_date="2199-12-31"))

    assert (response.status_code, response.data["code"]) == (422, "date_range_too_long")


def test_sign_in_is_refused_after_10_failures(company):
    requests = [build_request(company, "POST /auth/login", password="wrong") for _ in range(11)]

    assert [send_under_memory_cap(request).status_code for request in requests] == [401] * 10 + [429]


@pytest.mark.parametrize(
    ("repeated_text", "expected_message"), [("A,1,1,B\n", "more than 50,000 rows"), ("\n" * 8, "beyond row 150,000")]
)
def test_import_with_too_many_rows_is_refused(company, repeated_text, expected_message):
    client = company.get_client(Role.ADMINISTRATOR)
    job = post_file(client, "locations", LOCATIONS_HEADER + repeated_text * MEGABYTE).json()

    with assert_peak_allocation_below(IMPORT_MEMORY_CAP_BYTES):
        job = run_worker(client, job)

    assert expected_message in job["error_message"]
