import { sql } from "kysely";

import { getPrices, type ApiClient, type ApiSchemas } from "../../../api";
import type { AppDatabase } from "../../../database";
import type { KeyValueStorage } from "../../../services/key-value-storage";
import { refreshEntryIndex } from "../queries/entry-index";

const MAX_CARD_IDS_PER_REQUEST = 200;
const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;
/** Epoch milliseconds at which the last complete refresh ended. */
const LAST_REFRESHED_AT_KEY = "prices.lastRefreshedAt";
/** The last card id that an incomplete refresh saved. */
const CURSOR_KEY = "prices.cursor";

export interface PriceRefreshContext {
  database: AppDatabase;
  client: ApiClient;
  keyValueStorage: KeyValueStorage;
  now(): number;
}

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
 * Fetches the prices of the owned and deck cards whose ids sort after `afterCardId`. A failed request
 * rejects and leaves the remaining prices as they were.
 */
export async function refreshPrices(
  context: PriceRefreshContext,
  { afterCardId = "", onBatchSaved = () => {} } = {},
): Promise<void> {
  const { database, client, keyValueStorage, now } = context;
  let cursor = afterCardId;
  let cardIds = await getTrackedCardIds(database, cursor);
  while (cardIds.length > 0) {
    await savePrices(database, await getPrices(client, cardIds));
    onBatchSaved();
    // Indexing each batch keeps a later read from waiting for all of them.
    await refreshEntryIndex(database);
    cursor = cardIds.at(-1) ?? cursor;
    await keyValueStorage.setItem(CURSOR_KEY, cursor);
    cardIds = await getTrackedCardIds(database, cursor);
  }
  // With no cards the refresh stays due, so that the first ones get their prices on the same day.
  if (cursor !== "") {
    await keyValueStorage.setItem(LAST_REFRESHED_AT_KEY, String(now()));
    await keyValueStorage.removeItem(CURSOR_KEY);
  }
}

/** Returns the `afterCardId` of the refresh that is due or incomplete, or null when there is none. */
export async function getDueRefreshCursor({
  keyValueStorage,
  now,
}: PriceRefreshContext): Promise<string | null> {
  const lastRefreshedAt = Number(await keyValueStorage.getItem(LAST_REFRESHED_AT_KEY)) || 0;
  // The absolute value covers a clock that has been set back.
  const isDue = Math.abs(now() - lastRefreshedAt) >= REFRESH_INTERVAL_MS;
  return (await keyValueStorage.getItem(CURSOR_KEY)) ?? (isDue ? "" : null);
}

/** Makes a refresh of all cards due. */
export async function expireLastRefresh(keyValueStorage: KeyValueStorage): Promise<void> {
  await keyValueStorage.removeItem(LAST_REFRESHED_AT_KEY);
  await keyValueStorage.removeItem(CURSOR_KEY);
}
