import type { Page } from "@playwright/test";

import type { Trip } from "@/api/generated";

import { disconnectApi, hideRandomSuffixes } from "../support/api-conditions";
import { pressButtons } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";
import { getVisibleText } from "../support/fixtures";
import { createTestHub } from "../support/hub";
import { createAssignedTrip, createRequest } from "../support/rides";

type PooledTrip = Awaited<ReturnType<typeof createPooledTrip>>;

/** One request boards at stop 1 and two at stop 2, which is due now. All ride to stop 3. */
async function createPooledTrip() {
  const hub = await createTestHub();
  const bookRide = async (name: string, overrides: object) =>
    createRequest(hub, await hub.createUser("requestor", { name }), {
      dropoff_location_id: hub.plant.id,
      ...overrides,
    });
  const [planner, driver, vehicle, ...commuteRequests] = await Promise.all([
    hub.createUser("planner", { name: "Zora Bankole" }),
    hub.createUser("driver"),
    hub.createVehicle(),
    bookRide("Zuri Mensah", { passenger_count: 3 }),
    bookRide("Yusuf Silva", { pickup_location_id: hub.office.id, passenger_count: 2, note: "Waiting at gate B" }),
    bookRide("Yuki Tanaka", { pickup_location_id: hub.office.id }),
  ]);
  const requestIds = commuteRequests.map(({ id }) => id);
  const trip = await planner.api.post("/trips", {
    request_ids: requestIds,
    vehicle_id: vehicle.id,
    driver_id: driver.id,
    stops: [hub.camp, hub.office, hub.plant].map(({ id }, index) => ({
      location_id: id,
      planned_at: new Date(Date.now() + (index - 1) * 14 * 60_000).toISOString(),
    })),
  });
  return { planner, driver, requestIds, tripPath: `/trips/${trip.id}` };
}

async function driveToSecondStop({ driver, requestIds, tripPath }: PooledTrip) {
  await driver.api.post(`${tripPath}/start`);
  await driver.api.post(`${tripPath}/stops/1/arrive`, { occurred_at: new Date(Date.now() - 14 * 60_000) });
  await driver.api.post(`${tripPath}/passengers/${requestIds[0]}/outcome`, { outcome: "picked_up" });
}

/** Returns a login whose driver has a pooled trip on which `steps` have run. */
function buildLogin(...steps: ((pooledTrip: PooledTrip) => Promise<unknown>)[]) {
  return async () => {
    const pooledTrip = await createPooledTrip();
    for (const runStep of steps) await runStep(pooledTrip);
    return pooledTrip.driver;
  };
}

async function reportVehiclesOutOfService(page: Page) {
  await page.route("**/trips/today", async (route) => {
    const response = await route.fetch();
    const trips = (await response.json()).trips.map((trip: Trip) => ({
      ...trip,
      is_reassignment_required: true,
      reassignment_reason: `${trip.vehicle.plate} is out of service.`,
    }));
    await route.fulfill({ response, json: { trips } });
  });
  await page.reload();
  await getVisibleText(page, /is out of service/).waitFor();
  await page.unrouteAll({ behavior: "wait" });
}

const LAST_STOP_BUTTONS = ["Picked up, Yusuf Silva", "Arrived at stop"];

describeScreen("driver-today", {
  login: "driver",
  rewriteReplies: hideRandomSuffixes,
  open: (page) => page.getByRole("button", { name: "Start", exact: true }).first().waitFor(),
  dataStates: LIST_STATES,
  otherStates: {
    "location-denied": {
      login: buildLogin(),
      settings: { isLocationDenied: true },
      act: (page) => pressButtons(page, "Start"),
    },
    "early-start": {
      login: async () => (await createAssignedTrip(await createTestHub())).driver,
      act: (page) => pressButtons(page, "Start"),
    },
    "out-of-service": { act: reportVehiclesOutOfService },
    running: { login: buildLogin(driveToSecondStop), open: (page) => getVisibleText(page, "Continue trip").waitFor() },
  },
});

describeScreen("driver-trip-assigned", {
  login: "driver",
  open: (page) => pressButtons(page, /^Next/i),
  dataStates: DETAIL_STATES,
  otherStates: {
    cancelled: {
      login: buildLogin(({ planner, tripPath }) =>
        planner.api.post(`${tripPath}/cancel`, { reason: "The shift was moved" }),
      ),
      open: (page) => pressButtons(page, /^Inbox/, /^New trip/),
    },
    reassigned: {
      async open(page) {
        await page.goto(`/driver-trip/${crypto.randomUUID()}`);
        await getVisibleText(page, "This trip is no longer yours").waitFor();
      },
    },
  },
});

describeScreen("driver-trip-running", {
  login: buildLogin(driveToSecondStop),
  rewriteReplies: hideRandomSuffixes,
  async open(page) {
    await pressButtons(page, /^In progress/i, "Arrived at stop", /^Picked up, Yuki/);
    await getVisibleText(page, "Sharing").waitFor();
  },
  dataStates: ["offline"],
  otherStates: {
    "between-stops": { open: (page) => pressButtons(page, "Continue trip") },
    "not-sharing": { settings: { isLocationDenied: true }, open: (page) => pressButtons(page, "Continue trip") },
    "no-show": { act: (page) => pressButtons(page, /^No-show,/) },
    "drop-off": { act: (page) => pressButtons(page, ...LAST_STOP_BUTTONS) },
    "ready-to-close": { act: (page) => pressButtons(page, ...LAST_STOP_BUTTONS, "Everyone dropped off") },
    "close-on-board": { act: (page) => pressButtons(page, ...LAST_STOP_BUTTONS, "Close trip") },
    "close-reason": {
      act: (page) => pressButtons(page, "Close trip early", "Drop off and continue", "Close with this reason"),
    },
    "score-pending": {
      act: (page) =>
        disconnectApi(page).then(() => pressButtons(page, ...LAST_STOP_BUTTONS, "Close trip", "Drop off and close")),
    },
  },
});

async function openScores(page: Page) {
  await page.goto("/scores");
  await getVisibleText(page, "30-day average").waitFor();
}

const createClosedTripLogin = buildLogin(driveToSecondStop, ({ planner, tripPath }) =>
  planner.api.post(`${tripPath}/close`, { reason: "The road to the plant is flooded" }),
);

describeScreen("driver-trip-closed", {
  login: "driver",
  rewriteReplies: hideRandomSuffixes,
  open: (page) => openScores(page).then(() => pressButtons(page, /^\d+ .+ → /)),
  otherStates: {
    "by-planner": { login: createClosedTripLogin, open: (page) => pressButtons(page, /^80 /) },
    "day-done": { login: createClosedTripLogin, open: (page) => getVisibleText(page, "No more trips today").waitFor() },
  },
});

describeScreen("driver-scores", { login: "driver", open: openScores, dataStates: LIST_STATES });
