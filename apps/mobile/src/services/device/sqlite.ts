import type { SqlConnection } from "@cardloft/catalog/sqlite";
import { openDatabaseAsync } from "expo-sqlite";

export async function openDeviceConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("cardloft.db", { useNewConnection: true });
  return {
    executeSql: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
