from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from siteway.accounts.models import User
from siteway.core.roles import Role
from siteway.fleet.models import Reservation, ReservationKind, Vehicle
from siteway.locations.models import Hub, Location
from siteway.notifications.audiences import select_role

MAX_LISTED_RESERVATION_COUNT = 20


def summarize_planned_work(reservations: QuerySet[Reservation]) -> dict[str, Any]:
    counts = reservations.aggregate(
        trip_count=Count("id", filter=Q(kind=ReservationKind.TRIP)),
        journey_count=Count("id", filter=Q(kind=ReservationKind.JOURNEY)),
    )
    items = reservations.select_related("hub", "vehicle", "driver").order_by("starts_at")
    return {**counts, "items": items[:MAX_LISTED_RESERVATION_COUNT]}


def summarize_setup(*, hub_id: UUID | None = None) -> dict[str, int]:
    """Count the active records of the company, or those of one hub."""
    scope = Q(is_active=True, hub_id=hub_id) if hub_id else Q(is_active=True)
    return {
        "hub_count": Hub.objects.filter(is_active=True).count(),
        "location_count": Location.objects.filter(scope).count(),
        **Vehicle.objects.filter(scope).aggregate(
            vehicle_count=Count("id"), out_of_service_count=Count("id", filter=Q(is_out_of_service=True))
        ),
        # Separate counts each read an index, whereas one aggregate would read the whole table.
        "user_count": User.objects.filter(scope).count(),
        "planner_count": User.objects.filter(scope, select_role(Role.PLANNER)).count(),
        "driver_count": User.objects.filter(scope, select_role(Role.DRIVER)).count(),
    }
