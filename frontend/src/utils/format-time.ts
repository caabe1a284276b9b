import {
  countDaysBetween,
  getToday,
  parseCalendarDate,
  toCalendarDate,
  toWallClock,
  type CalendarDate,
  type DateRange,
  type Instant,
} from "./company-time";

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };
const MAX_DAY_OFFSET_WITHOUT_YEAR = 183;

function isYearRequired(date: CalendarDate): boolean {
  return Math.abs(countDaysBetween(getToday(), date)) > MAX_DAY_OFFSET_WITHOUT_YEAR;
}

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
  return DAY_NAME_BY_OFFSET[dayOffset] ?? formatDate(date, isYearRequired(date) ? "D MMM YYYY" : undefined);
}

/** "26 Dec – 8 Jan" or "4–10 Jan". Years are added once a date is more than half a year away. */
export function formatDateRange({ start_date, end_date }: DateRange): string {
  const template = [start_date, end_date].some(isYearRequired) ? "D MMM YYYY" : "D MMM";
  const endText = formatDate(end_date, template);
  if (start_date === end_date) return endText;
  const isOneMonth = formatDate(start_date, "YYYY-MM") === formatDate(end_date, "YYYY-MM");
  return isOneMonth ? `${formatDate(start_date, "D")}–${endText}` : `${formatDate(start_date, template)} – ${endText}`;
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
