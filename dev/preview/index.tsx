import "@expo/metro-runtime";

import { registerApp } from "@/shell/register-app";

import { browserDeviceServices } from "./devices/browser-device-services";
import { simulateDrive } from "./devices/location";
import { injectApiFaults } from "./inject-api-faults";
import { mountPanel } from "./panel/mount-panel";
import { getApiUrl } from "./preview-settings";

injectApiFaults();
const store = registerApp({ deviceServices: browserDeviceServices, apiUrl: getApiUrl() });
simulateDrive(store);
// Automated browsers set the switches themselves, and their screenshots show only the app.
if (!navigator.webdriver) mountPanel(store);
