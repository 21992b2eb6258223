import { Asset } from "expo-asset";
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
const IMPORTED_HASH_KEY = "dev.importedCatalogHash";

async function writeDatabase(databaseName: string, bytes: Uint8Array): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openDatabaseAsync(databaseName);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  await destDatabase.closeAsync();
}

async function fetchBytes(url: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(url, { signal })).arrayBuffer());
}

/**
 * Keeps the bundled catalog in the browser's SQLite file system, and imports it again when its
 * content changes. A downloaded update lasts until the page reloads.
 */
export function createBrowserCatalogStorage(assetId: number): CatalogStorage {
  return {
    async prepareCatalogFile() {
      const hash = await computeSha256(await fetchBytes(Asset.fromModule(assetId).uri));
      const forceOverwrite = hash !== localStorage.getItem(IMPORTED_HASH_KEY);
      await importDatabaseFromAssetAsync(DATABASE_NAME, { assetId, forceOverwrite });
      localStorage.setItem(IMPORTED_HASH_KEY, hash);
      return `${defaultDatabaseDirectory}/${DATABASE_NAME}`;
    },
    async downloadCatalog({ url, onProgress, signal }) {
      const bytes = await fetchBytes(url, signal);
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
