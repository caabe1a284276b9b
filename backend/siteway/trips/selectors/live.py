from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models.functions import JSONObject
from django.http import Http404

from siteway.accounts.models import User
from siteway.core.roles import Role
from siteway.trips.live import LiveState, build_live_state
from siteway.trips.models import TripPassenger, TripStop
from siteway.trips.selectors.trips import can_see_trip

# Built once, because every passenger's app polls this query.
CURRENT_PASSENGER_STATES = (
    TripPassenger.objects.filter(is_current=True)
    .order_by()
    .values(state=JSONObject(outcome="outcome", pickup_stop_id="pickup_stop_id", dropoff_stop_id="dropoff_stop_id"))
)
LIVE_STOPS = TripStop.objects.select_related("trip", "location")


def get_live_state(*, trip_id: UUID, user: User) -> LiveState:
    """Read the trip, its stops and the user's own passengers in one query."""
    own_states = CURRENT_PASSENGER_STATES.filter(trip_id=trip_id, commute_request__requestor_id=user.id)
    stops = list(LIVE_STOPS.filter(trip_id=trip_id).annotate(own_passengers=ArraySubquery(own_states)))
    if not stops:
        raise Http404
    trip = stops[0].trip
    own_passengers = stops[0].own_passengers if user.has_role(Role.REQUESTOR) else []
    can_see_whole_trip = can_see_trip(user, trip)
    if not can_see_whole_trip and not own_passengers:
        raise Http404
    return build_live_state(trip, stops, own_passengers=own_passengers, can_see_whole_trip=can_see_whole_trip)
