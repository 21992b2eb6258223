/** @jsxImportSource react */
import { parseManaSymbols } from "@cardloft/rules/cards";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from "react-native";

import { FONT_FAMILIES, getGradientStyle } from "../../theme";
import { CARD_INK } from "./art-palettes";
import { describeSymbol, getSymbolParts, type SymbolPart } from "./mana-glyphs";

interface GlyphProps {
  part: SymbolPart;
  /** The diameter of the symbol, in which the glyph is centred. */
  size: number;
  /** The font size, as a share of `size`. */
  scale: number;
  style: TextStyle;
}

function Glyph({ part, size, scale, style }: GlyphProps) {
  const fontSize = (size * scale) / (part.isGlyph ? 1 : Math.max(1, part.text.length * 0.6));
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        part.isGlyph ? styles.manaFont : styles.textFont,
        { width: size, height: size, lineHeight: size, fontSize },
        style,
      ]}
    >
      {part.text}
    </Text>
  );
}

interface ManaSymbolProps {
  /** The text between the braces, such as `W`, `2`, `W/U`, `G/P` or `T`. */
  symbol: string;
  size?: number;
}

/** Decorative: the parent supplies the accessible name. */
export function ManaSymbol({ symbol, size = 18 }: ManaSymbolProps) {
  const [first, second] = getSymbolParts(symbol);
  if (!first) {
    return null;
  }
  if (!second) {
    return (
      <Glyph part={first} size={size} scale={0.74} style={{ backgroundColor: first.background }} />
    );
  }
  const getOffsetStyle = (offset: number): TextStyle => ({
    position: "absolute",
    left: size * offset,
    top: size * offset,
  });
  return (
    <View
      style={[
        { width: size, height: size, borderRadius: size / 2 },
        getGradientStyle([`${first.background} 50%`, `${second.background} 50%`]),
      ]}
    >
      <Glyph part={first} size={size} scale={0.42} style={getOffsetStyle(-0.17)} />
      <Glyph part={second} size={size} scale={0.42} style={getOffsetStyle(0.17)} />
    </View>
  );
}

interface ManaSymbolRowProps {
  symbols: readonly string[];
  size?: number;
  style?: ViewStyle;
}

/** A row of symbols with one accessible name, such as a deck's colours. */
export function ManaSymbolRow({ symbols, size = 18, style }: ManaSymbolRowProps) {
  if (symbols.length === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={symbols.map(describeSymbol).join(", ")}
      style={[styles.row, { gap: size * 0.08 }, style]}
    >
      {symbols.map((symbol, index) => (
        <ManaSymbol key={index} symbol={symbol} size={size} />
      ))}
    </View>
  );
}

export function ManaCost({ manaCost, size }: { manaCost: string; size?: number }) {
  return <ManaSymbolRow symbols={parseManaSymbols(manaCost)} size={size} />;
}

/** Returns the segments of `text`, with each `{…}` symbol passed through `renderSymbol`. */
function replaceSymbols(text: string, renderSymbol: (symbol: string) => ReactNode): ReactNode[] {
  // With a capture group, `split` puts the symbols at the odd indexes.
  return text
    .split(/\{([^{}]+)\}/)
    .map((segment, index) =>
      index % 2 === 0 ? segment : <Fragment key={index}>{renderSymbol(segment)}</Fragment>,
    );
}

/** Renders `text` with its `{…}` symbols drawn inline. Use it inside a `Text` of `fontSize`. */
export function SymbolText({ text, fontSize }: { text: string; fontSize: number }) {
  const size = fontSize * 0.95;
  // An inline view stands on the baseline. The symbol hangs slightly below it.
  return replaceSymbols(text, (symbol) => (
    <View role="img" aria-label={describeSymbol(symbol)} style={{ width: size + 1, height: size }}>
      <View style={{ position: "absolute", left: 0.5, top: fontSize * 0.14 }}>
        <ManaSymbol symbol={symbol} size={size} />
      </View>
    </View>
  ));
}

/** Like `SymbolText`, for small print: a symbol is a bare glyph, which needs no native view. */
export function GlyphText({ text }: { text: string }) {
  return replaceSymbols(text, (symbol) =>
    getSymbolParts(symbol).map((part, index) => (
      <Fragment key={index}>
        {index > 0 && "/"}
        {part.isGlyph ? <Text style={styles.manaFont}>{part.text}</Text> : part.text}
      </Fragment>
    )),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  glyph: {
    borderRadius: 999,
    color: CARD_INK,
    textAlign: "center",
    includeFontPadding: false,
  },
  manaFont: { fontFamily: FONT_FAMILIES.mana },
  textFont: { fontFamily: FONT_FAMILIES.extraBold },
});
