import type { Page } from "@playwright/test";

import { expect, getVisibleText, test } from "../support/fixtures";
import {
  createAssignedTrip,
  createStartedTrip,
  recordArrival,
  recordOutcome,
  uploadPosition,
  type TestTrip,
} from "../support/rides";

// About 1 km and a minute apart, so that the server finds the second position plausible.
const FIRST_POSITION = { latitude: 4.87, longitude: 7.0, ageMs: 60_000 };
const SECOND_POSITION = { latitude: 4.879, longitude: 7.0 };
const MIDPOINT_TO_OFFICE = { latitude: 4.86, longitude: 7.02 };

async function openRide(page: Page, { commuteRequest }: TestTrip) {
  await page.goto(`/request/${commuteRequest.id}`);
  await getVisibleText(page, "Requested").waitFor();
}

async function getMarkerTop(page: Page) {
  return (await page.getByTestId("vehicle-marker").boundingBox())?.y ?? NaN;
}

test("the poll alone shows the start and moves the marker while the socket is blocked", async ({ hub, openPhone }) => {
  const testTrip = await createAssignedTrip(hub);
  const page = await openPhone(testTrip.requestor);
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
  await openRide(page, testTrip);
  await testTrip.driver.api.post(`/trips/${testTrip.trip.id}/start`);
  await uploadPosition(testTrip, FIRST_POSITION);
  await getVisibleText(page, "Live").waitFor();
  const initialTop = await getMarkerTop(page);

  await uploadPosition(testTrip, SECOND_POSITION);

  await expect.poll(() => getMarkerTop(page)).toBeLessThan(initialTop - 20);
});

test("the socket moves the marker while the poll gets no reply", async ({ hub, openPhone }) => {
  const testTrip = await createStartedTrip(hub);
  await uploadPosition(testTrip, FIRST_POSITION);
  const page = await openPhone(testTrip.requestor);
  await page.getByRole("button", { name: "On the way" }).click();
  await getVisibleText(page, "Live").waitFor();
  await page.route("**/live", () => undefined);
  const initialTop = await getMarkerTop(page);

  await uploadPosition(testTrip, SECOND_POSITION);

  await expect.poll(() => getMarkerTop(page)).toBeLessThan(initialTop - 20);
});

test("the marker keeps moving once the passenger is on board", async ({ hub, openPhone }) => {
  const testTrip = await createStartedTrip(hub);
  await uploadPosition(testTrip, FIRST_POSITION);
  await recordArrival(testTrip, 1);
  await recordOutcome(testTrip, "picked_up");
  const page = await openPhone(testTrip.requestor);
  await openRide(page, testTrip);
  await getVisibleText(page, "Live").waitFor();
  const initialTop = await getMarkerTop(page);

  await uploadPosition(testTrip, MIDPOINT_TO_OFFICE);

  await expect.poll(() => getMarkerTop(page)).toBeGreaterThan(initialTop + 20);
});

test("a position that is 3 minutes old shows Location delayed", async ({ hub, openPhone }) => {
  const testTrip = await createStartedTrip(hub);
  await uploadPosition(testTrip, { ...FIRST_POSITION, ageMs: 3 * 60_000 });
  const page = await openPhone(testTrip.requestor);

  await openRide(page, testTrip);

  await expect(getVisibleText(page, "Location delayed")).toBeVisible();
  await expect(page.getByTestId("vehicle-marker")).toBeVisible();
});

test("the open ride follows the driver from arrival to drop-off", async ({ hub, openPhone }) => {
  const testTrip = await createStartedTrip(hub);
  const page = await openPhone(testTrip.requestor);
  await openRide(page, testTrip);
  await uploadPosition(testTrip, hub.camp);

  await recordArrival(testTrip, 1);
  await expect(getVisibleText(page, `Your van is at ${hub.camp.name}`)).toBeVisible();

  await recordOutcome(testTrip, "picked_up");
  await expect(getVisibleText(page, `You reach ${hub.office.name} in`)).toBeVisible();

  await recordArrival(testTrip, 2);
  await recordOutcome(testTrip, "dropped");
  await expect(getVisibleText(page, "Completed")).toBeVisible();
  await expect(page.getByTestId("vehicle-marker")).toHaveCount(0);
});

test("the poll alone shows the pickup and the drop-off while the socket is blocked", async ({ hub, openPhone }) => {
  const testTrip = await createStartedTrip(hub);
  await uploadPosition(testTrip, hub.camp);
  await recordArrival(testTrip, 1);
  const page = await openPhone(testTrip.requestor);
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
  await openRide(page, testTrip);

  await recordOutcome(testTrip, "picked_up");
  await expect(getVisibleText(page, `You reach ${hub.office.name} in`)).toBeVisible();

  await recordArrival(testTrip, 2);
  await recordOutcome(testTrip, "dropped");
  await expect(getVisibleText(page, "Completed")).toBeVisible();
});
