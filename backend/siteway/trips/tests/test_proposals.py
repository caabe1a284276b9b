import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.tests.clock import NOW, format_timestamp, get_time
from siteway.commute_requests.tests.factories import CommuteRequestFactory
from siteway.locations.models import Location
from siteway.tracking.travel_times import TravelSpeeds
from siteway.trips.plans import find_route_error, list_used_indexes
from siteway.trips.proposals import propose_stops
from siteway.trips.tests.scenario import get_latitude

PATH = "/api/v1/trips/proposal"
LOCATIONS = [Location(name=name, latitude=get_latitude(name), longitude=55) for name in "ABCDE"]


@pytest.fixture
def get_proposal(draft_trip, planner_client):
    trip = draft_trip(rides=[])

    def post_draft(rides, route="", fixed_minutes_by_index=None):
        commute_requests = [trip.create_request(ride, pickup_at=get_time(minutes)) for ride, minutes in rides]
        stops = [{"location_id": trip.get_location(name).id} for name in route]
        for index, minutes in (fixed_minutes_by_index or {}).items():
            stops[index]["planned_at"] = get_time(minutes)
        return planner_client.post(PATH, {"request_ids": [item.id for item in commute_requests], "stops": stops}).json()

    return post_draft


def list_schedule(proposal):
    return [(stop["location"]["name"], stop["planned_at"]) for stop in proposal["stops"]]


def build_schedule(route, minutes):
    return list(zip(route, map(format_timestamp, minutes), strict=True))


@pytest.mark.parametrize(
    ("rides", "expected_route", "expected_minutes"),
    [
        pytest.param([("AC", 60), ("AC", 60), ("BC", 75)], "ABC", [60, 75, 85], id="waits_for_later_pickup"),
        pytest.param([("AB", 60), ("AB", 75)], "AB", [75, 85], id="pools_pickups_within_window"),
        pytest.param([("AB", 60), ("AB", 120)], "ABAB", [60, 70, 120, 130], id="returns_for_distant_pickup"),
        pytest.param([("AB", 60), ("BA", 70)], "ABA", [60, 70, 80], id="shares_dropoff_and_pickup_stop"),
        pytest.param([("AB", 60), ("BA", 180)], "ABBA", [60, 70, 180, 190], id="drops_off_before_long_wait"),
        pytest.param([("CD", 60), ("AD", 80)], "CAD", [60, 80, 110], id="defers_dropoff_to_keep_pickup_window"),
        pytest.param([("AB", -30)], "AB", [10, 20], id="moves_overdue_pickup_to_future"),
    ],
)
def test_proposal_orders_and_times_stops(get_proposal, rides, expected_route, expected_minutes):
    assert list_schedule(get_proposal(rides)) == build_schedule(expected_route, expected_minutes)


def test_proposal_tells_who_boards_and_alights(get_proposal):
    proposal = get_proposal([("AB", 60), ("BA", 70)])

    first_id, second_id = [row["id"] for row in proposal["requests"]]
    pickup_ids = [[item["request_id"] for item in stop["pickups"]] for stop in proposal["stops"]]
    dropoff_ids = [[item["request_id"] for item in stop["dropoffs"]] for stop in proposal["stops"]]
    assert (pickup_ids, dropoff_ids) == ([[first_id], [second_id], []], [[], [first_id], [second_id]])


def test_proposal_gives_period_to_reserve(get_proposal):
    proposal = get_proposal([("AB", 60)])

    assert (proposal["reservation_starts_at"], proposal["reservation_ends_at"]) == (
        format_timestamp(60),
        format_timestamp(75),
    )


def test_given_order_is_kept_and_timed(get_proposal):
    proposal = get_proposal([("AC", 60), ("BC", 75)], route="BAC")

    assert list_schedule(proposal) == build_schedule("BAC", [75, 85, 105])


def test_only_visit_waits_for_every_pickup_there(get_proposal):
    proposal = get_proposal([("AB", 60), ("AB", 120)], route="AB")

    assert list_schedule(proposal) == build_schedule("AB", [120, 130])


def test_fixed_time_moves_following_stops(get_proposal):
    proposal = get_proposal([("AB", 60)], route="AB", fixed_minutes_by_index={0: 90})

    assert list_schedule(proposal) == build_schedule("AB", [90, 100])


def test_invalid_order_is_timed_and_carries_error(get_proposal):
    proposal = get_proposal([("AB", 600)], route="BA")

    assert list_schedule(proposal) == build_schedule("BA", [600, 610])
    assert proposal["error"]["code"] == "stop_order_invalid"


def test_proposal_refuses_request_of_other_hub(planner_client):
    response = planner_client.post(PATH, {"request_ids": [CommuteRequestFactory().id]})

    assert response.json()["code"] == "request_unavailable"


@settings(derandomize=True, deadline=None)
@given(st.lists(st.tuples(st.permutations(LOCATIONS), st.integers(-30, 120)), min_size=1, max_size=12))
def test_any_proposal_is_valid_and_uses_every_stop(rides):
    commute_requests = [
        CommuteRequest(pickup_location=locations[0], dropoff_location=locations[1], pickup_at=get_time(minutes))
        for locations, minutes in rides
    ]

    stops = propose_stops(commute_requests, speeds=TravelSpeeds(), earliest_start_at=NOW)

    assert find_route_error(commute_requests, stops) is None
    assert list_used_indexes(commute_requests, stops) == list(range(len(stops)))
