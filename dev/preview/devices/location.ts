import type { Trip, TripPosition } from "@/api/generated";
import type { LocationSample, LocationService } from "@/device/device-services";
import { selectRunningTrip } from "@/features/driving/state/today-trips";
import type { AppStore } from "@/shell/store";
import { getNow } from "@/utils/clock";

import { getPreviewSettings } from "../preview-settings";
import { advancePosition } from "../simulation/vehicle-motion";

const SAMPLE_INTERVAL_MS = 1000;
const ACCURACY_M = 8;

let sampleListener: ((samples: LocationSample[]) => Promise<void>) | undefined;
let isUpdating = false;

export const locationService: LocationService = {
  requestAccess: async () => (getPreviewSettings().isLocationDenied ? "denied" : "granted"),
  async startUpdates() {
    if (getPreviewSettings().isLocationDenied) throw new Error("Cannot start updates while isLocationDenied is true");
    isUpdating = true;
  },
  async stopUpdates() {
    isUpdating = false;
  },
  setSampleListener(listener) {
    sampleListener = listener;
  },
};

/** The position is stored because the server's is outdated after a reload without a connection. */
function moveVehicle(trip: Trip): TripPosition {
  const storageKey = `siteway-preview-position:${trip.id}`;
  const storedPosition = JSON.parse(sessionStorage.getItem(storageKey) ?? "null") as TripPosition | null;
  const getTimeMs = (position: TripPosition | null): number => (position ? Date.parse(position.recorded_at) : 0);
  const latestPosition = getTimeMs(trip.position) > getTimeMs(storedPosition) ? trip.position : storedPosition;
  const position = advancePosition(trip, latestPosition, getNow());
  sessionStorage.setItem(storageKey, JSON.stringify(position));
  return position;
}

/** Makes locationService report a drive along the stops of the signed-in driver's running trip. */
export function simulateDrive(store: AppStore): void {
  setInterval(() => {
    const trip = selectRunningTrip(store.getState());
    if (!trip || !isUpdating || getPreviewSettings().isLocationDenied) return;
    const { latitude, longitude, speed_kmh: speedKmh } = moveVehicle(trip);
    void sampleListener?.([{ latitude, longitude, speedKmh, accuracyM: ACCURACY_M, deviceTimeMs: Date.now() }]);
  }, SAMPLE_INTERVAL_MS);
}
