import type { GameCode, Rarity, Variant } from "@cardloft/rules/cards";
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

/**
 * A live entry with the catalog columns that lists filter, sort and sum by, so that those queries
 * need no join. Derived data: call `refreshEntryIndex` before reading it.
 */
export interface IndexedEntryRow extends Pick<
  CollectionEntryRow,
  | "game"
  | "cardId"
  | "variant"
  | "virtual"
  | "proxy"
  | "quantity"
  | "condition"
  | "binder"
  | "addedAt"
> {
  entryId: string;
  /** `UNAVAILABLE_ORACLE_KEY` when the catalog lacks the card; the columns below are then null. */
  oracleKey: number;
  setId: string | null;
  collectorIndex: number | null;
  rarity: Rarity | null;
  /** The current price of one real copy. */
  priceCents: number | null;
  priceDate: string | null;
}

/** The default printing and variant of each catalog card. Derived like `IndexedEntryRow`. */
export type IndexedCardRow = Pick<
  IndexedEntryRow,
  "oracleKey" | "game" | "priceCents" | "setId" | "collectorIndex" | "rarity" | "cardId" | "variant"
>;

/** Sums over `indexedEntries`, which triggers on that table keep current. */
export interface ValueTotalRow {
  game: GameCode;
  virtual: 0 | 1;
  /** Empty for unavailable cards. */
  rarity: Rarity | "";
  /** Empty for proxies and unpriced copies. */
  priceDate: string;
  quantity: number;
  /** Copies without a price. Proxies are not among them. */
  unpricedQuantity: number;
  valueCents: number;
}

/** Sums over the entries of one set that pass `virtualFilter`. Maintained like `ValueTotalRow`. */
export interface SetTotalRow {
  game: GameCode;
  virtualFilter: "exclude" | "include" | "only";
  /** Empty for unavailable cards. */
  setId: string;
  /** Distinct collector numbers with at least one copy. */
  ownedCount: number;
  quantity: number;
  valueCents: number;
}

export interface CollectionTables {
  collectionEntries: CollectionEntryRow;
  collectionImports: CollectionImportRow;
  collectionImportAdditions: CollectionImportAdditionRow;
  cardPrices: CardPriceRow;
  indexedEntries: IndexedEntryRow;
  indexedCards: IndexedCardRow;
  valueTotals: ValueTotalRow;
  setTotals: SetTotalRow;
  /** Has one row: the version of the catalog from which the indexed rows were derived. */
  indexedCatalog: { contentVersion: string };
  /** Cards whose indexed rows are out of date. Triggers insert them. */
  staleCards: { cardId: string };
}
