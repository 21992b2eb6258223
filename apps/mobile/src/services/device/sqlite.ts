import type { SqlConnection } from "@cardloft/catalog/sqlite";
import { openDatabaseAsync } from "expo-sqlite";

import { createCachingConnection } from "./caching-connection";

export async function openDeviceConnection(): Promise<SqlConnection> {
  return createCachingConnection(
    await openDatabaseAsync("cardloft.db", { useNewConnection: true }),
  );
}
