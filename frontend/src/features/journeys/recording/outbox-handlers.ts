import { api, type SegmentEventCreateRequest, type SegmentEventType } from "@/api/generated";
import { enqueueEntry } from "@/offline/outbox-thunks";
import type { LocalPhoto, OutboxHandler } from "@/offline/outbox-types";
import type { AppThunk } from "@/shell/store";
import { joinDetails } from "@/utils/format-text";

import { EVENT_TYPE_LABELS } from "../labels";
import { formatQuantity } from "../quantity";

/** Repeats the segment's plan, because the author may lose access to the journey before the entry is sent. */
export interface SegmentEventPayload {
  segmentId: string;
  journeyReference: string;
  cargo: string;
  plannedQuantity: string;
  quantityUnit: string;
  event: Required<SegmentEventCreateRequest>;
}

interface SegmentPhotoPayload {
  journeyReference: string;
  eventId: string;
  eventType: SegmentEventType;
  photo: LocalPhoto;
}

export const segmentEventHandler: OutboxHandler<SegmentEventPayload> = {
  kind: "segment_event",
  // The server would refuse the segment's later events as out of order.
  isBlockingWhenRefused: true,
  sendPayloads([{ segmentId, event }], { dispatch }) {
    const argument = { segmentId, segmentEventCreateRequest: event };
    return dispatch(api.endpoints.recordSegmentEvent.initiate(argument, { track: false })).unwrap();
  },
  describePayload: ({ journeyReference, cargo, quantityUnit, event }) => ({
    title: joinDetails(EVENT_TYPE_LABELS[event.type], journeyReference),
    detail: joinDetails(cargo, event.quantity && formatQuantity(event.quantity, quantityUnit)),
  }),
  getFixHref: (entry) => `/segment/fix/${entry.id}`,
};

export const segmentPhotoHandler: OutboxHandler<SegmentPhotoPayload> = {
  kind: "segment_photo",
  async sendPayloads([{ eventId, photo }], { dispatch, uploadPhoto }) {
    await uploadPhoto(photo);
    const argument = { eventId, segmentEventPhotoRequest: { photo_id: photo.id } };
    await dispatch(api.endpoints.attachSegmentEventPhoto.initiate(argument, { track: false })).unwrap();
  },
  describePayload: ({ journeyReference, eventType }) => ({
    title: joinDetails("Photo", journeyReference),
    detail: EVENT_TYPE_LABELS[eventType],
  }),
};

export function enqueueSegmentEvent(payload: SegmentEventPayload): AppThunk<Promise<void>> {
  const orderingKey = `segment:${payload.segmentId}`;
  return enqueueEntry(segmentEventHandler, { id: payload.event.id, orderingKey, payload });
}

/** The photo has its own ordering key, so a slow upload does not delay the segment's next event. */
export function enqueueSegmentPhoto(
  { journeyReference, event }: SegmentEventPayload,
  photo: LocalPhoto,
): AppThunk<Promise<void>> {
  return enqueueEntry(segmentPhotoHandler, {
    id: photo.id,
    orderingKey: `segment-photo:${photo.id}`,
    dependencyId: event.id,
    photos: [photo],
    payload: { journeyReference, eventId: event.id, eventType: event.type, photo },
  });
}
