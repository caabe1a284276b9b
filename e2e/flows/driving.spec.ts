import type { Page } from "@playwright/test";

import { disconnectApi, restoreApi } from "../support/api-conditions";
import { pressButtons } from "../support/buttons";
import { expect, getVisibleText, test } from "../support/fixtures";
import { createAssignedTrip, createStartedTrip } from "../support/rides";

/** The trips of these tests are two hours ahead, so Start asks for confirmation. */
async function startTrip(page: Page) {
  await pressButtons(page, "Start", "Start now");
  await expect(getVisibleText(page, "Sharing")).toBeVisible();
}

test("after Start, the requestor sees the ride in progress and a moving vehicle", async ({ hub, openPhone }) => {
  const { driver, requestor, commuteRequest } = await createAssignedTrip(hub);
  const [driverPage, requestorPage] = await Promise.all([openPhone(driver), openPhone(requestor)]);
  await requestorPage.goto(`/request/${commuteRequest.id}`);
  const marker = requestorPage.getByTestId("vehicle-marker");

  await startTrip(driverPage);

  await expect(getVisibleText(requestorPage, "On the way")).toBeVisible();
  await marker.hover();
  const initialBox = await marker.boundingBox();
  await expect.poll(() => marker.boundingBox(), { timeout: 30_000 }).not.toEqual(initialBox);
});

test("a punctual trip with everyone dropped off scores 100 in Trip scores", async ({ hub, openPhone }) => {
  const page = await openPhone((await createAssignedTrip(hub)).driver);
  await startTrip(page);

  await pressButtons(page, "Arrived at stop", /^Picked up,/, "Arrived at stop", /^Dropped off,/, "Close trip", "Done");
  await page.getByRole("tab", { name: "Scores" }).click();

  await expect(getVisibleText(page, "Last 30 days · 1 trip")).toBeVisible();
  await expect(page.getByRole("button", { name: `100 ${hub.camp.name} → ${hub.office.name}` })).toBeVisible();
});

test("a trip that is run offline across a restart is completed on the server after reconnecting", async ({
  hub,
  openPhone,
}) => {
  const { driver, requestor, commuteRequest } = await createAssignedTrip(hub);
  const page = await openPhone(driver);
  await startTrip(page);

  await disconnectApi(page);
  await pressButtons(page, "Arrived at stop", /^Picked up,/);
  await expect(getVisibleText(page, "Stop 2 of 2")).toBeVisible();
  await page.reload();
  await pressButtons(page, "Arrived at stop", /^Dropped off,/, "Close trip");
  await expect(getVisibleText(page, "Score pending")).toBeVisible();
  await restoreApi(page);

  await expect(getVisibleText(page, "How it was scored")).toBeVisible();
  expect((await requestor.api.get(`/requests/${commuteRequest.id}`)).status).toBe("completed");
});

test("the simulated drive continues from its last position after a reload", async ({ hub, openPhone }) => {
  const { driver, trip } = await createAssignedTrip(hub);
  const page = await openPhone(driver);
  const getPosition = async () => (await driver.api.get(`/trips/${trip.id}/live`)).position;
  await startTrip(page);
  const initialPosition = await getPosition();

  await page.reload();

  // A drive that began again would report speed 0, and the server would ignore a jump.
  await expect.poll(getPosition).not.toEqual(initialPosition);
  expect((await getPosition()).speed_kmh).toBe(54);
});

test("a planner's close ends the trip on the driver's phone", async ({ hub, openPhone }) => {
  const { driver, planner, trip } = await createStartedTrip(hub);
  const page = await openPhone(driver);
  await pressButtons(page, "Continue trip");

  await planner.api.post(`/trips/${trip.id}/close`, { reason: "The road is flooded" });

  await expect(getVisibleText(page, `Closed by your planner, ${planner.name}`)).toBeVisible();
});
