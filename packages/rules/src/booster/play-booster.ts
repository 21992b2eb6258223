import type { BoosterSlot } from "../cards";

/** The 14 slots used for every Magic set. Weights are percentages averaged over real sets. */
export const PLAY_BOOSTER_SLOTS: BoosterSlot[] = [
  { name: "Land", cardCount: 1, rarityWeights: { basicLand: 60, common: 40 } },
  { name: "Common", cardCount: 7, rarityWeights: { common: 100 } },
  { name: "Uncommon", cardCount: 3, rarityWeights: { uncommon: 100 } },
  {
    name: "Wildcard",
    cardCount: 1,
    rarityWeights: { common: 15, uncommon: 64.5, rare: 17.7, mythic: 2.8 },
  },
  {
    name: "Foil",
    cardCount: 1,
    rarityWeights: { common: 58, uncommon: 32.7, rare: 8, mythic: 1.3 },
    variant: "foil",
  },
  { name: "Rare", cardCount: 1, rarityWeights: { rare: 85.7, mythic: 14.3 } },
];
