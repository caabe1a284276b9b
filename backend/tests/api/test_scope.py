import pytest

from siteway.core.roles import Role
from siteway.locations.tests.factories import LocationFactory
from tests.api.access_table import CLERK, DRIVER, PLANNER, REQUESTOR, ROLES_BY_ROUTE
from tests.api.calls import call_example
from tests.api.company import create_user_by_role

pytestmark = pytest.mark.django_db

SCOPED_PARAMETERS = ["{request_id}", "{trip_id}", "{run_id}", "{journey_id}", "{segment_id}", "{event_id}", "{job_id}"]
SCOPED_ROUTES = [route for route in ROLES_BY_ROUTE if any(parameter in route for parameter in SCOPED_PARAMETERS)]
SCOPED_ROLES = sorted(REQUESTOR | PLANNER | DRIVER | CLERK)


@pytest.fixture(scope="module")
def other_hub_user_by_role(company):
    location = LocationFactory()
    user_by_role = create_user_by_role(hub=location.hub)
    user_by_role[Role.CLERK].locations.add(location)
    return user_by_role


def list_routes_with_private_values(company, user):
    """List the GET routes whose reply to `user` names one of the company's rides, passengers or journeys."""
    trips = [company.closed_trip, company.running_trip, company.assigned_trip]
    work = [*trips, company.journey, company.draft_journey]
    commute_requests = [trip.requests[0] for trip in [*trips, company.unsaved_trip]]
    private_values = [
        *(str(record.id) for record in [*work, *commute_requests]),
        *(record.reference for record in work),
        *(commute_request.requestor.name for commute_request in commute_requests),
    ]
    routes = [route for route, roles in ROLES_BY_ROUTE.items() if route.startswith("GET") and user.roles[0] in roles]
    content_by_route = {route: call_example(company, route, user).content for route in routes}
    return [route for route in routes if any(value.encode() in content_by_route[route] for value in private_values)]


@pytest.mark.parametrize("route", SCOPED_ROUTES)
def test_record_answers_404_to_user_of_other_hub(company, other_hub_user_by_role, route):
    responses = [call_example(company, route, other_hub_user_by_role[role]) for role in ROLES_BY_ROUTE[route]]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("role", SCOPED_ROLES)
def test_replies_name_records_only_to_their_participants(company, other_hub_user_by_role, role):
    assert list_routes_with_private_values(company, company.user_by_role[role]) != []
    assert list_routes_with_private_values(company, other_hub_user_by_role[role]) == []
