import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import {
  CONTENT_COLORS,
  FONT_FAMILIES,
  getContentColor,
  PALETTES,
  useScopedColorScheme,
  type ContentColor,
  type Palette,
} from "../../theme";

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 15 },
});

function createColorStyles(palette: Palette): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(
      CONTENT_COLORS.map((color) => [color, { color: getContentColor(palette, color) }]),
    ),
  );
}

const COLOR_STYLES = {
  light: createColorStyles(PALETTES.light),
  dark: createColorStyles(PALETTES.dark),
};
const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ContentColor;
  /** Gives all digits one width, for counters and prices. */
  isTabular?: boolean;
}

/** Font and colour come from `variant` and `color`; use `className` for layout only. */
export function Text({
  variant = "body",
  color = "foreground",
  isTabular = false,
  style,
  className,
  ...props
}: TextProps) {
  // In the preview NativeWind appends to the `style` array, so a memoised one would keep old classes.
  "use no memo";
  const colorStyles = COLOR_STYLES[useScopedColorScheme()];
  const textStyle = [TEXT_STYLES[variant], colorStyles[color], isTabular && styles.tabular, style];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // NativeWind's wrapper is a second component, which text without classes does not need.
      cssInterop={className !== undefined}
      className={className}
      style={textStyle}
      {...props}
    />
  );
}
