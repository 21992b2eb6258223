import type { CrashReporter } from "../../src/services/crash-reporter";

export const consoleCrashReporter: CrashReporter = {
  reportUnhandledError: (error) => console.error("Unhandled error:", error),
};
