import AsyncStorage from "@react-native-async-storage/async-storage";
import NativeClipboard from "@react-native-clipboard/clipboard";
import { reloadAppAsync } from "expo";
import { randomUUID } from "expo-crypto";
import { Share } from "react-native";

import { createClock } from "../clock";
import type { Services } from "../services";
import { deviceHaptics } from "./haptics";
import { deviceImageCache } from "./image-cache";
import { deviceNetwork } from "./network";
import { createSecureRandom } from "./random";
import { openDeviceConnection } from "./sqlite";

/** Creates the services whose libraries run on every platform that an entry point targets. */
export function createPortableServices() {
  const clock = createClock(Date.now);
  return {
    clipboard: NativeClipboard,
    clock,
    haptics: deviceHaptics,
    imageCache: deviceImageCache,
    keyValueStorage: AsyncStorage,
    network: deviceNetwork,
    createId: randomUUID,
    now: clock.now,
    getMonotonicTime: () => performance.now(),
    random: createSecureRandom(),
    openConnection: openDeviceConnection,
    restartApp: () => reloadAppAsync(),
    shareMessage: async (message) => void (await Share.share({ message })),
  } satisfies Partial<Services>;
}
