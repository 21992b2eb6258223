import { isBasicLand, parseManaSymbols, type Card, type CardFace } from "@cardloft/rules/cards";
import { View, type ViewStyle } from "react-native";

import { GradientFill } from "../ui/gradient-fill";
import { CARD_INK, getCardPalette, RARITY_COLORS } from "./art-palettes";
import { CardArt } from "./card-art";
import {
  COMPACT_CARD_WIDTH,
  fitFontSize,
  getSideFaces,
  RULES_LINE_HEIGHT,
  type CardSide,
} from "./card-layout";
import { FaceText } from "./face-text";
import { getTypeGlyph } from "./mana-glyphs";
import { ManaCost, ManaSymbol, SymbolText } from "./mana-symbols";

export interface DrawnFaceProps {
  card: Card;
  side: CardSide;
  width: number;
}

/** All lengths are in percent of the card's width. */
const REGULAR_METRICS = {
  border: 3.4,
  frame: 2.4,
  nameBar: 11,
  art: 58,
  typeBar: 9,
  text: 42,
  statistics: 5,
};
const COMPACT_METRICS = {
  border: 2.6,
  frame: 2,
  nameBar: 15,
  art: 53,
  typeBar: 12,
  text: 43,
  statistics: 10,
};
const BOX_GAP = 1.4;
const MINIMUM_COMPACT_FONT_SIZE = 6.5;

function getStatistics({ power, toughness, loyalty }: CardFace): string | undefined {
  return power === undefined ? loyalty : `${power}/${toughness}`;
}

/** Appends the further faces of a split, flip or adventure card to the first face's text. */
function getRulesText([first, ...others]: [CardFace, ...CardFace[]]): string {
  const otherTexts = others.map(
    (face) => `◆ ${face.name} ${face.manaCost} · ${face.typeLine}\n${face.rulesText}`,
  );
  return [first.rulesText, ...otherTexts].filter(Boolean).join("\n");
}

/** A complete, readable Magic card drawn from catalog data. Fills its parent. */
export function MagicFace({ card, side, width }: DrawnFaceProps) {
  const faces = getSideFaces(card, side);
  const [face] = faces;
  const palette = getCardPalette(card, face);
  const isCompact = width < COMPACT_CARD_WIDTH;
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const unit = width / 100;
  const symbolCount = parseManaSymbols(face.manaCost).length;
  const statistics = getStatistics(face);
  const typeLine = isCompact ? face.typeLine.split(" — ")[0] : face.typeLine;
  const boxStyle: ViewStyle = {
    backgroundColor: palette.textBox,
    borderRadius: 2.2 * unit,
    paddingHorizontal: 3 * unit,
  };
  const barStyle: ViewStyle = { ...boxStyle, flexDirection: "row", alignItems: "center" };
  const fitLine = (text: string, lineWidth: number, maximum: number) =>
    unit * Math.max(maximum * 0.5, Math.min(maximum, lineWidth / (text.length * 0.54)));

  return (
    <View style={{ flex: 1, padding: metrics.border * unit, backgroundColor: CARD_INK }}>
      <View style={{ flex: 1, padding: metrics.frame * unit, gap: BOX_GAP * unit }}>
        <GradientFill colors={palette.frame} borderRadius={2.6 * unit} />
        <View style={[barStyle, { height: metrics.nameBar * unit }]}>
          <FaceText
            font="extraBold"
            fontSize={isCompact ? 9 * unit : fitLine(face.name, 77 - symbolCount * 6.7, 5.8)}
            style={{ flex: 1 }}
          >
            {face.name}
          </FaceText>
          {!isCompact && <ManaCost manaCost={face.manaCost} size={6.2 * unit} />}
        </View>
        <View style={{ height: metrics.art * unit, borderRadius: 1.6 * unit, overflow: "hidden" }}>
          <CardArt seed={face.name} palette={palette} aspectRatio={89 / metrics.art} />
          <FaceText
            font="mana"
            fontSize={(isCompact ? 10 : 7) * unit}
            style={{ position: "absolute", left: 3 * unit, bottom: 2 * unit, color: "#FFFFFFD9" }}
          >
            {getTypeGlyph(face)}
          </FaceText>
          {isCompact && (
            <View style={{ position: "absolute", top: 2.5 * unit, right: 2.5 * unit }}>
              <ManaCost manaCost={face.manaCost} size={Math.min(13, 78 / symbolCount) * unit} />
            </View>
          )}
        </View>
        <View style={[barStyle, { height: metrics.typeBar * unit }]}>
          <FaceText
            fontSize={isCompact ? 7.4 * unit : fitLine(face.typeLine, 76, 4.7)}
            style={{ flex: 1 }}
          >
            {typeLine}
          </FaceText>
          <View
            style={{
              width: metrics.typeBar * unit * 0.46,
              aspectRatio: 1,
              borderRadius: 0.8 * unit,
              backgroundColor: RARITY_COLORS[card.rarity],
              transform: [{ rotate: "45deg" }],
            }}
          />
        </View>
        <View style={[boxStyle, { flex: 1, paddingTop: 2 * unit, overflow: "hidden" }]}>
          {isBasicLand(card) ? (
            <View style={{ flex: 1, alignItems: "center", justifyContent: "center" }}>
              <ManaSymbol symbol={card.colorIdentity[0] ?? "C"} size={28 * unit} />
            </View>
          ) : (
            <RulesText
              text={getRulesText(faces)}
              width={width}
              height={(metrics.text - (statistics === undefined ? 0 : metrics.statistics)) * unit}
            />
          )}
        </View>
      </View>
      {statistics !== undefined && (
        <StatisticsBox text={statistics} width={width} color={palette.textBox} />
      )}
    </View>
  );
}

function RulesText({ text, width, height }: { text: string; width: number; height: number }) {
  const isCompact = width < COMPACT_CARD_WIDTH;
  const fontSize = isCompact
    ? Math.max(MINIMUM_COMPACT_FONT_SIZE, width * 0.068)
    : fitFontSize(text, {
        width: width * 0.82,
        height,
        minimumFontSize: width * 0.022,
        maximumFontSize: width * 0.05,
      });
  const lineCount = Math.max(1, Math.floor(height / (fontSize * RULES_LINE_HEIGHT)));
  return (
    <FaceText font="semiBold" fontSize={fontSize} numberOfLines={isCompact ? lineCount : undefined}>
      <SymbolText text={text} fontSize={fontSize} />
    </FaceText>
  );
}

function StatisticsBox({ text, width, color }: { text: string; width: number; color: string }) {
  const fontSize = width * (width < COMPACT_CARD_WIDTH ? 0.095 : 0.06);
  return (
    <View
      style={{
        position: "absolute",
        right: width * 0.04,
        bottom: width * 0.028,
        paddingHorizontal: fontSize * 0.6,
        paddingVertical: width * 0.01,
        borderWidth: Math.max(1, width * 0.007),
        borderColor: CARD_INK,
        borderRadius: width * 0.03,
        backgroundColor: color,
      }}
    >
      <FaceText font="extraBold" fontSize={fontSize}>
        {text}
      </FaceText>
    </View>
  );
}
