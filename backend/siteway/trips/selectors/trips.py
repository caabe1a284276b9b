from datetime import date
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Prefetch, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404
from django.utils import timezone

from siteway.accounts.models import User
from siteway.commute_requests.selectors import is_hub_planner
from siteway.core.company_time import get_day_end, get_day_start
from siteway.core.roles import Role
from siteway.fleet.selectors import list_vehicles
from siteway.locations.selectors import list_locations
from siteway.trips.constants import REFERENCE_PREFIX, START_WINDOW
from siteway.trips.models import OPEN_TRIP_STATUSES, PassengerOutcome, Trip, TripPassenger, TripStatus, TripStop

PASSENGER_COUNT = Coalesce(
    Subquery(
        TripPassenger.objects.filter(trip=OuterRef("id"))
        .exclude(outcome=PassengerOutcome.CANCELLED)
        .values("trip")
        .annotate(total=Sum("commute_request__passenger_count"))
        .values("total")
    ),
    0,
)


def is_trip_driver(user: User, trip: Trip) -> bool:
    return user.has_role(Role.DRIVER) and trip.driver_id == user.id


def can_see_trip(user: User, trip: Trip) -> bool:
    return is_trip_driver(user, trip) or is_hub_planner(user, trip.hub_id)


def list_visible_trips(user: User) -> QuerySet[Trip]:
    """The filter equivalent of can_see_trip."""
    scope = Q(id__in=[])
    if user.has_role(Role.DRIVER):
        scope |= Q(driver=user)
    if user.has_role(Role.PLANNER):
        scope |= Q(hub_id=user.hub_id)
    return Trip.objects.filter(scope)


def prefetch_summaries(trips: QuerySet[Trip]) -> QuerySet[Trip]:
    return (
        trips.select_related("vehicle", "driver", "closed_by", "score_breakdown")
        .annotate(passenger_count=PASSENGER_COUNT)
        .prefetch_related(Prefetch("stops", TripStop.objects.select_related("location")))
    )


def prefetch_details(trips: QuerySet[Trip]) -> QuerySet[Trip]:
    passengers = TripPassenger.objects.select_related("commute_request__requestor").annotate(
        pickup_stop_sequence=F("pickup_stop__sequence"), dropoff_stop_sequence=F("dropoff_stop__sequence")
    )
    return prefetch_summaries(trips).prefetch_related(Prefetch("passengers", passengers))


def get_trip_detail(*, trip_id: UUID, user: User) -> Trip:
    return get_object_or_404(prefetch_details(list_visible_trips(user)), id=trip_id)


def list_hub_trips(
    *, hub_id: UUID, status: str | None = None, start_date: date | None = None, search: str = ""
) -> QuerySet[Trip]:
    """Open trips and the trips of one date are listed earliest first, and any other selection latest first."""
    trips = Trip.objects.filter(hub_id=hub_id)
    if status:
        trips = trips.filter(status=status)
    if start_date:
        trips = trips.filter(
            planned_start_at__gte=get_day_start(start_date), planned_start_at__lt=get_day_end(start_date)
        )
    if search:
        trips = trips.filter(build_search_filter(search))
    is_ascending = start_date is not None or status in OPEN_TRIP_STATUSES
    return prefetch_summaries(trips).order_by("planned_start_at" if is_ascending else "-planned_start_at", "id")


def build_search_filter(search: str) -> Q:
    """Match a whole reference, with or without its prefix, or a part of a plate, a driver's name or a stop's name.

    The small tables are searched first, so that the trips are filtered by indexed ids and not by text.
    """
    reference_number = search.upper().removeprefix(REFERENCE_PREFIX).lstrip("- ")
    vehicle_ids = list(list_vehicles(search=search).values_list("id", flat=True))
    drivers = User.objects.filter(roles__contains=[Role.DRIVER], name__icontains=search)
    search_filter = (
        Q(reference=f"{REFERENCE_PREFIX}-{reference_number}")
        | Q(vehicle_id__in=vehicle_ids)
        | Q(driver_id__in=list(drivers.values_list("id", flat=True)))
    )
    if location_ids := list(list_locations(search=search).values_list("id", flat=True)):
        search_filter |= Q(Exists(TripStop.objects.filter(trip=OuterRef("id"), location_id__in=location_ids)))
    return search_filter


def list_today_trips(driver: User) -> QuerySet[Trip]:
    """List the driver's unfinished trips, those of today and of the next 12 hours, and those closed today."""
    today = timezone.localdate()
    horizon_at = max(get_day_end(today), timezone.now() + START_WINDOW)
    trips = driver.trips.filter(
        Q(status=TripStatus.IN_PROGRESS)
        | Q(status=TripStatus.ASSIGNED, planned_start_at__lt=horizon_at)
        | Q(status=TripStatus.CLOSED, closed_at__gte=get_day_start(today))
    )
    return prefetch_details(trips).order_by("planned_start_at", "id")
