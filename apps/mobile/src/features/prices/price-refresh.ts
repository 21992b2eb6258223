import { sql } from "kysely";

import { getPrices, type ApiClient, type ApiSchemas } from "../../api";
import type { AppDatabase } from "../../database";

const MAX_CARD_IDS_PER_REQUEST = 200;

/** Returns one request's worth of owned and deck card ids that sort after `afterCardId`. */
async function getTrackedCardIds(database: AppDatabase, afterCardId: string): Promise<string[]> {
  const rows = await database
    .selectFrom("collectionEntries")
    .select("cardId")
    .where("cardId", ">", afterCardId)
    .where("deleted", "=", 0)
    .union(
      database
        .selectFrom("deckCards")
        .innerJoin("decks", "decks.id", "deckCards.deckId")
        .select("cardId")
        .where("cardId", ">", afterCardId)
        .where("decks.deleted", "=", 0),
    )
    .orderBy("cardId")
    .limit(MAX_CARD_IDS_PER_REQUEST)
    .execute();
  return rows.map(({ cardId }) => cardId);
}

/** Skips unchanged prices, because each write makes the collection index its card again. */
async function savePrices(database: AppDatabase, prices: ApiSchemas["CardPrice"][]): Promise<void> {
  await sql`insert into cardPrices (cardId, variant, priceCents, priceDate)
    select card.value ->> 'cardId', price.key, price.value, card.value ->> 'priceUpdatedAt'
    from json_each(${JSON.stringify(prices)}) as card,
      json_each(card.value, '$.priceCentsByVariant') as price
    where card.value ->> 'priceUpdatedAt' is not null
    on conflict do update set priceCents = excluded.priceCents, priceDate = excluded.priceDate
    where excluded.priceDate > priceDate
      or (excluded.priceDate = priceDate and excluded.priceCents <> priceCents)`.execute(database);
}

/**
 * Fetches the prices of all owned and deck cards, and calls `onBatchSaved` after storing each batch.
 * A failed request rejects and leaves the remaining prices as they were.
 */
export async function refreshPrices(
  database: AppDatabase,
  client: ApiClient,
  onBatchSaved?: () => void,
): Promise<void> {
  let lastCardId: string | undefined = "";
  while (lastCardId !== undefined) {
    const cardIds = await getTrackedCardIds(database, lastCardId);
    if (cardIds.length > 0) {
      await savePrices(database, await getPrices(client, cardIds));
      onBatchSaved?.();
    }
    lastCardId = cardIds.at(-1);
  }
}
