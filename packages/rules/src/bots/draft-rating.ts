import { hasType, isBasicLand, isCreature, type Card, type Rarity } from "../cards";
import { clampValue, getMean, sumValues } from "../math";

export interface PickStatistics {
  /** Mean pick number at which players take the card, counted from 1. */
  averagePick: number;
  /** Fraction from 0 to 1, or null when unknown. */
  winRate: number | null;
}

export type RatedAttributes = Pick<Card, "rarity" | "manaValue" | "faces">;

/** The `averagePick` that is rated 0. */
const LAST_PICK = 15;
const POINTS_PER_PICK = 0.4;
/** Widens the gaps between early picks: pick 1 against 2 matters more than 9 against 10. */
const POINTS_PER_LOG_PICK = 3.5;
const POINTS_PER_WIN_RATE = 16;

/** Returns the `Card.draftRating` of each element of `setStatistics`, the rows of one set. */
export function computeDraftRatings(setStatistics: readonly PickStatistics[]): number[] {
  const winRates = setStatistics.flatMap(({ winRate }) => winRate ?? []);
  const meanWinRate = getMean(winRates);
  return setStatistics.map(({ averagePick, winRate }) => {
    const pickPoints =
      POINTS_PER_PICK * (LAST_PICK - averagePick) +
      POINTS_PER_LOG_PICK * Math.log(LAST_PICK / averagePick);
    const winRatePoints = winRate === null ? 0 : POINTS_PER_WIN_RATE * (winRate - meanWinRate);
    return Math.max(0, pickPoints + winRatePoints);
  });
}

// A least-squares fit to the ratings of 30 sets; creature and multicolour points follow human picks.
const POINTS_BY_RARITY: Record<Rarity, number> = {
  common: 3,
  uncommon: 5.1,
  rare: 8.6,
  mythic: 10.2,
  special: 8.6,
};
const CREATURE_POINTS = 0.8;
const PLANESWALKER_POINTS = 2.6;
const SECOND_FACE_POINTS = 1;
const POINTS_PER_EXTRA_STAT = 0.15;
const MAX_EXTRA_STATS = 3;
const MULTICOLOR_POINTS = 2;
/** Pulling an uncertain estimate towards the mean lets colour fit decide more picks. */
const MEAN_RATING = 7;
const ESTIMATE_SHRINKAGE = 0.5;

interface TextFeature {
  pattern: RegExp;
  points: number;
}

const TEXT_FEATURES: TextFeature[] = [
  {
    pattern:
      /(destroy|exile) (up to \w+ |another )?(other )?target [\w ,-]{0,30}(creature|permanent)(?! card| you control)|(destroy|exile) all creatures/,
    points: 2.6,
  },
  {
    pattern:
      /damage [^.]{0,40}to (any target|(up to \w+ |another )?target [\w ]{0,25}creature)|target creature[\w ]{0,25} gets -\w+\/-[1-9x]|\bfights\b/,
    points: 2.6,
  },
  { pattern: /enchanted (creature|permanent) (can't attack|doesn't untap|loses all)/, points: 3 },
  { pattern: /creates? [^.]*creature tokens?/, points: 1.5 },
  { pattern: /\+1\/\+1 counter/, points: 0.6 },
  { pattern: /draws? (a|two|three) cards?/, points: 0.5 },
];

const CREATURE_TEXT_FEATURES: TextFeature[] = [
  { pattern: /(^|, )flying/m, points: 0.9 },
  { pattern: /lifelink|deathtouch/, points: 0.9 },
  { pattern: /enters/, points: 0.7 },
];

function scoreRulesText(card: RatedAttributes, features: TextFeature[]): number {
  const textWithoutReminders = card.faces
    .map((face) => face.rulesText.replace(/\([^)]*\)/g, "").toLowerCase())
    .join("\n");
  return sumValues(
    features
      .filter(({ pattern }) => pattern.test(textWithoutReminders))
      .map(({ points }) => points),
  );
}

function scoreCreature(card: RatedAttributes): number {
  const { power, toughness } = card.faces[0];
  // A variable power or toughness, such as `*`, gives NaN and counts as average.
  const extraStats = Number(power) + Number(toughness) - 2 * card.manaValue || 0;
  return (
    CREATURE_POINTS +
    POINTS_PER_EXTRA_STAT * clampValue(extraStats, -MAX_EXTRA_STATS, MAX_EXTRA_STATS) +
    scoreRulesText(card, CREATURE_TEXT_FEATURES)
  );
}

/** Estimates `Card.draftRating` for a card without pick statistics. */
export function estimateDraftRating(card: RatedAttributes): number {
  if (isBasicLand(card)) {
    return 0;
  }
  const points =
    POINTS_BY_RARITY[card.rarity] +
    scoreRulesText(card, TEXT_FEATURES) +
    (isCreature(card) ? scoreCreature(card) : 0) +
    (hasType(card, "Planeswalker") ? PLANESWALKER_POINTS : 0) +
    (card.faces[0].colors.length > 1 ? MULTICOLOR_POINTS : 0) +
    (card.faces.length > 1 ? SECOND_FACE_POINTS : 0);
  return MEAN_RATING + ESTIMATE_SHRINKAGE * (points - MEAN_RATING);
}
