import type { GameCode, Variant } from "@cardloft/rules/cards";

export type PackOutcome = "added" | "discarded";

export interface OpenedPackTable {
  id: string;
  game: GameCode;
  setId: string;
  openedAt: number;
  /** Number of cards that the user has turned face up. */
  revealedCount: number;
  /** Null until the user adds the cards to the collection or discards them. */
  outcome: PackOutcome | null;
}

export interface OpenedPackCardTable {
  packId: string;
  /** Zero-based position in the reveal order. */
  revealIndex: number;
  cardId: string;
  variant: Variant;
  /** 1 when the collection had no printing of the card at `openedAt`. */
  isNew: 0 | 1;
}

export interface BoostersTables {
  openedPacks: OpenedPackTable;
  openedPackCards: OpenedPackCardTable;
}
