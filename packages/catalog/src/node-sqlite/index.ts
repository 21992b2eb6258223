import { Database } from "node-sqlite3-wasm";

import type { SqlConnection } from "../sqlite";

/** Opens the SQLite file at `filePath` in Node, for the builder, benchmarks and tests. */
export function openNodeConnection(filePath = ":memory:"): SqlConnection {
  const database = new Database(filePath);
  return {
    executeSql: async (sql, parameters) => database.all(sql, parameters),
    close: async () => database.close(),
  };
}
