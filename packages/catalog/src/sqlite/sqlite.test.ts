import { openNodeConnection } from "../node-sqlite";
import { createQueryBuilder } from ".";

async function createDatabase() {
  const database = createQueryBuilder(openNodeConnection());
  await database.schema.createTable("items").addColumn("name", "text").execute();
  return database;
}

function insertItem(database, name) {
  return database.insertInto("items").values({ name }).execute();
}

test("a failed transaction does not roll back an overlapping one", async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    database.transaction().execute(async (transaction) => {
      await insertItem(transaction, "rolled back");
      throw new Error("aborted");
    }),
    database.transaction().execute((transaction) => insertItem(transaction, "committed")),
  ]);

  expect(await database.selectFrom("items").selectAll().execute()).toEqual([{ name: "committed" }]);
});

test("a failed query releases the connection", async () => {
  const database = await createDatabase();

  await expect(database.selectFrom("missing").selectAll().execute()).rejects.toThrow("missing");

  expect(await database.selectFrom("items").selectAll().execute()).toEqual([]);
});
