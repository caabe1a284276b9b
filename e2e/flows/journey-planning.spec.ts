import type { Page } from "@playwright/test";

import { expect, getVisibleText, test } from "../support/fixtures";
import type { TestHub } from "../support/hub";
import { dropNextReply } from "../support/lost-replies";

function getTimestamp(minuteOffset: number) {
  return new Date(Date.now() + minuteOffset * 60_000).toISOString();
}

async function createDraft(hub: TestHub) {
  const [planner, driver, vehicle] = await Promise.all([
    hub.createUser("planner"),
    hub.createUser("driver"),
    hub.createVehicle({ type: "truck" }),
  ]);
  const segment = {
    origin_id: hub.camp.id,
    destination_id: hub.plant.id,
    cargo: "Cement",
    planned_quantity: "120",
    quantity_unit: "bags",
    planned_start_at: getTimestamp(60),
    planned_end_at: getTimestamp(120),
  };
  const payload = { vehicle_id: vehicle.id, driver_id: driver.id, segments: [segment] };
  return { planner, driver, vehicle, journey: await planner.api.post("/journeys", payload) };
}

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name }).click();
}

async function pickOption(page: Page, buttonName: string, optionName: string) {
  await pressButton(page, buttonName);
  await page.getByRole("textbox", { name: /^Search (locations|drivers|by plate)/ }).fill(optionName);
  await page.getByRole("radio", { name: optionName }).click();
}

async function addSegment(page: Page, destinationName: string, cargo: string) {
  await pickOption(page, "To:", destinationName);
  await page.getByRole("textbox", { name: "Cargo" }).fill(cargo);
  await page.getByRole("textbox", { name: "Quantity" }).fill("12,5");
  await page.getByRole("radio", { name: "pallets" }).click();
  await pressButton(page, "Add to journey");
}

test("a planner plans two segments and sends them to a driver", async ({ hub, openPhone }) => {
  const [planner, driver, vehicle] = await Promise.all([
    hub.createUser("planner"),
    hub.createUser("driver"),
    hub.createVehicle(),
  ]);
  const page = await openPhone(planner);
  await page.getByRole("tab", { name: "Journeys" }).click();

  await pressButton(page, "New journey");
  await pressButton(page, "Add segment");
  await pickOption(page, "From:", hub.camp.name);
  await addSegment(page, hub.plant.name, "Cement");
  await pressButton(page, "Add segment");
  await addSegment(page, hub.office.name, "Valves");
  await pickOption(page, "Choose a vehicle", vehicle.plate);
  await pickOption(page, "Choose a driver", driver.name);
  await pressButton(page, "Send to driver");

  await expect(getVisibleText(page, "Dispatched")).toBeVisible();
  const expectedSegments = [
    { cargo: "Cement", planned_quantity: "12.5", origin: { id: hub.camp.id } },
    { cargo: "Valves", origin: { id: hub.plant.id }, destination: { id: hub.office.id } },
  ];
  expect((await driver.api.get("/journeys/assigned")).results).toMatchObject([{ segments: expectedSegments }]);
});

test("an edit after a lost create reply sends one journey with the edit", async ({ hub, openPhone }) => {
  const { planner, journey } = await createDraft(hub);
  const page = await openPhone(planner);
  await page.goto(`/journey/copy/${journey.id}`);
  await dropNextReply(page, /\/api\/v1\/journeys$/);
  await pressButton(page, "Send to driver");
  await expect(page.getByText("Siteway cannot be reached")).toBeVisible();

  await pressButton(page, "Cement · 120 bags");
  await page.getByRole("textbox", { name: "Cargo" }).fill("Barite");
  await pressButton(page, "Save segment");
  await pressButton(page, "Send to driver");

  await expect(getVisibleText(page, "Dispatched")).toBeVisible();
  const { results } = await planner.api.get("/journeys");
  expect(results).toMatchObject([{ status: "dispatched", cargo_names: ["Barite"] }, { id: journey.id }]);
});

test("a retry after a lost Send reply sends one journey", async ({ hub, openPhone }) => {
  const { planner, journey } = await createDraft(hub);
  const page = await openPhone(planner);
  await page.goto(`/journey/copy/${journey.id}`);
  await dropNextReply(page, /\/send$/);
  await pressButton(page, "Send to driver");
  await expect(page.getByText("Siteway cannot be reached")).toBeVisible();

  await pressButton(page, "Send to driver");

  await expect(getVisibleText(page, "Dispatched")).toBeVisible();
  expect((await planner.api.get("/journeys")).results).toMatchObject([{ status: "dispatched" }, { id: journey.id }]);
});

test("a refused Send succeeds with another vehicle", async ({ hub, openPhone }) => {
  const { planner, vehicle, journey } = await createDraft(hub);
  const otherVehicle = await hub.createVehicle();
  const page = await openPhone(planner);
  await page.goto(`/journey/draft/${journey.id}`);
  await hub.administrator.patch(`/vehicles/${vehicle.id}`, { is_active: false });
  await pressButton(page, "Send to driver");
  await expect(getVisibleText(page, "Check the vehicle.")).toBeVisible();

  await pickOption(page, vehicle.plate, otherVehicle.plate);
  await pressButton(page, "Send to driver");

  await expect(getVisibleText(page, "Dispatched")).toBeVisible();
  const { results } = await planner.api.get("/journeys");
  expect(results).toMatchObject([{ id: journey.id, vehicle: { id: otherVehicle.id } }]);
});

test("a planner corrects a recorded quantity", async ({ hub, openPhone }) => {
  const { planner, driver, journey } = await createDraft(hub);
  const eventsPath = `/segments/${journey.segments[0].id}/events`;
  await planner.api.post(`/journeys/${journey.id}/send`);
  await driver.api.post(eventsPath, { type: "load_start", occurred_at: getTimestamp(-20) });
  await driver.api.post(eventsPath, { type: "load_end", occurred_at: getTimestamp(-5), quantity: "118" });
  const page = await openPhone(planner);
  await page.goto(`/journey/${journey.id}`);

  await pressButton(page, "Correct a record");
  await page.getByRole("textbox", { name: "Quantity" }).fill("119");
  await page.getByRole("textbox", { name: "Reason" }).fill("Counted again at the gate");
  await pressButton(page, "Save correction");

  await expect(getVisibleText(page, `Corrected by ${planner.name}`)).toBeVisible();
  await expect(getVisibleText(page, "Replaced")).toBeVisible();
  expect((await planner.api.get(`/journeys/${journey.id}`)).segments[0].loaded_quantity).toBe("119");
});
