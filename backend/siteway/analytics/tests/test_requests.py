from siteway.analytics.tests.helpers import create_requests, get_report, get_series, parametrize_day_lengths
from siteway.commute_requests.models import RequestStatus


def test_requests_per_day_includes_days_without_requests(manager_client):
    create_requests("2026-06-01 07:00", "2026-06-01 08:00", "2026-06-01 17:00", "2026-06-03 07:00")

    report = get_report(manager_client, "2026-06-01", "2026-06-03")

    assert report["totals"]["request_count"] == 4
    assert report["totals"]["requests_per_day"] == 1.3
    assert get_series(report, "requests_per_day") == [3, 0, 1]


@parametrize_day_lengths
def test_request_counts_on_local_pickup_date(manager_client, previous_day, day, next_day):
    create_requests(f"{previous_day} 23:59", f"{day} 00:00", f"{day} 23:59", f"{next_day} 00:00")

    report = get_report(manager_client, previous_day, next_day)

    assert get_series(report, "request_count") == [1, 2, 1]


@parametrize_day_lengths
def test_range_starts_and_ends_at_local_midnight(manager_client, previous_day, day, next_day):
    create_requests(f"{previous_day} 23:59", f"{day} 00:00", f"{day} 23:59", f"{next_day} 00:00")

    report = get_report(manager_client, day, day)

    assert report["totals"]["request_count"] == 2
    assert report["previous_totals"]["request_count"] == 1


def test_request_counts_once_whatever_its_status_and_passenger_count(manager_client):
    for status in RequestStatus:
        create_requests("2026-06-01 07:00", status=status, passenger_count=3)

    report = get_report(manager_client, "2026-06-01", "2026-06-01")

    assert report["totals"]["request_count"] == len(RequestStatus)


def test_change_compares_with_previous_period_of_same_length(manager_client):
    create_requests("2026-05-31 23:59", "2026-06-01 00:00", "2026-06-02 07:00", "2026-06-04 07:00")

    report = get_report(manager_client, "2026-06-03", "2026-06-04")

    assert report["previous_totals"]["requests_per_day"] == 1
    assert report["changes"]["requests_per_day"] == -0.5


def test_partial_week_is_averaged_over_its_own_days(manager_client):
    saturday = "2026-06-06"
    create_requests(f"{saturday} 07:00", f"{saturday} 08:00", f"{saturday} 09:00")

    report = get_report(manager_client, saturday, "2026-08-31")

    assert report["bucket_size"] == "week"
    assert report["series"][0]["requests_per_day"] == 1.5
