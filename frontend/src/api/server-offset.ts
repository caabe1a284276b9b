import type { AxiosResponse } from "axios";

import { getServerOffsetMs } from "@/utils/clock";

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
