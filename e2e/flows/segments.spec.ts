import type { Page } from "@playwright/test";

import { disconnectApi, restoreApi } from "../support/api-conditions";
import { pressButton } from "../support/buttons";
import { COMPANY_TIME_ZONE } from "../support/environment";
import { expect, getVisibleText, test } from "../support/fixtures";
import { createSentJourney } from "../support/journeys";
import { takePhoto } from "../support/photos";

const OFFLINE_BANNER = /^Offline · last synced .*\d\d:\d\d$/;

function formatTime(timestamp: string) {
  return new Date(timestamp).toLocaleTimeString("en-GB", { timeZone: COMPANY_TIME_ZONE, timeStyle: "short" });
}

async function openLoadOffline(clerkPhone: Page) {
  await getVisibleText(clerkPhone, "Drill pipe · 40 pieces").waitFor();
  await clerkPhone.context().setOffline(true);
  await pressButton(clerkPhone, /^Drill pipe/);
}

async function openJourneyOffline(driverPhone: Page) {
  await getVisibleText(driverPhone, "Journeys · 1").waitFor();
  await driverPhone.context().setOffline(true);
  await getVisibleText(driverPhone, "Journeys · 1").click();
  await pressButton(driverPhone, /^Open journey/);
}

async function recordLoading(phone: Page, quantity = "40") {
  await pressButton(phone, "Record loading start");
  await phone.getByRole("textbox", { name: "Quantity loaded" }).fill(quantity);
  await pressButton(phone, "Record loading end");
  await expect(phone.getByText(/ · not sent$/)).toHaveCount(2);
}

async function reconnectPhone(phone: Page) {
  await phone.context().setOffline(false);
  await expect(phone.getByText(/ · not sent$/)).toHaveCount(0);
}

test("an offline driver opens a journey and sees its segments and the last sync time", async ({ hub, openPhone }) => {
  const { driver, journey } = await createSentJourney(hub);
  const phone = await openPhone(driver);

  await openJourneyOffline(phone);

  await expect(phone.getByRole("heading", { name: journey.reference })).toBeVisible();
  await expect(getVisibleText(phone, "Drill pipe · 40 pieces")).toBeVisible();
  await expect(getVisibleText(phone, OFFLINE_BANNER)).toBeVisible();
});

test("the planner sees the times that a clerk recorded offline once the phone reconnects", async ({
  hub,
  openPhone,
}) => {
  const { planner, clerk, journey, fetchSegment } = await createSentJourney(hub);
  const [clerkPhone, plannerPhone] = await Promise.all([openPhone(clerk), openPhone(planner)]);
  await plannerPhone.goto(`/journey/${journey.id}`);
  await openLoadOffline(clerkPhone);
  await recordLoading(clerkPhone);
  expect((await fetchSegment()).events).toEqual([]);

  const reconnectedAtMs = Date.now();
  await reconnectPhone(clerkPhone);

  const { load_start_at: startAt, load_end_at: endAt } = await fetchSegment();
  expect(Date.parse(startAt)).toBeLessThan(reconnectedAtMs);
  await expect(getVisibleText(plannerPhone, new RegExp(`${formatTime(startAt)}–.*${formatTime(endAt)}`))).toBeVisible();
  await expect(plannerPhone.getByText(`${clerk.name}, clerk`)).toHaveCount(2);
});

test("records and a photo survive restarts while the API is unreachable", async ({ hub, openPhone }) => {
  const { planner, clerk, journey, fetchSegment } = await createSentJourney(hub);
  const phone = await openPhone(clerk);
  await getVisibleText(phone, "Drill pipe · 40 pieces").waitFor();
  await disconnectApi(phone);
  await phone.reload();
  await expect(getVisibleText(phone, OFFLINE_BANNER)).toBeVisible();
  await pressButton(phone, /^Drill pipe/);
  await phone.getByRole("textbox", { name: "Remark" }).fill("Straps are worn");
  await takePhoto(phone);
  await recordLoading(phone, "39,5");

  await phone.reload();
  await expect(getVisibleText(phone, "3 records are saved on this phone")).toBeVisible();
  await restoreApi(phone);

  const plannerPhone = await openPhone(planner);
  await plannerPhone.goto(`/journey/${journey.id}`);
  await expect(plannerPhone.getByRole("button", { name: /^View photo/ })).toBeVisible();
  await expect(getVisibleText(plannerPhone, /Straps are worn/)).toBeVisible();
  await expect
    .poll(fetchSegment)
    .toMatchObject({ loaded_quantity: "39.5", events: [{ type: "load_start" }, { type: "load_end" }] });
});

test("three offline phones that reconnect in reverse order keep every record and its author", async ({
  hub,
  openPhone,
}) => {
  const { driver, clerk, fetchSegment } = await createSentJourney(hub);
  const plantClerk = await hub.createUser("clerk", { location_ids: [hub.plant.id] });
  const driverPhone = await openPhone(driver);
  await openJourneyOffline(driverPhone);
  await pressButton(driverPhone, "Record loading start");
  await recordLoading(driverPhone);
  const campPhone = await openPhone(clerk);
  await openLoadOffline(campPhone);
  await recordLoading(campPhone, "39");
  const plantPhone = await openPhone(plantClerk);
  await openLoadOffline(plantPhone);
  await pressButton(plantPhone, "Record unloading start");
  await pressButton(plantPhone, "Start unloading");
  await pressButton(plantPhone, "Record unloading end");
  await getVisibleText(plantPhone, "2 records are saved on this phone").waitFor();

  for (const phone of [plantPhone, campPhone, driverPhone]) await reconnectPhone(phone);

  const fetchEvents = async () => (await fetchSegment()).events;
  await expect.poll(fetchEvents).toMatchObject([
    { type: "load_start", author_name: clerk.name, is_kept: true },
    { type: "load_start", author_name: driver.name, is_kept: false },
    { type: "load_end", author_name: clerk.name, is_kept: true, quantity: "39" },
    { type: "load_end", author_name: driver.name, is_kept: false, quantity: "40" },
    { type: "unload_start", author_name: plantClerk.name },
    { type: "unload_end", author_name: plantClerk.name, quantity: "40" },
  ]);
  await expect(getVisibleText(driverPhone, `39 pieces · ${clerk.name}`)).toBeVisible();
});

test("records made offline on a journey that was cancelled meanwhile are stored", async ({ hub, openPhone }) => {
  const { planner, clerk, journey, fetchSegment } = await createSentJourney(hub);
  const phone = await openPhone(clerk);
  await openLoadOffline(phone);
  await planner.api.post(`/journeys/${journey.id}/cancel`, { reason: "The road is flooded" });
  await recordLoading(phone);

  await reconnectPhone(phone);

  await expect(getVisibleText(phone, "This journey is cancelled")).toBeVisible();
  expect(await fetchSegment()).toMatchObject({ loaded_quantity: "40", flags: ["received_after_cancellation"] });
});
