import { api } from "@/api/generated";
import { profileReceived, selectHasAppAccess } from "@/api/session-slice";
import { persistSession, signOut } from "@/features/auth/session-thunks";
import { registerInstallation } from "@/features/notifications/register-installation";
import { observeStore, type Cleanup } from "@/utils/observe-store";

import type { AppStore } from "./store";

/** Stores the session, keeps its profile current, and ends it when it expires. */
export function observeSession(store: AppStore): Cleanup[] {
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
