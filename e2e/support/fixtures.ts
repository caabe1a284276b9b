import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from "@playwright/test";

import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from "../../dev/preview/preview-settings";
import type { Account } from "./api";
import { API_URL } from "./environment";
import { createTestHub, type TestHub } from "./hub";

// Chromium itself reports failed requests, which tests provoke on purpose.
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

export interface PhoneOptions extends BrowserContextOptions {
  settings?: Partial<PreviewSettings>;
}

async function submitSignIn(page: Page, { email, password }: Account) {
  await page.getByRole("textbox", { name: "Work email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

/** Screens below the current one stay in the DOM, so plain getByText would also match their hidden text. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

interface Fixtures {
  hub: TestHub;
  /** Opens the app with its own storage, signed in if `account` is given. A console error fails the test. */
  openPhone(account: Account | null, options?: PhoneOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  hub: async ({}, provide) => provide(await createTestHub()),

  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async (account, { settings, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript(
        ({ key, value }) => {
          if (location.protocol.startsWith("http") && !sessionStorage.getItem(key)) sessionStorage.setItem(key, value);
        },
        { key: PREVIEW_SETTINGS_KEY, value: JSON.stringify({ apiUrl: API_URL, ...settings }) },
      );
      const page = await context.newPage();
      page.on("pageerror", (error) => consoleProblems.push(error.stack ?? error.message));
      page.on("console", (message) => {
        const isProblem = ["error", "warning"].includes(message.type()) && !NETWORK_MESSAGE.test(message.text());
        if (isProblem) consoleProblems.push(message.text());
      });
      await page.goto("/");
      if (account) {
        await submitSignIn(page, account);
        await expect(page).not.toHaveURL(/sign-in/);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
