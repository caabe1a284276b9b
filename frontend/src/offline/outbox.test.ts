import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildApiError, NETWORK_ERROR } from "@/api/api-error";

import { Outbox } from "./outbox";

const REFUSAL = buildApiError(422, "remark_required", "Add a remark.");
const HANDLER_BY_KIND = {
  event: { isBlockingWhenRefused: true },
  action: {},
  position: { isTransient: true, maxBatchSize: 3 },
};

async function openOutbox(sendBatch = jest.fn(), userId = "clerk") {
  const deletePhoto = jest.fn();
  let entries = [];
  const outbox = new Outbox({
    userId,
    sendBatch,
    deletePhoto,
    getHandler: (kind) => HANDLER_BY_KIND[kind],
    onChange: (changedEntries) => (entries = changedEntries),
  });
  await outbox.open();
  return {
    outbox,
    deletePhoto,
    getStatuses: () => Object.fromEntries(entries.map((entry) => [entry.id, entry.status])),
    listSentIds: () => sendBatch.mock.calls.map(([batch]) => batch.map((entry) => entry.id).join()),
    /** The first letter of `id` is the ordering key. */
    async addEntry(id, { kind = "event", ...options } = {}) {
      await outbox.addEntry(kind, { id, orderingKey: id[0], payload: {}, ...options });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a refused entry does not delay other keys", async () => {
  const { addEntry, getStatuses } = await openOutbox(
    jest.fn().mockResolvedValueOnce({}).mockRejectedValueOnce(REFUSAL),
  );

  for (const id of ["a1", "b1", "c1"]) await addEntry(id);

  expect(getStatuses()).toEqual({ a1: "sent", b1: "refused", c1: "sent" });
});

test.each([
  ["event", "pending"],
  ["action", "sent"],
])("after a refused %s, the next entry of its key is %s", async (kind, expectedStatus) => {
  const { addEntry, getStatuses } = await openOutbox(jest.fn().mockRejectedValueOnce(REFUSAL));

  for (const id of ["a1", "a2"]) await addEntry(id, { kind });

  expect(getStatuses().a2).toBe(expectedStatus);
});

test("a corrected entry is sent before the entries that waited behind it", async () => {
  const { addEntry, listSentIds } = await openOutbox(jest.fn().mockRejectedValueOnce(REFUSAL));

  for (const id of ["a1", "a2", "a1"]) await addEntry(id);

  expect(listSentIds()).toEqual(["a1", "a1", "a2"]);
});

test.each([
  NETWORK_ERROR,
  buildApiError(503, "service_unavailable", ""),
  buildApiError(429, "throttled", ""),
  buildApiError(401, "not_authenticated", ""),
  buildApiError(403, "privacy_notice_required", ""),
])("after $code the timer sends the entry again", async (error) => {
  const { addEntry, getStatuses } = await openOutbox(jest.fn().mockRejectedValueOnce(error));
  await addEntry("a1");

  await jest.advanceTimersByTimeAsync(2000);

  expect(getStatuses()).toEqual({ a1: "sent" });
});

test("consecutive positions are batched without overtaking an action", async () => {
  const { addEntry } = await openOutbox(jest.fn(createPendingPromise));
  for (const id of ["a1", "a2", "a3", "a4"]) await addEntry(id, { kind: "position" });
  await addEntry("a5", { kind: "action" });
  await addEntry("a6", { kind: "position" });

  const { outbox, listSentIds } = await openOutbox();
  outbox.sendNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentIds()).toEqual(["a1,a2,a3", "a4", "a5", "a6"]);
});

test("a refused position is dropped", async () => {
  const { addEntry } = await openOutbox(jest.fn().mockRejectedValue(REFUSAL));

  await addEntry("a1", { kind: "position" });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("an entry waits for its dependency", async () => {
  const { addEntry, listSentIds } = await openOutbox(jest.fn(createPendingPromise));

  await addEntry("a1");
  await addEntry("p1", { dependencyId: "a1" });

  expect(listSentIds()).toEqual(["a1"]);
});

test("discarding an entry discards its dependent and that entry's photo", async () => {
  const { outbox, addEntry, getStatuses, deletePhoto } = await openOutbox(jest.fn().mockRejectedValue(REFUSAL));
  await addEntry("a1");
  await addEntry("p1", { dependencyId: "a1", photos: [{ id: "photo", path: "photos/1.jpg" }] });

  await outbox.discardEntry("a1");

  expect(getStatuses()).toEqual({});
  expect(deletePhoto).toHaveBeenCalledWith("photos/1.jpg");
});

test("a photo is kept until its entry is acknowledged", async () => {
  const { addEntry, deletePhoto } = await openOutbox(jest.fn().mockRejectedValueOnce(NETWORK_ERROR));
  await addEntry("a1", { photos: [{ id: "photo", path: "photos/1.jpg" }] });
  expect(deletePhoto).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(2000);

  expect(deletePhoto).toHaveBeenCalledTimes(1);
});

test("slow photo uploads do not delay an event", async () => {
  const { addEntry, getStatuses } = await openOutbox(jest.fn(([entry]) => entry.photos && createPendingPromise()));
  for (const id of ["p1", "q1", "r1"]) await addEntry(id, { photos: [{ id, path: id }] });

  await addEntry("a1");

  expect(getStatuses().a1).toBe("sent");
});

describe("stored entries", () => {
  const VERSION_1_ENTRY =
    '{"schemaVersion":1,"value":{"id":"a1","orderingKey":"a","payload":{},"kind":"event","userId":"clerk","sequence":1,"createdAt":"2027-01-08T07:00:00.000Z","status":"pending"}}';

  beforeEach(() => AsyncStorage.setItem("siteway:outbox:clerk:a1", VERSION_1_ENTRY));

  test("an entry of schema version 1 opens", async () => {
    expect((await openOutbox()).getStatuses()).toEqual({ a1: "pending" });
  });

  test("another user does not see the entry", async () => {
    expect((await openOutbox(jest.fn(), "storeclerk")).getStatuses()).toEqual({});
  });

  test("an unreadable entry does not hide the others", async () => {
    jest.mocked(console.warn).mockImplementationOnce(() => undefined);
    await AsyncStorage.setItem("siteway:outbox:clerk:b1", "{");

    expect((await openOutbox()).getStatuses()).toEqual({ a1: "pending" });
  });
});
