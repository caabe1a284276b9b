import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";

import type { Trip } from "@/api/generated";
import type { LocationSample } from "@/device/device-services";
import { enqueueEntry } from "@/offline/outbox-thunks";
import type { AppStore, AppThunk } from "@/shell/store";
import { getNow, toServerTime } from "@/utils/clock";
import { observeStore } from "@/utils/observe-store";

import { selectRunningTrip } from "../state/today-trips";
import { buildOrderingKey } from "../state/trip-actions";
import { positionHandler } from "./position-handler";
import { createSampleThrottle } from "./sample-throttle";
import { updateSharingState } from "./sharing-state";

// The server acknowledges a less accurate sample but ignores it, so sending it would falsely show "Sharing".
const MAX_ACCURACY_M = 200;

let lastSync = Promise.resolve();

/** Starts or stops location updates to match the running trip. Calls run in order, so a stop never overtakes a start. */
export function syncLocationUpdates(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { deviceServices: { location } }) => {
    async function applyRunningState(): Promise<void> {
      if (!getState().session.isRestored) return;
      if (!selectRunningTrip(getState())) return location.stopUpdates();
      // The foreground permission lets updates continue in the background, but not start there.
      if (AppState.currentState === "background") return;
      const [result] = await Promise.allSettled([location.startUpdates()]);
      updateSharingState({ hasStartFailed: result.status === "rejected" });
    }

    lastSync = lastSync
      .then(applyRunningState)
      .catch((error: unknown) => console.warn("Could not stop location updates", error));
    return lastSync;
  };
}

function isShareable(sample: LocationSample, trip: Trip): boolean {
  // The system's first sample can be a cached one from before the trip.
  const isAfterStart = trip.started_at !== null && toServerTime(sample.deviceTimeMs) >= new Date(trip.started_at);
  return isAfterStart && (sample.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

function enqueuePosition(tripId: string, sample: LocationSample): AppThunk<Promise<void>> {
  const position = {
    latitude: sample.latitude,
    longitude: sample.longitude,
    speed_kmh: sample.speedKmh,
    accuracy_m: sample.accuracyM,
    recorded_at: toServerTime(sample.deviceTimeMs).toISOString(),
  };
  const orderingKey = buildOrderingKey(tripId);
  return enqueueEntry(positionHandler, { id: randomUUID(), orderingKey, payload: { tripId, position } });
}

function registerSampleListener(): AppThunk {
  return (dispatch, getState, { deviceServices }) => {
    const acceptSample = createSampleThrottle();
    deviceServices.location.setSampleListener(async (samples) => {
      const trip = selectRunningTrip(getState());
      if (!trip) return;
      const dueSamples = samples.filter((sample) => isShareable(sample, trip)).filter(acceptSample);
      await Promise.all(dueSamples.map((sample) => dispatch(enqueuePosition(trip.id, sample)))).catch(
        (error: unknown) => console.warn(`Could not store a position of trip ${trip.id}`, error),
      );
    });
  };
}

/** Shares the phone's position whenever the signed-in driver has a running trip. */
export function startPositionSharing(store: AppStore): () => void {
  store.dispatch(registerSampleListener());
  const stopObserving = observeStore(
    store,
    (state) => state.session.isRestored && selectRunningTrip(state)?.id,
    () => {
      updateSharingState({ hasStartFailed: false, startedAtMs: getNow().getTime(), lastSharedAtMs: null });
      void store.dispatch(syncLocationUpdates());
    },
  );
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") void store.dispatch(syncLocationUpdates());
  });
  return () => {
    stopObserving();
    appStateSubscription.remove();
  };
}
