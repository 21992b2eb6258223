import { readFileSync } from "node:fs";

import { getSet, listBoosterCards } from "@cardloft/catalog/queries";
import { getCardDataPath, openRealCatalog } from "@cardloft/catalog/testing";
import { generateBooster, getSlotRarity } from "@cardloft/rules/booster";
import { computePackOdds } from "@cardloft/rules/pack-odds";
import { createSeededRandom } from "@cardloft/rules/random";

const PACK_COUNT = 20_000;
const STANDARD_ERROR_LIMIT = 4;

/** Expects the share of `items` that satisfy `predicate` to be within sampling error. */
function expectFrequency(items, predicate, probability) {
  const frequency = items.filter(predicate).length / items.length;
  const standardError = Math.sqrt((probability * (1 - probability)) / items.length);
  expect(Math.abs(frequency - probability)).toBeLessThanOrEqual(
    STANDARD_ERROR_LIMIT * standardError,
  );
}

async function loadSet(setId) {
  const catalog = await openRealCatalog("sets");
  const { boosterSlots: slots } = await getSet(catalog, setId);
  const cards = await listBoosterCards(catalog, setId);
  await catalog.destroy();
  return { slots, cards };
}

describe.each(["mtg:blb", "pokemon:sv8"])(`${PACK_COUNT} packs of %s`, (setId) => {
  let slots;
  let cards;
  let packs;

  beforeAll(async () => {
    ({ slots, cards } = await loadSet(setId));
    const random = createSeededRandom(1);
    packs = Array.from({ length: PACK_COUNT }, () => generateBooster(cards, slots, random));
  });

  test("match the weights of every slot", () => {
    for (const { name, rarityWeights } of slots) {
      const slotCards = packs.flat().filter((pull) => pull.slotName === name);
      const totalWeight = Object.values(rarityWeights).reduce((sum, weight) => sum + weight, 0);
      for (const [rarity, weight] of Object.entries(rarityWeights)) {
        expectFrequency(
          slotCards,
          ({ card }) => getSlotRarity(card) === rarity,
          weight / totalWeight,
        );
      }
    }
  });

  test("match the odds that the odds sheet shows", () => {
    for (const { rarity, packProbability } of computePackOdds(cards, slots).rarities) {
      const hasRarity = (pack) => pack.some(({ card }) => getSlotRarity(card) === rarity);
      expectFrequency(packs, hasRarity, packProbability);
    }
  });

  test("yield every booster card", () => {
    expect(new Set(packs.flat().map(({ card }) => card.id)).size).toBe(cards.length);
  });

  test("yield only variants in which their cards are printed", () => {
    expect(packs.flat().filter(({ card, variant }) => !card.variants.includes(variant))).toEqual(
      [],
    );
  });
});

test.each(["base1", "sv3pt5", "sv8", "me1"])(
  "the rare slot of %s is within five points of its measured share of plain rares",
  async (setCode) => {
    const measuredPacks = JSON.parse(
      readFileSync(getCardDataPath("boosters", "pokemon-boosters.json"), "utf8"),
    );
    const measuredSlot = measuredPacks.find((pack) => pack.set === setCode).slots.at(-1);
    const { cards, slots } = await loadSet(`pokemon:${setCode}`);
    const [plainRare] = computePackOdds(cards, slots).slots.at(-1).rarities;
    expect(Math.abs(plainRare.probability - measuredSlot.rarity_probability.Rare)).toBeLessThan(
      0.05,
    );
  },
);
