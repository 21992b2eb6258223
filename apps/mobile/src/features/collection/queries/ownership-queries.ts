import { getCardsByIds, selectJsonValues } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import type { Card } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import type { CardPriceRow } from "../../../database/tables/collection";
import { queryEntryIndex } from "./entry-index";
import { matchVirtual, type VirtualFilter } from "./filters";
import { listCurrentPrices } from "./price-queries";

/** Returns the owned copies of each card over all its printings. A card without any has no entry. */
export async function getOwnedQuantities(
  database: AppDatabase,
  oracleIds: readonly string[],
  virtual: VirtualFilter = "exclude",
): Promise<Map<string, number>> {
  const rows = await queryEntryIndex(
    database,
    sql<{ oracleId: string; quantity: number }>`
      select oracleId, sum(quantity) as quantity
      from oracleCards cross join indexedEntries using (game, oracleKey)
      where oracleId in ${selectJsonValues(oracleIds)} and ${matchVirtual(virtual)}
      group by oracleId`,
  );
  return new Map(rows.map((row) => [row.oracleId, row.quantity]));
}

export interface PrintingSummary {
  card: Card;
  prices: CardPriceRow[];
  /** Owned copies, without virtual ones. */
  quantity: number;
}

/** Returns the owned copies of each printing of a card: owned printings first, then newest set first. */
async function listPrintingQuantities(database: AppDatabase, oracleId: string) {
  const { rows } = await sql<{ cardId: string; quantity: number }>`
    select printings.id as cardId, total(quantity) as quantity
    from oracleCards cross join printings using (oracleKey)
      cross join cardSets on cardSets.id = setId
      left join collectionEntries on cardId = printings.id and not deleted and not virtual
    where oracleId = ${oracleId}
    group by printings.id
    order by total(quantity) > 0 desc, releaseDate desc, setId, collectorIndex`.execute(database);
  return rows;
}

/** Returns the first `limit` printings in that order, with the counts over all printings. */
export async function getPrintingOverview(database: AppDatabase, oracleId: string, limit?: number) {
  const quantities = await listPrintingQuantities(database, oracleId);
  const listedQuantities = quantities.slice(0, limit);
  const cardIds = listedQuantities.map(({ cardId }) => cardId);
  const cardById = await getCardsByIds(database, cardIds);
  const prices = await listCurrentPrices(database, cardIds);
  const pricesByCardId = groupBy(prices, (price) => price.cardId);
  const printings = listedQuantities.flatMap(({ cardId, quantity }): PrintingSummary[] => {
    const card = cardById.get(cardId);
    return card ? [{ card, quantity, prices: pricesByCardId.get(cardId) ?? [] }] : [];
  });
  return { printings, printingCount: quantities.length, ownedQuantity: sumQuantities(quantities) };
}

interface DeckUsage {
  deckId: string;
  deckName: string;
  count: number;
}

/** Returns the decks that contain any printing of a card, by name. */
export function listDecksUsingCard(database: AppDatabase, oracleId: string): Promise<DeckUsage[]> {
  return database
    .selectFrom("deckCards")
    .innerJoin("decks", "decks.id", "deckCards.deckId")
    .select(["deckId", "decks.name as deckName", sql<number>`sum(count)`.as("count")])
    .where("decks.deleted", "=", 0)
    .where("cardId", "in", (builder) =>
      builder
        .selectFrom("oracleCards")
        .innerJoin("printings", "printings.oracleKey", "oracleCards.oracleKey")
        .select("printings.id")
        .where("oracleId", "=", oracleId),
    )
    .groupBy("deckId")
    .orderBy("decks.name")
    .execute();
}
