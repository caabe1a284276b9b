import type { AxiosRequestConfig } from "axios";

import type { UploadPart } from "@/device/device-services";
import type { AppThunk } from "@/shell/store";
import { getServerOffsetMs } from "@/utils/clock";

import { toApiError } from "./api-error";
import { estimateServerOffsetMs } from "./server-offset";
import { privacyAcceptanceChanged, reachabilityChanged, serverOffsetChanged, sessionExpired } from "./session-slice";

const UPLOAD_TIMEOUT_MS = 120_000;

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
