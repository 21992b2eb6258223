import type { ViewStyle } from "react-native";

type GradientDirection = "to bottom" | "to right" | "to bottom right";

/**
 * Returns the style that paints a view's background with a linear gradient, which needs no view of
 * its own. A colour stop is a colour with an optional position, such as `#FFFFFF 75%`.
 */
export function getGradientStyle(
  colorStops: readonly string[],
  direction: GradientDirection = "to bottom right",
): ViewStyle & { backgroundImage: string } {
  const gradient = `linear-gradient(${direction}, ${colorStops.join(", ")})`;
  // React Native 0.86 reads the first key. The preview reads the second, as 0.87 and later do.
  return { experimental_backgroundImage: gradient, backgroundImage: gradient };
}
