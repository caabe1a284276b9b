import { listUnfinishedStops } from "@/widgets/trip-progress";

import { HEAD_OFFICE, NORTH_CAMP } from "../../../../../dev/in-memory-api/company";
import {
  buildAssignedTrip,
  buildClosedTrip,
  buildPassenger,
  buildRunningTrip,
  buildStop,
} from "../../../../../dev/in-memory-api/driving";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";
import { applyTripActions } from "./apply-trip-actions";
import { buildDropoffActions } from "./trip-actions";

const OCCURRED_AT = buildTimestamp("07:45");
const ROUND_TRIP = buildRunningTrip({
  stops: [buildStop(1, NORTH_CAMP, "07:40"), buildStop(2, HEAD_OFFICE, "07:54"), buildStop(3, NORTH_CAMP, "08:10")],
  passengers: [buildPassenger("Mei", 1, 2), buildPassenger("Ravi", 2, 3)],
});

const buildArrival = (sequence) => ({ type: "arrival", sequence });
const buildOutcome = (requestId, outcome) => ({ type: "outcome", requestId, outcome });

function applyActions(trip, ...actions) {
  const payloads = actions.map((action) => ({ tripId: trip.id, occurredAt: OCCURRED_AT, action }));
  return applyTripActions([trip], payloads)[0];
}

test("arriving at the first of two stops at one location reaches only that stop", () => {
  const trip = applyActions(ROUND_TRIP, buildArrival(1));

  expect(trip.stops.map((stop) => stop.arrived_at)).toEqual([OCCURRED_AT, null, null]);
});

test("a drop-off at a location that was visited before needs the arrival at its own stop", () => {
  const trip = applyActions(ROUND_TRIP, buildArrival(1), buildArrival(2), buildOutcome("Ravi", "picked_up"));

  const actions = buildDropoffActions(trip, [trip.passengers[1]]);

  expect(actions).toMatchObject([buildArrival(3), buildOutcome("Ravi", "dropped")]);
});

test("a no-show skips the stop that only this passenger needed", () => {
  const trip = applyActions(buildRunningTrip(), buildArrival(1), buildOutcome("Mei", "no_show"));

  expect(trip.stops.map((stop) => stop.is_skipped)).toEqual([false, true, false]);
});

test("a reached stop is not skipped when all of its passengers are no-shows", () => {
  const noShows = [buildOutcome("Mei", "no_show"), buildOutcome("Ravi", "no_show")];

  const trip = applyActions(buildRunningTrip(), buildArrival(1), ...noShows);

  expect(trip.stops.map((stop) => stop.is_skipped)).toEqual([false, true, true]);
});

test("a stop that never had a passenger is not skipped", () => {
  const cachedTrip = buildRunningTrip({ passengers: [buildPassenger("Ravi", 1, 3)] });

  const trip = applyActions(cachedTrip, buildArrival(1), buildOutcome("Ravi", "picked_up"));

  expect(trip.stops[1].is_skipped).toBe(false);
});

test("correcting a no-show puts the drop-off stop back on the route", () => {
  const cachedTrip = applyActions(buildRunningTrip(), buildArrival(1), buildOutcome("Mei", "no_show"));

  const trip = applyActions(cachedTrip, buildOutcome("Ravi", "picked_up"), buildOutcome("Mei", "picked_up"));

  expect(listUnfinishedStops(trip).map((stop) => stop.sequence)).toEqual([2, 3]);
});

test("actions that the snapshot already contains change nothing", () => {
  const actions = [
    { type: "start", startedTrip: buildRunningTrip() },
    buildArrival(1),
    buildOutcome("Mei", "no_show"),
    buildOutcome("Mei", "picked_up"),
    buildOutcome("Ravi", "no_show"),
    buildArrival(2),
    buildOutcome("Mei", "dropped"),
    { type: "close", reason: "" },
  ];
  const expectedTrip = applyActions(buildAssignedTrip(), ...actions);

  const snapshots = actions.map((_, index) => applyActions(buildAssignedTrip(), ...actions.slice(0, index + 1)));

  snapshots.forEach((snapshot) => expect(applyActions(snapshot, ...actions)).toEqual(expectedTrip));
});

test("a queued outcome leaves a cancelled passenger cancelled", () => {
  const cachedTrip = buildRunningTrip({ passengers: [buildPassenger("Mei", 1, 2, "cancelled")] });

  const trip = applyActions(cachedTrip, buildOutcome("Mei", "picked_up"));

  expect(trip.passengers[0].outcome).toBe("cancelled");
});

test("a queued close keeps the planner's close", () => {
  const cachedTrip = buildClosedTrip({ end_reason: "Road closed" });

  expect(applyActions(cachedTrip, { type: "close", reason: "" })).toEqual(cachedTrip);
});

test("the reply to Start replaces an outdated cached plan", () => {
  expect(applyActions(buildAssignedTrip(), { type: "start", startedTrip: ROUND_TRIP })).toEqual(ROUND_TRIP);
});

test("the reply to Start adds a trip that the snapshot lacks", () => {
  const payload = { tripId: ROUND_TRIP.id, action: { type: "start", startedTrip: ROUND_TRIP } };

  expect(applyTripActions([], [payload])).toEqual([ROUND_TRIP]);
});
