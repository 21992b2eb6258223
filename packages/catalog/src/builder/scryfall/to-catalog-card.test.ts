import { buildScryfallCard } from "../../testing/scryfall-fixtures";
import { scryfallCardSchema } from "./card-schema";
import { toCatalogCard } from "./to-catalog-card";

const convertCard = (overrides) =>
  toCatalogCard(scryfallCardSchema.parse(buildScryfallCard(overrides)));
const buildFace = (name, overrides) => ({
  name,
  type_line: "Creature — Bear",
  image_uris: { normal: `${name}.jpg`, large: `${name}-large.jpg` },
  ...overrides,
});

test("converts prices to exact cents and omits missing ones", () => {
  expect(convertCard({ prices: { eur: "0.29", eur_foil: null } }).priceCentsByVariant).toEqual({
    nonfoil: 29,
  });
});

test("reads the colours and images of a double-faced card from its faces", () => {
  const faces = [buildFace("Day", { colors: ["W"] }), buildFace("Night", { colors: ["B"] })];
  expect(convertCard({ layout: "transform", colors: undefined, card_faces: faces })).toMatchObject({
    name: "Day // Night",
    colors: ["W"],
    imageCount: 2,
  });
});

test("derives the colours of a split card's faces from their costs", () => {
  const faces = [
    { name: "Ebb", mana_cost: "{U}" },
    { name: "Flow", mana_cost: "{G/W}" },
  ];
  const card = convertCard({ layout: "split", card_faces: faces });
  expect(card.faces.map((face) => face.colors)).toEqual([["U"], ["W", "G"]]);
});

test("treats a reversible card as the card on its front", () => {
  const face = buildFace("Twin", { oracle_id: "twin", cmc: 3 });
  const missingFields = { oracle_id: undefined, cmc: undefined, type_line: undefined };
  expect(
    convertCard({ layout: "reversible_card", card_faces: [face, face], ...missingFields }),
  ).toMatchObject({
    name: "Twin",
    oracleId: "twin",
    manaValue: 3,
    typeLine: "Creature — Bear",
  });
});

test("keeps the printed rarity of a bonus card", () => {
  expect(convertCard({ rarity: "bonus" })).toMatchObject({
    rarity: "special",
    printedRarity: "bonus",
  });
});

test("accepts an unknown layout", () => {
  expect(convertCard({ layout: "origami" })).toMatchObject({ layout: "origami", isDeckCard: true });
});

test.each(["flavor_name", "printed_name"])("takes the printed title from %s", (field) => {
  expect(convertCard({ [field]: "Honey Thief" }).printedName).toBe("Honey Thief");
});

test.each([
  { layout: "token" },
  { layout: "emblem" },
  { layout: "flip", type_line: "Token Enchantment — Aura" },
  { type_line: "Artifact — Attraction" },
  { layout: "meld", all_parts: [{ name: "Test Bear", component: "meld_result" }] },
])("keeps %j out of decks and packs", (overrides) => {
  expect(convertCard(overrides)).toMatchObject({ isDeckCard: false, isBoosterCard: false });
});

test.each([
  { released_at: "2020-01-01" },
  { collector_number: "300" },
  { released_at: "2026-06-01", promo: true },
  { released_at: "2026-06-01", lang: "ja" },
  { released_at: "2026-06-01", prices: {} },
])("prefers an ordinary printing to %j", (overrides) => {
  expect(convertCard(overrides).defaultPriority).toBeLessThan(convertCard().defaultPriority);
});
