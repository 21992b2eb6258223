import { useDeferredValue } from "react";

import { isRareOrBetter, type Pull } from "../pack";
import { EFFECTS_BY_RARITY } from "../rarity-effects";
import { PullGlow } from "./glow";
import { RevealCard } from "./reveal-card";
import { getCardPhase, type RevealState } from "./reveal-state";
import { SparkleBurst } from "./sparkle-burst";
import { VISIBLE_STACK_DEPTH } from "./stack-layout";

/** Dismissed cards stay mounted this deep, so that fast taps do not cut off their exit. */
const EXITING_CARD_COUNT = 2;
const FACE_DOWN_RARE_INTENSITY = 0.5;

/** Has a constant identity, so that a step does not render the cards that are not on top. */
function ignoreInput(): void {}

interface CardStackProps {
  pulls: readonly Pull[];
  state: RevealState;
  /** True from the moment in the top card's flip when its face is visible. */
  isFaceShown: boolean;
  isLocked: boolean;
  cardWidth: number;
  onAdvance: () => void;
  onFaceShown: (pullIndex: number) => void;
}

/** The cards around the top of the stack, above their glows. Centred by its parent's alignment. */
export function CardStack({
  pulls,
  state,
  isFaceShown,
  isLocked,
  cardWidth,
  onAdvance,
  onFaceShown,
}: CardStackProps) {
  const { topIndex } = state;
  const topPull = pulls[topIndex];
  // The card that a step adds beneath the stack mounts in a deferred render.
  const bottomIndex = Math.max(topIndex, useDeferredValue(topIndex) + VISIBLE_STACK_DEPTH);
  const mountedCards = pulls
    .map((pull, pullIndex) => ({ pull, pullIndex }))
    .slice(Math.max(0, topIndex - EXITING_CARD_COUNT), bottomIndex + 1)
    .reverse();
  const getGlowIntensity = (pull: Pull) => {
    if (pull !== topPull) {
      return 0;
    }
    return isFaceShown ? 1 : Number(isRareOrBetter(pull)) * FACE_DOWN_RARE_INTENSITY;
  };
  return (
    <>
      {mountedCards.map(({ pull, pullIndex }) => (
        <PullGlow
          key={pullIndex}
          pull={pull}
          cardWidth={cardWidth}
          intensity={getGlowIntensity(pull)}
        />
      ))}
      {topPull && isFaceShown && (
        <SparkleBurst
          key={topIndex}
          {...EFFECTS_BY_RARITY[topPull.card.rarity]}
          cardWidth={cardWidth}
        />
      )}
      {mountedCards.map(({ pull, pullIndex }) => (
        <RevealCard
          key={pullIndex}
          pull={pull}
          pullIndex={pullIndex}
          phase={getCardPhase(state, pullIndex)}
          depth={Math.max(0, pullIndex - topIndex)}
          width={cardWidth}
          isLocked={isLocked && pullIndex === topIndex}
          onAdvance={pullIndex === topIndex ? onAdvance : ignoreInput}
          onFaceShown={onFaceShown}
        />
      ))}
    </>
  );
}
