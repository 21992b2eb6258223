import type { SqlConnection } from "@cardloft/catalog/sqlite";
import type { RandomSource } from "@cardloft/rules/random";
import type { AxiosAdapter } from "axios";

import type { OpenSocket } from "../api/draft-socket";
import type { Ads } from "./ads";
import type { Billing } from "./billing";
import type { Camera } from "./camera";
import type { CatalogStorage } from "./catalog-storage";
import type { Clipboard } from "./clipboard";
import type { Clock } from "./clock";
import type { CrashReporter } from "./crash-reporter";
import type { Files } from "./files";
import type { Haptics } from "./haptics";
import type { ImageCache } from "./image-cache";
import type { KeyValueStorage } from "./key-value-storage";
import type { Network } from "./network";
import type { SecureStorage } from "./secure-storage";
import type { TextRecognizer } from "./text-recognizer";

/** Everything that the app needs from outside itself. Each entry point builds its own. */
export interface Services {
  /** The server's base URL, without a trailing slash. Null makes the app offline only. */
  apiUrl: string | null;
  /** Replaces the HTTP transport, so that tests can answer from the in-memory server. */
  apiAdapter?: AxiosAdapter;
  /** Replaces the WebSocket transport of online drafts, for the same purpose. */
  draftSocketAdapter?: OpenSocket;
  ads: Ads;
  billing: Billing;
  camera: Camera;
  catalogStorage: CatalogStorage;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter;
  files: Files;
  haptics: Haptics;
  imageCache: ImageCache;
  keyValueStorage: KeyValueStorage;
  network: Network;
  secureStorage: SecureStorage;
  textRecognizer: TextRecognizer;
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns `clock.now()`. */
  now: () => number;
  /** Returns milliseconds from an arbitrary origin, unaffected by the device's date and time. */
  getMonotonicTime: () => number;
  /** Cryptographically secure on a device. */
  random: RandomSource;
  /** Opens the user's database. */
  openConnection: () => Promise<SqlConnection>;
  /** Reloads the JavaScript bundle, which discards all in-memory state. */
  restartApp: () => Promise<void>;
  /** Opens the system share sheet with `message`. */
  shareMessage: (message: string) => Promise<void>;
}
