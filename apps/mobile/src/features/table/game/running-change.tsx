import { ADJUSTMENT_WINDOW_MS } from "@cardloft/rules/table";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { Text } from "../../../components/ui";
import { PALETTES } from "../../../theme";
import { formatDelta } from "../table-text";

const FADE_DURATION_MS = 400;

/** Shows the net change of `value` in place of `children` during a run of taps, and then fades. */
export function RunningChange({ value, children }: { value: number; children: ReactNode }) {
  const [settledValue, setSettledValue] = useState(value);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const delta = value - settledValue;
  const color = PALETTES.light[delta > 0 ? "positive" : "negative"].text;

  useEffect(() => {
    if (delta === 0) {
      return;
    }
    const fadeOut = withTiming(0, { duration: FADE_DURATION_MS });
    opacity.set(1);
    // Reduce Motion would otherwise skip the delay and hide the change at once.
    opacity.set(withDelay(ADJUSTMENT_WINDOW_MS - FADE_DURATION_MS, fadeOut, ReduceMotion.Never));
    const timeout = setTimeout(() => setSettledValue(value), ADJUSTMENT_WINDOW_MS);
    return () => clearTimeout(timeout);
  }, [value, delta, opacity]);

  if (delta === 0) {
    return children;
  }
  return (
    <Animated.View aria-hidden style={animatedStyle}>
      <View className="min-w-16 items-center rounded-full bg-foreground px-3">
        <Text variant="heading" isTabular allowFontScaling={false} style={{ color }}>
          {formatDelta(delta)}
        </Text>
      </View>
    </Animated.View>
  );
}
