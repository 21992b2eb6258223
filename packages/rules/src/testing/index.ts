import { getSymbolColors, MANA_COLORS, parseManaSymbols, type Card, type CardFace } from "../cards";

export { buildDeckEntry } from "./deck-entry";

/** Builds a `Card` for tests. Face fields in `overrides` describe its single face. */
export function buildCard(overrides: Partial<Card & CardFace> = {}): Card {
  const {
    name = "Test Bear",
    manaCost = "{1}{G}",
    typeLine = "Creature — Bear",
    rulesText = "",
    power,
    toughness,
    ...cardOverrides
  } = overrides;
  const symbols = parseManaSymbols(manaCost);
  const colors = MANA_COLORS.filter((color) => symbols.flatMap(getSymbolColors).includes(color));
  return {
    id: `id:${name}`,
    oracleId: `oracle:${name}`,
    game: "mtg",
    setId: "mtg:tst",
    setCode: "tst",
    setName: "Test Set",
    collectorNo: "1",
    name,
    printedName: null,
    layout: "normal",
    rarity: "common",
    printedRarity: "common",
    colors,
    colorIdentity: colors,
    manaValue: symbols.reduce((sum, symbol) => sum + (Number(symbol) || 1), 0),
    typeLine,
    faces: [{ name, manaCost, typeLine, rulesText, colors, power, toughness }],
    legalities: {
      standard: "legal",
      pioneer: "legal",
      modern: "legal",
      legacy: "legal",
      vintage: "legal",
      pauper: "legal",
      commander: "legal",
    },
    isDeckCard: true,
    variants: ["nonfoil", "foil"],
    priceCentsByVariant: {},
    priceDate: null,
    imageCount: 0,
    draftRating: 7,
    ...cardOverrides,
  };
}
