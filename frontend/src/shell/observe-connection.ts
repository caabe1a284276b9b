import { AppState } from "react-native";

import { api } from "@/api/generated";
import { reachabilityChanged, selectHasAppAccess } from "@/api/session-slice";
import type { DeviceServices } from "@/device/device-services";
import { sendOutboxNow } from "@/offline/outbox-thunks";
import { observeStore, type Cleanup } from "@/utils/observe-store";

import { startLiveUpdates } from "./live-updates";
import type { AppStore } from "./store";

const OFFLINE_PROBE_INTERVAL_MS = 10_000;

/** Refetches, sends the outbox and opens the socket when the app regains the foreground or the server. */
export function observeConnection(store: AppStore, deviceServices: DeviceServices): Cleanup[] {
  const { dispatch } = store;
  const probeServer = (): void => void dispatch(api.util.prefetch("getProfile", undefined, { force: true }));
  // No change event reports a start in the background, such as for the location task.
  if (AppState.currentState === "background") dispatch(api.internalActions.onFocusLost());
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") dispatch(api.internalActions.onFocusLost());
    if (appState !== "active") return;
    dispatch(api.internalActions.onFocus());
    dispatch(sendOutboxNow());
  });

  return [
    () => appStateSubscription.remove(),
    deviceServices.subscribeToConnectivity((isConnected) => {
      if (!isConnected) dispatch(reachabilityChanged(false));
      else if (store.getState().session.current) probeServer();
    }),
    observeStore(
      store,
      (state) => state.session.isOffline && state.session.current !== null,
      (isOffline) => {
        if (!isOffline) return;
        const timer = setInterval(probeServer, OFFLINE_PROBE_INTERVAL_MS);
        return () => clearInterval(timer);
      },
    ),
    observeStore(
      store,
      (state) => selectHasAppAccess(state) && !state.session.isOffline,
      (isOnline) => {
        if (!isOnline) return;
        dispatch(api.internalActions.onOnline());
        dispatch(sendOutboxNow());
      },
    ),
    observeStore(
      store,
      (state) => selectHasAppAccess(state) && !state.session.isOffline && state.api.config.focused,
      (isLive) => (isLive ? dispatch(startLiveUpdates()) : undefined),
    ),
  ];
}
