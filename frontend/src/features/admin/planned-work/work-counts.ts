import type { PlannedWork } from "@/api/generated";
import { formatCount } from "@/utils/format-text";

export function countWork(work: PlannedWork): number {
  return work.trip_count + work.journey_count;
}

/** "2 trips and 1 journey" */
export function describeWorkCounts(work: PlannedWork): string {
  const trips = work.trip_count > 0 && formatCount(work.trip_count, "trip");
  const journeys = work.journey_count > 0 && formatCount(work.journey_count, "journey");
  return [trips, journeys].filter(Boolean).join(" and ");
}
