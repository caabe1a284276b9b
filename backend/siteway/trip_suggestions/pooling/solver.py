"""Translates demands and slots for VROOM. Its time unit here is one minute."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

import vroom

from siteway.locations.models import Location
from siteway.tracking.travel_times import TravelSpeeds
from siteway.trip_suggestions.pooling.problem import EPOCH, MINUTE, Demand, RouteStep, Slot, estimate_leg_duration
from siteway.trips.constants import RESERVATION_MARGIN

# The fastest of VROOM's levels, which run from 0 to 5.
EXPLORATION_LEVEL = 0
THREAD_COUNT = 4
BASE_COST_PER_HOUR = 3600
# Slight, so that it only decides between vehicles that would drive equally far.
SEAT_COST_PER_HOUR = 5


class Node(NamedTuple):
    """A row of the duration matrix. A location has one for pickups and one for drop-offs."""

    location: Location
    is_dropoff: bool = False


def convert_to_minutes(timestamp: datetime) -> int:
    return (timestamp - EPOCH) // MINUTE


def compute_duration_minutes(origin: Node, destination: Node, speeds: TravelSpeeds) -> int:
    """VROOM knows no trips, so RESERVATION_MARGIN is added wherever one may end: after a run of drop-offs."""
    duration = estimate_leg_duration(origin.location, destination.location, speeds)
    if origin.is_dropoff and not destination.is_dropoff:
        duration += RESERVATION_MARGIN
    return duration // MINUTE


def build_duration_matrix(nodes: Sequence[Node], slots: Sequence[Slot], speeds: TravelSpeeds) -> list[list[int]]:
    """Build a row and a column for each node, then for each slot. A slot's route starts and ends at its own index."""
    matrix = []
    for origin in nodes:
        row = [compute_duration_minutes(origin, destination, speeds) for destination in nodes]
        for slot in slots:
            latest_stop_at = slot.estimate_latest_departure(origin.location, speeds) - RESERVATION_MARGIN
            row.append((slot.ends_at - latest_stop_at) // MINUTE)
        matrix.append(row)
    for slot in slots:
        row = [(slot.estimate_earliest_arrival(node.location, speeds) - slot.starts_at) // MINUTE for node in nodes]
        matrix.append(row + [0] * len(slots))
    return matrix


def build_shipment(demand_index: int, demand: Demand, nodes: Sequence[Node]) -> vroom.Shipment:
    def build_step(node: Node, deadline_at: datetime) -> vroom.ShipmentStep:
        window = vroom.TimeWindow(convert_to_minutes(demand.earliest_pickup_at), convert_to_minutes(deadline_at))
        return vroom.ShipmentStep(demand_index, location=nodes.index(node), time_windows=[window])

    commute_request = demand.commute_request
    return vroom.Shipment(
        pickup=build_step(Node(commute_request.pickup_location), demand.latest_pickup_at),
        delivery=build_step(Node(commute_request.dropoff_location, is_dropoff=True), demand.latest_dropoff_at),
        amount=[commute_request.passenger_count],
    )


def build_vehicle(slot_index: int, slot: Slot, matrix_index: int) -> vroom.Vehicle:
    return vroom.Vehicle(
        slot_index,
        start=matrix_index,
        end=matrix_index,
        capacity=[slot.vehicle.seat_count],
        time_window=vroom.TimeWindow(convert_to_minutes(slot.starts_at), convert_to_minutes(slot.ends_at)),
        costs=vroom.VehicleCosts(per_hour=BASE_COST_PER_HOUR + SEAT_COST_PER_HOUR * slot.vehicle.seat_count),
    )


def list_nodes(demands: Sequence[Demand]) -> list[Node]:
    nodes = [
        *(Node(demand.commute_request.pickup_location) for demand in demands),
        *(Node(demand.commute_request.dropoff_location, is_dropoff=True) for demand in demands),
    ]
    return list(dict.fromkeys(nodes))


def solve_routes(demands: Sequence[Demand], slots: Sequence[Slot], speeds: TravelSpeeds) -> list[list[RouteStep]]:
    """Return one route for each of `slots`. VROOM limits the load at each moment, not a trip's passenger total."""
    routes: list[list[RouteStep]] = [[] for _ in slots]
    if not slots:
        return routes
    nodes = list_nodes(demands)
    solver_input = vroom.Input()
    solver_input.set_durations_matrix("car", build_duration_matrix(nodes, slots, speeds))
    solver_input.add_vehicle([build_vehicle(index, slot, len(nodes) + index) for index, slot in enumerate(slots)])
    solver_input.add_job([build_shipment(index, demand, nodes) for index, demand in enumerate(demands)])
    solution = solver_input.solve(exploration_level=EXPLORATION_LEVEL, nb_threads=THREAD_COUNT)
    for row in solution.routes.itertuples():
        if row.type in ("pickup", "delivery"):
            routes[row.vehicle_id].append(RouteStep(demand=demands[row.id], is_pickup=row.type == "pickup"))
    return routes
