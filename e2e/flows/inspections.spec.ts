import type { Page } from "@playwright/test";

import { disconnectApi, restoreApi } from "../support/api-conditions";
import { pressButton } from "../support/buttons";
import { expect, getVisibleText, test } from "../support/fixtures";
import { answerItem, failItem, openRoutineForm, passAllItems, signAndSubmit } from "../support/inspection-form";
import { createQueuedRequests, openQueuedDate, selectRequests } from "../support/planning";
import { createAssignedTrip } from "../support/rides";

async function submitBrakeFail(page: Page) {
  await passAllItems(page);
  await failItem(page, "Service brakes", "Pedal goes soft under load.");
  await signAndSubmit(page);
  await pressButton(page, "Take out of service");
}

test("a critical fail flags the vehicle's trip and disables it in the trip builder", async ({ hub, openPhone }) => {
  const { planner, vehicle } = await createAssignedTrip(hub);
  await createQueuedRequests(hub, [1]);
  const inspectorPage = await openPhone(await hub.createUser("inspector"));
  const plannerPage = await openPhone(planner);
  await plannerPage.getByRole("tab", { name: "Trips" }).click();
  await plannerPage.getByRole("radio", { name: "Upcoming" }).click();

  await openRoutineForm(inspectorPage, vehicle.plate);
  await submitBrakeFail(inspectorPage);

  await expect(getVisibleText(inspectorPage, "Taken out of service")).toBeVisible();
  await expect(plannerPage.getByRole("button", { name: `${vehicle.plate} Reassign` })).toBeVisible();
  await plannerPage.goto("/queue");
  await openQueuedDate(plannerPage);
  await selectRequests(plannerPage, [0]);
  await pressButton(plannerPage, "Create trip");
  await pressButton(plannerPage, /Choose a vehicle|\d seats · /);
  await plannerPage.getByRole("textbox", { name: "Search by plate" }).fill(vehicle.plate);
  await expect(plannerPage.getByRole("radio", { name: new RegExp(`${vehicle.plate}.*Out of service`) })).toBeDisabled();
});

test("an inspection made offline survives a restart and is sent on reconnection", async ({ hub, openPhone }) => {
  const vehicle = await hub.createVehicle();
  const page = await openPhone(await hub.createUser("inspector"));
  await getVisibleText(page, /routine due/).waitFor();
  await disconnectApi(page);
  await page.reload();

  await openRoutineForm(page, vehicle.plate);
  await submitBrakeFail(page);
  await getVisibleText(page, "Saved on this phone").waitFor();
  await page.reload();
  await getVisibleText(page, `${vehicle.plate} is not yet blocked`).waitFor();
  await restoreApi(page);

  await expect(getVisibleText(page, "Taken out of service")).toBeVisible();
  await expect(page.getByRole("button", { name: "View photo: Service brakes" })).toBeVisible();
  expect(await hub.administrator.get(`/vehicles/${vehicle.id}`)).toMatchObject({ status: "out_of_service" });
});

test("a passing inspection on a tablet returns a vehicle to service", async ({ hub, openPhone }) => {
  const vehicle = await hub.createVehicle();
  const page = await openPhone(await hub.createUser("inspector"), { viewport: { width: 1180, height: 820 } });
  await openRoutineForm(page, vehicle.plate);
  await submitBrakeFail(page);
  await getVisibleText(page, "Van · Service brakes").click();

  await passAllItems(page);
  await signAndSubmit(page);

  await expect(getVisibleText(page, "Back in service")).toBeVisible();
  expect(await hub.administrator.get(`/vehicles/${vehicle.id}`)).toMatchObject({ status: "available" });
});

test("a blocked submission scrolls to the first incomplete item", async ({ hub, openPhone }) => {
  const vehicle = await hub.createVehicle();
  const page = await openPhone(await hub.createUser("inspector"));
  await openRoutineForm(page, vehicle.plate);
  await passAllItems(page);
  await answerItem(page, "Fuel system", "Fail");

  await signAndSubmit(page);

  await expect(getVisibleText(page, "Say what is wrong.")).toBeInViewport();
});
