"""Every service locks rows in one order: the trip, its requests by id, the vehicle, the driver.

The trip's lock also covers its stops and passengers.
"""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from siteway.commute_requests.services import lock_requests
from siteway.core.errors import RuleViolationError
from siteway.trips.models import Trip, TripPassenger, TripStatus

ERROR_BY_STATUS: dict[str, tuple[str, str]] = {
    TripStatus.ASSIGNED: ("trip_not_started", "has not started yet"),
    TripStatus.IN_PROGRESS: ("trip_already_started", "has already started"),
    TripStatus.CLOSED: ("trip_closed", "is already closed"),
    TripStatus.CANCELLED: ("trip_cancelled", "was cancelled"),
}


def lock_trip(trip_id: UUID, *, scope: QuerySet[Trip]) -> Trip:
    # No select_related: a join would lose the row if a concurrent reassignment commits during the wait.
    return get_object_or_404(scope.select_for_update(no_key=True), id=trip_id)


def lock_current_passengers(trip: Trip) -> list[TripPassenger]:
    """Return the current passengers of the locked `trip`, with their requests locked."""
    passengers = list(trip.passengers.filter(is_current=True).select_related("pickup_stop"))
    commute_requests = lock_requests([passenger.commute_request_id for passenger in passengers])
    request_by_id = {commute_request.id: commute_request for commute_request in commute_requests}
    for passenger in passengers:
        passenger.commute_request = request_by_id[passenger.commute_request_id]
    return passengers


def build_status_error(trip: Trip) -> RuleViolationError:
    code, predicate = ERROR_BY_STATUS[trip.status]
    return RuleViolationError(code, f"Trip {trip.reference} {predicate}.")


def validate_trip_status(trip: Trip, *, expected_status: TripStatus) -> None:
    if trip.status != expected_status:
        raise build_status_error(trip)


def validate_trip_accepts_driver_actions(trip: Trip) -> None:
    """An offline driver cannot know that a planner closed the trip, so those actions are still stored."""
    if not trip.is_closed_by_planner:
        validate_trip_status(trip, expected_status=TripStatus.IN_PROGRESS)
