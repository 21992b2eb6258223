import { buildCard } from "@cardloft/rules/testing";
import fc from "fast-check";

import { createTestCatalog } from "../testing";
import { searchCards } from ".";

const LEGEND = "Legendary Creature — Human";
const buildInstant = (name, overrides) =>
  buildCard({ name, manaCost: "{R}", typeLine: "Instant", ...overrides });

let catalog;

beforeAll(async () => {
  catalog = await createTestCatalog({
    cards: [
      buildInstant("Arcbolt"),
      buildInstant("Storm Bolt"),
      buildInstant("Storm Bolt", { id: "rare-bolt", rarity: "rare", setId: "mtg:new" }),
      buildInstant("Bolt Barrage", { rulesText: "Discard a card, then draw." }),
      buildInstant("Bolt"),
      buildInstant("Bolt", { id: "other-bolt", oracleId: "other-bolt" }),
      buildCard({ name: "Bolt", id: "token", oracleId: "token", isDeckCard: false }),
      buildCard({ name: "Éowyn’s Horn", manaCost: "{9}", typeLine: "Artifact — Bolt" }),
      buildCard({
        name: "Lim-Dûl",
        manaCost: "{U}{B}",
        typeLine: LEGEND,
        printedName: "Dark Sage",
      }),
      buildCard({ name: "Wise Owl", manaCost: "{U}", rulesText: "Draw a card. Ignore a bolt." }),
      buildCard({ name: "_____" }),
    ],
  });
});

async function searchPages(search, pageSize) {
  const pages = [];
  let cursor = null;
  do {
    const page = await searchCards(
      catalog,
      { game: "mtg", text: "", ...search },
      { cursor, pageSize },
    );
    pages.push(page.cards.map((card) => card.name));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

const searchNames = async (search, pageSize) => (await searchPages(search, pageSize)).flat();

test("ranks exact, prefix, word start and substring matches, one row per name", async () => {
  expect(await searchNames({ text: "bolt" })).toEqual([
    "Bolt",
    "Bolt Barrage",
    "Storm Bolt",
    "Arcbolt",
  ]);
});

test.each([
  ["eowyns", "Éowyn’s Horn"],
  ["EOWYN'S", "Éowyn’s Horn"],
  ["horn eowyn", "Éowyn’s Horn"],
  ["lim dul", "Lim-Dûl"],
  ["limdul", "Lim-Dûl"],
  ["dark sage", "Lim-Dûl"],
  ["___", "_____"],
])("finds %j", async (text, expectedName) => {
  expect(await searchNames({ text })).toEqual([expectedName]);
});

test.each(["name", "type", "rulesText", "all"])("treats %% as text in field %s", async (field) => {
  expect(await searchNames({ text: "%", field })).toEqual([]);
});

test("ranks a phrase in the rules text above scattered words", async () => {
  expect(await searchNames({ text: "draw a card", field: "rulesText" })).toEqual([
    "Wise Owl",
    "Bolt Barrage",
  ]);
});

test("scattered words match rules text only at the start of a word", async () => {
  expect(await searchNames({ text: "dis raw", field: "rulesText" })).toEqual([]);
  expect(await searchNames({ text: "dis dra", field: "rulesText" })).toEqual(["Bolt Barrage"]);
});

test("lists type and rules text matches on the page after the name matches", async () => {
  expect(await searchPages({ text: "bolt", field: "all" })).toEqual([
    ["Bolt", "Bolt Barrage", "Storm Bolt", "Arcbolt"],
    ["Éowyn’s Horn", "Wise Owl"],
  ]);
});

test("lists rules text matches on the first page when no name matches", async () => {
  expect(await searchPages({ text: "discard", field: "all" })).toEqual([["Bolt Barrage"]]);
});

test("rejects when its signal is aborted", async () => {
  const search = searchCards(
    catalog,
    { game: "mtg", text: "bolt" },
    { signal: AbortSignal.abort() },
  );

  await expect(search).rejects.toThrow("aborted");
});

test.each([
  [{ colors: ["B", "C"] }, ["Éowyn’s Horn", "Lim-Dûl"]],
  [{ types: ["Artifact"] }, ["Éowyn’s Horn"]],
  [{ manaValues: [7] }, ["Éowyn’s Horn"]],
  [{ withinColorIdentity: ["U"] }, ["Éowyn’s Horn", "Wise Owl"]],
  [{ withinColorIdentity: [] }, ["Éowyn’s Horn"]],
  [{ isCommanderCandidate: true }, ["Lim-Dûl"]],
  [{ text: "human", field: "type" }, ["Lim-Dûl"]],
  [{ game: "pokemon" }, []],
])("applies the filter %j", async (filters, expectedNames) => {
  expect(await searchNames(filters)).toEqual(expectedNames);
});

test.each([{ rarities: ["rare"] }, { setId: "mtg:new" }])(
  "returns the printing that passes %j",
  async (filters) => {
    const { cards } = await searchCards(catalog, { game: "mtg", text: "bolt", ...filters });
    expect(cards.map((card) => card.id)).toEqual(["rare-bolt"]);
  },
);

test("includeAllCards adds tokens and other cards of one name", async () => {
  const names = await searchNames({ text: "bolt", includeAllCards: true });
  expect(names.filter((name) => name === "Bolt")).toHaveLength(3);
});

test("pages of any size concatenate to the whole result", async () => {
  const searches = fc.record({
    game: fc.constant("mtg"),
    text: fc.constantFrom("", "bolt", "a", "o"),
    field: fc.constantFrom("name", "all"),
  });
  await fc.assert(
    fc.asyncProperty(searches, fc.integer({ min: 1, max: 5 }), async (search, pageSize) => {
      const names = await searchNames(search, pageSize);
      expect(names).toEqual(await searchNames(search));
      expect(new Set(names).size).toBe(names.length);
    }),
    { numRuns: 30 },
  );
});

test.each(["", "card"])("legalIn leaves out banned and rotated cards for text %j", async (text) => {
  const cards = ["legal", "banned", "not_legal"].map((standard) =>
    buildCard({ name: `${standard} card`, legalities: { ...buildCard().legalities, standard } }),
  );
  const search = { game: "mtg", text, field: "all", legalIn: "standard" };
  const page = await searchCards(await createTestCatalog({ cards }), search);
  expect(page.cards.map((card) => card.name)).toEqual(["legal card"]);
});
