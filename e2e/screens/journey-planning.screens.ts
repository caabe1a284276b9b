import type { Page } from "@playwright/test";

import { failApi } from "../support/api-conditions";
import { pressButtons } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";
import { overrideReply } from "../support/screen-steps";

async function openList(page: Page, filterLabel = "Active") {
  await page.goto("/journeys");
  await page.getByRole("radio", { name: filterLabel }).click();
}

async function openJourney(page: Page, filterLabel: string, cardName: RegExp) {
  await openList(page, filterLabel);
  await pressButtons(page, cardName);
  await page.getByRole("heading", { name: /J-\d+$/ }).waitFor();
}

const openFlaggedJourney = (page: Page) => openJourney(page, "Active", /Quantities differ/);
const openDraft = (page: Page) => openJourney(page, "Drafts", /No driver yet/);

function scrollToHeading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true }).evaluate((element) => element.scrollIntoView());
}

describeScreen("journeys", {
  login: "planner",
  open: (page) => openList(page),
  dataStates: LIST_STATES,
  otherStates: {
    flagged: { open: (page) => openList(page, "Flagged") },
    "no-match": {
      async act(page) {
        await pressButtons(page, "Filter by date", "Done");
        await page.getByRole("textbox", { name: "Search journeys" }).fill("Gravel");
      },
    },
  },
});

describeScreen("journey-detail", {
  login: "planner",
  open: openFlaggedJourney,
  dataStates: DETAIL_STATES,
  otherStates: {
    records: { act: (page) => scrollToHeading(page, "Segment 1") },
    conflicts: { act: (page) => scrollToHeading(page, "Conflicting records") },
    plan: { act: (page) => scrollToHeading(page, "Plan") },
    cancelled: { open: (page) => openJourney(page, "Cancelled", /Pump spares/) },
    "vehicle-lost": {
      act: overrideReply(/\/api\/v1\/journeys\/[\w-]{36}$/, {
        is_reassignment_required: true,
        reassignment_reason: "KT 260 TK is out of service.",
      }),
    },
    reassign: { act: (page) => pressButtons(page, "Change driver or vehicle") },
    cancel: { act: (page) => pressButtons(page, "Cancel journey") },
  },
});

describeScreen("journey-correction", {
  login: "planner",
  open: (page) => openFlaggedJourney(page).then(() => pressButtons(page, "Correct a record of segment 1")),
  otherStates: { invalid: { act: (page) => pressButtons(page, "Save correction") } },
});

describeScreen("journey-planner", {
  login: "planner",
  open: openDraft,
  dataStates: DETAIL_STATES,
  otherStates: {
    new: { open: (page) => openList(page).then(() => pressButtons(page, "New journey")) },
    copy: { open: (page) => openFlaggedJourney(page).then(() => pressButtons(page, "Copy as new journey")) },
    invalid: { act: (page) => pressButtons(page, "Send to driver") },
    "failed-save": { act: (page) => failApi(page).then(() => pressButtons(page, "Save draft")) },
    discard: { act: (page) => pressButtons(page, "Discard draft") },
  },
});

describeScreen("journey-segment-editor", {
  login: "planner",
  open: (page) => openDraft(page).then(() => pressButtons(page, /Cement.* bags/)),
  otherStates: {
    invalid: { open: openDraft, act: (page) => pressButtons(page, "Add segment", "Add to journey") },
    remove: { act: (page) => pressButtons(page, "Remove") },
  },
});
