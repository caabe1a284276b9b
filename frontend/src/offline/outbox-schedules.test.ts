import AsyncStorage from "@react-native-async-storage/async-storage";
import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";

import { buildApiError, NETWORK_ERROR } from "@/api/api-error";

import { Outbox } from "./outbox";

const USER_IDS = ["clerk-a", "clerk-b"];

/** A phone with the real Outbox, and a server whose replies the schedule delivers, delays or loses. */
class Simulation {
  savedRecords = [];
  /** Like the API, it stores a repeated id once. */
  serverRecordById = new Map();
  openCalls = [];
  entries = [];
  userId = USER_IDS[0];
  outbox;

  async launchApp(userId = this.userId) {
    this.outbox?.close();
    this.userId = userId;
    this.outbox = new Outbox({
      userId,
      getHandler: () => ({ isBlockingWhenRefused: true }),
      sendBatch: ([entry]) =>
        new Promise((resolve, reject) => this.openCalls.push({ entry, senderId: this.userId, resolve, reject })),
      deletePhoto: async () => undefined,
      onChange: (entries) => (this.entries = entries),
    });
    await this.outbox.open();
    this.outbox.sendNow();
  }

  async enqueueRecord(stepIndex, keyIndex) {
    const payload = { number: stepIndex, authorId: this.userId, key: `${this.userId}/${keyIndex % 4}` };
    await this.outbox.addEntry("event", { id: `id-${stepIndex}`, orderingKey: payload.key, payload }).then(
      () => this.savedRecords.push(payload),
      () => undefined,
    );
  }

  settleCall(callIndex, { isStored, error }) {
    const [call] = this.openCalls.splice(callIndex % this.openCalls.length, 1);
    if (!call) return;
    if (isStored && !this.serverRecordById.has(call.entry.id)) {
      this.serverRecordById.set(call.entry.id, { ...call.entry.payload, senderId: call.senderId });
    }
    if (error) call.reject(error);
    else call.resolve();
  }

  /** Signs in each user on a working network, and returns the records that remain visible as unsent. */
  async drainOutboxes() {
    const visibleRecords = [];
    for (const userId of USER_IDS) {
      await this.launchApp(userId);
      while (this.openCalls.length > 0) {
        this.settleCall(0, { isStored: true });
        await flushPromises();
      }
      visibleRecords.push(...this.entries.filter((entry) => entry.status !== "sent"));
    }
    return visibleRecords;
  }
}

let storageFailureCount = 0;

const STEP_BY_NAME = {
  enqueue: (simulation, index, stepIndex) => simulation.enqueueRecord(stepIndex, index),
  acknowledge: (simulation, index) => simulation.settleCall(index, { isStored: true }),
  loseRequest: (simulation, index) => simulation.settleCall(index, { error: NETWORK_ERROR }),
  loseReply: (simulation, index) => simulation.settleCall(index, { isStored: true, error: NETWORK_ERROR }),
  answer500: (simulation, index) => simulation.settleCall(index, { error: buildApiError(500, "server_error", "") }),
  answer422: (simulation, index) => simulation.settleCall(index, { error: buildApiError(422, "invalid_input", "") }),
  failNextWrite: () => (storageFailureCount += 1),
  fireRetryTimer: () => jest.runOnlyPendingTimers(),
  restart: (simulation) => simulation.launchApp(),
  changeUser: (simulation, index) => simulation.launchApp(USER_IDS[index % USER_IDS.length]),
};

const stepNames = [...Object.keys(STEP_BY_NAME), "enqueue", "enqueue", "enqueue", "acknowledge"];
const schedules = array(record({ name: constantFrom(...stepNames), index: nat(11) }), {
  minLength: 10,
  maxLength: 60,
  size: "max",
});

function flushPromises() {
  return new Promise(jest.requireActual("node:timers").setImmediate);
}

async function runSchedule(schedule) {
  await AsyncStorage.clear();
  const simulation = new Simulation();
  await simulation.launchApp();
  for (const [stepIndex, { name, index }] of schedule.entries()) {
    await STEP_BY_NAME[name](simulation, index, stepIndex);
    // After some steps the next one starts while the outbox is still in the middle of its work.
    if (index % 3 > 0) await flushPromises();
  }
  storageFailureCount = 0;
  const visibleEntries = await simulation.drainOutboxes();
  simulation.outbox.close();
  return {
    savedRecords: simulation.savedRecords,
    serverRecords: [...simulation.serverRecordById.values()],
    visibleEntries,
  };
}

function checkSchedules(checkOutcome) {
  return assert(
    asyncProperty(schedules, async (schedule) => checkOutcome(await runSchedule(schedule))),
    { numRuns: 1000, seed: 20270108 },
  );
}

beforeAll(() => {
  jest.useFakeTimers();
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (key, value) => {
    if (storageFailureCount === 0) return AsyncStorage.multiSet([[key, value]]);
    storageFailureCount -= 1;
    throw new Error("Storage is full");
  });
});

afterAll(() => jest.useRealTimers());

test("every record shown as saved is stored once, or is still visible to its author", () =>
  checkSchedules(({ savedRecords, serverRecords, visibleEntries }) => {
    const storedNumbers = serverRecords.map(({ number }) => number);
    const unstoredNumbers = visibleEntries
      .map(({ payload }) => payload.number)
      .filter((number) => !storedNumbers.includes(number));
    expect([...storedNumbers, ...unstoredNumbers].sort()).toEqual(savedRecords.map(({ number }) => number).sort());
  }));

test("a record stays unsent only at or behind a refused record", () =>
  checkSchedules(({ visibleEntries }) => {
    const refusedKeys = visibleEntries
      .filter(({ status }) => status === "refused")
      .map(({ orderingKey }) => orderingKey);
    expect(visibleEntries.filter(({ orderingKey }) => !refusedKeys.includes(orderingKey))).toEqual([]);
  }));

test("only its author sends a record", () =>
  checkSchedules(({ serverRecords }) => {
    expect(serverRecords.filter(({ authorId, senderId }) => authorId !== senderId)).toEqual([]);
  }));

test("records with one key reach the server in order", () =>
  checkSchedules(({ serverRecords }) => {
    const overtakenRecords = serverRecords.filter(({ key, number }, index) =>
      serverRecords.slice(0, index).some((earlier) => earlier.key === key && earlier.number > number),
    );
    expect(overtakenRecords).toEqual([]);
  }));
