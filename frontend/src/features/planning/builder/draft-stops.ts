import type { DraftStopRequest, PlannedStopRequest, ProposedStop } from "@/api/generated";
import { addDays, fromWallClock, toCalendarDate } from "@/utils/company-time";
import { formatDuration, formatTime } from "@/utils/format-time";
import { countRoundedMinutesBetween } from "@/utils/minutes";

type TimedStop = Pick<ProposedStop, "location" | "planned_at">;

const MAX_SAME_DATE_SHIFT_MINUTES = 18 * 60;
const PICKUP_DELAY_THRESHOLD_MINUTES = 15;

export function toPlannedStop(stop: TimedStop): PlannedStopRequest {
  return { location_id: stop.location.id, planned_at: stop.planned_at };
}

/** Keeps the times before `startIndex`, and leaves the others for the server to propose. */
function clearTimesFrom(stops: TimedStop[], startIndex: number): DraftStopRequest[] {
  return stops.map((stop, index) => (index < startIndex ? toPlannedStop(stop) : { location_id: stop.location.id }));
}

export function moveStop(stops: TimedStop[], fromIndex: number, toIndex: number): DraftStopRequest[] {
  const reorderedStops = [...stops];
  const movedStops = reorderedStops.splice(fromIndex, 1);
  reorderedStops.splice(toIndex, 0, ...movedStops);
  return clearTimesFrom(reorderedStops, Math.min(fromIndex, toIndex));
}

/** The time picker keeps the date, but a change from 23:55 to 00:05 means the next date. */
function resolvePickedDate(previousAt: string, pickedAt: string): string {
  const shiftMinutes = countRoundedMinutesBetween(previousAt, pickedAt);
  if (Math.abs(shiftMinutes) <= MAX_SAME_DATE_SHIFT_MINUTES) return pickedAt;
  const date = addDays(toCalendarDate(pickedAt), shiftMinutes < 0 ? 1 : -1);
  return fromWallClock(date, formatTime(pickedAt)).toISOString();
}

export function setStopTime(stops: TimedStop[], stopIndex: number, pickedAt: string): DraftStopRequest[] {
  const retimedStops = stops.map((stop, index) =>
    index === stopIndex ? { ...stop, planned_at: resolvePickedDate(stop.planned_at, pickedAt) } : stop,
  );
  return clearTimesFrom(retimedStops, stopIndex + 1);
}

/** Drops the stops that only `requestId` uses. The other passengers keep their times. */
export function removeRequestStops(stops: ProposedStop[], requestId: string): DraftStopRequest[] {
  return stops
    .filter((stop) => [...stop.pickups, ...stop.dropoffs].some((passenger) => passenger.request_id !== requestId))
    .map(toPlannedStop);
}

/** Returns a warning if a passenger is picked up before the requested time, or long after it. */
export function describePickupDeviation(stop: ProposedStop): string | null {
  const delayMinutes = stop.pickups.map((pickup) =>
    countRoundedMinutesBetween(pickup.requested_pickup_at, stop.planned_at),
  );
  const [minDelayMinutes, maxDelayMinutes] = [Math.min(0, ...delayMinutes), Math.max(0, ...delayMinutes)];
  if (minDelayMinutes < 0) return `${formatDuration(-minDelayMinutes)} earlier than asked`;
  return maxDelayMinutes > PICKUP_DELAY_THRESHOLD_MINUTES
    ? `${formatDuration(maxDelayMinutes)} later than asked`
    : null;
}
