import { openNodeConnection } from "@cardloft/catalog/node-sqlite";
import { createQueryBuilder } from "@cardloft/catalog/sqlite";
import { Migrator } from "kysely";

import { writeCatalogFile } from "../../test/test-database";
import { openAppDatabase } from "./app-database";
import { MIGRATIONS } from "./migrations";

async function listTableNames(filePath) {
  const connection = openNodeConnection(filePath);
  const tables = await connection.executeSql("select name from sqlite_schema", []);
  await connection.close();
  return tables.map((table) => table.name);
}

test("a failed migration leaves the user's database as it was", async () => {
  const catalogPath = await writeCatalogFile({ cards: [] });
  const userPath = `${catalogPath}.user`;
  const connection = openNodeConnection(userPath);
  await connection.executeSql("create table decks (conflict text)", []);

  await expect(openAppDatabase(connection, catalogPath)).rejects.toThrow("Migrating");

  const tableNames = await listTableNames(userPath);
  expect(tableNames).toContain("decks");
  expect(tableNames).not.toContain("drafts");
});

test("a database of an earlier version receives the remaining migrations", async () => {
  const catalogPath = await writeCatalogFile({ cards: [] });
  const userPath = `${catalogPath}.user`;
  const earlierDatabase = createQueryBuilder(openNodeConnection(userPath));
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: earlierDatabase, provider }).migrateTo("0001-drafts");
  await earlierDatabase.destroy();

  await (await openAppDatabase(openNodeConnection(userPath), catalogPath)).destroy();

  expect(await listTableNames(userPath)).toContain("decks");
});
