"""The notifications that concern a journey."""

from siteway.accounts.models import User
from siteway.core.company_time import format_date_time
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.journeys.access import select_clerks
from siteway.journeys.choices import JourneyFlag
from siteway.journeys.descriptions import list_cargo_names, list_route_names
from siteway.journeys.models import Journey, Segment, SegmentEvent
from siteway.journeys.quantities import format_quantity
from siteway.journeys.selectors import list_segments
from siteway.notifications.audiences import select_hub_planners, select_users
from siteway.notifications.events import publish_change
from siteway.notifications.models import NotificationTarget
from siteway.notifications.services import notify_users


def describe_journey(journey: Journey) -> str:
    """Describe as "Main Store → Pipe Yard (Cement), Sat 9 Jan, 06:00"."""
    segments = list_segments().filter(journey=journey)
    route = " → ".join(list_route_names(segments))
    return f"{route} ({', '.join(list_cargo_names(segments))}), {format_date_time(journey.planned_start_at)}"


def notify_driver(journey: Journey, *, title: str, body: str) -> None:
    notify_users(
        audience=select_users(Role.DRIVER, journey.get_driver().id),
        title=title,
        body=body,
        target=NotificationTarget.DRIVER_JOURNEY,
        target_id=journey.id,
        is_emailed=True,
    )


def notify_clerks(journey: Journey, *, title: str, body: str, is_emailed: bool = False) -> None:
    notify_users(
        audience=select_clerks(journey) & ~select_users(Role.DRIVER, journey.get_driver().id),
        title=title,
        body=body,
        target=NotificationTarget.CLERK_LOADS,
        target_id=journey.id,
        is_emailed=is_emailed,
    )


def notify_planners(journey: Journey, *, title: str, body: str) -> None:
    notify_users(
        audience=select_hub_planners(journey.hub_id),
        title=title,
        body=body,
        target=NotificationTarget.PLANNER_JOURNEY,
        target_id=journey.id,
    )


def notify_driver_assigned(journey: Journey) -> None:
    body = f"{describe_journey(journey)}. You drive {journey.get_vehicle().plate}."
    notify_driver(journey, title=f"New journey {journey.reference}", body=body)


def notify_journey_sent(journey: Journey) -> None:
    notify_driver_assigned(journey)
    body = f"{describe_journey(journey)}. {journey.get_driver().name} drives {journey.get_vehicle().plate}."
    notify_clerks(journey, title=f"Journey {journey.reference} calls at your site", body=body)


def notify_driver_changed(journey: Journey, *, former_driver: User) -> None:
    notify_driver_assigned(journey)
    audience = select_users(Role.DRIVER, former_driver.id)
    notify_users(
        audience=audience,
        title=f"Journey {journey.reference} has another driver",
        body=f"You no longer drive {describe_journey(journey)}. Anything that you recorded is kept.",
        target=NotificationTarget.DRIVER_HOME,
        is_emailed=True,
    )
    publish_change(topics=[Topic.JOURNEYS], audience=audience)


def notify_vehicle_changed(journey: Journey) -> None:
    body = f"{describe_journey(journey)}. You now drive {journey.get_vehicle().plate}."
    notify_driver(journey, title=f"Journey {journey.reference} has another vehicle", body=body)


def notify_journey_cancelled(journey: Journey, *, planner: User) -> None:
    title = f"Journey {journey.reference} is cancelled"
    body = f"{planner.name} cancelled {describe_journey(journey)}. Reason: {journey.cancellation_reason}"
    notify_driver(journey, title=title, body=body)
    notify_clerks(journey, title=title, body=body, is_emailed=True)


def notify_flags_raised(segment: Segment, *, event: SegmentEvent, raised_flags: set[str]) -> None:
    """Tell the planners of the flags that may need action now. The other flags only mark the journey."""
    journey = segment.journey
    location_name = segment.get_event_location(event.type).name
    record = f"{event.author.name} recorded {event.get_type_display().lower()} for {segment.cargo} at {location_name}"
    if JourneyFlag.QUANTITY_DIFFERENCE in raised_flags and (difference := segment.state.quantity_difference):
        amount = f"{format_quantity(abs(difference))} {segment.quantity_unit}"
        title = f"{amount} {'short' if difference < 0 else 'over'} on {journey.reference}"
        notify_planners(journey, title=title, body=f"{record}: “{event.remark}”" if event.remark else f"{record}.")
    if JourneyFlag.RECEIVED_AFTER_CANCELLATION in raised_flags:
        body = f"{record}. Check that they know the journey is cancelled."
        notify_planners(journey, title=f"New record on cancelled journey {journey.reference}", body=body)
    elif JourneyFlag.FORMER_DRIVER in raised_flags:
        body = f"{record}. Check that they know the journey has another driver."
        notify_planners(journey, title=f"New record from a former driver of {journey.reference}", body=body)
