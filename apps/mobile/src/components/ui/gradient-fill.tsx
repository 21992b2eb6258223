import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

interface GradientFillProps {
  colors: readonly [string, string, ...string[]];
  borderRadius?: number;
}

/** Covers its parent with a diagonal gradient. Render it as the first child. */
export function GradientFill({ colors, borderRadius }: GradientFillProps) {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius, pointerEvents: "none" }]}
    />
  );
}
