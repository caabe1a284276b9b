from uuid import UUID

from django.db.models import Case, F, OuterRef, Prefetch, Q, QuerySet, Subquery, When

from siteway.commute_requests.selectors import list_requests
from siteway.trip_suggestions.models import SuggestedStop, SuggestionRun, TripSuggestion, UnplacedRequest
from siteway.trips.models import Trip


def list_runs_with_results(hub_id: UUID) -> QuerySet[SuggestionRun]:
    is_refused = Q(trip_reference__isnull=True) & ~Q(refusal_message="")
    suggestions = (
        TripSuggestion.objects.select_related("vehicle", "driver")
        .annotate(trip_reference=Subquery(Trip.objects.filter(id=OuterRef("id")).values("reference")))
        .annotate(current_refusal_message=Case(When(is_refused, then=F("refusal_message"))))
        .order_by("planned_start_at", "vehicle__plate")
    )
    return SuggestionRun.objects.filter(hub_id=hub_id).prefetch_related(
        Prefetch("suggestions", suggestions),
        Prefetch("suggestions__stops", SuggestedStop.objects.select_related("location")),
        Prefetch("suggestions__commute_requests", list_requests().order_by("pickup_at", "id")),
        Prefetch("unplaced_requests", UnplacedRequest.objects.order_by("commute_request__pickup_at", "id")),
        Prefetch("unplaced_requests__commute_request", list_requests()),
    )
