import type { QueueSummary } from "@/api/generated";
import type { StateMessageProps } from "@/components/state-message";
import { formatCount } from "@/utils/format-text";
import { formatDate } from "@/utils/format-time";
import { countRoundedMinutesBetween } from "@/utils/minutes";

import { ALL_DAY, formatQueueDate, type QueueFilter } from "./queue-filter";

/** "due in 18 minutes", "due now" or "5 minutes overdue" */
function describeDueTime(pickupAt: string, now: Date): string {
  const minuteCount = countRoundedMinutesBetween(now, pickupAt);
  if (minuteCount === 0) return "due now";
  const duration = formatCount(Math.abs(minuteCount), "minute");
  return minuteCount > 0 ? `due in ${duration}` : `${duration} overdue`;
}

/** Returns the banner's texts, or null if no request is urgent or returned. */
export function describePriorityRequests(summary: QueueSummary, now: Date): { title: string; message: string } | null {
  const { urgent_count, earliest_urgent_pickup_at, returned_count } = summary;
  if (earliest_urgent_pickup_at) {
    const dueTime = describeDueTime(earliest_urgent_pickup_at, now);
    return urgent_count === 1
      ? { title: `1 pickup is ${dueTime}`, message: "It has no vehicle yet" }
      : { title: `${urgent_count} pickups have no vehicle yet`, message: `The first is ${dueTime}` };
  }
  if (returned_count === 0) return null;
  return returned_count === 1
    ? { title: "1 request is back in the queue", message: "It needs another trip" }
    : { title: `${returned_count} requests are back in the queue`, message: "They need another trip" };
}

/** Points from a filter without requests to the rest of its date, or else to the first date that has some. */
export function buildEmptyQueueState(
  filter: QueueFilter,
  days: QueueSummary["days"],
  onFilterChange: (filter: QueueFilter) => void,
): StateMessageProps {
  const day = days.find(({ date }) => date === filter.date) ?? days[0];
  if (!day) {
    return {
      icon: "checkmark-done",
      title: "No requests waiting",
      message: "New requests appear here as they are made.",
    };
  }
  const isSameDate = day.date === filter.date;
  return {
    icon: "calendar-outline",
    title: isSameDate || !filter.date ? "No requests in these hours" : "No requests on this day",
    message: `${formatQueueDate(day.date)} has ${formatCount(day.request_count, "request")} waiting for a trip.`,
    action: {
      label: isSameDate ? "Show the whole day" : `Show ${formatDate(day.date)}`,
      onPress: () => onFilterChange({ date: day.date, ...ALL_DAY }),
    },
  };
}
