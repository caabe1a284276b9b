import { addNetworkStateListener } from "expo-network";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";

import type { DeviceServices } from "../device-services";
import { NativeDateTimePicker } from "./date-time-picker";
import { fileService } from "./file-service";
import { locationService } from "./location-service";
import { NativeMapView } from "./map-view";
import { photoService } from "./photo-service";

// The default accessibility fails while an iPhone is locked, which is when a driver's positions upload.
// THIS_DEVICE_ONLY keeps a restored backup from copying the tokens to another phone.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeDeviceServices: DeviceServices = {
  MapView: NativeMapView,
  DateTimePicker: NativeDateTimePicker,
  location: locationService,
  photos: photoService,
  files: fileService,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
