import type { BoosterSlot, GameCode, Rarity, Variant } from "../cards";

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
  /** False when different cards can share a name, so that a name alone does not identify a card. */
  hasUniqueCardNames: boolean;
  variants: LabelledValue<Variant>[];
  /** Filter on `Card.colors`. */
  colorFilter: { label: string; options: LabelledValue[] };
  /** Filter on the words of `Card.typeLine`. */
  typeFilter: { label: string; options: string[] };
  /** Names of the rarity tiers. One card's own rarity is `Card.printedRarity`. */
  rarityLabels: Record<Rarity, string>;
  /** Candidate pack layouts, newest first. `chooseBoosterSlots` selects one for each set. */
  boosterSlotTables: BoosterSlot[][];
  cardFace: "magic" | "pokemon";
}
