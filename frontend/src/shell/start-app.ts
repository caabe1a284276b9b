import { AppState } from "react-native";

import { api } from "@/api/generated";
import { profileReceived, reachabilityChanged } from "@/api/session-slice";
import type { DeviceServices } from "@/device/device-services";
import { persistSession, restoreSession, signOut } from "@/features/auth/session-thunks";
import { registerInstallation } from "@/features/notifications/register-installation";
import { startResourceSync } from "@/offline/offline-resource";
import { closeOutbox, sendOutboxNow } from "@/offline/outbox-thunks";
import { observeStore } from "@/utils/observe-store";

import { startLiveUpdates } from "./live-updates";
import { OFFLINE_FEATURES } from "./offline-features";
import type { AppStore, RootState } from "./store";

const OFFLINE_PROBE_INTERVAL_MS = 10_000;

type Cleanup = () => void;

export function selectHasAppAccess(state: RootState): boolean {
  return state.session.current?.profile.has_accepted_privacy_notice ?? false;
}

function observeSession(store: AppStore): Cleanup[] {
  const { dispatch } = store;
  const selectProfileQuery = api.endpoints.getProfile.select();
  return [
    observeStore(
      store,
      (state) => state.session.current,
      (session) => {
        if (session) persistSession(session);
      },
    ),
    observeStore(
      store,
      (state) => state.session.isExpired,
      (isExpired) => {
        if (isExpired) void dispatch(signOut());
      },
    ),
    observeStore(
      store,
      (state) => state.session.current?.profile.id,
      (userId) => (userId ? dispatch(api.endpoints.getProfile.initiate()).unsubscribe : undefined),
    ),
    observeStore(
      store,
      (state) => selectProfileQuery(state).data,
      (profile) => {
        if (profile) dispatch(profileReceived(profile));
      },
    ),
    observeStore(store, selectHasAppAccess, (hasAppAccess) => {
      if (hasAppAccess) void dispatch(registerInstallation());
    }),
  ];
}

function observeOfflineResources(store: AppStore): Cleanup[] {
  return OFFLINE_FEATURES.flatMap((feature) => feature.resources).map((resource) =>
    observeStore(
      store,
      // The subscription also lasts while the privacy notice is pending: RTK Query drops an unsubscribed entry on refocus.
      (state) => state.session.current?.profile.roles.some((role) => resource.roles.includes(role)),
      (isRequired) => (isRequired ? store.dispatch(startResourceSync(resource)) : undefined),
    ),
  );
}

function observeConnection(store: AppStore, deviceServices: DeviceServices): Cleanup[] {
  const { dispatch } = store;
  const probeServer = (): void => void dispatch(api.util.prefetch("getProfile", undefined, { force: true }));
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

/** Starts the work that runs outside React, so that it also runs when the system starts the app without a screen. */
export function startApp(store: AppStore, deviceServices: DeviceServices): Cleanup {
  const cleanups = [
    ...observeSession(store),
    ...observeOfflineResources(store),
    ...observeConnection(store, deviceServices),
    ...OFFLINE_FEATURES.map((feature) => feature.startBackgroundWork?.(store)),
    () => store.dispatch(closeOutbox()),
  ];
  void store.dispatch(restoreSession());
  return () => cleanups.forEach((cleanup) => cleanup?.());
}
