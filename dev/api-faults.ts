import type { ErrorBody } from "@/api/generated";

/** The failures that the preview's panel and the in-memory API can force. */
export type ApiFault = "none" | "403" | "422" | "timeout" | "offline";

/** Returns the reply that `fault` forces. A 422 applies only to writes, so that a form can still be opened. */
export function getFaultReply(fault: ApiFault, method: string): { status: number; body: ErrorBody } | null {
  if (fault === "403") {
    return {
      status: 403,
      body: { code: "role_required", message: "Your role does not allow this.", field_errors: {} },
    };
  }
  if (fault === "422" && method.toUpperCase() !== "GET") {
    return {
      status: 422,
      body: { code: "forced_refusal", message: "The server refused this change.", field_errors: {} },
    };
  }
  return null;
}
