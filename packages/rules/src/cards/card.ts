export const GAME_CODES = ["mtg", "pokemon", "yugioh", "onepiece"] as const;
export type GameCode = (typeof GAME_CODES)[number];

export const RARITIES = ["common", "uncommon", "rare", "mythic", "special"] as const;
export type Rarity = (typeof RARITIES)[number];

export const MANA_COLORS = ["W", "U", "B", "R", "G"] as const;
export type ManaColor = (typeof MANA_COLORS)[number];

export const VARIANTS = ["nonfoil", "foil", "etched", "normal", "holo", "reverseHolo"] as const;
export type Variant = (typeof VARIANTS)[number];

export const LEGALITY_FORMATS = [
  "standard",
  "pioneer",
  "modern",
  "legacy",
  "vintage",
  "pauper",
  "commander",
] as const;
export type LegalityFormat = (typeof LEGALITY_FORMATS)[number];
export type Legality = "legal" | "not_legal" | "restricted" | "banned";

export interface Attack {
  name: string;
  /** Energy type names, such as `["Fire", "Colorless"]`. */
  cost: string[];
  damage: string;
  text: string;
}

export interface CardFace {
  name: string;
  /** Scryfall notation, such as `{2}{W/U}`. Empty when the face has no cost. */
  manaCost: string;
  typeLine: string;
  rulesText: string;
  /** `ManaColor` codes for Magic, energy type names for Pokémon. */
  colors: string[];
  power?: string;
  toughness?: string;
  /** Loyalty of a planeswalker or defense of a battle. */
  loyalty?: string;
  hitPoints?: string;
  attacks?: Attack[];
}

/** One printing, joined with the data that all printings of its card share. */
export interface Card {
  /** Printing id. Stable across catalog builds. */
  id: string;
  /** Shared by all printings of one card. */
  oracleId: string;
  game: GameCode;
  setId: string;
  setCode: string;
  setName: string;
  collectorNo: string;
  /** `Front // Back` for a card with several faces. */
  name: string;
  /** The title on this printing, when it differs from `name`. */
  printedName: string | null;
  /** Scryfall layout, such as `normal`, `split` or `transform`. */
  layout: string;
  rarity: Rarity;
  printedRarity: string;
  colors: string[];
  colorIdentity: ManaColor[];
  manaValue: number;
  typeLine: string;
  faces: [CardFace, ...CardFace[]];
  legalities: Record<LegalityFormat, Legality>;
  /** False for tokens, emblems, meld results and other objects that a deck cannot contain. */
  isDeckCard: boolean;
  variants: [Variant, ...Variant[]];
  /** Euro cents. A variant without a price has no key. */
  priceCentsByVariant: Partial<Record<Variant, number>>;
  /** `YYYY-MM-DD`, or null when no variant has a price. */
  priceDate: string | null;
  /** 0 without an image, 2 when the back face has its own image. */
  imageCount: number;
  /** Draft strength within this printing's set, from about 0 (last pick) to 15 (first pick). */
  draftRating: number;
}

export type SlotRarity = Rarity | "basicLand";

export interface BoosterSlot {
  name: string;
  cardCount: number;
  rarityWeights: Partial<Record<SlotRarity, number>>;
  /** Variant of the cards that this slot yields. Defaults to each card's first variant. */
  variant?: Variant;
}

export interface CardSet {
  id: string;
  game: GameCode;
  code: string;
  name: string;
  /** `YYYY-MM-DD`. */
  releaseDate: string;
  /** Number of distinct collector numbers in the catalog. */
  cardCount: number;
  /** Null when the set has too few booster cards to fill a pack. */
  boosterSlots: BoosterSlot[] | null;
  isDraftable: boolean;
  isSample: boolean;
}
