import type { Segment, SegmentEventType } from "@/api/generated";
import { joinDetails } from "@/utils/format-text";

import { EVENT_TYPE_LABELS } from "../labels";
import { formatQuantity } from "../quantity";

/** "Drill pipe · 40 pieces" */
export function describeCargo(segment: Segment, quantity?: string | null): string {
  return joinDetails(segment.cargo, formatQuantity(quantity ?? segment.planned_quantity, segment.quantity_unit));
}

/** "Record loading end" */
export function getRecordLabel(type: SegmentEventType): string {
  return `Record ${EVENT_TYPE_LABELS[type].toLowerCase()}`;
}
