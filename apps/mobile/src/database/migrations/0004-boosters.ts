import type { Migration } from "kysely";

export const boostersMigration: Migration = {
  async up(database) {
    await database.schema
      .createTable("openedPacks")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("game", "text", (column) => column.notNull())
      .addColumn("setId", "text", (column) => column.notNull())
      .addColumn("openedAt", "integer", (column) => column.notNull())
      .addColumn("revealedCount", "integer", (column) => column.notNull())
      .addColumn("outcome", "text")
      .execute();
    await database.schema
      .createIndex("openedPacksByGame")
      .on("openedPacks")
      .columns(["game", "openedAt"])
      .execute();
    await database.schema
      .createTable("openedPackCards")
      .addColumn("packId", "text", (column) =>
        column.notNull().references("openedPacks.id").onDelete("cascade"),
      )
      .addColumn("revealIndex", "integer", (column) => column.notNull())
      .addColumn("cardId", "text", (column) => column.notNull())
      .addColumn("variant", "text", (column) => column.notNull())
      .addColumn("isNew", "integer", (column) => column.notNull())
      .addPrimaryKeyConstraint("openedPackCardsPrimaryKey", ["packId", "revealIndex"])
      .execute();
  },
};
