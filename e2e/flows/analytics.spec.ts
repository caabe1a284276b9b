import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { createApiClient, getSeededAccount } from "../support/api";
import { expect, getVisibleText, test } from "../support/fixtures";

async function selectHub(page: Page, hubName: string) {
  await page.getByRole("button", { name: "All hubs" }).click();
  await page.getByRole("textbox", { name: "Search hubs" }).fill(hubName);
  await page.getByRole("radio", { name: hubName }).click();
}

test("a hub without activity shows No data for each rate and average", async ({ hub, openPhone }) => {
  const page = await openPhone(getSeededAccount("manager"));

  await selectHub(page, hub.name);

  await expect(getVisibleText(page, "0 in total")).toBeVisible();
  await expect(page.getByText("No data", { exact: true })).toHaveCount(3);
});

test("the screen and the shared CSV file follow the hub and the preset", async ({ openPhone }) => {
  const api = await createApiClient(getSeededAccount("manager"));
  const [northHub] = (await api.get("/hubs?search=North Hub")).results;
  const { totals } = await api.get(`/analytics?hub_id=${northHub.id}&day_count=7`);
  const page = await openPhone(getSeededAccount("manager"));

  await page.getByRole("radio", { name: "7 days" }).click();
  await selectHub(page, northHub.name);
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share as CSV" }).click();
  const download = await downloadPromise;

  await expect(getVisibleText(page, `${totals.on_time_pickup_percent}%`)).toBeVisible();
  expect(download.suggestedFilename()).toBe(
    `siteway-analytics-north-hub-${totals.start_date}-to-${totals.end_date}.csv`,
  );
  expect(await readFile(await download.path(), "utf8")).toContain(
    `Total,North Hub,${totals.start_date},${totals.end_date},${totals.request_count},`,
  );
});
