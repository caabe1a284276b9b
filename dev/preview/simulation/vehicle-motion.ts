import type { Trip, TripPosition } from "@/api/generated";
import type { Coordinate } from "@/device/device-services";
import { listUnfinishedStops } from "@/widgets/trip-progress";

const SPEED_KMH = 54;
const KM_PER_DEGREE = 111.2;
const MS_PER_HOUR = 3_600_000;
// After a pause in the simulation, the vehicle continues from where it was last seen.
const MAX_STEP_MS = 60_000;
// A vehicle starts about 3 km from its first stop.
const START_OFFSET_DEGREES = 0.02;

export function computeDistanceKm(origin: Coordinate, target: Coordinate): number {
  const longitudeScale = Math.cos((origin.latitude * Math.PI) / 180);
  const eastDegrees = (target.longitude - origin.longitude) * longitudeScale;
  return Math.hypot(target.latitude - origin.latitude, eastDegrees) * KM_PER_DEGREE;
}

/** Moves the vehicle in a straight line to the trip's first unfinished stop, where it waits. */
export function advancePosition(trip: Trip, position: TripPosition | null, now: Date): TripPosition {
  const target = listUnfinishedStops(trip)[0]?.location ?? position ?? trip.stops.at(-1)?.location;
  if (!target) throw new Error(`Trip ${trip.id} has no stops`);
  if (!position) {
    return {
      latitude: target.latitude + START_OFFSET_DEGREES,
      longitude: target.longitude - START_OFFSET_DEGREES,
      speed_kmh: 0,
      recorded_at: now.toISOString(),
    };
  }

  const elapsedMs = Math.min(Math.max(now.getTime() - Date.parse(position.recorded_at), 0), MAX_STEP_MS);
  const stepKm = (SPEED_KMH * elapsedMs) / MS_PER_HOUR;
  const distanceKm = computeDistanceKm(position, target);
  const fraction = stepKm < distanceKm ? stepKm / distanceKm : 1;
  return {
    latitude: position.latitude + (target.latitude - position.latitude) * fraction,
    longitude: position.longitude + (target.longitude - position.longitude) * fraction,
    speed_kmh: fraction < 1 ? SPEED_KMH : 0,
    recorded_at: now.toISOString(),
  };
}
