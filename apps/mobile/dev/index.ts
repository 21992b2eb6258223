import "@expo/metro-runtime";

import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";

import { registerApp } from "../src/register-app";
import type { PhoneServices } from "../src/services/device/phone-services";
import { createPortableServices } from "../src/services/device/portable-services";
import catalogAssetId from "./build/catalog/catalog.db";
import { ControlPanel } from "./control-panel/control-panel";
import { createFlagBlockingAdapter } from "./control-panel/server-flags";
import { createFakeAds } from "./stand-ins/ads";
import { createFakeBilling } from "./stand-ins/billing";
import { consoleCrashReporter } from "./stand-ins/crash-reporter";
import { attachDatabaseProbe } from "./stand-ins/database-probe";

const isBrowser = Platform.OS === "web";

// `require` defers loading, because some phone libraries throw on import in a browser.
const phoneServices: PhoneServices = isBrowser
  ? require("./stand-ins/browser").createBrowserStandIns(catalogAssetId)
  : require("../src/services/device/phone-services").createPhoneServices(catalogAssetId);

/** The server runs on the computer that serves the bundle; `localhost` on a phone is the phone. */
function getApiUrl(): string {
  const bundleHost = isBrowser ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? "localhost"}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8080}`;
}

const portableServices = createPortableServices();
const ads = createFakeAds();
const billing = createFakeBilling(phoneServices.secureStorage, portableServices.now);

registerApp(
  {
    ...portableServices,
    ...phoneServices,
    // Browser automation sets this global to preview a release without EXPO_PUBLIC_API_URL.
    apiUrl: "isOfflineOnly" in globalThis ? null : getApiUrl(),
    apiAdapter: createFlagBlockingAdapter(portableServices.keyValueStorage),
    ads,
    billing,
    crashReporter: consoleCrashReporter,
    openConnection: async () => attachDatabaseProbe(await portableServices.openConnection()),
  },
  createElement(ControlPanel, { ads, billing }),
);
