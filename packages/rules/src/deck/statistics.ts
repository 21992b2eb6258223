import {
  getSymbolColors,
  isLand,
  MANA_COLORS,
  parseManaSymbols,
  type Card,
  type ManaColor,
} from "../cards";
import { getCommanders } from "./command-zone";
import { getCombinedIdentity } from "./commander";
import {
  getZoneEntries,
  isAvailableEntry,
  sumCounts,
  type CardCount,
  type DeckEntry,
} from "./deck";

/** The mana values of the curve's buckets. The first includes lower values, the last higher ones. */
export const CURVE_MANA_VALUES = [1, 2, 3, 4, 5, 6] as const;

/** Returns the element of `CURVE_MANA_VALUES` that `card` counts towards. */
function getCurveManaValue(card: Card): number {
  return Math.min(Math.max(Math.floor(card.manaValue), 1), CURVE_MANA_VALUES.length);
}

/** Returns the number of nonland cards for each element of `CURVE_MANA_VALUES`. */
export function getManaCurve(cardCounts: readonly CardCount[]): number[] {
  const spells = cardCounts.filter(({ card }) => !isLand(card));
  return CURVE_MANA_VALUES.map((manaValue) =>
    sumCounts(spells.filter(({ card }) => getCurveManaValue(card) === manaValue)),
  );
}

export function countLands(cardCounts: readonly CardCount[]): number {
  return sumCounts(cardCounts.filter(({ card }) => isLand(card)));
}

/** Counts the coloured symbols in the costs of all faces. A hybrid symbol counts for each colour. */
export function countManaSymbols(cardCounts: readonly CardCount[]): Record<ManaColor, number> {
  const symbolCountByColor = { W: 0, U: 0, B: 0, R: 0, G: 0 };
  for (const { card, count } of cardCounts) {
    const symbols = card.faces.flatMap((face) => parseManaSymbols(face.manaCost));
    for (const color of symbols.flatMap(getSymbolColors)) {
      symbolCountByColor[color] += count;
    }
  }
  return symbolCountByColor;
}

/** Returns the commanders' identity or, without a commander, the colours of the main deck. */
export function getDeckColors(entries: readonly DeckEntry[]): ManaColor[] {
  const commanders = getCommanders(entries);
  if (commanders.length > 0) {
    return getCombinedIdentity(commanders);
  }
  const mainEntries = getZoneEntries(entries, "main").filter(isAvailableEntry);
  return MANA_COLORS.filter((color) => mainEntries.some(({ card }) => card.colors.includes(color)));
}
