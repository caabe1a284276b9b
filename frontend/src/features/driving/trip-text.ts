import type { Trip, TripPassenger, TripStop } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import type { Instant } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDuration } from "@/utils/format-time";
import { countMinutesBetween } from "@/utils/minutes";
import { countPassengers } from "@/utils/passenger-count";
import { LATENESS_TOLERANCE_MINUTES } from "@/widgets/trip-score/score-text";

import { filterByOutcome, listDropoffs, listPickups } from "./state/trip-progress";

/** "2 passengers · “Waiting at gate B”" */
export function describeBooking({ passenger_count, note }: TripPassenger): string {
  return joinDetails(formatCount(passenger_count, "passenger"), note && `“${note}”`);
}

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

/** Compares an actual or estimated arrival with the stop's planned time. */
export function describePunctuality(stop: TripStop, arrivalAt: Instant): PillProps {
  const latenessMinutes = countMinutesBetween(stop.planned_at, arrivalAt);
  if (Math.abs(latenessMinutes) <= LATENESS_TOLERANCE_MINUTES) return { label: "on time", tone: "accent" };
  return latenessMinutes > 0
    ? { label: `${formatDuration(latenessMinutes)} late`, tone: "warning" }
    : { label: `${formatDuration(-latenessMinutes)} early`, tone: "info" };
}

/** "In 18 min", "Due now" or "12 min late" */
export function describeTimeUntil(plannedAt: Instant, now: Date): PillProps {
  const remainingMinutes = countMinutesBetween(now, plannedAt);
  if (remainingMinutes >= 1) return { label: `In ${formatDuration(remainingMinutes)}`, tone: "accent" };
  if (-remainingMinutes <= LATENESS_TOLERANCE_MINUTES) return { label: "Due now", tone: "accent" };
  return { label: `${formatDuration(-remainingMinutes)} late`, tone: "warning" };
}
