import { TextInput } from "react-native";

import type { PhoneServices } from "../../src/services/device/phone-services";
import { browserCamera } from "./camera";
import { createBrowserCatalogStorage } from "./catalog-storage";
import { browserFiles } from "./files";
import { browserSecureStorage } from "./secure-storage";
import { browserTextRecognizer } from "./text-recognizer";

// The bottom sheet's text input calls this method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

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
