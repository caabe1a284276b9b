from datetime import date
from uuid import UUID

from django.db import transaction

from siteway.core.errors import RuleViolationError
from siteway.core.jobs import enqueue_on_commit
from siteway.trip_suggestions.constants import MAX_RUN_REQUEST_COUNT
from siteway.trip_suggestions.models import SuggestionRun
from siteway.trip_suggestions.selectors.problems import list_run_requests
from siteway.trip_suggestions.tasks import solve_suggestion_run


@transaction.atomic
def start_run(
    *, record_id: UUID, hub_id: UUID, start_hour: int, end_hour: int, search: str, pickup_date: date | None = None
) -> None:
    run = SuggestionRun(
        id=record_id, hub_id=hub_id, pickup_date=pickup_date, start_hour=start_hour, end_hour=end_hour, search=search
    )
    run.request_count = list_run_requests(run).count()
    if run.request_count > MAX_RUN_REQUEST_COUNT:
        message = f"Up to {MAX_RUN_REQUEST_COUNT:,} requests can be pooled at once. Choose a shorter time window."
        raise RuleViolationError("request_count_exceeded", message)
    run.save()
    enqueue_on_commit(solve_suggestion_run, str(run.id))
