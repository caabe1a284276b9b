"""Creates trips from the suggestions that a planner chose."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from siteway.core.company_time import format_time
from siteway.core.errors import ConflictError, RuleViolationError
from siteway.core.idempotency import create_idempotently
from siteway.trip_suggestions.models import SuggestionRun, TripSuggestion
from siteway.trip_suggestions.services.events import publish_suggestions_change
from siteway.trips.models import Trip
from siteway.trips.plans import PlannedStop
from siteway.trips.services.planning import create_trip


def accept_suggestions(*, run_id: UUID, hub_id: UUID, suggestion_ids: Collection[UUID]) -> None:
    """Create each suggestion in its own transaction, because a shared one would break the order of row locks."""
    run = get_object_or_404(SuggestionRun, id=run_id, hub_id=hub_id)
    suggestions = run.suggestions.filter(id__in=suggestion_ids).order_by("planned_start_at")
    ordered_ids = list(suggestions.values_list("id", flat=True))
    if len(ordered_ids) < len(set(suggestion_ids)):
        message = "One of these trips is not among the suggestions. Suggest trips again."
        raise RuleViolationError("suggestion_unavailable", message, field="suggestion_ids")
    for suggestion_id in ordered_ids:
        accept_suggestion(suggestion_id=suggestion_id, hub_id=hub_id)
    publish_suggestions_change(hub_id)


@transaction.atomic
def accept_suggestion(*, suggestion_id: UUID, hub_id: UUID) -> None:
    """Create the trip unless it exists, or store why it was refused."""
    suggestion = get_object_or_404(TripSuggestion.objects.select_for_update(no_key=True), id=suggestion_id)
    if Trip.objects.filter(id=suggestion.id).exists():
        return
    try:
        validate_start_not_passed(suggestion)
        # As in POST /trips, the idempotency key keeps any other record from taking the trip's id.
        create_idempotently(
            model=Trip,
            record_id=suggestion.id,
            content={"run_id": suggestion.run_id},
            create=lambda: create_suggested_trip(suggestion, hub_id=hub_id),
        )
    except (RuleViolationError, ConflictError) as error:
        suggestion.refusal_message = error.message
        suggestion.save(update_fields=["refusal_message"])


def create_suggested_trip(suggestion: TripSuggestion, *, hub_id: UUID) -> None:
    create_trip(
        record_id=suggestion.id,
        hub_id=hub_id,
        request_ids=set(suggestion.commute_requests.values_list("id", flat=True)),
        vehicle_id=suggestion.vehicle_id,
        driver_id=suggestion.driver_id,
        stops=[
            PlannedStop(location_id=stop.location_id, planned_at=stop.planned_at) for stop in suggestion.stops.all()
        ],
    )


def validate_start_not_passed(suggestion: TripSuggestion) -> None:
    if suggestion.planned_start_at < timezone.now():
        message = f"The first pickup, at {format_time(suggestion.planned_start_at)}, has passed. Suggest trips again."
        raise RuleViolationError("suggestion_expired", message)
