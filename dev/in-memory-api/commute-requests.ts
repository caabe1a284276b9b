import { http } from "msw";

import type {
  CommuteRequestCreateRequest,
  CommuteRequestDetail,
  LiveState,
  OpenRequests,
  RequestStatus,
  Ride,
  TripPosition,
} from "@/api/generated";

import { createCollection } from "./collection";
import { HEAD_OFFICE, locations, NORTH_CAMP, VAN } from "./company";
import { buildApiUrl, replyWithPage, replyWithRow } from "./replies";
import { buildTimestamp } from "./timestamps";

const OPEN_STATUSES: RequestStatus[] = ["submitted", "assigned", "in_progress"];

export const RIDE_TRIP_ID = "ride-trip";

export const RIDE: Ride = {
  trip_reference: "T-2318",
  vehicle: VAN,
  driver_first_name: "Samuel",
  pickup_stop: { sequence: 1, planned_at: buildTimestamp("07:50"), arrived_at: null },
  dropoff_stop: { sequence: 2, planned_at: buildTimestamp("08:14"), arrived_at: null },
  outcome: "pending",
  outcome_at: null,
  picked_up_at: null,
};

export function applyStatusChange(
  commuteRequest: CommuteRequestDetail,
  status: RequestStatus,
  { time = "07:42", reason = "" } = {},
): CommuteRequestDetail {
  const change = { status, reason, occurred_at: buildTimestamp(time) };
  return { ...commuteRequest, status, status_changes: [...commuteRequest.status_changes, change] };
}

export const SUBMITTED_REQUEST: CommuteRequestDetail = {
  id: "request-1",
  status: "submitted",
  requestor_name: "Amara Okoye",
  pickup_location: NORTH_CAMP,
  dropoff_location: HEAD_OFFICE,
  pickup_at: buildTimestamp("07:45"),
  passenger_count: 2,
  note: "Gate B",
  is_urgent: false,
  is_returned: false,
  created_at: buildTimestamp("05:05"),
  trip_id: null,
  can_requestor_cancel: true,
  status_changes: [{ status: "submitted", occurred_at: buildTimestamp("05:05"), reason: "" }],
  ride: null,
};

export const ASSIGNED_REQUEST: CommuteRequestDetail = {
  ...applyStatusChange(SUBMITTED_REQUEST, "assigned", { time: "06:10" }),
  trip_id: RIDE_TRIP_ID,
  ride: RIDE,
};

export const RUNNING_REQUEST: CommuteRequestDetail = {
  ...applyStatusChange(ASSIGNED_REQUEST, "in_progress", { time: "07:41" }),
  can_requestor_cancel: false,
};

export function buildLiveState(position: Partial<TripPosition> = {}, pickupTime = "07:48"): LiveState & { id: string } {
  return {
    id: RIDE_TRIP_ID,
    status: "in_progress",
    position: { latitude: 4.87, longitude: 7.01, speed_kmh: 40, recorded_at: buildTimestamp("07:41:50"), ...position },
    target_stop_sequence: 1,
    estimated_arrival_at: buildTimestamp(pickupTime),
    distance_km: 2.42,
    stops: [
      { sequence: 1, estimated_arrival_at: buildTimestamp(pickupTime), arrived_at: null },
      { sequence: 2, estimated_arrival_at: buildTimestamp("08:12"), arrived_at: null },
    ],
  };
}

export const ownRequests = createCollection<CommuteRequestDetail>();
/** Each row has the id of its trip. */
export const liveStates = createCollection<LiveState & { id: string }>();

export const commuteRequestHandlers = [
  http.get(buildApiUrl("/requests/open"), () =>
    replyWithRow({
      requests: ownRequests.listRows().filter((row) => OPEN_STATUSES.includes(row.status)),
      max_open_request_count: 3,
    } satisfies OpenRequests),
  ),
  http.get(buildApiUrl("/requests"), () =>
    replyWithPage(ownRequests.listRows().filter((row) => !OPEN_STATUSES.includes(row.status))),
  ),
  http.post<never, CommuteRequestCreateRequest>(buildApiUrl("/requests"), async ({ request }) => {
    const { pickup_location_id, dropoff_location_id, ...values } = await request.json();
    const pickup_location = locations.findRow(pickup_location_id);
    const dropoff_location = locations.findRow(dropoff_location_id);
    if (!pickup_location || !dropoff_location) return replyWithRow(undefined);
    const row = { ...SUBMITTED_REQUEST, ...values, pickup_location, dropoff_location };
    ownRequests.saveRows(row);
    return replyWithRow(row);
  }),
  http.get(buildApiUrl("/requests/:id"), ({ params }) => replyWithRow(ownRequests.findRow(params.id))),
  http.post(buildApiUrl("/requests/:id/cancel"), ({ params }) => {
    const row = ownRequests.findRow(params.id);
    if (row) ownRequests.saveRows({ ...applyStatusChange(row, "cancelled"), can_requestor_cancel: false });
    return replyWithRow(ownRequests.findRow(params.id));
  }),
  http.get(buildApiUrl("/trips/:id/live"), ({ params }) => replyWithRow(liveStates.findRow(params.id))),
];
