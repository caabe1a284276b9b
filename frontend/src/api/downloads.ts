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

const MEDIA_TYPE_BY_FORMAT = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

export type SpreadsheetFormat = keyof typeof MEDIA_TYPE_BY_FORMAT;

/** Downloads the file at `url` and opens the system's share sheet with it. */
export function shareSpreadsheet(
  fileName: string,
  format: SpreadsheetFormat,
  url: string,
  params?: Record<string, unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices }) => {
    const buffer = await dispatch(sendRequest<ArrayBuffer>({ url, params, responseType: "arraybuffer" }));
    const mimeType = MEDIA_TYPE_BY_FORMAT[format];
    await deviceServices.files.shareFile({ name: fileName, mimeType, content: new Uint8Array(buffer) });
  };
}
