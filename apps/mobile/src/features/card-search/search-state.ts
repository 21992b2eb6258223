import type { CardFilters, CardSearch } from "@cardloft/catalog/queries";
import type { Rarity } from "@cardloft/rules/cards";

import type { DeckLimits } from "./deck-limit-chips";

/** The options that the user sets in the filter panel. */
export interface SearchFilters {
  field: NonNullable<CardSearch["field"]>;
  colors: string[];
  types: string[];
  manaValues: number[];
  rarities: Rarity[];
}

export const DEFAULT_FILTERS: SearchFilters = {
  field: "all",
  colors: [],
  types: [],
  manaValues: [],
  rarities: [],
};

export function countActiveFilters({ field, ...valueLists }: SearchFilters): number {
  return Number(field !== "all") + Object.values(valueLists).flat().length;
}

export interface CardSearchLimits {
  /** The filters that the user cannot change. */
  scope: Pick<CardFilters, "game" | "setId" | "includeAllCards" | "isCommanderCandidate">;
  deckLimits?: DeckLimits;
}
