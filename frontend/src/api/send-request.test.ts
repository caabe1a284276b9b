import { delay, http, HttpResponse } from "msw";

import { signInWithTokens, signOut } from "@/features/auth/session-thunks";
import { createAppStore } from "@/shell/store";
import { createFakeDeviceServices } from "@/testing/fake-device-services";
import { waitForPromise } from "@/testing/render-app";

import { buildApiUrl, IN_MEMORY_API_URL, replyWithError } from "../../../dev/in-memory-api/replies";
import { inMemoryApi, setApiFault } from "../../../dev/in-memory-api/server";
import { sendRequest } from "./send-request";

async function createSignedInStore() {
  const store = createAppStore({ deviceServices: createFakeDeviceServices(), apiUrl: IN_MEMORY_API_URL });
  await waitForPromise(store.dispatch(signInWithTokens({ access: "clerk", refresh: "refreshed-token" })));
  return store;
}

function fetchHubs(store) {
  return store.dispatch(sendRequest({ url: "/api/v1/hubs" }));
}

/** Makes GET /hubs accept only the refreshed token. Returns the tokens that it receives. */
function expireAccessToken() {
  const receivedTokens = [];
  inMemoryApi.use(
    http.get(buildApiUrl("/hubs"), ({ request }) => {
      receivedTokens.push(request.headers.get("Authorization").replace("Bearer ", ""));
      return receivedTokens.at(-1) === "refreshed-token"
        ? HttpResponse.json({})
        : replyWithError(401, "not_authenticated", "");
    }),
  );
  return receivedTokens;
}

function delayRefresh(duration) {
  const refreshResolver = jest.fn(() => delay(duration).then(() => HttpResponse.json({ access: "refreshed-token" })));
  inMemoryApi.use(http.post(buildApiUrl("/auth/refresh"), refreshResolver));
  return refreshResolver;
}

test("three calls that get 401 together share one refresh and are each retried", async () => {
  const store = await createSignedInStore();
  const receivedTokens = expireAccessToken();
  const refreshResolver = delayRefresh(50);

  await waitForPromise(Promise.all([fetchHubs(store), fetchHubs(store), fetchHubs(store)]));

  expect(refreshResolver).toHaveBeenCalledTimes(1);
  expect(receivedTokens.filter((token) => token === "refreshed-token")).toHaveLength(3);
});

test("a refresh that times out keeps the user signed in", async () => {
  const store = await createSignedInStore();
  expireAccessToken();
  delayRefresh("infinite");

  await expect(waitForPromise(fetchHubs(store))).rejects.toMatchObject({ code: "timeout" });

  expect(store.getState().session.isExpired).toBe(false);
});

test("a retry never uses the token of the next user", async () => {
  const store = await createSignedInStore();
  const receivedTokens = expireAccessToken();
  delayRefresh(5000);

  const call = fetchHubs(store);
  await waitForPromise(store.dispatch(signOut()));
  await waitForPromise(store.dispatch(signInWithTokens({ access: "storeclerk", refresh: "storeclerk" })));
  await waitForPromise(call);

  expect(receivedTokens).toEqual(["clerk", "refreshed-token"]);
});

test("a call without an answer fails after 15 seconds", async () => {
  const store = await createSignedInStore();
  setApiFault("timeout");
  const startedAtMs = Date.now();

  await expect(waitForPromise(fetchHubs(store))).rejects.toMatchObject({ code: "timeout" });

  expect(Math.floor((Date.now() - startedAtMs) / 1000)).toBe(15);
});

test.each([200, 401, 403])("a Wi-Fi portal's page with status %i counts as no connection", async (status) => {
  const store = await createSignedInStore();
  inMemoryApi.use(http.all(buildApiUrl("/*"), () => HttpResponse.html("<h1>Guest Wi-Fi</h1>", { status })));

  await expect(waitForPromise(fetchHubs(store))).rejects.toMatchObject({ code: "network_error" });

  expect(store.getState().session).toMatchObject({ isOffline: true, isExpired: false });
});

test("the Date header corrects a phone clock that is two hours fast", async () => {
  const store = await createSignedInStore();
  const headers = { Date: new Date(Date.now() - 7_200_000).toUTCString() };
  inMemoryApi.use(http.get(buildApiUrl("/hubs"), () => HttpResponse.json({}, { headers })));

  await waitForPromise(fetchHubs(store));

  expect(Math.round(store.getState().session.current.serverOffsetMs / 60_000)).toBe(-120);
});

test.each(["blob", "arraybuffer"])("a refused %s download reports the server's message", async (responseType) => {
  const store = await createSignedInStore();
  inMemoryApi.use(http.get(buildApiUrl("/hubs"), () => replyWithError(404, "not_found", "“North” does not exist.")));

  const download = store.dispatch(sendRequest({ url: "/api/v1/hubs", responseType }));

  await expect(waitForPromise(download)).rejects.toMatchObject({ status: 404, message: "“North” does not exist." });
});
