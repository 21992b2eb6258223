import { createCachingConnection, STATEMENT_CACHE_SIZE } from "./caching-connection";

/** Each statement returns its parameters as one row, and fails when it has none. */
function createConnection() {
  const preparedSql = [];
  const finalizedSql = [];
  const connection = createCachingConnection({
    getAllAsync: async () => [],
    async prepareAsync(sql) {
      preparedSql.push(sql);
      return {
        async executeAsync(parameters) {
          if (parameters.length === 0) {
            throw new Error("missing parameter");
          }
          return { getAllAsync: async () => [parameters] };
        },
        finalizeAsync: async () => void finalizedSql.push(sql),
      };
    },
  });
  return { connection, preparedSql, finalizedSql };
}

test("a repeated query is prepared once and runs with its new parameters", async () => {
  const { connection, preparedSql } = createConnection();
  await connection.executeSql("select ?", [1]);

  expect(await connection.executeSql("select ?", [2])).toEqual([[2]]);
  expect(preparedSql).toEqual(["select ?"]);
});

test("a full cache finalises its least recently used statement", async () => {
  const { connection, finalizedSql } = createConnection();
  for (let index = 0; index < STATEMENT_CACHE_SIZE; index += 1) {
    await connection.executeSql(`select ${index}, ?`, [1]);
  }
  await connection.executeSql("select 0, ?", [1]);

  await connection.executeSql("select 'new', ?", [1]);

  expect(finalizedSql).toEqual(["select 1, ?"]);
});

test("a failed statement is finalised and prepared again for its next run", async () => {
  const { connection, preparedSql, finalizedSql } = createConnection();
  await expect(connection.executeSql("select ?", [])).rejects.toThrow("missing parameter");

  await connection.executeSql("select ?", [1]);

  expect(finalizedSql).toEqual(["select ?"]);
  expect(preparedSql).toEqual(["select ?", "select ?"]);
});

test("a pragma is never kept prepared", async () => {
  const { connection, preparedSql } = createConnection();

  await connection.executeSql("pragma foreign_keys = on", []);

  expect(preparedSql).toEqual([]);
});
