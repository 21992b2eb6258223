import { getCardsByIds, selectJsonValues } from "@cardloft/catalog/queries";
import { getEntryKey, type DeckEntry, type DeckZone } from "@cardloft/rules/deck";
import { sql, type Updateable } from "kysely";

import type { AppDatabase } from "../../database/app-database";
import type { DeckRow } from "../../database/tables/decks";

export interface Deck extends Omit<DeckRow, "userId" | "deleted"> {
  entries: DeckEntry[];
}

export type DeckSummary = Pick<Deck, "id" | "name" | "format">;

export type NewDeck = Omit<Deck, "id" | "updatedAt">;

/** A row of `deckCards` in the JSON arrays that carry a deck's cards in one statement. */
type EntryTuple = [cardId: string, zone: DeckZone, count: number];

function selectDecks(database: AppDatabase) {
  return database.selectFrom("decks").where("deleted", "=", 0);
}

function selectOrderedDecks(database: AppDatabase) {
  return selectDecks(database).orderBy("updatedAt", "desc").orderBy("id");
}

/** Returns the decks of `deckIds` that exist and are not deleted, most recently changed first. */
export async function listDecks(database: AppDatabase, deckIds: string[]): Promise<Deck[]> {
  const rows = await selectOrderedDecks(database)
    .select(["id", "game", "name", "format", "sourceDraftId", "updatedAt"])
    .select(
      sql<string>`(select json_group_array(json_array(cardId, zone, count))
        from deckCards where deckId = decks.id)`.as("entriesJson"),
    )
    .where("id", "in", selectJsonValues(deckIds))
    .execute();
  const storedDecks = rows.map(({ entriesJson, ...columns }) => ({
    columns,
    tuples: JSON.parse(entriesJson) as EntryTuple[],
  }));
  const cardById = await getCardsByIds(
    database,
    storedDecks.flatMap(({ tuples }) => tuples.map(([cardId]) => cardId)),
  );
  return storedDecks.map(({ columns, tuples }) => ({
    ...columns,
    entries: tuples.map(([cardId, zone, count]) => ({
      cardId,
      card: cardById.get(cardId) ?? null,
      zone,
      count,
    })),
  }));
}

/** Returns null when the deck does not exist or is deleted. */
export async function getDeck(database: AppDatabase, deckId: string): Promise<Deck | null> {
  return (await listDecks(database, [deckId]))[0] ?? null;
}

/** Returns every deck without its cards, most recently changed first. */
export function listDeckSummaries(database: AppDatabase): Promise<DeckSummary[]> {
  return selectOrderedDecks(database).select(["id", "name", "format"]).execute();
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
  const row = await selectOrderedDecks(database)
    .select("id")
    .where("sourceDraftId", "=", draftId)
    .executeTakeFirst();
  return row?.id ?? null;
}

/** Makes the stored cards equal `entries`, and writes only the rows that differ. */
async function replaceDeckCards(transaction: AppDatabase, { id, entries }: Deck): Promise<void> {
  const tuples = entries.map(({ cardId, zone, count }): EntryTuple => [cardId, zone, count]);
  await transaction
    .deleteFrom("deckCards")
    .where("deckId", "=", id)
    .where(sql`zone || ':' || cardId`, "not in", selectJsonValues(entries.map(getEntryKey)))
    .execute();
  // SQLite's parser needs a `where` clause between `from` and `on conflict`.
  await sql`
    insert into deckCards (deckId, cardId, zone, count)
    select ${id}, value ->> 0, value ->> 1, value ->> 2
    from json_each(${JSON.stringify(tuples)}) where true
    on conflict do update set count = excluded.count where count <> excluded.count`.execute(
    transaction,
  );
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
