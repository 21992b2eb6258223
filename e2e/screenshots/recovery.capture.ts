// The failure is logged to the console, which the project's own `test` would report as an error.
import { expect, test } from "@playwright/test";

import { captureScreen } from "../support/capture";

test("Recovery", async ({ page }) => {
  await page.addInitScript(() => {
    Object.assign(globalThis, { databaseFault: { kind: "failure", sqlFragment: "" } });
  });
  await page.goto("/");
  await expect(page.getByText("Couldn't open your data")).toBeVisible();
  await captureScreen(page, "recovery/database");
});
