from datetime import date, timedelta
from uuid import UUID

from django.db.models import F, OuterRef, Prefetch, Q, QuerySet, Subquery, Sum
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

# A search by name that has no date stops this far back, which bounds the cost of one without matches.
NAME_SEARCH_PERIOD = timedelta(days=30)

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
        .annotate(passenger_count=PASSENGER_COUNT)  # type: ignore[no-redef]  # Trip declares only its type.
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
        trips = search_trips(trips, search, has_date_filter=start_date is not None)
    is_ascending = start_date is not None or status in OPEN_TRIP_STATUSES
    return prefetch_summaries(trips).order_by("planned_start_at" if is_ascending else "-planned_start_at", "id")


def search_trips(trips: QuerySet[Trip], search: str, *, has_date_filter: bool) -> QuerySet[Trip]:
    """Match a whole reference, with or without its prefix, or else a part of a plate, driver's name or stop's name."""
    reference_number = search.upper().removeprefix(REFERENCE_PREFIX).lstrip("- ")
    referenced_trips = trips.filter(reference=f"{REFERENCE_PREFIX}-{reference_number}")
    if referenced_trips.exists():
        return referenced_trips
    if not has_date_filter:
        trips = trips.filter(planned_start_at__gte=timezone.now() - NAME_SEARCH_PERIOD)
    return trips.filter(
        Q(vehicle__in=list_vehicles(search=search).values("id"))
        | Q(driver__in=User.objects.filter(roles__contains=[Role.DRIVER], name__icontains=search))
        | Q(stop_location_ids__overlap=list(list_locations(search=search).values_list("id", flat=True)))
    )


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
