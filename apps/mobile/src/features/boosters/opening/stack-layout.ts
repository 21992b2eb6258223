/** Diameter of a glow divided by the width of its card. */
export const GLOW_DIAMETER_RATIO = 2.5;
/** Number of face-down cards drawn beneath the top card. */
export const VISIBLE_STACK_DEPTH = 2;

/** Returns the transform of the card that lies `depth` cards beneath the top of the stack. */
export function getStackTransform(depth: number, cardWidth: number) {
  "worklet";
  return [{ translateY: depth * cardWidth * 0.035 }, { scale: 1 - depth * 0.03 }];
}
