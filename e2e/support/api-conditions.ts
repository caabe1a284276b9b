import type { Page, Route } from "@playwright/test";

import { API_URL } from "./environment";

const API_PATTERN = `${API_URL}/api/**`;
const NAME_KEY = /(^|_)name$|^(title|cargo)$/;
const PROFILE_LIST_KEYS = ["roles", "locations"];

async function rewriteReplies(page: Page, rewriteValue: (key: string, value: unknown) => unknown) {
  async function rewriteReply(route: Route) {
    const response = await route.fetch();
    const isJson = response.headers()["content-type"] === "application/json";
    await route.fulfill(isJson ? { response, json: JSON.parse(await response.text(), rewriteValue) } : { response });
  }
  // A poll can still be in flight when the page closes.
  await page.route(API_PATTERN, (route) => rewriteReply(route).catch(() => undefined));
}

export async function lengthenNames(page: Page) {
  await rewriteReplies(page, (key, value) =>
    NAME_KEY.test(key) && typeof value === "string" ? `${value} Oluwadamilare-Montgomery` : value,
  );
}

/** Hides the random suffixes that keep a test hub's sites and plates unique, so that a screenshot reads naturally. */
export async function hideRandomSuffixes(page: Page) {
  await rewriteReplies(page, (key, value) => {
    if (typeof value !== "string") return value;
    if (key === "plate") return value.replace(/^ZZ [0-9A-F]{6}$/, "KT 640 VN");
    return NAME_KEY.test(key) ? value.replace(/^(\w+) [0-9A-F]{6}$/, "East $1") : value;
  });
}

export async function emptyLists(page: Page) {
  await rewriteReplies(page, (key, value) => {
    if (key === "next") return null;
    if (key.endsWith("_count")) return 0;
    return Array.isArray(value) && !PROFILE_LIST_KEYS.includes(key) ? [] : value;
  });
}

export async function stallApi(page: Page) {
  await page.route(API_PATTERN, () => undefined);
}

export async function failApi(page: Page) {
  const json = { code: "server_error", message: "Something went wrong on the server. Try again.", field_errors: {} };
  await page.route(API_PATTERN, (route) => route.fulfill({ status: 500, json }));
}

/** Unlike context.setOffline, this still lets the page reload, as an installed app can restart. */
export async function disconnectApi(page: Page) {
  await page.route(API_PATTERN, (route) => route.abort("internetdisconnected"));
}

export async function restoreApi(page: Page) {
  await page.unroute(API_PATTERN);
}
