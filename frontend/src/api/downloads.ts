import type { AppThunk } from "@/shell/store";

import { baseApi, runQueryThunk } from "./base-api";
import { sendRequest } from "./send-request";

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function fetchDataUri(url: string): AppThunk<Promise<string>> {
  return async (dispatch) => readAsDataUri(await dispatch(sendRequest<Blob>({ url, responseType: "blob" })));
}

// An image component's own loader could not refresh an expired access token.
export const { useGetPhotoDataUriQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPhotoDataUri: build.query<string, string>({
      queryFn: (url, { dispatch }) => runQueryThunk(dispatch, fetchDataUri(url)),
    }),
  }),
});

/** Downloads the CSV file at `url` and opens the system's share sheet with it. */
export function shareCsvFile(fileName: string, url: string, params?: Record<string, unknown>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices }) => {
    const buffer = await dispatch(sendRequest<ArrayBuffer>({ url, params, responseType: "arraybuffer" }));
    await deviceServices.files.shareFile({ name: fileName, mimeType: "text/csv", content: new Uint8Array(buffer) });
  };
}
