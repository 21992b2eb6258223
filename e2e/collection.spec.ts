import { readFileSync } from "node:fs";

import { chooseMenuAction, importCards } from "./support/collection";
import { chooseFile } from "./support/files";
import { getButton, openTab } from "./support/navigation";
import { expect, test } from "./support/test";

const getSheet = (page, name) => page.getByRole("dialog", { name });
const searchCards = (page, text) =>
  page.getByRole("searchbox", { name: "Search cards" }).fill(text);

async function openCollection(page) {
  await page.goto("/");
  await openTab(page, "Collection");
  await expect(page.getByText("No cards yet – search or scan to add.")).toBeVisible();
}

test('Acceptance check 8: Add 3 NM copies at €2.00 and 1 unpriced card → the value shows €6.00 and "1 unpriced."', async ({
  page,
}) => {
  await openCollection(page);
  await searchCards(page, "Gravebloom");
  await getButton(page, /^Gravebloom, Emberfall/).click();
  await getButton(page, "Add copies").click();
  await page.getByRole("textbox", { name: "Quantity" }).fill("3");
  await getButton(page, "Add to collection").click();
  await expect(getButton(page, /^Near mint/)).toBeVisible();
  await getButton(getSheet(page, "Gravebloom"), "Close").click();

  await searchCards(page, "Dune Sentinel");
  await getButton(page, "Add Dune Sentinel").click();

  await expect(getButton(page, /^Total value/)).toContainText("€6.00");
  await expect(page.getByText(/4 cards · 1 unpriced/)).toBeVisible();
});

test("Acceptance check 9: Set quantity to 0 in Card Detail → the entry is removed and set progress decreases.", async ({
  page,
}) => {
  await openCollection(page);
  await getButton(page, "Sets").click();
  await getButton(page, /^Emberfall, 0 of/).click();
  await getButton(page, "Add Dune Sentinel").click();
  await expect(page.getByText(/^1 of \d+$/)).toBeVisible();

  await getButton(page, /^Dune Sentinel, .*1 owned/).click();
  await getButton(page, "Decrease Near mint").click();
  await expect(page.getByText("You have no copies of this printing.")).toBeVisible();
  await getButton(getSheet(page, "Dune Sentinel"), "Close").click();

  await expect(getButton(page, /^Dune Sentinel, .*missing/)).toBeVisible();
  await expect(page.getByText(/^0 of \d+$/)).toBeVisible();
});

test("Search for a card focuses the search over all cards", async ({ page }) => {
  await openCollection(page);
  await getButton(page, "Search for a card").click();
  await expect(page.getByRole("searchbox", { name: "Search cards" })).toBeFocused();
  await expect(page.getByRole("tab", { name: "All cards", selected: true })).toBeVisible();
});

test("a binder loads its later pages as it scrolls", async ({ page }) => {
  await openCollection(page);
  await getButton(page, "Sets").click();
  await getButton(page, /^Emberfall, 0 of/).click();
  await getButton(page, /, Emberfall 1, /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, /, Emberfall 70, /)).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test("a binder answers taps while its first cards are mounting", async ({ page }) => {
  await openCollection(page);
  await getButton(page, "Sets").click();
  const taps = page.evaluate(async () => {
    const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve));
    while (!document.querySelector("[aria-label*=', Emberfall 1, ']")) {
      await waitForNextTask();
    }
    for (const label of ["Missing", "Owned", "Missing", "All cards", "Missing", "Owned"]) {
      await waitForNextTask();
      [...document.querySelectorAll(`[role=tab][aria-label='${label}']`)].at(-1).click();
    }
  });
  await getButton(page, /^Emberfall, 0 of/).click();
  await taps;
  await expect(page.getByText("This binder is empty")).toBeVisible();
});

test("a deleted entry comes back with Undo", async ({ page }) => {
  await openCollection(page);
  await importCards(page, "Count,Name,Set,Notes\n2,Gravebloom,EMB,Signed");
  await getButton(page, /^Gravebloom, Emberfall/).click();
  await getButton(page, /^Near mint/).click();
  await getButton(page, "Delete copies").click();
  await expect(page.getByText("You have no copies of this printing.")).toBeVisible();
  await getButton(page, "Undo").click();
  await expect(getButton(page, /^Near mint/)).toContainText("Signed");
});

test("a typed note survives an accidental close of the form", async ({ page }) => {
  await openCollection(page);
  await searchCards(page, "Gravebloom");
  await getButton(page, /^Gravebloom, Emberfall/).click();
  await getButton(page, "Add copies").click();
  await page.getByRole("textbox", { name: "Notes" }).fill("From the prerelease");
  await getButton(getSheet(page, "Add copies"), "Close").click();
  await getButton(page, "Keep editing").click();
  await getButton(page, "Add to collection").last().click();
  await expect(getButton(page, /^Near mint/)).toContainText("From the prerelease");
});

test("an import is previewed, warned about when repeated, and undone", async ({ page }) => {
  const text = "Count,Name,Set\n2,Gravebloom,EMB\n1,Nonsense,EMB";
  await openCollection(page);
  await importCards(page, text);
  await expect(getButton(page, /^Total value/)).toContainText("€4.00");

  await chooseMenuAction(page, /^Import/);
  await chooseFile(page, "cards.csv", text);
  await expect(page.getByText(/You imported this file on/)).toBeVisible();
  await expect(page.getByText("Line 3 · Nonsense")).toBeVisible();
  await getButton(page, "Back").click();

  await chooseMenuAction(page, /^Import/);
  await getButton(page, "Undo import of cards.csv").click();
  await getButton(page, "Remove cards").click();
  await getButton(page, "Back").click();
  await expect(page.getByText("No cards yet – search or scan to add.")).toBeVisible();
});

test("a filtered collection is exported as CSV", async ({ page }) => {
  await openCollection(page);
  await importCards(page, "Count,Name,Set,Binder\n2,Gravebloom,EMB,Trade\n1,Dune Sentinel,EMB,");
  await getButton(page, "Filters").click();
  await page.getByRole("radio", { name: "Trade" }).click();
  await getButton(page, "Show cards").click();

  await chooseMenuAction(page, /^Export/);
  const download = page.waitForEvent("download");
  await getButton(page, /^Share as CSV/).click();
  const [, ...rows] = readFileSync(await (await download).path(), "utf8")
    .trim()
    .split("\r\n");
  expect(rows).toEqual([expect.stringMatching(/^2,Gravebloom,EMB,Emberfall,/)]);
});

test("virtual cards count only under their filter and are cleared together", async ({ page }) => {
  await openCollection(page);
  await importCards(page, "Count,Name,Set,Virtual\n1,Gravebloom,EMB,no\n2,Gravebloom,EMB,yes");
  await expect(getButton(page, /^Total value/)).toContainText("€2.00");
  await getButton(page, "Show 2 virtual").click();
  await expect(getButton(page, /^Total value/)).toContainText("€6.00");
  await chooseMenuAction(page, /^Clear virtual cards/);
  await expect(getButton(page, /^Total value/)).toContainText("€2.00");
});

test("rows are adjacent after a change from the grid to the list", async ({ page }) => {
  const rows = Array.from({ length: 9 }, (_, index) => `EMB,${index + 1}`);
  await openCollection(page);
  await importCards(page, ["Set,Number", ...rows].join("\n"));

  await getButton(page, "Show as list").click();

  await expect(getButton(page, "Show as grid")).toBeVisible();
  await expect(getButton(page, /1 owned/).nth(4)).toBeInViewport();
});
