"""The notifications that concern a trip."""

from siteway.accounts.models import User
from siteway.commute_requests.messages import notify_requestor
from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.wording import append_reason, format_ride
from siteway.core.company_time import format_date_time, format_time
from siteway.core.roles import Role
from siteway.core.text import format_count
from siteway.notifications.audiences import select_hub_planners, select_users
from siteway.notifications.models import NotificationTarget
from siteway.notifications.services import notify_users
from siteway.trips.models import Trip, TripPassenger


def format_assignment(trip: Trip) -> str:
    """Format as "Samuel in van KT 482 VN"."""
    return f"{trip.driver.first_name} in {trip.vehicle.type} {trip.vehicle.plate}"


def format_pickup(passenger: TripPassenger) -> str:
    commute_request = passenger.commute_request
    return (
        f"{format_assignment(passenger.trip)} will pick you up at {commute_request.pickup_location.name} on "
        f"{format_date_time(passenger.pickup_stop.planned_at)} and take you to {commute_request.dropoff_location.name}."
    )


def format_schedule(trip: Trip) -> str:
    location_names = list(trip.stops.values_list("location__name", flat=True))
    return (
        f"{format_date_time(trip.planned_start_at)}, from {location_names[0]} to {location_names[-1]} in "
        f"{trip.vehicle.plate}, with {format_count(len(location_names), 'stop')}."
    )


def notify_passenger_assigned(passenger: TripPassenger) -> None:
    body = format_pickup(passenger)
    notify_requestor(passenger.commute_request, title="Your ride is confirmed", body=body, is_emailed=True)


def notify_passenger_plan_changed(passenger: TripPassenger) -> None:
    body = format_pickup(passenger)
    notify_requestor(passenger.commute_request, title="Your ride has changed", body=body, is_emailed=True)


def notify_passenger_trip_started(passenger: TripPassenger) -> None:
    title = f"{passenger.trip.driver.first_name} is on the way"
    notify_requestor(passenger.commute_request, title=title, body=format_pickup(passenger))


def notify_passenger_vehicle_approaching(passenger: TripPassenger) -> None:
    body = (
        f"{format_assignment(passenger.trip)} is nearly at {passenger.commute_request.pickup_location.name} "
        f"for your {format_time(passenger.pickup_stop.planned_at)} pickup."
    )
    title = f"Your {passenger.trip.vehicle.type} is about 5 minutes away"
    notify_requestor(passenger.commute_request, title=title, body=body)


def notify_passenger_vehicle_arrived(passenger: TripPassenger) -> None:
    body = f"{format_assignment(passenger.trip)} is waiting at {passenger.commute_request.pickup_location.name}."
    notify_requestor(passenger.commute_request, title=f"Your {passenger.trip.vehicle.type} has arrived", body=body)


def notify_passenger_no_show(passenger: TripPassenger) -> None:
    body = (
        f"{passenger.trip.driver.first_name} could not find you at {passenger.commute_request.pickup_location.name}. "
        "Book again if you still need a ride."
    )
    notify_requestor(passenger.commute_request, title="We missed you", body=body)


def notify_driver(trip: Trip, *, title: str, body: str, is_emailed: bool = True, can_open_trip: bool = True) -> None:
    notify_users(
        audience=select_users(Role.DRIVER, trip.driver_id),
        title=title,
        body=body,
        target=NotificationTarget.DRIVER_TRIP if can_open_trip else NotificationTarget.DRIVER_HOME,
        target_id=trip.id if can_open_trip else None,
        is_emailed=is_emailed,
    )


def notify_driver_assigned(trip: Trip) -> None:
    notify_driver(trip, title=f"New trip {trip.reference}", body=format_schedule(trip))


def notify_driver_plan_changed(trip: Trip) -> None:
    notify_driver(trip, title=f"Trip {trip.reference} has changed", body=f"It is now {format_schedule(trip)}")


def notify_driver_unassigned(trip: Trip) -> None:
    body = f"Another driver takes the trip on {format_date_time(trip.planned_start_at)}."
    notify_driver(trip, title=f"Trip {trip.reference} is no longer yours", body=body, can_open_trip=False)


def notify_driver_trip_cancelled(trip: Trip) -> None:
    body = append_reason(f"You do not need to drive it on {format_date_time(trip.planned_start_at)}.", trip.end_reason)
    notify_driver(trip, title=f"Trip {trip.reference} was cancelled", body=body, can_open_trip=False)


def notify_driver_passenger_cancelled(trip: Trip, commute_request: CommuteRequest) -> None:
    title = f"{commute_request.requestor.name} is no longer on trip {trip.reference}"
    notify_driver(trip, title=title, body=f"The {format_ride(commute_request)} was cancelled. Check your stops.")


def notify_driver_trip_closed(trip: Trip, planner: User) -> None:
    body = append_reason(f"{planner.name} closed it, so your location is no longer shared.", trip.end_reason)
    notify_driver(trip, title=f"Trip {trip.reference} was closed", body=body, is_emailed=False)


def notify_planners_trip_emptied(trip: Trip) -> None:
    notify_users(
        audience=select_hub_planners(trip.hub_id),
        title=f"Trip {trip.reference} was cancelled",
        body=(
            f"Its last request was cancelled, so {trip.vehicle.plate} and {trip.driver.name} are free on "
            f"{format_date_time(trip.planned_start_at)}."
        ),
        target=NotificationTarget.PLANNER_TRIP,
        target_id=trip.id,
    )


def notify_planners_requests_undelivered(trip: Trip, request_count: int) -> None:
    notify_users(
        audience=select_hub_planners(trip.hub_id),
        title=f"{format_count(request_count, 'request')} returned to the queue",
        body=append_reason(f"{trip.driver.name} closed trip {trip.reference} early.", trip.end_reason),
        target=NotificationTarget.PLANNER_QUEUE,
    )
