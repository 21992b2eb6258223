import { StyleSheet } from "react-native";

import { FONT_FAMILIES } from "../../theme";
import { CARD_INK } from "./art-palettes";
import { COMPACT_CARD_WIDTH, RULES_LINE_HEIGHT } from "./card-layout";

/** All lengths are in percent of the card's width. */
const REGULAR_METRICS = {
  border: 3.4,
  frame: 2.4,
  nameBar: 11,
  nameFont: 5.8,
  art: 58,
  typeGlyphFont: 7,
  typeBar: 9,
  typeFont: 4.7,
  text: 42,
  statistics: 5,
  statisticsFont: 6,
};
const COMPACT_METRICS = {
  border: 2.6,
  frame: 2,
  nameBar: 15,
  nameFont: 9,
  art: 53,
  typeGlyphFont: 10,
  typeBar: 12,
  typeFont: 7.4,
  text: 43,
  statistics: 10,
  statisticsFont: 9.5,
};
const BOX_GAP = 1.4;
const BOX_PADDING = 3;
const MINIMUM_COMPACT_FONT_SIZE = 6.5;

function createMagicFaceLayout(width: number) {
  const isCompact = width < COMPACT_CARD_WIDTH;
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const unit = width / 100;
  const rarityMarkSize = metrics.typeBar * 0.46;
  const typeBarTop = metrics.frame + metrics.nameBar + metrics.art + 2 * BOX_GAP;
  const compactRulesFontSize = Math.max(MINIMUM_COMPACT_FONT_SIZE, 6.8 * unit);

  const box = {
    borderRadius: 2.2 * unit,
    paddingHorizontal: BOX_PADDING * unit,
    overflow: "hidden",
  } as const;
  const createTextStyle = (fontFamily: string, fontSize: number) => ({
    fontFamily,
    fontSize,
    lineHeight: fontSize * RULES_LINE_HEIGHT,
    color: CARD_INK,
  });
  const styles = StyleSheet.create({
    frame: {
      flex: 1,
      margin: metrics.border * unit,
      padding: metrics.frame * unit,
      gap: BOX_GAP * unit,
      borderRadius: 2.6 * unit,
    },
    nameBar: {
      ...box,
      ...createTextStyle(FONT_FAMILIES.extraBold, metrics.nameFont * unit),
      height: metrics.nameBar * unit,
      lineHeight: metrics.nameBar * unit,
    },
    manaCost: {
      position: "absolute",
      top: (metrics.frame + (isCompact ? metrics.nameBar + BOX_GAP + 2.5 : 2.4)) * unit,
      right: (metrics.frame + (isCompact ? 2.5 : BOX_PADDING)) * unit,
    },
    art: { height: metrics.art * unit, borderRadius: 1.6 * unit },
    typeGlyph: {
      ...createTextStyle(FONT_FAMILIES.mana, metrics.typeGlyphFont * unit),
      position: "absolute",
      left: 3 * unit,
      bottom: 2 * unit,
      color: "#FFFFFFD9",
    },
    typeBar: {
      ...box,
      ...createTextStyle(FONT_FAMILIES.bold, metrics.typeFont * unit),
      height: metrics.typeBar * unit,
      lineHeight: metrics.typeBar * unit,
      paddingRight: (BOX_PADDING + rarityMarkSize) * unit,
    },
    rarityMark: {
      position: "absolute",
      top: (typeBarTop + (metrics.typeBar - rarityMarkSize) / 2) * unit,
      right: (metrics.frame + BOX_PADDING) * unit,
      width: rarityMarkSize * unit,
      height: rarityMarkSize * unit,
      borderRadius: 0.8 * unit,
      transform: [{ rotate: "45deg" }],
    },
    textBox: { ...box, flex: 1, paddingTop: 2 * unit },
    landSymbol: { alignItems: "center", justifyContent: "center" },
    rulesText: createTextStyle(FONT_FAMILIES.semiBold, compactRulesFontSize),
    statistics: {
      ...createTextStyle(FONT_FAMILIES.extraBold, metrics.statisticsFont * unit),
      position: "absolute",
      right: (4 - metrics.border) * unit,
      bottom: (2.8 - metrics.border) * unit,
      paddingHorizontal: metrics.statisticsFont * 0.6 * unit,
      paddingVertical: unit,
      borderWidth: Math.max(1, 0.7 * unit),
      borderColor: CARD_INK,
      borderRadius: 3 * unit,
    },
  });
  return { isCompact, metrics, unit, compactRulesFontSize, styles };
}

export type MagicFaceLayout = ReturnType<typeof createMagicFaceLayout>;

const layoutByWidth = new Map<number, MagicFaceLayout>();

/** Returns the measures and styles of a face of `width` points. All cards of a grid share them. */
export function getMagicFaceLayout(width: number): MagicFaceLayout {
  const layout = layoutByWidth.get(width) ?? createMagicFaceLayout(width);
  layoutByWidth.set(width, layout);
  return layout;
}
