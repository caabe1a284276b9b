import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { colors } from "@/theme";

import type { LocationSample, LocationService } from "../device-services";

const LOCATION_TASK_NAME = "siteway-trip-location";
const KMH_PER_METRE_PER_SECOND = 3.6;
const ANDROID_SAMPLE_INTERVAL_MS = 5000;
// In the background, Android runs JavaScript timers only during a task, and destroys a headless app 2 s after its last
// task. Each task therefore lasts until just before the next, so that uploads finish and retry timers fire.
const ANDROID_TASK_DURATION_MS = ANDROID_SAMPLE_INTERVAL_MS - 1000;

let sampleListener: ((samples: LocationSample[]) => Promise<void>) | undefined;
let resolveListenerRegistration: () => void;
const listenerRegistration = new Promise<void>((resolve) => (resolveListenerRegistration = resolve));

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
  if (error) return console.warn(`Location task failed with code ${error.code}: ${error.message}`);
  // After a headless start, the first samples arrive before the session is restored and the listener is set.
  await listenerRegistration;
  await sampleListener?.(data.locations.map(toLocationSample));
  if (Platform.OS === "android") await new Promise((resolve) => setTimeout(resolve, ANDROID_TASK_DURATION_MS));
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
      timeInterval: ANDROID_SAMPLE_INTERVAL_MS,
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
    resolveListenerRegistration();
  },
};
