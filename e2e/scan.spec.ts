import { getButton, openTab } from "./support/navigation";
import { enableFakeCamera, scanText } from "./support/scan";
import { expect, test } from "./support/test";

enableFakeCamera();

test("Acceptance check 1: Fresh install, offline: open Collection → the empty state appears; scan and search entry points are visible", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await expect(page.getByRole("tablist", { name: "Sections" })).toBeVisible();
  await context.setOffline(true);
  await openTab(page, "Collection");

  await expect(page.getByText("No cards yet – search or scan to add.")).toBeVisible();
  await expect(getButton(page, "Scan cards")).toBeVisible();
  await expect(getButton(page, "Search for a card")).toBeVisible();
});

// Headless Chromium denies every permission that the test does not grant.
test("Acceptance check 12: Camera permission denied: open Scan → the explanation and settings button appear, and manual search works", async ({
  page,
}) => {
  await page.goto("/scan");
  await expect(page.getByText(/needs the camera to read card names/)).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();

  await getButton(page, "Search for a card").click();
  await page.getByRole("searchbox").fill("gravebl");
  await getButton(page, "Add Gravebloom").click();
  await expect(page.getByRole("dialog").getByText("1 added")).toBeVisible();
  await getButton(page, "Close").click();
  await getButton(page, "1 added").click();
  await expect(getButton(page, "Undo adding Gravebloom")).toBeVisible();
});

test.describe("with a camera", () => {
  test.use({ permissions: ["camera"] });

  test("scanned cards reach the collection", async ({ page }) => {
    await page.goto("/collection");
    await getButton(page, "Scan cards").click();

    await scanText(page, "Gravebloorn 1 ee");
    await getButton(page, "Change printing, finish, condition or quantity").click();
    await page.getByRole("button", { name: /^Printing:/ }).click();
    await page.getByRole("button", { name: /^Wildroot/ }).click();
    await getButton(page, "Increase quantity").click();
    await page.getByRole("tab", { name: "Lightly played" }).click();
    await getButton(page, "Add to collection").click();
    await expect(getButton(page, "2 added")).toBeVisible();

    await scanText(page, "Veyra Dawn Tyrant 3@@");
    await expect(page.getByRole("radio", { name: "Veyra, Dawn Tyrant" })).toBeChecked();
    await expect(page.getByText("Regular · Lightly played")).toBeVisible();
    await scanText(page, "Dune Sentinel", "Add and scan next");
    await expect(page.getByRole("radio", { name: "Dune Sentinel" })).toBeChecked();
    await getButton(page, "Add").click();

    await getButton(page, "Undo adding Dune Sentinel").click();
    await expect(getButton(page, "3 added")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(page.getByText("€23.20")).toBeVisible();
  });

  test("a weak match asks for a check, and can be discarded", async ({ page }) => {
    await page.goto("/scan");
    await scanText(page, "Vera Dwn Trnt");
    await expect(page.getByText("Hard to read. Check the card below.")).toBeVisible();

    await getButton(page, "Discard this scan").click();

    await expect(page.getByText("Fit the card inside the frame")).toBeVisible();
  });

  test("a wrong match leads to the search", async ({ page }) => {
    await page.goto("/scan");
    await scanText(page, "Gravebloom");

    await getButton(page, "Search for another card").click();

    await expect(page.getByRole("searchbox")).toBeVisible();
  });

  test("unreadable text gives advice and no candidates", async ({ page }) => {
    await page.goto("/scan");

    await scanText(page, "");
    await expect(page.getByText("Couldn't read a name")).toBeVisible();

    await scanText(page, "ii ee =|");
    await expect(page.getByText("No card matches that name")).toBeVisible();
    await expect(page.getByRole("radio")).toHaveCount(0);
  });

  test("a set lock selects that set's printing and refuses other cards", async ({ page }) => {
    await page.goto("/scan");
    await getButton(page, "Lock a set").click();
    await page.getByRole("button", { name: /^Wildroot/ }).click();

    await scanText(page, "Veyra, Dawn Tyrant");
    await expect(page.getByText("Veyra, Dawn Tyrant isn't in the locked set")).toBeVisible();

    await scanText(page, "Gravebloom");
    await expect(page.getByText(/^WLD · No\./)).toBeVisible();
  });
});
