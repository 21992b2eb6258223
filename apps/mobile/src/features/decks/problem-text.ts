import { sumCounts, type DeckFormat, type DeckProblem } from "@cardloft/rules/deck";

import { formatCount } from "../../components/format";
import { FORMAT_LABELS } from "./deck-details";

/** Returns the subject and verb of a sentence, such as "Sol Ring is" or "3 cards are". */
function describeSubject({ entries }: DeckProblem): string {
  const names = new Set(entries.map(({ card, cardId }) => card?.name ?? cardId));
  if (names.size > 1) {
    return `${formatCount(names.size, "card")} are`;
  }
  return `${entries[0]?.card?.name ?? "1 card"} is`;
}

/** Returns `problem` as a sentence. */
export function describeProblem(problem: DeckProblem, format: DeckFormat): string {
  switch (problem.kind) {
    case "tooFewCards":
      return `${problem.cardCount}/${problem.requiredCount} cards. Add ${problem.requiredCount - problem.cardCount} more.`;
    case "tooManyCards":
      return `${problem.cardCount}/${problem.requiredCount} cards. Remove ${problem.cardCount - problem.requiredCount}.`;
    case "sideboardTooLarge":
      return `${problem.cardCount}/${problem.limit} cards in the sideboard. Remove ${problem.cardCount - problem.limit}.`;
    case "tooManyCopies":
      return `${problem.cardCount} copies of ${problem.cardName}. The limit is ${problem.limit}.`;
    case "missingCommander":
      return "Choose a commander.";
    case "tooManyCommanders":
      return "A deck can have two commanders at most.";
    case "ineligibleCommander":
      return `${describeSubject(problem)} not allowed as a commander.`;
    case "loneBackground":
      return "A Background needs a commander with “Choose a Background”.";
    case "invalidCommanderPair":
      return "These two commanders can't be partners.";
    case "outsideIdentity":
      return `${describeSubject(problem)} outside your commander's colours.`;
    case "unusedSideboard":
      return `Commander has no sideboard, so ${formatCount(sumCounts(problem.entries), "card")} won't be played.`;
    case "banned":
      return `${describeSubject(problem)} banned in ${FORMAT_LABELS[format]}.`;
    case "notLegal":
      return `${describeSubject(problem)} not legal in ${FORMAT_LABELS[format]}.`;
    case "unavailable":
      return `${describeSubject(problem)} missing from the card catalogue and can't be checked.`;
  }
}

/** Returns `problem` in a few words, for a banner that lists several. */
export function summarizeProblem(problem: DeckProblem): string {
  const entryCount = problem.entries.length;
  switch (problem.kind) {
    case "tooFewCards":
    case "tooManyCards":
      return `${problem.cardCount}/${problem.requiredCount} cards`;
    case "sideboardTooLarge":
      return `${problem.cardCount}/${problem.limit} in sideboard`;
    case "tooManyCopies":
      return "Too many copies";
    case "missingCommander":
      return "No commander";
    case "tooManyCommanders":
    case "ineligibleCommander":
    case "loneBackground":
    case "invalidCommanderPair":
      return "Invalid commander";
    case "outsideIdentity":
      return `${entryCount} off colour`;
    case "unusedSideboard":
      return "Unused sideboard";
    case "banned":
      return `${entryCount} banned`;
    case "notLegal":
      return `${entryCount} not legal`;
    case "unavailable":
      return `${entryCount} unavailable`;
  }
}

/** The note on the row of a card at fault. A problem that concerns a whole zone has none. */
export const PROBLEM_NOTES: Partial<Record<DeckProblem["kind"], string>> = {
  tooManyCopies: "Too many",
  ineligibleCommander: "Can't be a commander",
  loneBackground: "Needs a partner",
  invalidCommanderPair: "Not partners",
  outsideIdentity: "Off colour",
  banned: "Banned",
  notLegal: "Not legal",
};
