import "../global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { OverlayContext } from "./features/shell";
import { ServicesContext, type Services } from "./services";

/** Starts the app on `services`. `overlay` is rendered above the screens, inside all providers. */
export function registerApp(services: Services, overlay: ReactNode = null): void {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <OverlayContext value={overlay}>
          <ExpoRoot context={require.context("./app")} />
        </OverlayContext>
      </ServicesContext>
    );
  });
}
