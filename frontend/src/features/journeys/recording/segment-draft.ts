import type { SegmentEventType } from "@/api/generated";

import type { EventFormValues } from "./event-form-schema";

/** The stored state of an edited form. A segment has at most one. */
export interface SegmentDraft {
  segmentId: string;
  /** Also the id of the outbox entry, so saving one draft twice makes one event. */
  eventId: string;
  type: SegmentEventType;
  values: EventFormValues;
}

/** Without `segmentId`, returns the prefix of every segment's draft. */
export function buildDraftName(segmentId = ""): string {
  return `segment:${segmentId}`;
}
