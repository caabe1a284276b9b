import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import { ApiClient } from "@/api/api-client";
import { EventSocket } from "@/api/event-socket";
import { api } from "@/api/generated";
import { sessionSlice } from "@/api/session-slice";
import type { DeviceServices } from "@/device/device-services";
import type { OfflineResource } from "@/offline/offline-resource";
import type { Outbox } from "@/offline/outbox";
import { outboxSlice } from "@/offline/outbox-slice";
import type { OutboxHandler } from "@/offline/outbox-types";

import { OFFLINE_FEATURES } from "./offline-features";

export interface AppOptions {
  deviceServices: DeviceServices;
  /** The server's origin, such as https://siteway.example.com. */
  apiUrl: string;
}

/** The extra argument of every thunk. */
interface AppServices {
  deviceServices: DeviceServices;
  apiClient: ApiClient;
  eventSocket: EventSocket;
  offlineResources: OfflineResource[];
  outboxHandlers: OutboxHandler[];
  /** Null while no user is signed in. */
  outbox: Outbox | null;
}

const rootReducer = combineSlices(api, sessionSlice, outboxSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createAppStore({ deviceServices, apiUrl }: AppOptions): AppStore {
  const apiClient = new ApiClient(apiUrl.replace(/\/$/, ""), deviceServices.secureStorage);
  const services: AppServices = {
    deviceServices,
    apiClient,
    eventSocket: new EventSocket(apiClient),
    offlineResources: OFFLINE_FEATURES.flatMap((feature) => feature.resources),
    outboxHandlers: OFFLINE_FEATURES.flatMap((feature) => feature.outboxHandlers),
    outbox: null,
  };
  return configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole cache on every action, which stalls the app with large lists.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, and none is drawn while the screen is locked.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });
}
