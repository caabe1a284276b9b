import "@expo/metro-runtime";

import { nativeDeviceServices } from "@/device/native/native-device-services";
import { registerApp } from "@/shell/register-app";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL is not set; expected the server's origin, such as https://siteway.example.com");
}

registerApp({ deviceServices: nativeDeviceServices, apiUrl });
