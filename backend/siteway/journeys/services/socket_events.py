from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.journeys.access import select_clerks
from siteway.journeys.choices import JourneyStatus
from siteway.journeys.models import Journey
from siteway.notifications.audiences import select_hub_planners, select_role, select_users
from siteway.notifications.events import publish_change

RESERVATION_TOPICS = [Topic.AVAILABILITY, Topic.VEHICLES]


def publish_journey_change(journey: Journey) -> None:
    audience = select_hub_planners(journey.hub_id)
    if journey.status != JourneyStatus.DRAFT and journey.driver_id:
        audience |= select_users(Role.DRIVER, journey.driver_id) | select_clerks(journey)
    publish_change(topics=[Topic.JOURNEYS], audience=audience)


def publish_reservation_change() -> None:
    # Planners of every hub see a vehicle or driver as free or busy.
    publish_change(topics=RESERVATION_TOPICS, audience=select_role(Role.PLANNER))
