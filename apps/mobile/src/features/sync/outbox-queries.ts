import { sql } from "kysely";

import type { ApiSchemas } from "../../api";
import type { AppDatabase } from "../../database";
import type { SyncedTableName } from "../../database/tables/sync";
import {
  BOOLEAN_COLUMNS,
  SYNCED_COLUMNS,
  SYNCED_TABLE_NAMES,
  type SyncedRow,
} from "./synced-tables";

const MAX_PUSH_ROW_COUNT = 2000;
/** The server accepts 4 MiB; the rest is margin for the envelope. */
const MAX_PUSH_BYTE_COUNT = 3 * 1024 * 1024;

const DECK_CARDS_PROPERTY = sql`'cards', (
  select json_group_array(json_object('cardId', cardId, 'zone', zone, 'count', count))
  from deckCards where deckId = record.id)`;

export interface OutboxCounts {
  pendingCount: number;
  /** Rows that the server refused and that are not pushed again until they are edited. */
  rejectedCount: number;
}

function buildJsonProperty(column: string) {
  const value = sql.ref(`record.${column}`);
  return BOOLEAN_COLUMNS.includes(column)
    ? sql`${sql.lit(column)}, json(iif(${value}, 'true', 'false'))`
    : sql`${sql.lit(column)}, ${value}`;
}

/** Returns the tables that have rows to push, in the order of `SYNCED_TABLE_NAMES`. */
export async function listPendingTableNames(database: AppDatabase): Promise<SyncedTableName[]> {
  const { rows } = await sql<{ name: SyncedTableName }>`
    select value as name from json_each(${JSON.stringify(SYNCED_TABLE_NAMES)})
    where exists (select 1 from syncOutbox where tableName = value and rejection is null)
    order by key`.execute(database);
  return rows.map(({ name }) => name);
}

/** Returns the next pending rows of `tableName` that fit in one push. */
export async function getPendingRows<Name extends SyncedTableName>(
  database: AppDatabase,
  tableName: Name,
) {
  const properties = SYNCED_COLUMNS[tableName].map(buildJsonProperty);
  if (tableName === "decks") {
    properties.push(DECK_CARDS_PROPERTY);
  }
  // `materialized` builds each row's JSON once, instead of once per result column.
  const { rows } = await sql<{ json: string; byteCount: number }>`
    with pending as materialized (
      select json_object(${sql.join(properties)}) as json
      from syncOutbox join ${sql.table(tableName)} as record on record.id = recordId
      where tableName = ${tableName} and rejection is null
      limit ${MAX_PUSH_ROW_COUNT})
    select json, octet_length(json) as byteCount from pending`.execute(database);

  const pendingRows: SyncedRow<Name>[] = [];
  let totalByteCount = 0;
  for (const { json, byteCount } of rows) {
    totalByteCount += byteCount;
    if (totalByteCount > MAX_PUSH_BYTE_COUNT && pendingRows.length > 0) {
      break;
    }
    pendingRows.push(JSON.parse(json) as SyncedRow<Name>);
  }
  return pendingRows;
}

/** Records the result of pushing `rows`. A row that was edited meanwhile stays pending. */
export async function acknowledgeRows(
  transaction: AppDatabase,
  tableName: SyncedTableName,
  push: { rows: SyncedRow[]; rejectedRows: ApiSchemas["RejectedRow"][] },
): Promise<void> {
  const codeByIndex = new Map(push.rejectedRows.map(({ index, code }) => [index, code]));
  const results = push.rows.map(({ id, updatedAt }, index) => [
    id,
    updatedAt,
    codeByIndex.get(index),
  ]);
  const withResults = sql`with pushed as materialized (
    select value ->> 0 as id, value ->> 1 as updatedAt, value ->> 2 as code
    from json_each(${JSON.stringify(results)}))`;

  await sql`${withResults} delete from syncOutbox
    where tableName = ${tableName}
      and (recordId, updatedAt) in (select id, updatedAt from pushed where code is null)`.execute(
    transaction,
  );
  await sql`${withResults} update syncOutbox set
      rejection = iif(syncOutbox.updatedAt = pushed.updatedAt, code, null),
      serverUpdatedAt = max(serverUpdatedAt, iif(code is null, pushed.updatedAt, 0))
    from pushed where tableName = ${tableName} and recordId = pushed.id`.execute(transaction);
}

/**
 * Dates the rows that were refused as `future_timestamp` at `now`, or just after the server's
 * version if that is later. The outbox trigger makes them pending again.
 */
export async function redateFutureRows(transaction: AppDatabase, now: number): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    await sql`update ${sql.table(tableName)} set updatedAt = max(${now}, serverUpdatedAt + 1)
      from syncOutbox
      where tableName = ${tableName} and recordId = id
        and rejection = 'future_timestamp'`.execute(transaction);
  }
}

/** Makes every refused row pending again. */
export async function clearRejections(database: AppDatabase): Promise<void> {
  await database.updateTable("syncOutbox").set({ rejection: null }).execute();
}

export async function getOutboxCounts(database: AppDatabase): Promise<OutboxCounts> {
  const { totalCount, rejectedCount } = await database
    .selectFrom("syncOutbox")
    .select([
      sql<number>`count(*)`.as("totalCount"),
      sql<number>`count(*) filter (where rejection <> 'future_timestamp')`.as("rejectedCount"),
    ])
    .executeTakeFirstOrThrow();
  return { pendingCount: totalCount - rejectedCount, rejectedCount };
}

/** Stops at the first pending row, unlike `getOutboxCounts`. */
export async function hasPendingRows(database: AppDatabase): Promise<boolean> {
  const pendingRow = await database
    .selectFrom("syncOutbox")
    .select("recordId")
    .where(sql<boolean>`rejection is null or rejection = 'future_timestamp'`)
    .limit(1)
    .executeTakeFirst();
  return pendingRow !== undefined;
}

export type RejectedRow = Awaited<ReturnType<typeof getRejectedRows>>[number];

/** Returns the card or deck name of up to `limit` refused rows, with the reason. */
export function getRejectedRows(database: AppDatabase, limit: number) {
  return database
    .selectFrom("syncOutbox")
    .leftJoin("collectionEntries", "collectionEntries.id", "recordId")
    .leftJoin("decks", "decks.id", "recordId")
    .select(({ fn }) => [
      "tableName",
      "recordId",
      "rejection",
      "cardId",
      fn.coalesce("cardName", "decks.name").as("name"),
    ])
    .where("rejection", "<>", "future_timestamp")
    .limit(limit)
    .execute();
}
