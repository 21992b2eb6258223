import { sql, type Migration } from "kysely";

const SYNCED_TABLE_NAMES = ["collectionEntries", "decks", "unlocks"];

const CREATE_TABLES = [
  `create table syncOwner (
    userId text primary key not null,
    email text not null,
    cursor text,
    lastSyncedAt integer,
    clockOffsetMs integer not null
  )`,
  `create table syncOutbox (
    tableName text not null,
    recordId text not null,
    updatedAt integer not null,
    serverUpdatedAt integer not null,
    rejection text,
    primary key (tableName, recordId)
  ) without rowid`,
];

/** Without an owner nothing is recorded: the first sign-in enqueues every row. */
function buildOutboxTrigger(tableName: string, event: "insert" | "update"): string {
  const triggerEvent = event === "insert" ? "insert" : "update of updatedAt";
  const serverUpdatedAt = event === "insert" ? "0" : "old.updatedAt";
  return `create trigger ${tableName}_${event}_outbox after ${triggerEvent} on ${tableName}
    when exists (select 1 from syncOwner)
    begin
      insert into syncOutbox (tableName, recordId, updatedAt, serverUpdatedAt)
      values ('${tableName}', new.id, new.updatedAt, ${serverUpdatedAt})
      on conflict do update set updatedAt = excluded.updatedAt, rejection = null;
    end`;
}

export const syncMigration: Migration = {
  async up(database) {
    const perTableStatements = SYNCED_TABLE_NAMES.flatMap((tableName) => [
      // Every sync looks for rows without a user.
      `create index ${tableName}WithoutUser on ${tableName} (userId) where userId is null`,
      buildOutboxTrigger(tableName, "insert"),
      buildOutboxTrigger(tableName, "update"),
    ]);
    for (const statement of [...CREATE_TABLES, ...perTableStatements]) {
      await sql.raw(statement).execute(database);
    }
  },
};
