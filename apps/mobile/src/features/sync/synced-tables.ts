import type { ApiSchemas } from "../../api";
import type { SyncedTableName } from "../../database/tables/sync";

export type SyncedRow<Name extends SyncedTableName = SyncedTableName> =
  ApiSchemas["SyncPage"][Name][number];

/** The columns that travel between devices. Each has the same name in the API. */
export const SYNCED_COLUMNS = {
  unlocks: ["id", "feature", "until", "updatedAt", "deleted"],
  decks: ["id", "game", "name", "format", "sourceDraftId", "updatedAt", "deleted"],
  collectionEntries: [
    "id",
    "game",
    "cardId",
    "cardName",
    "variant",
    "condition",
    "language",
    "binder",
    "notes",
    "quantity",
    "proxy",
    "virtual",
    "addedAt",
    "updatedAt",
    "deleted",
  ],
} as const satisfies { [Name in SyncedTableName]: (keyof SyncedRow<Name>)[] };

/** Columns that are 0 or 1 in SQLite and booleans in the API. */
export const BOOLEAN_COLUMNS: readonly string[] = ["proxy", "virtual", "deleted"];

export const SYNCED_TABLE_NAMES = Object.keys(SYNCED_COLUMNS) as SyncedTableName[];
