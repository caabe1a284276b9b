import pytest

from siteway.analytics.tests.helpers import create_pickup, create_requests, get_report
from siteway.commute_requests.models import RequestStatus
from siteway.commute_requests.tasks import expire_unassigned_requests
from siteway.trips.services.cancellation import cancel_request

# The clock stands at 12:00.
TODAY = "2026-11-10"


def get_unserved_request_count(client):
    return get_report(client, TODAY, TODAY)["totals"]["unserved_request_count"]


def test_expired_request_is_shown_beside_rate_without_lowering_it(manager_client):
    create_pickup(f"{TODAY} 07:00", delay_s=0)
    create_requests(f"{TODAY} 07:00")

    expire_unassigned_requests()

    totals = get_report(manager_client, TODAY, TODAY)["totals"]
    assert totals["unserved_request_count"] == 1
    assert totals["on_time_pickup_percent"] == 100


@pytest.mark.parametrize(("pickup_time", "expected_count"), [("11:30", 1), ("12:30", 0)])
def test_own_cancellation_is_unserved_only_after_pickup_time(manager_client, pickup_time, expected_count):
    [commute_request] = create_requests(f"{TODAY} {pickup_time}")

    cancel_request(request_id=commute_request.id, user=commute_request.requestor)

    assert get_unserved_request_count(manager_client) == expected_count


def test_planner_cancellation_is_unserved_even_before_pickup_time(planner_client, hub):
    [commute_request] = create_requests(f"{TODAY} 17:00", hub=hub)

    cancel_request(request_id=commute_request.id, user=planner_client.user, reason="No vehicle is free")

    assert get_unserved_request_count(planner_client) == 1


def test_request_cancelled_after_arrival_is_unserved_and_no_pickup(planner_client, hub):
    passenger = create_pickup(f"{TODAY} 11:50", delay_s=0, trip__hub=hub)

    cancel_request(request_id=passenger.commute_request_id, user=planner_client.user, reason="A seat is broken")

    totals = get_report(planner_client, TODAY, TODAY)["totals"]
    assert (totals["unserved_request_count"], totals["pickup_count"]) == (1, 0)


@pytest.mark.parametrize("status", [RequestStatus.SUBMITTED, RequestStatus.ASSIGNED])
@pytest.mark.parametrize(("pickup_time", "expected_count"), [("10:00", 1), ("10:30", 0)])
def test_waiting_request_is_unserved_two_hours_after_pickup_time(manager_client, status, pickup_time, expected_count):
    create_requests(f"{TODAY} {pickup_time}", status=status)

    assert get_unserved_request_count(manager_client) == expected_count
