import pytest

from siteway.accounts.tests.factories import UserFactory
from siteway.commute_requests.tests.clock import format_timestamp, get_time
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from siteway.core.roles import Role
from siteway.locations.models import Location
from siteway.trips.tests.factories import ScoreBreakdownFactory, TripPassengerFactory
from tests.helpers import UserClient, count_queries


def list_trip_values(client, field, **query):
    return [row[field] for row in client.get("/api/v1/trips", query).json()["results"]]


def test_open_requests_are_listed_earliest_first_with_limit(requestor_client):
    for minutes, status in [(300, "submitted"), (120, "submitted"), (200, "cancelled")]:
        CommuteRequestFactory(requestor=requestor_client.user, pickup_at=get_time(minutes), status=status)

    body = requestor_client.get("/api/v1/requests/open").json()

    assert [row["pickup_at"] for row in body["requests"]] == [format_timestamp(120), format_timestamp(300)]
    assert body["max_open_request_count"] == 3


def test_past_requests_are_listed_latest_first(requestor_client):
    for minutes, status in [(-300, "completed"), (-200, "no_show"), (-10, "in_progress"), (200, "cancelled")]:
        CommuteRequestFactory(requestor=requestor_client.user, pickup_at=get_time(minutes), status=status)

    rows = requestor_client.get("/api/v1/requests", {"scope": "past"}).json()["results"]

    assert [row["status"] for row in rows] == ["cancelled", "no_show", "completed"]


@pytest.mark.parametrize(
    ("query", "expected_hours"),
    [
        ({}, [15, 1, -2, -10]),
        ({"status": "assigned"}, [1, 15]),
        ({"status": "closed"}, [-2, -10]),
        ({"date": "2027-03-10"}, [-2, 1]),
    ],
)
def test_trip_list_filters_and_orders_trips_of_own_hub(planner_client, hub, query, expected_hours):
    for hours in [-10, -2, 1, 15]:
        TripPassengerFactory(trip__hub=hub, trip__planned_start_at=get_time(hours * 60), trip__is_closed=hours < 0)
    TripPassengerFactory()

    start_times = list_trip_values(planner_client, "planned_start_at", **query)

    assert start_times == [format_timestamp(hours * 60) for hours in expected_hours]


@pytest.mark.parametrize("search", ["T-23180", "t23180", "23180", "kt482", "adeyemi"])
def test_trip_search_matches_reference_plate_and_driver(planner_client, hub, search):
    TripPassengerFactory(
        trip__hub=hub,
        trip__reference="T-23180",
        trip__vehicle__plate="KT 482 VN",
        trip__driver__name="Samuel Adeyemi",
    )
    TripPassengerFactory(trip__hub=hub)

    assert list_trip_values(planner_client, "reference", search=search) == ["T-23180"]


@pytest.mark.parametrize(
    ("query", "expected_references"),
    [
        ({"search": "23180"}, ["T-23180"]),
        ({"search": "kt482", "date": "2027-02-07"}, ["T-23180"]),
        ({"search": "kt482"}, []),
    ],
)
def test_search_finds_trip_older_than_30_days_only_by_reference_or_date(
    planner_client, hub, query, expected_references
):
    TripPassengerFactory(
        trip__hub=hub,
        trip__reference="T-23180",
        trip__vehicle__plate="KT 482 VN",
        trip__planned_start_at=get_time(-31 * 24 * 60),
    )

    assert list_trip_values(planner_client, "reference", **query) == expected_references


def test_trip_search_matches_current_stops(planner_client, assign_trip):
    trip, shortened_trip = (assign_trip(rides=["AC", "BC"], route="ABC") for _ in range(2))
    shortened_trip.cancel_as_requestor(1)
    Location.objects.filter(name="B").update(name="Jetty 2")

    assert list_trip_values(planner_client, "id", search="jetty") == [trip.id]


def create_rides(user, ride_count, trip_status):
    is_closed = trip_status == "closed"
    for _ in range(ride_count):
        passenger = TripPassengerFactory(
            trip__hub=user.hub,
            trip__driver=user,
            trip__status=trip_status,
            trip__is_closed=is_closed,
            commute_request__requestor=user,
            commute_request__status="completed" if is_closed else trip_status,
        )
        if is_closed:
            ScoreBreakdownFactory(trip=passenger.trip)


@pytest.mark.parametrize(
    ("path", "trip_status"),
    [
        ("requests?scope=past", "closed"),
        ("requests/open", "assigned"),
        ("trips", "closed"),
        ("trips/board", "in_progress"),
        ("trips/board", "assigned"),
        ("trips/today", "closed"),
        ("trips/scores", "closed"),
        ("trips/scores/summary", "closed"),
    ],
)
def test_query_count_is_equal_for_1_row_and_50(hub, path, trip_status):
    client = UserClient(UserFactory(roles=[Role.REQUESTOR, Role.PLANNER, Role.DRIVER], hub=hub))
    create_rides(client.user, 1, trip_status)
    expected_query_count = count_queries(client, f"/api/v1/{path}")

    create_rides(client.user, 49, trip_status)

    assert count_queries(client, f"/api/v1/{path}") == expected_query_count
