import { defineConfig } from "@playwright/test";

import { E2E_PREVIEW_PORT } from "./e2e/support/ports";
import { findChromium } from "./scripts/chromium";

/** Set PREVIEW_URL to test a running `npm run dev` instead of the exported preview. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/playwright",
  fullyParallel: true,
  forbidOnly: true,
  workers: runningPreviewUrl ? 1 : "50%",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${E2E_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.capture.ts", timeout: 900_000 },
  ],
  webServer: runningPreviewUrl
    ? []
    : [
        {
          command: `sirv build/preview --single --quiet --port ${E2E_PREVIEW_PORT}`,
          port: E2E_PREVIEW_PORT,
        },
      ],
});
