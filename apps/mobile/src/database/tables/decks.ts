import type { GameCode } from "@cardloft/rules/cards";
import type { DeckFormat, DeckZone } from "@cardloft/rules/deck";

export interface DeckRow {
  id: string;
  userId: string | null;
  game: GameCode;
  name: string;
  format: DeckFormat;
  /** The draft whose pool this deck holds. Not a foreign key: the draft can be deleted. */
  sourceDraftId: string | null;
  /** Epoch milliseconds. Rises with every change to the deck or to its cards. */
  updatedAt: number;
  deleted: 0 | 1;
}

export interface DeckCardRow {
  deckId: string;
  cardId: string;
  zone: DeckZone;
  count: number;
}

export interface DecksTables {
  decks: DeckRow;
  /** A deleted deck keeps its rows, so that the deletion can be undone. */
  deckCards: DeckCardRow;
}
