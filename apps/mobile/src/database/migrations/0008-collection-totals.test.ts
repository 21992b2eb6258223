import { openNodeConnection } from "@cardloft/catalog/node-sqlite";
import { createQueryBuilder } from "@cardloft/catalog/sqlite";
import { Migrator } from "kysely";

import { BEAR, CARDS, MAGIC_FILTERS, NOW } from "../../../test/collection-fixture";
import { buildEntry } from "../../../test/sync-device";
import { writeCatalogFile } from "../../../test/test-database";
import { getValueSummary } from "../../features/collection/queries/value-queries";
import { openAppDatabase } from "../app-database";
import { MIGRATIONS } from ".";

test("entries that were indexed before the migration are in the totals", async () => {
  const connection = openNodeConnection();
  const oldDatabase = createQueryBuilder(connection);
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: oldDatabase, provider }).migrateTo("0007-sync");
  await oldDatabase
    .insertInto("collectionEntries")
    .values(buildEntry({ cardId: BEAR.id, quantity: 3 }))
    .execute();
  for (const statement of [
    `insert into indexedEntries
      (game, oracleKey, cardId, variant, virtual, proxy, quantity, condition, binder, addedAt, entryId)
      select game, 1, cardId, variant, virtual, proxy, quantity, condition, binder, addedAt, id
      from collectionEntries`,
    "delete from staleCards",
    "update indexedCatalog set contentVersion = 'test'",
  ]) {
    await connection.executeSql(statement, []);
  }

  const database = await openAppDatabase(connection, await writeCatalogFile({ cards: CARDS }));

  expect(await getValueSummary(database, MAGIC_FILTERS, NOW)).toMatchObject({
    quantity: 3,
    valueCents: 600,
  });
});
