import type { Page } from "@playwright/test";

import type { SuggestionRun } from "@/api/generated";

import { createApiClient, getSeededAccount } from "../support/api";
import { pressButton, pressButtons } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";
import { API_URL } from "../support/environment";
import { getVisibleText } from "../support/fixtures";
import { chooseVehicle, selectRequests } from "../support/planning";

/** Late in the day, the seeded requests fall on tomorrow. */
async function openWholeQueue(page: Page) {
  await pressButton(page, "Today");
  await page.getByRole("radio", { name: "All dates" }).click();
  await page.getByRole("checkbox").first().waitFor();
}

async function openSelection(page: Page) {
  await openWholeQueue(page);
  await selectRequests(page, [1, 2, 3]);
}

async function openTrips(page: Page, scope: string) {
  await page.getByRole("tab", { name: "Trips" }).click();
  await page.getByRole("radio", { name: scope }).click();
}

async function openTrip(page: Page, scope: string, plate: string | RegExp) {
  await openTrips(page, scope);
  await getVisibleText(page, plate).click();
  await getVisibleText(page, "Stops").waitFor();
}

function openAssignedTrip(page: Page) {
  return openTrip(page, "Upcoming", "KT 551 BS");
}

/** Reloads a run in a state that the seed does not produce, or that passes too quickly to capture. */
async function reloadRun(page: Page, getOverrides: (run: SuggestionRun) => Partial<SuggestionRun>) {
  const runPath = `/suggestion-runs/${page.url().split("/").at(-1)}`;
  const planner = await createApiClient(getSeededAccount("planner"));
  const run = await planner.get(runPath);
  await page.route(`${API_URL}/api/v1${runPath}`, (route) => route.fulfill({ json: { ...run, ...getOverrides(run) } }));
  await page.reload();
  await getVisibleText(page, "All dates").waitFor();
}

describeScreen("queue", {
  login: "planner",
  open: (page) => page.getByRole("checkbox").first().waitFor(),
  dataStates: LIST_STATES,
  otherStates: {
    dates: { act: (page) => pressButton(page, "Today") },
    request: { act: (page) => pressButton(page, /^Details of/) },
    "cancel-request": { act: (page) => pressButtons(page, /^Details of/, "Cancel request", "Cancel and notify") },
  },
});

describeScreen("queue-selection", { login: "planner", open: openSelection });

describeScreen("trip-builder", {
  login: "planner",
  async open(page) {
    await openSelection(page);
    await pressButton(page, "Create trip");
    await page.getByLabel("Capacity used").waitFor();
  },
  dataStates: DETAIL_STATES,
  otherStates: {
    "seats-exceeded": {
      async act(page) {
        await chooseVehicle(page, "KT 117 VN");
        await pressButton(page, "Save and notify");
        await getVisibleText(page, /do not fit/).waitFor();
      },
    },
    "invalid-order": {
      async act(page) {
        await pressButton(page, "Move Jetty 2");
        await pressButton(page, "Move up");
        await page.getByRole("alert").waitFor();
      },
    },
    vehicles: { act: (page) => pressButton(page, /\d seats · /) },
    requests: { act: (page) => page.getByRole("button", { name: "Add a request" }).scrollIntoViewIfNeeded() },
    "add-request": { act: (page) => pressButton(page, "Add a request") },
  },
});

describeScreen("suggested-trips", {
  login: "planner",
  async open(page) {
    await openWholeQueue(page);
    await pressButton(page, "Suggest trips");
    await getVisibleText(page, "Pooled").waitFor();
  },
  dataStates: LIST_STATES,
  otherStates: {
    builder: {
      async act(page) {
        await getVisibleText(page, /^KT \d+ \w+$/).click();
        await page.getByLabel("Capacity used").waitFor();
      },
    },
    solving: { act: (page) => reloadRun(page, () => ({ status: "solving", progress_percent: 60 })) },
    failed: { act: (page) => reloadRun(page, () => ({ status: "failed" })) },
    "refused-and-unplaced": {
      act: (page) =>
        reloadRun(page, ({ suggestions }) => ({
          suggestions: suggestions.slice(0, 2).map((suggestion, index) => ({
            ...suggestion,
            ...(index === 0
              ? { trip_reference: "T-2400" }
              : { refusal_message: "Mei Tanaka’s request was cancelled." }),
          })),
          unplaced_requests: (suggestions.at(-1)?.requests ?? []).map((request) => ({
            request,
            reason: "no_driver_free",
            message: "No driver is free at 17:30.",
          })),
        })),
    },
  },
});

describeScreen("trips", {
  login: "planner",
  open: (page) => openTrips(page, "Today"),
  dataStates: LIST_STATES,
  otherStates: {
    "no-map": { settings: { isMapFailing: true } },
    closed: { open: (page) => openTrips(page, "Closed") },
    "no-match": {
      async act(page) {
        await pressButton(page, "Search trips");
        await page.getByRole("textbox").fill("zzzz");
        await getVisibleText(page, "Nothing matches").waitFor();
      },
    },
  },
});

describeScreen("planner-trip", {
  login: "planner",
  open: (page) => openTrip(page, "Running", "KT 236 VN"),
  dataStates: DETAIL_STATES,
  otherStates: {
    close: { act: (page) => pressButton(page, "Close trip") },
    closed: { open: (page) => openTrip(page, "Closed", /^KT \d+ \w+$/) },
    assigned: { open: openAssignedTrip },
    edit: { open: openAssignedTrip, act: (page) => pressButton(page, "Edit trip") },
    reassign: { open: openAssignedTrip, act: (page) => pressButton(page, "Reassign") },
    cancel: { open: openAssignedTrip, act: (page) => pressButton(page, "Cancel trip") },
  },
});
