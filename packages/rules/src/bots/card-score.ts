import { isBasicLand, isLand, MANA_COLORS, type Card, type ManaColor, type Rarity } from "../cards";
import { getMean, sumValues } from "../math";
import { getColorRequirements } from "./color-requirements";

// The constants are fitted to human picks, in `draftRating` points where they are added to a score.
// Only the four basic operations are used, so that any IEEE 754 implementation gives equal scores.

/** Small, because `draftRating` already reflects rarity. */
const RARITY_BONUS: Record<Rarity, number> = {
  common: 0,
  uncommon: 0.05,
  rare: 0.1,
  mythic: 0.15,
  special: 0.1,
};
const UNCOMMITTED_PICK_COUNT = 5;
const COMMITMENT_WEIGHT = 9.2;
const COMMITMENT_WEIGHT_PER_PICK = 0.05;
/** Gold cards and lands are rated low because few seats can use them, not because they are weak. */
const MULTICOLOR_BONUS = 1.5;
const LAND_BONUS = 1.2;
const LAND_BONUS_PER_PICK = 0.04;
const COLORLESS_FIT = 0.65;
/** The pool share at which a colour's fit is one half. */
const HALF_FIT_SHARE = 0.14;
/** A pick weighs `BASE_PICK_WEIGHT + draftRating`, times `PICK_WEIGHT_DECAY` per later pick. */
const BASE_PICK_WEIGHT = 9;
const PICK_WEIGHT_DECAY = 0.966;
const LAND_PICK_WEIGHT_FACTOR = 0.5;

type ValueByColor = Record<ManaColor, number>;

function getColorWeights(pool: readonly Card[]): ValueByColor {
  const weights = { W: 0, U: 0, B: 0, R: 0, G: 0 };
  for (const card of pool) {
    const pickWeight =
      (BASE_PICK_WEIGHT + card.draftRating) * (isLand(card) ? LAND_PICK_WEIGHT_FACTOR : 1);
    const colors = isBasicLand(card) ? [] : getColorRequirements(card).flat();
    for (const color of MANA_COLORS) {
      weights[color] =
        weights[color] * PICK_WEIGHT_DECAY + (colors.includes(color) ? pickWeight : 0);
    }
  }
  return weights;
}

/** Maps each colour's share of `pool` onto an S-curve from 0 (absent) to almost 1 (main colour). */
function getFitByColor(pool: readonly Card[]): ValueByColor {
  const weights = getColorWeights(pool);
  const totalWeight = sumValues(Object.values(weights));
  const fitByColor = { ...weights };
  for (const color of MANA_COLORS) {
    const ratio = totalWeight === 0 ? 0 : weights[color] / totalWeight / HALF_FIT_SHARE;
    const cubedRatio = ratio * ratio * ratio;
    fitByColor[color] = cubedRatio / (1 + cubedRatio);
  }
  return fitByColor;
}

function getCommitmentBonus(card: Card, fitByColor: ValueByColor, poolSize: number): number {
  const weight = COMMITMENT_WEIGHT + COMMITMENT_WEIGHT_PER_PICK * poolSize;
  const fits = getColorRequirements(card).map((colors) =>
    Math.max(...colors.map((color) => fitByColor[color])),
  );
  if (fits.length === 0) {
    return weight * COLORLESS_FIT;
  }
  const meanFit = getMean(fits);
  if (isLand(card) || fits.length === 1) {
    return weight * meanFit;
  }
  return (weight * (meanFit + Math.min(...fits))) / 2 + MULTICOLOR_BONUS;
}

/**
 * Returns a function that scores a card for the seat whose picks, in order, are `pool`: its rarity,
 * its set rating and, after the fifth pick, its fit with the pool's colours.
 */
export function createCardScorer(pool: readonly Card[]): (card: Card) => number {
  const fitByColor = getFitByColor(pool);
  const isCommitted = pool.length >= UNCOMMITTED_PICK_COUNT;
  return (card) =>
    RARITY_BONUS[card.rarity] +
    card.draftRating +
    (isLand(card) ? LAND_BONUS + LAND_BONUS_PER_PICK * pool.length : 0) +
    (isCommitted ? getCommitmentBonus(card, fitByColor, pool.length) : 0);
}
