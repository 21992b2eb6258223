import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { CardPhase } from "./reveal-state";
import { getStackTransform } from "./stack-layout";

const EXIT_DURATION_MS = 280;
/** Lets the previous card clear the stack before the next one turns. */
const FLIP_DELAY_MS = 90;
const SWIPE_DISTANCE = 48;
const SWIPE_VELOCITY = 500;
/** A drag turns a face-down card at most this far, so that its face stays hidden. */
const MAXIMUM_DRAG_FLIP = 0.36;
/** The `flip` value at which the card is edge-on. */
const EDGE_ON = 0.5;

interface CardMotionOptions {
  phase: CardPhase;
  /** Number of cards above this one. */
  depth: number;
  width: number;
  flipDurationMs: number;
  /** Disables the drag. */
  isLocked: boolean;
  onSwipe: () => void;
  /** Called at the moment of the flip when the face becomes visible. */
  onFaceShown: () => void;
}

/** Animates one card of the stack through its phases, and lets a drag flip or dismiss it. */
export function useCardMotion({
  phase,
  depth,
  width,
  flipDurationMs,
  isLocked,
  onSwipe,
  onFaceShown,
}: CardMotionOptions) {
  /** 0 is face down and 1 is face up. */
  const flip = useSharedValue(0);
  const offsetX = useSharedValue(0);
  /** Sign of the last drag, which the flip and the exit follow. */
  const direction = useSharedValue(-1);
  const animatedDepth = useSharedValue(depth);

  useEffect(() => {
    animatedDepth.set(withTiming(depth, { duration: EXIT_DURATION_MS }));
  }, [animatedDepth, depth]);

  useEffect(() => {
    if (phase === "faceUp") {
      const duration = flipDurationMs / 2;
      const turnToEdge = withTiming(
        EDGE_ON,
        { duration, easing: Easing.in(Easing.quad) },
        (isFinished) => {
          if (isFinished) {
            scheduleOnRN(onFaceShown);
          }
        },
      );
      const turnToFace = withTiming(1, {
        duration: 1.4 * duration,
        easing: Easing.out(Easing.back(1.2)),
      });
      flip.set(withDelay(FLIP_DELAY_MS, withSequence(turnToEdge, turnToFace)));
    }
  }, [phase, flipDurationMs, onFaceShown, flip]);

  useEffect(() => {
    if (phase === "dismissed") {
      offsetX.set(
        withTiming(direction.get() * 2 * width, {
          duration: EXIT_DURATION_MS,
          easing: Easing.out(Easing.quad),
        }),
      );
    }
  }, [phase, width, offsetX, direction]);

  const isFaceUp = phase === "faceUp";
  const pan = Gesture.Pan()
    .enabled(!isLocked)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => {
      if (isFaceUp) {
        offsetX.set(translationX);
      } else {
        direction.set(translationX < 0 ? -1 : 1);
        flip.set(Math.min(MAXIMUM_DRAG_FLIP, Math.abs(translationX) / (1.6 * width)));
      }
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      if (
        isSuccessful &&
        (Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY)
      ) {
        direction.set(translationX < 0 ? -1 : 1);
        scheduleOnRN(onSwipe);
      } else {
        (isFaceUp ? offsetX : flip).set(withSpring(0));
      }
    });

  const positionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(offsetX.get()), [1.2 * width, 1.9 * width], [1, 0], "clamp"),
    transform: [
      { translateX: offsetX.get() },
      ...getStackTransform(animatedDepth.get(), width),
      { rotate: `${(offsetX.get() / width) * 12}deg` },
    ],
  }));
  const flipStyle = useAnimatedStyle(() => {
    // The second half of the turn continues from the opposite edge, so the face is not mirrored.
    const halfTurns = flip.get() < EDGE_ON ? flip.get() : flip.get() - 1;
    return {
      transform: [
        { perspective: 4 * width },
        { rotateY: `${direction.get() * halfTurns * 180}deg` },
        { scale: 1 + 0.2 * Math.abs(halfTurns) },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({ opacity: flip.get() < EDGE_ON ? 1 : 0 }));
  const faceStyle = useAnimatedStyle(() => ({ opacity: flip.get() < EDGE_ON ? 0 : 1 }));

  return { pan, positionStyle, flipStyle, backStyle, faceStyle };
}
