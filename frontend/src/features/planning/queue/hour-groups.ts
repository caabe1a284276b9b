import type { CommuteRequest, QueueHour } from "@/api/generated";
import { toCalendarDate, toWallClock, type CalendarDate } from "@/utils/company-time";
import { joinDetails } from "@/utils/format-text";
import { formatRelativeDate } from "@/utils/format-time";

interface HourGroup {
  title: string;
  commuteRequests: CommuteRequest[];
  /** The server's total, which includes the rows of pages that are not loaded yet. */
  passengerCount: number | undefined;
}

/** Groups `commuteRequests` in their order. A title names its date unless that is `shownDate`. */
export function groupRequestsByHour(
  commuteRequests: CommuteRequest[],
  hours: QueueHour[],
  shownDate: CalendarDate | undefined,
): HourGroup[] {
  function formatTitle(pickupAt: string, isPriority: boolean): string {
    const date = toCalendarDate(pickupAt);
    const hourText = toWallClock(pickupAt).format("HH:00");
    return joinDetails(isPriority && "Priority", date !== shownDate && formatRelativeDate(date), hourText);
  }

  const hourByTitle = new Map(hours.map((hour) => [formatTitle(hour.starts_at, hour.is_priority), hour]));
  const groupByTitle = new Map<string, HourGroup>();
  for (const commuteRequest of commuteRequests) {
    const title = formatTitle(commuteRequest.pickup_at, commuteRequest.is_urgent || commuteRequest.is_returned);
    const passengerCount = hourByTitle.get(title)?.passenger_count;
    const group = groupByTitle.get(title) ?? { title, commuteRequests: [], passengerCount };
    group.commuteRequests.push(commuteRequest);
    groupByTitle.set(title, group);
  }
  return [...groupByTitle.values()];
}
