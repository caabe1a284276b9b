/** Returns an ApiError's message. Any other error has a technical message, which is logged instead of shown. */
export function getUserMessage(error: unknown): string {
  if (typeof error === "object" && error !== null && "field_errors" in error && "message" in error) {
    return String(error.message);
  }
  console.error("Unexpected error", error);
  return "Something went wrong. Try again.";
}
