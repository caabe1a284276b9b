import type { PlannedWork, ReservationKind, Vehicle } from "@/api/generated";
import { formatCount } from "@/utils/format-text";

type Capacity = Pick<Vehicle, "seat_count" | "payload_kg">;

export function countWork(work: PlannedWork): number {
  return work.trip_count + work.journey_count;
}

/** "2 trips and 1 journey" */
export function describeWorkCounts(work: PlannedWork): string {
  const trips = work.trip_count > 0 && formatCount(work.trip_count, "trip");
  const journeys = work.journey_count > 0 && formatCount(work.journey_count, "journey");
  return [trips, journeys].filter(Boolean).join(" and ");
}

/** Fewer seats affect trips, and a lower payload affects journeys. */
export function listAffectedKinds(previous: Capacity, next: Capacity): ReservationKind[] {
  const kinds: ReservationKind[] = [];
  if (next.seat_count < previous.seat_count) kinds.push("trip");
  if (next.payload_kg < previous.payload_kg) kinds.push("journey");
  return kinds;
}

export function filterWork(work: PlannedWork, kinds: ReservationKind[]): PlannedWork {
  return {
    trip_count: kinds.includes("trip") ? work.trip_count : 0,
    journey_count: kinds.includes("journey") ? work.journey_count : 0,
    items: work.items.filter((item) => kinds.includes(item.kind)),
  };
}
