from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from siteway.accounts.models import User
from siteway.core.roles import Role
from siteway.notifications.audiences import resolve_audience, select_hub_planners, select_users
from siteway.notifications.events import publish_events
from siteway.tracking.filters import PositionSample
from siteway.tracking.models import VehiclePosition
from siteway.tracking.services import store_positions
from siteway.trips.constants import APPROACH_NOTICE_TIME
from siteway.trips.live import PassengerState, build_live_state
from siteway.trips.messages import notify_passenger_vehicle_approaching
from siteway.trips.models import UNDELIVERED_OUTCOMES, PassengerOutcome, Trip, TripPassenger, TripStatus, TripStop
from siteway.trips.progress import is_location_delayed
from siteway.trips.selectors.trips import can_see_trip
from siteway.trips.serializers.live import LIVE_STATE_SERIALIZER
from siteway.trips.services.locking import lock_trip, validate_trip_status
from siteway.trips.services.route import save_estimates

# Every upload runs this query, so it selects only the columns that an upload without a notification reads.
UNDELIVERED_PASSENGERS = (
    TripPassenger.objects.filter(outcome__in=UNDELIVERED_OUTCOMES)
    .select_related("commute_request")
    .only("trip", "outcome", "pickup_stop", "dropoff_stop", "is_approach_notified", "commute_request__requestor")
)


@transaction.atomic
def upload_positions(*, trip_id: UUID, driver: User, samples: Sequence[PositionSample]) -> Trip:
    trip = lock_trip(trip_id, scope=driver.trips.all())
    if trip.closed_at:
        # Sharing ended at the close, even if the offline phone kept recording.
        shared_samples = [sample for sample in samples if sample.recorded_at <= trip.closed_at]
        store_positions(trip_id=trip.id, vehicle_id=trip.vehicle_id, samples=shared_samples)
        return trip
    validate_trip_status(trip, expected_status=TripStatus.IN_PROGRESS)
    if latest_position := store_positions(trip_id=trip.id, vehicle_id=trip.vehicle_id, samples=samples):
        save_latest_position(trip, latest_position)
        refresh_live_state(trip)
    return trip


def refresh_live_state(trip: Trip) -> None:
    stops = list(trip.stops.select_related("location"))
    passengers = list(UNDELIVERED_PASSENGERS.filter(trip_id=trip.id))
    waiting_passengers = [passenger for passenger in passengers if passenger.outcome == PassengerOutcome.PENDING]
    save_estimates(trip, stops, {passenger.pickup_stop_id for passenger in waiting_passengers})
    if not is_location_delayed(trip):
        notify_approached_passengers(stops, waiting_passengers)
    publish_live_states(trip, stops, passengers)


def save_latest_position(trip: Trip, position: VehiclePosition) -> None:
    trip.position_latitude = position.latitude
    trip.position_longitude = position.longitude
    trip.position_speed_kmh = position.speed_kmh
    trip.position_recorded_at = position.recorded_at
    trip.save(update_fields=["position_latitude", "position_longitude", "position_speed_kmh", "position_recorded_at"])


def notify_approached_passengers(stops: Sequence[TripStop], waiting_passengers: Sequence[TripPassenger]) -> None:
    cutoff_at = timezone.now() + APPROACH_NOTICE_TIME
    near_stop_ids = {stop.id for stop in stops if stop.estimated_arrival_at and stop.estimated_arrival_at <= cutoff_at}
    for passenger in waiting_passengers:
        if passenger.pickup_stop_id in near_stop_ids and not passenger.is_approach_notified:
            passenger.is_approach_notified = True
            passenger.save(update_fields=["is_approach_notified"])
            notify_passenger_vehicle_approaching(passenger)


def publish_live_states(trip: Trip, stops: Sequence[TripStop], passengers: Sequence[TripPassenger]) -> None:
    """Send the hub's planners and the requestors of `passengers` the body that each gets from GET /live."""
    states_by_user_id: dict[UUID, list[PassengerState]] = defaultdict(list)
    for passenger in passengers:
        states_by_user_id[passenger.commute_request.requestor_id].append(
            PassengerState(
                outcome=passenger.outcome,
                pickup_stop_id=passenger.pickup_stop_id,
                dropoff_stop_id=passenger.dropoff_stop_id,
            )
        )
    audience = select_hub_planners(trip.hub_id) | select_users(Role.REQUESTOR, *states_by_user_id)
    live_state_by_user = {
        user: build_live_state(
            trip, stops, own_passengers=states_by_user_id[user.id], can_see_whole_trip=can_see_trip(user, trip)
        )
        for user in resolve_audience(audience)
    }
    # The planners share one state, and so do passengers with the same stops.
    distinct_states = set(live_state_by_user.values())
    body_by_state = {state: LIVE_STATE_SERIALIZER.to_representation(state) for state in distinct_states}
    publish_events(
        {
            user: {"type": "position", "trip_id": str(trip.id), "live": body_by_state[live_state]}
            for user, live_state in live_state_by_user.items()
        }
    )
