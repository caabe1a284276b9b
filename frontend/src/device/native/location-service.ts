import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { colors } from "@/theme";

import type { LocationSample, LocationService } from "../device-services";

const LOCATION_TASK_NAME = "siteway-trip-location";
const KMH_PER_METRE_PER_SECOND = 3.6;

let sampleListener: ((samples: LocationSample[]) => Promise<void>) | undefined;

function toLocationSample({ coords, timestamp }: Location.LocationObject): LocationSample {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    // iOS reports an unknown speed as -1.
    speedKmh: coords.speed === null || coords.speed < 0 ? null : coords.speed * KMH_PER_METRE_PER_SECOND,
    accuracyM: coords.accuracy,
    deviceTimeMs: timestamp,
  };
}

// The task is defined at module scope, because the system can start the app without a screen to run it.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  if (error) console.warn(`Location task failed with code ${error.code}: ${error.message}`);
  else await sampleListener?.(data.locations.map(toLocationSample));
});

export const locationService: LocationService = {
  async requestAccess() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return "denied";
    if (permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced") return "approximate";
    return (await Location.hasServicesEnabledAsync()) ? "granted" : "servicesDisabled";
  },

  startUpdates() {
    return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: 5000,
      // A parked vehicle must keep reporting, or its passengers would see "Location delayed".
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: "Trip in progress",
        notificationBody: "Your passengers can see the vehicle until you close the trip.",
        notificationColor: colors.accent,
      },
    });
  },

  async stopUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  setSampleListener(listener) {
    sampleListener = listener;
  },
};
