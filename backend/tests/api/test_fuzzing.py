"""Sends each route generated input. For a longer search, set FUZZ_SEED and FUZZ_CASE_COUNT."""

import os

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.api.access_table import ROLES_BY_ROUTE
from tests.api.calls import call_case, get_operation
from tests.api.examples import build_example

pytestmark = pytest.mark.django_db

SEED = int(os.environ.get("FUZZ_SEED", "1"))
CASE_COUNT = int(os.environ.get("FUZZ_CASE_COUNT", "20"))
VALID_FIELD_PROBABILITY = 0.6
# test_roles checks the replies of the other routes, and the refusal of each role that a route does not allow.
ROUTES_WITH_INPUT = [route for route in ROLES_BY_ROUTE if get_operation(route).query or get_operation(route).body]


def merge_valid_fields(generated_value, valid_value, random):
    """Replace some fields of `generated_value` with valid ones, so that a case also reaches the later rules."""
    if isinstance(generated_value, list) and isinstance(valid_value, list):
        return [merge_valid_fields(item, random.choice(valid_value), random) for item in generated_value]
    if not (isinstance(generated_value, dict) and isinstance(valid_value, dict)):
        return generated_value
    merged_value = dict(generated_value)
    for name, valid_field in valid_value.items():
        if random.random() < VALID_FIELD_PROBABILITY:
            merged_value[name] = valid_field
        elif name in generated_value:
            merged_value[name] = merge_valid_fields(generated_value[name], valid_field, random)
    return merged_value


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
@seed(SEED)
@settings(max_examples=CASE_COUNT, deadline=None, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(data=st.data(), mode=st.sampled_from(GenerationMode), random=st.randoms(use_true_random=True))
def test_generated_input_gets_documented_reply_and_no_server_error(company, route, data, mode, random):
    role = random.choice(sorted(ROLES_BY_ROUTE[route]))
    example = build_example(company, route, role)
    case = data.draw(get_operation(route).as_strategy(mode, path_parameters=example.path_parameters, headers={}))
    case.path_parameters = example.path_parameters
    case.query = merge_valid_fields(case.query, example.query, random)
    case.body = merge_valid_fields(case.body, example.body, random)

    response = call_case(case, company.user_by_role.get(role))

    assert response.status_code < 500
