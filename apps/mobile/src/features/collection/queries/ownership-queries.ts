import { listPrintings, selectJsonValues } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import type { Card } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import type { CardPriceRow } from "../../../database/tables/collection";
import { queryEntryIndex } from "./entry-index";
import { listEntries } from "./entry-queries";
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

/** Returns every printing of a card: the owned ones, then the others, each newest set first. */
export async function listPrintingSummaries(
  database: AppDatabase,
  oracleId: string,
): Promise<PrintingSummary[]> {
  const cards = await listPrintings(database, oracleId);
  const cardIds = cards.map((card) => card.id);
  const pricesByCardId = groupBy(
    await listCurrentPrices(database, cardIds),
    (price) => price.cardId,
  );
  const realEntries = (await listEntries(database, cardIds)).filter((entry) => !entry.isVirtual);
  const entriesByCardId = groupBy(realEntries, (entry) => entry.cardId);
  const summaries = cards.map((card) => ({
    card,
    prices: pricesByCardId.get(card.id) ?? [],
    quantity: sumQuantities(entriesByCardId.get(card.id) ?? []),
  }));
  return summaries.sort(
    (first, second) => Number(second.quantity > 0) - Number(first.quantity > 0),
  );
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
