import type { BoosterSlot, Card } from "../cards";
import { getBoosterSize, getSlotRarity } from "./generate-booster";

type EligibilityCard = Pick<Card, "name" | "rarity" | "faces">;

/** Below these counts, the 24 packs of a draft are mostly copies of each other. */
const MIN_DRAFT_NAME_COUNT = 70;
const MIN_DRAFT_COMMON_COUNT = 20;

function countDistinctNames(boosterCards: readonly EligibilityCard[]) {
  const nonbasics = boosterCards.filter((card) => getSlotRarity(card) !== "basicLand");
  const commons = nonbasics.filter((card) => card.rarity === "common");
  return {
    nameCount: new Set(nonbasics.map((card) => card.name)).size,
    commonCount: new Set(commons.map((card) => card.name)).size,
  };
}

/**
 * True when `boosterCards` has a distinct name for every card of a pack and enough commons for
 * the slots that yield nothing else. The second condition excludes promo sets and bonus sheets.
 */
export function canFillBooster(
  boosterCards: readonly EligibilityCard[],
  slots: readonly BoosterSlot[],
): boolean {
  const { nameCount, commonCount } = countDistinctNames(boosterCards);
  const commonSlots = slots.filter(({ rarityWeights }) =>
    Object.keys(rarityWeights).every((rarity) => rarity === "common"),
  );
  return nameCount >= getBoosterSize(slots) && commonCount >= getBoosterSize(commonSlots);
}

/** True when the `boosterCards` of a Magic set are varied enough for an eight-seat draft. */
export function canFillDraft(boosterCards: readonly EligibilityCard[]): boolean {
  const { nameCount, commonCount } = countDistinctNames(boosterCards);
  return nameCount >= MIN_DRAFT_NAME_COUNT && commonCount >= MIN_DRAFT_COMMON_COUNT;
}
