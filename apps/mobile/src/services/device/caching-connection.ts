import type { SqlConnection } from "@cardloft/catalog/sqlite";
import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

export const STATEMENT_CACHE_SIZE = 200;
/** Other statements run rarely, and some pragmas take effect only while they are prepared. */
const REUSABLE_STATEMENT_PATTERN = /^\s*(select|with|insert|update|delete|begin|commit)\b/i;

/**
 * Wraps `database` and keeps the most recently used statements prepared, which saves a compilation
 * and two native calls for each query. The caller runs one statement at a time.
 */
export function createCachingConnection(database: SQLiteDatabase): SqlConnection {
  /** In order of last use. */
  const statementBySql = new Map<string, SQLiteStatement>();

  async function evictOldestStatement(): Promise<void> {
    const [oldestEntry] = statementBySql;
    if (oldestEntry && statementBySql.size >= STATEMENT_CACHE_SIZE) {
      statementBySql.delete(oldestEntry[0]);
      await oldestEntry[1].finalizeAsync();
    }
  }

  return {
    async executeSql(sql, parameters) {
      if (!REUSABLE_STATEMENT_PATTERN.test(sql)) {
        return database.getAllAsync(sql, parameters);
      }
      const cachedStatement = statementBySql.get(sql);
      statementBySql.delete(sql);
      await evictOldestStatement();
      const statement = cachedStatement ?? (await database.prepareAsync(sql));
      try {
        const rows = await (await statement.executeAsync(parameters)).getAllAsync();
        statementBySql.set(sql, statement);
        return rows;
      } catch (error) {
        // A failed statement can hold a lock until it is finalised.
        await statement.finalizeAsync();
        throw error;
      }
    },
    // This also finalises the cached statements.
    close: () => database.closeAsync(),
  };
}
