import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { locationService } from "./location-service";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];

function buildTaskBody(speed = 10) {
  return { data: { locations: [{ coords: { latitude: 1, longitude: 2, accuracy: 5, speed }, timestamp: 9 }] } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a sample that arrives before the listener is set is delivered to it", async () => {
  let unregisteredService;
  jest.isolateModules(() => (unregisteredService = jest.requireActual("./location-service").locationService));
  const [, runUnregisteredTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  const listener = jest.fn();
  void runUnregisteredTask(buildTaskBody());
  await jest.advanceTimersByTimeAsync(500);

  unregisteredService.setSampleListener(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("on Android a task ends less than 2 seconds before the next sample", async () => {
  const replacedPlatform = jest.replaceProperty(Platform, "OS", "android");
  locationService.setSampleListener(jest.fn());
  const nextSampleAtMs = Date.now() + 5000;

  const remainingMs = runTask(buildTaskBody()).then(() => nextSampleAtMs - Date.now());
  await jest.advanceTimersByTimeAsync(5000);
  replacedPlatform.restore();

  expect(await remainingMs).toBe(1000);
});

test.each([
  [{ granted: false }, true, "denied"],
  [{ granted: true, android: { accuracy: "coarse" } }, true, "approximate"],
  [{ granted: true, ios: { accuracy: "reduced" } }, true, "approximate"],
  [{ granted: true }, false, "servicesDisabled"],
  [{ granted: true }, true, "granted"],
])("permission %j with services enabled %s is %s", async (permission, areServicesEnabled, expectedAccess) => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(areServicesEnabled);

  expect(await locationService.requestAccess()).toBe(expectedAccess);
});

test.each([
  [10, 36],
  [-1, null],
  [null, null],
])("a speed of %s m/s is reported as %s km/h", async (speed, expectedSpeedKmh) => {
  const listener = jest.fn();
  locationService.setSampleListener(listener);

  void runTask(buildTaskBody(speed));
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith([
    { latitude: 1, longitude: 2, accuracyM: 5, speedKmh: expectedSpeedKmh, deviceTimeMs: 9 },
  ]);
});

test("updates start on the defined task with the options that survive a locked screen", async () => {
  await locationService.startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({ pausesUpdatesAutomatically: false, foregroundService: expect.any(Object) }),
  );
});

test("stopping without a registered task does not call the module, which would reject", async () => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(false);

  await locationService.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
