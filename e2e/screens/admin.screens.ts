import type { Page } from "@playwright/test";

import { pressButton, pressButtons } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";
import { openPath, overrideReply } from "../support/screen-steps";

const USER_HEADER = "Employee number,Name,Email,Roles,Hub";
const VALID_USERS = `${USER_HEADER}
00771,Ravi Menon,ravi.menon.import@example.com,Employee,North Hub
00772,Nadia Rahman,nadia.rahman.import@example.com,Driver,East Hub`;
const PARTLY_REFUSED_USERS = `${VALID_USERS}
00773,Tunde Bakare,tunde.bakare,Pilot,North Hub
00774,Mei Tanaka,mei.tanaka.import@example.com,Planner,Nort Hub`;

function openRecord(kind: string, rowName: RegExp, searchText = "") {
  return async (page: Page) => {
    await page.goto(`/${kind}s`);
    await page.getByRole("textbox").fill(searchText);
    await pressButton(page, rowName);
    await page.getByRole("button", { name: `Edit ${kind}` }).waitFor();
  };
}

const openDriver = openRecord("user", /Samuel Adeyemi/, "driver@example.com");
const openVehicle = openRecord("vehicle", /Van/);
const openLocation = openRecord("location", /Head Office/, "Head Office");
const openHub = openRecord("hub", /East Hub/);

async function openEditor(page: Page) {
  await pressButton(page, /^Edit /);
  await page.getByRole("button", { name: "Save changes" }).waitFor();
}

function openImport(text: string, expectedText: string | RegExp) {
  return async (page: Page) => {
    await page.goto("/import/users");
    const fileChooser = page.waitForEvent("filechooser");
    await pressButton(page, "Choose a file");
    await (
      await fileChooser
    ).setFiles({ name: "January starters.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
    await page.getByText(expectedText).first().waitFor();
  };
}

describeScreen("users", {
  login: "admin",
  open: openPath("/users", /Hub$/),
  dataStates: LIST_STATES,
  otherStates: {
    setup: {
      act: overrideReply(/setup\/summary/, { hub_count: 1, location_count: 0, vehicle_count: 0, driver_count: 0 }),
    },
    "no-match": { act: (page) => page.getByRole("textbox").fill("Zebedee") },
  },
});
describeScreen("vehicles", { login: "admin", open: openPath("/vehicles", /Van/), dataStates: LIST_STATES });
describeScreen("locations", { login: "admin", open: openPath("/locations", "New location"), dataStates: LIST_STATES });
describeScreen("hubs", { login: "admin", open: openPath("/hubs", "East Hub"), dataStates: LIST_STATES });

describeScreen("user", {
  login: "admin",
  open: openDriver,
  dataStates: DETAIL_STATES,
  otherStates: {
    deactivate: { act: (page) => pressButton(page, "Deactivate user") },
    password: { act: (page) => pressButton(page, /Set a password/) },
    invited: { act: overrideReply(/api\/v1\/users\/[\da-f-]{36}$/, { status: "invited", last_sign_in_at: null }) },
  },
});
describeScreen("vehicle", { login: "admin", open: openVehicle, dataStates: DETAIL_STATES });
describeScreen("location", {
  login: "admin",
  open: openLocation,
  dataStates: DETAIL_STATES,
  otherStates: {
    "no-map": { settings: { isMapFailing: true } },
    deactivate: { act: (page) => pressButton(page, "Deactivate location") },
  },
});
describeScreen("hub", {
  login: "admin",
  open: openHub,
  dataStates: DETAIL_STATES,
  otherStates: { "deactivation-refused": { act: (page) => pressButtons(page, "Deactivate hub", "Deactivate") } },
});

describeScreen("user-editor", {
  login: "admin",
  open: (page) => openRecord("user", /Hana Bello/, "multirole@")(page).then(() => openEditor(page)),
  dataStates: DETAIL_STATES,
  otherStates: {
    new: { open: openPath("/user/new", "Add user") },
    invalid: { open: openPath("/user/new", "Add user"), act: (page) => pressButton(page, "Add user") },
    roles: { act: (page) => pressButton(page, /^Roles:/) },
  },
});
describeScreen("vehicle-editor", {
  login: "admin",
  open: (page) => openVehicle(page).then(() => openEditor(page)),
  otherStates: {
    invalid: { open: openPath("/vehicle/new", "Add vehicle"), act: (page) => pressButton(page, "Add vehicle") },
  },
});
describeScreen("location-editor", {
  login: "admin",
  open: (page) => openLocation(page).then(() => openEditor(page)),
  otherStates: {
    invalid: { open: openPath("/location/new", "Add location"), act: (page) => pressButton(page, "Add location") },
    warning: {
      async act(page) {
        await page.getByRole("textbox", { name: "Coordinates" }).fill("4.8, 7.1");
        await pressButton(page, "Save changes");
      },
    },
  },
});
describeScreen("hub-editor", {
  login: "admin",
  open: openPath("/hub/new", "Add hub"),
  otherStates: { edit: { open: (page) => openHub(page).then(() => openEditor(page)) } },
});

describeScreen("import-guide", {
  login: "admin",
  open: openPath("/import/users", "Choose a file"),
  dataStates: DETAIL_STATES,
});

const JOB_URL_PATTERN = /api\/v1\/imports\/[\da-f-]{36}$/;

describeScreen("import", {
  login: "admin",
  open: openImport(PARTLY_REFUSED_USERS, "2 rows cannot be imported"),
  dataStates: DETAIL_STATES,
  otherStates: {
    valid: { open: openImport(VALID_USERS, "This is a preview") },
    confirm: { act: (page) => pressButton(page, "Import without refused rows") },
    progress: { act: overrideReply(JOB_URL_PATTERN, { status: "saving", progress_percent: 64 }) },
    completed: { act: overrideReply(JOB_URL_PATTERN, { status: "completed" }) },
    failed: { open: openImport("Colour,Size\nRed,4", "This file was not imported") },
  },
});

async function previewEditedNotice(page: Page) {
  const textbox = page.getByRole("textbox", { name: "Notice" });
  await textbox.fill(`${await textbox.inputValue()}\n\n# Questions\nWrite to privacy@example.com.`);
  await pressButton(page, "Preview and publish");
}

describeScreen("privacy-editor", {
  login: "admin",
  open: openPath("/privacy-editor", "Preview and publish"),
  dataStates: DETAIL_STATES,
  otherStates: {
    preview: { act: previewEditedNotice },
    confirm: { act: (page) => previewEditedNotice(page).then(() => pressButton(page, /^Publish version/)) },
  },
});
