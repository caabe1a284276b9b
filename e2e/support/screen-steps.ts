import type { Page } from "@playwright/test";

/** Returns a step that opens `path` and waits for the button called `buttonName`. */
export function openPath(path: string, buttonName: string | RegExp) {
  return async (page: Page) => {
    await page.goto(path);
    await page.getByRole("button", { name: buttonName }).first().waitFor();
  };
}

/** Returns a step that shows a state which would pass too quickly, or would change the seeded company. */
export function overrideReply(urlPattern: RegExp, overrides: object) {
  return async (page: Page) => {
    await page.route(urlPattern, (route) =>
      route
        .fetch()
        .then(async (response) => route.fulfill({ response, json: { ...(await response.json()), ...overrides } }))
        // A poll can still be in flight when the page closes.
        .catch(() => undefined),
    );
    await page.reload();
    await page.getByRole("heading").first().waitFor();
  };
}
