"""Loads what pooling needs from the database."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from siteway.accounts.models import User
from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.selectors import list_queue
from siteway.core.roles import Role
from siteway.fleet.models import Reservation, Vehicle, VehicleType
from siteway.journeys.models import Segment
from siteway.locations.models import Location
from siteway.tracking.selectors import load_travel_speeds
from siteway.trip_suggestions.constants import PREPARATION_TIME
from siteway.trip_suggestions.models import SuggestionRun
from siteway.trip_suggestions.pooling.problem import BusyPeriod, PoolingProblem
from siteway.trips.models import TripStop

# Work that is further than this from every pickup says nothing about where a vehicle will be.
RESERVATION_HORIZON = timedelta(hours=24)
# A trip or journey that is still running after its reservation ended is expected to take this much longer.
OVERDUE_ALLOWANCE = timedelta(minutes=30)


def list_run_requests(run: SuggestionRun) -> QuerySet[CommuteRequest]:
    return list_queue(
        hub_id=run.hub_id,
        pickup_date=run.pickup_date,
        start_hour=run.start_hour,
        end_hour=run.end_hour,
        search=run.search,
    )


def load_routes(reservation_ids: Collection[UUID]) -> dict[UUID, list[Location]]:
    """Map each reservation's id to the locations of its trip or journey, in order."""
    route_by_id = defaultdict(list)
    stops = TripStop.objects.filter(trip_id__in=reservation_ids).select_related("location")
    for stop in stops.order_by("sequence"):
        route_by_id[stop.trip_id].append(stop.location)
    segments = Segment.objects.filter(journey_id__in=reservation_ids).select_related("origin", "destination")
    for segment in segments.order_by("sequence"):
        route_by_id[segment.journey_id] += [segment.origin, segment.destination]
    return route_by_id


def load_busy_periods(
    commute_requests: Sequence[CommuteRequest], vehicles: Sequence[Vehicle], drivers: Sequence[User]
) -> dict[UUID, list[BusyPeriod]]:
    if not commute_requests:
        return {}
    pickup_times = [commute_request.pickup_at for commute_request in commute_requests]
    reservations = Reservation.objects.filter(
        Q(vehicle__in=vehicles) | Q(driver__in=drivers),
        Q(ends_at__gt=min(pickup_times) - RESERVATION_HORIZON) | Q(is_running=True),
        starts_at__lt=max(pickup_times) + RESERVATION_HORIZON,
    )
    route_by_id = load_routes([reservation.id for reservation in reservations])
    now = timezone.now()
    periods_by_id = defaultdict(list)
    for reservation in reservations:
        route = route_by_id.get(reservation.id)
        if route is None:
            # The trip was cancelled between the two queries.
            continue
        starts_at, ends_at = reservation.starts_at, reservation.ends_at
        if reservation.is_running:
            # Running work may have started early or be overdue.
            starts_at = min(starts_at, now)
            ends_at = now + OVERDUE_ALLOWANCE if ends_at < now else ends_at
        period = BusyPeriod(starts_at=starts_at, ends_at=ends_at, start_location=route[0], end_location=route[-1])
        periods_by_id[reservation.vehicle_id].append(period)
        periods_by_id[reservation.driver_id].append(period)
    return periods_by_id


def load_problem(run: SuggestionRun) -> PoolingProblem:
    """Load the run's queue, and the hub's own drivers and passenger vehicles."""
    commute_requests = list(list_run_requests(run))
    usable_vehicles = Vehicle.objects.filter(hub_id=run.hub_id, is_active=True, is_out_of_service=False)
    vehicles = list(usable_vehicles.exclude(type=VehicleType.TRUCK).order_by("plate"))
    active_drivers = User.objects.filter(hub_id=run.hub_id, is_active=True, roles__contains=[Role.DRIVER])
    drivers = list(active_drivers.order_by("name", "id"))
    return PoolingProblem(
        commute_requests=commute_requests,
        vehicles=vehicles,
        drivers=drivers,
        busy_periods_by_id=load_busy_periods(commute_requests, vehicles, drivers),
        speeds=load_travel_speeds(list(Location.objects.values_list("id", flat=True))),
        starts_at=timezone.now() + PREPARATION_TIME,
    )
