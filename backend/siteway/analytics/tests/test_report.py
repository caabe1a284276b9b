import uuid

import pytest

from siteway.accounts.tests.factories import UserFactory
from siteway.analytics.tests.helpers import (
    create_pickup,
    create_requests,
    create_scored_trip,
    get_report,
    parse_local_time,
)
from siteway.core.roles import Role
from siteway.inspections.tests.factories import CampaignTargetFactory, DefectFactory
from siteway.locations.tests.factories import HubFactory
from tests.helpers import UserClient, count_queries

PATH = "/api/v1/analytics"


def create_record_for_each_measure():
    create_pickup("2026-11-09 07:00", delay_s=0)
    create_scored_trip("2026-11-09 07:00", score=90)
    DefectFactory()
    CampaignTargetFactory()


@pytest.mark.parametrize("path", [PATH, f"{PATH}/export"])
def test_only_managers_planners_and_campaign_owners_have_access(hub, path):
    allowed_roles = [Role.MANAGER, Role.PLANNER, Role.CAMPAIGN_OWNER]

    status_by_role = {role: UserClient(UserFactory(roles=[role], hub=hub)).get(path).status_code for role in Role}

    assert status_by_role == {role: 200 if role in allowed_roles else 403 for role in Role}


@pytest.mark.django_db
def test_company_without_hubs_has_null_for_each_empty_denominator():
    client = UserClient(UserFactory(roles=[Role.MANAGER]))

    totals = client.get(PATH).json()["totals"]

    null_fields = {field for field, value in totals.items() if value is None}
    assert null_fields == {"on_time_pickup_percent", "average_trip_score", "campaign_completion_percent"}


@pytest.mark.parametrize(("query", "expected_start_date"), [({}, "2026-10-28"), ({"day_count": 7}, "2026-11-04")])
def test_preset_range_ends_on_company_date(manager_client, time_machine, query, expected_start_date):
    time_machine.move_to(parse_local_time("2026-11-10 00:10"))

    totals = manager_client.get(PATH, query).json()["totals"]

    assert (totals["start_date"], totals["end_date"]) == (expected_start_date, "2026-11-10")


def test_two_years_with_leap_day_give_24_months(manager_client):
    report = get_report(manager_client, "2024-01-01", "2025-12-31")

    assert (report["bucket_size"], len(report["series"])) == ("month", 24)


@pytest.mark.parametrize(
    ("query", "expected_code", "expected_field"),
    [
        ({"start_date": "2024-01-01", "end_date": "2026-01-01"}, "date_range_too_long", "start_date"),
        ({"start_date": "2026-06-02", "end_date": "2026-06-01"}, "dates_out_of_order", "end_date"),
        ({"end_date": "0001-01-01"}, "invalid_input", "end_date"),
        ({"day_count": 732}, "invalid_input", "day_count"),
        ({"hub_id": uuid.UUID(int=0)}, "hub_unavailable", "hub_id"),
    ],
)
def test_invalid_filter_is_refused_on_its_field(manager_client, query, expected_code, expected_field):
    response = manager_client.get(PATH, query)

    assert response.status_code == 422
    assert response.json()["code"] == expected_code
    assert list(response.json()["field_errors"]) == [expected_field]


def test_hub_filter_excludes_rides_of_other_hubs(manager_client, hub):
    create_pickup("2026-06-01 07:00", delay_s=0, trip__hub=hub)
    create_scored_trip("2026-06-01 07:00", score=90, hub=hub)
    create_pickup("2026-06-01 07:00", delay_s=600)
    create_scored_trip("2026-06-01 07:00", score=50)

    totals = get_report(manager_client, "2026-06-01", "2026-06-01", hub_id=hub.id)["totals"]

    assert (totals["request_count"], totals["on_time_pickup_percent"], totals["average_trip_score"]) == (1, 100, 90)


def test_planner_sees_all_hubs_including_deactivated_ones(planner_client, hub):
    create_requests("2026-06-01 07:00", hub=hub)
    create_requests("2026-06-01 07:00", hub=HubFactory(is_active=False))

    report = get_report(planner_client, "2026-06-01", "2026-06-01")

    assert report["totals"]["request_count"] == 2


def test_query_count_does_not_grow_with_records(manager_client):
    create_record_for_each_measure()
    expected_query_count = count_queries(manager_client, PATH)

    for _ in range(49):
        create_record_for_each_measure()

    assert count_queries(manager_client, PATH) == expected_query_count
