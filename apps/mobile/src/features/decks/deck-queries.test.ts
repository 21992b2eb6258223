import { buildCard, buildDeckEntry } from "@cardloft/rules/testing";

import { createTestDatabase } from "../../../test/test-database";
import {
  countDecks,
  deleteDeck,
  findDraftDeckId,
  getDeck,
  insertDeck,
  listDeckSummaries,
  restoreDeck,
  updateDeck,
} from "./deck-queries";

const bear = buildCard({ name: "Bear" });
const deck = {
  id: "deck",
  game: "mtg",
  name: "Bears",
  format: "limited",
  sourceDraftId: "draft",
  updatedAt: 1000,
  entries: [buildDeckEntry(bear, 4)],
};
const getStoredEntries = async () =>
  (await getDeck(database, deck.id)).entries.map(({ card, zone, count }) => [
    card?.name,
    zone,
    count,
  ]);
let database;

beforeEach(async () => {
  database = await createTestDatabase({ cards: [bear] });
  await insertDeck(database, deck);
});
afterEach(() => database.destroy());

test("an update replaces the deck's cards", async () => {
  await updateDeck(database, { ...deck, entries: [buildDeckEntry(bear, 2, "side")] }, 2000);

  expect(await getStoredEntries()).toEqual([["Bear", "side", 2]]);
});

test("an update changes the count of a stored card", async () => {
  await updateDeck(database, { ...deck, entries: [buildDeckEntry(bear, 3)] }, 2000);

  expect(await getStoredEntries()).toEqual([["Bear", "main", 3]]);
});

test("an update can remove every card", async () => {
  await updateDeck(database, { ...deck, entries: [] }, 2000);

  expect(await getStoredEntries()).toEqual([]);
});

test("updatedAt rises even when the clock has gone back", async () => {
  expect(await updateDeck(database, deck, 500)).toBe(1001);
});

test("a failed update leaves the stored cards unchanged", async () => {
  const invalidDeck = { ...deck, entries: [buildDeckEntry(bear, 0)] };

  await expect(updateDeck(database, invalidDeck, 2000)).rejects.toThrow("CHECK constraint");
  expect(await getStoredEntries()).toEqual([["Bear", "main", 4]]);
});

test("keeps a card that is missing from the catalog", async () => {
  const entries = [{ cardId: "removed", card: null, zone: "main", count: 3 }];

  await updateDeck(database, { ...deck, entries }, 2000);

  expect((await getDeck(database, deck.id)).entries).toEqual(entries);
});

test("a deleted deck remains as a dated tombstone", async () => {
  await deleteDeck(database, deck.id, 2000);

  const rows = await database.selectFrom("decks").select(["deleted", "updatedAt"]).execute();
  expect(rows).toEqual([{ deleted: 1, updatedAt: 2000 }]);
});

test("no query returns a deleted deck", async () => {
  await deleteDeck(database, deck.id, 2000);

  expect(await getDeck(database, deck.id)).toBeNull();
  expect(await listDeckSummaries(database)).toEqual([]);
  expect(await countDecks(database)).toBe(0);
  expect(await findDraftDeckId(database, "draft")).toBeNull();
});

test("a restored deck has its cards", async () => {
  await deleteDeck(database, deck.id, 2000);
  await restoreDeck(database, deck.id, 3000);

  expect(await getStoredEntries()).toEqual([["Bear", "main", 4]]);
});

test("lists the most recently changed deck first", async () => {
  await insertDeck(database, { ...deck, id: "newer", updatedAt: 2000 });

  const decks = await listDeckSummaries(database);

  expect(decks.map(({ id }) => id)).toEqual(["newer", "deck"]);
});
