import type { Card } from "../cards";
import { expandCardCounts, isAvailableEntry, type DeckEntry } from "./deck";
import {
  changeEntryCount,
  createEntryTarget,
  findEntry,
  mergeEntries,
  transferCopies,
  type EntryTarget,
} from "./edit-entries";
import { suggestDeck } from "./suggest-deck";
import { isUnlimitedBasicLand } from "./suggest-lands";

/*
 * In a deck built from a draft, the main deck and the sideboard together are the pool. Cards move
 * between the two, and only basic lands enter or leave.
 */

function isUnlimited({ card }: EntryTarget): boolean {
  return card !== null && isUnlimitedBasicLand(card);
}

export function canAddFromPool(entries: readonly DeckEntry[], target: EntryTarget): boolean {
  return isUnlimited(target) || findEntry(entries, { ...target, zone: "side" }) !== undefined;
}

/** Adds one copy of `target` to the main deck, taking it from the sideboard when that has one. */
export function addFromPool(entries: readonly DeckEntry[], target: EntryTarget): DeckEntry[] {
  const source = { ...target, zone: "side" } as const;
  const destination = { ...target, zone: "main" } as const;
  return isUnlimited(target) && findEntry(entries, source) === undefined
    ? changeEntryCount(entries, destination, 1)
    : transferCopies(entries, { source, destination, count: 1 });
}

/** Takes one copy of `target` out of the main deck: to the sideboard, unless it is a basic land. */
export function returnToPool(entries: readonly DeckEntry[], target: EntryTarget): DeckEntry[] {
  const source = { ...target, zone: "main" } as const;
  return isUnlimited(target)
    ? changeEntryCount(entries, source, -1)
    : transferCopies(entries, { source, destination: { ...target, zone: "side" }, count: 1 });
}

/** Rebuilds the main deck with `suggestDeck` and leaves the rest of the pool in the sideboard. */
export function applySuggestedDeck(
  entries: readonly DeckEntry[],
  basicLands: readonly Card[],
): DeckEntry[] {
  const poolEntries = mergeEntries(
    entries
      .filter((entry) => entry.zone === "side" || !isUnlimited(entry))
      .map((entry) => ({ ...entry, zone: "side" })),
  );
  const pool = expandCardCounts(poolEntries.filter(isAvailableEntry));
  const { spells, lands } = suggestDeck(pool, basicLands);
  return [...spells, ...lands].reduce(
    (currentEntries, card) => addFromPool(currentEntries, createEntryTarget(card, "main")),
    poolEntries,
  );
}
