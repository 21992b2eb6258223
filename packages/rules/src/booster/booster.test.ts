import fc from "fast-check";

import { buildBoosterCards } from "../draft-testing";
import { createSeededRandom } from "../random";
import { buildCard } from "../testing";
import { canFillBooster, canFillDraft, generateBooster, PLAY_BOOSTER_SLOTS } from ".";

const boosterCards = buildBoosterCards();

function buildSlot(rarityWeights, overrides = {}) {
  return { name: "Test", cardCount: 1, rarityWeights, ...overrides };
}

function drawCards(cards, slot, drawCount) {
  const random = createSeededRandom(1);
  return Array.from({ length: drawCount }, () => generateBooster(cards, [slot], random)[0].card);
}

describe("generateBooster", () => {
  test("yields 14 distinct names from any 14 or more cards with several printings", () => {
    const cardsArbitrary = fc.shuffledSubarray(boosterCards, { minLength: 14, maxLength: 40 });
    fc.assert(
      fc.property(cardsArbitrary, fc.integer(), (cards, seed) => {
        const reprints = cards.map((card) => ({ ...card, id: `${card.id}:2`, rarity: "rare" }));
        const random = createSeededRandom(seed);
        const pack = generateBooster([...cards, ...reprints], PLAY_BOOSTER_SLOTS, random);
        expect(pack).toHaveLength(14);
        expect(new Set(pack.map(({ card }) => card.name)).size).toBe(14);
      }),
    );
  });

  test("consumes three random numbers per card", () => {
    const random = jest.fn(createSeededRandom(1));
    generateBooster(boosterCards, PLAY_BOOSTER_SLOTS, random);
    expect(random).toHaveBeenCalledTimes(3 * 14);
  });

  test("draws rarities in proportion to their weights", () => {
    const cards = drawCards(boosterCards, buildSlot({ rare: 3, mythic: 1 }), 2000);
    expect(cards.filter((card) => card.rarity === "mythic").length / 2000).toBeCloseTo(0.25, 1);
  });

  test("does not favour a name for having more printings", () => {
    const reprints = ["1", "2", "3", "4"].map((id) => buildCard({ id, name: "Reprinted" }));
    const cards = drawCards([buildCard(), ...reprints], buildSlot({ common: 1 }), 2000);
    expect(cards.filter((card) => card.name === "Reprinted").length / 2000).toBeCloseTo(0.5, 1);
  });

  test("keeps basic lands out of common slots", () => {
    const cards = drawCards(boosterCards, buildSlot({ common: 1 }), 1000);
    expect(cards.map((card) => card.name)).not.toContain("Forest");
  });

  test.each([
    ["mythic", "rare"],
    ["uncommon", "common"],
  ])("replaces a missing %s with a %s", (missingRarity, expectedRarity) => {
    const cards = boosterCards.filter((card) => card.rarity !== missingRarity);
    const [card] = drawCards(cards, buildSlot({ [missingRarity]: 1 }), 1);
    expect(card.rarity).toBe(expectedRarity);
  });

  test("fills a foil slot with a card that exists in foil, and otherwise in its first variant", () => {
    const cards = [
      buildCard({ name: "Plain", variants: ["nonfoil"] }),
      buildCard({ name: "Shiny" }),
    ];
    const slot = buildSlot({ common: 1 }, { cardCount: 2, variant: "foil" });
    expect(generateBooster(cards, [slot], () => 0)).toMatchObject([
      { card: { name: "Shiny" }, variant: "foil" },
      { card: { name: "Plain" }, variant: "nonfoil" },
    ]);
  });

  test("throws when there are too few names", () => {
    expect(() => generateBooster([buildCard()], PLAY_BOOSTER_SLOTS, () => 0)).toThrow(
      "fewer distinct names",
    );
  });
});

describe("set eligibility", () => {
  test("accepts a full set for packs and drafts", () => {
    expect(canFillBooster(boosterCards, PLAY_BOOSTER_SLOTS)).toBe(true);
    expect(canFillDraft(boosterCards)).toBe(true);
  });

  test("accepts a small set for packs only", () => {
    const cards = boosterCards.slice(0, 30);
    expect(canFillBooster(cards, PLAY_BOOSTER_SLOTS)).toBe(true);
    expect(canFillDraft(cards)).toBe(false);
  });

  test("rejects a set without commons", () => {
    const cards = boosterCards.filter((card) => card.rarity !== "common");
    expect(canFillBooster(cards, PLAY_BOOSTER_SLOTS)).toBe(false);
    expect(canFillDraft(cards)).toBe(false);
  });
});
