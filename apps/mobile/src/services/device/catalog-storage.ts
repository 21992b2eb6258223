import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import type { CatalogStorage } from "../catalog-storage";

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

/** Names the catalog file after the asset's hash, so a release with a new catalog installs it. */
export function createDeviceCatalogStorage(catalogAssetId: number): CatalogStorage {
  const asset = Asset.fromModule(catalogAssetId);
  const catalogFile = new File(new Directory(Paths.document, "catalog"), `${asset.hash}.db`);
  return {
    async prepareCatalogFile() {
      if (!catalogFile.exists) {
        await installAsset(asset, catalogFile);
      }
      return decodeURIComponent(catalogFile.uri.replace("file://", ""));
    },
  };
}
