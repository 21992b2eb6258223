import { normalizeSearchText } from "../text";

/** Scores approximate how much more likely a name makes the text than noise does. */
const MATCH_SCORE = 2;
/** Noise is mostly read as these letters, so matching one of them is weaker evidence. */
const COMMON_LETTERS = "aeios";
const COMMON_MATCH_SCORE = 1.25;
const LOOKALIKE_SCORE = 0.5;
const SUBSTITUTION_COST = 1;
const INSERTION_COST = 2;
/** Glare hides a run of letters, so each further missing letter costs little. */
const GAP_OPEN_COST = 1.25;
const GAP_EXTENSION_COST = 0.35;
const LEADING_JUNK_COST = 1.25;
/** Mana symbols are read as a few arbitrary characters after the name. */
const TRAILING_JUNK_COST = 0.25;
/** For a name that starts or ends inside a word of the line. */
const SPLIT_WORD_COST = 1;

const LOOKALIKE_GROUPS = [
  "il1tj",
  "o0ecad",
  "s5",
  "b8h6",
  "nmhru",
  "uvyw",
  "g9q",
  "ftr",
  "pf",
  "z2",
];
const ASCII_SIZE = 128;

/** The score of each pair of ASCII characters, at `nameCode * ASCII_SIZE + readCode`. */
const PAIR_SCORES = new Float64Array(ASCII_SIZE * ASCII_SIZE).fill(-SUBSTITUTION_COST);
for (const group of LOOKALIKE_GROUPS) {
  for (const first of group) {
    for (const second of group) {
      PAIR_SCORES[first.charCodeAt(0) * ASCII_SIZE + second.charCodeAt(0)] = LOOKALIKE_SCORE;
    }
  }
}
for (let code = 0; code < ASCII_SIZE; code += 1) {
  const isCommon = COMMON_LETTERS.includes(String.fromCharCode(code));
  PAIR_SCORES[code * ASCII_SIZE + code] = isCommon ? COMMON_MATCH_SCORE : MATCH_SCORE;
}

/** A recognised line without spaces, which a recogniser both loses and invents. */
export interface ReadLine {
  letters: string;
  /** For each index from 0 to `letters.length`, whether a word starts or ends there. */
  isWordBoundary: boolean[];
}

export function parseReadLine(text: string): ReadLine {
  const words = normalizeSearchText(text).split(" ");
  return {
    letters: words.join(""),
    isWordBoundary: [
      ...words.flatMap((word) => word.split("").map((_, index) => index === 0)),
      true,
    ],
  };
}

function scoreLetterPair(nameCode: number, readCode: number): number {
  if (nameCode < ASCII_SIZE && readCode < ASCII_SIZE) {
    return PAIR_SCORES[nameCode * ASCII_SIZE + readCode] ?? 0;
  }
  return nameCode === readCode ? MATCH_SCORE : -SUBSTITUTION_COST;
}

/** The score of `nameKey` against a line that is exactly that name. */
export function getPerfectScore(nameKey: string): number {
  return nameKey
    .split("")
    .reduce((sum, letter) => sum + scoreLetterPair(letter.charCodeAt(0), letter.charCodeAt(0)), 0);
}

/**
 * Returns the score of the best alignment of all of `nameKey` with a part of `line`, by Gotoh's
 * algorithm. After each letter of the name, `scores[n]` is the best score that consumes `n` letters
 * of the line, and `gapScores[n]` is the best of those in which that letter was not read.
 */
export function scoreAlignment(nameKey: string, { letters, isWordBoundary }: ReadLine): number {
  const getSplitCost = (index: number) => (isWordBoundary[index] ? 0 : SPLIT_WORD_COST);
  const scores = isWordBoundary.map((_, index) => -index * LEADING_JUNK_COST - getSplitCost(index));
  const gapScores = scores.map(() => -Infinity);

  for (let nameIndex = 0; nameIndex < nameKey.length; nameIndex += 1) {
    const nameCode = nameKey.charCodeAt(nameIndex);
    let diagonalScore = -Infinity;
    let leftScore = -Infinity;
    for (let index = 0; index < scores.length; index += 1) {
      const upperScore = scores[index] ?? 0;
      const gapScore = Math.max(
        upperScore - GAP_OPEN_COST,
        (gapScores[index] ?? 0) - GAP_EXTENSION_COST,
      );
      const pairScore = index === 0 ? 0 : scoreLetterPair(nameCode, letters.charCodeAt(index - 1));
      leftScore = Math.max(diagonalScore + pairScore, gapScore, leftScore - INSERTION_COST);
      scores[index] = leftScore;
      gapScores[index] = gapScore;
      diagonalScore = upperScore;
    }
  }
  return scores.reduce(
    (bestScore, score, index) =>
      Math.max(
        bestScore,
        score - (letters.length - index) * TRAILING_JUNK_COST - getSplitCost(index),
      ),
    -Infinity,
  );
}
