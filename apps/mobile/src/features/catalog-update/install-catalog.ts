import { CATALOG_SCHEMA_VERSION } from "@cardloft/catalog/schema";
import { sql } from "kysely";

import type { ApiSchemas } from "../../api";
import { attachCatalog, type AppDatabase } from "../../database";
import type { CatalogDownload } from "../../services/catalog-storage";

export type CatalogRelease = ApiSchemas["CatalogRelease"];

/** `incompatible` is a newer catalog whose schema this version of the app cannot read. */
export function classifyRelease(release: CatalogRelease | null, installedBuiltAt: number) {
  if (!release || release.builtAt <= installedBuiltAt) {
    return "current";
  }
  if (release.schemaVersion === CATALOG_SCHEMA_VERSION) {
    return "available";
  }
  return release.schemaVersion > CATALOG_SCHEMA_VERSION ? "incompatible" : "current";
}

function readSchemaVersion(database: AppDatabase, path: string): Promise<number | undefined> {
  return database.connection().execute(async (connection) => {
    await sql`attach database ${path} as candidate`.execute(connection);
    try {
      const { rows } = await sql<{ schemaVersion: number }>`
        select schemaVersion from candidate.catalogInfo`.execute(connection);
      return rows[0]?.schemaVersion;
    } finally {
      await sql`detach database candidate`.execute(connection);
    }
  });
}

async function verifyDownload(database: AppDatabase, download: CatalogDownload, sha256: string) {
  if (download.sha256 !== sha256) {
    throw new Error(`Catalog download has sha256 ${download.sha256}; expected ${sha256}`);
  }
  const version = await readSchemaVersion(database, download.path);
  if (version !== CATALOG_SCHEMA_VERSION) {
    throw new Error(
      `Catalog download has schemaVersion ${version}; expected ${CATALOG_SCHEMA_VERSION}`,
    );
  }
}

/** Verifies `download` and swaps it in. A download that fails verification changes nothing. */
export async function installCatalog(
  database: AppDatabase,
  download: CatalogDownload,
  release: CatalogRelease,
): Promise<void> {
  try {
    await verifyDownload(database, download, release.sha256);
  } catch (error) {
    await download.discard();
    throw error;
  }
  const catalogPath = await download.install(release.builtAt);
  // Holding the connection keeps other queries from running between the two statements.
  await database.connection().execute(async (connection) => {
    await sql`detach database catalog`.execute(connection);
    await attachCatalog(connection, catalogPath);
  });
}
