import { isBasicLand, type Card } from "../cards";

const NUMBER_WORDS = "zero one two three four five six seven eight nine ten".split(" ");
const COPY_LIMIT_PATTERN =
  /deck can have (?:any number of|(?:up to|only) (\w+)) (?:cards? named|copy of this card)/;

/** Returns how many copies of `card` a deck can have in a format that allows `formatLimit`. */
export function getCopyLimit(card: Card, formatLimit: number): number {
  if (isBasicLand(card)) {
    return Infinity;
  }
  const match = COPY_LIMIT_PATTERN.exec(card.faces[0].rulesText);
  if (match === null) {
    return formatLimit;
  }
  const [, numberWord] = match;
  if (numberWord === undefined) {
    return Infinity;
  }
  return NUMBER_WORDS.includes(numberWord) ? NUMBER_WORDS.indexOf(numberWord) : formatLimit;
}
