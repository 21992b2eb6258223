import { CARD_TYPES, hasType } from "../cards";
import type { DeckEntry } from "./deck";

const TYPE_GROUPS = [...CARD_TYPES, "other", "unavailable"] as const;
export type TypeGroup = (typeof TYPE_GROUPS)[number];

/** A card with several types is a land if it can be, and otherwise takes its first listed type. */
function getTypeGroup({ card }: Pick<DeckEntry, "card">): TypeGroup {
  if (card === null) {
    return "unavailable";
  }
  return (["Land", ...CARD_TYPES] as const).find((type) => hasType(card, type)) ?? "other";
}

/** Orders by mana value, then name, then printing. */
function compareEntries(first: DeckEntry, second: DeckEntry): number {
  const getSortKey = ({ card, cardId }: DeckEntry) => `${card?.name ?? ""}\n${cardId}`;
  const manaValueOrder = (first.card?.manaValue ?? 0) - (second.card?.manaValue ?? 0);
  return manaValueOrder || (getSortKey(first) < getSortKey(second) ? -1 : 1);
}

/** Returns the non-empty type groups of `entries` in display order, each one sorted. */
export function groupEntriesByType<Entry extends DeckEntry>(
  entries: readonly Entry[],
): { typeGroup: TypeGroup; entries: Entry[] }[] {
  const typeGroups = entries.map(getTypeGroup);
  return TYPE_GROUPS.map((typeGroup) => ({
    typeGroup,
    entries: entries.filter((_, index) => typeGroups[index] === typeGroup).sort(compareEntries),
  })).filter((group) => group.entries.length > 0);
}
