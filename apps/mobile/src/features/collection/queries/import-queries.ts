import type { GameCode } from "@cardloft/rules/cards";
import { sumQuantities, type EntryContent } from "@cardloft/rules/collection";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import type { CollectionImportRow } from "../../../database/tables/collection";
import { refreshEntryIndex } from "./entry-index";
import { addEntries, applyQuantityChanges, type WriteContext } from "./entry-queries";

const WRITE_CHUNK_SIZE = 2_000;

export interface ImportContent {
  game: GameCode;
  fileName: string;
  contentHash: string;
  entries: EntryContent[];
}

/**
 * Adds every entry of `content` in one transaction, so that a failure adds none. `onProgress`
 * receives a fraction from 0 to 1 after each chunk.
 */
export function saveImport(
  database: AppDatabase,
  { game, fileName, contentHash, entries }: ImportContent,
  context: WriteContext & { onProgress?(fraction: number): void },
): Promise<CollectionImportRow> {
  return database.transaction().execute(async (transaction) => {
    const id = context.createId();
    for (let startIndex = 0; startIndex < entries.length; startIndex += WRITE_CHUNK_SIZE) {
      const chunk = entries.slice(startIndex, startIndex + WRITE_CHUNK_SIZE);
      const changes = await addEntries(transaction, chunk, context);
      await sql`
        insert into collectionImportAdditions (importId, entryId, quantity)
        select ${id}, value ->> 'entryId', value ->> 'delta'
        from json_each(${JSON.stringify(changes)})`.execute(transaction);
      context.onProgress?.((startIndex + chunk.length) / entries.length);
    }
    await refreshEntryIndex(transaction);
    const totalQuantity = sumQuantities(entries);
    const row = { id, game, fileName, contentHash, totalQuantity, importedAt: context.now() };
    await transaction.insertInto("collectionImports").values(row).execute();
    return row;
  });
}

/** Subtracts the quantities that an import added. Copies added in other ways remain. */
export function undoImport(database: AppDatabase, importId: string, now: number): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const changes = await transaction
      .selectFrom("collectionImportAdditions")
      .select(["entryId", sql<number>`-sum(quantity)`.as("delta")])
      .where("importId", "=", importId)
      .groupBy("entryId")
      .execute();
    await applyQuantityChanges(transaction, changes, now);
    await transaction
      .deleteFrom("collectionImportAdditions")
      .where("importId", "=", importId)
      .execute();
    await transaction.deleteFrom("collectionImports").where("id", "=", importId).execute();
  });
}

/** Returns the imports that have not been undone, newest first. */
export function listImports(database: AppDatabase): Promise<CollectionImportRow[]> {
  return database
    .selectFrom("collectionImports")
    .selectAll()
    .orderBy("importedAt", "desc")
    .execute();
}
