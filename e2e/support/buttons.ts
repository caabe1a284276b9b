import type { Page } from "@playwright/test";

// An open sheet covers the screen, whose buttons can have the same names as its own.
const TOP_LAYER_SELECTOR = "[role=dialog], body:not(:has([aria-modal]))";

/** Presses the first button called `name` in the open sheet, or else on the screen. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.locator(TOP_LAYER_SELECTOR).getByRole("button", { name, exact: true }).first().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(page, name);
}
