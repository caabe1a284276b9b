import dayjs, { extend, type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

import { getNow } from "./clock";

// dayjs's timezone plugin returns wrong dates on Hermes, so zone conversion uses Intl.
extend(utc);

/** A Date, or an ISO 8601 timestamp with an offset. */
export type Instant = Date | string;

/** A date in the company's time zone, as "YYYY-MM-DD". */
export type CalendarDate = string;

/** `end_date` is inclusive. */
export interface DateRange {
  start_date: CalendarDate;
  end_date: CalendarDate;
}

const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    second: "numeric",
    hour12: false,
  });
}

let companyTimeZone = "UTC";
let formatter = createFormatter(companyTimeZone);

export function setCompanyTimeZone(timeZone: string): void {
  companyTimeZone = timeZone;
  formatter = createFormatter(timeZone);
}

export function getCompanyTimeZone(): string {
  return companyTimeZone;
}

/** Returns the company's wall-clock time at `instant`, for reading and formatting. It is not an instant itself. */
export function toWallClock(instant: Instant): Dayjs {
  const numbers = formatter.format(dayjs(instant).toDate()).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = numbers.map(Number);
  // With hour12 false, some engines print midnight as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}

/** Returns the instant at which the company's clocks show `time` ("HH:mm") on `date`. */
export function fromWallClock(date: CalendarDate, time: string): Date {
  const wallClockMs = dayjs.utc(`${date}T${time}`).valueOf();
  const getZoneOffsetMs = (timeMs: number): number => toWallClock(new Date(timeMs)).valueOf() - timeMs;
  // The second pass corrects an estimate that lies on the other side of a daylight-saving change.
  const estimateMs = wallClockMs - getZoneOffsetMs(wallClockMs);
  return new Date(wallClockMs - getZoneOffsetMs(estimateMs));
}

export function toCalendarDate(instant: Instant): CalendarDate {
  return toWallClock(instant).format(CALENDAR_DATE_FORMAT);
}

export function parseCalendarDate(date: CalendarDate): Dayjs {
  return dayjs.utc(date);
}

export function getToday(): CalendarDate {
  return toCalendarDate(getNow());
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarDate(date).add(dayCount, "day").format(CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), "day");
}
