import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http } from "msw";
import { AppState } from "react-native";

import { serverOffsetChanged } from "@/api/session-slice";
import { signOut } from "@/features/auth/session-thunks";
import { createFakeDeviceServices } from "@/testing/fake-device-services";
import { advanceTime, renderApp } from "@/testing/render-app";
import { setServerOffsetMs } from "@/utils/clock";

import { HEAD_OFFICE, NORTH_CAMP } from "../../../../../dev/in-memory-api/company";
import {
  buildClosedTrip,
  buildPassenger,
  buildRunningTrip,
  buildStop,
  driverTrips,
} from "../../../../../dev/in-memory-api/driving";
import { buildApiUrl } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";

const HOUR_MS = 3_600_000;
const DELIVERED_TRIP = buildRunningTrip({
  stops: [buildStop(1, NORTH_CAMP, "07:30", "07:30"), buildStop(2, HEAD_OFFICE, "07:40", "07:40")],
  passengers: [buildPassenger("Mei", 1, 2, "dropped")],
});

let deviceServices;

beforeEach(() => {
  deviceServices = createFakeDeviceServices();
  setServerOffsetMs(0);
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockClear();
});

async function openRunningTrip() {
  driverTrips.saveRows(DELIVERED_TRIP);
  const app = await renderApp("/driver-trip/driver-trip", { login: "driver", deviceServices });
  await screen.findByText("Ready to close");
  await advanceTime(100);
  return app;
}

async function emitSample(overrides = {}) {
  const [listener] = deviceServices.location.setSampleListener.mock.lastCall;
  const sample = { latitude: 4.89, longitude: 7.02, speedKmh: 40, accuracyM: 8, deviceTimeMs: Date.now() };
  await act(() => listener([{ ...sample, ...overrides }]));
}

async function emitSamples(sampleCount, intervalMs, overrides = {}) {
  for (let index = 0; index < sampleCount; index += 1) {
    await emitSample(overrides);
    await advanceTime(intervalMs);
  }
}

const listBatches = () =>
  listReceivedRequests("POST", "/trips/driver-trip/positions").map(({ body }) => body.positions);

test("60 location callbacks in a minute send 4 positions", async () => {
  await openRunningTrip();

  await emitSamples(60, 1000);

  expect(listBatches().flat()).toHaveLength(4);
});

test("a vehicle that is parked for 3 minutes keeps sending a position every 15 seconds", async () => {
  await openRunningTrip();

  await emitSamples(36, 5000, { speedKmh: 0 });

  expect(listBatches().flat()).toHaveLength(12);
});

test("an unknown speed is sent as null", async () => {
  await openRunningTrip();

  await emitSample({ speedKmh: null });

  await waitFor(() => expect(listBatches()).toMatchObject([[{ speed_kmh: null }]]));
});

test("a phone that is 2 hours fast stamps positions with the server's time", async () => {
  const { store } = await openRunningTrip();
  act(() => void store.dispatch(serverOffsetChanged(-2 * HOUR_MS)));

  await emitSample({ deviceTimeMs: Date.parse(buildTimestamp("09:45")) });

  const expectedAt = new Date(buildTimestamp("07:45")).toISOString();
  await waitFor(() => expect(listBatches()).toMatchObject([[{ recorded_at: expectedAt }]]));
});

test.each([
  ["from before the start", { deviceTimeMs: Date.parse(buildTimestamp("06:00")) }],
  ["with an accuracy of 900 m", { accuracyM: 900 }],
])("a sample %s is dropped in favour of the next", async (_name, overrides) => {
  await openRunningTrip();

  await emitSample(overrides);
  await emitSample({ latitude: 4.9 });

  await waitFor(() => expect(listBatches()).toMatchObject([[{ latitude: 4.9 }]]));
});

test("positions recorded offline survive a restart and are sent as one batch before the close", async () => {
  const { restartApp } = await openRunningTrip();
  setApiFault("offline");
  await emitSamples(3, 15_000);
  fireEvent.press(screen.getByLabelText("Close trip"));
  await screen.findByText("Score pending");
  await advanceTime(100);
  let batchesBeforeClose;
  inMemoryApi.use(http.post(buildApiUrl("/trips/:id/close"), () => void (batchesBeforeClose = listBatches())));

  setApiFault("none");
  await restartApp();

  await screen.findByText("How it was scored");
  expect(batchesBeforeClose.map((batch) => batch.length)).toEqual([3]);
});

test("sharing resumes after a restart without a connection", async () => {
  const { restartApp } = await openRunningTrip();
  setApiFault("offline");
  deviceServices.location.startUpdates.mockClear();
  deviceServices.location.stopUpdates.mockClear();

  await restartApp();

  await waitFor(() => expect(deviceServices.location.startUpdates).toHaveBeenCalled());
  expect(deviceServices.location.stopUpdates).not.toHaveBeenCalled();
});

test("an app launched in the background starts updates only once it is in the foreground", async () => {
  AppState.currentState = "background";
  await openRunningTrip();
  expect(deviceServices.location.startUpdates).not.toHaveBeenCalled();

  AppState.currentState = "active";
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("active")));

  await waitFor(() => expect(deviceServices.location.startUpdates).toHaveBeenCalled());
});

describe("sharing stops", () => {
  let store;

  beforeEach(async () => {
    ({ store } = await openRunningTrip());
    deviceServices.location.stopUpdates.mockClear();
  });

  test("at Close, while the close is still unsent", async () => {
    setApiFault("offline");

    fireEvent.press(screen.getByLabelText("Close trip"));

    await waitFor(() => expect(deviceServices.location.stopUpdates).toHaveBeenCalled());
  });

  test("when the reply to a position says that a planner closed the trip", async () => {
    driverTrips.saveRows(buildClosedTrip());

    await emitSample();

    await waitFor(() => expect(deviceServices.location.stopUpdates).toHaveBeenCalled());
  });

  test("at sign-out", async () => {
    await act(() => store.dispatch(signOut()));

    await waitFor(() => expect(deviceServices.location.stopUpdates).toHaveBeenCalled());
  });
});

test("the screen says Sharing only after the server has a position", async () => {
  await openRunningTrip();
  expect(screen.getByText("Locating")).toBeVisible();

  await emitSample();

  expect(await screen.findByText("Sharing")).toBeVisible();
});

test("the screen says No signal after a minute without a position", async () => {
  await openRunningTrip();

  await emitSamples(1, 75_000);

  expect(screen.getByText("No signal")).toBeVisible();
});

test("the screen says Offline while positions wait on the phone", async () => {
  await openRunningTrip();
  setApiFault("offline");

  await emitSample();

  expect(await screen.findByText("Offline")).toBeVisible();
});

test("Turn on restarts updates that the system refused", async () => {
  deviceServices.location.startUpdates.mockRejectedValue(new Error("Location permission is not granted"));
  await openRunningTrip();
  await screen.findByText("Not sharing");
  deviceServices.location.startUpdates.mockResolvedValue(undefined);

  fireEvent.press(screen.getByLabelText("Turn on"));

  expect(await screen.findByText("Locating")).toBeVisible();
});
