import { getSlotRarity, RARITY_FALLBACK_ORDER, SLOT_RARITIES } from "../booster";
import type { BoosterSlot, Card, SlotRarity } from "../cards";

export interface RarityProbability {
  rarity: SlotRarity;
  probability: number;
}

export interface SlotOdds {
  slot: BoosterSlot;
  /** The distribution of one card of the slot, from the most common rarity up. Sums to 1. */
  rarities: RarityProbability[];
}

export interface RarityOdds {
  rarity: SlotRarity;
  expectedCardCount: number;
  /** Probability that a pack has at least one card of `rarity`. */
  packProbability: number;
}

export interface PackOdds {
  slots: SlotOdds[];
  rarities: RarityOdds[];
}

const sumNumbers = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0);

function computeSlotOdds(slot: BoosterSlot, printedRarities: Set<SlotRarity>): SlotOdds {
  const draws = SLOT_RARITIES.map((drawnRarity) => ({
    rarity: RARITY_FALLBACK_ORDER[drawnRarity].find((rarity) => printedRarities.has(rarity)),
    weight: slot.rarityWeights[drawnRarity] ?? 0,
  }));
  const sumWeights = (items: typeof draws) => sumNumbers(items.map(({ weight }) => weight));
  const rarities = SLOT_RARITIES.map((rarity) => ({
    rarity,
    probability: sumWeights(draws.filter((draw) => draw.rarity === rarity)) / sumWeights(draws),
  }));
  return { slot, rarities: rarities.filter(({ probability }) => probability > 0) };
}

function computeRarityOdds(rarity: SlotRarity, slotOdds: SlotOdds[]): RarityOdds {
  let expectedCardCount = 0;
  let absenceProbability = 1;
  for (const { slot, rarities } of slotOdds) {
    const probability = rarities.find((entry) => entry.rarity === rarity)?.probability ?? 0;
    expectedCardCount += probability * slot.cardCount;
    absenceProbability *= (1 - probability) ** slot.cardCount;
  }
  return { rarity, expectedCardCount, packProbability: 1 - absenceProbability };
}

/**
 * Computes the odds of `generateBooster(boosterCards, slots)`. The weight of a rarity that
 * `boosterCards` lacks moves to its fallback. A rarity running out within one pack is not modelled.
 */
export function computePackOdds(
  boosterCards: readonly Pick<Card, "rarity" | "faces">[],
  slots: readonly BoosterSlot[],
): PackOdds {
  const printedRarities = new Set(boosterCards.map(getSlotRarity));
  const slotOdds = slots.map((slot) => computeSlotOdds(slot, printedRarities));
  return {
    slots: slotOdds,
    rarities: SLOT_RARITIES.map((rarity) => computeRarityOdds(rarity, slotOdds)).filter(
      ({ expectedCardCount }) => expectedCardCount > 0,
    ),
  };
}
