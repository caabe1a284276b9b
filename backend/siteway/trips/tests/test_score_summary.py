from siteway.commute_requests.tests.clock import get_time
from siteway.trips.tests.factories import TripFactory


def create_scores(driver, scores_by_day_offset, **fields):
    for day_offset, scores in scores_by_day_offset.items():
        planned_start_at = get_time(day_offset * 24 * 60 - 8 * 60)
        for score in scores:
            TripFactory(is_closed=True, driver=driver, planned_start_at=planned_start_at, score=score, **fields)


def get_summary(driver_client):
    return driver_client.get("/api/v1/trips/scores/summary").json()


def test_average_covers_own_trips_of_last_30_days(driver_client):
    create_scores(driver_client.user, {0: [100], -29: [85], -30: [10]})
    TripFactory(is_closed=True, score=10)

    summary = get_summary(driver_client)

    assert (summary["average_score"], summary["trip_count"]) == (93, 2)


def test_change_compares_with_preceding_30_days(driver_client):
    create_scores(driver_client.user, {0: [93], -30: [90], -59: [92], -60: [10]})

    assert get_summary(driver_client)["average_score_change"] == 2


def test_series_has_average_of_each_company_day_with_trips(driver_client):
    create_scores(driver_client.user, {0: [100, 80], -2: [94]})

    assert get_summary(driver_client)["series"] == [
        {"date": "2027-03-08", "average_score": 94, "trip_count": 1},
        {"date": "2027-03-10", "average_score": 90, "trip_count": 2},
    ]


def test_driver_without_trips_has_no_average(driver_client):
    summary = get_summary(driver_client)

    assert (summary["average_score"], summary["average_score_change"], summary["series"]) == (None, None, [])


def test_planner_sees_driver_average_of_own_hub_only(planner_client, driver_client, hub):
    create_scores(driver_client.user, {0: [100, 94]}, hub=hub)
    create_scores(driver_client.user, {0: [10]})

    assert planner_client.get(f"/api/v1/drivers/{driver_client.user.id}/score").json() == {"average_score": 97}
