import dayjs from "dayjs";

import {
  addDays,
  countDaysBetween,
  fromWallClock,
  toCalendarDate,
  toWallClock,
  type CalendarDate,
  type Instant,
} from "@/utils/company-time";
import { formatTime } from "@/utils/format-time";

const MINUTE_MS = 60_000;
const MIN_LEAD_TIME_MS = 60 * MINUTE_MS;
export const MAX_LEAD_DAY_COUNT = 14;
const MAX_LEAD_TIME_MS = MAX_LEAD_DAY_COUNT * 24 * 60 * MINUTE_MS;

const SUGGESTION_STEP_MS = 15 * MINUTE_MS;
const MORNING_COMMUTE_TIME = "07:30";
const EVENING_COMMUTE_TIME = "17:30";
const DAYTIME_START_HOUR = 6;
const DAYTIME_END_HOUR = 22;
const SAME_DAY_RETURN_END_HOUR = 16;

function getEarliestPickupAt(now: Date): Date {
  return new Date(now.getTime() + MIN_LEAD_TIME_MS);
}

function getLatestPickupAt(now: Date): Date {
  return new Date(now.getTime() + MAX_LEAD_TIME_MS);
}

export function findPickupTimeError(pickupAt: Instant, now: Date): string | undefined {
  if (dayjs(pickupAt).isBefore(getEarliestPickupAt(now))) return "Choose a time at least 1 hour from now.";
  if (dayjs(pickupAt).isAfter(getLatestPickupAt(now)))
    return `Choose a time within the next ${MAX_LEAD_DAY_COUNT} days.`;
  return undefined;
}

export function listBookableDates(now: Date): CalendarDate[] {
  const firstDate = toCalendarDate(getEarliestPickupAt(now));
  const dateCount = countDaysBetween(firstDate, toCalendarDate(getLatestPickupAt(now))) + 1;
  return Array.from({ length: dateCount }, (_, index) => addDays(firstDate, index));
}

/** One step later than necessary, so that the time stays valid while the user fills in the form. */
function getEarliestSuggestion(now: Date): Date {
  return new Date((Math.ceil(getEarliestPickupAt(now).getTime() / SUGGESTION_STEP_MS) + 1) * SUGGESTION_STEP_MS);
}

function findNextOccurrence(time: string, earliestAt: Date): Date {
  const date = toCalendarDate(earliestAt);
  const sameDayAt = fromWallClock(date, time);
  return sameDayAt >= earliestAt ? sameDayAt : fromWallClock(addDays(date, 1), time);
}

/** Returns the first bookable quarter of an hour, or the next morning's commute if that falls at night. */
export function suggestPickupAt(now: Date): Date {
  const earliestAt = getEarliestSuggestion(now);
  const hour = toWallClock(earliestAt).hour();
  const isDaytime = hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
  return isDaytime ? earliestAt : findNextOccurrence(MORNING_COMMUTE_TIME, earliestAt);
}

/** Returns the same time of day, on the first bookable day from `sourceAt` on. */
export function suggestRepeatPickupAt(sourceAt: Instant, now: Date): Date {
  const earliestMs = Math.max(getEarliestSuggestion(now).getTime(), dayjs(sourceAt).valueOf());
  return findNextOccurrence(formatTime(sourceAt), new Date(earliestMs));
}

/** Returns the commute that follows `outboundAt`, unless it is too late to book that one. */
export function suggestReturnPickupAt(outboundAt: Instant, now: Date): Date {
  const time = toWallClock(outboundAt).hour() < SAME_DAY_RETURN_END_HOUR ? EVENING_COMMUTE_TIME : MORNING_COMMUTE_TIME;
  const returnAt = findNextOccurrence(time, dayjs(outboundAt).toDate());
  return returnAt >= getEarliestSuggestion(now) ? returnAt : suggestPickupAt(now);
}
