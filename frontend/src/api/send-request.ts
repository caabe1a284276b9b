import type { AxiosRequestConfig, AxiosResponse } from "axios";

import type { UploadPart } from "@/device/device-services";
import type { AppThunk } from "@/shell/store";
import { getServerOffsetMs } from "@/utils/clock";

import { toApiError } from "./api-error";
import { privacyAcceptanceChanged, reachabilityChanged, serverOffsetChanged, sessionExpired } from "./session-slice";

const UPLOAD_TIMEOUT_MS = 120_000;
const DATE_HEADER_RESOLUTION_MS = 1000;

/** Keeps the current offset while the Date header agrees with it, so that the corrected clock does not jitter. */
export function estimateServerOffsetMs(response: AxiosResponse, sentAtMs: number): number {
  const receivedAtMs = Date.now();
  const headerMs = Date.parse(String(response.headers.date));
  if (Number.isNaN(headerMs)) return getServerOffsetMs();
  // The header was written between sending and receiving. It is truncated, and servers cache it for a second.
  const minOffsetMs = headerMs - receivedAtMs;
  const maxOffsetMs = headerMs + 2 * DATE_HEADER_RESOLUTION_MS - sentAtMs;
  const isConsistent = getServerOffsetMs() >= minOffsetMs && getServerOffsetMs() <= maxOffsetMs;
  return isConsistent ? getServerOffsetMs() : minOffsetMs + DATE_HEADER_RESOLUTION_MS / 2;
}

/** Every API call passes through here. It rejects with an ApiError. */
export function sendRequest<Data>(config: AxiosRequestConfig): AppThunk<Promise<Data>> {
  return async (dispatch, getState, { apiClient }) => {
    const reportReachability = (isReachable: boolean): void => {
      if (getState().session.isOffline === isReachable) dispatch(reachabilityChanged(isReachable));
    };
    const credentials = apiClient.getCredentials();
    const sentAtMs = Date.now();
    try {
      const response = await apiClient.sendRequest<Data>(config, credentials);
      const offsetMs = estimateServerOffsetMs(response, sentAtMs);
      if (offsetMs !== getServerOffsetMs()) dispatch(serverOffsetChanged(offsetMs));
      reportReachability(true);
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      reportReachability(error.status !== null);
      if (credentials && credentials === apiClient.getCredentials()) {
        if (error.status === 401) dispatch(sessionExpired());
        if (error.code === "privacy_notice_required") dispatch(privacyAcceptanceChanged(false));
      }
      throw error;
    }
  };
}

/** Posts a multipart body, which the generated endpoints would send as JSON. */
export function uploadFile<Data>(
  url: string,
  file: UploadPart,
  fields: Record<string, string>,
): AppThunk<Promise<Data>> {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.append(name, value));
  // React Native's FormData also accepts { uri, name, type }.
  data.append("file", file as Blob);
  const headers = { "Content-Type": "multipart/form-data" };
  return sendRequest<Data>({ method: "POST", url, data, headers, timeout: UPLOAD_TIMEOUT_MS });
}
