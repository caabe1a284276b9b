import pytest

from siteway.commute_requests.tests.clock import format_timestamp, get_time
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from tests.helpers import count_queries

DAY_IN_MINUTES = 24 * 60


def create_requests(hub, *minutes, **fields):
    for offset in minutes:
        CommuteRequestFactory(hub=hub, pickup_at=get_time(offset), **fields)


def list_pickup_times(client, **query):
    return [row["pickup_at"] for row in client.get("/api/v1/requests", query).json()["results"]]


def test_queue_holds_only_submitted_requests_of_own_hub(planner_client, hub):
    create_requests(hub, 120)
    create_requests(hub, 130, status="assigned")
    CommuteRequestFactory(pickup_at=get_time(10))

    assert list_pickup_times(planner_client) == [format_timestamp(120)]


def test_date_filter_uses_company_day(planner_client, hub):
    midnight = 15 * 60
    create_requests(hub, midnight - 1, midnight, midnight + DAY_IN_MINUTES)

    assert list_pickup_times(planner_client, date="2027-03-11") == [format_timestamp(midnight)]


def test_hour_window_includes_start_and_excludes_end(planner_client, hub):
    create_requests(hub, 59, 60, 299, 300)

    assert list_pickup_times(planner_client, start_hour=10, end_hour=14) == [
        format_timestamp(60),
        format_timestamp(299),
    ]


def test_reversed_hour_window_is_rejected(planner_client):
    assert planner_client.get("/api/v1/requests", {"start_hour": 14, "end_hour": 10}).status_code == 422


@pytest.mark.parametrize("field", ["requestor__name", "pickup_location__name", "dropoff_location__name"])
def test_search_matches_requestor_and_locations(planner_client, hub, field):
    create_requests(hub, 120, **{field: "Jetty Menon"})
    create_requests(hub, 130)

    assert list_pickup_times(planner_client, search="menon") == [format_timestamp(120)]


def test_urgent_and_returned_requests_stay_on_top_under_any_filter(planner_client, hub):
    create_requests(hub, 30, 31, DAY_IN_MINUTES)
    create_requests(hub, 3 * DAY_IN_MINUTES, returned_at=get_time(0))

    rows = planner_client.get("/api/v1/requests", {"date": "2027-03-11"}).json()["results"]

    assert [(row["pickup_at"], row["is_urgent"], row["is_returned"]) for row in rows] == [
        (format_timestamp(30), True, False),
        (format_timestamp(3 * DAY_IN_MINUTES), False, True),
        (format_timestamp(DAY_IN_MINUTES), False, False),
    ]


def test_pages_list_each_request_once(planner_client, hub):
    create_requests(hub, 10, 10, 10, 120, 120, 120, 120)

    request_ids, path = [], "/api/v1/requests?page_size=2"
    while path:
        page = planner_client.get(path).json()
        request_ids += [row["id"] for row in page["results"]]
        path = page["next"]

    assert len(request_ids) == len(set(request_ids)) == 7


def test_summary_totals_ignore_filters(planner_client, hub):
    create_requests(hub, 18, 25, 120)
    create_requests(hub, DAY_IN_MINUTES, returned_at=get_time(0))

    summary = planner_client.get("/api/v1/requests/queue-summary", {"date": "2027-03-20"}).json()

    assert (summary["waiting_count"], summary["urgent_count"], summary["returned_count"]) == (4, 2, 1)
    assert summary["earliest_urgent_pickup_at"] == format_timestamp(18)
    assert summary["days"] == [{"date": "2027-03-10", "request_count": 3}, {"date": "2027-03-11", "request_count": 1}]


def test_summary_totals_passengers_for_each_listed_hour(planner_client, hub):
    create_requests(hub, 20, 50, 60, 119, 120, passenger_count=2)

    summary = planner_client.get("/api/v1/requests/queue-summary", {"end_hour": 11}).json()

    assert summary["hours"] == [
        {"is_priority": True, "starts_at": format_timestamp(0), "request_count": 1, "passenger_count": 2},
        {"is_priority": False, "starts_at": format_timestamp(0), "request_count": 1, "passenger_count": 2},
        {"is_priority": False, "starts_at": format_timestamp(60), "request_count": 2, "passenger_count": 4},
    ]


@pytest.mark.parametrize("path", ["/api/v1/requests", "/api/v1/requests/queue-summary"])
def test_query_count_is_independent_of_queue_length(planner_client, hub, path):
    create_requests(hub, 60)
    expected_query_count = count_queries(planner_client, path)

    create_requests(hub, *range(70, 560, 10))

    assert count_queries(planner_client, path) == expected_query_count
