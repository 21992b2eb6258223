import { useWindowDimensions } from "react-native";

/** In points, at a font scale of 1. */
const NARROW_SCREEN_WIDTH = 380;

/** True on a small phone, and on a larger one with enlarged text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
