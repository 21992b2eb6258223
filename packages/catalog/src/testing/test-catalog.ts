import { groupBy } from "@cardloft/rules/arrays";
import type { Card } from "@cardloft/rules/cards";
import type { Kysely } from "kysely";

import { openNodeConnection } from "../node-sqlite";
import type { CatalogTables } from "../schema";
import { createQueryBuilder, type SqlConnection } from "../sqlite";
import { writeCatalog, type CatalogCard, type CatalogRating, type CatalogSet } from "../writer";

export interface TestCatalogContent {
  /** Deck cards are booster cards, and a card's first printing is its default, unless overridden. */
  cards: (Card & Partial<CatalogCard>)[];
  /** Sets are derived from the cards; an entry here overrides fields of the set with its `id`. */
  sets?: (Pick<CatalogSet, "id"> & Partial<CatalogSet>)[];
  ratings?: CatalogRating[];
}

/** Writes the catalog tables into the main database of `connection`, beside any other tables. */
export async function writeTestCatalog(
  connection: SqlConnection,
  { cards, sets = [], ratings = [] }: TestCatalogContent,
): Promise<void> {
  const catalogSets = [...groupBy(cards, (card) => card.setId)].map(([id, [card]]) => ({
    id,
    game: card.game,
    code: card.setCode,
    name: card.setName,
    releaseDate: "2026-01-01",
    boosterSlots: null,
    isDraftable: false,
    isSample: false,
    ...sets.find((set) => set.id === id),
  }));
  const catalogCards = cards.map((card) => ({
    isBoosterCard: card.isDeckCard,
    imageUrls: [],
    vendorIds: {},
    defaultPriority: 0,
    ...card,
  }));
  await writeCatalog(
    connection,
    { sets: catalogSets, cards: catalogCards, ratings },
    { contentVersion: "test", builtAt: 0 },
  );
}

/** Creates an in-memory catalog. */
export async function createTestCatalog(
  content: TestCatalogContent,
): Promise<Kysely<CatalogTables>> {
  const connection = openNodeConnection();
  await writeTestCatalog(connection, content);
  return createQueryBuilder<CatalogTables>(connection);
}
