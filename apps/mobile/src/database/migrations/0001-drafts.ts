import type { ColumnDefinitionBuilder, Migration } from "kysely";

const requireValue = (column: ColumnDefinitionBuilder) => column.notNull();
const referenceDraft = (column: ColumnDefinitionBuilder) =>
  column.notNull().references("drafts.id").onDelete("cascade");

export const draftsMigration: Migration = {
  async up(database) {
    await database.schema
      .createTable("drafts")
      .addColumn("id", "text", (column) => column.notNull().primaryKey())
      .addColumn("mode", "text", requireValue)
      .addColumn("setId", "text", requireValue)
      .addColumn("setName", "text", requireValue)
      .addColumn("difficulty", "text", requireValue)
      .addColumn("ownSeatNo", "integer", requireValue)
      .addColumn("seats", "text", requireValue)
      .addColumn("createdAt", "integer", requireValue)
      .execute();
    await database.schema
      .createTable("draftPacks")
      .addColumn("draftId", "text", referenceDraft)
      .addColumn("packNo", "integer", requireValue)
      .addColumn("openerSeatNo", "integer", requireValue)
      .addColumn("cardIds", "text", requireValue)
      .addPrimaryKeyConstraint("draftPacksKey", ["draftId", "packNo", "openerSeatNo"])
      .execute();
    await database.schema
      .createTable("draftPicks")
      .addColumn("draftId", "text", referenceDraft)
      .addColumn("seatNo", "integer", requireValue)
      .addColumn("packNo", "integer", requireValue)
      .addColumn("pickNo", "integer", requireValue)
      .addColumn("cardId", "text", requireValue)
      .addColumn("isAutomatic", "integer", requireValue)
      .addPrimaryKeyConstraint("draftPicksKey", ["draftId", "seatNo", "packNo", "pickNo"])
      .execute();
    await database.schema
      .createTable("draftEvaluations")
      .addColumn("draftId", "text", referenceDraft)
      .addColumn("seatNo", "integer", requireValue)
      .addColumn("evaluation", "text", requireValue)
      .addPrimaryKeyConstraint("draftEvaluationsKey", ["draftId", "seatNo"])
      .execute();
    await database.schema
      .createTable("downloadedDrafts")
      .addColumn("draftId", "text", (column) => column.notNull().primaryKey())
      .execute();
  },
};
