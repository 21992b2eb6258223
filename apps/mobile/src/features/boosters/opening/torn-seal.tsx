import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { SEAL_HEIGHT_RATIO, WrapperSeal } from "../wrapper/wrapper-seal";

const LIGHT_COLOR = "#FFF3C4";
const LIGHT_SHADOW = "0 0 14px 4px #FFCB45";

interface TornSealProps {
  width: number;
  color: string;
  /** Share of the width that is torn, from the left. */
  tear: SharedValue<number>;
  /** Progress of the opening that follows a complete tear, from 0 to 1. */
  opening: SharedValue<number>;
}

/**
 * The top seal, drawn twice: the intact part right of the tear and the lifted part left of it.
 * Each is a clipping view that moves one way while its content moves back, which needs no layout.
 */
export function TornSeal({ width, color, tear, opening }: TornSealProps) {
  const intactClipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: tear.get() * width }],
  }));
  const intactContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -tear.get() * width }],
  }));
  const liftedClipStyle = useAnimatedStyle(() => {
    const flight = interpolate(opening.get(), [0, 0.35], [0, 1], "clamp");
    return {
      opacity: 1 - flight ** 2,
      transform: [
        { translateX: (tear.get() - 1 + flight * 0.5) * width },
        { translateY: -flight * width * 0.45 },
        { rotate: `${tear.get() * 16 + flight * 40}deg` },
      ],
    };
  });
  const liftedContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - tear.get()) * width }],
  }));
  const lightStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, tear.get() * 8) * interpolate(opening.get(), [0.2, 0.5], [1, 0], "clamp"),
    transform: [{ scaleX: Math.max(0.01, tear.get()) }],
  }));

  const seal = <WrapperSeal width={width} color={color} edge="top" />;
  return (
    <View style={{ width, height: width * SEAL_HEIGHT_RATIO, zIndex: 1 }}>
      <Animated.View style={[styles.clip, intactClipStyle]}>
        <Animated.View style={intactContentStyle}>{seal}</Animated.View>
      </Animated.View>
      <Animated.View style={[styles.light, lightStyle]} />
      <Animated.View style={[styles.clip, { transformOrigin: "right bottom" }, liftedClipStyle]}>
        <Animated.View style={liftedContentStyle}>{seal}</Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: "absolute", inset: 0, overflow: "hidden" },
  light: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    backgroundColor: LIGHT_COLOR,
    boxShadow: LIGHT_SHADOW,
    transformOrigin: "left",
  },
});
