import type { LocationSample, LocationService } from "@/device/device-services";

import { getPreviewSettings } from "../preview-settings";

let sampleListener: ((samples: LocationSample[]) => Promise<void>) | undefined;
let watchId: number | undefined;

export const locationService: LocationService = {
  requestAccess: async () => (getPreviewSettings().isLocationDenied ? "denied" : "granted"),
  async startUpdates() {
    watchId ??= navigator.geolocation.watchPosition(({ coords: { latitude, longitude, accuracy }, timestamp }) => {
      void sampleListener?.([{ latitude, longitude, speedKmh: null, accuracyM: accuracy, deviceTimeMs: timestamp }]);
    });
  },
  async stopUpdates() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  },
  setSampleListener(listener) {
    sampleListener = listener;
  },
};
