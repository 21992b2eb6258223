import { pokemonCardImporter, pokemonSetImporter } from ".";

const SOURCE_CARD = {
  id: "tst1-7",
  name: "Testling",
  supertype: "Pokémon",
  subtypes: ["Stage 1", "ex"],
  hp: "90",
  types: ["Fire"],
  number: "7",
  rarity: "Common",
  abilities: [{ name: "Warm Up", text: "Draw a card.", type: "Ability" }],
  attacks: [{ name: "Singe", cost: ["Fire"], damage: "30", text: "", convertedEnergyCost: 1 }],
};
const SOURCE_SET = {
  id: "tst1",
  name: "Test",
  series: "Tests",
  printedTotal: 9,
  releaseDate: "2025/03/28",
};

const parseCard = (overrides) => pokemonCardImporter.parse({ ...SOURCE_CARD, ...overrides }).card;
const parseSet = (overrides) => pokemonSetImporter.parse({ ...SOURCE_SET, ...overrides }).set;
const withPrices = (prices) => ({ cardmarket: { updatedAt: "2025/04/25", prices } });

test("cards and sets are told apart", () => {
  expect([SOURCE_CARD, SOURCE_SET].map(pokemonCardImporter.accepts)).toEqual([true, false]);
  expect([SOURCE_CARD, SOURCE_SET].map(pokemonSetImporter.accepts)).toEqual([false, true]);
});

test("a set without printedTotal is accepted", () => {
  const { printedTotal: _, ...set } = SOURCE_SET;

  expect(pokemonSetImporter.accepts(set)).toBe(true);
});

test("a card with an empty cardmarket object has no price", () => {
  expect(parseCard({ cardmarket: {} })).toMatchObject({ priceCentsByVariant: {}, priceDate: null });
});

test("a card's face has its hit points, type, abilities and attacks", () => {
  expect(parseCard({}).faces).toEqual([
    {
      name: "Testling",
      manaCost: "",
      typeLine: "Pokémon — Stage 1 ex",
      rulesText: "Warm Up: Draw a card.",
      colors: ["Fire"],
      hitPoints: "90",
      attacks: [{ name: "Singe", cost: ["Fire"], damage: "30", text: "" }],
    },
  ]);
});

test("a card without a set field belongs to the set in its id", () => {
  expect(parseCard({}).setId).toBe(parseSet({}).id);
});

test("a card with a set field describes its set", () => {
  expect(pokemonCardImporter.parse({ ...SOURCE_CARD, set: SOURCE_SET }).set).toEqual(parseSet({}));
});

test.each([
  ["Uncommon", "uncommon"],
  ["Rare", "rare"],
  ["Rare Ultra", "mythic"],
  ["Ultra Rare", "mythic"],
  ["Holo Rare V", "mythic"],
  ["Rare Holo ex", "mythic"],
  ["Illustration Rare", "special"],
  ["MEGA_ATTACK_RARE", "special"],
])("the printed rarity %s is kept and maps to %s", (printedRarity, rarity) => {
  expect(parseCard({ rarity: printedRarity })).toMatchObject({ rarity, printedRarity });
});

test("a card without a rarity is common", () => {
  expect(parseCard({ rarity: undefined }).rarity).toBe("common");
});

test.each([
  [{ rarity: "Common" }, ["normal", "reverseHolo"]],
  [{ rarity: "Rare", regulationMark: "F" }, ["normal", "reverseHolo"]],
  [{ rarity: "Rare", regulationMark: "G" }, ["holo", "reverseHolo"]],
  [{ rarity: "Double Rare" }, ["holo"]],
  [{ rarity: "Common", id: "base1-60" }, ["normal"]],
  [{ rarity: "Rare Holo", id: "base1-4" }, ["holo"]],
  [{ rarity: "Common", tcgplayer: { prices: { holofoil: {} } } }, ["holo"]],
])("the variants of %j are %j", (overrides, variants) => {
  expect(parseCard(overrides).variants).toEqual(variants);
});

test("each variant has its own price, dated by Cardmarket", () => {
  expect(parseCard(withPrices({ trendPrice: 0.29, reverseHoloTrend: 1.1 }))).toMatchObject({
    priceCentsByVariant: { normal: 29, reverseHolo: 110 },
    priceDate: "2025-04-25",
  });
});

test("a price of 0 is no price", () => {
  const card = parseCard(withPrices({ trendPrice: 0, reverseHoloTrend: 0 }));
  expect([card.priceCentsByVariant, card.priceDate]).toEqual([{}, null]);
});

test("a reverse holo price is ignored for a card without that variant", () => {
  const card = parseCard({ id: "base1-97", ...withPrices({ trendPrice: 1, reverseHoloTrend: 4 }) });
  expect(card.priceCentsByVariant).toEqual({ normal: 100 });
});

test("printings with an equal face share an oracle id", () => {
  expect(parseCard({ id: "tst1-70", rarity: "Hyper Rare" }).oracleId).toBe(parseCard({}).oracleId);
});

test("different cards with one name have different oracle ids", () => {
  expect(parseCard({ hp: "120" }).oracleId).not.toBe(parseCard({}).oracleId);
});

test("a card without a number is rejected", () => {
  expect(() => parseCard({ number: undefined })).toThrow(/number/);
});

test("a set uses the code that players know and an ISO date", () => {
  expect(parseSet({ ptcgoCode: "TST" })).toEqual({
    id: "pokemon:tst1",
    game: "pokemon",
    code: "tst",
    name: "Test",
    releaseDate: "2025-03-28",
    isSample: false,
  });
});
