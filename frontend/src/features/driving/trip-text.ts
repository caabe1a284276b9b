import type { TripPassenger, TripStop } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import type { Instant } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDuration } from "@/utils/format-time";
import { countMinutesBetween } from "@/utils/minutes";
import { LATENESS_TOLERANCE_MINUTES } from "@/widgets/trip-score/score-text";

/** "2 passengers · “Waiting at gate B”" */
export function describeBooking({ passenger_count, note }: TripPassenger): string {
  return joinDetails(formatCount(passenger_count, "passenger"), note && `“${note}”`);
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
