import type { Page } from "@playwright/test";

import { disconnectApi } from "../support/api-conditions";
import { pressButton } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";
import { API_URL } from "../support/environment";
import { answerItem, failItem, openRoutineForm, passAllItems, signAndSubmit } from "../support/inspection-form";

const TYRE_REMARK = "Rear left: cord is showing";

const selectFilter = (page: Page, name: string) => page.getByRole("radio", { name }).click();
const searchPlate = (page: Page, text: string) => page.getByRole("textbox", { name: "Search by plate" }).fill(text);

async function openStartedForm(page: Page) {
  await pressButton(page, /^KT 117 VN/);
  await answerItem(page, "Service brakes", "Pass");
  await answerItem(page, "Parking brake", "Fail");
  await page.getByRole("textbox", { name: "Remark on Parking brake" }).fill("Rolls back on the ramp");
}

/** Stops at the odometer confirmation. The phone is offline, so the seeded vehicle does not change. */
async function signCriticalFailOffline(page: Page) {
  await pressButton(page, /^KT 117 VN/);
  await passAllItems(page);
  await disconnectApi(page);
  await failItem(page, "Tyres", TYRE_REMARK);
  await signAndSubmit(page);
}

async function submitCriticalFailOffline(page: Page) {
  await signCriticalFailOffline(page);
  await pressButton(page, "Yes, it is right");
  await pressButton(page, "Take out of service");
  await page.getByRole("heading", { name: "Saved on this phone" }).waitFor();
}

async function submitRefusedInspection(page: Page) {
  const message = "This inspection is outside the window of Rainy season tyres (4–15 January).";
  const json = { code: "outside_campaign_window", message, field_errors: { campaign_id: [message] } };
  await page.route(`${API_URL}/api/v1/inspections`, (route) => route.fulfill({ status: 422, json }));
  await pressButton(page, /^KT 260 TK/);
  await passAllItems(page);
  await signAndSubmit(page);
  await pressButton(page, "Yes, it is right");
  await page.getByRole("heading", { name: "Not accepted" }).waitFor();
}

async function openBrakeDefect(page: Page) {
  await page.goto("/defects");
  await pressButton(page, /Pedal sinks/);
}

async function openSubmittedInspection(page: Page, plate: string, rowName: RegExp) {
  await selectFilter(page, "Submitted");
  await searchPlate(page, plate);
  await page.getByRole("button", { name: rowName }).filter({ hasText: plate }).click();
}

describeScreen("inspections", {
  login: "inspector",
  open: (page) => page.getByRole("button", { name: "KT 117 VN" }).waitFor(),
  dataStates: LIST_STATES,
  otherStates: {
    draft: { act: (page) => openStartedForm(page).then(() => pressButton(page, "Back")) },
    unsent: { act: (page) => submitCriticalFailOffline(page).then(() => pressButton(page, "Done")) },
    campaigns: { act: (page) => selectFilter(page, "Campaigns") },
    submitted: { act: (page) => selectFilter(page, "Submitted") },
    search: { act: (page) => searchPlate(page, "kt 9") },
    "no-match": { act: (page) => searchPlate(page, "QQ") },
  },
});

describeScreen("inspection-form", {
  login: "inspector",
  open: openStartedForm,
  dataStates: ["offline"],
  otherStates: {
    invalid: { act: (page) => pressButton(page, "Sign and submit") },
    "sign-off": { act: (page) => passAllItems(page).then(() => pressButton(page, "Sign and submit")) },
    "camera-denied": { settings: { isCameraDenied: true }, act: (page) => pressButton(page, "Take a photo") },
    discard: { act: (page) => pressButton(page, "Discard draft") },
    "confirm-odometer": { open: signCriticalFailOffline },
    "confirm-critical": { open: signCriticalFailOffline, act: (page) => pressButton(page, "Yes, it is right") },
  },
});

describeScreen("reinspection-form", {
  login: "inspector",
  open: (page) => openRoutineForm(page, "KT 551 BS"),
  dataStates: ["loading", "empty", "error"],
});

describeScreen("inspection-result", {
  login: "inspector",
  open: (page) => openSubmittedInspection(page, "KT 551 BS", /Critical/),
  dataStates: DETAIL_STATES,
  otherStates: {
    "back-in-service": { open: (page) => openSubmittedInspection(page, "KT 845 TK", /back in service/) },
    unsent: { open: submitCriticalFailOffline },
    refused: { open: submitRefusedInspection },
  },
});

describeScreen("defects", {
  login: "inspector",
  open: (page) => page.goto("/defects").then(() => page.getByText(/Pedal sinks/).waitFor()),
  dataStates: LIST_STATES,
  otherStates: { closed: { login: "hse", act: (page) => selectFilter(page, "Closed") } },
});

describeScreen("defect", { login: "inspector", open: openBrakeDefect, dataStates: DETAIL_STATES });

describeScreen("vehicle-history", {
  login: "inspector",
  open: (page) => openBrakeDefect(page).then(() => pressButton(page, /^KT 551 BS/)),
  dataStates: DETAIL_STATES,
  otherStates: { "campaign-owner": { login: "hse" } },
});
