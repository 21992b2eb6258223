import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useLoop } from "./use-loop";

export const FOIL_SHEEN_COLORS = [
  "#FF3DBE00",
  "#FF3DBE47",
  "#FFD00052",
  "#FFFFFF80",
  "#00F5B447",
  "#3D7BFF47",
  "#3D7BFF00",
] as const;
export const WRAPPER_SHEEN_COLORS = ["#FFFFFF00", "#FFFFFF4D", "#FFFFFF00"] as const;

const PERIOD_MS = 2600;
/** Share of the period in which the band crosses. It rests outside its parent afterwards. */
const CROSSING_SHARE = 0.65;

interface SheenProps {
  /** Width of the parent, which must clip its children. */
  width: number;
  colors: readonly [string, string, ...string[]];
}

/** A slanted band of light that repeatedly crosses its parent. */
export function Sheen({ width, colors }: SheenProps) {
  const progress = useLoop(PERIOD_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: interpolate(progress.get(), [0, CROSSING_SHARE], [-1.4, 1.4], "clamp") * width,
      },
      { rotate: "22deg" },
      { scaleY: 1.6 },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, animatedStyle]}>
      <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
