from uuid import UUID

from django.db.models import Case, Exists, OuterRef, QuerySet, Value, When

from siteway.fleet.models import NORMALIZED_PLATE, Reservation, Vehicle, VehicleStatus, normalize_plate

VEHICLE_STATUS = Case(
    When(is_out_of_service=True, then=Value(VehicleStatus.OUT_OF_SERVICE)),
    When(Exists(Reservation.objects.filter(vehicle=OuterRef("id"), is_running=True)), then=Value(VehicleStatus.IN_USE)),
    default=Value(VehicleStatus.AVAILABLE),
)


def list_vehicles(
    *,
    search: str = "",
    hub_id: UUID | None = None,
    vehicle_type: str | None = None,
    status: str | None = None,
    is_active: bool | None = None,
) -> QuerySet[Vehicle]:
    """List vehicles with their derived `status`."""
    vehicles = Vehicle.objects.select_related("hub").annotate(status=VEHICLE_STATUS)
    if search:
        vehicles = vehicles.alias(normalized_plate=NORMALIZED_PLATE).filter(
            normalized_plate__contains=normalize_plate(search)
        )
    if hub_id:
        vehicles = vehicles.filter(hub_id=hub_id)
    if vehicle_type:
        vehicles = vehicles.filter(type=vehicle_type)
    if status:
        vehicles = vehicles.filter(status=status)
    if is_active is not None:
        vehicles = vehicles.filter(is_active=is_active)
    return vehicles.order_by("plate")
