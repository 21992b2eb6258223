/** @jsxImportSource react */
import { isBasicLand, parseManaSymbols, type Card, type CardFace } from "@cardloft/rules/cards";
import { Text, View } from "react-native";

import { getGradientStyle } from "../../theme";
import { getCardPalette, RARITY_COLORS } from "./art-palettes";
import { CardArt } from "./card-art";
import {
  fitFontSize,
  getSideFaces,
  RULES_LINE_HEIGHT,
  truncateRulesText,
  type CardSide,
} from "./card-layout";
import { getMagicFaceLayout, type MagicFaceLayout } from "./magic-face-layout";
import { getTypeGlyph } from "./mana-glyphs";
import { GlyphText, ManaSymbol, ManaSymbolRow, SymbolText } from "./mana-symbols";

export interface DrawnFaceProps {
  card: Card;
  side: CardSide;
  width: number;
  isCovered?: boolean;
}

/** Printed text scales with the card, not with the system font size. */
const PRINTED_LINE = { allowFontScaling: false, numberOfLines: 1 };

/** More characters than one line of a compact face can show. */
const MAXIMUM_COMPACT_LINE_LENGTH = 32;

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

/** Estimates the font size, down to half of `maximum`, at which `text` fits `lineWidth`. */
function fitLine(text: string, lineWidth: number, maximum: number): number {
  return Math.max(maximum / 2, Math.min(maximum, lineWidth / (text.length * 0.54)));
}

/** A complete, readable Magic card drawn from catalog data. Its dark parent is its border. */
export function MagicFace({ card, side, width, isCovered }: DrawnFaceProps) {
  const faces = getSideFaces(card, side);
  const [face] = faces;
  const palette = getCardPalette(card, face);
  const layout = getMagicFaceLayout(width);
  const { isCompact, metrics, unit, styles } = layout;
  const costSymbols = parseManaSymbols(face.manaCost);
  const costWidth = costSymbols.length * 6.7;
  const statistics = getStatistics(face);
  const boxColor = { backgroundColor: palette.textBox };
  const isBasic = isBasicLand(card);
  const regularNameStyle = {
    fontSize: fitLine(face.name, 77 - costWidth, metrics.nameFont) * unit,
    paddingRight: (costWidth + 3) * unit,
  };
  const regularTypeStyle = { fontSize: fitLine(face.typeLine, 76, metrics.typeFont) * unit };

  return (
    <View style={[styles.frame, getGradientStyle(palette.frame)]}>
      <Text {...PRINTED_LINE} style={[styles.nameBar, boxColor, !isCompact && regularNameStyle]}>
        {face.name}
      </Text>
      <CardArt
        isDeferred={isCompact}
        seed={face.name}
        palette={palette}
        aspectRatio={89 / metrics.art}
        style={styles.art}
      >
        {!isCovered && (
          <Text allowFontScaling={false} style={styles.typeGlyph}>
            {getTypeGlyph(face)}
          </Text>
        )}
      </CardArt>
      {!isCovered && (
        <>
          <Text
            {...PRINTED_LINE}
            style={[styles.typeBar, boxColor, !isCompact && regularTypeStyle]}
          >
            {isCompact ? face.typeLine.split(" — ")[0] : face.typeLine}
          </Text>
          <View style={[styles.textBox, boxColor, isBasic && styles.landSymbol]}>
            {isBasic ? (
              <ManaSymbol symbol={card.colorIdentity[0] ?? "C"} size={28 * unit} />
            ) : (
              <RulesText
                text={getRulesText(faces)}
                layout={layout}
                height={(metrics.text - (statistics === undefined ? 0 : metrics.statistics)) * unit}
              />
            )}
          </View>
          <View style={[styles.rarityMark, { backgroundColor: RARITY_COLORS[card.rarity] }]} />
        </>
      )}
      <ManaSymbolRow
        symbols={costSymbols}
        size={(isCompact ? Math.min(13, 78 / costSymbols.length) : 6.2) * unit}
        style={styles.manaCost}
      />
      {statistics !== undefined && !isCovered && (
        <Text {...PRINTED_LINE} style={[styles.statistics, boxColor]}>
          {statistics}
        </Text>
      )}
    </View>
  );
}

interface RulesTextProps {
  text: string;
  layout: MagicFaceLayout;
  height: number;
}

/** A compact face clamps `text` to `height`; a regular one shrinks it to fit. */
function RulesText({ text, layout, height }: RulesTextProps) {
  const { isCompact, unit, compactRulesFontSize, styles } = layout;
  if (isCompact) {
    const lineCount = Math.max(1, Math.floor(height / (compactRulesFontSize * RULES_LINE_HEIGHT)));
    return (
      <Text allowFontScaling={false} numberOfLines={lineCount} style={styles.rulesText}>
        <GlyphText text={truncateRulesText(text, lineCount * MAXIMUM_COMPACT_LINE_LENGTH)} />
      </Text>
    );
  }
  const fontSize = fitFontSize(text, {
    width: 82 * unit,
    height,
    minimumFontSize: 2.2 * unit,
    maximumFontSize: 5 * unit,
  });
  return (
    <Text
      allowFontScaling={false}
      style={[styles.rulesText, { fontSize, lineHeight: fontSize * RULES_LINE_HEIGHT }]}
    >
      <SymbolText text={text} fontSize={fontSize} />
    </Text>
  );
}
