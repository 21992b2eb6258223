import type { Services } from "../services";
import { createDeviceCatalogStorage } from "./catalog-storage";
import { deviceFiles } from "./files";
import { deviceSecureStorage } from "./secure-storage";

/** The services that need iOS or Android. */
export type PhoneServices = Pick<Services, "catalogStorage" | "files" | "secureStorage">;

export function createPhoneServices(catalogAssetId: number): PhoneServices {
  return {
    catalogStorage: createDeviceCatalogStorage(catalogAssetId),
    files: deviceFiles,
    secureStorage: deviceSecureStorage,
  };
}
