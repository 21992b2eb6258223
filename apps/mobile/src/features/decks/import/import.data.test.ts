import { readFileSync } from "node:fs";

import { searchCards } from "@cardloft/catalog/queries";
import { getCardDataPath, openRealCatalog } from "@cardloft/catalog/testing";
import { EXPORT_FORMATS, writeDecklist } from "@cardloft/formats/decklist";
import { assignCommanders, getEntryKey, isWarning, validateDeck } from "@cardloft/rules/deck";
import { buildDeckEntry } from "@cardloft/rules/testing";

import { buildEntries, findCommanders, inferFormat } from "./import-plan";
import {
  getLineProblem,
  resolveDecklist,
  sumLineQuantities,
  summarizeLines,
} from "./resolve-decklist";

const DIGITAL_ONLY_NAMES = ["Shadowheart, Sharran Cleric", "Fragment Reality", "Soulstealer Axe"];
const { decklists } = JSON.parse(readFileSync(getCardDataPath("imports", "expected.json"), "utf8"));
let catalog;

const resolveFile = (fileName) =>
  resolveDecklist(catalog, readFileSync(getCardDataPath("imports", "decklists", fileName), "utf8"));

/** Imports as the preview does when the user accepts every default. */
function buildDeck(decklist) {
  const format = inferFormat(decklist);
  const commanders = format === "commander" ? findCommanders(decklist.lines).cards : [];
  return {
    name: "Test",
    format,
    entries: assignCommanders(buildEntries(decklist.lines), commanders),
  };
}

beforeAll(async () => {
  catalog = await openRealCatalog("full");
}, 600_000);
afterAll(() => catalog.destroy());

describe.each(Object.entries(decklists))("%s", (fileName, expected) => {
  test("has the expected counts", async () => {
    const { lines } = await resolveFile(fileName);
    const { totalQuantity, quantityByZone } = summarizeLines(lines);

    expect(expected).toMatchObject({
      row_count: lines.length,
      total_quantity: totalQuantity,
      quantity_by_zone: quantityByZone,
      foil_quantity: sumLineQuantities(lines.filter(({ finish }) => finish !== "nonfoil")),
      etched_quantity: sumLineQuantities(lines.filter(({ finish }) => finish === "etched")),
    });
  });

  test("resolves every paper card", async () => {
    const { lines } = await resolveFile(fileName);
    const unmatchedNames = lines.filter(getLineProblem).map((line) => line.reference.name);

    expect(unmatchedNames).toEqual(fileName === "arena_commander.txt" ? DIGITAL_ONLY_NAMES : []);
  });

  test("infers a commander only where the file has an unmarked one", async () => {
    const decklist = await resolveFile(fileName);
    const { cards, isInferred } = findCommanders(decklist.lines);
    const inferredCards = isInferred && inferFormat(decklist) === "commander" ? cards : [];

    expect(inferredCards.map(({ name }) => name)).toEqual(expected.unmarked_commanders ?? []);
  });

  test.each(EXPORT_FORMATS)("imports back unchanged from %s", async (exportFormat) => {
    const deck = buildDeck(await resolveFile(fileName));
    // MTGO text has no printings.
    const getKey =
      exportFormat === "mtgo" ? ({ zone, card }) => `${zone}:${card.name}` : getEntryKey;
    const listCopies = ({ entries }) =>
      entries.flatMap((entry) => Array(entry.count).fill(getKey(entry))).sort();

    const importedDeck = buildDeck(
      await resolveDecklist(catalog, writeDecklist(deck, exportFormat)),
    );

    expect(listCopies(importedDeck)).toEqual(listCopies(deck));
  });
});

test.each([
  "archidekt_categories.txt",
  "moxfield_foil_etched.txt",
  "moxfield_partner_headers.txt",
  "mtgo_commander.dek",
  "mtgo_text.txt",
  "arena_companion_sideboard.txt",
])("the complete deck %s breaks no construction rule", async (fileName) => {
  const { format, entries } = buildDeck(await resolveFile(fileName));

  expect(validateDeck(format, entries).filter((problem) => !isWarning(problem))).toEqual([]);
});

test.each(EXPORT_FORMATS)("every card name imports back from %s", async (exportFormat) => {
  const changedNames = [];
  let cursor = null;
  do {
    const page = await searchCards(catalog, { game: "mtg", text: "" }, { cursor, pageSize: 1500 });
    const entries = page.cards.map((card) => buildDeckEntry(card));
    const text = writeDecklist({ name: "Test", format: "limited", entries }, exportFormat);
    const importedNames = new Set(
      (await resolveDecklist(catalog, text)).lines.map(({ card }) => card?.name),
    );
    changedNames.push(
      ...page.cards.map(({ name }) => name).filter((name) => !importedNames.has(name)),
    );
    cursor = page.nextCursor;
  } while (cursor);

  expect(changedNames).toEqual([]);
});
