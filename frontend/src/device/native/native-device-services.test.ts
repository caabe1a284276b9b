import { addNetworkStateListener } from "expo-network";
import * as SecureStore from "expo-secure-store";

import { nativeDeviceServices } from "./native-device-services";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => mockSubscription) }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock("./date-time-picker", () => ({}));
jest.mock("./file-service", () => ({}));
jest.mock("./location-service", () => ({}));
jest.mock("./map-view", () => ({}));
jest.mock("./photo-service", () => ({}));

const mockSubscription = { remove: jest.fn() };

test.each([
  [true, true],
  [false, false],
  [undefined, false],
])("a network state with isConnected %s is reported as %s", (isConnected, expectedValue) => {
  const listener = jest.fn();
  nativeDeviceServices.subscribeToConnectivity(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test("unsubscribing from connectivity removes the native listener", () => {
  const unsubscribe = nativeDeviceServices.subscribeToConnectivity(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
});

test.each([
  ["getItem", "getItemAsync", ["key"]],
  ["setItem", "setItemAsync", ["key", "value"]],
  ["removeItem", "deleteItemAsync", ["key"]],
])("%s uses the keychain class that works on a locked phone", async (methodName, nativeName, callArguments) => {
  await nativeDeviceServices.secureStorage[methodName](...callArguments);

  expect(SecureStore[nativeName]).toHaveBeenCalledWith(...callArguments, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
