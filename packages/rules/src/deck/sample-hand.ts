import type { Card } from "../cards";
import { shuffleItems, type RandomSource } from "../random";

export const OPENING_HAND_SIZE = 7;

export interface SampleHand {
  hand: Card[];
  /** Top card first. */
  library: Card[];
  mulliganCount: number;
  /** Cards that the player still has to put on the bottom of the library (London mulligan). */
  pendingBottomCount: number;
}

/** Shuffles `deck` (one element per copy) and draws seven cards. */
export function dealSampleHand(
  deck: readonly Card[],
  random: RandomSource,
  mulliganCount = 0,
): SampleHand {
  const library = shuffleItems(deck, random);
  const hand = library.splice(0, OPENING_HAND_SIZE);
  return { hand, library, mulliganCount, pendingBottomCount: Math.min(mulliganCount, hand.length) };
}

export function takeMulligan(state: SampleHand, random: RandomSource): SampleHand {
  return dealSampleHand([...state.hand, ...state.library], random, state.mulliganCount + 1);
}

export function putCardOnBottom(state: SampleHand, handIndex: number): SampleHand {
  const hand = [...state.hand];
  const library = [...state.library, ...hand.splice(handIndex, 1)];
  return { ...state, hand, library, pendingBottomCount: state.pendingBottomCount - 1 };
}

export function drawCard(state: SampleHand): SampleHand {
  const hand = [...state.hand, ...state.library.slice(0, 1)];
  return { ...state, hand, library: state.library.slice(1) };
}
