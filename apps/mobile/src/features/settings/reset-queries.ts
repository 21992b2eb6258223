import { sql } from "kysely";

import type { AppDatabase } from "../../database";

/**
 * Drops every table of the user's database in one transaction, the migration history included.
 * The app must restart afterwards, so that the migrations create them again.
 */
export async function dropUserTables(database: AppDatabase): Promise<void> {
  const tableQuery = sql<{ name: string }>`
    select name from main.sqlite_schema where type = 'table' and name not glob 'sqlite_*'`;
  await database.transaction().execute(async (transaction) => {
    await sql`pragma defer_foreign_keys = on`.execute(transaction);
    for (const { name } of (await tableQuery.execute(transaction)).rows) {
      await sql`drop table main.${sql.table(name)}`.execute(transaction);
    }
  });
  // Dropped rows stay readable in free pages and in the write-ahead log until these statements.
  await sql`vacuum main`.execute(database);
  await sql`pragma main.wal_checkpoint(truncate)`.execute(database);
}
