import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const BACKGROUND_COLOR = "#07070F";
// Android's default of 6 MB would have to hold the cached records, the drafts and the outbox of every user of a phone.
const ANDROID_STORAGE_LIMIT_MB = "64";
const applicationId = process.env.APPLICATION_ID ?? "app.siteway.mobile";
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Siteway",
  slug: "siteway",
  scheme: "siteway",
  version: "1.0.0",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  ios: { bundleIdentifier: applicationId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#00FF88" },
    // A restored backup would copy company records and unsent entries to another phone.
    allowBackup: false,
    // expo-task-manager delivers positions through persisted jobs, which need this permission.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    // Expo's project template requests this one, which the app does not use.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-image",
    "@react-native-community/datetimepicker",
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 112, backgroundColor: BACKGROUND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Siteway shows your passengers and planner where the vehicle is while you run a trip.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Siteway uses the camera to photograph loads and vehicle defects.",
        photosPermission: "Siteway attaches the photo that you choose to a load or an inspection.",
        microphonePermission: false,
      },
    ],
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    "AsyncStorage_db_size_in_MB",
    ANDROID_STORAGE_LIMIT_MB,
  );
  return gradleConfig;
});
