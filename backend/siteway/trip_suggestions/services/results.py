"""Stores a run's progress and its result."""

from collections.abc import Sequence
from itertools import pairwise
from typing import Any

from django.db import transaction
from django.utils import timezone

from siteway.tracking.geometry import compute_distance_km
from siteway.trip_suggestions.models import (
    SuggestedStop,
    SuggestionRun,
    SuggestionRunStatus,
    TripSuggestion,
    UnplacedRequest,
)
from siteway.trip_suggestions.pooling.problem import PooledTrip, PoolingProblem
from siteway.trip_suggestions.pooling.unplaced import find_unplaced_reasons
from siteway.trip_suggestions.services.events import publish_suggestions_change
from siteway.trips.plans import count_passengers


def update_run(run: SuggestionRun, *, expected_status: str, **changes: Any) -> bool:
    """Apply `changes` only if the stored status is still `expected_status`. Return whether they were applied."""
    matching_runs = SuggestionRun.objects.filter(id=run.id, status=expected_status)
    is_updated = matching_runs.update(updated_at=timezone.now(), **changes) > 0
    if is_updated:
        publish_suggestions_change(run.hub_id)
    return is_updated


def compute_distance_change_percent(trips: Sequence[PooledTrip]) -> int | None:
    pooled_distance_km = sum(
        compute_distance_km(origin.location, destination.location)
        for trip in trips
        for origin, destination in pairwise(trip.stops)
    )
    direct_distance_km = sum(
        compute_distance_km(commute_request.pickup_location, commute_request.dropoff_location)
        for trip in trips
        for commute_request in trip.commute_requests
    )
    return round(100 * (pooled_distance_km / direct_distance_km - 1)) if direct_distance_km else None


def store_suggestion(run: SuggestionRun, trip: PooledTrip) -> None:
    suggestion = TripSuggestion.objects.create(
        run=run,
        vehicle=trip.vehicle,
        driver=trip.driver,
        passenger_count=count_passengers(trip.commute_requests),
        planned_start_at=trip.stops[0].planned_at,
        planned_end_at=trip.stops[-1].planned_at,
    )
    suggestion.commute_requests.add(*trip.commute_requests)
    SuggestedStop.objects.bulk_create(
        SuggestedStop(suggestion=suggestion, sequence=sequence, location=stop.location, planned_at=stop.planned_at)
        for sequence, stop in enumerate(trip.stops, start=1)
    )


@transaction.atomic
def complete_run(run: SuggestionRun, problem: PoolingProblem, trips: Sequence[PooledTrip]) -> None:
    """Store the result, unless the run already failed on its timeout."""
    is_completed = update_run(
        run,
        expected_status=SuggestionRunStatus.SOLVING,
        status=SuggestionRunStatus.COMPLETED,
        progress_percent=100,
        request_count=len(problem.commute_requests),
        pooled_request_count=sum(len(trip.commute_requests) for trip in trips),
        distance_change_percent=compute_distance_change_percent(trips),
    )
    if not is_completed:
        return
    for trip in trips:
        store_suggestion(run, trip)
    UnplacedRequest.objects.bulk_create(
        UnplacedRequest(run=run, commute_request=commute_request, reason=reason)
        for commute_request, reason in find_unplaced_reasons(problem, trips).items()
    )
