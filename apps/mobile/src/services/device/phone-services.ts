import type { Services } from "../services";
import { deviceCamera } from "./camera";
import { createDeviceCatalogStorage } from "./catalog-storage";
import { deviceFiles } from "./files";
import { deviceSecureStorage } from "./secure-storage";
import { deviceTextRecognizer } from "./text-recognizer";

/** The services that need iOS or Android. */
export type PhoneServices = Pick<
  Services,
  "camera" | "catalogStorage" | "files" | "secureStorage" | "textRecognizer"
>;

export function createPhoneServices(catalogAssetId: number): PhoneServices {
  return {
    camera: deviceCamera,
    catalogStorage: createDeviceCatalogStorage(catalogAssetId),
    files: deviceFiles,
    secureStorage: deviceSecureStorage,
    textRecognizer: deviceTextRecognizer,
  };
}
