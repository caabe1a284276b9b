import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RootState } from "@/shell/store";

import type { Profile, Role } from "./generated";

/** What the app needs to start without a connection. */
export interface Session {
  profile: Profile;
  activeRole: Role;
  serverOffsetMs: number;
}

interface SessionState {
  isRestored: boolean;
  current: Session | null;
  /** The server rejected the refresh token. */
  isExpired: boolean;
  /** The last API call got no answer. */
  isOffline: boolean;
}

const initialState: SessionState = { isRestored: false, current: null, isExpired: false, isOffline: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted(state, { payload: session }: PayloadAction<Session>) {
      state.isRestored = true;
      state.isExpired = false;
      state.current = session;
    },
    sessionEnded(state) {
      state.isRestored = true;
      state.current = null;
    },
    sessionExpired(state) {
      state.isExpired = true;
    },
    profileReceived({ current }, { payload: profile }: PayloadAction<Profile>) {
      if (current?.profile.id !== profile.id) return;
      current.profile = profile;
      if (!profile.roles.includes(current.activeRole)) current.activeRole = profile.roles[0] ?? current.activeRole;
    },
    privacyAcceptanceChanged({ current }, { payload: isAccepted }: PayloadAction<boolean>) {
      if (current) current.profile.has_accepted_privacy_notice = isAccepted;
    },
    roleSelected({ current }, { payload: role }: PayloadAction<Role>) {
      if (current?.profile.roles.includes(role)) current.activeRole = role;
    },
    serverOffsetChanged({ current }, { payload: offsetMs }: PayloadAction<number>) {
      if (current) current.serverOffsetMs = offsetMs;
    },
    reachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isOffline = !isReachable;
    },
  },
});

export const {
  sessionStarted,
  sessionEnded,
  sessionExpired,
  profileReceived,
  privacyAcceptanceChanged,
  roleSelected,
  serverOffsetChanged,
  reachabilityChanged,
} = sessionSlice.actions;

export function selectHasAppAccess(state: RootState): boolean {
  return state.session.current?.profile.has_accepted_privacy_notice ?? false;
}
