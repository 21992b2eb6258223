import "@expo/metro-runtime";

import catalogAssetId from "./assets/catalog/catalog.db";
import { registerApp } from "./src/register-app";
import { deviceAds } from "./src/services/device/ads";
import { deviceBilling } from "./src/services/device/billing";
import { createDeviceCrashReporter } from "./src/services/device/crash-reporter";
import { createPhoneServices } from "./src/services/device/phone-services";
import { createPortableServices } from "./src/services/device/portable-services";

registerApp({
  crashReporter: createDeviceCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  ...createPortableServices(),
  ...createPhoneServices(catalogAssetId),
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") || null,
  ads: deviceAds,
  billing: deviceBilling,
});
