import type { DriverOutcome, Trip, TripPassenger, TripStop } from "@/api/generated";

/** Stored in the outbox. The names describe an entry there after its trip has left the phone's cache. */
export type TripAction =
  | { type: "start"; startedTrip: Trip }
  | { type: "arrival"; sequence: number; locationName: string }
  | { type: "outcome"; requestId: string; outcome: DriverOutcome; passengerName: string }
  | { type: "close"; reason: string };

export interface TripActionPayload {
  tripId: string;
  tripReference: string;
  occurredAt: string;
  action: TripAction;
}

export const LABEL_BY_OUTCOME: Record<DriverOutcome, string> = {
  picked_up: "Picked up",
  dropped: "Dropped off",
  no_show: "No-show",
};

/** Positions share the key with the actions, so the server has them all when it scores the trip. */
export function buildOrderingKey(tripId: string): string {
  return `trip:${tripId}`;
}

export function buildArrivalAction(stop: TripStop): TripAction {
  return { type: "arrival", sequence: stop.sequence, locationName: stop.location.name };
}

export function buildOutcomeAction(passenger: TripPassenger, outcome: DriverOutcome): TripAction {
  return { type: "outcome", requestId: passenger.request_id, outcome, passengerName: passenger.name };
}

/** The server accepts a drop-off only after the arrival at its stop, so missing arrivals come first. */
export function buildDropoffActions(trip: Trip, passengers: TripPassenger[]): TripAction[] {
  const dropoffSequences = new Set(passengers.map((passenger) => passenger.dropoff_stop_sequence));
  const unreachedStops = trip.stops.filter((stop) => dropoffSequences.has(stop.sequence) && !stop.arrived_at);
  return [
    ...unreachedStops.map(buildArrivalAction),
    ...passengers.map((passenger) => buildOutcomeAction(passenger, "dropped")),
  ];
}

/** Identifies what `action` changes within its trip. */
export function getActionTarget(action: TripAction): string {
  if (action.type === "arrival") return `stop:${action.sequence}`;
  if (action.type === "outcome") return `request:${action.requestId}`;
  return action.type;
}
