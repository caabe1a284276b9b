import type { AttentionReason, TripStatus, TripSummary } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { formatDuration, formatShortDateTime } from "@/utils/format-time";
import { countRoundedMinutesBetween } from "@/utils/minutes";

export const PILL_BY_TRIP_STATUS: Record<TripStatus, PillProps> = {
  assigned: { label: "Assigned", tone: "info" },
  in_progress: { label: "Running", tone: "accent" },
  closed: { label: "Closed", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

export function isTripRunning(trip: TripSummary): boolean {
  return trip.status === "in_progress";
}

/** The most severe attention reason outranks the status. */
export function getTripPill(trip: TripSummary): PillProps {
  switch (trip.attention_reasons[0]) {
    case "reassign":
      // A running trip cannot be reassigned, only closed.
      return { label: isTripRunning(trip) ? "Check trip" : "Reassign", tone: "danger" };
    case "not_started":
      return { label: "Not started", tone: "danger" };
    case "location_delayed":
      return { label: "Location delayed", tone: "warning" };
    case "late":
      return { label: `${formatDuration(trip.route.delay_minutes)} late`, tone: "warning" };
    default:
      return isTripRunning(trip) ? { label: "On time", tone: "accent" } : PILL_BY_TRIP_STATUS[trip.status];
  }
}

/** "next stop in 6 min" or "last seen 07:38", for a running trip. */
export function describeProgress({ position, route, attention_reasons }: TripSummary, now: Date): string {
  if (!position) return "waiting for location";
  if (attention_reasons.includes("location_delayed")) return `last seen ${formatShortDateTime(position.recorded_at)}`;
  if (!route.next_stop) return "at the last stop";
  const minuteCount = countRoundedMinutesBetween(
    now,
    route.next_stop.estimated_arrival_at ?? route.next_stop.planned_at,
  );
  return minuteCount > 0 ? `next stop in ${formatDuration(minuteCount)}` : "arriving now";
}

export function describeAttention(trip: TripSummary, reason: AttentionReason): { title: string; message: string } {
  const { driver, position, route } = trip;
  switch (reason) {
    case "reassign":
      return {
        title: trip.reassignment_reason ?? "The vehicle or driver is not available.",
        message: isTripRunning(trip)
          ? "Close the trip to return its passengers to the queue."
          : "Reassign the trip so that it can start.",
      };
    case "not_started":
      return {
        title: "Not started on time",
        message: `${driver.name} was due at ${route.origin_name} at ${formatShortDateTime(trip.planned_start_at)}.`,
      };
    case "location_delayed":
      return {
        title: "Location delayed",
        message: position
          ? `Last seen at ${formatShortDateTime(position.recorded_at)}. There may be no signal.`
          : "The driver’s phone has not sent a location yet.",
      };
    case "late":
      return {
        title: `Running ${formatDuration(route.delay_minutes)} late`,
        message: `The next stop is ${route.next_stop?.location.name ?? route.destination_name}.`,
      };
  }
}
