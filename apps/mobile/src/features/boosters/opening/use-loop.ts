import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

/** Returns a value that rises from 0 to 1 every `periodMs`. It is constant under Reduce Motion. */
export function useLoop(periodMs: number, isRunning = true): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isRunning) {
      progress.set(0);
      progress.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    }
    return () => cancelAnimation(progress);
  }, [isRunning, periodMs, progress]);
  return progress;
}
