import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildCatalog, DATABASE_FILE_NAME } from "@cardloft/catalog/builder";
import { openCatalogFile } from "@cardloft/catalog/node-sqlite";
import { listSetCards, listSets } from "@cardloft/catalog/queries";
import { hasType, isBasicLand, isCreature, MANA_COLORS, RARITIES } from "@cardloft/rules/cards";
import { validateDeck } from "@cardloft/rules/deck";

import { writeSampleSources } from ".";

const REMOVAL_PATTERN =
  /(destroy|exile) target (creature|nonland)|deals \d damage|gets -\d\/-\d|fights|can't attack|doesn't untap|owner's hand|equal to its power|loses all abilities/i;

const directory = mkdtempSync(path.join(tmpdir(), "cardloft-samples-"));
let catalog;
let emberfall;

const findCard = (name) => emberfall.find((card) => card.name === name);
const listColorCards = (color) => emberfall.filter((card) => card.colors.join("") === color);
const getMean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;

beforeAll(async () => {
  const sourceDirectory = path.join(directory, "sources");
  writeSampleSources(sourceDirectory);
  await buildCatalog({ sources: [sourceDirectory], outputDirectory: directory });
  catalog = await openCatalogFile(path.join(directory, DATABASE_FILE_NAME));
  emberfall = await listSetCards(catalog, "mtg:emb");
});

afterAll(async () => {
  await catalog.destroy();
  rmSync(directory, { recursive: true });
});

test("every set is a sample with packs, and only Emberfall can be drafted", async () => {
  const sets = [...(await listSets(catalog, "mtg")), ...(await listSets(catalog, "pokemon"))];
  expect(sets.every((set) => set.isSample && set.boosterSlots !== null)).toBe(true);
  expect(sets.map((set) => [set.name, set.cardCount, set.isDraftable])).toEqual([
    ["Emberfall", 214, true],
    ["Wildroot", 36, false],
    ["Tidewrack", 38, false],
    ["Sparkwood Trail", 40, false],
  ]);
});

test("prices carry the date of the source file", () => {
  expect(findCard("Gravebloom")).toMatchObject({
    priceCentsByVariant: { nonfoil: 200, foil: 560 },
    priceDate: "2027-01-09",
  });
});

test("an empty price cell makes an unpriced card", () => {
  expect(findCard("Dune Sentinel").priceCentsByVariant).toEqual({});
});

test("printings in different sets are one card", async () => {
  const wildroot = await listSetCards(catalog, "mtg:wld");
  expect(wildroot.map((card) => card.oracleId)).toContain(findCard("Gravebloom").oracleId);
});

describe.each(MANA_COLORS)("Emberfall's colour %s", (color) => {
  test("has the same number of cards of each rarity as the others", () => {
    const cards = listColorCards(color);
    const counts = RARITIES.map((rarity) => cards.filter((card) => card.rarity === rarity).length);
    expect(counts).toEqual([14, 11, 7, 2, 0]);
  });

  test("has a common creature at every mana value from 1 to 6", () => {
    const creatures = listColorCards(color).filter(
      (card) => isCreature(card) && card.rarity === "common",
    );
    expect(new Set(creatures.map((card) => card.manaValue))).toEqual(new Set([1, 2, 3, 4, 5, 6]));
  });

  test("has at least three removal spells below rare", () => {
    const removal = listColorCards(color).filter(
      (card) =>
        ["common", "uncommon"].includes(card.rarity) &&
        REMOVAL_PATTERN.test(card.faces[0].rulesText),
    );
    expect(removal.length).toBeGreaterThanOrEqual(3);
  });

  test("is rated within half a point of the mean of all colours", () => {
    const getMeanRating = (cards) => getMean(cards.map((card) => card.draftRating));
    const difference =
      getMeanRating(listColorCards(color)) - getMeanRating(MANA_COLORS.flatMap(listColorCards));
    expect(Math.abs(difference)).toBeLessThan(0.5);
  });
});

test("every colour pair of Emberfall has one gold uncommon", () => {
  const pairs = emberfall
    .filter((card) => card.rarity === "uncommon" && card.colors.length === 2)
    .map((card) => card.colors.join(""));
  expect([pairs.length, new Set(pairs).size]).toEqual([10, 10]);
});

test.each([
  [["Veyra, Dawn Tyrant"]],
  [["Isolde, Shield of the Wells", "Brakka, Heart of the Forge"]],
])("Emberfall alone makes a legal Commander deck for %j", (commanderNames) => {
  const createEntry = (card, zone, count = 1) => ({ cardId: card.id, card, zone, count });
  const spells = emberfall
    .filter((card) => card.colorIdentity.every((color) => "RW".includes(color)))
    .filter((card) => !isBasicLand(card) && !hasType(card, "Legendary"))
    .slice(0, 64 - commanderNames.length);
  const deck = [
    ...commanderNames.map((name) => createEntry(findCard(name), "commander")),
    ...spells.map((card) => createEntry(card, "main")),
    createEntry(findCard("Plains"), "main", 18),
    createEntry(findCard("Mountain"), "main", 18),
  ];
  expect(validateDeck("commander", deck)).toEqual([]);
});
