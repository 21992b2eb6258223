import { getCardsByIds, selectJsonValues } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import type { DeckEntry } from "@cardloft/rules/deck";
import { sql, type Updateable } from "kysely";

import type { AppDatabase } from "../../database/app-database";
import type { DeckRow } from "../../database/tables/decks";

export const DECK_PAGE_SIZE = 8;

export interface Deck extends Omit<DeckRow, "userId" | "deleted"> {
  entries: DeckEntry[];
}

export type NewDeck = Omit<Deck, "id" | "updatedAt">;

function selectDecks(database: AppDatabase) {
  return database.selectFrom("decks").where("deleted", "=", 0);
}

function selectDeckRows(database: AppDatabase) {
  return selectDecks(database).select([
    "id",
    "game",
    "name",
    "format",
    "sourceDraftId",
    "updatedAt",
  ]);
}

async function loadEntries(database: AppDatabase, rows: Omit<Deck, "entries">[]): Promise<Deck[]> {
  const cardRows = await database
    .selectFrom("deckCards")
    .selectAll()
    .where("deckId", "in", selectJsonValues(rows.map((row) => row.id)))
    .execute();
  const cardById = await getCardsByIds(
    database,
    cardRows.map((row) => row.cardId),
  );
  const cardRowsByDeckId = groupBy(cardRows, (row) => row.deckId);
  return rows.map((row) => ({
    ...row,
    entries: (cardRowsByDeckId.get(row.id) ?? []).map(({ cardId, zone, count }) => ({
      cardId,
      card: cardById.get(cardId) ?? null,
      zone,
      count,
    })),
  }));
}

/** Returns null when the deck does not exist or is deleted. */
export async function getDeck(database: AppDatabase, deckId: string): Promise<Deck | null> {
  const rows = await selectDeckRows(database).where("id", "=", deckId).execute();
  return (await loadEntries(database, rows))[0] ?? null;
}

/** Returns one page of decks, most recently changed first. */
export async function listDecks(
  database: AppDatabase,
  { offset, limit }: { offset: number; limit: number },
): Promise<Deck[]> {
  const rows = await selectDeckRows(database)
    .orderBy("updatedAt", "desc")
    .orderBy("id")
    .limit(limit)
    .offset(offset)
    .execute();
  return loadEntries(database, rows);
}

export async function countDecks(database: AppDatabase): Promise<number> {
  const { deckCount } = await selectDecks(database)
    .select(({ fn }) => fn.countAll<number>().as("deckCount"))
    .executeTakeFirstOrThrow();
  return deckCount;
}

/** Returns the id of the most recently changed deck built from `draftId`, or null. */
export async function findDraftDeckId(
  database: AppDatabase,
  draftId: string,
): Promise<string | null> {
  const row = await selectDecks(database)
    .select("id")
    .where("sourceDraftId", "=", draftId)
    .orderBy("updatedAt", "desc")
    .executeTakeFirst();
  return row?.id ?? null;
}

async function replaceDeckCards(transaction: AppDatabase, { id, entries }: Deck): Promise<void> {
  const rows = entries.map(({ cardId, zone, count }) => [cardId, zone, count]);
  await transaction.deleteFrom("deckCards").where("deckId", "=", id).execute();
  await sql`
    insert into deckCards (deckId, cardId, zone, count)
    select ${id}, value ->> 0, value ->> 1, value ->> 2
    from json_each(${JSON.stringify(rows)})`.execute(transaction);
}

export function insertDeck(database: AppDatabase, deck: Deck): Promise<void> {
  const { id, game, name, format, sourceDraftId, updatedAt } = deck;
  return database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto("decks")
      .values({ id, game, name, format, sourceDraftId, updatedAt, userId: null, deleted: 0 })
      .execute();
    await replaceDeckCards(transaction, deck);
  });
}

/** Returns the new `updatedAt`, which rises even when `now` does not. */
async function updateDeckRow(
  database: AppDatabase,
  { id, ...columns }: Updateable<DeckRow> & { id: string },
  now: number,
): Promise<number> {
  const { updatedAt } = await database
    .updateTable("decks")
    .set({ ...columns, updatedAt: sql`max(updatedAt + 1, ${now})` })
    .where("id", "=", id)
    .returning("updatedAt")
    .executeTakeFirstOrThrow();
  return updatedAt;
}

/**
 * Stores the name, format and all entries of `deck` and returns its new `updatedAt`. Like any later
 * edit, it also overrides a deletion that sync applied in the meantime.
 */
export function updateDeck(database: AppDatabase, deck: Deck, now: number): Promise<number> {
  const { id, name, format } = deck;
  return database.transaction().execute(async (transaction) => {
    await replaceDeckCards(transaction, deck);
    return updateDeckRow(transaction, { id, name, format, deleted: 0 }, now);
  });
}

/** Turns the deck into a tombstone. Its cards stay, so that `restoreDeck` can undo it. */
export async function deleteDeck(database: AppDatabase, id: string, now: number): Promise<void> {
  await updateDeckRow(database, { id, deleted: 1 }, now);
}

export async function restoreDeck(database: AppDatabase, id: string, now: number): Promise<void> {
  await updateDeckRow(database, { id, deleted: 0 }, now);
}
