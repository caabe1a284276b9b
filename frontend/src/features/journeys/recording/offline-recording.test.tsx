import { act, screen, waitFor } from "@testing-library/react-native";
import { delay, http, HttpResponse } from "msw";

import { signInWithTokens, signOut } from "@/features/auth/session-thunks";
import type { AppStore } from "@/shell/store";
import { advanceTime, renderApp } from "@/testing/render-app";
import { interceptNextEntryWrite, openLoadingEnd, openSegment, saveSegment } from "@/testing/segment-actions";
import { fillField, pressButton } from "@/testing/user-actions";

import { findCaller } from "../../../../../dev/in-memory-api/accounts";
import { buildApiUrl } from "../../../../../dev/in-memory-api/replies";
import { recordedEvents } from "../../../../../dev/in-memory-api/segments";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";

const LOADING_BY_CLERK = [
  { type: "load_start", author_name: "Ines Duarte" },
  { type: "load_end", author_name: "Ines Duarte" },
];

async function recordLoadingOffline() {
  const app = await openSegment();
  setApiFault("offline");
  await pressButton("Record loading start");
  await pressButton("Record loading end");
  return app;
}

async function switchUser(store: AppStore, login: string) {
  await act(() => store.dispatch(signOut()));
  setApiFault("none");
  void store.dispatch(signInWithTokens({ access: login, refresh: login }));
  await screen.findByRole("heading", { name: "Loads" });
  await advanceTime(5000);
}

test("a journey that was never opened is available after an offline restart", async () => {
  saveSegment();
  const { restartApp } = await renderApp("/saved-records", { login: "driver" });
  await screen.findByText("Last synced 07:42");

  setApiFault("offline");
  await restartApp("/assigned-journey/journey-1");

  expect(await screen.findByText("Drill pipe · 40 pieces")).toBeVisible();
  expect(await screen.findByText("Offline · last synced 07:42")).toBeVisible();
});

test("offline records are still shown as not sent after a restart", async () => {
  const { restartApp } = await recordLoadingOffline();

  await restartApp();

  expect(await screen.findAllByText("07:42 · not sent")).toHaveLength(2);
  expect(await screen.findByText("2 records are saved on this phone")).toBeVisible();
});

test("the queue is sent in order on the timer when no connectivity event fires", async () => {
  await recordLoadingOffline();

  setApiFault("none");

  await waitFor(() => expect(recordedEvents.listRows()).toMatchObject(LOADING_BY_CLERK));
});

test("a kill during a send repeats the same request and keeps the entry added meanwhile", async () => {
  const { restartApp } = await openSegment();
  let unansweredBody: unknown;
  const stallRequest = async ({ request }: { request: Request }) => {
    unansweredBody = await request.json();
    await delay("infinite");
  };
  inMemoryApi.use(http.post(buildApiUrl("/segments/:id/events"), stallRequest, { once: true }));
  await pressButton("Record loading start");
  await pressButton("Record loading end");

  await restartApp();

  await waitFor(() => expect(recordedEvents.listRows()).toMatchObject(LOADING_BY_CLERK));
  expect(listReceivedRequests("POST", "/segments/segment-1/events")[0]?.body).toEqual(unansweredBody);
});

test("a phone that is 2 hours fast stamps an offline record with the server's time", async () => {
  const getServerDate = () => new Date(Date.now() - 2 * 60 * 60 * 1000).toUTCString();
  inMemoryApi.use(
    http.get(buildApiUrl("/me"), ({ request }) =>
      HttpResponse.json(findCaller(request), { headers: { Date: getServerDate() } }),
    ),
  );
  const { restartApp } = await openSegment();
  setApiFault("offline");
  await restartApp();

  await pressButton("Record loading start");

  expect(await screen.findByText("05:42 · not sent")).toBeVisible();
});

test("the next user neither sees nor sends the previous user's records", async () => {
  const { store } = await recordLoadingOffline();

  await switchUser(store, "storeclerk");

  expect(await screen.findByText("Expected")).toBeVisible();
  expect(store.getState().outbox.entries).toEqual([]);
  expect(recordedEvents.listRows()).toEqual([]);
});

test("records kept at sign-out are sent when their author returns", async () => {
  const { store } = await recordLoadingOffline();
  await switchUser(store, "storeclerk");

  await switchUser(store, "clerk");

  await waitFor(() => expect(recordedEvents.listRows()).toMatchObject(LOADING_BY_CLERK));
});

test("a storage failure shows an error and keeps the form", async () => {
  await openLoadingEnd();
  await fillField("Quantity loaded", "39");
  interceptNextEntryWrite("segment_event", () => Promise.reject(new Error("Disk full")));

  await pressButton("Record loading end");

  expect(await screen.findByText(/could not be saved on your phone/)).toBeVisible();
  expect(screen.getByLabelText("Quantity loaded")).toHaveDisplayValue("39");
});
