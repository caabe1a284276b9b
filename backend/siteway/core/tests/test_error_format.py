import pytest
from rest_framework.exceptions import ValidationError
from rest_framework.test import APIClient

from siteway.core.exception_handler import build_validation_error_body


def post_raw_body(client, body):
    return client.post("/api/v1/hubs", body, content_type="application/json")


@pytest.mark.parametrize("body", ["{", "[" * 100_000, b"\xff\xfe{}"], ids=["truncated", "nested", "not_utf8"])
def test_malformed_json_answers_400(administrator_client, body):
    response = post_raw_body(administrator_client, body)

    assert response.status_code == 400
    assert response.json()["code"] == "parse_error"


def test_body_above_size_limit_answers_413(administrator_client):
    response = administrator_client.post("/api/v1/hubs", {"name": "x" * 1024 * 1024})

    assert response.status_code == 413
    assert response.json()["code"] == "body_too_large"


def test_invalid_field_answers_422_with_field_error(administrator_client):
    response = administrator_client.post("/api/v1/hubs", {"name": ""})

    assert response.status_code == 422
    assert response.json()["field_errors"] == {"name": ["This field may not be blank."]}


def test_nested_field_errors_use_dotted_paths():
    error = ValidationError({"segments": [{}, {"cargo": ["Required."]}]})

    assert build_validation_error_body(error)["field_errors"] == {"segments.1.cargo": ["Required."]}


def test_unknown_path_answers_in_error_format():
    response = APIClient().get("/api/v1/unknown")

    assert response.status_code == 404
    assert response.json()["code"] == "not_found"


def test_unsupported_method_answers_405(administrator_client):
    assert administrator_client.delete("/api/v1/hubs").status_code == 405


def test_cursor_with_invalid_position_answers_404(requestor_client):
    assert requestor_client.get("/api/v1/notifications?cursor=cD1hYmM=").status_code == 404


def test_lone_surrogate_in_choice_answers_422(administrator_client):
    response = administrator_client.post("/api/v1/vehicles", '{"type": "\\ud800"}', content_type="application/json")

    assert response.status_code == 422


@pytest.mark.parametrize("charset", ["zlib", "hex", "rot13"])
def test_charset_that_is_no_text_encoding_answers_400(charset):
    response = APIClient().generic("POST", "/api/v1/auth/login", b"{}", f"application/json; charset={charset}")

    assert response.status_code == 400
