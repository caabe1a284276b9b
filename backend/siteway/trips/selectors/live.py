from uuid import UUID

from django.http import Http404

from siteway.accounts.models import User
from siteway.core.roles import Role
from siteway.trips.live import LiveState, build_live_state
from siteway.trips.models import TripPassenger, TripStop
from siteway.trips.selectors.trips import can_see_trip

# Every passenger's app polls these queries. Django spends more time on each selected column than PostgreSQL does,
# so they select only the columns that build_live_state reads.
CURRENT_PASSENGER_STATES = (
    TripPassenger.objects.filter(is_current=True).order_by().values("outcome", "pickup_stop_id", "dropoff_stop_id")
)
LIVE_STOPS = TripStop.objects.select_related("trip", "location").only(
    "sequence",
    "estimated_arrival_at",
    "arrived_at",
    "is_skipped",
    "location__latitude",
    "location__longitude",
    "trip__hub_id",
    "trip__driver_id",
    "trip__status",
    "trip__position_latitude",
    "trip__position_longitude",
    "trip__position_speed_kmh",
    "trip__position_recorded_at",
)


def get_live_state(*, trip_id: UUID, user: User) -> LiveState:
    stops = list(LIVE_STOPS.filter(trip_id=trip_id))
    if not stops:
        raise Http404

    trip = stops[0].trip
    own_states = CURRENT_PASSENGER_STATES.filter(trip_id=trip_id, commute_request__requestor_id=user.id)
    own_passengers = list(own_states) if user.has_role(Role.REQUESTOR) else []
    can_see_whole_trip = can_see_trip(user, trip)
    if not can_see_whole_trip and not own_passengers:
        raise Http404
    return build_live_state(trip, stops, own_passengers=own_passengers, can_see_whole_trip=can_see_whole_trip)
