"""Converts every failure into the API's one error format: {code, message, field_errors}."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings

from siteway.core.errors import ApiError

logger = logging.getLogger(__name__)

NOT_FOUND_MESSAGE = "This record does not exist, or you no longer have access to it."


def build_error_body(code: str, message: str, field_errors: dict[str, list[str]] | None = None) -> dict[str, Any]:
    return {"code": code, "message": message, "field_errors": field_errors or {}}


def flatten_validation_detail(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted path, message) pairs. The path of an error on the whole body is empty."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_validation_detail(value, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            yield from flatten_validation_detail(value, path if isinstance(value, str) else (*path, str(index)))
    else:
        yield ".".join(path), str(detail)


def build_validation_error_body(error: exceptions.ValidationError) -> dict[str, Any]:
    field_errors: dict[str, list[str]] = {}
    for path, message in flatten_validation_detail(error.detail):
        field_errors.setdefault(path, []).append(message)
    body_messages = field_errors.pop("", ["Some of the values are not valid. Check them and try again."])
    return build_error_body("invalid_input", " ".join(body_messages), field_errors)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    match error:
        case ApiError():
            field_errors = {error.field: [error.message]} if error.field else None
            return Response(build_error_body(error.code, error.message, field_errors), status=error.status_code)
        case exceptions.ValidationError():
            return Response(build_validation_error_body(error), status=status.HTTP_422_UNPROCESSABLE_ENTITY)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            body = build_error_body("not_authenticated", "Your sign-in has expired. Sign in again.")
            return Response(body, status=status.HTTP_401_UNAUTHORIZED, headers={"WWW-Authenticate": "Bearer"})
        case RequestDataTooBig():
            body = build_error_body("body_too_large", "This is too much to send at once. The limit is 1 MB.")
            return Response(body, status=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE)
        case Http404():
            return Response(build_error_body("not_found", NOT_FOUND_MESSAGE), status=status.HTTP_404_NOT_FOUND)
        case exceptions.APIException():
            return Response(build_error_body(error.default_code, str(error.detail)), status=error.status_code)
        case OperationalError():
            logger.error("Database operation failed: %s", error)
            body = build_error_body("service_unavailable", "Siteway is briefly unavailable. Try again.")
            return Response(body, status=status.HTTP_503_SERVICE_UNAVAILABLE)
        case _:
            return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body("bad_request", "The server could not read this request.")
    return JsonResponse(body, status=status.HTTP_400_BAD_REQUEST)


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", NOT_FOUND_MESSAGE), status=status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = build_error_body("server_error", "Something went wrong on the server. Try again.")
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
