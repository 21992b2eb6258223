import { MANA_COLORS, type ManaColor } from "./card";

/** Splits `{2}{W/U}` into `["2", "W/U"]`. */
export function parseManaSymbols(manaCost: string): string[] {
  return (manaCost.match(/\{[^{}]+\}/g) ?? []).map((symbol) => symbol.slice(1, -1));
}

/** Returns the colours that can pay `symbol`: two for a hybrid symbol, none for a generic one. */
export function getSymbolColors(symbol: string): ManaColor[] {
  const parts = symbol.split("/");
  return MANA_COLORS.filter((color) => parts.includes(color));
}
