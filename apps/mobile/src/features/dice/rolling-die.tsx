import type { RollKind } from "@cardloft/rules/dice";
import { useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { DieShape } from "./die-shape";
import { formatRollResult, type Roll } from "./roll-log";

const ROLL_DURATION_MS = 550;
const ROLL_ROTATION_DEGREES = 720;
const HOP_HEIGHT = 20;

interface RollingDieProps {
  kind: RollKind;
  roll: Roll | null;
  size: number;
}

/** Spins a die, or flips the coin, once for each new `roll`. */
export function RollingDie({ kind, roll, size }: RollingDieProps) {
  const progress = useSharedValue(1);

  useEffect(() => {
    if (roll) {
      progress.set(0);
      progress.set(withTiming(1, { duration: ROLL_DURATION_MS, easing: Easing.out(Easing.cubic) }));
    }
  }, [roll, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const angle = `${(progress.get() - 1) * ROLL_ROTATION_DEGREES}deg`;
    const hop = Math.sin(progress.get() * Math.PI);
    return {
      transform: [
        { translateY: -hop * HOP_HEIGHT },
        { scale: 1 - hop * 0.15 },
        { rotateX: kind === "coin" ? angle : "0deg" },
        { rotateZ: kind === "coin" ? "0deg" : angle },
      ],
    };
  });

  return (
    <Animated.View style={animatedStyle}>
      <DieShape kind={kind} size={size} faceText={roll ? formatRollResult(roll) : "?"} />
    </Animated.View>
  );
}
