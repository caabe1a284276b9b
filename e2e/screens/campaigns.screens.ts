import type { Page } from "@playwright/test";

import { disconnectApi } from "../support/api-conditions";
import { pressButtons } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";

const ACTIVE_CAMPAIGN = "Rainy season tyres";
const ENDED_CAMPAIGN = "Truck load securing";
const DRAFT_CAMPAIGN = "Bus seat belts and exits";

/** Searches first, because the campaigns of other tests can push a seeded one out of the rendered rows. */
async function openCampaign(page: Page, title: string, ...buttonNames: (string | RegExp)[]) {
  await page.getByRole("textbox", { name: "Search campaigns" }).fill(title);
  await pressButtons(page, new RegExp(`^${title}`), ...buttonNames);
}

describeScreen("campaigns", {
  login: "hse",
  open: (page) => page.getByRole("button", { name: "New campaign" }).waitFor(),
  dataStates: LIST_STATES,
  otherStates: {
    "no-match": { act: (page) => page.getByRole("textbox", { name: "Search campaigns" }).fill("Snow chains") },
  },
});

describeScreen("campaign-coverage", {
  login: "hse",
  open: (page) => openCampaign(page, ACTIVE_CAMPAIGN),
  dataStates: DETAIL_STATES,
  otherStates: {
    inspected: { act: (page) => page.getByRole("radio", { name: /^Inspected/ }).click() },
    details: { act: (page) => pressButtons(page, /^Details/) },
    ended: { open: (page) => openCampaign(page, ENDED_CAMPAIGN) },
  },
});

describeScreen("campaign-defects", {
  login: "hse",
  open: (page) => openCampaign(page, ACTIVE_CAMPAIGN, /still open$/),
  dataStates: LIST_STATES,
});

describeScreen("campaign-draft", {
  login: "hse",
  open: (page) => openCampaign(page, DRAFT_CAMPAIGN),
  otherStates: {
    publish: { act: (page) => pressButtons(page, "Publish") },
    discard: { act: (page) => pressButtons(page, "Discard") },
  },
});

describeScreen("campaign-editor", {
  login: "hse",
  open: (page) => openCampaign(page, DRAFT_CAMPAIGN, "Edit"),
  dataStates: DETAIL_STATES,
  otherStates: {
    invalid: { open: (page) => pressButtons(page, "New campaign", "Publish") },
    vehicles: { act: (page) => pressButtons(page, /^Vehicles:/) },
    "save-failed": {
      async act(page) {
        await disconnectApi(page);
        await pressButtons(page, "Save draft");
        await page.getByRole("alert").waitFor();
        await page
          .getByRole("button", { name: /^Remove/ })
          .last()
          .scrollIntoViewIfNeeded();
      },
    },
    published: { open: (page) => openCampaign(page, ACTIVE_CAMPAIGN, /^Details/, "Edit campaign") },
  },
});

describeScreen("checklists", {
  login: "hse",
  open: (page) => pressButtons(page, "Checklists"),
  dataStates: LIST_STATES,
});

describeScreen("checklist-editor", {
  login: "hse",
  open: (page) => pressButtons(page, "Checklists", /^Load securing/),
  dataStates: DETAIL_STATES,
  otherStates: {
    invalid: { open: (page) => pressButtons(page, "Checklists", "New checklist", "Save") },
    item: { act: (page) => pressButtons(page, /Anchor points/) },
    reorder: { open: (page) => pressButtons(page, "Checklists", /^Routine inspection/, "Reorder") },
    "routine-items": { act: (page) => pressButtons(page, "Add routine items") },
  },
});
