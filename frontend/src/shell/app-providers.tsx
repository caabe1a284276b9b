import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider } from "react-redux";

import { DeviceServicesContext, type DeviceServices } from "@/device/device-services";

import type { AppStore } from "./store";

interface AppProvidersProps {
  store: AppStore;
  deviceServices: DeviceServices;
  children: ReactNode;
}

export function AppProviders({ store, deviceServices, children }: AppProvidersProps): ReactElement {
  return (
    <Provider store={store}>
      <DeviceServicesContext value={deviceServices}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </DeviceServicesContext>
    </Provider>
  );
}
