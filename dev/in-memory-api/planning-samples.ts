import type { CommuteRequestDetail, SuggestionRun, Trip, TripStop, TripSuggestion } from "@/api/generated";

import { DRIVER, HEAD_OFFICE, NORTH_CAMP, VAN } from "./company";
import { buildAssignedTrip, buildPassenger } from "./driving";
import { buildTimestamp } from "./timestamps";

export function buildQueuedRequest(overrides: Partial<CommuteRequestDetail> = {}): CommuteRequestDetail {
  return {
    id: "queued-request",
    status: "submitted",
    requestor_name: "Ravi Menon",
    pickup_location: NORTH_CAMP,
    dropoff_location: HEAD_OFFICE,
    pickup_at: buildTimestamp("09:00"),
    passenger_count: 3,
    note: "",
    is_urgent: false,
    is_returned: false,
    created_at: buildTimestamp("06:00"),
    trip_id: null,
    can_requestor_cancel: true,
    status_changes: [{ status: "submitted", occurred_at: buildTimestamp("06:00"), reason: "" }],
    ride: null,
    ...overrides,
  };
}

const PICKUP_STOP: TripStop = {
  sequence: 1,
  location: NORTH_CAMP,
  planned_at: buildTimestamp("09:00"),
  estimated_arrival_at: null,
  arrived_at: null,
  is_skipped: false,
  pickup_count: 3,
  dropoff_count: 0,
};
const DROPOFF_STOP: TripStop = {
  ...PICKUP_STOP,
  sequence: 2,
  location: HEAD_OFFICE,
  planned_at: buildTimestamp("09:20"),
  pickup_count: 0,
  dropoff_count: 3,
};
const PLAN = {
  vehicle: VAN,
  driver: DRIVER,
  passenger_count: 3,
  planned_start_at: PICKUP_STOP.planned_at,
  planned_end_at: DROPOFF_STOP.planned_at,
  stops: [PICKUP_STOP, DROPOFF_STOP],
};

/** An assigned trip that carries the default queued request. */
export function buildHubTrip(overrides: Partial<Trip> = {}): Trip {
  const { id, requestor_name, passenger_count, pickup_at } = buildQueuedRequest();
  return buildAssignedTrip({
    ...PLAN,
    id: "hub-trip",
    reference: "T-2319",
    route: { ...buildAssignedTrip().route, destination_name: HEAD_OFFICE.name, stop_count: 2 },
    passengers: [
      { ...buildPassenger(requestor_name, 1, 2), request_id: id, passenger_count, requested_pickup_at: pickup_at },
    ],
    ...overrides,
  });
}

/** A trip on its way to the first stop, which it is expected to reach at 07:48. */
export function buildRunningHubTrip(overrides: Partial<Trip> = {}): Trip {
  return buildHubTrip({
    status: "in_progress",
    started_at: buildTimestamp("07:30"),
    route: { ...buildHubTrip().route, next_stop: { ...PICKUP_STOP, estimated_arrival_at: buildTimestamp("07:48") } },
    position: { latitude: 4.87, longitude: 7.03, speed_kmh: 52, recorded_at: buildTimestamp("07:41") },
    ...overrides,
  });
}

export function buildSuggestion(overrides: Partial<TripSuggestion> = {}): TripSuggestion {
  return {
    ...PLAN,
    id: "suggestion",
    requests: [buildQueuedRequest()],
    trip_reference: null,
    refusal_message: null,
    ...overrides,
  };
}

export function buildSuggestionRun(overrides: Partial<SuggestionRun> = {}): SuggestionRun {
  return {
    id: "run",
    date: "2027-01-08",
    start_hour: 0,
    end_hour: 24,
    search: "",
    status: "completed",
    progress_percent: 100,
    request_count: 12,
    pooled_request_count: 11,
    distance_change_percent: -41,
    suggestions: [buildSuggestion()],
    unplaced_requests: [],
    ...overrides,
  };
}
