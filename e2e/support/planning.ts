import { expect, type Page } from "@playwright/test";

import { pressButton } from "./buttons";
import { COMPANY_TIME_ZONE } from "./environment";
import type { TestHub } from "./hub";
import { createRequest } from "./rides";

const DAY_MS = 24 * 60 * 60_000;

/** Books one request for each of `passengerCounts`, 5 minutes apart on the morning after tomorrow. */
export function createQueuedRequests(hub: TestHub, passengerCounts: number[]) {
  const date = new Date(Date.now() + 2 * DAY_MS).toLocaleDateString("en-CA", { timeZone: COMPANY_TIME_ZONE });
  return Promise.all(
    passengerCounts.map(async (passengerCount, index) =>
      createRequest(hub, await hub.createUser("requestor"), {
        pickup_location_id: index % 2 === 0 ? hub.camp.id : hub.office.id,
        dropoff_location_id: hub.plant.id,
        pickup_at: new Date(Date.parse(`${date}T08:00Z`) + index * 5 * 60_000).toISOString(),
        passenger_count: passengerCount,
      }),
    ),
  );
}

/** Goes from today's empty queue to the first date that has requests. */
export async function openQueuedDate(page: Page) {
  await page.getByRole("button", { name: /^Show / }).click();
  await page.getByRole("checkbox").first().waitFor();
}

export async function selectRequests(page: Page, indexes: number[]) {
  for (const index of indexes) await page.getByRole("checkbox").nth(index).click();
}

export async function chooseVehicle(page: Page, plate: string) {
  await pressButton(page, /Choose a vehicle|\d seats · /);
  await page.getByRole("textbox", { name: "Search by plate" }).fill(plate);
  await expect(page.getByRole("radio")).toHaveCount(1);
  await page.getByRole("radio", { name: plate }).click();
}
