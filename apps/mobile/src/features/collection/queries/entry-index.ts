import { sql, type RawBuilder } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import { buildCurrentPrice, selectPricedPrintings } from "./price-queries";
import { runInTransaction } from "./transaction";

/** Greater than every `oracleKey` of a catalog, so that unavailable cards sort last by name. */
export const UNAVAILABLE_ORACLE_KEY = 2 ** 31 - 1;

const isCatalogChanged = sql`
  (select contentVersion from catalogInfo) <> (select contentVersion from indexedCatalog)`;
const price = buildCurrentPrice(sql`entry.variant`);

const REFRESH_STATEMENTS = [
  sql`insert or ignore into staleCards
    select cardId from indexedEntries where ${isCatalogChanged}
    union select defaultPrintingId from oracleCards where ${isCatalogChanged}`,
  sql`delete from indexedCards where ${isCatalogChanged}`,
  sql`update indexedCatalog set contentVersion = (select contentVersion from catalogInfo)`,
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
  sql`delete from staleCards`,
];

/** Brings `indexedEntries` and `indexedCards` up to date with the entries, the prices and the catalog. */
export async function refreshEntryIndex(database: AppDatabase): Promise<void> {
  const { rows } =
    await sql`select 1 where ${isCatalogChanged} or exists (select 1 from staleCards)`.execute(
      database,
    );
  if (rows.length > 0) {
    await runInTransaction(database, async (transaction) => {
      for (const statement of REFRESH_STATEMENTS) {
        await statement.execute(transaction);
      }
    });
  }
}

/** Refreshes the indexed rows, then returns the rows of `query`, which reads them. */
export async function queryEntryIndex<Row>(
  database: AppDatabase,
  query: RawBuilder<Row>,
): Promise<Row[]> {
  await refreshEntryIndex(database);
  return (await query.execute(database)).rows;
}
