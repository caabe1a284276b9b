import { http } from "msw";

import type {
  DriverActionRequest,
  LocationSummary,
  OutcomeReportRequest,
  PositionReceipt,
  ScoreBreakdown,
  ScoreSummary,
  TodayTrips,
  Trip,
  TripCloseRequest,
  TripPassenger,
  TripStop,
} from "@/api/generated";

import { createCollection } from "./collection";
import { DRIVER, HEAD_OFFICE, MAIN_STORE, NORTH_CAMP, VAN } from "./company";
import { buildApiUrl, replyWithPage, replyWithRow } from "./replies";
import { buildTimestamp } from "./timestamps";

export const driverTrips = createCollection<Trip>();

export const PERFECT_BREAKDOWN: ScoreBreakdown = {
  mean_lateness_minutes: 0,
  lateness_penalty: 0,
  overspeed_sample_count: 0,
  overspeed_penalty: 0,
  max_speed_kmh: null,
  max_speed_at: null,
  unmarked_passenger_count: 0,
  unmarked_penalty: 0,
  tracked_ratio: 0.98,
  closed_by_name: DRIVER.name,
  is_closed_by_planner: false,
};

const SCORE_SUMMARY: ScoreSummary = {
  start_date: "2026-12-10",
  end_date: "2027-01-08",
  trip_count: 58,
  average_score: 93,
  average_score_change: 2,
  series: [{ date: "2027-01-07", average_score: 93, trip_count: 58 }],
};

export function buildStop(
  sequence: number,
  location: LocationSummary,
  plannedTime: string,
  arrivalTime?: string,
): TripStop {
  return {
    sequence,
    location,
    planned_at: buildTimestamp(plannedTime),
    arrived_at: arrivalTime ? buildTimestamp(arrivalTime) : null,
    estimated_arrival_at: null,
    is_skipped: false,
    pickup_count: 0,
    dropoff_count: 0,
  };
}

/** The request's id is the passenger's `name`. */
export function buildPassenger(
  name: string,
  pickupSequence: number,
  dropoffSequence: number,
  outcome: TripPassenger["outcome"] = "pending",
): TripPassenger {
  return {
    request_id: name,
    name,
    passenger_count: 1,
    note: "",
    requested_pickup_at: buildTimestamp("07:40"),
    pickup_stop_sequence: pickupSequence,
    dropoff_stop_sequence: dropoffSequence,
    outcome,
    outcome_at: outcome === "pending" ? null : buildTimestamp("07:41"),
    picked_up_at: null,
  };
}

/** Two passengers board at North Camp at 07:40. Mei rides to Head Office, and Ravi on to Main Store. */
export function buildAssignedTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: "driver-trip",
    reference: "T-2318",
    status: "assigned",
    vehicle: VAN,
    driver: DRIVER,
    passenger_count: 2,
    planned_start_at: buildTimestamp("07:40"),
    planned_end_at: buildTimestamp("08:14"),
    start_available_at: buildTimestamp("00:00"),
    started_at: null,
    closed_at: null,
    end_reason: "",
    route: {
      origin_name: NORTH_CAMP.name,
      destination_name: MAIN_STORE.name,
      stop_count: 3,
      reached_stop_count: 0,
      next_stop: null,
      delay_minutes: 0,
    },
    position: null,
    attention_reasons: [],
    is_reassignment_required: false,
    reassignment_reason: null,
    score: null,
    score_breakdown: null,
    stops: [buildStop(1, NORTH_CAMP, "07:40"), buildStop(2, HEAD_OFFICE, "07:54"), buildStop(3, MAIN_STORE, "08:14")],
    passengers: [buildPassenger("Mei", 1, 2), buildPassenger("Ravi", 1, 3)],
    ...overrides,
  };
}

export function buildRunningTrip(overrides: Partial<Trip> = {}): Trip {
  return buildAssignedTrip({ status: "in_progress", started_at: buildTimestamp("07:30"), ...overrides });
}

export function buildClosedTrip(overrides: Partial<Trip> = {}): Trip {
  const closed_at = buildTimestamp("07:42");
  return buildRunningTrip({
    status: "closed",
    closed_at,
    score: 100,
    score_breakdown: PERFECT_BREAKDOWN,
    ...overrides,
  });
}

function updateTrip(tripId: string, getChanges: (trip: Trip) => Partial<Trip>): Response {
  const trip = driverTrips.findRow(tripId);
  if (trip) driverTrips.saveRows({ ...trip, ...getChanges(trip) });
  return replyWithRow(driverTrips.findRow(tripId));
}

export const drivingHandlers = [
  http.get(buildApiUrl("/trips/today"), () => {
    const trips = driverTrips.listRows().filter((trip) => trip.status !== "cancelled" && trip.driver.id === DRIVER.id);
    return replyWithRow({ trips } satisfies TodayTrips);
  }),
  http.get(buildApiUrl("/trips/scores"), () =>
    replyWithPage(driverTrips.listRows().filter((trip) => trip.status === "closed")),
  ),
  http.get(buildApiUrl("/trips/scores/summary"), () => replyWithRow(SCORE_SUMMARY)),
  http.get(buildApiUrl("/trips/:id"), ({ params }) => {
    const trip = driverTrips.findRow(params.id);
    return replyWithRow(trip?.driver.id === DRIVER.id ? trip : undefined);
  }),
  http.post<{ id: string }>(buildApiUrl("/trips/:id/start"), ({ params }) =>
    updateTrip(params.id, (trip) => ({
      status: "in_progress",
      started_at: trip.started_at ?? new Date().toISOString(),
    })),
  ),
  http.post<{ id: string; sequence: string }, Required<DriverActionRequest>>(
    buildApiUrl("/trips/:id/stops/:sequence/arrive"),
    async ({ params, request }) => {
      const { occurred_at } = await request.json();
      return updateTrip(params.id, ({ stops }) => ({
        stops: stops.map((row) =>
          row.sequence === Number(params.sequence) ? { ...row, arrived_at: occurred_at } : row,
        ),
      }));
    },
  ),
  http.post<{ id: string; requestId: string }, Required<OutcomeReportRequest>>(
    buildApiUrl("/trips/:id/passengers/:requestId/outcome"),
    async ({ params, request }) => {
      const { outcome, occurred_at } = await request.json();
      return updateTrip(params.id, ({ passengers }) => ({
        passengers: passengers.map((row) =>
          row.request_id === params.requestId ? { ...row, outcome, outcome_at: occurred_at } : row,
        ),
      }));
    },
  ),
  http.post<{ id: string }, Required<TripCloseRequest>>(
    buildApiUrl("/trips/:id/close"),
    async ({ params, request }) => {
      const { reason } = await request.json();
      return updateTrip(params.id, ({ id, stops, passengers }) =>
        buildClosedTrip({ id, stops, passengers, end_reason: reason }),
      );
    },
  ),
  http.post(buildApiUrl("/trips/:id/positions"), ({ params }) => {
    const trip = driverTrips.findRow(params.id);
    return replyWithRow(trip && ({ status: trip.status } satisfies PositionReceipt));
  }),
];
