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
  await getButton(page, "Add Emberglass Prism").click();
  await expect(page.getByRole("dialog").getByText("1 added")).toBeVisible();
  await captureScreen(page, "scan/search");
});

test("Scan while the system asks for the permission", async ({ page }) => {
  await page.addInitScript(`
    navigator.permissions.query = async () => ({ state: "prompt" });
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  `);
  await page.goto("/scan");
  await expect(page.getByText("Scan your cards in")).toBeVisible();
  await captureScreen(page, "scan/asking");
});

test("Scan without a camera", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await page.addInitScript(`
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("No camera", "NotFoundError"));
  `);
  await page.goto("/scan");
  await expect(page.getByText("No camera available")).toBeVisible();
  await captureScreen(page, "scan/no-camera");
});

test("Scan", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await page.goto("/scan");
  await expect(getButton(page, "Scan card")).toBeEnabled();
  await captureScreen(page, "scan/ready");

  await scanText(page, "");
  await expect(page.getByText("Couldn't read a name")).toBeVisible();
  await captureScreen(page, "scan/nothing-read");

  await scanText(page, "ii ee =|");
  await expect(page.getByText("No card matches that name")).toBeVisible();
  await captureScreen(page, "scan/no-match");

  await scanText(page, "Vera Dwn Trnt");
  await expect(page.getByText(/^Hard to read/)).toBeVisible();
  await captureScreen(page, "scan/weak-match");
  await getButton(page, "Discard this scan").click();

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
