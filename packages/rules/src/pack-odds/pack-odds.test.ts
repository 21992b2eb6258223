import fc from "fast-check";

import { RARITIES } from "../cards";
import { buildCard } from "../testing";
import { computePackOdds } from ".";

const buildCards = (...rarities) => rarities.map((rarity) => buildCard({ rarity }));
const rareSlot = { name: "Rare", cardCount: 2, rarityWeights: { rare: 3, mythic: 1 } };

test("slot weights become probabilities", () => {
  const odds = computePackOdds(buildCards("rare", "mythic"), [rareSlot]);
  expect(odds.slots[0].rarities).toEqual([
    { rarity: "rare", probability: 0.75 },
    { rarity: "mythic", probability: 0.25 },
  ]);
});

test("the odds of a rarity combine every card of the pack", () => {
  const odds = computePackOdds(buildCards("rare", "mythic"), [rareSlot]);
  expect(odds.rarities).toContainEqual({
    rarity: "mythic",
    expectedCardCount: 0.5,
    packProbability: 1 - 0.75 * 0.75,
  });
});

test("a set without mythics gives their weight to rares", () => {
  const odds = computePackOdds(buildCards("common", "rare"), [rareSlot]);
  expect(odds.rarities).toEqual([{ rarity: "rare", expectedCardCount: 2, packProbability: 1 }]);
});

test("expected card counts sum to the pack size", () => {
  const rarity = fc.constantFrom(...RARITIES);
  const slot = fc.record({
    name: fc.string(),
    cardCount: fc.integer({ min: 1, max: 10 }),
    rarityWeights: fc.dictionary(rarity, fc.integer({ min: 1, max: 100 }), { minKeys: 1 }),
  });
  fc.assert(
    fc.property(fc.array(rarity, { minLength: 1 }), fc.array(slot), (rarities, slots) => {
      const odds = computePackOdds(buildCards(...rarities), slots);
      expect(odds.rarities.reduce((sum, entry) => sum + entry.expectedCardCount, 0)).toBeCloseTo(
        slots.reduce((sum, { cardCount }) => sum + cardCount, 0),
      );
    }),
  );
});
