import type { Card } from "../cards";
import { MAX_CARD_COUNT, type DeckEntry, type DeckZone } from "./deck";

/** Identifies an entry and carries what is needed to create it. */
export type EntryTarget = Omit<DeckEntry, "count">;

export function createEntryTarget(card: Card, zone: DeckZone): EntryTarget {
  return { cardId: card.id, card, zone };
}

export function getEntryKey({ zone, cardId }: Pick<DeckEntry, "zone" | "cardId">): string {
  return `${zone}:${cardId}`;
}

export function findEntry(
  entries: readonly DeckEntry[],
  target: Pick<DeckEntry, "zone" | "cardId">,
): DeckEntry | undefined {
  return entries.find(({ zone, cardId }) => zone === target.zone && cardId === target.cardId);
}

/**
 * Adds `delta` copies of `target`, up to `MAX_CARD_COUNT`. An entry that reaches 0 is removed.
 * Other entries keep their identity, which memoised rows rely on.
 */
export function changeEntryCount(
  entries: readonly DeckEntry[],
  target: EntryTarget,
  delta: number,
): DeckEntry[] {
  const entry = findEntry(entries, target);
  const count = Math.min((entry?.count ?? 0) + delta, MAX_CARD_COUNT);
  const changedEntries = count > 0 ? [{ ...target, count }] : [];
  return entry
    ? entries.flatMap((otherEntry) => (otherEntry === entry ? changedEntries : otherEntry))
    : [...entries, ...changedEntries];
}

/**
 * Moves up to `count` copies from `source` to `destination`: another zone, another printing or
 * both. Copies that do not fit under `MAX_CARD_COUNT` stay in `source`.
 */
export function transferCopies(
  entries: readonly DeckEntry[],
  { source, destination, count }: { source: EntryTarget; destination: EntryTarget; count: number },
): DeckEntry[] {
  const movedCount = Math.min(
    count,
    findEntry(entries, source)?.count ?? 0,
    MAX_CARD_COUNT - (findEntry(entries, destination)?.count ?? 0),
  );
  return changeEntryCount(changeEntryCount(entries, source, -movedCount), destination, movedCount);
}

/** Sums the entries that have the same zone and printing. */
export function mergeEntries(entries: readonly DeckEntry[]): DeckEntry[] {
  const entryByKey = new Map<string, DeckEntry>();
  for (const entry of entries) {
    const count = entry.count + (entryByKey.get(getEntryKey(entry))?.count ?? 0);
    entryByKey.set(getEntryKey(entry), { ...entry, count: Math.min(count, MAX_CARD_COUNT) });
  }
  return [...entryByKey.values()];
}
