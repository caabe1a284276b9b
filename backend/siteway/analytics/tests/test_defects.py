from siteway.analytics.tests.helpers import get_report, get_series, parametrize_day_lengths, parse_local_time
from siteway.inspections.tests.factories import DefectFactory


def create_defect(opened_time, closed_time=None, **values):
    closed_at = parse_local_time(closed_time) if closed_time else None
    return DefectFactory(opened_at=parse_local_time(opened_time), closed_at=closed_at, **values)


def test_defects_are_counted_as_they_stood_at_end_of_each_day(manager_client):
    create_defect("2025-01-01 09:00")
    create_defect("2025-01-01 09:00", "2025-02-01 09:00")
    create_defect("2026-06-01 09:00", "2026-06-02 09:00")
    create_defect("2026-06-02 09:00", "2026-06-02 15:00")
    create_defect("2026-06-03 09:00", "2026-06-20 09:00")
    create_defect("2026-06-04 09:00")

    report = get_report(manager_client, "2026-06-01", "2026-06-03")

    assert get_series(report, "open_defect_count") == [2, 1, 2]
    assert report["totals"]["open_defect_count"] == 2


def test_critical_count_is_part_of_open_count(manager_client):
    create_defect("2026-06-01 09:00")
    create_defect("2026-06-01 09:00", is_critical=True)
    create_defect("2026-06-01 09:00", "2026-06-01 15:00", is_critical=True)

    totals = get_report(manager_client, "2026-06-01", "2026-06-01")["totals"]

    assert (totals["open_defect_count"], totals["critical_defect_count"]) == (2, 1)


def test_change_in_defects_compares_end_of_range_with_its_start(manager_client):
    create_defect("2026-05-01 09:00", "2026-06-02 09:00")
    create_defect("2026-05-31 09:00", "2026-06-02 09:00")
    create_defect("2026-06-03 09:00")

    report = get_report(manager_client, "2026-06-01", "2026-06-03")

    assert report["changes"]["open_defect_count"] == -1


@parametrize_day_lengths
def test_defect_opens_and_closes_on_local_date(manager_client, previous_day, day, next_day):
    create_defect(f"{day} 00:00", f"{day} 23:59")
    create_defect(f"{day} 23:59", f"{next_day} 00:00")

    report = get_report(manager_client, previous_day, next_day)

    assert get_series(report, "open_defect_count") == [0, 1, 0]


def test_future_day_has_no_defect_data(manager_client):
    create_defect("2026-11-10 09:00")

    report = get_report(manager_client, "2026-11-09", "2026-11-11")

    assert get_series(report, "open_defect_count") == [0, 1, None]
    assert report["totals"]["open_defect_count"] == 1


def test_defect_belongs_to_hub_of_its_vehicle(manager_client, hub):
    create_defect("2026-06-01 09:00", vehicle__hub=hub)
    create_defect("2026-06-01 09:00")

    report = get_report(manager_client, "2026-06-01", "2026-06-01", hub_id=hub.id)

    assert report["totals"]["open_defect_count"] == 1
