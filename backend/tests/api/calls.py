"""Calls the WSGI application in process, checks the reply against openapi.yaml and rolls back its writes."""

from contextlib import closing

import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from rest_framework_simplejwt.tokens import AccessToken
from schemathesis import checks

from tests.api.examples import build_example

PATH_PREFIX = "/api/v1"
SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
# Otherwise many negative cases only omit the token, and get 401 before their input is read.
SCHEMA.config.generation.update(with_security_parameters=False)
RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
WSGI_HANDLER = WSGIHandler()


def handle_request(environ, start_response):
    """Keep the database connection open, as Django's test client does, because it holds the test's transaction."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    try:
        with closing(WSGI_HANDLER(environ, start_response)) as response:
            return list(response)
    finally:
        request_started.connect(close_old_connections)
        request_finished.connect(close_old_connections)


def get_operation(route):
    method, path = route.split()
    return SCHEMA[PATH_PREFIX + path][method]


def call_case(case, user):
    """`user` is None for a call without a token."""
    headers = {"Authorization": f"Bearer {AccessToken.for_user(user)}"} if user else {}
    with transaction.atomic():
        response = case.call(app=handle_request, headers=headers)
        # Foreign keys are deferred until the commit, which never comes.
        connection.check_constraints()
        transaction.set_rollback(True)
    case.validate_response(response, checks=RESPONSE_CHECKS)
    return response


def call_example(company, route, user):
    example = build_example(company, route, user.roles[0] if user else None)
    case = get_operation(route).Case(path_parameters=example.path_parameters, query=example.query)
    if example.file_content:
        case.body, case.media_type = {**(example.body or {}), "file": example.file_content}, "multipart/form-data"
    elif example.body:
        case.body, case.media_type = example.body, "application/json"
    return call_case(case, user)
