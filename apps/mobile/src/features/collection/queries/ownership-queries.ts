import { listPrintings, selectJsonValues } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import type { Card } from "@cardloft/rules/cards";
import { sumQuantities } from "@cardloft/rules/collection";
import { sumCounts, type CardCount } from "@cardloft/rules/deck";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import type { CardPriceRow } from "../../../database/tables/collection";
import { queryEntryIndex } from "./entry-index";
import { listEntries } from "./entry-queries";
import { matchVirtual, type VirtualFilter } from "./filters";
import { getLowestPrices, listCurrentPrices } from "./price-queries";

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

export interface NotOwnedCard extends CardCount {
  /** The price of one copy of the cheapest variant of `card`. */
  priceCents: number | null;
}

/** Returns the copies of `requiredCards` that the collection lacks, costliest first. Any printing counts. */
export async function listNotOwnedCards(
  database: AppDatabase,
  requiredCards: readonly CardCount[],
): Promise<NotOwnedCard[]> {
  const requiredByOracleId = groupBy(requiredCards, ({ card }) => card.oracleId);
  const ownedQuantities = await getOwnedQuantities(database, [...requiredByOracleId.keys()]);
  const priceByCardId = await getLowestPrices(
    database,
    requiredCards.map(({ card }) => card.id),
  );
  const getCost = ({ count, priceCents }: NotOwnedCard) => count * (priceCents ?? 0);

  return [...requiredByOracleId.values()]
    .map((group) => {
      const [{ card }] = group;
      return {
        card,
        count: sumCounts(group) - (ownedQuantities.get(card.oracleId) ?? 0),
        priceCents: priceByCardId.get(card.id) ?? null,
      };
    })
    .filter(({ count }) => count > 0)
    .sort((first, second) => getCost(second) - getCost(first));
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
