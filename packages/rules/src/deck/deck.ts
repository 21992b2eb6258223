import type { Card } from "../cards";

export const DECK_FORMATS = ["standard", "limited", "commander"] as const;
export type DeckFormat = (typeof DECK_FORMATS)[number];

export const DECK_ZONES = ["main", "side", "commander"] as const;
export type DeckZone = (typeof DECK_ZONES)[number];

/** Upper bound of `DeckEntry.count`. */
export const MAX_CARD_COUNT = 999;

export interface CardCount {
  card: Card;
  count: number;
}

/** The copies of one printing in one zone. A deck has at most one entry per `cardId` and `zone`. */
export interface DeckEntry {
  cardId: string;
  /** Null when the catalog no longer contains `cardId`. */
  card: Card | null;
  zone: DeckZone;
  count: number;
}

export type AvailableDeckEntry = DeckEntry & CardCount;

export function isAvailableEntry(entry: DeckEntry): entry is AvailableDeckEntry {
  return entry.card !== null;
}

export function sumCounts(items: readonly { count: number }[]): number {
  return items.reduce((sum, { count }) => sum + count, 0);
}

export function getZoneEntries<Entry extends { zone: string }>(
  entries: readonly Entry[],
  ...zones: Entry["zone"][]
): Entry[] {
  return entries.filter((entry) => zones.includes(entry.zone));
}

/** Merges repeated printings of `cards` into counts, in order of first occurrence. */
export function countCards(cards: readonly Card[]): CardCount[] {
  const countByCardId = new Map<string, CardCount>();
  for (const card of cards) {
    countByCardId.set(card.id, { card, count: (countByCardId.get(card.id)?.count ?? 0) + 1 });
  }
  return [...countByCardId.values()];
}

/** The inverse of `countCards`: one element per copy. */
export function expandCardCounts(cardCounts: readonly CardCount[]): Card[] {
  return cardCounts.flatMap(({ card, count }) => Array<Card>(count).fill(card));
}
