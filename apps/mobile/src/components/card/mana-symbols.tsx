import { parseManaSymbols } from "@cardloft/rules/cards";
import { LinearGradient } from "expo-linear-gradient";
import { Fragment } from "react";
import { StyleSheet, Text, View } from "react-native";

import { FONT_FAMILIES } from "../../theme";
import { CARD_INK } from "./art-palettes";
import { describeSymbol, getSymbolParts, type SymbolPart } from "./mana-glyphs";

function Glyph({ part, size, offset = 0 }: { part: SymbolPart; size: number; offset?: number }) {
  return (
    <Text
      allowFontScaling={false}
      style={{
        position: "absolute",
        fontFamily: part.isGlyph ? FONT_FAMILIES.mana : FONT_FAMILIES.extraBold,
        fontSize: part.isGlyph ? size : size / Math.max(1, part.text.length * 0.6),
        color: CARD_INK,
        includeFontPadding: false,
        transform: [{ translateX: offset }, { translateY: offset }],
      }}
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
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: first.background,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
      }}
    >
      {second ? (
        <>
          <LinearGradient
            colors={[first.background, second.background]}
            locations={[0.5, 0.5]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
          <Glyph part={first} size={size * 0.42} offset={-size * 0.17} />
          <Glyph part={second} size={size * 0.42} offset={size * 0.17} />
        </>
      ) : (
        <Glyph part={first} size={size * 0.74} />
      )}
    </View>
  );
}

interface ManaSymbolRowProps {
  symbols: readonly string[];
  size?: number;
}

/** A row of symbols with one accessible name, such as a deck's colours. */
export function ManaSymbolRow({ symbols, size = 18 }: ManaSymbolRowProps) {
  if (symbols.length === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={symbols.map(describeSymbol).join(", ")}
      style={{ flexDirection: "row", gap: size * 0.08 }}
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

/** Renders `text` with its `{…}` symbols drawn inline. Use it inside a `Text` of `fontSize`. */
export function SymbolText({ text, fontSize }: { text: string; fontSize: number }) {
  // With a capture group, `split` puts the symbols at the odd indexes.
  return text.split(/\{([^{}]+)\}/).map((segment, index) =>
    index % 2 === 0 ? (
      <Fragment key={index}>{segment}</Fragment>
    ) : (
      <View
        key={index}
        role="img"
        aria-label={describeSymbol(segment)}
        style={{ paddingHorizontal: 0.5, transform: [{ translateY: fontSize * 0.14 }] }}
      >
        <ManaSymbol symbol={segment} size={fontSize * 0.95} />
      </View>
    ),
  );
}
