import type { DriverOutcome, Trip, TripPassenger, TripStop } from "@/api/generated";
import { listDropoffs, listPickups } from "@/widgets/trip-progress";

import type { TripActionPayload } from "./trip-actions";

function isStopSkipped(trip: Trip, stop: TripStop): boolean {
  const isServed = stop.arrived_at !== null && !stop.is_skipped;
  const passengers = [...listPickups(trip, stop), ...listDropoffs(trip, stop)];
  const hasOnlyAbsentPassengers =
    passengers.length > 0 && passengers.every(({ outcome }) => outcome === "no_show" || outcome === "cancelled");
  return !isServed && hasOnlyAbsentPassengers;
}

function markSkippedStops(trip: Trip): Trip {
  return { ...trip, stops: trip.stops.map((stop) => ({ ...stop, is_skipped: isStopSkipped(trip, stop) })) };
}

function applyOutcome(passenger: TripPassenger, outcome: DriverOutcome, occurredAt: string): TripPassenger {
  if (passenger.outcome === "cancelled" || passenger.outcome === "dropped") return passenger;
  const pickupTimeByOutcome = { picked_up: occurredAt, dropped: passenger.picked_up_at, no_show: null };
  return { ...passenger, outcome, outcome_at: occurredAt, picked_up_at: pickupTimeByOutcome[outcome] };
}

function applyAction(trip: Trip, { action, occurredAt }: TripActionPayload): Trip {
  switch (action.type) {
    case "start":
      // The reply replaces the cached trip, whose plan may have changed since the last sync.
      return trip.status === "assigned" ? action.startedTrip : trip;
    case "arrival": {
      const stops = trip.stops.map((stop) =>
        stop.sequence === action.sequence ? { ...stop, arrived_at: stop.arrived_at ?? occurredAt } : stop,
      );
      return { ...trip, stops };
    }
    case "outcome": {
      const passengers = trip.passengers.map((passenger) =>
        passenger.request_id === action.requestId ? applyOutcome(passenger, action.outcome, occurredAt) : passenger,
      );
      return markSkippedStops({ ...trip, passengers });
    }
    case "close":
      if (trip.status === "closed") return trip;
      return { ...trip, status: "closed", closed_at: occurredAt, end_reason: action.reason };
  }
}

/**
 * Returns `trips` with the status, stops and passengers that the server will have after `payloads`, which are
 * ordered oldest first. A payload that a trip already reflects changes nothing.
 */
export function applyTripActions(trips: Trip[], payloads: TripActionPayload[]): Trip[] {
  const tripById = new Map(trips.map((trip) => [trip.id, trip]));
  for (const payload of payloads) {
    const trip = tripById.get(payload.tripId);
    if (trip) tripById.set(trip.id, applyAction(trip, payload));
    else if (payload.action.type === "start") tripById.set(payload.tripId, payload.action.startedTrip);
  }
  return [...tripById.values()];
}
