import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
} from "expo-sqlite";

import type { CatalogStorage } from "../../src/services/catalog-storage";
import { computeSha256 } from "../../src/services/device/sha256";

const DATABASE_NAME = "catalog.db";
const DOWNLOAD_NAME = "catalog-download.db";

async function writeDatabase(databaseName: string, bytes: Uint8Array): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openDatabaseAsync(databaseName);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  await destDatabase.closeAsync();
}

/**
 * Imports the catalog into the browser's SQLite file system on every start, so a downloaded update
 * lasts until the page reloads.
 */
export function createBrowserCatalogStorage(assetId: number): CatalogStorage {
  return {
    async prepareCatalogFile() {
      await importDatabaseFromAssetAsync(DATABASE_NAME, { assetId, forceOverwrite: true });
      return `${defaultDatabaseDirectory}/${DATABASE_NAME}`;
    },
    async downloadCatalog({ url, onProgress, signal }) {
      const bytes = new Uint8Array(await (await fetch(url, { signal })).arrayBuffer());
      onProgress(bytes.length);
      const sha256 = await computeSha256(bytes);
      await writeDatabase(DOWNLOAD_NAME, bytes);
      const path = `${defaultDatabaseDirectory}/${DOWNLOAD_NAME}`;
      return {
        path,
        sha256,
        install: async () => path,
        discard: () => deleteDatabaseAsync(DOWNLOAD_NAME),
      };
    },
  };
}
