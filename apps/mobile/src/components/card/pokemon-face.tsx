/** @jsxImportSource react */
import type { Attack, CardFace } from "@cardloft/rules/cards";
import { getRarityLabel } from "@cardloft/rules/games";
import { View, type ViewStyle } from "react-native";

import { getGradientStyle } from "../../theme";
import { getCardPalette } from "./art-palettes";
import { CardArt } from "./card-art";
import { COMPACT_CARD_WIDTH, fitFontSize, RULES_LINE_HEIGHT } from "./card-layout";
import { FaceText } from "./face-text";
import type { DrawnFaceProps } from "./magic-face";
import { EnergySymbol, getEnergyStyle } from "./pokemon-energy";

/** All lengths are in percent of the card's width. */
const REGULAR_METRICS = { border: 3.6, padding: 3.4, name: 7, symbol: 7.6, art: 55, text: 52 };
const COMPACT_METRICS = { border: 3.2, padding: 3, name: 9.4, symbol: 11, art: 60, text: 46 };
const BORDER_GRADIENT = ["#FFE58A", "#F2BE2C"] as const;
/** Height of an attack's heading and margin, in lines of its text. */
const ATTACK_HEADING_LINE_COUNT = 2;
const ROW: ViewStyle = { flexDirection: "row", alignItems: "center" };

/** A complete, readable Pokémon card drawn from catalog data. Fills its parent. */
export function PokemonFace({ card, width }: DrawnFaceProps) {
  const [face] = card.faces;
  const isCompact = width < COMPACT_CARD_WIDTH;
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const unit = width / 100;
  const nameSize = isCompact
    ? metrics.name
    : Math.max(4.2, Math.min(metrics.name, 100 / face.name.length));
  return (
    <View style={{ ...getGradientStyle(BORDER_GRADIENT), flex: 1, padding: metrics.border * unit }}>
      <View
        style={{
          ...getGradientStyle(getEnergyStyle(face.colors[0]).background),
          flex: 1,
          padding: metrics.padding * unit,
          gap: 1.6 * unit,
          borderRadius: 2.4 * unit,
        }}
      >
        <View style={[ROW, { height: (metrics.symbol + 1.6) * unit, gap: unit }]}>
          <FaceText font="extraBold" fontSize={nameSize * unit} style={{ flex: 1 }}>
            {face.name}
          </FaceText>
          {!isCompact && <HitPoints face={face} fontSize={metrics.name * unit} />}
          {face.colors.map((energyType) => (
            <EnergySymbol key={energyType} energyType={energyType} size={metrics.symbol * unit} />
          ))}
        </View>
        <View
          style={{
            height: metrics.art * unit,
            overflow: "hidden",
            borderRadius: 1.6 * unit,
            borderWidth: 0.8 * unit,
            borderColor: "#FFFFFF",
          }}
        >
          <CardArt
            isDeferred={isCompact}
            seed={face.name}
            palette={getCardPalette(card)}
            aspectRatio={86 / metrics.art}
          />
          <View
            style={{
              position: "absolute",
              left: 0,
              bottom: 0,
              paddingHorizontal: 2.6 * unit,
              paddingTop: 0.8 * unit,
              borderTopRightRadius: 3 * unit,
              backgroundColor: "#FFFFFF",
            }}
          >
            {isCompact && face.hitPoints !== undefined ? (
              <HitPoints face={face} fontSize={9.4 * unit} />
            ) : (
              <FaceText fontSize={(isCompact ? 7.4 : 3.8) * unit}>
                {isCompact ? face.typeLine.split(" — ")[0] : face.typeLine}
              </FaceText>
            )}
          </View>
        </View>
        {isCompact ? (
          <CompactText face={face} unit={unit} />
        ) : (
          <RegularText face={face} unit={unit} />
        )}
        {!isCompact && (
          <View style={[ROW, { justifyContent: "space-between" }]}>
            <FaceText
              fontSize={3.2 * unit}
            >{`${card.setCode.toUpperCase()} ${card.collectorNo}`}</FaceText>
            <FaceText fontSize={3.2 * unit}>{getRarityLabel(card)}</FaceText>
          </View>
        )}
      </View>
    </View>
  );
}

function HitPoints({ face, fontSize }: { face: CardFace; fontSize: number }) {
  return (
    face.hitPoints !== undefined && (
      <View style={{ flexDirection: "row", alignItems: "baseline", gap: fontSize * 0.08 }}>
        <FaceText font="extraBold" fontSize={fontSize * 0.55}>
          HP
        </FaceText>
        <FaceText font="extraBold" fontSize={fontSize}>
          {face.hitPoints}
        </FaceText>
      </View>
    )
  );
}

interface FaceSectionProps {
  face: CardFace;
  /** One percent of the card's width, in points. */
  unit: number;
}

const TEXT_AREA: ViewStyle = { flex: 1, justifyContent: "space-evenly", overflow: "hidden" };

function RegularText({ face: { attacks = [], rulesText }, unit }: FaceSectionProps) {
  const attackTexts = attacks.map(
    ({ text }) => "\n".repeat(ATTACK_HEADING_LINE_COUNT - 1) + (text && `\n${text}`),
  );
  const fontSize = fitFontSize([rulesText, ...attackTexts].filter(Boolean).join("\n"), {
    width: 84 * unit,
    height: REGULAR_METRICS.text * unit,
    minimumFontSize: 2.2 * unit,
    maximumFontSize: 4.4 * unit,
  });
  return (
    <View style={TEXT_AREA}>
      {rulesText !== "" && <Paragraph text={rulesText} fontSize={fontSize} />}
      {attacks.map((attack, attackIndex) => (
        <View key={attackIndex}>
          <AttackHeading attack={attack} fontSize={fontSize * 1.3} />
          {attack.text !== "" && <Paragraph text={attack.text} fontSize={fontSize} />}
        </View>
      ))}
    </View>
  );
}

function CompactText({ face: { attacks = [], rulesText }, unit }: FaceSectionProps) {
  const fontSize = 7.2 * unit;
  const lineCount = Math.floor((COMPACT_METRICS.text * unit) / (fontSize * RULES_LINE_HEIGHT));
  return (
    <View style={TEXT_AREA}>
      {attacks.length === 0 && (
        <Paragraph text={rulesText} fontSize={fontSize} lineCount={lineCount} />
      )}
      {attacks.map((attack, attackIndex) => (
        <AttackHeading key={attackIndex} attack={attack} fontSize={fontSize} />
      ))}
    </View>
  );
}

interface ParagraphProps {
  text: string;
  fontSize: number;
  lineCount?: number;
}

function Paragraph({ text, fontSize, lineCount }: ParagraphProps) {
  return (
    <FaceText font="semiBold" fontSize={fontSize} numberOfLines={lineCount}>
      {text}
    </FaceText>
  );
}

function AttackHeading({ attack, fontSize }: { attack: Attack; fontSize: number }) {
  return (
    <View style={[ROW, { gap: fontSize * 0.35 }]}>
      <View style={[ROW, { gap: fontSize * 0.08 }]}>
        {attack.cost.map((energyType, costIndex) => (
          <EnergySymbol key={costIndex} energyType={energyType} size={fontSize} />
        ))}
      </View>
      <FaceText font="extraBold" fontSize={fontSize} style={{ flex: 1 }}>
        {attack.name}
      </FaceText>
      <FaceText font="extraBold" fontSize={fontSize}>
        {attack.damage}
      </FaceText>
    </View>
  );
}
