import type { Page } from "@playwright/test";

import { hideRandomSuffixes } from "../support/api-conditions";
import { pressButton } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";
import { expect, getVisibleText } from "../support/fixtures";
import { createTestHub, type TestHub } from "../support/hub";
import {
  createAssignedTrip,
  createRequest,
  recordArrival,
  recordOutcome,
  uploadPosition,
  type TestTrip,
} from "../support/rides";

const MINUTE_MS = 60_000;
const BEFORE_PICKUP = { latitude: 4.878, longitude: 6.996 };
const AFTER_PICKUP = { latitude: 4.882, longitude: 7.018 };

type TripStep = (testTrip: TestTrip, hub: TestHub) => Promise<unknown>;

/** Moves the pickup to `offsetMinutes` from now, which a new request cannot ask for. */
function reschedulePickup(offsetMinutes: number): TripStep {
  return async ({ trip, planner, commuteRequest, vehicle, driver }, hub) => {
    const response = await planner.api.sendRequest("PUT", `/trips/${trip.id}`, {
      request_ids: [commuteRequest.id],
      vehicle_id: vehicle.id,
      driver_id: driver.id,
      stops: [hub.camp, hub.office].map((location, index) => ({
        location_id: location.id,
        planned_at: new Date(Date.now() + (offsetMinutes + index * 12) * MINUTE_MS).toISOString(),
      })),
    });
    expect(response.status).toBe(200);
  };
}

const startTrip: TripStep = ({ trip, driver }) => driver.api.post(`/trips/${trip.id}/start`);
const STARTED_STEPS = [reschedulePickup(8), startTrip];
const ARRIVED_STEPS: TripStep[] = [reschedulePickup(-1), startTrip, (testTrip) => recordArrival(testTrip, 1)];

/** Returns a `login` whose only ride is an assigned trip that has gone through `steps`. */
function buildRideLogin(...steps: TripStep[]) {
  return async () => {
    const hub = await createTestHub();
    const testTrip = await createAssignedTrip(hub, { note: "One tool bag. I will wait at gate B." });
    await hub.administrator.patch(`/users/${testTrip.requestor.id}`, { name: "Nneka Ward" });
    await hub.administrator.patch(`/users/${testTrip.driver.id}`, { name: "Tobias Ward" });
    for (const runStep of steps) await runStep(testTrip, hub);
    return testTrip.requestor;
  };
}

const createLiveLogin = buildRideLogin(...STARTED_STEPS, (testTrip) => uploadPosition(testTrip, BEFORE_PICKUP));
const createDelayedLogin = buildRideLogin(...STARTED_STEPS, (testTrip) =>
  uploadPosition(testTrip, { ...BEFORE_PICKUP, ageMs: 3 * MINUTE_MS }),
);
const createReturnedLogin = buildRideLogin(({ trip, planner }) => planner.api.post(`/trips/${trip.id}/cancel`));

async function createRequestorWithRequests(requestCount: number) {
  const hub = await createTestHub();
  const requestor = await hub.createUser("requestor", { name: "Nneka Ward" });
  for (let dayOffset = 1; dayOffset <= requestCount; dayOffset++) {
    const pickup_at = new Date(Date.now() + dayOffset * 24 * 60 * MINUTE_MS).toISOString();
    await createRequest(hub, requestor, { pickup_at });
  }
  return requestor;
}

function buildRideOpener(statusText: RegExp) {
  return async (page: Page) => {
    await pressButton(page, statusText);
    await getVisibleText(page, "Requested").waitFor();
  };
}

describeScreen("rides", {
  login: "employee",
  rewriteReplies: hideRandomSuffixes,
  open: (page) => getVisibleText(page, "Upcoming").waitFor(),
  dataStates: LIST_STATES,
  otherStates: {
    live: { login: createLiveLogin },
    delayed: { login: createDelayedLogin },
    "open-limit": { login: () => createRequestorWithRequests(3) },
    "not-entitled": { login: "contractor", open: (page) => getVisibleText(page, /does not include/).waitFor() },
  },
});

describeScreen("new-request", {
  login: "employee",
  async open(page) {
    await pressButton(page, /Assigned/);
    await pressButton(page, "Book the return");
    await getVisibleText(page, "Seats needed").waitFor();
  },
  otherStates: {
    blank: { open: (page) => pressButton(page, "New request") },
    locations: { act: (page) => pressButton(page, /^Drop-off:/) },
    invalid: {
      async act(page) {
        await pressButton(page, /^Pickup:/);
        await page.getByRole("textbox", { name: "Search locations" }).fill("North Camp");
        await page.getByRole("radio", { name: "North Camp" }).click();
      },
    },
    "open-limit": { login: () => createRequestorWithRequests(3), open: (page) => page.goto("/request/new") },
  },
});

describeScreen("ride", {
  login: "employee",
  rewriteReplies: hideRandomSuffixes,
  open: buildRideOpener(/Assigned/),
  dataStates: DETAIL_STATES,
  otherStates: {
    submitted: { open: buildRideOpener(/Submitted/) },
    cancel: { act: (page) => pressButton(page, "Cancel ride") },
    returned: { login: createReturnedLogin, open: buildRideOpener(/Submitted/) },
    completed: { open: buildRideOpener(/Completed/) },
    cancelled: {
      login: buildRideLogin(({ commuteRequest, planner }) =>
        planner.api.post(`/requests/${commuteRequest.id}/cancel`, { reason: "The road to the office is flooded." }),
      ),
      open: buildRideOpener(/Cancelled/),
    },
    "no-show": {
      login: buildRideLogin(...ARRIVED_STEPS, (testTrip) => recordOutcome(testTrip, "no_show")),
      open: buildRideOpener(/No-show/),
    },
  },
});

describeScreen("ride-live", {
  login: createLiveLogin,
  rewriteReplies: hideRandomSuffixes,
  open: buildRideOpener(/^On the way/i),
  dataStates: ["offline"],
  otherStates: {
    waiting: { login: buildRideLogin(...STARTED_STEPS) },
    delayed: { login: createDelayedLogin },
    "no-map": { login: createDelayedLogin, settings: { isMapFailing: true } },
    arrived: { login: buildRideLogin(...ARRIVED_STEPS, (testTrip, hub) => uploadPosition(testTrip, hub.camp)) },
    "on-board": {
      login: buildRideLogin(
        ...ARRIVED_STEPS,
        (testTrip) => recordOutcome(testTrip, "picked_up"),
        (testTrip) => uploadPosition(testTrip, AFTER_PICKUP),
      ),
    },
  },
});
