import { sql } from "kysely";

import { getPrices, type ApiClient, type ApiSchemas } from "../../api";
import type { AppDatabase } from "../../database";

const MAX_CARD_IDS_PER_REQUEST = 200;

async function getTrackedCardIds(database: AppDatabase): Promise<string[]> {
  const rows = await database
    .selectFrom("collectionEntries")
    .select("cardId")
    .where("deleted", "=", 0)
    .union(
      database
        .selectFrom("deckCards")
        .innerJoin("decks", "decks.id", "deckCards.deckId")
        .select("cardId")
        .where("decks.deleted", "=", 0),
    )
    .execute();
  return rows.map(({ cardId }) => cardId);
}

async function savePrices(database: AppDatabase, prices: ApiSchemas["CardPrice"][]): Promise<void> {
  await sql`insert into cardPrices (cardId, variant, priceCents, priceDate)
    select card.value ->> 'cardId', price.key, price.value, card.value ->> 'priceUpdatedAt'
    from json_each(${JSON.stringify(prices)}) as card,
      json_each(card.value, '$.priceCentsByVariant') as price
    where card.value ->> 'priceUpdatedAt' is not null
    on conflict do update set priceCents = excluded.priceCents, priceDate = excluded.priceDate
    where excluded.priceDate >= priceDate`.execute(database);
}

/**
 * Fetches the prices of all owned and deck cards, saving each batch as it arrives, and returns the
 * number of cards requested. A failed request rejects and leaves the remaining prices as they were.
 */
export async function refreshPrices(database: AppDatabase, client: ApiClient): Promise<number> {
  const cardIds = await getTrackedCardIds(database);
  for (let index = 0; index < cardIds.length; index += MAX_CARD_IDS_PER_REQUEST) {
    const batch = cardIds.slice(index, index + MAX_CARD_IDS_PER_REQUEST);
    await savePrices(database, await getPrices(client, batch));
  }
  return cardIds.length;
}
