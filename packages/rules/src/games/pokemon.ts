import type { BoosterSlot } from "../cards";
import type { GameDefinition } from "./game-definition";

const ENERGY_TYPES = [
  "Grass",
  "Fire",
  "Water",
  "Lightning",
  "Psychic",
  "Fighting",
  "Darkness",
  "Metal",
  "Fairy",
  "Dragon",
  "Colorless",
];

/** Ten cards. Weights are percentages averaged over sets released from 2023 to 2025. */
const MODERN_BOOSTER_SLOTS: BoosterSlot[] = [
  { name: "Common", cardCount: 4, rarityWeights: { common: 100 } },
  { name: "Uncommon", cardCount: 3, rarityWeights: { uncommon: 100 } },
  {
    name: "Reverse holo",
    cardCount: 1,
    rarityWeights: { common: 50, uncommon: 38, rare: 12 },
    variant: "reverseHolo",
  },
  {
    name: "Reverse holo or special",
    cardCount: 1,
    rarityWeights: { common: 43.5, uncommon: 33, rare: 10.5, special: 13 },
    variant: "reverseHolo",
  },
  { name: "Rare", cardCount: 1, rarityWeights: { rare: 76, mythic: 24 } },
];

/** Eleven cards, for the sets that predate reverse holos. Basic Energy counts as common. */
const CLASSIC_BOOSTER_SLOTS: BoosterSlot[] = [
  { name: "Common", cardCount: 7, rarityWeights: { common: 100 } },
  { name: "Uncommon", cardCount: 3, rarityWeights: { uncommon: 100 } },
  { name: "Rare", cardCount: 1, rarityWeights: { rare: 66.7, mythic: 32.3, special: 1 } },
];

export const POKEMON: GameDefinition = {
  code: "pokemon",
  name: "Pokémon",
  status: "beta",
  modules: ["boosters", "collection"],
  hasUniqueCardNames: false,
  variants: [
    { value: "normal", label: "Normal" },
    { value: "holo", label: "Holo" },
    { value: "reverseHolo", label: "Reverse holo" },
  ],
  colorFilter: {
    label: "Type",
    options: ENERGY_TYPES.map((type) => ({ value: type, label: type })),
  },
  typeFilter: { label: "Kind of card", options: ["Pokémon", "Trainer", "Energy"] },
  rarityLabels: {
    common: "Common",
    uncommon: "Uncommon",
    rare: "Rare",
    mythic: "Holo or ultra rare",
    special: "Special rare",
  },
  boosterSlotTables: [MODERN_BOOSTER_SLOTS, CLASSIC_BOOSTER_SLOTS],
  cardFace: "pokemon",
};
