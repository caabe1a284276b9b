import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders } from "./app-providers";
import { startApp } from "./start-app";
import { createAppStore, type AppOptions, type AppStore } from "./store";

export function registerApp(options: AppOptions): AppStore {
  void preventAutoHideAsync();
  const routeContext = require.context("../../app");
  const store = createAppStore(options);
  startApp(store, options.deviceServices);

  function App(): ReactElement {
    return (
      <AppProviders store={store} deviceServices={options.deviceServices}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
  return store;
}
