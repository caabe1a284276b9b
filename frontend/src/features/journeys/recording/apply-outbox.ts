import type { Journey, JourneyStatus, Segment, SegmentEvent, SegmentEventType, SegmentStatus } from "@/api/generated";
import { filterByHandler } from "@/offline/outbox-selectors";
import type { LocalPhoto, OutboxEntry } from "@/offline/outbox-types";

import { segmentEventHandler, segmentPhotoHandler, type SegmentEventPayload } from "./outbox-handlers";

/** An event from the server or from the user's outbox. */
export interface LocalEvent extends Omit<SegmentEvent, "author_role" | "is_kept" | "flags"> {
  isCorrection: boolean;
  isSent: boolean;
  unsentPhoto?: LocalPhoto;
}

type EventByType = Partial<Record<SegmentEventType, LocalEvent>>;

/** Read times and quantities from `keptEventByType`; the server's derived fields do not include the outbox. */
export interface LocalSegment extends Segment {
  keptEventByType: EventByType;
  refusedEntry: OutboxEntry<SegmentEventPayload> | undefined;
}

export interface LocalJourney extends Journey {
  segments: LocalSegment[];
}

interface OutboxIndex {
  authorName: string;
  entriesBySegmentId: Map<string, OutboxEntry<SegmentEventPayload>[]>;
  unsentPhotoByEventId: Map<string, LocalPhoto>;
}

function indexOutbox(entries: OutboxEntry[], authorName: string): OutboxIndex {
  const entriesBySegmentId: OutboxIndex["entriesBySegmentId"] = new Map();
  for (const entry of filterByHandler(entries, segmentEventHandler)) {
    const { segmentId } = entry.payload;
    entriesBySegmentId.set(segmentId, [...(entriesBySegmentId.get(segmentId) ?? []), entry]);
  }
  const photoEntries = filterByHandler(entries, segmentPhotoHandler).filter((entry) => entry.status !== "sent");
  const unsentPhotoByEventId = new Map(photoEntries.map(({ payload }) => [payload.eventId, payload.photo]));
  return { authorName, entriesBySegmentId, unsentPhotoByEventId };
}

/** The server's precedence: a planner's correction, then the latest occurred_at, then the greatest id. */
function hasPrecedence(event: SegmentEventPayload["event"], keptEvent: LocalEvent | undefined): boolean {
  if (!keptEvent) return true;
  if (keptEvent.isCorrection) return false;
  const differenceMs = Date.parse(event.occurred_at) - Date.parse(keptEvent.occurred_at);
  return differenceMs === 0 ? event.id > keptEvent.id : differenceMs > 0;
}

function getSegmentStatus(keptEventByType: EventByType): SegmentStatus {
  if (keptEventByType.unload_end) return "completed";
  if (keptEventByType.unload_start) return "unloading";
  if (keptEventByType.load_end) return "in_transit";
  return keptEventByType.load_start ? "loading" : "planned";
}

function applyToSegment(segment: Segment, outbox: OutboxIndex): LocalSegment {
  const entries = outbox.entriesBySegmentId.get(segment.id) ?? [];
  const keptEventByType: EventByType = {};
  const keepEvent = (event: LocalEvent): void => {
    keptEventByType[event.type] = { ...event, unsentPhoto: outbox.unsentPhotoByEventId.get(event.id) };
  };

  for (const event of segment.events) {
    if (event.is_kept) keepEvent({ ...event, isCorrection: event.author_role === "planner", isSent: true });
  }
  for (const { id, status, payload } of entries) {
    // Events are append-only, so a sent entry that the snapshot lacks is newer than the snapshot.
    if (status === "refused" || segment.events.some((event) => event.id === id)) continue;
    if (!hasPrecedence(payload.event, keptEventByType[payload.event.type])) continue;
    const isSent = status === "sent";
    keepEvent({ ...payload.event, author_name: outbox.authorName, photo_url: null, isCorrection: false, isSent });
  }

  const refusedEntry = entries.find((entry) => entry.status === "refused");
  return { ...segment, status: getSegmentStatus(keptEventByType), keptEventByType, refusedEntry };
}

function getJourneyStatus(journey: Journey, segments: LocalSegment[]): JourneyStatus {
  if (journey.status === "cancelled" || segments.every(({ status }) => status === "planned")) return journey.status;
  return segments.every(({ status }) => status === "completed") ? "completed" : "in_progress";
}

/** Returns `journeys` as they will be once the server has stored `entries`. Refused entries make no progress. */
export function applyOutbox(journeys: Journey[], entries: OutboxEntry[], authorName: string): LocalJourney[] {
  const outbox = indexOutbox(entries, authorName);
  return journeys.map((journey) => {
    const segments = journey.segments.map((segment) => applyToSegment(segment, outbox));
    return {
      ...journey,
      segments,
      status: getJourneyStatus(journey, segments),
      completed_segment_count: segments.filter(({ status }) => status === "completed").length,
    };
  });
}
