export * from "./fonts";
export * from "./gradient";
export * from "./palette";
export * from "./theme-scope";

/** Horizontal screen margin, in points. */
export const GUTTER = 16;
/** Space between sibling panels and grid cells, in points. */
export const GAP = 12;
/** Shadow of floating surfaces, such as the tab bar and toasts. */
export const FLOATING_SHADOW = "0 8px 24px rgba(36, 16, 92, 0.18)";
