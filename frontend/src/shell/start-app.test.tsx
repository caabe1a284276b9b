import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { signOut } from "@/features/auth/session-thunks";
import { countOpenSockets, emitSocketClose, emitSocketEvent } from "@/testing/fake-socket";
import { advanceTime, renderApp } from "@/testing/render-app";

import { notifications } from "../../../dev/in-memory-api/notifications";

const NOTIFICATION = {
  id: "notification-1",
  title: "Trip cancelled",
  body: "Your ride to Head Office is cancelled.",
  target: "requestor_request",
  target_id: "request-1",
  is_read: false,
  created_at: "2027-01-08T07:40:00+05:30",
} as const;

beforeEach(() => {
  AppState.currentState = "active";
});

test("a change made while the socket was closed appears after it reconnects", async () => {
  await renderApp("/inbox", { login: "employee" });
  await screen.findByText("No notifications yet");
  await emitSocketClose();
  await advanceTime(2000);
  notifications.saveRows(NOTIFICATION);

  await emitSocketEvent({ type: "ready" });

  expect(await screen.findByText(NOTIFICATION.body, {}, { timeout: 4000 })).toBeVisible();
});

test.each([
  ["active", 1],
  ["background", 0],
] as const)("an app that starts in the %s state opens %i sockets", async (appState, expectedCount) => {
  AppState.currentState = appState;

  await renderApp("/inbox", { login: "employee" });
  await screen.findByText("No notifications yet");

  expect(countOpenSockets()).toBe(expectedCount);
});

test("sign-out removes the user's notification toast", async () => {
  const { store } = await renderApp("/more", { login: "employee" });
  await screen.findByText("Amara Okoye");
  await emitSocketEvent({ type: "notification", notification: NOTIFICATION });
  await screen.findByText(NOTIFICATION.body);

  await act(() => store.dispatch(signOut()));

  expect(screen.queryByText(NOTIFICATION.body)).toBeNull();
});

test("a snapshot that storage cannot read does not sign the user out", async () => {
  const { restartApp } = await renderApp("/more", { login: "inspector" });
  const readPairs = jest.mocked(AsyncStorage.multiGet).getMockImplementation();
  jest.mocked(AsyncStorage.multiGet).mockImplementation(async (keys) => {
    if (!keys[0].endsWith("inspection-worklist")) return readPairs(keys);
    jest.mocked(AsyncStorage.multiGet).mockImplementation(readPairs);
    throw new Error("Row too big to fit into CursorWindow");
  });
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);

  const store = await restartApp();

  expect(store.getState().session.current).not.toBeNull();
});
