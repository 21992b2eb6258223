import { groupBy } from "../arrays";
import { CARD_TYPES, hasType, isLand, MANA_COLORS, type Card } from "../cards";
import type { DeckEntry } from "./deck";

const TYPE_GROUP_KEYS = [...CARD_TYPES, "other", "unavailable"] as const;
const COLOR_GROUP_KEYS = [
  ...MANA_COLORS,
  "multicolor",
  "colorless",
  "Land",
  "unavailable",
] as const;

export type EntryGroupKey = (typeof TYPE_GROUP_KEYS | typeof COLOR_GROUP_KEYS)[number];

export interface EntryGroup {
  groupKey: EntryGroupKey;
  entries: DeckEntry[];
}

/** A card with several types is a land if it can be, and otherwise takes its first listed type. */
function getTypeGroupKey(card: Card): EntryGroupKey {
  return isLand(card) ? "Land" : (CARD_TYPES.find((type) => hasType(card, type)) ?? "other");
}

function getColorGroupKey(card: Card): EntryGroupKey {
  if (isLand(card)) {
    return "Land";
  }
  const colors = MANA_COLORS.filter((color) => card.colors.includes(color));
  return colors.length > 1 ? "multicolor" : (colors[0] ?? "colorless");
}

/** Orders by mana value, then name, then printing. */
function compareEntries(first: DeckEntry, second: DeckEntry): number {
  const getSortKey = ({ card, cardId }: DeckEntry) => `${card?.name ?? ""}\n${cardId}`;
  const manaValueOrder = (first.card?.manaValue ?? 0) - (second.card?.manaValue ?? 0);
  return manaValueOrder || (getSortKey(first) < getSortKey(second) ? -1 : 1);
}

function groupEntries(
  entries: readonly DeckEntry[],
  groupKeys: readonly EntryGroupKey[],
  getGroupKey: (card: Card) => EntryGroupKey,
): EntryGroup[] {
  const entriesByKey = groupBy(entries, ({ card }) => (card ? getGroupKey(card) : "unavailable"));
  return groupKeys.flatMap((groupKey) => {
    const groupedEntries = entriesByKey.get(groupKey);
    return groupedEntries ? { groupKey, entries: groupedEntries.sort(compareEntries) } : [];
  });
}

/** Returns the non-empty type groups of `entries` in display order, each one sorted. */
export function groupEntriesByType(entries: readonly DeckEntry[]): EntryGroup[] {
  return groupEntries(entries, TYPE_GROUP_KEYS, getTypeGroupKey);
}

/** Returns the non-empty colour groups of `entries` in WUBRG order, then lands, each one sorted. */
export function groupEntriesByColor(entries: readonly DeckEntry[]): EntryGroup[] {
  return groupEntries(entries, COLOR_GROUP_KEYS, getColorGroupKey);
}
