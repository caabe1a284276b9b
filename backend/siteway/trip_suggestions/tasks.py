from celery import shared_task
from django.utils import timezone

from siteway.core.jobs import enqueue_on_commit
from siteway.trip_suggestions.constants import ENQUEUE_RETRY_DELAY, PROGRESS_TIMEOUT, RUN_RETENTION
from siteway.trip_suggestions.models import SuggestionRun, SuggestionRunStatus
from siteway.trip_suggestions.selectors.problems import load_problem
from siteway.trip_suggestions.services.results import complete_run, update_run


@shared_task
def solve_suggestion_run(run_id: str) -> None:
    """Solve a queued run. A repeated message finds it claimed and does nothing."""
    # HTTP workers import this module to enqueue the task, and must not load the solver's 70 MB.
    from siteway.trip_suggestions.pooling.batches import pool_requests

    run = SuggestionRun.objects.filter(id=run_id).first()
    if run is None:
        return
    if not update_run(run, expected_status=SuggestionRunStatus.QUEUED, status=SuggestionRunStatus.SOLVING):
        return

    def report_progress(finished_ratio: float) -> None:
        update_run(run, expected_status=SuggestionRunStatus.SOLVING, progress_percent=int(100 * finished_ratio))

    try:
        problem = load_problem(run)
        complete_run(run, problem, pool_requests(problem, report_progress))
    except Exception:
        update_run(run, expected_status=SuggestionRunStatus.SOLVING, status=SuggestionRunStatus.FAILED)
        raise


@shared_task
def sweep_suggestion_runs() -> None:
    """Delete old runs, fail those that make no progress, and enqueue those whose message was lost."""
    now = timezone.now()
    SuggestionRun.objects.filter(created_at__lt=now - RUN_RETENTION).delete()
    for run in SuggestionRun.objects.filter(status__in=[SuggestionRunStatus.QUEUED, SuggestionRunStatus.SOLVING]):
        idle_duration = now - run.updated_at
        if idle_duration > PROGRESS_TIMEOUT:
            update_run(run, expected_status=run.status, status=SuggestionRunStatus.FAILED)
        elif run.status == SuggestionRunStatus.QUEUED and idle_duration > ENQUEUE_RETRY_DELAY:
            enqueue_on_commit(solve_suggestion_run, str(run.id))
