import { GAME_CODES, type GameCode, type Variant } from "../cards";

export type GameModule = "draft" | "boosters" | "collection" | "decks" | "table";

export interface LabelledValue<Value extends string = string> {
  value: Value;
  label: string;
}

/** Everything that differs between games. Screens read it and never branch on `code`. */
export interface GameDefinition {
  code: GameCode;
  name: string;
  status: "full" | "beta" | "planned";
  modules: GameModule[];
  variants: LabelledValue<Variant>[];
  /** Filter on `Card.colors`. */
  colorFilter: { label: string; options: LabelledValue[] };
  /** Filter on the words of `Card.typeLine`. */
  typeFilter: { label: string; options: string[] };
  cardFace: "magic" | "pokemon";
}

const MAGIC: GameDefinition = {
  code: "mtg",
  name: "Magic",
  status: "full",
  modules: ["draft", "boosters", "collection", "decks", "table"],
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
    options: [
      "Creature",
      "Planeswalker",
      "Battle",
      "Instant",
      "Sorcery",
      "Artifact",
      "Enchantment",
      "Land",
    ],
  },
  cardFace: "magic",
};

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

const POKEMON: GameDefinition = {
  code: "pokemon",
  name: "Pokémon",
  status: "beta",
  modules: ["boosters", "collection"],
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
  cardFace: "pokemon",
};

function definePlannedGame(code: GameCode, name: string): GameDefinition {
  return {
    code,
    name,
    status: "planned",
    modules: [],
    variants: [],
    colorFilter: { label: "Colour", options: [] },
    typeFilter: { label: "Type", options: [] },
    cardFace: "magic",
  };
}

const GAME_BY_CODE: Record<GameCode, GameDefinition> = {
  mtg: MAGIC,
  pokemon: POKEMON,
  yugioh: definePlannedGame("yugioh", "Yu-Gi-Oh!"),
  onepiece: definePlannedGame("onepiece", "One Piece"),
};

export function getGame(code: GameCode): GameDefinition {
  return GAME_BY_CODE[code];
}

export const GAMES = GAME_CODES.map(getGame);
