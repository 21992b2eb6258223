import type { GameCode, Variant } from "@cardloft/rules/cards";
import type { Condition, Language } from "@cardloft/rules/collection";

export interface CollectionEntryRow {
  id: string;
  userId: string | null;
  game: GameCode;
  cardId: string;
  cardName: string;
  variant: Variant;
  condition: Condition;
  language: Language;
  binder: string;
  notes: string;
  /** 0 in a tombstone, otherwise at least 1. */
  quantity: number;
  proxy: 0 | 1;
  virtual: 0 | 1;
  addedAt: number;
  updatedAt: number;
  deleted: 0 | 1;
}

/** One imported file. Stays on the device. */
export interface CollectionImportRow {
  id: string;
  game: GameCode;
  fileName: string;
  contentHash: string;
  totalQuantity: number;
  importedAt: number;
}

/** The quantity that an import added to an entry, which undoing the import subtracts. */
export interface CollectionImportAdditionRow {
  importId: string;
  entryId: string;
  quantity: number;
}

/** A refreshed price. It applies unless the catalog's price has a later date. */
export interface CardPriceRow {
  cardId: string;
  variant: Variant;
  priceCents: number;
  /** `YYYY-MM-DD`. */
  priceDate: string;
}

export interface CollectionTables {
  collectionEntries: CollectionEntryRow;
  collectionImports: CollectionImportRow;
  collectionImportAdditions: CollectionImportAdditionRow;
  cardPrices: CardPriceRow;
}
