import type { ManaColor } from "../cards";
import { suggestDeck } from "../deck";
import { clampValue } from "../math";
import {
  CURVE_TARGETS,
  measureColorFocus,
  measureCurve,
  measureRatingShare,
  type CurveCounts,
  type EvaluatedPick,
} from "./measurements";
import { describeColorFocus, describeCurve, describePickValue, type EvaluationNote } from "./notes";

/** All scores are integers from 0 to 100. */
export interface DraftEvaluation {
  score: number;
  pickValue: number;
  colorFocus: number;
  curve: number;
  /** The colours of the suggested deck. */
  colors: ManaColor[];
  notes: EvaluationNote[];
}

/** The measurements that score 0 and 100, set so that a median human draft scores about 75. */
const RATING_SHARE_RANGE = { minimum: -0.1, maximum: 0.8 };
const COLOR_SHARE_RANGE = { minimum: 0.4, maximum: 0.92 };
const POINTS_PER_MISSED_CURVE_CARD = 9;
const WEIGHTS = { pickValue: 0.45, colorFocus: 0.35, curve: 0.2 };

function scaleToScore(value: number, range: { minimum: number; maximum: number }): number {
  const fraction = (value - range.minimum) / (range.maximum - range.minimum);
  return Math.round(100 * clampValue(fraction, 0, 1));
}

function scoreCurve(counts: CurveCounts): number {
  const missedCardCount =
    Math.max(0, CURVE_TARGETS.cheapCount - counts.cheapCount) +
    Math.max(0, CURVE_TARGETS.threeDropCount - counts.threeDropCount) +
    Math.max(0, counts.expensiveCount - CURVE_TARGETS.expensiveCount) +
    Math.max(0, CURVE_TARGETS.creatureCount - counts.creatureCount);
  return Math.max(0, 100 - POINTS_PER_MISSED_CURVE_CARD * missedCardCount);
}

/** Scores the `picks` of one seat, of which there must be at least one. */
export function evaluateDraft(picks: readonly EvaluatedPick[]): DraftEvaluation {
  const pool = picks.map(({ pickedCard }) => pickedCard);
  const focus = measureColorFocus(pool);
  const deck = suggestDeck(pool, []);
  const curveCounts = measureCurve(deck.spells);
  const colorShare =
    focus.coloredSpellCount === 0 ? 1 : focus.castableCount / focus.coloredSpellCount;

  const pickValue = scaleToScore(measureRatingShare(picks), RATING_SHARE_RANGE);
  const colorFocus = scaleToScore(colorShare, COLOR_SHARE_RANGE);
  const curve = scoreCurve(curveCounts);
  return {
    score: Math.round(
      WEIGHTS.pickValue * pickValue + WEIGHTS.colorFocus * colorFocus + WEIGHTS.curve * curve,
    ),
    pickValue,
    colorFocus,
    curve,
    colors: deck.colors,
    notes: [
      describePickValue(pool, pickValue),
      describeColorFocus(focus, colorFocus),
      ...describeCurve(curveCounts),
    ],
  };
}
