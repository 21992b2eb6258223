import type { DevServer } from "../scripts/server-process";
import { startServerWithCatalogUpdate } from "./support/catalog-server";
import { connectToServer } from "./support/server";
import { expect, test } from "./support/test";

let server: DevServer;

test.beforeAll(async () => {
  server = await startServerWithCatalogUpdate(test.info().outputPath("catalog"));
});

test.afterAll(() => server.stop());

test("a catalog update installs after an interrupted download", async ({ page, baseURL }) => {
  await connectToServer(page.context(), server, baseURL);
  await page.goto("/settings");
  await page.getByRole("button", { name: /Update available/ }).click();
  const sheet = page.getByRole("dialog", { name: "Card catalogue" });

  await page.route("**/*.db", (route) => route.abort(), { times: 1 });
  await sheet.getByRole("button", { name: "Download" }).click();
  await expect(sheet.getByText("nothing was changed")).toBeVisible();
  await expect(sheet.getByText("1 Feb 2027")).toBeHidden();

  await sheet.getByRole("button", { name: "Download" }).click();
  await expect(sheet.getByText("You have the newest catalogue.")).toBeVisible();
  await expect(sheet.getByText("1 Feb 2027")).toBeVisible();
});
