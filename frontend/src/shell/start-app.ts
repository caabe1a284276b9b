import type { DeviceServices } from "@/device/device-services";
import { restoreSession } from "@/features/auth/session-thunks";
import { startResourceSync } from "@/offline/offline-resource";
import { closeOutbox } from "@/offline/outbox-thunks";
import { observeStore, type Cleanup } from "@/utils/observe-store";

import { observeConnection } from "./observe-connection";
import { observeSession } from "./observe-session";
import { OFFLINE_FEATURES } from "./offline-features";
import type { AppStore } from "./store";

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

function scheduleBackgroundWork(store: AppStore): Cleanup[] {
  return OFFLINE_FEATURES.map((feature) =>
    observeStore(
      store,
      (state) => state.session.isRestored,
      (isRestored) => (isRestored ? feature.startBackgroundWork?.(store) : undefined),
    ),
  );
}

/** Starts the work that runs outside React, so that it also runs when the system starts the app without a screen. */
export function startApp(store: AppStore, deviceServices: DeviceServices): Cleanup {
  const cleanups = [
    ...observeSession(store),
    ...observeOfflineResources(store),
    ...observeConnection(store, deviceServices),
    ...scheduleBackgroundWork(store),
    () => store.dispatch(closeOutbox()),
  ];
  void store.dispatch(restoreSession());
  return () => cleanups.forEach((cleanup) => cleanup());
}
