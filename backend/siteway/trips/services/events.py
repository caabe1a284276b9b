from django.db.models import Q

from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.notifications.audiences import select_hub_planners, select_users
from siteway.notifications.events import publish_change
from siteway.trips.models import Trip

PROGRESS_TOPICS = [Topic.TRIPS, Topic.REQUESTS, Topic.TRACKING]
RESERVATION_TOPICS = [*PROGRESS_TOPICS, Topic.AVAILABILITY, Topic.VEHICLES]


def select_trip_audience(trip: Trip) -> Q:
    """Select the hub's planners, the driver and the current passengers, as they are at the time of the call."""
    requestor_ids = trip.passengers.filter(is_current=True).values_list("commute_request__requestor_id", flat=True)
    return (
        select_hub_planners(trip.hub_id)
        | select_users(Role.DRIVER, trip.driver_id)
        | select_users(Role.REQUESTOR, *requestor_ids)
    )


def publish_progress_change(trip: Trip) -> None:
    publish_change(topics=PROGRESS_TOPICS, audience=select_trip_audience(trip))


def publish_reservation_change(audience: Q) -> None:
    """Publish a change that also reserves, starts or releases a vehicle and a driver."""
    publish_change(topics=RESERVATION_TOPICS, audience=audience)
