import type { Card } from "../cards";
import { canPairCommanders } from "./commander";
import { expandCardCounts, getZoneEntries, isAvailableEntry, type DeckEntry } from "./deck";
import { changeEntryCount, createEntryTarget, mergeEntries, transferCopies } from "./edit-entries";

/** Returns one element per copy in the command zone. */
export function getCommanders(entries: readonly DeckEntry[]): Card[] {
  return expandCardCounts(getZoneEntries(entries, "commander").filter(isAvailableEntry));
}

/**
 * Makes `commanders` the whole command zone; any other card there joins the main deck. Each one is
 * taken from the main deck or else the sideboard, and is added when the deck has no copy.
 */
export function assignCommanders(
  entries: readonly DeckEntry[],
  commanders: readonly Card[],
): DeckEntry[] {
  const entriesWithoutCommanders = mergeEntries(
    entries.map((entry) => (entry.zone === "commander" ? { ...entry, zone: "main" } : entry)),
  );
  return commanders.reduce((currentEntries, card) => {
    const copies = currentEntries.filter((entry) => entry.cardId === card.id);
    const source = getZoneEntries(copies, "main")[0] ?? copies.find(({ zone }) => zone === "side");
    const destination = createEntryTarget(card, "commander");
    return source
      ? transferCopies(currentEntries, { source, destination, count: 1 })
      : changeEntryCount(currentEntries, destination, 1);
  }, entriesWithoutCommanders);
}

/** Returns the commanders after choosing `card`: it joins one that it pairs with, else replaces. */
export function selectCommander(commanders: readonly Card[], card: Card): Card[] {
  const partner = commanders.find(
    (commander) => commander.name !== card.name && canPairCommanders(commander, card),
  );
  return partner ? [partner, card] : [card];
}
