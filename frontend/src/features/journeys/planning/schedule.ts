import { addDays, countDaysBetween, fromWallClock, toCalendarDate } from "@/utils/company-time";
import { formatTime } from "@/utils/format-time";
import { countMinutesBetween } from "@/utils/minutes";

import type { PlannedPeriod } from "../format-period";

const MINUTE_MS = 60_000;
const DEFAULT_LEAD_TIME_MS = 60 * MINUTE_MS;
const DEFAULT_DURATION_MS = 90 * MINUTE_MS;
const START_ROUNDING_MS = 15 * MINUTE_MS;

const getStartMs = (period: PlannedPeriod): number => Date.parse(period.planned_start_at);
const getEndMs = (period: PlannedPeriod): number => Date.parse(period.planned_end_at);

export function getDurationMinutes(period: PlannedPeriod): number {
  return countMinutesBetween(period.planned_start_at, period.planned_end_at);
}

function buildPeriod(startMs: number, endMs: number): PlannedPeriod {
  return { planned_start_at: new Date(startMs).toISOString(), planned_end_at: new Date(endMs).toISOString() };
}

/** Returns a period of the same duration that starts at `startMs`. */
export function shiftPeriod(period: PlannedPeriod, startMs: number): PlannedPeriod {
  return buildPeriod(startMs, startMs + getEndMs(period) - getStartMs(period));
}

export function getOverallPeriod(periods: PlannedPeriod[]): PlannedPeriod {
  return buildPeriod(Math.min(...periods.map(getStartMs)), Math.max(...periods.map(getEndMs)));
}

/** A new segment starts when `previous` ends. The first starts on a quarter hour, at least an hour after `now`. */
export function getDefaultPeriod(previous: PlannedPeriod | undefined, now: Date): PlannedPeriod {
  const startMs = previous
    ? getEndMs(previous)
    : Math.ceil((now.getTime() + DEFAULT_LEAD_TIME_MS) / START_ROUNDING_MS) * START_ROUNDING_MS;
  return buildPeriod(startMs, startMs + DEFAULT_DURATION_MS);
}

function isChronological(periods: PlannedPeriod[]): boolean {
  return periods.every((period, index) => getStartMs(period) >= getStartMs(periods[index - 1] ?? period));
}

/**
 * Moves one segment. If the new order contradicts the times, the segments are rescheduled: each keeps its duration,
 * and the journey keeps its start and the gap before each index.
 */
export function moveSegment<Item extends PlannedPeriod>(segments: Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...segments];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  if (isChronological(reordered) || !isChronological(segments)) return reordered;

  const rescheduled: Item[] = [];
  for (const [index, segment] of reordered.entries()) {
    const originalStartMs = getStartMs(segments[index] ?? segment);
    const [originalPrevious, previous] = [segments[index - 1], rescheduled[index - 1]];
    // Segments may overlap, so a gap can be negative. A segment still never starts before the previous one.
    const startMs =
      originalPrevious && previous
        ? Math.max(getEndMs(previous) + originalStartMs - getEndMs(originalPrevious), getStartMs(previous))
        : originalStartMs;
    rescheduled.push({ ...segment, ...shiftPeriod(segment, startMs) });
  }
  return rescheduled;
}

/** Moves `segments` by whole days, to the first later day on which they start after `now`. Clock times are kept. */
export function scheduleNextOccurrence<Item extends PlannedPeriod>(segments: Item[], now: Date): Item[] {
  const addDaysToTimestamp = (timestamp: string, dayCount: number): number =>
    fromWallClock(addDays(toCalendarDate(timestamp), dayCount), formatTime(timestamp)).getTime();

  const startAt = getOverallPeriod(segments).planned_start_at;
  let dayCount = Math.max(countDaysBetween(toCalendarDate(startAt), toCalendarDate(now)), 1);
  if (addDaysToTimestamp(startAt, dayCount) <= now.getTime()) dayCount += 1;
  return segments.map((segment) => ({
    ...segment,
    ...shiftPeriod(segment, addDaysToTimestamp(segment.planned_start_at, dayCount)),
  }));
}
