import { http, type HttpHandler } from "msw";

import type {
  CommuteRequestDetail,
  DraftStopRequest,
  DriverScore,
  LiveBoard,
  QueueSummary,
  SuggestionRun,
  SuggestionSelectionRequest,
  Trip,
  TripCreateRequest,
  TripDraftRequest,
  TripProposal,
} from "@/api/generated";
import { countPassengers } from "@/utils/passenger-count";

import { createCollection, type Collection } from "./collection";
import { locations, NORTH_CAMP } from "./company";
import { buildHubTrip, buildSuggestionRun } from "./planning-samples";
import { buildApiUrl, replyWithPage, replyWithRow } from "./replies";
import { buildTimestamp } from "./timestamps";

export const queuedRequests = createCollection<CommuteRequestDetail>();
export const hubTrips = createCollection<Trip>();
export const suggestionRuns = createCollection<SuggestionRun>();

/** `prefix` is the start of a timestamp: a date, or a date and an hour. */
function listWaitingRequests(prefix = ""): CommuteRequestDetail[] {
  return queuedRequests.listRows().filter((row) => row.status === "submitted" && row.pickup_at.startsWith(prefix));
}

function summarizeQueue(): QueueSummary {
  const requests = listWaitingRequests();
  const urgentRequests = requests.filter((request) => request.is_urgent);
  const listPrefixes = (template: string): string[] => [
    ...new Set(requests.map((request) => request.pickup_at.slice(0, template.length))),
  ];
  return {
    waiting_count: requests.length,
    urgent_count: urgentRequests.length,
    earliest_urgent_pickup_at: urgentRequests[0]?.pickup_at ?? null,
    returned_count: requests.filter((request) => request.is_returned).length,
    days: listPrefixes("YYYY-MM-DD").map((date) => ({ date, request_count: listWaitingRequests(date).length })),
    hours: listPrefixes("YYYY-MM-DDTHH").map((hour) => ({
      is_priority: false,
      starts_at: `${hour}:00:00+05:30`,
      request_count: listWaitingRequests(hour).length,
      passenger_count: countPassengers(listWaitingRequests(hour)),
    })),
  };
}

/** Echoes the draft. Without stops, pickups precede drop-offs; a stop without a time gets 09:00, 09:10 and so on. */
function buildProposal({ request_ids, stops = [] }: TripDraftRequest): TripProposal {
  const requests = queuedRequests.listRows().filter((request) => request_ids.includes(request.id));
  const locationIds = new Set([
    ...requests.map((request) => request.pickup_location.id),
    ...requests.map((request) => request.dropoff_location.id),
  ]);
  const draftStops: DraftStopRequest[] = stops.length > 0 ? stops : [...locationIds].map((id) => ({ location_id: id }));
  return {
    requests,
    passenger_count: countPassengers(requests),
    stops: draftStops.map(({ location_id, planned_at }, index) => ({
      location: locations.findRow(location_id) ?? NORTH_CAMP,
      planned_at: planned_at ?? buildTimestamp(`09:${index}0`),
      pickup_count: countPassengers(requests.filter((request) => request.pickup_location.id === location_id)),
      dropoff_count: countPassengers(requests.filter((request) => request.dropoff_location.id === location_id)),
      pickups: [],
      dropoffs: [],
    })),
    reservation_starts_at: buildTimestamp("09:00"),
    reservation_ends_at: buildTimestamp("10:00"),
    error: null,
  };
}

/** Saves `changes` to the row and returns it. An unknown id is left to the requestor's and the driver's handlers. */
function createRowHandler<Row extends { id: string }>(
  method: "get" | "post" | "put",
  path: string,
  collection: Collection<Row>,
  changes: Partial<NoInfer<Row>> = {},
): HttpHandler {
  return http[method](buildApiUrl(path), ({ params }) => {
    const row = collection.findRow(params.id);
    if (!row) return undefined;
    collection.saveRows({ ...row, ...changes });
    return replyWithRow(collection.findRow(row.id));
  });
}

export const planningHandlers = [
  http.get(buildApiUrl("/requests"), ({ request }) => {
    const { scope, date } = Object.fromEntries(new URL(request.url).searchParams);
    return scope === "queue" ? replyWithPage(listWaitingRequests(date)) : undefined;
  }),
  http.get(buildApiUrl("/requests/queue-summary"), () => replyWithRow(summarizeQueue())),
  createRowHandler("get", "/requests/:id", queuedRequests),
  createRowHandler("post", "/requests/:id/cancel", queuedRequests, { status: "cancelled" }),

  http.get(buildApiUrl("/trips"), ({ request }) => {
    const status = new URL(request.url).searchParams.get("status");
    return replyWithPage(hubTrips.listRows().filter((trip) => !status || trip.status === status));
  }),
  http.get(buildApiUrl("/trips/board"), () => {
    const trips = hubTrips.listRows();
    const unflaggedTrips = trips.filter((trip) => trip.attention_reasons.length === 0);
    const upcomingTrips = unflaggedTrips.filter((trip) => trip.status === "assigned");
    return replyWithRow({
      attention_trips: trips.filter((trip) => !unflaggedTrips.includes(trip)),
      running_trips: unflaggedTrips.filter((trip) => trip.status === "in_progress"),
      upcoming_trips: upcomingTrips,
      running_count: trips.filter((trip) => trip.status === "in_progress").length,
      upcoming_count: upcomingTrips.length,
    } satisfies LiveBoard);
  }),
  http.post<never, TripDraftRequest>(buildApiUrl("/trips/proposal"), async ({ request }) =>
    replyWithRow(buildProposal(await request.json())),
  ),
  http.post<never, TripCreateRequest>(buildApiUrl("/trips"), async ({ request }) => {
    const trip = buildHubTrip({ id: (await request.json()).id });
    hubTrips.saveRows(trip);
    return replyWithRow(trip);
  }),
  http.get(buildApiUrl("/drivers/:id/score"), () => replyWithRow({ average_score: 97 } satisfies DriverScore)),
  createRowHandler("get", "/trips/:id", hubTrips),
  createRowHandler("put", "/trips/:id", hubTrips),
  createRowHandler("post", "/trips/:id/reassign", hubTrips),
  createRowHandler("post", "/trips/:id/cancel", hubTrips, { status: "cancelled" }),
  createRowHandler("post", "/trips/:id/close", hubTrips, { status: "closed" }),

  http.post(buildApiUrl("/suggestion-runs"), () => {
    const run = buildSuggestionRun({ id: "started-run", status: "solving", progress_percent: 40, suggestions: [] });
    suggestionRuns.saveRows(run);
    return replyWithRow(run);
  }),
  http.get(buildApiUrl("/suggestion-runs/:id"), ({ params }) => replyWithRow(suggestionRuns.findRow(params.id))),
  http.post<{ id: string }, SuggestionSelectionRequest>(
    buildApiUrl("/suggestion-runs/:id/trips"),
    async ({ params, request }) => {
      const { suggestion_ids } = await request.json();
      const run = suggestionRuns.findRow(params.id);
      if (run) {
        const suggestions = run.suggestions.map((suggestion, index) =>
          suggestion_ids.includes(suggestion.id) ? { ...suggestion, trip_reference: `T-${2400 + index}` } : suggestion,
        );
        suggestionRuns.saveRows({ ...run, suggestions });
      }
      return replyWithRow(suggestionRuns.findRow(params.id));
    },
  ),
];
