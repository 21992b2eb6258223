import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import Papa from "papaparse";

import { getCard, listSets } from "../../queries";
import { getCardDataPath, openRealCatalog } from "../../testing";
import { pokemonCardImporter } from ".";
import { getRarityTier } from "./rarity";

let catalog;

beforeAll(async () => {
  catalog = await openRealCatalog("sets");
});
afterAll(() => catalog.destroy());

test("each set counts its secret cards and has packs, but no draft", async () => {
  const sets = await listSets(catalog, "pokemon");
  expect(
    sets.map((set) => [set.code, set.cardCount, set.boosterSlots.length, set.isDraftable]),
  ).toEqual([
    ["meg", 188, 5, false],
    ["ssp", 252, 5, false],
    ["mew", 207, 5, false],
    ["bs", 102, 3, false],
  ]);
});

test("a card keeps its printed rarity and Cardmarket's price date", async () => {
  expect(await getCard(catalog, "base1-4")).toMatchObject({
    name: "Charizard",
    printedRarity: "Rare Holo",
    priceCentsByVariant: { holo: 171_998 },
    priceDate: "2025-04-25",
  });
});

test("of all rarity strings, only the plain ones map below the mythic tier", () => {
  const text = readFileSync(getCardDataPath("bulk", "pokemon-rarities.csv"), "utf8");
  const printedRarities = Papa.parse(text, { header: true, skipEmptyLines: true }).data.map(
    (row) => row.rarity,
  );
  const lowerRarities = printedRarities.filter(
    (rarity) => !["mythic", "special"].includes(getRarityTier(rarity)),
  );
  expect(lowerRarities).toEqual(["Common", "Uncommon", "Rare", ""]);
});

test.each(["base1", "sv3pt5", "sv8"])("inferred variants equal TCGplayer's in %s", (setId) => {
  const bytes = readFileSync(getCardDataPath("catalog", "pokemon", `${setId}.json.gz`));
  const cards = JSON.parse(gunzipSync(bytes).toString()).data;
  const getVariants = (card) => [card.id, pokemonCardImporter.parse(card).card.variants];
  expect(cards.map((card) => getVariants({ ...card, tcgplayer: undefined }))).toEqual(
    cards.map(getVariants),
  );
});
