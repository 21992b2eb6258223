import type { DevServer } from "../../scripts/server-process";
import { captureScreen } from "../support/capture";
import { startServerWithCatalogUpdate } from "../support/catalog-server";
import { getButton } from "../support/navigation";
import { connectToServer } from "../support/server";
import { expect, test } from "../support/test";

let server: DevServer;

test.beforeAll(async () => {
  server = await startServerWithCatalogUpdate(test.info().outputPath("catalog"));
});

test.afterAll(() => server.stop());

test.beforeEach(({ context, baseURL }) => connectToServer(context, server, baseURL));

test("Settings", async ({ page, context }) => {
  await page.goto("/settings");
  await expect(page.getByText("Update available")).toBeVisible();
  await captureScreen(page, "settings/signed-out");

  await getButton(page, /Update available/).click();
  await captureScreen(page, "settings/catalog-available");

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, "settings/catalog-offline");
  await context.setOffline(false);

  const pendingDownload = new Promise<() => Promise<void>>((resolve) => {
    void page.route("**/*.db", (route) => resolve(() => route.abort()), { times: 1 });
  });
  await getButton(page, /^Download/).click();
  const abortDownload = await pendingDownload;
  await captureScreen(page, "settings/catalog-downloading");

  await abortDownload();
  await expect(page.getByText("nothing was changed")).toBeVisible();
  await captureScreen(page, "settings/catalog-failed");

  await getButton(page, /^Download/).click();
  await expect(page.getByText("You have the newest catalogue.")).toBeVisible();
  await captureScreen(page, "settings/catalog-current");

  await getButton(page, "Close").click();
  await getButton(page, "Clear saved card images").click();
  await captureScreen(page, "settings/clear-images");

  await getButton(page, "Cancel").click();
  await getButton(page, /^Reset app/).click();
  await captureScreen(page, "settings/reset");

  await getButton(page, "Erase everything").click();
  await captureScreen(page, "settings/reset-confirmation");

  await getButton(page, "Cancel").click();
  await getButton(page, "Close").click();
  await getButton(page, /^About Cardloft/).click();
  await expect(page.getByRole("heading", { name: "A fan project" })).toBeVisible();
  await captureScreen(page, "settings/about");

  await getButton(page, /^Open-source libraries/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings/about-licenses");
});

test("Offline only", async ({ page }) => {
  await page.addInitScript(() => Object.assign(globalThis, { isOfflineOnly: true }));
  await page.goto("/settings");
  await expect(page.getByText("Offline only")).toBeVisible();
  await captureScreen(page, "settings/offline-only");

  await page.goto("/sign-in");
  await expect(page.getByText("Offline only")).toBeVisible();
  await captureScreen(page, "account/sign-in-offline-only");
});
