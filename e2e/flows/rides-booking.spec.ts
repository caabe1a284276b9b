import type { Page } from "@playwright/test";

import { pressButton, pressButtons } from "../support/buttons";
import { expect, getVisibleText, test } from "../support/fixtures";
import { dropNextReply } from "../support/lost-replies";
import { createAssignedTrip, createStartedTrip, recordArrival, recordOutcome } from "../support/rides";

async function selectLocation(page: Page, fieldLabel: string, locationName: string) {
  await page.getByRole("button", { name: `${fieldLabel}:` }).click();
  await page.getByRole("textbox", { name: "Search locations" }).fill(locationName);
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveCount(1);
  await page.getByRole("radio", { name: locationName }).click();
}

async function submitRequest(page: Page, pickupName: string, dropoffName: string) {
  await getVisibleText(page, "No requests yet — create one").waitFor();
  await pressButton(page, "New request");
  await selectLocation(page, "Pickup", pickupName);
  await selectLocation(page, "Drop-off", dropoffName);
  await pressButton(page, "Request ride");
}

test("a booked ride is submitted and appears in the planner's queue", async ({ hub, openPhone }) => {
  const [requestor, planner] = await Promise.all([hub.createUser("requestor"), hub.createUser("planner")]);
  const requestorPage = await openPhone(requestor);

  await submitRequest(requestorPage, hub.camp.name, hub.office.name);

  await expect(getVisibleText(requestorPage, "Submitted")).toBeVisible();
  const plannerPage = await openPhone(planner);
  // In the evening the default pickup time falls on the next day.
  await plannerPage.getByRole("button", { name: "Today", exact: true }).click();
  await plannerPage.getByRole("radio", { name: "All dates" }).click();
  await expect(getVisibleText(plannerPage, `${hub.camp.name} → ${hub.office.name}`)).toBeVisible();
});

test("the same pickup and drop-off is blocked with a message", async ({ hub, openPhone }) => {
  const requestor = await hub.createUser("requestor");
  const page = await openPhone(requestor);

  await submitRequest(page, hub.camp.name, hub.camp.name);

  await expect(getVisibleText(page, "Pickup and drop-off must be different locations.")).toBeVisible();
  expect((await requestor.api.get("/requests/open")).requests).toEqual([]);
});

test("a request that is changed after a lost reply opens the stored ride", async ({ hub, openPhone }) => {
  const requestor = await hub.createUser("requestor");
  const page = await openPhone(requestor);
  await dropNextReply(page, /\/requests$/);
  await submitRequest(page, hub.camp.name, hub.office.name);
  await page.getByRole("alert").waitFor();

  await pressButtons(page, "Add a seat", "Retry");

  await expect(page.getByRole("heading", { name: "Your ride" })).toBeVisible();
  expect((await requestor.api.get("/requests/open")).requests).toMatchObject([{ passenger_count: 1 }]);
});

test("cancelling an assigned ride moves it to Past and cancels its trip", async ({ hub, openPhone }) => {
  const { requestor, planner, trip } = await createAssignedTrip(hub);
  const page = await openPhone(requestor);
  await pressButton(page, /^Assigned/i);

  await pressButtons(page, "Cancel ride", "Yes, cancel it");
  await getVisibleText(page, "This ride was cancelled").waitFor();
  await pressButton(page, "Back");

  await expect(getVisibleText(page, /· Cancelled$/)).toBeVisible();
  expect((await planner.api.get(`/trips/${trip.id}`)).status).toBe("cancelled");
});

test("Book again repeats a completed ride in two taps", async ({ hub, openPhone }) => {
  const testTrip = await createStartedTrip(hub, { passenger_count: 3, note: "Gate B" });
  await recordArrival(testTrip, 1);
  await recordOutcome(testTrip, "picked_up");
  await recordArrival(testTrip, 2);
  await recordOutcome(testTrip, "dropped");
  const page = await openPhone(testTrip.requestor);

  await pressButtons(page, /^Book again/, "Request ride");

  await expect(getVisibleText(page, "1 of 3 open requests")).toBeVisible();
  expect((await testTrip.requestor.api.get("/requests/open")).requests).toMatchObject([
    {
      pickup_location: { id: hub.camp.id },
      dropoff_location: { id: hub.office.id },
      passenger_count: 3,
      note: "Gate B",
    },
  ]);
});
