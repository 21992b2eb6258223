import { execFileSync } from "node:child_process";
import path from "node:path";

import { DEV_APP_DIRECTORY } from "../scripts/paths";
import { startDevServer, type DevServer } from "../scripts/server-process";
import { connectToServer } from "./support/server";
import { expect, test } from "./support/test";

const SAMPLE_SOURCES_DIRECTORY = path.join(DEV_APP_DIRECTORY, "build/sample-sources");

let server: DevServer;

test.beforeAll(async () => {
  const catalogDirectory = test.info().outputPath("catalog");
  const options = ["--output-directory", catalogDirectory, "--price-date", "2027-02-01"];
  execFileSync("npm", ["run", "build:catalog", "--", SAMPLE_SOURCES_DIRECTORY, ...options]);
  server = await startDevServer({ catalogDirectory });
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
