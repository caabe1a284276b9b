import type { Page } from "@playwright/test";

/** The server handles the next request that matches `urlPattern`, and the app gets a network error. */
export async function dropNextReply(page: Page, urlPattern: RegExp) {
  await page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
