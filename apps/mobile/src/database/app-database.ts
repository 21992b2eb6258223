import { CATALOG_CACHE_SIZE, type CatalogTables } from "@cardloft/catalog/schema";
import { createQueryBuilder, type SqlConnection } from "@cardloft/catalog/sqlite";
import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Kysely } from "kysely";

import { MIGRATIONS } from "./migrations";
import type { UserTables } from "./tables";

/** The user's database with the catalog attached, or a transaction on it. */
export type AppDatabase = Kysely<CatalogTables & UserTables>;

/** Value for `pragma cache_size`, in negated KiB, that holds a large collection's indexes. */
const USER_CACHE_SIZE = -16_384;

/** Lets start-up skip the `Migrator`, which reads the schema of every table twice. */
async function isSchemaCurrent(database: AppDatabase): Promise<boolean> {
  const migrationTable = sql.table(DEFAULT_MIGRATION_TABLE);
  const tables = await sql`pragma table_list(${migrationTable})`.execute(database);
  if (tables.rows.length === 0) {
    return false;
  }
  const { rows } = await sql<{
    name: string;
  }>`select max(name) as name from ${migrationTable}`.execute(database);
  return rows[0]?.name === Object.keys(MIGRATIONS).at(-1);
}

async function applyMigrations(database: AppDatabase): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error("Migrating the user database failed", { cause: error });
  }
}

export async function attachCatalog(database: AppDatabase, catalogPath: string): Promise<void> {
  await sql`attach database ${catalogPath} as catalog`.execute(database);
  await sql`pragma catalog.cache_size = ${sql.lit(CATALOG_CACHE_SIZE)}`.execute(database);
}

/**
 * Migrates the user's database on `connection` and attaches the catalog at `catalogPath`.
 * On failure it closes `connection` and leaves the data as it was.
 */
export async function openAppDatabase(
  connection: SqlConnection,
  catalogPath: string,
): Promise<AppDatabase> {
  const database: AppDatabase = createQueryBuilder(connection);
  try {
    await sql`pragma main.journal_mode = wal`.execute(database);
    await sql`pragma main.cache_size = ${sql.lit(USER_CACHE_SIZE)}`.execute(database);
    await sql`pragma foreign_keys = on`.execute(database);
    if (!(await isSchemaCurrent(database))) {
      await applyMigrations(database);
    }
    await attachCatalog(database, catalogPath);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
