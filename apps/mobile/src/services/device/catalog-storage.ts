import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import type { CatalogStorage } from "../catalog-storage";
import { computeSha256 } from "./sha256";

const UPDATE_PREFIX = "update-";

/** Replaces the contents of the directory of `catalogFile` with a copy of `asset`. */
async function installAsset(asset: Asset, catalogFile: File): Promise<void> {
  const directory = catalogFile.parentDirectory;
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) {
    throw new Error(`Catalog asset "${asset.name}" has no localUri after downloadAsync`);
  }
  // The rename is atomic, so an interrupted copy never passes for a catalog.
  const temporaryFile = new File(directory, "install.tmp");
  await new File(localUri).copy(temporaryFile);
  await temporaryFile.move(catalogFile);
}

function getSqlitePath(file: File): string {
  return decodeURIComponent(file.uri.replace("file://", ""));
}

/** Returns the newest downloaded catalog in `directory`, and deletes the older ones. */
function pruneUpdates(directory: Directory): File | undefined {
  const updateNames = directory
    .list()
    .map(({ name }) => name)
    .filter((name) => name.startsWith(UPDATE_PREFIX))
    .sort();
  const [newestFile, ...olderFiles] = updateNames
    .reverse()
    .map((name) => new File(directory, name));
  olderFiles.forEach((file) => file.delete());
  return newestFile;
}

/**
 * Names the bundled file after the asset's hash, so a release with a new catalog installs it and
 * drops the downloaded ones, whose schema may be older.
 */
export function createDeviceCatalogStorage(catalogAssetId: number): CatalogStorage {
  const asset = Asset.fromModule(catalogAssetId);
  const directory = new Directory(Paths.document, "catalog");
  const bundledFile = new File(directory, `${asset.hash}.db`);
  return {
    async prepareCatalogFile() {
      if (!bundledFile.exists) {
        await installAsset(asset, bundledFile);
      }
      return getSqlitePath(pruneUpdates(directory) ?? bundledFile);
    },
    async downloadCatalog({ url, onProgress, signal }) {
      const file = await File.downloadFileAsync(url, new File(directory, "download.tmp"), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return {
        path: getSqlitePath(file),
        sha256: await computeSha256(await file.bytes()),
        async install(builtAt) {
          const updateFile = new File(directory, `${UPDATE_PREFIX}${builtAt}.db`);
          await file.move(updateFile);
          return getSqlitePath(updateFile);
        },
        discard: async () => file.delete(),
      };
    },
  };
}
