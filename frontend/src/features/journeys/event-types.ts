import type { SegmentEventType } from "@/api/generated";

/** In the order in which the events must occur. */
export const EVENT_TYPES: readonly SegmentEventType[] = ["load_start", "load_end", "unload_start", "unload_end"];

/** An end event carries a quantity. */
export function isEndEventType(type: SegmentEventType): boolean {
  return type === "load_end" || type === "unload_end";
}

export function isLoadingEventType(type: SegmentEventType): boolean {
  return type === "load_start" || type === "load_end";
}
