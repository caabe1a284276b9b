import type { TripStop, TripSummary } from "@/api/generated";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatShortDateTime, formatTime } from "@/utils/format-time";

/** "Drop off 2 · Pick up 3" */
export function describeStopCounts(stop: Pick<TripStop, "pickup_count" | "dropoff_count">): string {
  return joinDetails(
    stop.dropoff_count > 0 && `Drop off ${stop.dropoff_count}`,
    stop.pickup_count > 0 && `Pick up ${stop.pickup_count}`,
  );
}

/** "4 of 6 seats" */
export function describeSeatUse(trip: Pick<TripSummary, "passenger_count" | "vehicle">): string {
  return `${trip.passenger_count} of ${formatCount(trip.vehicle.seat_count, "seat")}`;
}

/** "09:00–09:38" today, and "Sat 09:00–09:38" on another date. */
export function formatStopPeriod(stops: Pick<TripStop, "planned_at">[]): string {
  const [firstStop, lastStop] = [stops[0], stops.at(-1)];
  return firstStop && lastStop ? `${formatShortDateTime(firstStop.planned_at)}–${formatTime(lastStop.planned_at)}` : "";
}
