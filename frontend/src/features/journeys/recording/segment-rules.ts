import type { SegmentEventType } from "@/api/generated";

import { EVENT_TYPES, isLoadingEventType } from "../event-types";
import type { LocalEvent, LocalJourney, LocalSegment } from "./apply-outbox";

export interface JourneySegment {
  journey: LocalJourney;
  segment: LocalSegment;
}

export function listJourneySegments(journeys: LocalJourney[]): JourneySegment[] {
  return journeys.flatMap((journey) => journey.segments.map((segment) => ({ journey, segment })));
}

export function findJourneySegment(
  journeys: LocalJourney[] | undefined,
  segmentId: string,
): JourneySegment | undefined {
  return listJourneySegments(journeys ?? []).find(({ segment }) => segment.id === segmentId);
}

function findPrecedingEvent(segment: LocalSegment, type: SegmentEventType): LocalEvent | undefined {
  const precedingType = EVENT_TYPES[EVENT_TYPES.indexOf(type) - 1];
  return precedingType && segment.keptEventByType[precedingType];
}

/** Whether the user can record `type` now, for the first time or again. */
export function canRecordEvent(segment: LocalSegment, type: SegmentEventType): boolean {
  const isPermitted = isLoadingEventType(type) ? segment.can_record_loading : segment.can_record_unloading;
  if (!isPermitted || segment.keptEventByType[type]?.isCorrection) return false;
  return type === "load_start" || type === "unload_start" || findPrecedingEvent(segment, type) !== undefined;
}

/** Whether `type` needs the user's confirmation, because the load_end may still be on another phone. */
export function isLoadingUnconfirmed(segment: LocalSegment, type: SegmentEventType): boolean {
  return type === "unload_start" && !segment.keptEventByType.load_end;
}

/** Returns the step to offer. A user who has moved on to unloading is not sent back to a missing loading record. */
export function findNextEventType(segment: LocalSegment): SegmentEventType | undefined {
  const isLoadingSkipped = segment.can_record_unloading && segment.keptEventByType.unload_start !== undefined;
  const types = isLoadingSkipped ? EVENT_TYPES.filter((type) => !isLoadingEventType(type)) : EVENT_TYPES;
  return types.find((type) => !segment.keptEventByType[type] && canRecordEvent(segment, type));
}

/** Returns the segment that is being loaded or unloaded, or else the first one with a step for the user. */
export function findCurrentSegment(journey: LocalJourney): LocalSegment | undefined {
  const segments = journey.segments.filter(findNextEventType);
  return segments.find(({ status }) => status === "loading" || status === "unloading") ?? segments[0];
}

/**
 * Returns `recordedAt`, or 1 ms after the preceding or the replaced event if that is later. Another phone's clock
 * may be ahead of this one, and the server would refuse or outrank an earlier timestamp.
 */
export function getEventTimestamp(segment: LocalSegment, type: SegmentEventType, recordedAt: Date): string {
  const earlierEvents = [findPrecedingEvent(segment, type), segment.keptEventByType[type]];
  const lowerBoundsMs = earlierEvents.map((event) => (event ? Date.parse(event.occurred_at) + 1 : 0));
  return new Date(Math.max(recordedAt.getTime(), ...lowerBoundsMs)).toISOString();
}

/** Returns the loaded quantity if `type` is the event that unloads it. */
export function findQuantityOnBoard(segment: LocalSegment, type: SegmentEventType): string | undefined {
  return type === "unload_end" ? (segment.keptEventByType.load_end?.quantity ?? undefined) : undefined;
}
