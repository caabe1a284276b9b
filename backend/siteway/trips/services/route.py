"""Keeps the stops of a started trip in step with its position and its passengers. The caller locks the trip."""

from collections.abc import Collection, Sequence
from datetime import datetime

from siteway.tracking.geometry import Point
from siteway.tracking.selectors import load_travel_speeds
from siteway.tracking.travel_times import RouteStop, estimate_stop_arrivals
from siteway.trips.models import ABSENT_OUTCOMES, LatestPosition, PassengerOutcome, Trip, TripPassenger, TripStop
from siteway.trips.progress import find_last_reached_stop, list_remaining_stops


def refresh_route(trip: Trip) -> None:
    """Update the skipped stops and the ETAs after an arrival, an outcome or a cancellation."""
    stops = list(trip.stops.select_related("location"))
    passengers = list(trip.passengers.all())
    for stop in stops:
        is_served = stop.arrived_at is not None and not stop.is_skipped
        stop.is_skipped = not is_served and has_only_absent_passengers(stop, passengers)
    waiting_stop_ids = {item.pickup_stop_id for item in passengers if item.outcome == PassengerOutcome.PENDING}
    save_estimates(trip, stops, waiting_stop_ids)


def has_only_absent_passengers(stop: TripStop, passengers: Sequence[TripPassenger]) -> bool:
    """False for a stop that the planner added without any passenger."""
    outcomes = [item.outcome for item in passengers if stop.id in (item.pickup_stop_id, item.dropoff_stop_id)]
    return bool(outcomes) and all(outcome in ABSENT_OUTCOMES for outcome in outcomes)


def save_estimates(trip: Trip, stops: Sequence[TripStop], waiting_stop_ids: Collection[int]) -> None:
    """Set the ETAs of `stops` and save them. A passenger is still to board at each of `waiting_stop_ids`."""
    arrival_by_stop = estimate_arrivals(trip.position, stops, waiting_stop_ids) if trip.position else {}
    for stop in stops:
        stop.estimated_arrival_at = arrival_by_stop.get(stop)
    # Each position upload runs this, and an upsert compiles several times faster than bulk_update's CASE.
    TripStop.objects.bulk_create(
        stops, update_conflicts=True, unique_fields=["id"], update_fields=["estimated_arrival_at", "is_skipped"]
    )


def estimate_arrivals(
    position: LatestPosition, stops: Sequence[TripStop], waiting_stop_ids: Collection[int]
) -> dict[TripStop, datetime]:
    def build_route_stop(stop: TripStop) -> RouteStop:
        planned_pickup_at = stop.planned_at if stop.id in waiting_stop_ids else None
        return RouteStop(location=stop.location, planned_pickup_at=planned_pickup_at)

    last_reached_stop = find_last_reached_stop(stops)
    remaining_stops = list_remaining_stops(stops)
    point: Point = position
    recorded_at = position.recorded_at
    # An arrival is more recent than the last sample when the phone has no GPS fix.
    if last_reached_stop and last_reached_stop.arrived_at and last_reached_stop.arrived_at > recorded_at:
        point, recorded_at = last_reached_stop.location, last_reached_stop.arrived_at
    arrival_times = estimate_stop_arrivals(
        position=point,
        recorded_at=recorded_at,
        last_reached_stop=build_route_stop(last_reached_stop) if last_reached_stop else None,
        remaining_stops=[build_route_stop(stop) for stop in remaining_stops],
        speeds=load_travel_speeds({stop.location_id for stop in stops}),
    )
    return dict(zip(remaining_stops, arrival_times, strict=True))
