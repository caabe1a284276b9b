import type { Page } from "@playwright/test";

import { pressButton } from "../support/buttons";
import { expect, getVisibleText, test } from "../support/fixtures";
import { createDraftJourney, createSentJourney, getTimestampFromNow } from "../support/journeys";
import { dropNextReply } from "../support/lost-replies";

async function pickOption(page: Page, buttonName: string, optionName: string) {
  await pressButton(page, new RegExp(buttonName));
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
  const { planner, journey } = await createDraftJourney(hub);
  const page = await openPhone(planner);
  await page.goto(`/journey/copy/${journey.id}`);
  await dropNextReply(page, /\/api\/v1\/journeys$/);
  await pressButton(page, "Send to driver");
  await expect(page.getByText("Siteway cannot be reached")).toBeVisible();

  await pressButton(page, /Drill pipe · 40 pieces/);
  await page.getByRole("textbox", { name: "Cargo" }).fill("Barite");
  await pressButton(page, "Save segment");
  await pressButton(page, "Send to driver");

  await expect(getVisibleText(page, "Dispatched")).toBeVisible();
  const { results } = await planner.api.get("/journeys");
  expect(results).toMatchObject([{ status: "dispatched", cargo_names: ["Barite"] }, { id: journey.id }]);
});

test("a retry after a lost Send reply sends one journey", async ({ hub, openPhone }) => {
  const { planner, journey } = await createDraftJourney(hub);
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
  const { planner, vehicle, journey } = await createDraftJourney(hub);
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
  const { planner, driver, journey, fetchSegment } = await createSentJourney(hub);
  const eventsPath = `/segments/${journey.segments[0].id}/events`;
  await driver.api.post(eventsPath, { type: "load_start", occurred_at: getTimestampFromNow(-20) });
  await driver.api.post(eventsPath, { type: "load_end", occurred_at: getTimestampFromNow(-5), quantity: "38" });
  const page = await openPhone(planner);
  await page.goto(`/journey/${journey.id}`);

  await pressButton(page, "Correct a record of segment 1");
  await page.getByRole("textbox", { name: "Quantity" }).fill("39");
  await page.getByRole("textbox", { name: "Reason" }).fill("Counted again at the gate");
  await pressButton(page, "Save correction");

  await expect(getVisibleText(page, `Corrected by ${planner.name}`)).toBeVisible();
  await expect(getVisibleText(page, "Replaced")).toBeVisible();
  expect((await fetchSegment()).loaded_quantity).toBe("39");
});
