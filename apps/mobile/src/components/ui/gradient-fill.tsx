/** @jsxImportSource react */
import { LinearGradient, type LinearGradientProps } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A view with a diagonal gradient as its background. */
export function GradientView(props: LinearGradientProps) {
  return <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}

interface GradientFillProps {
  colors: LinearGradientProps["colors"];
  borderRadius?: number;
}

/** Covers its parent with a diagonal gradient. Render it as the first child. */
export function GradientFill({ colors, borderRadius }: GradientFillProps) {
  return <GradientView colors={colors} style={[styles.fill, { borderRadius }]} />;
}

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" },
});
