import type { PassengerOutcome, Trip, TripPassenger, TripStop } from "@/api/generated";

export function filterByOutcome(passengers: TripPassenger[], ...outcomes: PassengerOutcome[]): TripPassenger[] {
  return passengers.filter((passenger) => outcomes.includes(passenger.outcome));
}

export function listPickups(trip: Trip, stop: TripStop): TripPassenger[] {
  return trip.passengers.filter((passenger) => passenger.pickup_stop_sequence === stop.sequence);
}

export function listDropoffs(trip: Trip, stop: TripStop): TripPassenger[] {
  return trip.passengers.filter((passenger) => passenger.dropoff_stop_sequence === stop.sequence);
}

/** Leaves out those who never got on. */
export function listBoardedDropoffs(trip: Trip, stop: TripStop): TripPassenger[] {
  return filterByOutcome(listDropoffs(trip, stop), "picked_up", "dropped");
}

export function getStop(trip: Trip, sequence: number): TripStop {
  const stop = trip.stops.find((candidate) => candidate.sequence === sequence);
  if (!stop) throw new Error(`Trip ${trip.id} has no stop with sequence ${sequence}`);
  return stop;
}

/** A no-show can be recorded from this time. */
export function getPlannedPickupTime(trip: Trip, passenger: TripPassenger): Date {
  return new Date(getStop(trip, passenger.pickup_stop_sequence).planned_at);
}

function isStopFinished(trip: Trip, stop: TripStop): boolean {
  return (
    stop.arrived_at !== null &&
    listPickups(trip, stop).every((passenger) => passenger.outcome !== "pending") &&
    listDropoffs(trip, stop).every((passenger) => passenger.outcome !== "picked_up")
  );
}

/** The first is the stop that the driver is serving or driving to. A corrected no-show can reopen an earlier stop. */
export function listUnfinishedStops(trip: Trip): TripStop[] {
  return trip.stops.filter((stop) => !stop.is_skipped && !isStopFinished(trip, stop));
}
