import { useCallback, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import {
  CARD_RADIUS_RATIO,
  CardPicture,
  isFoilVariant,
  openCardViewer,
} from "../../../components/card";
import { isRareOrBetter, type Pull } from "../pack";
import { describePull } from "../pull-labels";
import { EFFECTS_BY_RARITY } from "../rarity-effects";
import { CardBack } from "./card-back";
import type { CardPhase } from "./reveal-state";
import { FOIL_SHEEN_COLORS, Sheen } from "./sheen";
import { useCardMotion } from "./use-card-motion";
import { useLoop } from "./use-loop";

const SWAY_PERIOD_MS = 5000;
const TREMBLE_PERIOD_MS = 1300;
const LONG_PRESS_MS = 350;
const OUTLINE_WIDTH = 1.5;

interface RevealCardProps {
  pull: Pull;
  pullIndex: number;
  phase: CardPhase;
  depth: number;
  width: number;
  /** Disables the drag. */
  isLocked: boolean;
  onAdvance: () => void;
  /** Must keep its identity, or a flip in progress restarts. */
  onFaceShown: (pullIndex: number) => void;
}

/** One card of the stack. A rare trembles while face down and sways once it is face up. */
export function RevealCard(props: RevealCardProps) {
  const { pull, pullIndex, phase, depth, width, isLocked, onAdvance, onFaceShown } = props;
  const { card, variant } = pull;
  const { color, flipDurationMs } = EFFECTS_BY_RARITY[card.rarity];
  const isFaceUp = phase === "faceUp";
  const isOnTop = isFaceUp || phase === "faceDown";
  const isHighlighted = isOnTop && isRareOrBetter(pull);
  const hasOutline = isHighlighted || isFaceUp || phase === "dismissed";
  // The face is hidden until the flip, so it mounts in a deferred render.
  const hasFace = useDeferredValue(true, false) || isFaceUp;
  const motion = useCardMotion({
    phase,
    depth,
    width,
    flipDurationMs,
    isLocked,
    onSwipe: onAdvance,
    onFaceShown: useCallback(() => onFaceShown(pullIndex), [onFaceShown, pullIndex]),
  });

  const idleProgress = useLoop(isFaceUp ? SWAY_PERIOD_MS : TREMBLE_PERIOD_MS, isHighlighted);
  const idleStyle = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * idleProgress.get();
    const degrees = isFaceUp
      ? -1.6 * Math.sin(angle)
      : 1.1 * Math.sin(8 * angle) * Math.max(0, -Math.sin(angle));
    return { transform: [{ rotate: `${degrees}deg` }] };
  });

  const tap = Gesture.Tap().maxDistance(10).runOnJS(true).onStart(onAdvance);
  const longPress = Gesture.LongPress()
    .enabled(isFaceUp)
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(() => openCardViewer(card, variant));

  return (
    <GestureDetector gesture={Gesture.Race(motion.pan, longPress, tap)}>
      <Animated.View
        accessible={isOnTop}
        aria-hidden={!isOnTop}
        role="img"
        aria-label={isFaceUp ? describePull(pull) : "Face-down card"}
        style={[
          { position: "absolute", pointerEvents: isOnTop ? "auto" : "none" },
          motion.positionStyle,
        ]}
      >
        <Animated.View style={idleStyle}>
          <Animated.View style={motion.flipStyle}>
            <View
              style={{
                position: "absolute",
                inset: -OUTLINE_WIDTH,
                borderRadius: width * CARD_RADIUS_RATIO + OUTLINE_WIDTH,
                backgroundColor: hasOutline ? color : undefined,
                boxShadow: isHighlighted ? `0 0 24px ${color}` : undefined,
              }}
            />
            <Animated.View style={motion.backStyle}>
              <CardBack width={width} />
            </Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, motion.faceStyle]}>
              {hasFace && (
                <CardPicture
                  card={card}
                  variant={variant}
                  width={width}
                  faceOverlay={
                    isFaceUp &&
                    isFoilVariant(variant) && <Sheen width={width} colors={FOIL_SHEEN_COLORS} />
                  }
                />
              )}
            </Animated.View>
          </Animated.View>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
