import type { Kysely } from "kysely";

import type { CatalogTables } from "../schema";

/**
 * A Kysely instance or transaction whose connection has the catalog tables. Kysely is invariant in
 * its table type, so `Kysely<CatalogTables>` would reject the app's database, which has more tables.
 */
export type CatalogDatabase = Pick<Kysely<CatalogTables>, "executeQuery" | "isTransaction">;

export function getCatalogTables(database: CatalogDatabase): Kysely<CatalogTables> {
  return database as Kysely<CatalogTables>;
}
