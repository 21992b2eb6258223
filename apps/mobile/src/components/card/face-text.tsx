/** @jsxImportSource react */
import { Text, type TextProps } from "react-native";

import { FONT_FAMILIES } from "../../theme";
import { CARD_INK } from "./art-palettes";
import { RULES_LINE_HEIGHT } from "./card-layout";

interface FaceTextProps extends TextProps {
  fontSize: number;
  font?: keyof typeof FONT_FAMILIES;
}

/** Text printed on a drawn card. It scales with the card, not with the system font size. */
export function FaceText({ fontSize, font = "bold", style, ...props }: FaceTextProps) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        {
          fontFamily: FONT_FAMILIES[font],
          fontSize,
          lineHeight: fontSize * RULES_LINE_HEIGHT,
          color: CARD_INK,
        },
        style,
      ]}
      {...props}
    />
  );
}
