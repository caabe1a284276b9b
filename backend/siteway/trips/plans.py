"""Pure validation of a trip plan. It reads no database, so the requests may be unsaved."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple, TypedDict
from uuid import UUID

from siteway.commute_requests.models import CommuteRequest
from siteway.core.errors import RuleViolationError
from siteway.core.text import format_count
from siteway.trips.constants import MAX_STOP_COUNT, MAX_TRIP_DURATION, PICKUP_WINDOW


class PlannedStop(TypedDict):
    location_id: UUID
    planned_at: datetime


class StopPair(NamedTuple):
    """The indexes, in a plan's stops, at which one request boards and alights."""

    pickup_index: int
    dropoff_index: int


def validate_plan(*, commute_requests: Sequence[CommuteRequest], stops: Sequence[PlannedStop], seat_count: int) -> None:
    """Raise RuleViolationError for the first rule that the plan breaks."""
    validate_seat_count(passenger_count=count_passengers(commute_requests), seat_count=seat_count)
    if error := find_route_error(commute_requests, stops):
        raise error


def count_passengers(commute_requests: Sequence[CommuteRequest]) -> int:
    return sum(commute_request.passenger_count for commute_request in commute_requests)


def validate_seat_count(*, passenger_count: int, seat_count: int) -> None:
    if passenger_count > seat_count:
        subject = "1 passenger does" if passenger_count == 1 else f"{passenger_count} passengers do"
        raise RuleViolationError(
            "seat_count_exceeded",
            f"{subject} not fit in {format_count(seat_count, 'seat')}. Choose a larger vehicle or remove a request.",
            field="vehicle_id",
        )


def find_route_error(
    commute_requests: Sequence[CommuteRequest], stops: Sequence[PlannedStop]
) -> RuleViolationError | None:
    return find_stop_count_error(stops) or find_stop_order_error(commute_requests, stops) or find_stop_time_error(stops)


def find_stop_count_error(stops: Sequence[PlannedStop]) -> RuleViolationError | None:
    if len(stops) > MAX_STOP_COUNT:
        message = f"A trip can have up to {MAX_STOP_COUNT} stops. Remove some requests."
        return RuleViolationError("stop_count_exceeded", message, field="stops")
    return None


def find_stop_order_error(
    commute_requests: Sequence[CommuteRequest], stops: Sequence[PlannedStop]
) -> RuleViolationError | None:
    for commute_request in commute_requests:
        if not list_stop_pairs(commute_request, stops):
            message = (
                f"The trip must stop at {commute_request.pickup_location.name} before "
                f"{commute_request.dropoff_location.name}, so that each pickup comes before its drop-off."
            )
            return RuleViolationError("stop_order_invalid", message, field="stops")
    return None


def find_stop_time_error(stops: Sequence[PlannedStop]) -> RuleViolationError | None:
    for index, (previous_stop, stop) in enumerate(pairwise(stops), start=1):
        field = f"stops.{index}.planned_at"
        if stop["planned_at"] < previous_stop["planned_at"]:
            message = f"Stop {index + 1} is earlier than stop {index}. Change its time or the order."
            return RuleViolationError("stop_times_out_of_order", message, field=field)
        if stop["planned_at"] - stops[0]["planned_at"] > MAX_TRIP_DURATION:
            message = f"Stop {index + 1} is more than a day after the first stop. Plan it as another trip."
            return RuleViolationError("trip_duration_exceeded", message, field=field)
    return None


def list_stop_pairs(commute_request: CommuteRequest, stops: Sequence[PlannedStop]) -> list[StopPair]:
    """Pair each stop at the pickup location with the next stop at the drop-off location."""
    pairs: list[StopPair] = []
    pickup_indexes: list[int] = []
    for index, stop in enumerate(stops):
        if stop["location_id"] == commute_request.pickup_location_id:
            pickup_indexes.append(index)
        elif stop["location_id"] == commute_request.dropoff_location_id:
            pairs.extend(StopPair(pickup_index, index) for pickup_index in pickup_indexes)
            pickup_indexes = []
    return pairs


def select_stop_pair(commute_request: CommuteRequest, stops: Sequence[PlannedStop]) -> StopPair:
    """Return the earliest pair whose pickup is in the request's pickup window, or else the one closest to it.

    `stops` must contain a pair for the request.
    """

    def compute_window_distance(pair: StopPair) -> timedelta:
        offset = stops[pair.pickup_index]["planned_at"] - commute_request.pickup_at
        return max(-offset, offset - PICKUP_WINDOW, timedelta(0))

    return min(list_stop_pairs(commute_request, stops), key=compute_window_distance)


def list_used_indexes(commute_requests: Sequence[CommuteRequest], stops: Sequence[PlannedStop]) -> list[int]:
    return sorted({index for item in commute_requests for index in select_stop_pair(item, stops)})
