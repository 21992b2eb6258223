import type { PhoneServices } from "../../src/services/device/phone-services";
import { applyBrowserPatches } from "./browser-patches";
import { browserCamera } from "./camera";
import { createBrowserCatalogStorage } from "./catalog-storage";
import { browserFiles } from "./files";
import { browserSecureStorage } from "./secure-storage";
import { browserTextRecognizer } from "./text-recognizer";

applyBrowserPatches();

/** Creates the browser preview's replacements for the services that need a phone. */
export function createBrowserStandIns(catalogAssetId: number): PhoneServices {
  return {
    camera: browserCamera,
    catalogStorage: createBrowserCatalogStorage(catalogAssetId),
    files: browserFiles,
    secureStorage: browserSecureStorage,
    textRecognizer: browserTextRecognizer,
  };
}
