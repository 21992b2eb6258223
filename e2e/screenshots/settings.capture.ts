import { captureScreen } from "../support/capture";
import { startServerWithCatalogUpdate } from "../support/catalog-server";
import { getButton } from "../support/navigation";
import { connectToServer } from "../support/server";
import { expect, test } from "../support/test";
import type { DevServer } from "../../scripts/server-process";

let server: DevServer;

test.beforeAll(async () => {
  server = await startServerWithCatalogUpdate(test.info().outputPath("catalog"));
});

test.afterAll(() => server.stop());

test.beforeEach(({ context, baseURL }) => connectToServer(context, server, baseURL));

test("Settings", async ({ page }) => {
  await page.goto("/settings");
  await expect(page.getByText("Update available")).toBeVisible();
  await captureScreen(page, "settings/signed-out");

  await getButton(page, /Update available/).click();
  await captureScreen(page, "settings/catalog-available");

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
  await getButton(page, /^Reset app/).click();
  await captureScreen(page, "settings/reset");

  await getButton(page, "Close").click();
  await getButton(page, /^About Cardloft/).click();
  await expect(page.getByRole("heading", { name: "A fan project" })).toBeVisible();
  await captureScreen(page, "settings/about");
});
