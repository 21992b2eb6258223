import { randomUUID } from "node:crypto";

import { openNodeConnection } from "@cardloft/catalog/node-sqlite";
import { createSeededRandom } from "@cardloft/rules/random";

import { createFakeAds } from "../dev/stand-ins/ads";
import { createFakeBilling } from "../dev/stand-ins/billing";
import { createMemorySecureStorage } from "../dev/stand-ins/secure-storage";
import { createClock } from "../src/services/clock";
import type { KeyValueStorage } from "../src/services/key-value-storage";
import type { Services } from "../src/services/services";
import { writeCatalogFile, type CatalogContent } from "./test-database";

function createMemoryKeyValueStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
    clear: async () => valueByKey.clear(),
  };
}

/** Creates the services of one offline device. Rendering twice with them simulates a restart. */
export function createTestServices(catalog: CatalogContent = { cards: [] }) {
  const clock = createClock(() => Date.now());
  const secureStorage = createMemorySecureStorage();
  const connection = openNodeConnection();
  return {
    apiUrl: null,
    ads: createFakeAds(),
    billing: createFakeBilling(secureStorage, clock.now),
    camera: {
      getPermission: jest.fn(async () => "denied"),
      requestPermission: jest.fn(async () => "denied"),
      openSettings: jest.fn(async () => {}),
      cropPhoto: jest.fn(async () => "file:///crop.jpg"),
      deletePhoto: jest.fn(),
    },
    catalogStorage: {
      prepareCatalogFile: () => writeCatalogFile(catalog),
      downloadCatalog: jest.fn(),
    },
    clipboard: { getString: jest.fn(async () => ""), setString: jest.fn() },
    clock,
    crashReporter: { reportUnhandledError: jest.fn() },
    files: { shareTextFile: jest.fn(async () => {}), pickTextFile: jest.fn(async () => null) },
    haptics: { play: jest.fn() },
    imageCache: { clear: jest.fn(async () => {}) },
    keyValueStorage: createMemoryKeyValueStorage(),
    network: { isOnline: async () => false, subscribe: () => () => {} },
    secureStorage,
    textRecognizer: { recognizeLines: jest.fn(async () => []) },
    createId: randomUUID,
    now: clock.now,
    getMonotonicTime: () => performance.now(),
    random: createSeededRandom(1),
    async openConnection() {
      const attachments = await connection.executeSql("pragma database_list", []);
      if (attachments.some(({ name }) => name === "catalog")) {
        await connection.executeSql("detach database catalog", []);
      }
      return connection;
    },
    restartApp: jest.fn(async () => {}),
    shareMessage: jest.fn(async () => {}),
  } satisfies Services;
}
