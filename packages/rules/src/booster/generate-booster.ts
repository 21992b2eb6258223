import { groupBy } from "../arrays";
import {
  isBasicLand,
  RARITIES,
  type BoosterSlot,
  type Card,
  type SlotRarity,
  type Variant,
} from "../cards";
import { pickRandomItem, type RandomSource } from "../random";

/** The fields of a printing that booster generation reads. */
export type BoosterCandidate = Pick<Card, "name" | "rarity" | "faces" | "variants">;

export interface BoosterCard<Printing = Card> {
  card: Printing;
  variant: Variant;
  slotName: string;
}

/** The order in which rarity weights are accumulated, independent of a table's key order. */
export const SLOT_RARITIES: readonly SlotRarity[] = ["basicLand", ...RARITIES];

/** For each drawn rarity, the rarities to try in order until one has a card left. */
export const RARITY_FALLBACK_ORDER: Record<SlotRarity, SlotRarity[]> = {
  basicLand: ["basicLand", "common", "uncommon", "rare", "mythic", "special"],
  common: ["common", "uncommon", "rare", "mythic", "special", "basicLand"],
  uncommon: ["uncommon", "common", "rare", "mythic", "special", "basicLand"],
  rare: ["rare", "mythic", "special", "uncommon", "common", "basicLand"],
  mythic: ["mythic", "rare", "special", "uncommon", "common", "basicLand"],
  special: ["special", "mythic", "rare", "uncommon", "common", "basicLand"],
};

export function getSlotRarity(card: Pick<Card, "rarity" | "faces">): SlotRarity {
  return isBasicLand(card) ? "basicLand" : card.rarity;
}

export function getBoosterSize(slots: readonly BoosterSlot[]): number {
  return slots.reduce((sum, slot) => sum + slot.cardCount, 0);
}

/**
 * Draws one pack from `boosterCards`, in slot order and with no repeated name. Each card consumes
 * exactly three random numbers: its rarity, its name and its printing. A name is therefore no more
 * likely for having several printings. Throws when `boosterCards` has too few distinct names.
 */
export function generateBooster<Printing extends BoosterCandidate>(
  boosterCards: readonly Printing[],
  slots: readonly BoosterSlot[],
  random: RandomSource,
): BoosterCard<Printing>[] {
  const pack: BoosterCard<Printing>[] = [];
  const cardsByRarity = groupBy(boosterCards, getSlotRarity);
  const usedNames = new Set<string>();
  for (const slot of slots) {
    for (let cardIndex = 0; cardIndex < slot.cardCount; cardIndex += 1) {
      const candidates = findCandidates(cardsByRarity, drawRarity(slot, random), usedNames);
      const card = drawPrinting(preferVariant(candidates, slot.variant), random);
      const variant = card.variants.find((value) => value === slot.variant) ?? card.variants[0];
      pack.push({ card, variant, slotName: slot.name });
      usedNames.add(card.name);
    }
  }
  return pack;
}

function drawRarity(slot: BoosterSlot, random: RandomSource): SlotRarity {
  let totalWeight = 0;
  const upperBounds = SLOT_RARITIES.map((rarity) => {
    totalWeight += slot.rarityWeights[rarity] ?? 0;
    return totalWeight;
  });
  const threshold = random() * totalWeight;
  const rarity = SLOT_RARITIES[upperBounds.findIndex((upperBound) => threshold < upperBound)];
  if (rarity === undefined) {
    throw new RangeError(`Booster slot "${slot.name}" has no positive value in rarityWeights`);
  }
  return rarity;
}

function findCandidates<Printing extends BoosterCandidate>(
  cardsByRarity: ReadonlyMap<SlotRarity, Printing[]>,
  drawnRarity: SlotRarity,
  usedNames: ReadonlySet<string>,
): Printing[] {
  for (const rarity of RARITY_FALLBACK_ORDER[drawnRarity]) {
    const candidates = cardsByRarity.get(rarity)?.filter((card) => !usedNames.has(card.name)) ?? [];
    if (candidates.length > 0) {
      return candidates;
    }
  }
  throw new RangeError("boosterCards has fewer distinct names than the slots require");
}

/** Narrows `candidates` to those printed in `variant`, unless none is. */
function preferVariant<Printing extends BoosterCandidate>(
  candidates: Printing[],
  variant: Variant | undefined,
): Printing[] {
  const matches = candidates.filter((card) => variant && card.variants.includes(variant));
  return matches.length > 0 ? matches : candidates;
}

function drawPrinting<Printing extends BoosterCandidate>(
  candidates: Printing[],
  random: RandomSource,
): Printing {
  const name = pickRandomItem([...new Set(candidates.map((card) => card.name))], random);
  const printings = candidates.filter((card) => card.name === name);
  return pickRandomItem(printings, random);
}
