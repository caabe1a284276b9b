import type { PassengerOutcome, Trip, TripPassenger, TripStop } from "@/api/generated";

/** The server's allowance. The app uses it only for wording. */
export const LATENESS_TOLERANCE_MINUTES = 5;

export function filterByOutcome(passengers: TripPassenger[], ...outcomes: PassengerOutcome[]): TripPassenger[] {
  return passengers.filter((passenger) => outcomes.includes(passenger.outcome));
}

/** One TripPassenger is a request, which can be for several people. */
export function countPeople(passengers: TripPassenger[]): number {
  return passengers.reduce((total, passenger) => total + passenger.passenger_count, 0);
}

export function listPickups(trip: Trip, stop: TripStop): TripPassenger[] {
  return trip.passengers.filter((passenger) => passenger.pickup_stop_sequence === stop.sequence);
}

export function listDropoffs(trip: Trip, stop: TripStop): TripPassenger[] {
  return trip.passengers.filter((passenger) => passenger.dropoff_stop_sequence === stop.sequence);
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
