import { delay, http } from "msw";

import { createAppStore } from "@/shell/store";
import { createFakeDeviceServices } from "@/testing/fake-device-services";
import { advanceTime, waitForPromise } from "@/testing/render-app";

import { buildApiUrl, IN_MEMORY_API_URL, replyWithPage, replyWithRow } from "../../../dev/in-memory-api/replies";
import { inMemoryApi } from "../../../dev/in-memory-api/server";
import { toApiError } from "./api-error";
import { api } from "./generated";
import { fetchAllPages } from "./paging";

const CACHE_LIFETIME_MS = 60_000;

function createClient() {
  const { dispatch } = createAppStore({ deviceServices: createFakeDeviceServices(), apiUrl: IN_MEMORY_API_URL });
  return { dispatch, fetchHubs: () => fetchAllPages(dispatch, api.endpoints.listHubs, {}) };
}

function delayHubList(delayMs: number) {
  inMemoryApi.use(http.get(buildApiUrl("/hubs"), () => delay(delayMs).then(() => replyWithPage([{ id: "north" }]))));
}

test("fetchAllPages follows the cursor to the last page", async () => {
  const firstPage = { next: buildApiUrl("/hubs?cursor=a%3D"), results: [{ id: "north" }] };
  inMemoryApi.use(
    http.get(buildApiUrl("/hubs"), ({ request }) =>
      new URL(request.url).searchParams.get("cursor") === "a="
        ? replyWithPage([{ id: "east" }])
        : replyWithRow(firstPage),
    ),
  );

  const hubs = await waitForPromise(createClient().fetchHubs());

  expect(hubs).toEqual([{ id: "north" }, { id: "east" }]);
});

test("a call succeeds although the previous reply expires from the cache meanwhile", async () => {
  const { fetchHubs } = createClient();
  delayHubList(5000);
  await waitForPromise(fetchHubs());
  await advanceTime(CACHE_LIFETIME_MS - 1000);

  const hubs = await waitForPromise(fetchHubs());

  expect(hubs).toEqual([{ id: "north" }]);
});

test("a call that a cache reset aborts is not an unexpected error", async () => {
  const { dispatch, fetchHubs } = createClient();
  delayHubList(5000);
  const outcome = fetchHubs().catch(toApiError);

  dispatch(api.util.resetApiState());

  expect(await waitForPromise(outcome)).toMatchObject({ code: "aborted" });
});
