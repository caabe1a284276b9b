import type { Segment, SegmentEvent, SegmentEventType } from "@/api/generated";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";

import { formatQuantity } from "../../quantity";

export function findKeptEvent(segment: Segment, type: SegmentEventType): SegmentEvent | undefined {
  return segment.events.find((event) => event.type === type && event.is_kept);
}

/** "Ines Duarte, clerk" or "Corrected by Kemi Adebayo" */
export function describeAuthor({ author_name: name, author_role: role, flags }: SegmentEvent): string {
  if (role === "planner") return `Corrected by ${name}`;
  return joinDetails(
    `${name}, ${flags.includes("former_driver") ? "former driver" : role}`,
    flags.includes("received_after_cancellation") && "arrived after cancellation",
  );
}

/** "112 bags at 06:48" or "Started 06:25" */
export function describeEventValues(event: SegmentEvent, quantityUnit: string): string {
  const time = formatShortDateTime(event.occurred_at);
  return event.quantity === null ? `Started ${time}` : `${formatQuantity(event.quantity, quantityUnit)} at ${time}`;
}
