import type { Trip, TripStop } from "@/api/generated";
import { formatCount, joinDetails } from "@/utils/format-text";
import { countPassengers } from "@/utils/passenger-count";

import { filterByOutcome, listDropoffs, listPickups } from "./trip-progress";

/** "3 picked up" or "Drop off 2 · Pick up 1" */
export function describeStopOutcomes(trip: Trip, stop: TripStop): string {
  if (stop.is_skipped) return "Skipped · nobody needs this stop";
  const isOpen = trip.status !== "closed";
  if (!isOpen && !stop.arrived_at) return "Not reached";

  const [pickups, dropoffs] = [listPickups(trip, stop), listDropoffs(trip, stop)];
  const droppedCount = countPassengers(filterByOutcome(dropoffs, "dropped"));
  const undeliveredCount = countPassengers(filterByOutcome(dropoffs, "pending", "picked_up"));
  const pickedUpCount = countPassengers(filterByOutcome(pickups, "picked_up", "dropped"));
  const pendingCount = countPassengers(filterByOutcome(pickups, "pending"));
  const noShowCount = countPassengers(filterByOutcome(pickups, "no_show"));
  return joinDetails(
    droppedCount > 0 && `${droppedCount} dropped off`,
    pickedUpCount > 0 && `${pickedUpCount} picked up`,
    noShowCount > 0 && formatCount(noShowCount, "no-show"),
    isOpen && undeliveredCount > 0 && `Drop off ${undeliveredCount}`,
    pendingCount > 0 && (isOpen ? `Pick up ${pendingCount}` : `${pendingCount} not marked`),
  );
}
