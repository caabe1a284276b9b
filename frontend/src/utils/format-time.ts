import {
  countDaysBetween,
  getToday,
  parseCalendarDate,
  toCalendarDate,
  toWallClock,
  type CalendarDate,
  type Instant,
} from "./company-time";

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "07:30" */
export function formatTime(instant: Instant): string {
  return toWallClock(instant).format("HH:mm");
}

/** "07:30–08:15" */
export function formatTimeRange(start: Instant, end: Instant): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** "Sat 9 Jan", or another dayjs `template`. */
export function formatDate(date: CalendarDate, template = "ddd D MMM"): string {
  return parseCalendarDate(date).format(template);
}

/** "Today", "Tomorrow", "Yesterday", "Sat 9 Jan", or "9 Jan 2026" when more than half a year away. */
export function formatRelativeDate(date: CalendarDate): string {
  const dayOffset = countDaysBetween(getToday(), date);
  return DAY_NAME_BY_OFFSET[dayOffset] ?? formatDate(date, Math.abs(dayOffset) > 183 ? "D MMM YYYY" : undefined);
}

/** "Today 17:30" or "Sat 9 Jan 07:30" */
export function formatDateTime(instant: Instant): string {
  return `${formatRelativeDate(toCalendarDate(instant))} ${formatTime(instant)}`;
}

/** "07:30" today, "Thu 18:05" within a week, and otherwise "9 Jan 07:30". */
export function formatShortDateTime(instant: Instant): string {
  const dayCount = Math.abs(countDaysBetween(getToday(), toCalendarDate(instant)));
  if (dayCount === 0) return formatTime(instant);
  return toWallClock(instant).format(dayCount < 7 ? "ddd HH:mm" : "D MMM HH:mm");
}

/** "34 min", "2 h" or "1 h 15 min" */
export function formatDuration(minuteCount: number): string {
  const roundedMinutes = Math.round(minuteCount);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
