import { sql, type RawBuilder } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import { buildCurrentPrice, selectPricedPrintings } from "./price-queries";
import { runExclusively, runInTransaction } from "./transaction";

/** Greater than every `oracleKey` of a catalog, so that unavailable cards sort last by name. */
export const UNAVAILABLE_ORACLE_KEY = 2 ** 31 - 1;

const price = buildCurrentPrice(sql`entry.variant`);

const INDEX_STATUS_QUERY = sql<{ isCatalogChanged: 0 | 1; hasStaleCards: 0 | 1 }>`
  select catalogInfo.contentVersion <> indexedCatalog.contentVersion as isCatalogChanged,
    exists (select 1 from staleCards) as hasStaleCards
  from catalogInfo, indexedCatalog`;

const CATALOG_CHANGE_STATEMENTS = [
  sql`insert or ignore into staleCards
    select cardId from indexedEntries union all select defaultPrintingId from oracleCards`,
  sql`delete from valueTotals`,
  sql`delete from setTotals`,
  sql`delete from indexedEntries`,
  sql`delete from indexedCards`,
  sql`update indexedCatalog set contentVersion = (select contentVersion from catalogInfo)`,
];

const STALE_CARD_STATEMENTS = [
  sql`delete from indexedEntries where cardId in (select cardId from staleCards)`,
  sql`insert into indexedEntries (game, oracleKey, cardId, variant, entryId, virtual, proxy, quantity,
      condition, binder, addedAt, setId, collectorIndex, rarity, priceCents, priceDate)
    select game, coalesce(oracleKey, ${UNAVAILABLE_ORACLE_KEY}), entry.cardId, entry.variant, entry.id,
      virtual, proxy, quantity, condition, binder, addedAt, setId, collectorIndex, rarity,
      ${price.cents}, ${price.date}
    from staleCards
      cross join collectionEntries as entry on entry.cardId = staleCards.cardId
      left join printings on printings.id = entry.cardId
      ${price.join}
    where deleted = 0`,
  sql`insert or replace into indexedCards ${selectPricedPrintings(
    sql`printings.id in (select cardId from staleCards) and printings.id = defaultPrintingId`,
  )}`,
  sql`delete from valueTotals where quantity = 0`,
  sql`delete from staleCards`,
];

/** Rebuilds the indexed rows and totals of the stale cards, or of all cards after a catalog change. */
export function refreshEntryIndex(database: AppDatabase): Promise<void> {
  return runExclusively(database, async (connection) => {
    const [status] = (await INDEX_STATUS_QUERY.execute(connection)).rows;
    if (!status?.isCatalogChanged && !status?.hasStaleCards) {
      return;
    }
    const statements = status.isCatalogChanged
      ? [...CATALOG_CHANGE_STATEMENTS, ...STALE_CARD_STATEMENTS]
      : STALE_CARD_STATEMENTS;
    await runInTransaction(connection, async (transaction) => {
      for (const statement of statements) {
        await statement.execute(transaction);
      }
    });
  });
}

/** Refreshes the entry index, then returns the rows of `query`, with no write in between. */
export function queryEntryIndex<Row>(
  database: AppDatabase,
  query: RawBuilder<Row>,
): Promise<Row[]> {
  return runExclusively(database, async (connection) => {
    await refreshEntryIndex(connection);
    return (await query.execute(connection)).rows;
  });
}

/** `queryEntryIndex` for an aggregate query, which has exactly one row. */
export async function queryEntryIndexRow<Row>(
  database: AppDatabase,
  query: RawBuilder<Row>,
): Promise<Row> {
  const [row] = await queryEntryIndex(database, query);
  if (!row) {
    throw new Error("The aggregate query returned no row");
  }
  return row;
}
