import { isRareOrBetter, type Pull } from "../pack";

/** The card on top of the stack. `topIndex` equals the number of pulls once all are dismissed. */
export interface RevealState {
  topIndex: number;
  isFaceUp: boolean;
}

export type CardPhase = "waiting" | "faceDown" | "faceUp" | "dismissed";

/**
 * Flips a face-down top card. Otherwise dismisses the top card and flips the next one at once,
 * unless that is a rare, which takes a step of its own.
 */
export function advanceReveal(state: RevealState, pulls: readonly Pull[]): RevealState {
  if (!state.isFaceUp) {
    return { ...state, isFaceUp: state.topIndex < pulls.length };
  }
  const nextPull = pulls[state.topIndex + 1];
  return {
    topIndex: state.topIndex + 1,
    isFaceUp: nextPull !== undefined && !isRareOrBetter(nextPull),
  };
}

/** True from the flip of a rare until its face is visible, when `lastShownIndex` reaches it. */
export function isRareTurning(
  state: RevealState,
  pulls: readonly Pull[],
  lastShownIndex: number,
): boolean {
  const topPull = pulls[state.topIndex];
  const isTurning = state.isFaceUp && lastShownIndex < state.topIndex;
  return isTurning && topPull !== undefined && isRareOrBetter(topPull);
}

export function getRevealedCount({ topIndex, isFaceUp }: RevealState): number {
  return topIndex + Number(isFaceUp);
}

export function getCardPhase({ topIndex, isFaceUp }: RevealState, pullIndex: number): CardPhase {
  if (pullIndex === topIndex) {
    return isFaceUp ? "faceUp" : "faceDown";
  }
  return pullIndex < topIndex ? "dismissed" : "waiting";
}
