from siteway.commute_requests.tests.clock import format_timestamp, get_time
from siteway.fleet.models import Reservation, Vehicle
from siteway.trips.tests.scenario import list_notification_titles


def test_requestor_cancels_submitted_request_without_reason(draft_trip):
    assert draft_trip().cancel_as_requestor().json()["status"] == "cancelled"


def test_repeated_cancellation_changes_nothing(assign_trip):
    trip = assign_trip()

    first_response, second_response = trip.cancel_as_requestor(), trip.cancel_as_requestor()

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_requestor_cannot_cancel_after_start(start_trip):
    assert start_trip().cancel_as_requestor().json()["code"] == "request_in_progress"


def test_completed_request_cannot_be_cancelled(start_trip):
    trip = start_trip()
    trip.deliver_passenger()

    assert trip.cancel_as_planner().json()["code"] == "request_ended"


def test_planner_needs_reason(draft_trip):
    assert draft_trip().cancel_as_planner(reason="  ").json()["code"] == "reason_required"


def test_planner_reason_reaches_timeline_and_email(draft_trip, immediate_commit_hooks, mailoutbox):
    trip = draft_trip()

    trip.cancel_as_planner(reason="Road closed")

    assert trip.get_request()["status_changes"][-1]["reason"] == "Road closed"
    assert mailoutbox[0].body.endswith("Reason: Road closed")


def test_request_leaves_unstarted_trip_with_its_unused_stops(assign_trip):
    trip = assign_trip(rides=["AC", "BC"], route="ABC")

    trip.cancel_as_requestor(0)

    body = trip.get_trip()
    assert [(stop["sequence"], stop["location"]["name"]) for stop in body["stops"]] == [(1, "B"), (2, "C")]
    assert [passenger["request_id"] for passenger in body["passengers"]] == [str(trip.requests[1].id)]


def test_removed_stops_shorten_trip_and_reservation(assign_trip):
    trip = assign_trip(rides=["AD", "BC"], route="ABCD")

    trip.cancel_as_requestor(0)

    assert trip.get_trip()["planned_start_at"] == format_timestamp(10)
    assert Reservation.objects.values_list("starts_at", "ends_at").get() == (get_time(10), get_time(25))


def test_request_can_leave_trip_whose_vehicle_is_out_of_service(assign_trip):
    trip = assign_trip(rides=["AC", "BC"], route="ABC")
    Vehicle.objects.update(is_out_of_service=True)

    assert trip.cancel_as_requestor().status_code == 200


def test_last_request_to_leave_cancels_trip(assign_trip):
    trip = assign_trip(rides=["AB", "AB"])

    trip.cancel_as_requestor(0)
    trip.cancel_as_requestor(1)

    assert (trip.get_trip()["status"], Reservation.objects.count()) == ("cancelled", 0)


def test_driver_and_planners_are_told_when_last_request_leaves(assign_trip, planner_client):
    trip = assign_trip()

    trip.cancel_as_requestor()

    expected_titles = [f"Trip {trip.reference} was cancelled"]
    assert list_notification_titles(trip.driver) == list_notification_titles(planner_client.user) == expected_titles


def test_cancellation_after_start_skips_unused_stop_without_renumbering(start_trip):
    trip = start_trip(rides=["AC", "BC"], route="ABC")

    trip.cancel_as_planner(0)

    assert trip.list_stop_values("sequence") == [1, 2, 3]
    assert trip.list_stop_values("is_skipped") == [True, False, False]


def test_reached_stop_is_not_skipped_by_later_cancellation(start_trip):
    trip = start_trip(rides=["AC", "BC"], route="ABC")
    trip.post_arrival(1)

    trip.cancel_as_planner(0)

    assert trip.list_stop_values("is_skipped") == [False, False, False]


def test_queued_actions_on_skipped_stop_and_cancelled_passenger_answer_200(start_trip):
    trip = start_trip(rides=["AC", "BC"], route="ABC")
    trip.cancel_as_planner(0)

    responses = [trip.post_arrival(1), trip.post_outcome("picked_up"), trip.post_outcome("dropped")]

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert trip.get_request(0)["status"] == "cancelled"


def test_cancelled_passenger_needs_no_close_reason_and_costs_no_points(start_trip):
    trip = start_trip(rides=["AC", "BC"], route="ABC")
    trip.cancel_as_planner(0)
    trip.deliver_passenger(1, pickup_sequence=2, dropoff_sequence=3)

    assert trip.post_as_driver("close").json()["score"] == 100


def test_late_arrival_at_skipped_stop_is_not_scored(start_trip):
    trip = start_trip(start_minutes=-60)
    trip.cancel_as_planner()
    trip.post_arrival(1)

    assert trip.post_as_driver("close").json()["score"] == 100
