import { canBeSoleCommander, canPairCommanders, getCombinedIdentity } from "./commander";
import { getCopyLimit } from "./copy-limit";
import { getZoneEntries, sumCounts, type AvailableDeckEntry } from "./deck";
import { RULES_BY_FORMAT } from "./validate-deck";

const COMMANDER_DECK_SIZE = RULES_BY_FORMAT.commander.deckSize;
/** The share of a list that may be missing or break a rule while it still counts as Commander. */
const TOLERANCE = 0.15;

/** True when the main deck is nearly singleton and nearly 100 cards. */
export function resemblesCommanderDeck(entries: readonly AvailableDeckEntry[]): boolean {
  const mainEntries = getZoneEntries(entries, "main");
  const repeatedEntries = mainEntries.filter(({ card, count }) => count > getCopyLimit(card, 1));
  return (
    sumCounts(mainEntries) >= COMMANDER_DECK_SIZE * (1 - TOLERANCE) &&
    repeatedEntries.length <= mainEntries.length * TOLERANCE
  );
}

function isCommandZone(entries: readonly AvailableDeckEntry[]): boolean {
  const [first, second] = entries;
  if (first === undefined || entries.some(({ count }) => count !== 1)) {
    return false;
  }
  return second ? canPairCommanders(first.card, second.card) : canBeSoleCommander(first.card);
}

/**
 * Returns the likely commanders of a list that marks none. `entries` is in file order. Apps put
 * commanders first or last in the main deck or the sideboard; the candidate whose identity covers
 * the most cards wins. Empty when no candidate covers nearly all of the main deck.
 */
export function inferCommanders(entries: readonly AvailableDeckEntry[]): AvailableDeckEntry[] {
  const mainEntries = getZoneEntries(entries, "main");
  const sideEntries = getZoneEntries(entries, "side");
  const isMainDeckFull = sumCounts(mainEntries) >= COMMANDER_DECK_SIZE;
  const candidates = (isMainDeckFull ? [mainEntries, sideEntries] : [sideEntries, mainEntries])
    .flatMap((zone) => [zone.slice(0, 2), zone.slice(-2), zone.slice(0, 1), zone.slice(-1)])
    .filter(isCommandZone);
  const offColorCounts = candidates.map((candidate) => {
    const identity = getCombinedIdentity(candidate.map(({ card }) => card));
    return mainEntries.filter(({ card }) =>
      card.colorIdentity.some((color) => !identity.includes(color)),
    ).length;
  });
  const lowestCount = Math.min(...offColorCounts);
  return lowestCount <= mainEntries.length * TOLERANCE
    ? (candidates[offColorCounts.indexOf(lowestCount)] ?? [])
    : [];
}
