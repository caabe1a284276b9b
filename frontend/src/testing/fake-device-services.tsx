import { View } from "react-native";

import type { DeviceServices } from "@/device/device-services";

/** The map and the picker pass their props to a View, so a test can read them or call them with fireEvent. */
export function createFakeDeviceServices() {
  const secureValues = new Map<string, string>();
  return {
    MapView: (props) => <View testID="map" {...props} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    location: {
      requestAccess: jest.fn().mockResolvedValue("granted"),
      startUpdates: jest.fn().mockResolvedValue(undefined),
      stopUpdates: jest.fn().mockResolvedValue(undefined),
      setSampleListener: jest.fn(),
    },
    photos: {
      capturePhoto: jest.fn().mockResolvedValue({ status: "captured", path: "photos/1.jpg" }),
      recoverInterruptedCapture: jest.fn().mockResolvedValue(null),
      getUri: (path) => `file:///documents/${path}`,
      getUploadPart: jest.fn().mockResolvedValue(new Blob(["jpeg"])),
      deletePhoto: jest.fn().mockResolvedValue(undefined),
    },
    files: { pickSpreadsheet: jest.fn().mockResolvedValue(null), shareFile: jest.fn().mockResolvedValue(undefined) },
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    subscribeToConnectivity: jest.fn().mockReturnValue(() => undefined),
    openSettings: jest.fn().mockResolvedValue(undefined),
  } satisfies DeviceServices;
}
