import { api, type PositionSampleRequest } from "@/api/generated";
import type { OutboxHandler } from "@/offline/outbox-types";

import { updateSharingState } from "./sharing-state";

interface PositionPayload {
  tripId: string;
  position: PositionSampleRequest;
}

export const positionHandler: OutboxHandler<PositionPayload> = {
  kind: "trip-position",
  isTransient: true,
  maxBatchSize: 500,
  describePayload: () => ({ title: "Vehicle position" }),

  async sendPayloads(payloads, { dispatch }) {
    const positions = payloads.map((payload) => payload.position);
    const argument = { tripId: payloads[0].tripId, positionBatchRequest: { positions } };
    const { status } = await dispatch(api.endpoints.uploadPositions.initiate(argument, { track: false })).unwrap();
    if (status === "in_progress") {
      updateSharingState({ lastSharedAtMs: Math.max(...positions.map(({ recorded_at }) => Date.parse(recorded_at))) });
    } else {
      // A locked phone has no socket, so this reply is how it learns that a planner closed the trip.
      dispatch(api.util.invalidateTags(["trips"]));
    }
  },
};
