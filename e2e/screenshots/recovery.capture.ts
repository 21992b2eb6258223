// The failure is logged to the console, which the project's own `test` would report as an error.
import { expect, test } from "@playwright/test";

import { captureScreen } from "../support/capture";
import { getButton } from "../support/navigation";

test("Recovery from a database failure", async ({ page }) => {
  await page.addInitScript(() => {
    Object.assign(globalThis, { databaseFault: { kind: "failure", sqlFragment: "" } });
  });
  await page.goto("/");
  await expect(page.getByText("Couldn't open your data")).toBeVisible();
  await captureScreen(page, "recovery/database");
});

test("Recovery from a rendering error", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Settings")).toBeVisible();
  await page.keyboard.press("F2");
  await getButton(page, "Throw a rendering error").click();
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "recovery/render");

  await getButton(page, "Try again").click();
  await expect(getButton(page, "Settings")).toBeVisible();
});
