import type { DeviceServices } from "@/device/device-services";

import { getPreviewSettings, subscribeToPreviewSettings, updatePreviewSettings } from "../preview-settings";
import { BrowserDateTimePicker } from "./date-time-picker";
import { DrawnMapView } from "./drawn-map-view";
import { fileService, photoService } from "./files";
import { locationService } from "./location";

export const browserDeviceServices: DeviceServices = {
  MapView: DrawnMapView,
  DateTimePicker: BrowserDateTimePicker,
  location: locationService,
  photos: photoService,
  files: fileService,
  // sessionStorage belongs to one tab, so each tab can be signed in as another user.
  secureStorage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
  },
  subscribeToConnectivity(listener) {
    const reportConnectivity = (): void => listener(navigator.onLine && getPreviewSettings().apiFault !== "offline");
    const controller = new AbortController();
    window.addEventListener("online", reportConnectivity, { signal: controller.signal });
    window.addEventListener("offline", reportConnectivity, { signal: controller.signal });
    const unsubscribe = subscribeToPreviewSettings(reportConnectivity);
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
  // Acts as a user who grants the permissions in the system settings.
  openSettings: async () => updatePreviewSettings({ isLocationDenied: false, isCameraDenied: false }),
};
