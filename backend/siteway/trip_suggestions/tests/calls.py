from datetime import date, timedelta

from siteway.core.company_time import get_day_start

RUNS_PATH = "/api/v1/suggestion-runs"
TODAY = date(2030, 3, 4)


def get_local_time(hour):
    return get_day_start(TODAY) + timedelta(hours=hour)


def suggest_trips(client, **filters):
    """Start a run, which the eager Celery setting solves at once, and return its body."""
    response = client.post(RUNS_PATH, filters)
    assert response.status_code == 201, response.content
    return client.get(f"{RUNS_PATH}/{response.json()['id']}").json()


def create_suggested_trips(client, run, suggestions):
    suggestion_ids = [suggestion["id"] for suggestion in suggestions]
    return client.post(f"{RUNS_PATH}/{run['id']}/trips", {"suggestion_ids": suggestion_ids})
