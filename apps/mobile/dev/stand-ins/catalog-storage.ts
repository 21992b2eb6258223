import { defaultDatabaseDirectory, importDatabaseFromAssetAsync } from "expo-sqlite";

import type { CatalogStorage } from "../../src/services/catalog-storage";

const DATABASE_NAME = "catalog.db";

/** Imports the catalog into the browser's SQLite file system on every start. */
export function createBrowserCatalogStorage(assetId: number): CatalogStorage {
  return {
    async prepareCatalogFile() {
      await importDatabaseFromAssetAsync(DATABASE_NAME, { assetId, forceOverwrite: true });
      return `${defaultDatabaseDirectory}/${DATABASE_NAME}`;
    },
  };
}
