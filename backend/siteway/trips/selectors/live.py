"""Reads a trip's live state in one query, because every passenger's app polls it."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.http import Http404

from siteway.accounts.models import User
from siteway.core.roles import Role
from siteway.locations.models import Location
from siteway.trips.live import LiveState, PassengerState, build_live_state
from siteway.trips.models import Trip, TripStop
from siteway.trips.selectors.trips import can_see_trip

Row = Mapping[str, Any]

STOP_FIELDS = ["id", "sequence", "estimated_arrival_at", "arrived_at", "is_skipped"]
TRIP_FIELDS = [
    "hub_id",
    "driver_id",
    "status",
    "position_latitude",
    "position_longitude",
    "position_speed_kmh",
    "position_recorded_at",
]
# A stop has one row for each passenger who boards there, or one row if none does.
LIVE_ROWS = TripStop.objects.values(
    *STOP_FIELDS,
    *(f"trip__{field}" for field in TRIP_FIELDS),
    "location_id",
    "location__latitude",
    "location__longitude",
    "pickups__is_current",
    "pickups__outcome",
    "pickups__dropoff_stop_id",
    "pickups__commute_request__requestor_id",
)


def get_live_state(*, trip_id: UUID, user: User) -> LiveState:
    rows: list[Row] = list(LIVE_ROWS.filter(trip_id=trip_id))
    if not rows:
        raise Http404

    trip = Trip(id=trip_id, **{field: rows[0][f"trip__{field}"] for field in TRIP_FIELDS})
    own_passengers = list_own_passengers(rows, requestor_id=user.id) if user.has_role(Role.REQUESTOR) else []
    can_see_whole_trip = can_see_trip(user, trip)
    if not can_see_whole_trip and not own_passengers:
        raise Http404
    row_by_stop_id = {row["id"]: row for row in rows}
    stops = [build_stop(row) for row in row_by_stop_id.values()]
    return build_live_state(trip, stops, own_passengers=own_passengers, can_see_whole_trip=can_see_whole_trip)


def build_stop(row: Row) -> TripStop:
    location = Location(id=row["location_id"], latitude=row["location__latitude"], longitude=row["location__longitude"])
    return TripStop(location=location, **{field: row[field] for field in STOP_FIELDS})


def list_own_passengers(rows: Sequence[Row], *, requestor_id: UUID) -> list[PassengerState]:
    return [
        PassengerState(
            outcome=row["pickups__outcome"], pickup_stop_id=row["id"], dropoff_stop_id=row["pickups__dropoff_stop_id"]
        )
        for row in rows
        if row["pickups__is_current"] and row["pickups__commute_request__requestor_id"] == requestor_id
    ]
