import { getPerfectScore, parseReadLine, scoreAlignment } from "./alignment";
import type { NameIndex } from "./name-index";

export { NameIndex } from "./name-index";

/** Longer than any name line. Text after it is ignored, which bounds the time of a match. */
const MAX_LINE_LENGTH = 160;
const ALIGNED_NAME_COUNT = 100;
/** Noise reaches scores below this with some name in a catalog of tens of thousands. */
const MIN_SCORE = 7.5;
/** A short name cannot reach `MIN_SCORE`, so it passes with this share of a perfect score. */
const MIN_SHORT_NAME_RATIO = 0.7;
/** A long name offers noise more letters to match, so it needs this share of a perfect score. */
const MIN_LONG_NAME_RATIO = 0.23;
/** A name this far below the best one is not a plausible alternative. */
const MAX_SCORE_GAP = 6;
/** A match with this share of a perfect score needs no second reading of the photo. */
const CONFIDENT_RATIO = 0.7;

/** Pokémon cards print the stage before the name and the hit points after it. */
const CARD_LABEL_PATTERN = /^\W*(basic|stage ?\d)\b|\b(hp ?\d+|\d+ ?hp)\b.*/gi;

export interface NameMatch {
  nameKey: string;
  score: number;
}

function getMinimumScore(nameKey: string): number {
  const perfectScore = getPerfectScore(nameKey);
  return Math.min(
    Math.max(MIN_SCORE, perfectScore * MIN_LONG_NAME_RATIO),
    perfectScore * MIN_SHORT_NAME_RATIO,
  );
}

function matchLine(index: NameIndex, text: string): NameMatch[] {
  const line = parseReadLine(text);
  return index
    .findSimilarNameKeys(line.letters, ALIGNED_NAME_COUNT)
    .map((nameKey) => ({ nameKey, score: scoreAlignment(nameKey, line) }))
    .filter(({ nameKey, score }) => score >= getMinimumScore(nameKey));
}

/**
 * Returns the names that any of the recognised `lines` can be, the best first. The list is empty
 * when no name explains a line better than noise would.
 */
export function matchNames(index: NameIndex, lines: readonly string[]): NameMatch[] {
  const texts = lines
    .map((line) => line.slice(0, MAX_LINE_LENGTH))
    .flatMap((line) => [line, line.replace(CARD_LABEL_PATTERN, "")]);
  const matches = [...new Set(texts)]
    .flatMap((text) => matchLine(index, text))
    .sort(
      (first, second) => second.score - first.score || first.nameKey.length - second.nameKey.length,
    );
  const minimumScore = (matches[0]?.score ?? 0) - MAX_SCORE_GAP;
  return matches
    .filter(({ score }) => score >= minimumScore)
    .filter(
      ({ nameKey }, rank) => matches.findIndex((match) => match.nameKey === nameKey) === rank,
    );
}

export function isConfidentMatch({ nameKey, score }: NameMatch): boolean {
  return score >= getPerfectScore(nameKey) * CONFIDENT_RATIO;
}
