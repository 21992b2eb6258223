import { PLAY_BOOSTER_SLOTS } from "../booster";
import { CARD_TYPES } from "../cards";
import type { GameDefinition } from "./game-definition";

export const MAGIC: GameDefinition = {
  code: "mtg",
  name: "Magic",
  status: "full",
  modules: ["draft", "boosters", "collection", "decks", "table"],
  hasUniqueCardNames: true,
  variants: [
    { value: "nonfoil", label: "Regular" },
    { value: "foil", label: "Foil" },
    { value: "etched", label: "Etched" },
  ],
  colorFilter: {
    label: "Colour",
    options: [
      { value: "W", label: "White" },
      { value: "U", label: "Blue" },
      { value: "B", label: "Black" },
      { value: "R", label: "Red" },
      { value: "G", label: "Green" },
      { value: "C", label: "Colourless" },
    ],
  },
  typeFilter: {
    label: "Type",
    options: [...CARD_TYPES],
  },
  rarityLabels: {
    common: "Common",
    uncommon: "Uncommon",
    rare: "Rare",
    mythic: "Mythic rare",
    special: "Special",
  },
  boosterSlotTables: [PLAY_BOOSTER_SLOTS],
  cardFace: "magic",
};
