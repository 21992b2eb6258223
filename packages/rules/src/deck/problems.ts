import type { ManaColor } from "../cards";
import type { DeckEntry } from "./deck";

export type DeckProblem = {
  /** The entries at fault. Empty when the problem concerns the deck as a whole. */
  entries: DeckEntry[];
} & (
  | { kind: "tooFewCards" | "tooManyCards"; cardCount: number; requiredCount: number }
  | { kind: "sideboardTooLarge"; cardCount: number; limit: number }
  | { kind: "tooManyCopies"; cardName: string; cardCount: number; limit: number }
  | { kind: "outsideIdentity"; identity: ManaColor[] }
  | {
      kind:
        | "missingCommander"
        | "tooManyCommanders"
        | "ineligibleCommander"
        | "loneBackground"
        | "invalidCommanderPair"
        | "unusedSideboard"
        | "banned"
        | "notLegal"
        | "unavailable";
    }
);

/** `warning`: the deck is built correctly but has only problems for which `isWarning` is true. */
export type DeckValidity = "valid" | "warning" | "invalid";

const WARNING_KINDS: DeckProblem["kind"][] = [
  "unusedSideboard",
  "banned",
  "notLegal",
  "unavailable",
];

export function isWarning(problem: DeckProblem): boolean {
  return WARNING_KINDS.includes(problem.kind);
}

export function getDeckValidity(problems: readonly DeckProblem[]): DeckValidity {
  if (problems.length === 0) {
    return "valid";
  }
  return problems.every(isWarning) ? "warning" : "invalid";
}
