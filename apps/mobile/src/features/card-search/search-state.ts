import type { CardSearch } from "@cardloft/catalog/queries";
import type { Rarity } from "@cardloft/rules/cards";

/** The options that the user sets in the filter panel. */
export interface SearchFilters {
  field: NonNullable<CardSearch["field"]>;
  colors: string[];
  manaValues: number[];
  rarities: Rarity[];
}

export const DEFAULT_FILTERS: SearchFilters = {
  field: "all",
  colors: [],
  manaValues: [],
  rarities: [],
};

export function countActiveFilters({ field, colors, manaValues, rarities }: SearchFilters): number {
  return Number(field !== "all") + colors.length + manaValues.length + rarities.length;
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
