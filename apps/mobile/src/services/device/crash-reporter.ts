import * as Sentry from "@sentry/react-native";

import type { CrashReporter } from "../crash-reporter";
import { filterCrashEvent } from "./crash-event-filter";

/** Starts Sentry when `dsn` is set. Without it, Sentry is never initialised and nothing is sent. */
export function createDeviceCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportUnhandledError: () => {} };
  }
  Sentry.init({
    dsn,
    beforeSend: filterCrashEvent,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    // Native crash reports bypass beforeSend, so their content cannot be filtered.
    enableNativeCrashHandling: false,
  });
  return {
    reportUnhandledError(error) {
      Sentry.captureException(error, { mechanism: { type: "error_boundary", handled: false } });
    },
  };
}
