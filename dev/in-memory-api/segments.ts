import { http } from "msw";

import type { Photo, Segment, SegmentEvent, SegmentEventCreateRequest } from "@/api/generated";

import { findCaller } from "./accounts";
import { createCollection } from "./collection";
import { buildSegmentEvent, journeys } from "./journey-samples";
import { buildApiUrl, replyWithPage, replyWithRow } from "./replies";

export const recordedEvents = createCollection<SegmentEvent & { segment_id: string }>();

function addRecordedEvents(segment: Segment): Segment {
  const events = recordedEvents.listRows().filter((event) => event.segment_id === segment.id);
  return { ...segment, events: [...segment.events, ...events] };
}

export const segmentHandlers = [
  http.get(buildApiUrl("/journeys/assigned"), () =>
    replyWithPage(
      journeys.listRows().map((journey) => ({ ...journey, segments: journey.segments.map(addRecordedEvents) })),
    ),
  ),
  http.post<{ id: string }, SegmentEventCreateRequest>(
    buildApiUrl("/segments/:id/events"),
    async ({ params, request }) => {
      const event = buildSegmentEvent({ ...(await request.json()), author_name: findCaller(request)?.name });
      recordedEvents.saveRows({ ...event, segment_id: params.id });
      return replyWithRow(event);
    },
  ),
  http.post(buildApiUrl("/photos"), () => replyWithRow({ id: "photo" } satisfies Photo)),
  http.put(buildApiUrl("/segment-events/:id/photo"), ({ params }) => replyWithRow(recordedEvents.findRow(params.id))),
];
