import { sql } from "kysely";

import type { ApiSchemas } from "../../api";
import type { AppDatabase } from "../../database";
import type { SyncedTableName } from "../../database/tables/sync";
import { SYNCED_COLUMNS, SYNCED_TABLE_NAMES, type SyncedRow } from "./synced-tables";

function selectIds(rows: SyncedRow[]) {
  return sql`(select value from json_each(${JSON.stringify(rows.map(({ id }) => id))}))`;
}

/**
 * Returns the `rows` that replace the local ones. A pending row that is at least as new stays,
 * since only the server breaks ties; the server's `updatedAt` is recorded for it.
 */
async function selectWinningRows(
  transaction: AppDatabase,
  tableName: SyncedTableName,
  rows: SyncedRow[],
): Promise<SyncedRow[]> {
  const updatedAtById = Object.fromEntries(rows.map(({ id, updatedAt }) => [id, updatedAt]));
  const { rows: keptRows } = await sql<{ recordId: string }>`
    with pulled as materialized (
      select key as id, value as pulledUpdatedAt from json_each(${JSON.stringify(updatedAtById)}))
    update syncOutbox set serverUpdatedAt = pulledUpdatedAt
    from pulled
    where tableName = ${tableName} and recordId = pulled.id and updatedAt >= pulledUpdatedAt
    returning recordId`.execute(transaction);
  const keptIds = new Set(keptRows.map(({ recordId }) => recordId));
  return rows.filter(({ id }) => !keptIds.has(id));
}

async function upsertRows(transaction: AppDatabase, tableName: SyncedTableName, rows: SyncedRow[]) {
  const columns = SYNCED_COLUMNS[tableName];
  // Arrays are less than half the size of objects, and need no key lookup.
  const tuples = rows.map((row: Record<string, unknown>) => columns.map((column) => row[column]));
  const values = columns.map((_column, index) => sql`value ->> ${sql.lit(index)}`);
  const assignments = [...columns.filter((column) => column !== "id"), "userId"].map(
    (column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`,
  );
  // Each row is parsed once, into JSONB, instead of once per column.
  // `where true` resolves SQLite's parsing ambiguity between a join's ON and an upsert's.
  await sql`with pulled as materialized (
      select jsonb(value) as value from json_each(${JSON.stringify(tuples)}))
    insert into ${sql.table(tableName)} (${sql.join(columns.map(sql.ref))}, userId)
    select ${sql.join(values)}, (select userId from syncOwner)
    from pulled where true
    on conflict (id) do update set ${sql.join(assignments)}`.execute(transaction);
  // The triggers have just recorded these rows as local changes.
  await sql`delete from syncOutbox
    where tableName = ${tableName} and recordId in ${selectIds(rows)}`.execute(transaction);
}

async function replaceDeckCards(
  transaction: AppDatabase,
  decks: SyncedRow<"decks">[],
): Promise<void> {
  const tuples = decks.flatMap(({ id, cards }) =>
    cards.map(({ cardId, zone, count }) => [id, cardId, zone, count]),
  );
  await sql`delete from deckCards where deckId in ${selectIds(decks)}`.execute(transaction);
  await sql`insert into deckCards (deckId, cardId, zone, count)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(${JSON.stringify(tuples)})`.execute(transaction);
}

/** Stores one pulled `page` with its cursor, and returns the number of rows written. */
export async function applyPage(transaction: AppDatabase, page: ApiSchemas["SyncPage"]) {
  let writtenRowCount = 0;
  for (const tableName of SYNCED_TABLE_NAMES.filter((name) => page[name].length > 0)) {
    const rows = await selectWinningRows(transaction, tableName, page[tableName]);
    await upsertRows(transaction, tableName, rows);
    if (tableName === "decks") {
      await replaceDeckCards(transaction, rows as SyncedRow<"decks">[]);
    }
    writtenRowCount += rows.length;
  }
  await transaction.updateTable("syncOwner").set({ cursor: page.cursor }).execute();
  return writtenRowCount;
}
