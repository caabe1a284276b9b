import { toCalendarDate, toWallClock, type CalendarDate } from "@/utils/company-time";
import { formatRelativeDate } from "@/utils/format-time";

export interface QueueFilter {
  /** Undefined for every date. */
  date: CalendarDate | undefined;
  startHour: number;
  /** Exclusive. */
  endHour: number;
}

type TimeWindow = Pick<QueueFilter, "startHour" | "endHour">;

export const ALL_DAY: TimeWindow = { startHour: 0, endHour: 24 };

const TIME_WINDOWS: TimeWindow[] = [
  ALL_DAY,
  { startHour: 0, endHour: 6 },
  { startHour: 6, endHour: 10 },
  { startHour: 10, endHour: 14 },
  { startHour: 14, endHour: 18 },
  { startHour: 18, endHour: 24 },
];

export function isSameTimeWindow(first: TimeWindow, second: TimeWindow): boolean {
  return first.startHour === second.startHour && first.endHour === second.endHour;
}

/** Omits the unselected windows that have ended. Their requests are overdue, and so listed in every window. */
export function listTimeWindows(filter: QueueFilter, now: Date): TimeWindow[] {
  if (filter.date !== toCalendarDate(now)) return TIME_WINDOWS;
  const hour = toWallClock(now).hour();
  return TIME_WINDOWS.filter((timeWindow) => timeWindow.endHour > hour || isSameTimeWindow(timeWindow, filter));
}

function formatHour(hour: number): string {
  return String(hour).padStart(2, "0");
}

/** "All day" or "06–10" */
export function formatTimeWindow(timeWindow: TimeWindow): string {
  if (isSameTimeWindow(timeWindow, ALL_DAY)) return "All day";
  return `${formatHour(timeWindow.startHour)}–${formatHour(timeWindow.endHour)}`;
}

export function formatQueueDate(date: QueueFilter["date"]): string {
  return date ? formatRelativeDate(date) : "All dates";
}

/** "Today" or "Today 06:00–10:00" */
export function formatQueueFilter(filter: QueueFilter): string {
  const dateText = formatQueueDate(filter.date);
  if (isSameTimeWindow(filter, ALL_DAY)) return dateText;
  return `${dateText} ${formatHour(filter.startHour)}:00–${formatHour(filter.endHour)}:00`;
}
