import type { Instant } from "@/utils/company-time";

/** Rounded to whole minutes, and negative if `end` precedes `start`. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((new Date(end).getTime() - new Date(start).getTime()) / 60_000);
}
