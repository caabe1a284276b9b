import subprocess
import sys
from datetime import timedelta
from unittest.mock import Mock

import pytest

from siteway.core.topics import Topic
from siteway.trip_suggestions.constants import ENQUEUE_RETRY_DELAY, PROGRESS_TIMEOUT, RUN_RETENTION
from siteway.trip_suggestions.models import SuggestionRun, SuggestionRunStatus, TripSuggestion
from siteway.trip_suggestions.pooling import batches
from siteway.trip_suggestions.selectors.problems import load_problem
from siteway.trip_suggestions.services.results import complete_run
from siteway.trip_suggestions.tasks import solve_suggestion_run, sweep_suggestion_runs
from siteway.trip_suggestions.tests.calls import create_suggested_trips, suggest_trips
from siteway.trip_suggestions.tests.problems import solve_problem
from siteway.trips.models import Trip

SECOND = timedelta(seconds=1)


@pytest.fixture
def queued_run(hub, create_request):
    """A run whose Celery message has not arrived."""
    create_request(9)
    return SuggestionRun.objects.create(hub=hub, start_hour=0, end_hour=24, request_count=1)


def test_repeated_message_stores_the_result_once(queued_run):
    solve_suggestion_run(str(queued_run.id))

    solve_suggestion_run(str(queued_run.id))

    assert TripSuggestion.objects.count() == 1


def test_changes_of_a_run_are_published_to_the_hubs_planners(queued_run, planner_client, published_events):
    solve_suggestion_run(str(queued_run.id))

    assert published_events[-1] == (planner_client.user.id, {"type": "changed", "topics": [Topic.SUGGESTIONS]})


def test_solver_error_fails_the_run(queued_run, monkeypatch):
    monkeypatch.setattr(batches, "solve_routes", Mock(side_effect=MemoryError))

    with pytest.raises(MemoryError):
        solve_suggestion_run(str(queued_run.id))

    assert SuggestionRun.objects.get().status == SuggestionRunStatus.FAILED


def test_result_is_discarded_if_the_run_timed_out_meanwhile(queued_run):
    problem = load_problem(queued_run)
    SuggestionRun.objects.update(status=SuggestionRunStatus.FAILED)

    complete_run(queued_run, problem, solve_problem(problem))

    assert not TripSuggestion.objects.exists()


@pytest.mark.parametrize(
    ("status", "idle_duration", "expected_status"),
    [
        ("queued", ENQUEUE_RETRY_DELAY, "queued"),
        ("queued", ENQUEUE_RETRY_DELAY + SECOND, "completed"),
        ("queued", PROGRESS_TIMEOUT + SECOND, "failed"),
        ("solving", PROGRESS_TIMEOUT, "solving"),
        ("solving", PROGRESS_TIMEOUT + SECOND, "failed"),
        ("completed", RUN_RETENTION, "completed"),
    ],
)
@pytest.mark.usefixtures("queued_run")
def test_sweep_handles_a_run_by_its_status_and_idle_duration(time_machine, status, idle_duration, expected_status):
    SuggestionRun.objects.update(status=status)
    time_machine.shift(idle_duration)

    sweep_suggestion_runs()

    assert SuggestionRun.objects.get().status == expected_status


def test_sweep_deletes_an_old_run_and_keeps_its_trips(planner_client, create_request, time_machine):
    create_request(9)
    run = suggest_trips(planner_client)
    create_suggested_trips(planner_client, run, run["suggestions"])
    time_machine.shift(RUN_RETENTION + SECOND)

    sweep_suggestion_runs()

    assert (SuggestionRun.objects.count(), Trip.objects.count()) == (0, 1)


def test_http_worker_does_not_import_the_solver(settings):
    script = "import sys, config.wsgi, config.urls; print('vroom' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=settings.BASE_DIR, text=True)

    assert output.strip() == "False"
