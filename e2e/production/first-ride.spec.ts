import type { Page } from "@playwright/test";

import type { Account } from "../support/api";
import { pressButton, pressButtons } from "../support/buttons";
import { fillFields } from "../support/fields";
import { expect, getVisibleText } from "../support/fixtures";
import { createAdministrator, test } from "./deployment";

const PASSWORD = "copper-kettle-42";
const HUB_NAME = "North Hub";
const PLATE = "KT 482 VN";
const ADMINISTRATOR = { email: "ada@example.com", password: PASSWORD };
const EMPLOYEE = { email: "emeka@example.com", password: PASSWORD, name: "Emeka Eze", role: "Employee" };
const PLANNER = { email: "pat@example.com", password: PASSWORD, name: "Pat Pepple", role: "Logistics planner" };
const DRIVER = { email: "dayo@example.com", password: PASSWORD, name: "Dayo Dike", role: "Driver" };

async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await page.getByRole("button", { name: `${fieldLabel}:` }).click();
  await page.getByRole("dialog").getByRole("radio", { name: optionName }).click();
}

async function addLocation(page: Page, name: string, coordinates: string) {
  await pressButton(page, /Add locations/);
  await fillFields(page, { Name: name, Coordinates: coordinates });
  await selectOption(page, "Hub", HUB_NAME);
  await pressButton(page, "Add location");
}

async function addUser(page: Page, { name, email, password, role }: typeof EMPLOYEE, employeeNumber: string) {
  await pressButton(page, /Invite your people/);
  await fillFields(page, { "Full name": name, "Work email": email, "Employee number": employeeNumber });
  await pressButton(page, "Roles: Choose");
  await page.getByRole("checkbox").getByText(role, { exact: true }).click();
  await pressButton(page, "Done");
  if (role === EMPLOYEE.role) await page.getByRole("switch", { name: "Free commuting" }).click();
  await selectOption(page, "Hub", HUB_NAME);
  await page.getByRole("radio", { name: "Set a password" }).click();
  await fillFields(page, { Password: password });
  await pressButton(page, "Add user");
}

async function setUpCompany(page: Page) {
  await pressButton(page, /Add a hub/);
  await fillFields(page, { Name: HUB_NAME });
  await pressButton(page, "Add hub");

  await addLocation(page, "River Camp", "4.89, 7.02");
  await addLocation(page, "Head Office", "4.85, 7.04");

  await pressButton(page, /Add vehicles/);
  await fillFields(page, { Plate: PLATE, Seats: "8", Payload: "900" });
  await selectOption(page, "Hub", HUB_NAME);
  await pressButton(page, "Add vehicle");

  await addUser(page, EMPLOYEE, "0002");
  await addUser(page, PLANNER, "0003");
  await addUser(page, DRIVER, "0004");
  await expect(getVisibleText(page, "4 active")).toBeVisible();
  await expect(getVisibleText(page, "Set up your company")).toBeHidden();
}

async function bookRide(page: Page) {
  await pressButton(page, "New request");
  await selectOption(page, "Pickup", "River Camp");
  await selectOption(page, "Drop-off", "Head Office");
  await pressButton(page, "Request ride");
  await expect(getVisibleText(page, "Submitted")).toBeVisible();
}

async function assignRide(page: Page) {
  await page.getByRole("checkbox").first().click();
  await pressButton(page, "Create trip");
  await getVisibleText(page, PLATE).waitFor();
  await getVisibleText(page, DRIVER.name).waitFor();
  await pressButton(page, "Save and notify");
}

async function driveTrip(page: Page) {
  await pressButtons(page, "Start", "Start now", "Arrived at stop", /^Picked up,/);
  await pressButtons(page, "Arrived at stop", /^Dropped off,/, "Close trip");
  await expect(getVisibleText(page, "How it was scored")).toBeVisible();
}

test("a company goes from an empty database to its first completed ride", async ({ deploymentUrl, openPhone }) => {
  async function signIn(account: Account) {
    const page = await openPhone(account, { baseURL: deploymentUrl, settings: { apiUrl: deploymentUrl } });
    await page.getByRole("button", { name: "Accept" }).click();
    return page;
  }
  await createAdministrator(ADMINISTRATOR);

  await setUpCompany(await signIn(ADMINISTRATOR));
  const employeePage = await signIn(EMPLOYEE);
  await bookRide(employeePage);
  await assignRide(await signIn(PLANNER));
  // The banner passes through Celery, Redis, uvicorn and the proxy.
  await expect(getVisibleText(employeePage, "Your ride is confirmed")).toBeVisible();
  await driveTrip(await signIn(DRIVER));

  await expect(getVisibleText(employeePage, /Completed$/)).toBeVisible();
});
