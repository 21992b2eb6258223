import { sql } from "kysely";

import type { AppDatabase } from "../../database";
import type { SyncOwnerRow } from "../../database/tables/sync";
import { SYNCED_TABLE_NAMES } from "./synced-tables";

export type Account = Pick<SyncOwnerRow, "userId" | "email">;

/** What the device holds of an account other than the one that has signed in. */
export interface ForeignData {
  email: string;
  cardCount: number;
  deckCount: number;
  unsyncedRowCount: number;
}

export type ForeignDataChoice = "copy" | "remove";

export async function getOwner(database: AppDatabase): Promise<SyncOwnerRow | null> {
  return (await database.selectFrom("syncOwner").selectAll().executeTakeFirst()) ?? null;
}

/** Marks every row as pending, for an account that may hold none of them. */
export async function enqueueAllRows(database: AppDatabase): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    await sql`insert or ignore into syncOutbox (tableName, recordId, updatedAt, serverUpdatedAt)
      select ${tableName}, id, updatedAt, 0 from ${sql.table(tableName)}`.execute(database);
  }
}

/** Assigns the rows without a user to `userId`. */
export async function adoptRows(database: AppDatabase, userId: string): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    await database.updateTable(tableName).set({ userId }).where("userId", "is", null).execute();
  }
}

async function clearOwner(transaction: AppDatabase): Promise<void> {
  await transaction.deleteFrom("syncOwner").execute();
  await transaction.deleteFrom("syncOutbox").execute();
  for (const tableName of SYNCED_TABLE_NAMES) {
    await transaction
      .updateTable(tableName)
      .set({ userId: null })
      .where("userId", "is not", null)
      .execute();
  }
}

async function deleteOrphanRows(transaction: AppDatabase): Promise<void> {
  await sql`delete from deckCards where deckId not in (select id from decks)`.execute(transaction);
  await sql`delete from collectionImportAdditions
    where entryId not in (select id from collectionEntries)`.execute(transaction);
  await sql`delete from collectionImports
    where id not in (select importId from collectionImportAdditions)`.execute(transaction);
}

async function replaceOwner(transaction: AppDatabase, account: Account, choice: ForeignDataChoice) {
  for (const tableName of SYNCED_TABLE_NAMES) {
    // The previous owner's tombstones are never copied: they could delete the new owner's rows.
    await transaction
      .deleteFrom(tableName)
      .where("userId", "is not", null)
      .$if(choice === "copy", (query) => query.where("deleted", "=", 1))
      .execute();
  }
  await deleteOrphanRows(transaction);
  await clearOwner(transaction);
  await transaction
    .insertInto("syncOwner")
    .values({ ...account, cursor: null, lastSyncedAt: null, clockOffsetMs: 0 })
    .execute();
  await enqueueAllRows(transaction);
}

async function getForeignData(database: AppDatabase, owner: SyncOwnerRow): Promise<ForeignData> {
  const ownedIdQueries = SYNCED_TABLE_NAMES.map(
    (tableName) => sql`select id from ${sql.table(tableName)} where userId is not null`,
  );
  const counts = await database
    .selectNoFrom([
      sql<number>`(select total(quantity) from collectionEntries
        where userId is not null and not deleted)`.as("cardCount"),
      sql<number>`(select count(*) from decks
        where userId is not null and not deleted)`.as("deckCount"),
      sql<number>`(select count(*) from syncOutbox
        where recordId in (${sql.join(ownedIdQueries, sql` union all `)}))`.as("unsyncedRowCount"),
    ])
    .executeTakeFirstOrThrow();
  return { email: owner.email, ...counts };
}

function isEmptyData({ cardCount, deckCount, unsyncedRowCount }: ForeignData): boolean {
  return cardCount + deckCount + unsyncedRowCount === 0;
}

/**
 * Makes `account` the owner of the database and returns null, unless the database holds cards,
 * decks or unsynced edits of another account. In that case it changes nothing and describes them.
 */
export function claimDatabase(database: AppDatabase, account: Account) {
  return database.transaction().execute(async (transaction): Promise<ForeignData | null> => {
    const owner = await getOwner(transaction);
    if (owner?.userId !== account.userId) {
      // An email belongs to one account for its lifetime, so the owner's account was deleted.
      const isOwnerDeleted = owner?.email === account.email;
      const foreignData = owner && !isOwnerDeleted && (await getForeignData(transaction, owner));
      if (foreignData && !isEmptyData(foreignData)) {
        return foreignData;
      }
      await replaceOwner(transaction, account, isOwnerDeleted ? "copy" : "remove");
    }
    await adoptRows(transaction, account.userId);
    return null;
  });
}

/** Makes `account` the owner. Rows without a user are adopted with either `choice`. */
export function switchOwner(database: AppDatabase, account: Account, choice: ForeignDataChoice) {
  return database.transaction().execute(async (transaction) => {
    await replaceOwner(transaction, account, choice);
    await adoptRows(transaction, account.userId);
  });
}

/** At the end of a session, assigns the rows made during it to `userId` if that is the owner. */
export function sealOwnedRows(database: AppDatabase, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if ((await getOwner(transaction))?.userId === userId) {
      await adoptRows(transaction, userId);
    }
  });
}

/** After the account `userId` is deleted, turns its local rows into rows without a user. */
export function releaseDatabase(database: AppDatabase, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if ((await getOwner(transaction))?.userId === userId) {
      await clearOwner(transaction);
    }
  });
}
