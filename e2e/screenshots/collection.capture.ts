import { captureScreen, setDatabaseFault } from "../support/capture";
import { chooseMenuAction, importCards } from "../support/collection";
import { executeSql } from "../support/database";
import { chooseFile } from "../support/files";
import { getButton, openTab } from "../support/navigation";
import { expect, test } from "../support/test";

const CSV_TEXT = [
  "Count,Name,Set,Number,Foil,Condition,Binder,Notes,Virtual",
  '3,Gravebloom,EMB,,,NM,Blue binder,"Page 4, signed",',
  "1,Gravebloom,EMB,,foil,LP,,,",
  '1,"Quillon, Cartographer of the Endless Sea",,,,NM,Trade,,',
  "2,Dune Sentinel,EMB,,,Sleeved,,,",
  "1,Woodcutter's Daughter,,,,NM,,,",
  "1,Nonsense,EMB,,,NM,,,",
  "2,Flue Imp,XYZ,7,,NM,,,yes",
  ...Array.from({ length: 40 }, (_, index) => `${(index % 4) + 1},,EMB,${index * 5 + 1},,NM,,,`),
].join("\n");

async function captureSheet(page, name) {
  await captureScreen(page, name);
  await getButton(page, "Close").last().click();
}

test("Empty collection and import", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("Start a set")).toBeVisible();
  const sqlFragment = "as proxyQuantity";
  await setDatabaseFault(page, { kind: "delay", sqlFragment });
  await openTab(page, "Collection");
  await captureScreen(page, "collection/loading");
  await setDatabaseFault(page, { kind: "failure", sqlFragment });
  await expect(page.getByText("Couldn't load your cards")).toBeVisible();
  await captureScreen(page, "collection/error");
  await setDatabaseFault(page, null);
  await getButton(page, "Try again").click();
  await captureScreen(page, "collection/empty");
  await getButton(page, /^Total value/).click();
  await captureScreen(page, "collection/value-empty");
  await getButton(page, "Back").click();
  await chooseMenuAction(page, /^Export/);
  await captureSheet(page, "collection/export-empty");

  await getButton(page, "Import from another app").click();
  await captureScreen(page, "collection/import");
  await chooseFile(page, "bank.csv", "Date,Amount\n2026-01-01,3");
  await captureScreen(page, "collection/import-error");
  await chooseFile(page, "cards.csv", CSV_TEXT);
  await captureScreen(page, "collection/import-preview");
  await getButton(page, /^Column Binder/).click();
  await captureSheet(page, "collection/import-column");
  await setDatabaseFault(page, { kind: "delay", sqlFragment: '"collectionImports"' });
  await getButton(page, /^Import \d+ cards$/).click();
  await captureScreen(page, "collection/import-saving");
  await setDatabaseFault(page, { kind: "failure", sqlFragment: '"collectionImports"' });
  await captureScreen(page, "collection/import-failed");
  await setDatabaseFault(page, null);
  await getButton(page, /^Import \d+ cards$/).click();
  await captureScreen(page, "collection/import-done");
  await getButton(page, "Back").click();
  await chooseMenuAction(page, /^Import/);
  await page.getByText("Earlier imports").scrollIntoViewIfNeeded();
  await captureScreen(page, "collection/import-history");
});

test("Filled collection", async ({ page, context }) => {
  await page.goto("/collection");
  await importCards(page, CSV_TEXT);
  await executeSql(
    page,
    "update collectionEntries set cardId = 'removed' where cardName like 'Woodcutter%'",
  );
  await page.reload();
  await expect(getButton(page, "Show 2 virtual")).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, "collection/grid");
  await chooseMenuAction(page, /^Refresh prices/);
  await expect(page.getByText(/^Couldn't refresh prices/)).toBeVisible();
  await captureScreen(page, "collection/refresh-offline");
  await getButton(page, "Filters").click();
  await captureSheet(page, "collection/filters");
  await getButton(page, "Name A–Z").click();
  await captureSheet(page, "collection/sort");
  await getButton(page, "More collection actions").click();
  await captureSheet(page, "collection/menu");
  await chooseMenuAction(page, /^Export/);
  await captureSheet(page, "collection/export");

  await getButton(page, /^Total value/).click();
  await expect(page.getByText("By rarity")).toBeVisible();
  await captureScreen(page, "collection/value");
  await page.getByText("Most valuable cards").evaluate((title) => title.scrollIntoView());
  await captureScreen(page, "collection/value-cards");
  await getButton(page, "Back").click();
  await getButton(page, "Sets").click();
  await captureScreen(page, "collection/sets");
  await getButton(page, /^Emberfall, \d+ of/).click();
  await expect(page.getByText(/to complete/)).toBeVisible();
  await expect(getButton(page, "Add Dune Sentinel")).toBeVisible();
  await captureScreen(page, "collection/binder");
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await getButton(page, "Show as list").click();
  await captureScreen(page, "collection/list");
  const searchField = page.getByRole("searchbox", { name: "Search cards" });
  await searchField.fill("zzz");
  await captureScreen(page, "collection/no-match");
  await searchField.fill("woodcutter");
  await getButton(page, /^Woodcutter.*unavailable/).click();
  await captureSheet(page, "collection/card-unavailable");
  await searchField.fill("gravebloom");
  await getButton(page, /^Gravebloom, .*3 owned/).click();
  await expect(getButton(page, "2 printings")).toBeVisible();
  await captureScreen(page, "collection/card");
  await page.getByText("Legality").scrollIntoViewIfNeeded();
  await captureScreen(page, "collection/card-text");
  await getButton(page, /^Near mint/).click();
  await page.getByRole("textbox", { name: "Quantity" }).fill("many");
  await getButton(page, "Save").click();
  await captureScreen(page, "collection/entry-invalid");
  await getButton(page, /^Printing: /).click();
  await captureScreen(page, "collection/printings");
});

test("Set Progress, a binder and Card Detail without their data", async ({ page }) => {
  await page.goto("/collection");
  await expect(page.getByText("0 cards")).toBeVisible();
  await setDatabaseFault(page, { kind: "delay", sqlFragment: "setTotals" });
  await getButton(page, "Sets").click();
  await captureScreen(page, "collection/sets-loading");
  await setDatabaseFault(page, { kind: "failure", sqlFragment: "setTotals" });
  await captureScreen(page, "collection/sets-error");
  await setDatabaseFault(page, null);
  await getButton(page, "Try again").click();
  await getButton(page, /^Emberfall, 0 of/).click();
  await page.getByRole("tab", { name: "Owned" }).click();
  await captureScreen(page, "collection/binder-empty");

  await page.getByRole("tab", { name: "All cards" }).click();
  await setDatabaseFault(page, { kind: "failure", sqlFragment: "collectionEntries" });
  await getButton(page, /, Emberfall 1, /).click();
  await captureScreen(page, "collection/card-error");
  await page.goto("/collection/sets/unknown");
  await expect(page.getByText("Set not found")).toBeVisible();
  await captureScreen(page, "collection/binder-not-found");
});

test("Pokémon collection with Export switched off", async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem("featureFlags", '{"sideboard":true,"export":false,"betaModules":true}'),
  );
  await page.goto("/");
  await page.getByRole("radio", { name: "Pokémon, Beta" }).click();
  await openTab(page, "Collection");
  await getButton(page, "Search for a card").click();
  await getButton(page, /^Add /).first().click();
  await captureScreen(page, "collection/pokemon");
  await getButton(page, /, missing, /)
    .first()
    .click();
  await captureScreen(page, "collection/pokemon-card");
  await getButton(page, "Export").click();
  await captureSheet(page, "collection/export-locked");
  await getButton(page, "Add copies").click();
  await captureScreen(page, "collection/add-copies");
});
