import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import type { Kysely } from "kysely";
import { Database } from "node-sqlite3-wasm";

import { CATALOG_CACHE_SIZE, type CatalogTables } from "../schema";
import { createQueryBuilder, type SqlConnection } from "../sqlite";

/** Opens the SQLite file at `filePath` in Node, for the builder, benchmarks and tests. */
export function openNodeConnection(filePath = ":memory:"): SqlConnection {
  const database = new Database(filePath);
  return {
    executeSql: async (sql, parameters) => database.all(sql, parameters),
    close: async () => database.close(),
  };
}

/**
 * Opens `mainFilePath` with a private copy of `catalogFilePath` attached as `catalog`, as on a
 * device. node-sqlite3-wasm locks a file by creating a directory beside it, even for reading, so
 * the original could be neither read-only nor shared between processes. `close` deletes the copy.
 */
export async function openConnectionWithCatalog(
  catalogFilePath: string,
  mainFilePath?: string,
): Promise<SqlConnection> {
  const directory = mkdtempSync(path.join(os.tmpdir(), "cardloft-catalog-"));
  const copyPath = path.join(directory, "catalog.db");
  copyFileSync(catalogFilePath, copyPath);
  const connection = openNodeConnection(mainFilePath);
  await connection.executeSql("attach database ? as catalog", [copyPath]);
  await connection.executeSql(`pragma catalog.cache_size = ${CATALOG_CACHE_SIZE}`, []);
  return {
    executeSql: connection.executeSql,
    close: async () => {
      await connection.close();
      rmSync(directory, { recursive: true });
    },
  };
}

/** Opens a catalog file for queries. Call `destroy` on the result when done. */
export async function openCatalogFile(catalogFilePath: string): Promise<Kysely<CatalogTables>> {
  return createQueryBuilder(await openConnectionWithCatalog(catalogFilePath));
}
