import type { Page } from "@playwright/test";

export async function fillFields(page: Page, valueByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await page.getByRole("textbox", { name: label, exact: true }).fill(value);
  }
}
