import type { HapticEffect } from "./haptics";
import { HAPTICS_PREFERENCE } from "./preferences";
import { useServices } from "./services-context";
import { useStoredValue } from "./use-stored-value";

/** Returns a function that plays a haptic effect, unless the user has switched haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const { value: isEnabled } = useStoredValue(HAPTICS_PREFERENCE);
  return (effect) => {
    if (isEnabled) {
      haptics.play(effect);
    }
  };
}
