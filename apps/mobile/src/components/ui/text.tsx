import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { FONT_FAMILIES, getContentColor, usePalette, type ContentColor } from "../../theme";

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

const TABULAR_STYLE: TextStyle = { fontVariant: ["tabular-nums"] };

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
  ...props
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: getContentColor(palette, color) },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
