import type { Page } from "@playwright/test";

import { disconnectApi } from "../support/api-conditions";
import { pressButton, pressButtons } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";
import { getVisibleText } from "../support/fixtures";
import { createTestHub } from "../support/hub";
import { takePhoto } from "../support/photos";

const REFUSAL = {
  code: "location_not_assigned",
  message: "Loading end is recorded at Pipe Yard, which is not one of your sites.",
  field_errors: {},
};

async function openActiveLoad(page: Page) {
  await pressButton(page, "Record loading end");
  await page.getByRole("textbox", { name: "Quantity loaded" }).waitFor();
}

function fillQuantity(page: Page, text: string) {
  return page.getByRole("textbox", { name: "Quantity loaded" }).fill(text);
}

async function fillShortage(page: Page) {
  await fillQuantity(page, "36");
  await page.getByRole("textbox", { name: "Remark" }).fill("4 joints have damaged threads");
  await takePhoto(page);
}

/** The server never receives these events, so the seeded journeys stay unchanged. */
function interceptEvents(page: Page, status: number, json: object) {
  return page.route("**/segments/*/events", (route) => route.fulfill({ status, json }));
}

async function recordRefusedEvent(page: Page) {
  await openActiveLoad(page);
  await interceptEvents(page, 403, REFUSAL);
  await fillShortage(page);
  await pressButton(page, "Record loading end");
  await getVisibleText(page, REFUSAL.message).waitFor();
  await page.getByRole("status").waitFor({ state: "hidden" });
}

describeScreen("loads", {
  login: "clerk",
  async open(page) {
    await getVisibleText(page, "Expected").waitFor();
    if (await getVisibleText(page, "Choose a load").isVisible()) await openActiveLoad(page);
  },
  dataStates: LIST_STATES,
  otherStates: {
    "no-site": {
      login: async () => (await createTestHub()).createUser("clerk"),
      open: (page) => getVisibleText(page, "You have no site yet").waitFor(),
    },
  },
});

describeScreen("segment", {
  login: "clerk",
  open: openActiveLoad,
  dataStates: LIST_STATES,
  otherStates: {
    start: { open: (page) => pressButton(page, /^Scaffolding/) },
    shortage: { act: fillShortage },
    invalid: { act: (page) => fillQuantity(page, "36").then(() => pressButton(page, "Record loading end")) },
    ambiguous: { act: (page) => fillQuantity(page, "1,200").then(() => pressButton(page, "Record loading end")) },
    "camera-denied": {
      settings: { isCameraDenied: true },
      async act(page) {
        await pressButton(page, "Take a photo");
        await getVisibleText(page, "Camera access is off").scrollIntoViewIfNeeded();
      },
    },
    unsent: {
      async act(page) {
        await disconnectApi(page);
        await fillShortage(page);
        await pressButton(page, "Record loading end");
      },
    },
    refused: { open: recordRefusedEvent },
    delivered: { open: (page) => pressButton(page, /^Cement/) },
    "photo-viewer": { open: (page) => pressButton(page, /^Cement/), act: (page) => pressButton(page, /^View photo/) },
    steps: { open: (page) => pressButton(page, /^Cement/), act: (page) => pressButton(page, /^Record a step again/) },
    again: {
      open: (page) => pressButton(page, /^Cement/),
      act: (page) => pressButtons(page, /^Record a step again/, /unloading end again/),
    },
    "loading-unconfirmed": {
      login: "storeclerk",
      open: (page) => pressButton(page, /^Drill pipe/),
      act: (page) => pressButton(page, "Record unloading start"),
    },
  },
});

describeScreen("driver-journeys", {
  login: "driver",
  open: (page) => getVisibleText(page, "Journeys · 1").click(),
  otherStates: {
    empty: {
      login: async () => (await createTestHub()).createUser("driver"),
      open: (page) => page.getByRole("radio", { name: "Journeys" }).click(),
    },
    running: {
      async act(page) {
        await disconnectApi(page);
        await pressButtons(page, /^Open journey/, "Record loading start");
        await page.getByRole("textbox", { name: "Remark" }).waitFor();
        await pressButtons(page, "Record loading start", "Back", "Back");
        await page.getByRole("status").waitFor({ state: "hidden" });
      },
    },
  },
});

describeScreen("assigned-journey", {
  login: "clerk",
  open: (page) => openActiveLoad(page).then(() => pressButton(page, /^Journey J-/)),
  dataStates: DETAIL_STATES,
});

describeScreen("segment-fix", {
  login: "clerk",
  open: (page) => recordRefusedEvent(page).then(() => pressButton(page, "Fix and resend")),
});

describeScreen("outbox", {
  login: "clerk",
  async open(page) {
    await interceptEvents(page, 201, {});
    await pressButton(page, /^Valves/);
    await pressButton(page, "Record unloading start");
    await page
      .getByText(/ · sent$/)
      .nth(2)
      .waitFor();
    await page.goto("/loads");
    await recordRefusedEvent(page);
    await disconnectApi(page);
    await page.goto("/loads");
    await pressButtons(page, /^Scaffolding/, "Record loading start");
    await getVisibleText(page, / · not sent$/).waitFor();
    await page.goto("/outbox");
    await getVisibleText(page, "Waiting for a connection").waitFor();
  },
  otherStates: {
    empty: { open: (page) => page.getByRole("tab", { name: "Outbox" }).click() },
    discard: { act: (page) => pressButton(page, "Discard") },
    "from-banner": { act: (page) => page.goto("/loads").then(() => pressButton(page, /^Offline/)) },
  },
});
