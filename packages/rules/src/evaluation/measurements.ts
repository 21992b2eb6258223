import { getColorRequirements } from "../bots";
import { isCreature, isLand, MANA_COLORS, type Card, type ManaColor } from "../cards";
import type { PickRecord } from "../draft";
import { getMean, sumValues } from "../math";

export type EvaluatedPick = Pick<PickRecord, "pack" | "pickedCard">;

export interface ColorFocus {
  /** The pair that can cast the most coloured spells of the pool, in WUBRG order. */
  colors: ManaColor[];
  castableCount: number;
  coloredSpellCount: number;
}

/** Counts within the spells of the suggested deck. */
export interface CurveCounts {
  /** Mana value 2 or less. */
  cheapCount: number;
  threeDropCount: number;
  /** Mana value 5 or more. */
  expensiveCount: number;
  creatureCount: number;
}

export const CURVE_TARGETS: CurveCounts = {
  cheapCount: 8,
  threeDropCount: 5,
  expensiveCount: 5,
  creatureCount: 13,
};

const COLOR_PAIRS = MANA_COLORS.flatMap((first, index) =>
  MANA_COLORS.slice(index + 1).map((second) => [first, second]),
);

/**
 * Returns the share of the rating on offer that `picks` took: 0 for average cards of each pack, 1
 * for always its best. Being relative to the packs, it depends on neither the set nor luck.
 */
export function measureRatingShare(picks: readonly EvaluatedPick[]): number {
  const margins = picks.map(({ pack, pickedCard }) => {
    const ratings = pack.map((card) => card.draftRating);
    const meanRating = getMean(ratings);
    return { taken: pickedCard.draftRating - meanRating, best: Math.max(...ratings) - meanRating };
  });
  const bestMargin = sumValues(margins.map(({ best }) => best));
  return bestMargin > 0 ? sumValues(margins.map(({ taken }) => taken)) / bestMargin : 1;
}

export function measureColorFocus(pool: readonly Card[]): ColorFocus {
  const requirementsBySpell = pool
    .filter((card) => !isLand(card))
    .map(getColorRequirements)
    .filter((requirements) => requirements.length > 0);
  const candidates = COLOR_PAIRS.map((colors) => ({
    colors,
    castableCount: requirementsBySpell.filter((requirements) =>
      requirements.every((options) => options.some((color) => colors.includes(color))),
    ).length,
    coloredSpellCount: requirementsBySpell.length,
  }));
  return candidates.reduce((best, focus) =>
    focus.castableCount > best.castableCount ? focus : best,
  );
}

export function measureCurve(spells: readonly Card[]): CurveCounts {
  return {
    cheapCount: spells.filter((card) => card.manaValue <= 2).length,
    threeDropCount: spells.filter((card) => card.manaValue === 3).length,
    expensiveCount: spells.filter((card) => card.manaValue >= 5).length,
    creatureCount: spells.filter(isCreature).length,
  };
}
