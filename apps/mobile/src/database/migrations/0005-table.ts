import type { Migration } from "kysely";

export const tableMigration: Migration = {
  async up(database) {
    await database.schema
      .createTable("tableSessions")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("setup", "text", (column) => column.notNull())
      .addColumn("firstPlayerPosition", "integer", (column) => column.notNull())
      .addColumn("startedAt", "integer", (column) => column.notNull())
      .addColumn("endedAt", "integer")
      .execute();

    await database.schema
      .createTable("tableEvents")
      .addColumn("sessionId", "text", (column) => column.notNull().references("tableSessions.id"))
      .addColumn("eventIndex", "integer", (column) => column.notNull())
      .addColumn("action", "text", (column) => column.notNull())
      .addColumn("occurredAt", "integer", (column) => column.notNull())
      .addPrimaryKeyConstraint("tableEventsPrimaryKey", ["sessionId", "eventIndex"])
      .execute();
  },
};
