import type { Page } from "@playwright/test";

import { getSeededAccount } from "../support/api";
import { pressButton } from "../support/buttons";
import { expect, getVisibleText, test } from "../support/fixtures";
import { createAssignedTrip } from "../support/rides";

const ADMINISTRATOR = getSeededAccount("admin");

async function uploadUsers(page: Page, text: string) {
  await pressButton(page, "Import users");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (await fileChooser).setFiles({ name: "staff.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

/** Has a byte-order mark, a title, semicolons, untidy headers, an empty row and leading zeros. */
function buildSpreadsheetCsv(hub: { id: string; name: string }) {
  const number = parseInt(hub.id.slice(-8), 16);
  const lines = [
    "\uFEFFStaff list, January;;;;;",
    "EMPLOYEE  NUMBER; name ;E-mail;Roles;Hub;Commute entitled",
    `001${number};Zola Abara;abara.${number}@example.com;Employee, Driver;${hub.name};Yes`,
    ";;;;;",
    `002${number};Zuri Bassey;bassey.${number}@example.com;Employee;${hub.name};No`,
  ];
  return lines.join("\r\n");
}

async function importUsers(page: Page, text: string) {
  await uploadUsers(page, text);
  await pressButton(page, "Import 2 rows");
  await pressButton(page, "Import");
  await pressButton(page, "View users");
}

test("a CSV as a spreadsheet saves it imports with its leading zeros and Yes/No values", async ({ hub, openPhone }) => {
  const page = await openPhone(ADMINISTRATOR);

  await importUsers(page, buildSpreadsheetCsv(hub));

  expect((await hub.administrator.get(`/users?hub_id=${hub.id}`)).results).toMatchObject([
    { name: "Zola Abara", employee_number: expect.stringMatching(/^001/), is_commute_entitled: true },
    { name: "Zuri Bassey", employee_number: expect.stringMatching(/^002/), is_commute_entitled: false },
  ]);
});

test("importing the same file again changes nothing", async ({ hub, openPhone }) => {
  const page = await openPhone(ADMINISTRATOR);
  await importUsers(page, buildSpreadsheetCsv(hub));

  await uploadUsers(page, buildSpreadsheetCsv(hub));

  await expect(getVisibleText(page, "Nothing to change")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Unchanged · 2" })).toBeVisible();
});

test("the Excel template downloads", async ({ openPhone }) => {
  const page = await openPhone(ADMINISTRATOR);
  await pressButton(page, "Import users");
  const download = page.waitForEvent("download");

  await pressButton(page, "Excel template");

  expect((await download).suggestedFilename()).toBe("siteway-users.xlsx");
});

test("a location is created from pasted coordinates", async ({ hub, openPhone }) => {
  const page = await openPhone(ADMINISTRATOR);
  await page.getByRole("tab", { name: "Locations" }).click();
  await page.getByRole("textbox", { name: "Search by name" }).fill(`Quay of ${hub.name}`);

  await pressButton(page, "New location");
  await page.getByRole("textbox", { name: "Name", exact: true }).fill(`Quay of ${hub.name}`);
  await page.getByRole("textbox", { name: "Coordinates" }).fill("-33.9036, 18.4207");
  await pressButton(page, "Hub: Choose");
  await page.getByRole("textbox", { name: "Search hubs" }).fill(hub.name);
  await page.getByRole("radio", { name: hub.name }).click();
  await pressButton(page, "Add location");
  await pressButton(page, /Quay of/);

  await expect(getVisibleText(page, "33.90360° S, 18.42070° E")).toBeVisible();
});

test("deactivating a driver names their trip first, and tells the planner", async ({ hub, openPhone }) => {
  const { driver, planner, trip } = await createAssignedTrip(hub);
  const page = await openPhone(ADMINISTRATOR);
  await page.goto(`/user/${driver.id}`);

  await pressButton(page, "Deactivate user");
  await expect(page.getByRole("dialog")).toContainText(trip.reference);
  await pressButton(page, "Deactivate");

  await expect(page.getByRole("button", { name: "Reactivate user" })).toBeVisible();
  const { results: notifications } = await planner.api.get("/notifications");
  expect(notifications).toContainEqual(expect.objectContaining({ title: `${driver.name} can no longer drive` }));
});

test("an administrator who gives up that role continues in their other role", async ({ hub, openPhone }) => {
  const user = await hub.createUser("administrator", { roles: ["administrator", "requestor"] });
  const page = await openPhone(user);
  await page.getByRole("textbox").fill(user.email);
  await pressButton(page, new RegExp(user.name));
  await pressButton(page, "Edit user");

  await pressButton(page, /^Roles:/);
  await page.getByRole("checkbox", { name: "Administrator" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Save changes");
  await pressButton(page, "Save anyway");

  await expect(page.getByRole("tab", { name: "Rides" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Users" })).toBeHidden();
});
