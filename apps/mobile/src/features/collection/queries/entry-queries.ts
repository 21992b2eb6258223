import { selectJsonValues } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import type { Card, GameCode } from "@cardloft/rules/cards";
import {
  DEFAULT_ENTRY_ATTRIBUTES,
  getEntryKey,
  MAX_ENTRY_QUANTITY,
  type CollectionEntry,
  type EntryAttributes,
  type EntryContent,
  type EntryGroup,
} from "@cardloft/rules/collection";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database/app-database";
import { toAttributeColumns, toEntry } from "./entry-rows";
import { runInTransaction } from "./transaction";

export interface WriteContext {
  now(): number;
  createId(): string;
}

/** A change to an entry's quantity. Every addition and deletion is undone by negating these. */
export interface QuantityChange {
  entryId: string;
  delta: number;
}

/** Returns the entries of `cardIds` without tombstones, oldest first. */
export async function listEntries(
  database: AppDatabase,
  cardIds: string[],
): Promise<CollectionEntry[]> {
  const rows = await database
    .selectFrom("collectionEntries")
    .selectAll()
    .where("cardId", "in", selectJsonValues(cardIds))
    .where("deleted", "=", sql.lit(0))
    .orderBy("addedAt")
    .orderBy("id")
    .execute();
  return rows.map(toEntry);
}

/**
 * Applies at most one change per entry. A quantity that reaches 0 makes the entry a tombstone, and
 * a positive change to a tombstone restores it.
 */
export async function applyQuantityChanges(
  database: AppDatabase,
  changes: QuantityChange[],
  now: number,
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  // A tombstone from another device can carry its last quantity.
  const changedQuantity = sql`iif(deleted, 0, quantity) + change.delta`;
  await sql`
    update collectionEntries
    set quantity = min(max(${changedQuantity}, 0), ${MAX_ENTRY_QUANTITY}),
      deleted = ${changedQuantity} <= 0,
      updatedAt = max(updatedAt + 1, ${now})
    from (
      select value ->> 'entryId' as entryId, value ->> 'delta' as delta
      from json_each(${JSON.stringify(changes)})
    ) as change
    where collectionEntries.id = change.entryId`.execute(database);
}

export function negateChanges(changes: QuantityChange[]): QuantityChange[] {
  return changes.map(({ entryId, delta }) => ({ entryId, delta: -delta }));
}

async function insertEntries(database: AppDatabase, entries: CollectionEntry[], now: number) {
  const rows = entries.map((entry) => {
    const { id, game, cardId, cardName, quantity, addedAt } = entry;
    return { id, game, cardId, cardName, quantity, addedAt, ...toAttributeColumns(entry) };
  });
  const columnNames = Object.keys(rows[0] ?? {});
  if (columnNames.length > 0) {
    // Each row is parsed once, into JSONB, instead of once per column.
    await sql`
      with newRows as materialized (
        select jsonb(value) as value from json_each(${JSON.stringify(rows.map(Object.values))}))
      insert into collectionEntries (${sql.join(columnNames.map(sql.ref))}, updatedAt, deleted)
      select ${sql.join(columnNames.map((_, index) => sql`value ->> ${sql.lit(index)}`))}, ${now}, 0
      from newRows`.execute(database);
  }
}

/**
 * Adds copies, to an existing entry with equal attributes where one has room and otherwise as a new
 * entry. Returns one change per affected entry. Joins the caller's transaction, if there is one.
 */
export function addEntries(
  database: AppDatabase,
  contents: EntryContent[],
  context: WriteContext,
): Promise<QuantityChange[]> {
  return runInTransaction(database, async (transaction) => {
    const existingEntries = await listEntries(
      transaction,
      contents.map((content) => content.cardId),
    );
    const entriesByKey = groupBy(existingEntries, getEntryKey);
    const newEntries = new Set<CollectionEntry>();
    const deltaByEntry = new Map<CollectionEntry, number>();

    for (const content of contents) {
      const key = getEntryKey(content);
      const equalEntries = entriesByKey.get(key) ?? [];
      let entry = equalEntries.find(
        ({ quantity }) => quantity + content.quantity <= MAX_ENTRY_QUANTITY,
      );
      if (!entry) {
        entry = { id: context.createId(), ...content, quantity: 0 };
        newEntries.add(entry);
        entriesByKey.set(key, [entry, ...equalEntries]);
      }
      entry.quantity += content.quantity;
      deltaByEntry.set(entry, (deltaByEntry.get(entry) ?? 0) + content.quantity);
    }

    const toChange = (entry: CollectionEntry) => ({
      entryId: entry.id,
      delta: deltaByEntry.get(entry) ?? 0,
    });
    const increasedEntries = existingEntries.filter((entry) => deltaByEntry.has(entry));
    await applyQuantityChanges(transaction, increasedEntries.map(toChange), context.now());
    await insertEntries(transaction, [...newEntries], context.now());
    return [...deltaByEntry.keys()].map(toChange);
  });
}

/** Absent fields default to one English, near mint copy of the card's first variant. */
export interface NewCopies extends Partial<EntryAttributes> {
  card: Card;
  quantity?: number;
}

/** Calls `addEntries` for copies of catalog cards. */
export function addCopies(
  database: AppDatabase,
  copies: NewCopies[],
  context: WriteContext,
): Promise<QuantityChange[]> {
  const contents = copies.map(
    ({ card, variant = card.variants[0], quantity = 1, ...attributes }) => ({
      ...DEFAULT_ENTRY_ATTRIBUTES,
      ...attributes,
      game: card.game,
      cardId: card.id,
      cardName: card.name,
      variant,
      quantity,
      addedAt: context.now(),
    }),
  );
  return addEntries(database, contents, context);
}

function getDeletions(entries: CollectionEntry[]): QuantityChange[] {
  return entries.map(({ id, quantity }) => ({ entryId: id, delta: -quantity }));
}

/** Makes every member of `group` a tombstone and returns the changes. */
export async function deleteEntryGroup(
  database: AppDatabase,
  group: EntryGroup,
  now: number,
): Promise<QuantityChange[]> {
  const changes = getDeletions(group.members);
  await applyQuantityChanges(database, changes, now);
  return changes;
}

/** Saves the edited `group`, whose `quantity` is at least 1, in its first member and deletes the others. */
export function updateEntryGroup(
  database: AppDatabase,
  group: EntryGroup,
  now: number,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await transaction
      .updateTable("collectionEntries")
      .set({
        ...toAttributeColumns(group),
        cardId: group.cardId,
        quantity: group.quantity,
        deleted: 0,
        updatedAt: sql`max(updatedAt + 1, ${now})`,
      })
      .where("id", "=", group.id)
      .execute();
    await applyQuantityChanges(transaction, getDeletions(group.members.slice(1)), now);
  });
}

/** Deletes every virtual entry of `game` and returns the changes. */
export function clearVirtualEntries(
  database: AppDatabase,
  game: GameCode,
  now: number,
): Promise<QuantityChange[]> {
  return runInTransaction(database, async (transaction) => {
    const changes = await transaction
      .selectFrom("collectionEntries")
      .select(["id as entryId", sql<number>`-quantity`.as("delta")])
      .where("game", "=", game)
      .where("virtual", "=", 1)
      .where("deleted", "=", sql.lit(0))
      .execute();
    await applyQuantityChanges(transaction, changes, now);
    return changes;
  });
}
