import { captureScreen } from "../support/capture";
import { getButton } from "../support/navigation";
import { enableFakeCamera, scanText } from "../support/scan";
import { expect, test } from "../support/test";

enableFakeCamera();

test("Scan without the permission", async ({ page }) => {
  await page.goto("/scan");
  await expect(getButton(page, "Open settings")).toBeVisible();
  await captureScreen(page, "scan/denied");

  await getButton(page, "Search for a card").click();
  await page.getByRole("searchbox").fill("ember");
  await expect(getButton(page, "Add Emberglass Prism")).toBeVisible();
  await captureScreen(page, "scan/search");
});

test("Scan", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await page.goto("/scan");
  await expect(getButton(page, "Scan card")).toBeEnabled();
  await captureScreen(page, "scan/ready");

  await scanText(page, "");
  await expect(page.getByText("Couldn't read a name")).toBeVisible();
  await captureScreen(page, "scan/nothing-read");

  await scanText(page, "Veyra Dawn Tyrant 3@@");
  await expect(getButton(page, "Add")).toBeVisible();
  await captureScreen(page, "scan/candidates");
  await getButton(page, /^Change printing/).click();
  await captureScreen(page, "scan/confirm");
  await getButton(page, "Add to collection").click();
  await expect(getButton(page, "1 added")).toBeVisible();
  await captureScreen(page, "scan/added");

  await getButton(page, "Lock a set").click();
  await getButton(page, /^Wildroot/).click();
  await scanText(page, "Veyra, Dawn Tyrant");
  await expect(page.getByText(/isn't in the locked set/)).toBeVisible();
  await captureScreen(page, "scan/outside-set");

  await getButton(page, "1 added").click();
  await captureScreen(page, "scan/additions");
});
