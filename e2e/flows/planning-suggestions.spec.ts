import { pressButton } from "../support/buttons";
import { expect, getVisibleText, test } from "../support/fixtures";
import type { TestHub } from "../support/hub";
import { createQueuedRequests, openQueuedDate } from "../support/planning";

async function createVansWithDrivers(hub: TestHub, vanCount: number) {
  for (let index = 0; index < vanCount; index += 1) await Promise.all([hub.createVehicle(), hub.createUser("driver")]);
}

test("a queue of 12 requests becomes trips in two taps", async ({ hub, openPhone }) => {
  const planner = await hub.createUser("planner");
  await createVansWithDrivers(hub, 8);
  await createQueuedRequests(hub, Array(12).fill(1));
  const page = await openPhone(planner);
  await openQueuedDate(page);

  await pressButton(page, "Suggest trips");
  await pressButton(page, /^Create \d+ trips$/);

  await expect(page.getByRole("button", { name: "Back to the queue" })).toBeVisible();
  expect((await planner.api.get("/requests?scope=queue")).results).toEqual([]);
  const trips: { passenger_count: number }[] = (await planner.api.get("/trips")).results;
  expect(trips.reduce((total, trip) => total + trip.passenger_count, 0)).toBe(12);
  expect(trips.length).toBeLessThan(12);
});

test("a suggestion whose request was cancelled is refused alone", async ({ hub, openPhone }) => {
  const planner = await hub.createUser("planner");
  await createVansWithDrivers(hub, 2);
  const [cancelledRequest] = await createQueuedRequests(hub, [6, 5]);
  const page = await openPhone(planner);
  await openQueuedDate(page);
  await pressButton(page, "Suggest trips");
  await getVisibleText(page, "2 of 2").waitFor();

  await planner.api.post(`/requests/${cancelledRequest.id}/cancel`, { reason: "Booked twice" });
  await pressButton(page, "Create 2 trips");

  await expect(getVisibleText(page, `${cancelledRequest.requestor_name}’s request was cancelled.`)).toBeVisible();
  expect((await planner.api.get("/trips")).results).toMatchObject([{ passenger_count: 5 }]);
});
