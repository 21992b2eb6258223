import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { setDatabaseFault } from "./support/capture";
import { importList, previewList, submitNewDeck } from "./support/decks";
import { chooseFile } from "./support/files";
import { getButton } from "./support/navigation";
import { expect, test } from "./support/test";

async function downloadExport(page: Page, formatLabel: string): Promise<string> {
  await getButton(page, "Export").click();
  await page.getByRole("tab", { name: formatLabel }).click();
  const download = page.waitForEvent("download");
  await getButton(page, "Share").click();
  const text = await readFile(await (await download).path(), "utf8");
  await getButton(page, "Close").click();
  return text;
}

test.beforeEach(async ({ page }) => {
  await page.goto("/decks");
});

test('Acceptance check 7: Commander deck with 99 cards → the validity banner reports "99/100"; adding 1 card clears it', async ({
  page,
}) => {
  await importList(page, "Commander\n1 Élodie, Hedge Knight Errant\n\nDeck\n98 Plains");
  await expect(page.getByText("99/100 cards. Add 1 more.")).toBeVisible();

  await getButton(page, "Add a card").click();
  await page.getByRole("searchbox").fill("dune sent");
  await getButton(page, "Add Dune Sentinel").click();
  await getButton(page, "Close").click();

  await expect(page.getByText("Ready to play: 100 cards, legal in Commander.")).toBeVisible();
  await expect(page.getByText("99/100")).toBeHidden();
});

test("a list is imported, edited and exported, and the export imports back unchanged", async ({
  page,
}) => {
  await previewList(page, "4 Dune Sentinel\n2 Gravebolom\n20 Plains\n\nMaybeboard\n1 Swamp");
  await expect(page.getByText("Line 2 · Not in the card catalogue")).toBeVisible();
  await getButton(page, "Fix line 2").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Gravebloom/ })
    .click();
  await page.getByLabel("Deck name").fill("Dunes");
  await getButton(page, "Import 26 cards").click();

  await getButton(page, "Increase Gravebloom").click();
  await getButton(page, /^Dune Sentinel/).click();
  await getButton(page, "Move one to sideboard").click();
  await expect(page.getByRole("tab", { name: "Sideboard 1" })).toBeVisible();
  expect(await downloadExport(page, "MTGO")).toMatch(
    /^3 Gravebloom$[^]*^20 Plains\n\n1 Dune Sentinel$/m,
  );
  const csv = await downloadExport(page, "CSV");

  await getButton(page, "Back").click();
  await getButton(page, "Import").click();
  await chooseFile(page, "dunes.csv", csv);
  await getButton(page, "Import 27 cards").click();
  expect(await downloadExport(page, "CSV")).toBe(csv);
});

test("an unmarked commander is offered for confirmation", async ({ page }) => {
  await previewList(page, "1 Pip, Acorn Thief\n1 Bramble, Old Guardian\n50 Forest\n48 Plains");

  await expect(page.getByText("Are these your commanders?")).toBeVisible();
  await getButton(page, "Yes").click();
  await getButton(page, "Import 100 cards").click();

  await expect(page.getByRole("tab", { name: "Commander 2" })).toBeVisible();
});

test("a new Commander deck offers only commanders, then cards in their colours", async ({
  page,
}) => {
  await getButton(page, "New deck").click();
  await page.getByLabel("Deck name").fill("Knights");
  await getButton(page, "Create deck").click();

  await getButton(page, "Add commander").click();
  await page.getByRole("searchbox").fill("dune sentinel");
  await expect(page.getByText("No cards found")).toBeVisible();
  await page.getByRole("searchbox").fill("elodie");
  await getButton(page, "Choose Élodie, Hedge Knight Errant").click();

  await page.getByRole("tab", { name: "Main 0" }).click();
  await getButton(page, "Add a card").click();
  await page.getByRole("searchbox").fill("gravebloom");
  await getButton(page, "Search without filters").click();
  await getButton(page, "Add Gravebloom").click();
  await getButton(page, "Close").click();
  await expect(page.getByText("2/100 cards · 1 off colour")).toBeVisible();
});

test("choosing a commander that has no partner moves on to the main deck", async ({ page }) => {
  await submitNewDeck(page, "Dragons");
  await getButton(page, "Add commander").click();
  await page.getByRole("searchbox").fill("veyra");

  await getButton(page, "Choose Veyra, Dawn Tyrant").click();

  await expect(page.getByRole("tab", { name: "Main 0", selected: true })).toBeVisible();
});

test("a commander with partner is joined by a second one", async ({ page }) => {
  await submitNewDeck(page, "Partners");
  await getButton(page, "Add commander").click();
  await page.getByRole("searchbox").fill("pip");
  await getButton(page, "Choose Pip, Acorn Thief").click();

  await getButton(page, "Add a partner").click();
  await page.getByRole("searchbox").fill("bramble");
  await getButton(page, "Choose Bramble, Old Guardian").click();

  await expect(page.getByRole("tab", { name: "Commander 2" })).toBeVisible();
});

test("a search result says when the deck has too many copies", async ({ page }) => {
  await importList(page, "4 Dune Sentinel");
  await getButton(page, "Add a card").click();
  await page.getByRole("searchbox").fill("dune sentinel");
  const sheet = page.getByRole("dialog");

  await getButton(sheet, "Increase Dune Sentinel").click();

  await expect(sheet.getByText("Too many")).toBeVisible();
});

test("the banner leads to the card at fault, and the fix survives a restart", async ({ page }) => {
  await importList(page, "5 Dune Sentinel\n56 Plains");

  await getButton(page, "5 copies of Dune Sentinel. The limit is 4.").click();
  await page.getByRole("dialog").getByRole("button", { name: "Decrease Dune Sentinel" }).click();
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
  await expect(getButton(page, /60 cards, Ready to play$/)).toBeVisible();
  await page.reload();

  await expect(getButton(page, /60 cards, Ready to play$/)).toBeVisible();
});

test("the rows stay in place when an edit changes the validity banner", async ({ page }) => {
  await importList(page, "4 Dune Sentinel\n1 Bargain with the Deep\n56 Plains");
  const increaseButton = getButton(page, "Increase Dune Sentinel");
  await expect(getButton(page, "61 cards to get")).toBeVisible();
  const initialBox = await increaseButton.boundingBox();

  await increaseButton.click();

  await expect(page.getByText("Too many copies")).toBeVisible();
  expect((await increaseButton.boundingBox()).y).toBe(initialBox.y);
});

test("a deck that is opened again shows its latest edit", async ({ page }) => {
  await importList(page, "// Name: Dunes\n3 Dune Sentinel");
  await getButton(page, "Increase Dune Sentinel").click();
  await getButton(page, "Back").click();

  await getButton(page, /^Dunes, Standard · 4 cards/).click();

  await expect(page.getByRole("tab", { name: "Main 4" })).toBeVisible();
});

test("the search lists type matches below the name matches", async ({ page }) => {
  await importList(page, "20 Island");
  await getButton(page, "Add a card").click();

  await page.getByRole("searchbox").fill("elk");

  await expect(getButton(page, "Add Mossback Elk")).toBeVisible();
  await expect(getButton(page, "Add Rutting Stag")).toBeVisible();
});

test("a type filter narrows the search until it is cleared", async ({ page }) => {
  await importList(page, "20 Island");
  await getButton(page, "Add a card").click();
  await page.getByRole("searchbox").fill("dune sentinel");

  await getButton(page, "Filters").click();
  await page.getByRole("checkbox", { name: "Instant" }).click();
  await getButton(page, "No cards match").click();
  await expect(page.getByText("No cards found")).toBeVisible();
  await getButton(page, "Filters, 1 active").click();
  await getButton(page, "Clear").click();
  await getButton(page, "Show cards").click();

  await expect(getButton(page, "Add Dune Sentinel")).toBeVisible();
});

test("a sample hand takes a mulligan, puts a card on the bottom and draws", async ({ page }) => {
  await importList(page, "40 Plains");
  await getButton(page, "Sample hand").click();

  await getButton(page, "Mulligan").click();
  await getButton(page, "Put Plains on the bottom").first().click();
  await expect(page.getByText("6 in hand · 6 lands · 34 in library")).toBeVisible();
  await getButton(page, "Draw").click();

  await expect(page.getByText("7 in hand · 7 lands · 33 in library")).toBeVisible();
});

test("basic lands are added from their sheet", async ({ page }) => {
  await importList(page, "4 Dune Sentinel");
  await getButton(page, "Basic lands").click();

  await getButton(page, "Increase Plains").click();

  await expect(page.getByText("1 land in 5 cards")).toBeVisible();
});

test("a card of the main deck becomes the commander", async ({ page }) => {
  await importList(page, "Commander\n1 Élodie, Hedge Knight Errant\n\nDeck\n1 Veyra, Dawn Tyrant");
  await getButton(page, /^Veyra, Dawn Tyrant/).click();

  await getButton(page, "Make commander").click();

  await expect(page.getByText("Moved Élodie, Hedge Knight Errant to the main deck")).toBeVisible();
});

test("a deleted deck returns with Undo", async ({ page }) => {
  await importList(page, "// Name: Dunes\n4 Dune Sentinel");

  await getButton(page, "Deck options").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("No decks yet")).toBeVisible();
  await getButton(page, "Undo").click();

  await expect(getButton(page, /^Dunes, Standard · 4 cards/)).toBeVisible();
});

test("a file over 1 MB is refused", async ({ page }) => {
  await getButton(page, "Import").click();

  await chooseFile(page, "collection.txt", "1 Plains\n".repeat(120_000));

  await expect(page.getByText(/over 1 MB/)).toBeVisible();
});

test("an edit that failed to save is kept until a retry succeeds", async ({ page }) => {
  await importList(page, "// Name: Dunes\n3 Dune Sentinel");
  await setDatabaseFault(page, { kind: "failure", sqlFragment: "insert into deckCards" });
  await getButton(page, "Increase Dune Sentinel").click();
  await expect(getButton(page, /aren't saved yet/)).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Stay").click();

  await setDatabaseFault(page, null);
  await getButton(page, /aren't saved yet/).click();
  await expect(getButton(page, /aren't saved yet/)).toBeHidden();
  await getButton(page, "Back").click();

  await expect(getButton(page, /^Dunes, Standard · 4 cards/)).toBeVisible();
});

test("deleting the open deck leaves it, even while the deck list loads slowly", async ({
  page,
}) => {
  await importList(page, "4 Dune Sentinel");
  await setDatabaseFault(page, { kind: "delay", sqlFragment: 'order by "updatedAt" desc' });

  await getButton(page, "Deck options").click();
  await getButton(page, "Delete").click();

  await expect(getButton(page, "New deck")).toBeVisible();
});
