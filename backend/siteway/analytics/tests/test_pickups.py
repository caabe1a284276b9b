import pytest

from siteway.analytics.tests.helpers import (
    create_pickup,
    create_waiting_passenger,
    get_report,
    get_series,
    parametrize_day_lengths,
    parse_local_time,
    record_stop_arrival,
)
from siteway.trips.models import PassengerOutcome
from siteway.trips.services.closing import close_trip
from siteway.trips.services.outcomes import record_outcome
from siteway.trips.tests.factories import TripPassengerFactory

DAY = "2026-06-01"


def record_outcomes(passenger, *outcomes):
    trip = passenger.trip
    for outcome in outcomes:
        record_outcome(trip_id=trip.id, driver=trip.driver, request_id=passenger.commute_request_id, outcome=outcome)


@pytest.mark.parametrize(("delay_s", "expected_percent"), [(-600, 100), (0, 100), (300, 100), (301, 0)])
def test_pickup_is_on_time_until_five_minutes_after_planned_time(manager_client, delay_s, expected_percent):
    create_pickup(f"{DAY} 07:00", delay_s=delay_s)

    totals = get_report(manager_client, DAY, DAY)["totals"]

    assert totals["on_time_pickup_percent"] == expected_percent


def test_delay_is_measured_from_planned_time_not_requested_time(manager_client):
    create_pickup(f"{DAY} 07:15", delay_s=0, commute_request__pickup_at=parse_local_time(f"{DAY} 07:00"))

    totals = get_report(manager_client, DAY, DAY)["totals"]

    assert totals["on_time_pickup_percent"] == 100


def test_total_rate_weights_pickups_not_days(manager_client):
    create_pickup("2026-06-01 07:00", delay_s=0)
    create_pickup("2026-06-01 08:00", delay_s=0)
    create_pickup("2026-06-03 07:00", delay_s=600)

    report = get_report(manager_client, "2026-06-01", "2026-06-03")

    assert report["totals"]["on_time_pickup_percent"] == 66.7
    assert get_series(report, "on_time_pickup_percent") == [100, None, 0]


def test_change_in_rate_is_in_percentage_points(manager_client):
    create_pickup("2026-06-01 07:00", delay_s=0)
    create_pickup("2026-06-01 08:00", delay_s=600)
    create_pickup("2026-06-02 07:00", delay_s=0)

    report = get_report(manager_client, "2026-06-02", "2026-06-02")

    assert report["changes"]["on_time_pickup_percent"] == 50


@parametrize_day_lengths
def test_arrival_across_midnight_counts_on_pickup_date(manager_client, previous_day, day, next_day):
    create_pickup(f"{day} 23:58", delay_s=600)
    create_pickup(f"{next_day} 00:00", delay_s=-60)

    report = get_report(manager_client, previous_day, next_day)

    assert get_series(report, "on_time_pickup_percent") == [None, 0, 100]


@pytest.mark.parametrize(
    ("day", "planned_time", "delay_s", "expected_percent"),
    [
        pytest.param("2026-03-29", "01:58", 240, 100, id="arrival at 03:02 summer time"),
        pytest.param("2026-10-25", "02:58", 600, 0, id="arrival at 02:08 winter time"),
    ],
)
def test_delay_across_clock_change_is_elapsed_time(manager_client, day, planned_time, delay_s, expected_percent):
    create_pickup(f"{day} {planned_time}", delay_s=delay_s)

    totals = get_report(manager_client, day, day)["totals"]

    assert totals["on_time_pickup_percent"] == expected_percent


def test_each_request_at_shared_stop_is_one_pickup(manager_client):
    passenger = create_waiting_passenger(f"{DAY} 07:00")
    TripPassengerFactory(trip=passenger.trip, pickup_stop=passenger.pickup_stop)

    record_stop_arrival(passenger.pickup_stop, delay_s=0)

    assert get_report(manager_client, DAY, DAY)["totals"]["pickup_count"] == 2


def test_unreached_stop_is_no_pickup(manager_client):
    create_waiting_passenger(f"{DAY} 07:00")

    totals = get_report(manager_client, DAY, DAY)["totals"]

    assert totals["pickup_count"] == 0


def test_no_show_counts_because_vehicle_arrived(manager_client):
    passenger = create_pickup(f"{DAY} 07:00", delay_s=600)

    record_outcomes(passenger, PassengerOutcome.NO_SHOW)

    assert get_report(manager_client, DAY, DAY)["totals"]["on_time_pickup_percent"] == 0


def test_request_returned_to_queue_is_no_pickup(manager_client):
    trip = create_pickup(f"{DAY} 07:00", delay_s=0).trip

    close_trip(trip_id=trip.id, user=trip.driver, reason="Flat tyre")

    assert get_report(manager_client, DAY, DAY)["totals"]["pickup_count"] == 0


def test_ride_uploaded_after_planner_closed_trip_corrects_its_pickup_date(planner_client, hub):
    passenger = create_waiting_passenger(f"{DAY} 07:00", trip__hub=hub)
    close_trip(trip_id=passenger.trip_id, user=planner_client.user, reason="Driver is offline")
    totals_before = get_report(planner_client, DAY, DAY)["totals"]

    record_stop_arrival(passenger.pickup_stop, delay_s=0)
    record_stop_arrival(passenger.dropoff_stop, delay_s=0)
    record_outcomes(passenger, PassengerOutcome.PICKED_UP, PassengerOutcome.DROPPED)

    totals_after = get_report(planner_client, DAY, DAY)["totals"]
    assert (totals_before["on_time_pickup_count"], totals_before["unserved_request_count"]) == (0, 1)
    assert (totals_after["on_time_pickup_count"], totals_after["unserved_request_count"]) == (1, 0)
