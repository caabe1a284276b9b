import { HttpResponse, type JsonBodyType } from "msw";

import type { ErrorBody } from "@/api/generated";

/** No server listens here: MSW answers every request. */
export const IN_MEMORY_API_URL = "http://localhost:1";

export function buildApiUrl(path: string): string {
  return `${IN_MEMORY_API_URL}/api/v1${path}`;
}

export function replyWithError(
  status: number,
  code: string,
  message: string,
  fieldErrors: ErrorBody["field_errors"] = {},
): Response {
  return HttpResponse.json<ErrorBody>({ code, message, field_errors: fieldErrors }, { status });
}

export function replyWithRow(row: JsonBodyType): Response {
  return row ? HttpResponse.json(row) : replyWithError(404, "not_found", "This record does not exist.");
}

export function replyWithPage(results: JsonBodyType[]): Response {
  return HttpResponse.json({ next: null, previous: null, results });
}

export function replyWithNoContent(): Response {
  return new HttpResponse(null, { status: 204 });
}
