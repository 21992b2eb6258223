import { hasType, isBasicLand, isCreature, isLand, type Card } from "../cards";

export interface PickStatistics {
  /** Mean pick number at which players take the card, counted from 1. */
  averagePick: number;
  /** Fraction from 0 to 1, or null when unknown. */
  winRate: number | null;
}

export type RatedAttributes = Pick<Card, "rarity" | "manaValue" | "faces">;

/** Returns the `Card.draftRating` of each element of `setStatistics`, the rows of one set. */
export function computeDraftRatings(setStatistics: readonly PickStatistics[]): number[] {
  const winRates = setStatistics.flatMap(({ winRate }) => (winRate === null ? [] : [winRate]));
  const meanWinRate = winRates.reduce((sum, winRate) => sum + winRate, 0) / winRates.length;
  return setStatistics.map(
    ({ averagePick, winRate }) =>
      15 - averagePick + (winRate === null ? 0 : 8 * (winRate - meanWinRate)),
  );
}

/** Estimates `Card.draftRating` for a card without pick statistics. */
export function estimateDraftRating(card: RatedAttributes): number {
  if (isBasicLand(card)) {
    return 0;
  }
  const rarityBonus = { common: 0, uncommon: 1.5, rare: 3.5, mythic: 5.5, special: 3.5 };
  return (
    5 +
    rarityBonus[card.rarity] +
    (isLand(card) ? 1 : 0) +
    (isCreature(card) ? 0.5 : 0) +
    (hasType(card, "Planeswalker") ? 4 : 0)
  );
}
