import { hasType, type CardFace } from "@cardloft/rules/cards";

/** Code points in the Mana font, by the text between the braces of a symbol. */
const CODE_POINT_BY_SYMBOL: Record<string, number> = {
  W: 0xe600,
  U: 0xe601,
  B: 0xe602,
  R: 0xe603,
  G: 0xe604,
  C: 0xe904,
  X: 0xe615,
  Y: 0xe616,
  Z: 0xe617,
  P: 0xea32,
  H: 0xe618,
  S: 0xe619,
  T: 0xe61a,
  Q: 0xe61b,
  E: 0xe907,
  PW: 0xe623,
  TK: 0xe9c4,
  CHAOS: 0xe61d,
  "½": 0xe902,
  "∞": 0xe903,
  ...Object.fromEntries(Array.from({ length: 16 }, (_, amount) => [amount, 0xe605 + amount])),
  ...Object.fromEntries(Array.from({ length: 5 }, (_, index) => [16 + index, 0xe62a + index])),
};

const PHYREXIAN_GLYPH = String.fromCharCode(0xe618);

const BACKGROUND_BY_COLOR: Record<string, string> = {
  W: "#FAF3C8",
  U: "#A9D3F0",
  B: "#B8ADB5",
  R: "#F3A181",
  G: "#9DD0A6",
};
const GENERIC_BACKGROUND = "#D3CDC7";

const CODE_POINT_BY_TYPE = {
  Creature: 0xe61f,
  Planeswalker: 0xe623,
  Battle: 0xe9d1,
  Land: 0xe622,
  Instant: 0xe621,
  Sorcery: 0xe624,
  Artifact: 0xe61e,
  Enchantment: 0xe620,
};

export interface SymbolPart {
  /** A Mana font glyph, or the symbol's own text when `isGlyph` is false. */
  text: string;
  isGlyph: boolean;
  background: string;
}

/** Returns one part for a plain or Phyrexian symbol, and two for a hybrid symbol. */
export function getSymbolParts(symbol: string): SymbolPart[] {
  const isPhyrexian = symbol.endsWith("/P");
  return symbol
    .replace(/\/P$/, "")
    .split("/")
    .map((part) => {
      const codePoint = CODE_POINT_BY_SYMBOL[part];
      const glyph = isPhyrexian ? PHYREXIAN_GLYPH : codePoint && String.fromCharCode(codePoint);
      return {
        text: glyph || part,
        isGlyph: Boolean(glyph),
        background: BACKGROUND_BY_COLOR[part] ?? GENERIC_BACKGROUND,
      };
    });
}

/** Returns the Mana font glyph for the card type of `face`, or "" when there is none. */
export function getTypeGlyph(face: CardFace): string {
  const entry = Object.entries(CODE_POINT_BY_TYPE).find(([type]) =>
    hasType({ faces: [face] }, type),
  );
  return entry ? String.fromCharCode(entry[1]) : "";
}

export const COLOR_NAMES: Record<string, string> = {
  W: "White",
  U: "Blue",
  B: "Black",
  R: "Red",
  G: "Green",
  C: "Colourless",
};

const SYMBOL_NAMES: Record<string, string> = {
  ...COLOR_NAMES,
  P: "2 life",
  S: "Snow",
  T: "Tap",
  Q: "Untap",
  E: "Energy",
};

/** Returns the words that a screen reader says for `symbol`, such as "White or Blue". */
export function describeSymbol(symbol: string): string {
  return symbol
    .split("/")
    .map((part) => SYMBOL_NAMES[part] ?? part)
    .join(" or ");
}
