import "./in-memory-api-lifecycle";

import { act, configure, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";

import { persistSession, signInWithTokens } from "@/features/auth/session-thunks";
import { AppProviders } from "@/shell/app-providers";
import { startApp } from "@/shell/start-app";
import { createAppStore, type AppStore } from "@/shell/store";

import { IN_MEMORY_API_URL } from "../../../dev/in-memory-api/replies";
import { createFakeDeviceServices } from "./fake-device-services";
import { FakeWebSocket } from "./fake-socket";

// Timers are fake, so this is simulated time. It stays below the 10-second poll and the request timeout.
configure({ asyncUtilTimeout: 9000 });

const ROUTES_DIRECTORY = path.join(__dirname, "../../app");

let stopApp: (() => void) | undefined;

beforeEach(() => {
  // 07:42 on Friday 8 January in the in-memory company's zone, Asia/Kolkata.
  jest.useFakeTimers({ now: new Date("2027-01-08T07:42:00+05:30") });
  Object.defineProperty(globalThis, "WebSocket", { value: FakeWebSocket, configurable: true, writable: true });
});

afterEach(() => {
  stopApp?.();
  jest.clearAllTimers();
  jest.useRealTimers();
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the fake timers until `promise` settles. */
export async function waitForPromise<Value>(promise: Promise<Value>) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) await advanceTime(20);
  return promise;
}

async function launchApp(initialUrl: string, deviceServices: ReturnType<typeof createFakeDeviceServices>) {
  // renderRouter installs new fake timers, so the store, which keeps references to them, is created after that.
  let store: AppStore | undefined;
  const getStore = () => (store ??= createAppStore({ deviceServices, apiUrl: IN_MEMORY_API_URL }));
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders store={getStore()} deviceServices={deviceServices}>
        {children}
      </AppProviders>
    ),
  });
  stopApp = startApp(getStore(), deviceServices);
  await advanceTime(0);
  return getStore();
}

/** Starts the whole app at `url` on the in-memory API. `login` names a test login, such as "planner". */
export async function renderApp(url: string, { login = "", deviceServices = createFakeDeviceServices() } = {}) {
  if (login) {
    const signInStore = createAppStore({ deviceServices, apiUrl: IN_MEMORY_API_URL });
    await waitForPromise(signInStore.dispatch(signInWithTokens({ access: login, refresh: login })));
    persistSession(signInStore.getState().session.current);
  }
  const store = await launchApp(url, deviceServices);

  /** Kills the app and starts it again with the same storage. */
  async function restartApp(restartUrl = url) {
    screen.unmount();
    stopApp?.();
    // clearAllTimers also resets the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    return launchApp(restartUrl, deviceServices);
  }

  return { store, deviceServices, restartApp };
}
