import { isAxiosError } from "axios";

import { getUserMessage } from "@/utils/user-message";

import type { ErrorBody } from "./generated";

/** A failed call. `message` and `field_errors` are written for the user. */
export interface ApiError extends ErrorBody {
  /** The HTTP status, or null if the Siteway server did not answer. */
  status: number | null;
}

function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === "object" && value !== null && "code" in value && "field_errors" in value;
}

export function isApiError(value: unknown): value is ApiError {
  return isErrorBody(value) && "status" in value;
}

export function buildApiError(status: number | null, code: string, message: string): ApiError {
  return { status, code, message, field_errors: {} };
}

export const NETWORK_ERROR = buildApiError(
  null,
  "network_error",
  "Siteway cannot be reached. Check your connection and try again.",
);
const TIMEOUT_ERROR = buildApiError(
  null,
  "timeout",
  "The server took too long to answer. Check your connection and try again.",
);
const ABORTED_ERROR = buildApiError(null, "aborted", "This was interrupted. Try again.");
const TOO_LARGE_ERROR = buildApiError(413, "body_too_large", "This is too large to send.");

/** An axios interceptor. A download's error body arrives in the requested binary form, which toApiError cannot read. */
export async function rethrowWithParsedBody(error: unknown): Promise<never> {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response?.config.responseType && String(response.headers["content-type"]).startsWith("application/json")) {
    // React Native's Response decodes an ArrayBuffer as Latin-1.
    const isBlob = response.config.responseType === "blob";
    const text = isBlob ? await new Response(response.data).text() : new TextDecoder().decode(response.data);
    response.data = JSON.parse(text);
  }
  throw error;
}

/** RTK Query aborts the running calls when sign-out resets its cache. */
function isAbortError(error: unknown): boolean {
  return typeof error === "object" && error !== null && "name" in error && error.name === "AbortError";
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  if (isAbortError(error)) return ABORTED_ERROR;
  if (!isAxiosError(error)) return buildApiError(null, "unexpected_error", getUserMessage(error));
  const { response, code } = error;
  if (response && isErrorBody(response.data)) return { ...response.data, status: response.status };
  if (response?.status === TOO_LARGE_ERROR.status) return TOO_LARGE_ERROR;
  // Any other reply without the API's error body comes from a proxy or a Wi-Fi portal.
  return code === "ECONNABORTED" || code === "ETIMEDOUT" ? TIMEOUT_ERROR : NETWORK_ERROR;
}
