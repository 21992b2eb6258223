import { buildCard } from "@cardloft/rules/testing";

import { openAppDatabase } from "../src/database/app-database";
import { addCopies } from "../src/features/collection/queries/entry-queries";
import { DEFAULT_FILTERS } from "../src/features/collection/queries/filters";
import { DEFAULT_SORT, listCollectionItems } from "../src/features/collection/queries/list-queries";
import { getValueSummary } from "../src/features/collection/queries/value-queries";
import { createTestDatabase } from "./test-database";

export const NOW = Date.parse("2027-01-10T12:00:00Z");
const priceDate = "2027-01-09";

export const BEAR = buildCard({
  name: "Bear",
  collectorNo: "10",
  priceCentsByVariant: { nonfoil: 200, foil: 560 },
  priceDate,
});
export const BEAR_REPRINT = {
  ...BEAR,
  id: "id:Bear reprint",
  setId: "mtg:two",
  setCode: "two",
  setName: "Second Set",
  priceCentsByVariant: { nonfoil: 50 },
};
export const BOLT = buildCard({
  name: "Æther Bolt",
  manaCost: "{R}",
  typeLine: "Instant",
  rarity: "rare",
  collectorNo: "10a",
  priceCentsByVariant: { nonfoil: 900 },
  priceDate,
});
export const UNPRICED_WALL = buildCard({ name: "Wall", manaCost: "{2}", collectorNo: "2" });
export const SPARKMOUSE = buildCard({
  name: "Sparkmouse",
  game: "pokemon",
  setId: "pokemon:spw",
  setCode: "spw",
  setName: "Sparkwood Trail",
  collectorNo: "42",
  variants: ["normal", "reverseHolo"],
});
export const CARDS = [BEAR, BEAR_REPRINT, BOLT, UNPRICED_WALL, SPARKMOUSE];
export const MAGIC_FILTERS = { ...DEFAULT_FILTERS, game: "mtg" };

/** An empty collection over `cards`, with shorthands for its common reads and writes. */
export async function createCollection(cards = CARDS) {
  const database = await createTestDatabase({ cards });
  let idCount = 0;
  const context = { now: () => NOW, createId: () => `entry-${(idCount += 1)}` };
  const listItems = (search = {}, page?) =>
    listCollectionItems(
      database,
      { ...MAGIC_FILTERS, ownership: "owned", sort: DEFAULT_SORT, ...search },
      page,
    );
  return {
    database,
    context,
    listItems,
    addCard: (card, attributes = {}) => addCopies(database, [{ card, ...attributes }], context),
    listNames: async (search?) => (await listItems(search)).map((item) => item.name),
    listRows: () => database.selectFrom("collectionEntries").selectAll().execute(),
    getSummary: (filters = {}, now = NOW) =>
      getValueSummary(database, { ...MAGIC_FILTERS, ...filters }, now),
  };
}

/** Opens the database that the app will open on `services`, so that a test can seed and read it. */
export async function openServicesDatabase(services) {
  const catalogPath = await services.catalogStorage.prepareCatalogFile();
  return openAppDatabase(await services.openConnection(), catalogPath);
}
