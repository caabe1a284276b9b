import { toApiError } from "@/api/api-error";
import { api, type Profile, type SignInRequest, type TokenPair } from "@/api/generated";
import { estimateServerOffsetMs } from "@/api/server-offset";
import { sessionEnded, sessionStarted, type Session } from "@/api/session-slice";
import { loadStoredSnapshots } from "@/offline/offline-resource";
import { closeOutbox, openOutbox } from "@/offline/outbox-thunks";
import type { AppThunk } from "@/shell/store";
import { setServerOffsetMs } from "@/utils/clock";
import { setCompanyTimeZone } from "@/utils/company-time";
import { buildStorageKey, readStoredValue, removeStoredValues, writeStoredValue } from "@/utils/storage";

function buildSessionKey(userId: string): string {
  return buildStorageKey("cache", userId, "session");
}

/** Applies the session's clock and time zone, and stores it for a start without a connection. */
export function persistSession(session: Session): void {
  setServerOffsetMs(session.serverOffsetMs);
  setCompanyTimeZone(session.profile.time_zone);
  writeStoredValue(buildSessionKey(session.profile.id), session).catch((error: unknown) =>
    console.warn("Could not store the session", error),
  );
}

function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(openOutbox(session.profile.id));
    await dispatch(loadStoredSnapshots(session.profile.id));
    dispatch(sessionStarted(session));
  };
}

/** Starts the stored session, without calling the server. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      const credentials = await apiClient.loadCredentials();
      // iOS keeps the keychain after the app is removed, so credentials can exist without a session.
      const session = credentials && (await readStoredValue<Session>(buildSessionKey(credentials.userId)));
      await dispatch(session ? startSession(session) : signOut());
    } catch (error) {
      console.warn("Could not restore the session", error);
      dispatch(sessionEnded());
    }
  };
}

/** Rejects with an ApiError. */
export function signInWithTokens(tokens: TokenPair): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      const sentAtMs = Date.now();
      const response = await apiClient.sendWithToken<Profile>({ url: "/api/v1/me" }, tokens.access);
      const serverOffsetMs = estimateServerOffsetMs(response, sentAtMs);
      const profile = response.data;
      await apiClient.saveCredentials({ ...tokens, userId: profile.id });
      await dispatch(startSession({ profile, activeRole: profile.roles[0] ?? "requestor", serverOffsetMs }));
    } catch (error) {
      throw toApiError(error);
    }
  };
}

/** Rejects with an ApiError. */
export function signIn(signInRequest: SignInRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const tokens = await dispatch(api.endpoints.signIn.initiate({ signInRequest }, { track: false })).unwrap();
    await dispatch(signInWithTokens(tokens));
  };
}

/** Clears the tokens and the cached data. The outbox and drafts stay for their author's next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    const credentials = apiClient.getCredentials();
    dispatch(closeOutbox());
    dispatch(sessionEnded());
    if (!credentials) return;
    await Promise.allSettled([
      apiClient.clearCredentials(),
      removeStoredValues(buildStorageKey("cache", credentials.userId)),
    ]);
    dispatch(api.util.resetApiState());
    const refreshTokenRequest = { refresh: credentials.refresh };
    void dispatch(api.endpoints.signOut.initiate({ refreshTokenRequest }, { track: false }));
  };
}
