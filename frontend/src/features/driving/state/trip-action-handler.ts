import { api, type Trip } from "@/api/generated";
import type { OutboxHandler } from "@/offline/outbox-types";
import type { AppDispatch } from "@/shell/store";
import { joinDetails } from "@/utils/format-text";

import { getTripHref } from "../trip-href";
import { LABEL_BY_OUTCOME, type TripAction, type TripActionPayload } from "./trip-actions";

const UNTRACKED = { track: false };

function sendAction({ tripId, occurredAt, action }: TripActionPayload, dispatch: AppDispatch): Promise<Trip> {
  const { startTrip, recordArrival, recordOutcome, closeTrip } = api.endpoints;
  switch (action.type) {
    case "start":
      return dispatch(startTrip.initiate({ tripId }, UNTRACKED)).unwrap();
    case "arrival": {
      const argument = { tripId, sequence: action.sequence, driverActionRequest: { occurred_at: occurredAt } };
      return dispatch(recordArrival.initiate(argument, UNTRACKED)).unwrap();
    }
    case "outcome": {
      const outcomeReportRequest = { outcome: action.outcome, occurred_at: occurredAt };
      const argument = { tripId, requestId: action.requestId, outcomeReportRequest };
      return dispatch(recordOutcome.initiate(argument, UNTRACKED)).unwrap();
    }
    case "close": {
      const argument = { tripId, tripCloseRequest: { reason: action.reason, occurred_at: occurredAt } };
      return dispatch(closeTrip.initiate(argument, UNTRACKED)).unwrap();
    }
  }
}

function describeAction(action: TripAction): string {
  switch (action.type) {
    case "start":
      return "Trip started";
    case "arrival":
      return `Arrived at ${action.locationName}`;
    case "outcome":
      return joinDetails(LABEL_BY_OUTCOME[action.outcome], action.passengerName);
    case "close":
      return "Trip closed";
  }
}

// A refusal does not block later entries, because that would also hold back the trip's positions.
export const tripActionHandler: OutboxHandler<TripActionPayload> = {
  kind: "trip-action",
  sendPayloads: ([payload], { dispatch }) => sendAction(payload, dispatch),
  describePayload: ({ action, tripReference }) => ({ title: describeAction(action), detail: `Trip ${tripReference}` }),
  getFixHref: (entry) => getTripHref(entry.payload.tripId),
};
