import { pressButton } from "../support/buttons";
import { expect, getVisibleText, test } from "../support/fixtures";
import { dropNextReply } from "../support/lost-replies";
import { chooseVehicle, createQueuedRequests, openQueuedDate, selectRequests } from "../support/planning";
import { createAssignedTrip, createRequest, createStartedTrip, uploadPosition } from "../support/rides";

test("a planner pools two requests into a trip with the preselected vehicle and driver", async ({ hub, openPhone }) => {
  const [planner, driver] = await Promise.all([hub.createUser("planner"), hub.createUser("driver")]);
  const van = await hub.createVehicle();
  await createQueuedRequests(hub, [2, 1]);
  const page = await openPhone(planner);

  await openQueuedDate(page);
  await selectRequests(page, [0, 1]);
  await pressButton(page, "Create trip");
  await getVisibleText(page, van.plate).waitFor();
  await getVisibleText(page, driver.name).waitFor();
  await pressButton(page, "Save and notify");

  await expect(getVisibleText(page, "No requests waiting")).toBeVisible();
  expect((await planner.api.get("/trips")).results).toMatchObject([
    { status: "assigned", passenger_count: 3, vehicle: { id: van.id }, driver: { id: driver.id } },
  ]);
});

test("a trip that is changed after a lost reply is saved once, with the change", async ({ hub, openPhone }) => {
  const [planner, driver] = await Promise.all([hub.createUser("planner"), hub.createUser("driver")]);
  const [van, bus] = await Promise.all([hub.createVehicle(), hub.createVehicle({ type: "bus", seat_count: 30 })]);
  const commuteRequest = await createRequest(hub, await hub.createUser("requestor"));
  const page = await openPhone(planner);
  await page.goto(`/trip/new?requestIds=${commuteRequest.id}`);
  await getVisibleText(page, van.plate).waitFor();
  await getVisibleText(page, driver.name).waitFor();
  await dropNextReply(page, /\/trips$/);
  await pressButton(page, "Save and notify");
  await page.getByRole("alert").waitFor();

  await chooseVehicle(page, bus.plate);
  await pressButton(page, "Save and notify");

  await expect(getVisibleText(page, "No requests waiting")).toBeVisible();
  expect((await planner.api.get("/trips")).results).toMatchObject([{ vehicle: { id: bus.id } }]);
});

test("a trip for 8 passengers in a 6-seat van is refused", async ({ hub, openPhone }) => {
  const [planner, driver] = await Promise.all([hub.createUser("planner"), hub.createUser("driver")]);
  const van = await hub.createVehicle({ seat_count: 6 });
  await createQueuedRequests(hub, [3, 3, 2]);
  const page = await openPhone(planner);

  await openQueuedDate(page);
  await selectRequests(page, [0, 1, 2]);
  await pressButton(page, "Create trip");
  await getVisibleText(page, driver.name).waitFor();
  await chooseVehicle(page, van.plate);
  await pressButton(page, "Save and notify");

  await expect(page.getByRole("alert")).toContainText("8 passengers do not fit in 6 seats.");
  expect((await planner.api.get("/trips")).results).toEqual([]);
});

test("the server refuses a trip assignment from a user without the planner role", async ({ hub }) => {
  const [requestor, driver] = await Promise.all([hub.createUser("requestor"), hub.createUser("driver")]);
  const van = await hub.createVehicle();
  const commuteRequest = await createRequest(hub, requestor);

  const response = await requestor.api.sendRequest("POST", "/trips", {
    request_ids: [commuteRequest.id],
    vehicle_id: van.id,
    driver_id: driver.id,
    stops: [hub.camp, hub.office].map(({ id }) => ({ location_id: id, planned_at: commuteRequest.pickup_at })),
  });

  expect(response.status).toBe(403);
  expect(await requestor.api.get(`/requests/${commuteRequest.id}`)).toMatchObject({ status: "submitted" });
});

test("a drop-off that is moved before its pickup blocks the save", async ({ hub, openPhone }) => {
  const { trip, planner } = await createAssignedTrip(hub);
  const page = await openPhone(planner);
  await page.goto(`/trip/${trip.id}/edit`);

  await pressButton(page, `Move ${hub.office.name}`);
  await pressButton(page, "Move up");

  await expect(page.getByRole("alert")).toContainText("each pickup comes before its drop-off");
  await expect(page.getByRole("button", { name: "Save and notify" })).toBeDisabled();
});

test("a reassigned trip shows its new vehicle", async ({ hub, openPhone }) => {
  const { trip, planner } = await createAssignedTrip(hub);
  const spareVan = await hub.createVehicle();
  const page = await openPhone(planner);
  await page.goto(`/trip/${trip.id}`);

  await pressButton(page, "Reassign");
  await chooseVehicle(page, spareVan.plate);
  await pressButton(page, "Save and notify");

  await expect(page).toHaveURL(`/trip/${trip.id}`);
  await expect(getVisibleText(page, spareVan.plate)).toBeVisible();
});

test("cancelling a trip returns its request to the top of the queue", async ({ hub, openPhone }) => {
  const { planner, requestor, vehicle } = await createAssignedTrip(hub);
  const page = await openPhone(planner);
  await page.getByRole("tab", { name: "Trips" }).click();
  await page.getByRole("radio", { name: "Upcoming" }).click();
  await getVisibleText(page, vehicle.plate).click();

  await pressButton(page, "Cancel trip");
  await page.getByRole("textbox", { name: "Reason" }).fill("The road is closed");
  await pressButton(page, "Cancel and notify");
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Queue" }).click();

  await expect(getVisibleText(page, "1 request is back in the queue")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: requestor.name })).toBeVisible();
});

test("a running vehicle appears on the live board with its first position", async ({ hub, openPhone }) => {
  const testTrip = await createStartedTrip(hub);
  const page = await openPhone(testTrip.planner);
  await page.getByRole("tab", { name: "Trips" }).click();
  await getVisibleText(page, /waiting for location/).waitFor();

  await uploadPosition(testTrip, { latitude: 4.87, longitude: 7.03 });

  await expect(page.getByTestId("vehicle-marker")).toHaveAccessibleName(new RegExp(testTrip.vehicle.plate));
});
