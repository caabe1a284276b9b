import type { Page } from "@playwright/test";

import { takePhoto } from "./photos";

/** Opens the vehicle's routine form from the Inspections tab. */
export async function openRoutineForm(page: Page, plate: string) {
  await page.getByRole("textbox", { name: "Search by plate" }).fill(plate);
  await page.getByRole("button", { name: plate }).first().click();
  await page.getByRole("button", { name: "Sign and submit" }).waitFor();
}

export function answerItem(page: Page, itemLabel: string, name: "Pass" | "Fail" | "N/A") {
  return page.getByRole("radiogroup", { name: itemLabel, exact: true }).getByRole("radio", { name }).click();
}

export async function passAllItems(page: Page) {
  const passOptions = page.getByRole("radio", { name: "Pass" });
  await passOptions.first().waitFor();
  for (const passOption of await passOptions.all()) await passOption.click();
}

export async function failItem(page: Page, itemLabel: string, remark: string) {
  await answerItem(page, itemLabel, "Fail");
  await page.getByRole("textbox", { name: `Remark on ${itemLabel}` }).fill(remark);
  await takePhoto(page);
}

export async function signAndSubmit(page: Page, odometerText = "1200") {
  await page.getByRole("textbox", { name: "Odometer, km" }).fill(odometerText);
  await page.getByRole("textbox", { name: "Signature" }).fill("Grace Obi");
  await page.getByRole("button", { name: "Sign and submit" }).click();
}
