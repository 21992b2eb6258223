import { captureScreen, setDatabaseFault } from "../support/capture";
import { executeSql } from "../support/database";
import { importList, previewList, submitNewDeck } from "../support/decks";
import { getButton, openTab } from "../support/navigation";
import { expect, test } from "../support/test";

const SPELL_NAMES = `Ashroad Pilgrim|Aurelith, the Unsetting Sun|Avatar of the Open Kiln
Basalt Hurler|Beacon Tender|Bellows Apprentice|Borrowed Fury|Bound in Glass|Buried in Slag
Caldera Broodmother|Caravan Bannerhand|Cinder Volley|Coalwalker Shaman|Dawn Patrol Sergeant
Dune Sentinel|First-Light Paladin|Flue Imp|Forked Lava|Foxfire Kit|Glare of Noon|Kite Courier
Noonday Griffin|Ridge Raider|Spit Sparks|Woodcutter's Daughter`.split(/[|\n]/);
const SPELL_LINES = SPELL_NAMES.map((name) => `1 ${name}`).join("\n");
const COMMANDER_LIST = `// Name: Dawn Raiders\n1 Veyra, Dawn Tyrant\n${SPELL_LINES}\n37 Plains\n36 Mountain`;
const INVALID_LIST = `// Name: A deck whose name is far too long for one line
5 Quillon, Cartographer of the Endless Sea\n2 Bargain with the Deep\n20 Island`;

async function captureSheet(page, name) {
  await captureScreen(page, name);
  await getButton(page, "Close").last().click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("Deck list and a new deck", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("Start a set")).toBeVisible();
  const sqlFragment = 'order by "updatedAt" desc, "id"';
  await setDatabaseFault(page, { kind: "delay", sqlFragment });
  await openTab(page, "Decks");
  await captureScreen(page, "decks/list-loading");
  await setDatabaseFault(page, { kind: "failure", sqlFragment });
  await expect(page.getByText("Couldn't load your decks")).toBeVisible();
  await captureScreen(page, "decks/list-error");
  await setDatabaseFault(page, null);
  await getButton(page, "Try again").click();
  await captureScreen(page, "decks/list-empty");

  await getButton(page, "New deck").click();
  await getButton(page, "Create deck").click();
  await captureSheet(page, "decks/new-invalid");
  await submitNewDeck(page, "Knights");
  await captureScreen(page, "decks/builder-empty");
  await getButton(page, "Add commander").click();
  await captureScreen(page, "decks/search-commander");
  await page.getByRole("searchbox").fill("veyra");
  await getButton(page, "Choose Veyra, Dawn Tyrant").click();
  await page.getByRole("tab", { name: "Commander 1" }).click();
  await captureScreen(page, "decks/command-zone");
  await page.getByRole("tab", { name: "Main 0" }).click();
  await getButton(page, "Add a card").click();
  await expect(page.getByRole("searchbox")).toBeFocused();
  await getButton(page, "Add Ashroad Pilgrim").click();
  await captureScreen(page, "decks/search");
  await getButton(page, "Filters").click();
  await captureScreen(page, "decks/search-filters");
  await setDatabaseFault(page, { kind: "failure", sqlFragment: "from cardNames" });
  await page.getByRole("searchbox").fill("zz");
  await expect(page.getByText("Couldn't load cards")).toBeVisible();
  await captureScreen(page, "decks/search-error");
  await setDatabaseFault(page, null);
  await page.getByRole("searchbox").fill("zzz");
  await captureSheet(page, "decks/search-empty");
  await getButton(page, "Sample hand").click();
  await captureSheet(page, "decks/hand-empty");
});

test("Import and Deckbuilder", async ({ page }) => {
  await page.goto("/decks");
  await getButton(page, "Import").click();
  await captureScreen(page, "decks/import");
  await getButton(page, "Back").click();
  await previewList(page, "// Only a comment");
  await captureScreen(page, "decks/import-error");
  await page
    .getByLabel("Or type your list")
    .fill(`${COMMANDER_LIST}\n1 Gravebolom\n\nMaybeboard\n1 Swamp`);
  await getButton(page, "Preview").click();
  await captureScreen(page, "decks/import-preview");
  await getButton(page, /^Fix line/).click();
  await captureSheet(page, "decks/import-fix");
  await getButton(page, "Import 99 cards").click();

  await expect(getButton(page, /cards to get/)).toBeVisible();
  await captureScreen(page, "decks/builder");
  await getButton(page, /cards to get/).click();
  await captureSheet(page, "decks/cards-to-get");
  await getButton(page, "Basic lands").click();
  await captureSheet(page, "decks/basic-lands");
  await getButton(page, "Sample hand").click();
  await getButton(page, "Mulligan").click();
  await captureSheet(page, "decks/hand");
  await getButton(page, "Export").click();
  await captureSheet(page, "decks/export");
  await getButton(page, "Deck options").click();
  await captureSheet(page, "decks/menu");
  await getButton(page, /^Flue Imp/).click();
  await captureSheet(page, "decks/card");
  await getButton(page, "Show as a grid").click();
  await captureScreen(page, "decks/builder-grid");
});

test("Problems, a failed save, a draft pool and the limits", async ({ page }) => {
  await page.goto("/decks");
  await importList(page, `// Name: Emberfall draft\n// Format: limited\nSideboard\n${SPELL_LINES}`);
  await executeSql(page, "update decks set sourceDraftId = 'draft'");
  await page.reload();
  await expect(getButton(page, "Suggest a deck")).toBeVisible();
  await captureScreen(page, "decks/pool");
  await getButton(page, "Suggest a deck").click();
  await captureScreen(page, "decks/pool-suggested");

  await page.goto("/decks");
  await importList(page, INVALID_LIST);
  await executeSql(
    page,
    "insert into deckCards select id, 'removed', 'main', 2 from decks where format = 'standard'",
  );
  await page.evaluate(() => {
    localStorage.setItem("dev.ignoresServerFlags", "true");
    localStorage.setItem("featureFlags", '{"sideboard":false,"export":false,"betaModules":true}');
  });
  await page.reload();
  await expect(getButton(page, "Deck options")).toBeVisible();
  await captureScreen(page, "decks/builder-invalid");
  await getButton(page, /Too many copies/).click();
  await captureSheet(page, "decks/problems");
  await getButton(page, /^Unavailable card/).click();
  await captureSheet(page, "decks/card-unavailable");
  await setDatabaseFault(page, { kind: "failure", sqlFragment: "insert into deckCards" });
  await getButton(page, "Increase Unavailable card").click();
  await captureScreen(page, "decks/save-failed");
  await setDatabaseFault(page, null);
  await getButton(page, /aren't saved yet/).click();
  await page.getByRole("tab", { name: "Sideboard 0" }).click();
  await captureScreen(page, "decks/sideboard-off");
  await getButton(page, "Export").click();
  await captureSheet(page, "decks/export-off");

  await page.goto("/decks/unknown");
  await getButton(page, "See your decks").waitFor();
  await captureScreen(page, "decks/gone");
  await getButton(page, "See your decks").click();
  await importList(page, `${COMMANDER_LIST}\n1 Plains`);
  await getButton(page, "Back").click();
  await captureScreen(page, "decks/list");

  await executeSql(
    page,
    `insert into decks (id, game, name, format, updatedAt)
    select value, 'mtg', value, 'commander', 1 from json_each('["Elves","Goblins","Rats","Zombies"]')`,
  );
  await page.reload();
  await expect(page.getByText("Free limit reached")).toBeVisible();
  await captureScreen(page, "decks/list-long");
  await page.getByRole("searchbox").fill("zzz");
  await captureScreen(page, "decks/list-no-match");
  await getButton(page, "Clear search").click();
  await getButton(page, "Options for Dawn Raiders").click();
  await getButton(page, "Duplicate").click();
  await expect(page.getByText("Unlock unlimited decks")).toBeVisible();
  await captureScreen(page, "decks/limit");
});
