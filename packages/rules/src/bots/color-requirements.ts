import { getSymbolColors, isLand, parseManaSymbols, type Card, type ManaColor } from "../cards";

/** A land that produces more colours than this fits every deck. */
const MAX_LAND_COLOR_COUNT = 3;

/** Matches the symbols that generic mana or life can pay, such as `2/W` and `W/P`. */
const OPTIONAL_COLOR_SYMBOL = /^2\/|\/P$/;

/**
 * Returns one element per distinct coloured symbol of the front face, listing the colours that can
 * pay it: `{1}{W}{W}{U/B}` gives `[["W"], ["U", "B"]]`. A land uses its colour identity.
 */
export function getColorRequirements(card: Card): ManaColor[][] {
  if (isLand(card)) {
    const fitsEveryDeck = card.colorIdentity.length > MAX_LAND_COLOR_COUNT;
    return fitsEveryDeck ? [] : card.colorIdentity.map((color) => [color]);
  }
  return [...new Set(parseManaSymbols(card.faces[0].manaCost))]
    .filter((symbol) => !OPTIONAL_COLOR_SYMBOL.test(symbol))
    .map(getSymbolColors)
    .filter((colors) => colors.length > 0);
}
