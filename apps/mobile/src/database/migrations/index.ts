import type { Migration } from "kysely";

import { draftsMigration } from "./0001-drafts";
import { decksMigration } from "./0002-decks";
import { collectionMigration } from "./0003-collection";
import { boostersMigration } from "./0004-boosters";
import { tableMigration } from "./0005-table";
import { unlocksMigration } from "./0006-unlocks";
import { syncMigration } from "./0007-sync";
import { collectionTotalsMigration } from "./0008-collection-totals";

/** Applied in key order. A released migration never changes; add a new one. */
export const MIGRATIONS: Record<string, Migration> = {
  "0001-drafts": draftsMigration,
  "0002-decks": decksMigration,
  "0003-collection": collectionMigration,
  "0004-boosters": boostersMigration,
  "0005-table": tableMigration,
  "0006-unlocks": unlocksMigration,
  "0007-sync": syncMigration,
  "0008-collection-totals": collectionTotalsMigration,
};
