import type { JourneyFlag, Segment } from "@/api/generated";

import { describePlanDeviation, formatQuantity } from "../quantity";

export const FLAG_LABELS: Record<JourneyFlag, string> = {
  quantity_difference: "Quantities differ",
  loaded_off_plan: "Not loaded as planned",
  received_after_cancellation: "Record after cancellation",
  former_driver: "Record from a former driver",
  loading_not_recorded: "Loading not recorded",
  out_of_order: "Times out of order",
  conflict: "Recorded more than once",
};

export const FLAG_EXPLANATIONS: Record<JourneyFlag, string> = {
  quantity_difference: "Compared with the quantity loaded.",
  loaded_off_plan: "The remark on the loading end gives the reason.",
  received_after_cancellation: "A record arrived after the journey was cancelled. Check where the cargo is.",
  former_driver: "A record arrived from a driver who is no longer on this journey.",
  loading_not_recorded: "The record may still be on a phone with no signal.",
  out_of_order: "A step is timed before the one that it follows.",
  conflict: "The latest counts, unless it is corrected.",
};

/** Returns the label of `flag`, with the segment's own figure where it has one, such as "8 bags short". */
export function describeSegmentFlag(flag: JourneyFlag, segment: Segment): string {
  if (flag === "quantity_difference") {
    const difference = Number(segment.quantity_difference);
    return `${formatQuantity(String(Math.abs(difference)), segment.quantity_unit)} ${difference < 0 ? "short" : "over"}`;
  }
  if (flag === "loaded_off_plan" && segment.loaded_quantity !== null) {
    return `Loaded ${describePlanDeviation(segment.loaded_quantity, segment.planned_quantity)}`;
  }
  return FLAG_LABELS[flag];
}
