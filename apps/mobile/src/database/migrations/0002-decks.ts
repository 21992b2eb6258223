import { sql, type Migration } from "kysely";

export const decksMigration: Migration = {
  async up(database) {
    await database.schema
      .createTable("decks")
      .addColumn("id", "text", (column) => column.primaryKey().notNull())
      .addColumn("userId", "text")
      .addColumn("game", "text", (column) => column.notNull())
      .addColumn("name", "text", (column) => column.notNull())
      .addColumn("format", "text", (column) => column.notNull())
      .addColumn("sourceDraftId", "text")
      .addColumn("updatedAt", "integer", (column) => column.notNull())
      .addColumn("deleted", "integer", (column) => column.notNull().defaultTo(0))
      .execute();

    await database.schema
      .createTable("deckCards")
      .addColumn("deckId", "text", (column) =>
        column.notNull().references("decks.id").onDelete("cascade"),
      )
      .addColumn("cardId", "text", (column) => column.notNull())
      .addColumn("zone", "text", (column) => column.notNull())
      .addColumn("count", "integer", (column) => column.notNull().check(sql`count >= 1`))
      .addPrimaryKeyConstraint("deckCardsPrimaryKey", ["deckId", "zone", "cardId"])
      .execute();

    await database.schema
      .createIndex("deckCardsByCardId")
      .on("deckCards")
      .column("cardId")
      .execute();
  },
};
