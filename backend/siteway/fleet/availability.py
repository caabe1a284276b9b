"""Lists vehicles and drivers for a period, best choice first. Other work appears only as free or busy."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Case, F, OuterRef, Q, QuerySet, Subquery, Value, When

from siteway.accounts.models import User
from siteway.core.roles import Role
from siteway.fleet.models import Reservation, Vehicle, VehicleType
from siteway.fleet.selectors import list_vehicles


class UnavailableReason(models.TextChoices):
    OUT_OF_SERVICE = "out_of_service"
    BUSY = "busy"
    TOO_FEW_SEATS = "too_few_seats"
    PAYLOAD_TOO_LOW = "payload_too_low"


def build_schedule_annotations(
    *, owner_field: str, starts_at: datetime, ends_at: datetime, excluded_id: UUID | None
) -> dict[str, Any]:
    """Build `busy_until_at` and `free_until_at` for the Reservation foreign key named `owner_field`."""
    reservations = Reservation.objects.filter(**{owner_field: OuterRef("id")})
    if excluded_id:
        reservations = reservations.exclude(id=excluded_id)
    overlapping = reservations.filter(starts_at__lt=ends_at, ends_at__gt=starts_at)
    later = reservations.filter(starts_at__gte=ends_at)
    return {
        "busy_until_at": Subquery(overlapping.order_by("-ends_at").values("ends_at")[:1]),
        "free_until_at": Subquery(later.order_by("starts_at").values("starts_at")[:1]),
    }


def build_rank(hub_id: UUID) -> Case:
    return Case(When(unavailable_reason__isnull=False, then=2), When(hub_id=hub_id, then=0), default=1)


def list_vehicle_options(
    *,
    hub_id: UUID,
    starts_at: datetime,
    ends_at: datetime,
    excluded_id: UUID | None = None,
    passenger_count: int = 0,
    weight_kg: int = 0,
    search: str = "",
    option_id: UUID | None = None,
) -> QuerySet[Vehicle]:
    schedule = build_schedule_annotations(
        owner_field="vehicle", starts_at=starts_at, ends_at=ends_at, excluded_id=excluded_id
    )
    unavailable_reason = Case(
        When(is_out_of_service=True, then=Value(UnavailableReason.OUT_OF_SERVICE)),
        When(busy_until_at__isnull=False, then=Value(UnavailableReason.BUSY)),
        When(seat_count__lt=passenger_count, then=Value(UnavailableReason.TOO_FEW_SEATS)),
        When(payload_kg__lt=weight_kg, then=Value(UnavailableReason.PAYLOAD_TOO_LOW)),
    )
    # Passengers get the smallest vehicle that fits and is not a truck. Cargo gets the smallest truck that fits.
    size_ordering = ["is_truck", "seat_count"] if passenger_count else ["-is_truck", "payload_kg"]
    return (
        list_vehicles(search=search, is_active=True)
        .filter(Q(id=option_id) if option_id else Q())
        .annotate(**schedule)
        .annotate(unavailable_reason=unavailable_reason, rank=build_rank(hub_id))
        .alias(is_truck=Q(type=VehicleType.TRUCK))
        .order_by("rank", *size_ordering, "plate")
    )


def list_driver_options(
    *,
    hub_id: UUID,
    starts_at: datetime,
    ends_at: datetime,
    excluded_id: UUID | None = None,
    search: str = "",
    option_id: UUID | None = None,
) -> QuerySet[User]:
    schedule = build_schedule_annotations(
        owner_field="driver", starts_at=starts_at, ends_at=ends_at, excluded_id=excluded_id
    )
    unavailable_reason = Case(When(busy_until_at__isnull=False, then=Value(UnavailableReason.BUSY)))
    return (
        User.objects.filter(roles__contains=[Role.DRIVER], is_active=True, name__icontains=search)
        .filter(Q(id=option_id) if option_id else Q())
        .annotate(**schedule)
        .annotate(hub_name=F("hub__name"), unavailable_reason=unavailable_reason, rank=build_rank(hub_id))
        .order_by("rank", "name", "id")
    )
