import type { Instant } from "./company-time";

/** Fractional, and negative if `end` precedes `start`. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return (new Date(end).getTime() - new Date(start).getTime()) / 60_000;
}

export function countRoundedMinutesBetween(start: Instant, end: Instant): number {
  return Math.round(countMinutesBetween(start, end));
}
