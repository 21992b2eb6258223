import type { Card } from "../cards";
import { getGame } from "../games";
import { CURVE_TARGETS, type ColorFocus, type CurveCounts } from "./measurements";

export interface EvaluationNote {
  kind: "strength" | "advice";
  text: string;
}

/** The part score from which a note praises instead of advising. */
const STRONG_SCORE = 70;

export function describePickValue(pool: readonly Card[], score: number): EvaluationNote {
  const bestCard = pool.reduce((best, card) => (card.draftRating > best.draftRating ? card : best));
  const bestName = bestCard.faces[0].name;
  return score >= STRONG_SCORE
    ? { kind: "strength", text: `You took strong cards throughout, led by ${bestName}.` }
    : {
        kind: "advice",
        text: `${bestName} is your best card, but you often passed stronger ones. See Picks.`,
      };
}

export function describeColorFocus(focus: ColorFocus, score: number): EvaluationNote {
  const colorNames = getGame("mtg")
    .colorFilter.options.filter(({ value }) => focus.colors.some((color) => color === value))
    .map(({ label }) => label.toLowerCase())
    .join(" or ");
  const summary = `${focus.castableCount} of your ${focus.coloredSpellCount} coloured spells are ${colorNames}.`;
  return score >= STRONG_SCORE
    ? { kind: "strength", text: summary }
    : { kind: "advice", text: `${summary} Settle on two colours by early pack 2.` };
}

/** Returns advice for each count that misses its target by two or more, or else one strength. */
export function describeCurve(counts: CurveCounts): EvaluationNote[] {
  const { cheapCount, threeDropCount, expensiveCount, creatureCount } = counts;
  const adviceTexts = [
    cheapCount < CURVE_TARGETS.cheapCount - 1 &&
      `Your deck is short of plays for 1 or 2 mana: it has ${cheapCount}. Aim for ${CURVE_TARGETS.cheapCount}.`,
    threeDropCount < CURVE_TARGETS.threeDropCount - 1 &&
      `Your deck is short of three-drops: it has ${threeDropCount}. Aim for ${CURVE_TARGETS.threeDropCount}.`,
    expensiveCount > CURVE_TARGETS.expensiveCount + 1 &&
      `${expensiveCount} spells in your deck cost 5 or more. Keep it to ${CURVE_TARGETS.expensiveCount}.`,
    creatureCount < CURVE_TARGETS.creatureCount - 1 &&
      `Your deck is short of creatures: it has ${creatureCount}. Aim for ${CURVE_TARGETS.creatureCount} or more.`,
  ].filter((text) => text !== false);
  if (adviceTexts.length > 0) {
    return adviceTexts.map((text) => ({ kind: "advice", text }));
  }
  const text = `A healthy curve, with ${cheapCount} early plays and ${creatureCount} creatures.`;
  return [{ kind: "strength", text }];
}
