import { useDerivedValue, withTiming } from "react-native-reanimated";

import { isRareOrBetter, type Pull } from "../pack";
import { EFFECTS_BY_RARITY } from "../rarity-effects";
import { Glow } from "./glow";
import { RevealCard } from "./reveal-card";
import { getCardPhase, type RevealState } from "./reveal-state";
import { SparkleBurst } from "./sparkle-burst";
import { GLOW_DIAMETER_RATIO, VISIBLE_STACK_DEPTH } from "./stack-layout";

/** Dismissed cards stay mounted this deep, so that fast taps do not cut off their exit. */
const EXITING_CARD_COUNT = 2;
const FACE_DOWN_RARE_INTENSITY = 0.5;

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
  const mountedCards = pulls
    .map((pull, pullIndex) => ({ pull, pullIndex }))
    .slice(Math.max(0, topIndex - EXITING_CARD_COUNT), topIndex + VISIBLE_STACK_DEPTH + 1)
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
          isLocked={isLocked}
          onAdvance={onAdvance}
          onFaceShown={onFaceShown}
        />
      ))}
    </>
  );
}

interface PullGlowProps {
  pull: Pull;
  cardWidth: number;
  intensity: number;
}

/** The glow of `pull`'s rarity, which fades to each new `intensity`. */
export function PullGlow({ pull, cardWidth, intensity }: PullGlowProps) {
  const animatedIntensity = useDerivedValue(() => withTiming(intensity, { duration: 350 }));
  return (
    <Glow
      {...EFFECTS_BY_RARITY[pull.card.rarity]}
      diameter={cardWidth * GLOW_DIAMETER_RATIO}
      intensity={animatedIntensity}
    />
  );
}
