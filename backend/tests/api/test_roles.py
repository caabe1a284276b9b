import pytest
from rest_framework.schemas.generators import EndpointEnumerator

from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import ALL_ROLES
from tests.api.access_table import ANONYMOUS, PUBLIC, ROLES_BY_ROUTE
from tests.api.calls import PATH_PREFIX, call_example

pytestmark = pytest.mark.django_db

PROTECTED_ROUTES = [route for route, roles in ROLES_BY_ROUTE.items() if roles != PUBLIC]
ROUTES_BEFORE_ACKNOWLEDGEMENT = ["GET /me", "GET /privacy/notice", "POST /privacy/ack"]


def get_outcome(company, route, user):
    response = call_example(company, route, user)
    return "success" if response.status_code < 300 else f"{response.status_code} {response.json()['code']}"


def test_table_lists_every_route():
    endpoints = EndpointEnumerator().get_api_endpoints()

    assert set(ROLES_BY_ROUTE) == {f"{method} {path.removeprefix(PATH_PREFIX)}" for path, method, _ in endpoints}


@pytest.mark.parametrize("route", ROLES_BY_ROUTE)
def test_valid_call_succeeds_for_listed_roles_only(company, route):
    outcome_by_role = {role: get_outcome(company, route, company.user_by_role.get(role)) for role in PUBLIC}

    assert outcome_by_role == {
        ANONYMOUS: "401 not_authenticated",
        **dict.fromkeys(ALL_ROLES, "403 role_required"),
        **dict.fromkeys(ROLES_BY_ROUTE[route], "success"),
    }


def test_user_without_privacy_acknowledgement_reaches_only_profile_and_notice(company):
    user = UserFactory(roles=ALL_ROLES, hub=company.hub, has_acknowledged_notice=False)

    outcome_by_route = {route: get_outcome(company, route, user) for route in PROTECTED_ROUTES}

    assert outcome_by_route == {
        **dict.fromkeys(PROTECTED_ROUTES, "403 privacy_notice_required"),
        **dict.fromkeys(ROUTES_BEFORE_ACKNOWLEDGEMENT, "success"),
    }


def test_token_of_deactivated_user_reaches_no_protected_route(company):
    user = UserFactory(roles=ALL_ROLES, hub=company.hub, is_active=False)

    outcome_by_route = {route: get_outcome(company, route, user) for route in PROTECTED_ROUTES}

    assert outcome_by_route == dict.fromkeys(PROTECTED_ROUTES, "401 not_authenticated")
