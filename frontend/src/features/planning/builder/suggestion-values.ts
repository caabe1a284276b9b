import type { TripSuggestion } from "@/api/generated";

import { toPlannedStop } from "./draft-stops";
import type { TripFormValues } from "./trip-form";

/** Leaves out the requests that left the queue. If any did, or the start has passed, the server proposes new stops. */
export function buildSuggestionValues(suggestion: TripSuggestion, now: Date): TripFormValues {
  const waitingRequests = suggestion.requests.filter(({ status }) => status === "submitted");
  // The builder needs at least one request. Saving then reports what happened to it.
  const includedRequests = waitingRequests.length > 0 ? waitingRequests : suggestion.requests;
  const isOutdated =
    includedRequests.length < suggestion.requests.length || new Date(suggestion.planned_start_at) < now;
  return {
    request_ids: includedRequests.map(({ id }) => id),
    stops: isOutdated ? [] : suggestion.stops.map(toPlannedStop),
    vehicle: suggestion.vehicle,
    driver: suggestion.driver,
  };
}
