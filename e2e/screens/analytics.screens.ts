import type { Page } from "@playwright/test";

import { describeScreen, DETAIL_STATES } from "../support/describe-screen";

async function submitCustomDates(page: Page, dateByLabel: Record<string, string>) {
  await page.getByRole("button", { name: "Custom dates" }).click();
  for (const [label, date] of Object.entries(dateByLabel)) {
    await page.getByRole("button", { name: `${label}:` }).click();
    await page.getByLabel("Picked date").fill(date);
    await page.getByRole("button", { name: "Done" }).click();
  }
  await page.getByRole("button", { name: "Show figures" }).click();
}

describeScreen("analytics", {
  login: "planner",
  open: (page) => page.goto("/analytics").then(() => page.getByText("Requests per day").waitFor()),
  dataStates: DETAIL_STATES,
  otherStates: {
    charts: { act: (page) => page.getByText("On-time pickup rate").evaluate((element) => element.scrollIntoView()) },
    campaigns: { act: (page) => page.getByText("By campaign").evaluate((element) => element.scrollIntoView()) },
    year: { act: (page) => page.getByRole("radio", { name: "1 year" }).click() },
    "no-data": { act: (page) => submitCustomDates(page, { From: "2020-03-01", To: "2020-03-07" }) },
    "invalid-range": { act: (page) => submitCustomDates(page, { From: "2020-03-01" }) },
    "hub-picker": { act: (page) => page.getByRole("button", { name: "All hubs" }).click() },
  },
});
