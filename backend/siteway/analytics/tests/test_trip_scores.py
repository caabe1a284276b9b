from siteway.analytics.tests.helpers import (
    create_scored_trip,
    get_report,
    get_series,
    parametrize_day_lengths,
    parse_local_time,
)
from siteway.trips.models import TripStatus
from siteway.trips.tests.factories import TripFactory


def test_average_score_weights_trips_not_days(manager_client):
    create_scored_trip("2026-06-01 07:00", score=100)
    create_scored_trip("2026-06-01 09:00", score=90)
    create_scored_trip("2026-06-03 07:00", score=10)

    report = get_report(manager_client, "2026-06-01", "2026-06-03")

    assert report["totals"]["scored_trip_count"] == 3
    assert report["totals"]["average_trip_score"] == 66.7
    assert get_series(report, "average_trip_score") == [95, None, 10]


def test_average_score_rounds_half_up(manager_client):
    for score in [90, 90, 90, 91]:
        create_scored_trip("2026-06-01 07:00", score=score)

    report = get_report(manager_client, "2026-06-01", "2026-06-01")

    assert report["totals"]["average_trip_score"] == 90.3


def test_trips_without_score_give_no_data(manager_client):
    for status in [TripStatus.ASSIGNED, TripStatus.IN_PROGRESS, TripStatus.CANCELLED]:
        TripFactory(status=status, planned_start_at=parse_local_time("2026-06-01 07:00"))

    totals = get_report(manager_client, "2026-06-01", "2026-06-01")["totals"]

    assert (totals["scored_trip_count"], totals["average_trip_score"]) == (0, None)


@parametrize_day_lengths
def test_trip_closed_after_midnight_counts_on_its_start_date(manager_client, previous_day, day, next_day):
    create_scored_trip(f"{day} 23:40", score=80, closed_at=parse_local_time(f"{next_day} 00:10"))
    create_scored_trip(f"{next_day} 00:00", score=60)

    report = get_report(manager_client, previous_day, next_day)

    assert get_series(report, "average_trip_score") == [None, 80, 60]


def test_change_in_score_is_difference_of_averages(manager_client):
    create_scored_trip("2026-06-01 07:00", score=94)
    create_scored_trip("2026-06-02 07:00", score=90)

    report = get_report(manager_client, "2026-06-02", "2026-06-02")

    assert report["changes"]["average_trip_score"] == -4


def test_change_in_score_is_null_without_previous_trips(manager_client):
    create_scored_trip("2026-06-02 07:00", score=90)

    report = get_report(manager_client, "2026-06-02", "2026-06-02")

    assert report["changes"]["average_trip_score"] is None
