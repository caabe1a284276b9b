import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import path from "node:path";

import { getSeededAccount, type Account } from "./api";
import { disconnectApi, emptyLists, failApi, lengthenNames, stallApi } from "./api-conditions";
import { expect, test, type PhoneOptions } from "./fixtures";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const SCREENSHOT_SCALE = Number(process.env.SCREENSHOT_SCALE ?? 1);
const ANIMATION_WAIT_MS = 500;
const SLOW_CALL_WAIT_MS = 1500;

const CONDITION_BY_DATA_STATE = { loading: stallApi, empty: emptyLists, error: failApi, offline: disconnectApi };

type DataState = keyof typeof CONDITION_BY_DATA_STATE;

interface ScreenState extends Pick<PhoneOptions, "settings"> {
  /** A test login such as "planner", a function that creates an account, or null for a signed-out screen. */
  login: string | (() => Promise<Account>) | null;
  /** Installs a rewrite of the API's replies, after which the app restarts. */
  rewriteReplies?(page: Page): Promise<unknown>;
  /** Navigates from the home tab, and waits for the content. It must not change seeded records. */
  open(page: Page): Promise<unknown>;
}

interface ScreenDescription extends ScreenState {
  /** Each is produced by restarting the app on this screen while the API misbehaves. */
  dataStates?: DataState[];
  /** Other states, such as an invalid form or an open sheet. `act` runs after `open`. */
  otherStates?: Record<string, Partial<ScreenState> & { act?(page: Page): Promise<unknown> }>;
}

export const LIST_STATES: DataState[] = ["loading", "empty", "error", "offline"];
export const DETAIL_STATES: DataState[] = ["loading", "error", "offline"];

async function waitUntilLoaded(page: Page) {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await expect(page.getByLabel(/^Loading (the|your|this|photo)\b/).filter({ visible: true })).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}

async function listSeriousViolations(page: Page) {
  // react-native-web removes the role, but not aria-modal, from a sheet that another sheet covers.
  const { violations } = await new AxeBuilder({ page }).exclude("[aria-modal]:not([role])").setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

async function restartInDataState(page: Page, dataState: DataState) {
  await CONDITION_BY_DATA_STATE[dataState](page);
  if (dataState !== "offline") {
    await page.addInitScript(() => {
      const cacheKeys = Object.keys(localStorage).filter((key) => /^siteway:cache:(?!.*:session$)/.test(key));
      cacheKeys.forEach((key) => localStorage.removeItem(key));
    });
  }
  await page.reload();
  await expect(page.getByRole("heading").first()).toBeVisible();
}

/** Captures a screen in each state to screenshots/, and checks each with axe. `npm test` skips those tagged @extended. */
export function describeScreen(name: string, { dataStates = [], otherStates = {}, ...screen }: ScreenDescription) {
  interface Capture extends Partial<ScreenState>, Pick<PhoneOptions, "viewport"> {
    tag?: string;
    act?(page: Page): Promise<unknown>;
  }

  function captureState(stateName: string, capture: Capture) {
    const { login, settings, viewport, tag = "@extended", rewriteReplies, open, act } = { ...screen, ...capture };
    test(`${name}: ${stateName}`, { tag }, async ({ openPhone }) => {
      const account = typeof login === "string" ? getSeededAccount(login) : ((await login?.()) ?? null);
      const page = await openPhone(account, {
        settings,
        deviceScaleFactor: SCREENSHOT_SCALE,
        ...(viewport && { viewport }),
      });
      if (rewriteReplies) {
        await rewriteReplies(page);
        await page.reload();
      }
      await open(page);
      await waitUntilLoaded(page);
      if (act) {
        await act(page);
        await (stateName === "loading" ? page.waitForTimeout(SLOW_CALL_WAIT_MS) : waitUntilLoaded(page));
      }

      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${stateName}.png`) });

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }

  captureState("filled", { tag: "@main" });
  captureState("tablet", { viewport: { width: 1180, height: 820 } });
  captureState("small", { viewport: { width: 320, height: 568 }, rewriteReplies: lengthenNames });
  dataStates.forEach((dataState) => captureState(dataState, { act: (page) => restartInDataState(page, dataState) }));
  Object.entries(otherStates).forEach(([stateName, state]) => captureState(stateName, state));
}
