import { sql } from "kysely";

import { createSignedInDevices } from "../../../test/sync-device";
import { dropUserTables } from "./reset-queries";

let database;

beforeEach(async () => {
  const [device] = (await createSignedInDevices([0])).devices;
  await device.saveEntry();
  await device.saveDeck({ cards: [{ cardId: "card-1" }] });
  ({ database } = device);
  await dropUserTables(database);
});

describe("dropUserTables", () => {
  it("leaves no table, index or trigger", async () => {
    const query = sql`select name from main.sqlite_schema where name not glob 'sqlite_*'`;
    expect((await query.execute(database)).rows).toEqual([]);
  });

  it("leaves no free page that holds dropped rows", async () => {
    const { rows } = await sql`pragma main.freelist_count`.execute(database);
    expect(rows).toEqual([{ freelist_count: 0 }]);
  });

  it("keeps the catalog", async () => {
    expect(await database.selectFrom("catalogInfo").selectAll().execute()).toHaveLength(1);
  });
});
