import { randomUUID } from "expo-crypto";

import { api, type Trip } from "@/api/generated";
import { filterByHandler, selectOutboxEntries } from "@/offline/outbox-selectors";
import { discardEntry, enqueueEntry } from "@/offline/outbox-thunks";
import type { AppThunk } from "@/shell/store";
import { getNow } from "@/utils/clock";
import { playSuccessHaptic } from "@/utils/haptics";

import { tripActionHandler } from "./trip-action-handler";
import { buildOrderingKey, getActionTarget, type TripAction, type TripActionPayload } from "./trip-actions";

/** A refused entry needs no more attention once the driver has recorded its stop, passenger or close again. */
function discardReplacedEntries({ tripId, action }: TripActionPayload): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const replacedEntries = filterByHandler(selectOutboxEntries(getState()), tripActionHandler).filter(
      ({ status, payload }) =>
        status === "refused" &&
        payload.tripId === tripId &&
        getActionTarget(payload.action) === getActionTarget(action),
    );
    for (const entry of replacedEntries) await dispatch(discardEntry(entry.id));
  };
}

/** Resolves once `actions` are stored on the phone, in order. Rejects with an ApiError. */
export function recordTripActions(trip: Trip, actions: TripAction[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const orderingKey = buildOrderingKey(trip.id);
    for (const action of actions) {
      const payload = { tripId: trip.id, tripReference: trip.reference, occurredAt: getNow().toISOString(), action };
      await dispatch(enqueueEntry(tripActionHandler, { id: randomUUID(), orderingKey, payload }));
      await dispatch(discardReplacedEntries(payload));
    }
    playSuccessHaptic();
  };
}

/** Needs a connection, because the server rechecks the vehicle. Rejects with an ApiError. */
export function startTrip(tripId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const startedTrip = await dispatch(api.endpoints.startTrip.initiate({ tripId }, { track: false })).unwrap();
    // The connection can drop before the next snapshot, so the outbox stores the reply. A repeated start is a no-op.
    await dispatch(recordTripActions(startedTrip, [{ type: "start", startedTrip }]));
  };
}
