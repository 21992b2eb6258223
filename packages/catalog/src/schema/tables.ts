import type { GameCode, Rarity, Variant } from "@cardloft/rules/cards";

/** Incremented whenever a change makes older catalog files unreadable to the queries. */
export const CATALOG_SCHEMA_VERSION = 1;

export type SqlBoolean = 0 | 1;

/** Has exactly one row. */
export interface CatalogInfoTable {
  schemaVersion: number;
  /** Hash of the content. Builds from equal data have equal versions. */
  contentVersion: string;
  /** Epoch milliseconds. Orders two catalogs whose content differs. */
  builtAt: number;
  /** The latest `printings.priceDate`. */
  priceDate: string | null;
  printingCount: number;
}

export interface CardSetsTable {
  /** `<game>:<code>`. */
  id: string;
  game: GameCode;
  code: string;
  name: string;
  releaseDate: string;
  cardCount: number;
  /** JSON `BoosterSlot[]`. */
  boosterSlots: string | null;
  isDraftable: SqlBoolean;
  isSample: SqlBoolean;
}

/** The short columns that all printings of a card share. */
export interface OracleCardsTable {
  /** Ascends in name order. It differs between builds, so never store it outside the catalog. */
  oracleKey: number;
  oracleId: string;
  game: GameCode;
  name: string;
  typeLine: string;
  /** JSON string array. */
  colors: string;
  /** `ManaColor` codes in WUBRG order, such as `UB`. */
  colorIdentity: string;
  manaValue: number;
  isDeckCard: SqlBoolean;
  /** 1 for exactly one card of each name in a game; a deck card is preferred. */
  isPrimaryForName: SqlBoolean;
  /** 1 for a card that can be a commander, alone or as a Background. */
  isCommanderCandidate: SqlBoolean;
  defaultPrintingId: string;
  /** The normalised words of all of the card's names, each after a space. */
  searchNames: string;
}

export const NAME_BLOCK_SIZE = 16;

/**
 * The `searchNames` of the cards from `firstOracleKey` on, `NAME_BLOCK_SIZE` to a row. A scan costs
 * more per row than per byte, so a substring search tests blocks first, then the cards of each hit.
 */
export interface NameBlocksTable {
  firstOracleKey: number;
  searchNames: string;
}

/** The long columns that all printings of a card share, kept apart so that joins stay fast. */
export interface OracleTextsTable {
  oracleKey: number;
  /** Normalised type line. */
  searchType: string;
  /** Normalised rules text of all faces, without reminder text. */
  searchText: string;
  /** See `encodeLegalities`. */
  legalities: string;
  /** See `encodeFaces`. */
  faces: string;
}

/** Where a name comes from. When several cards have one name, the lowest value wins. */
export const NAME_KIND = { full: 0, frontFace: 1, otherFace: 2, printed: 3 } as const;

/** Every name by which a card can be found. */
export interface CardNamesTable {
  /** See `getNameKey`. */
  nameKey: string;
  oracleKey: number;
  kind: (typeof NAME_KIND)[keyof typeof NAME_KIND];
  /** For `NAME_KIND.printed`, a printing that shows the name. */
  printingId: string | null;
}

export type VariantPriceColumn = `${Variant}PriceCents`;

export interface PrintingsTable extends Record<VariantPriceColumn, number | null> {
  /** `Card.id`. */
  id: string;
  oracleKey: number;
  setId: string;
  collectorNo: string;
  /** Zero-based rank of `collectorNo` in its set, in the order 2, 10, 10a. */
  collectorIndex: number;
  rarity: Rarity;
  /** Null when it equals `rarity`. */
  printedRarity: string | null;
  printedName: string | null;
  layout: string;
  /** Comma-separated `Variant` values. */
  variants: string;
  priceDate: string | null;
  imageCount: number;
  isBoosterCard: SqlBoolean;
  draftRating: number;
  tcgplayerId: number | null;
  tcgplayerEtchedId: number | null;
  cardmarketId: number | null;
  mtgoId: number | null;
  mtgoFoilId: number | null;
}

/** Ratings from the picks of a drafted set, which can include cards printed in other sets. */
export interface DraftRatingsTable {
  setId: string;
  oracleKey: number;
  draftRating: number;
}

export interface CatalogTables {
  catalogInfo: CatalogInfoTable;
  cardSets: CardSetsTable;
  oracleCards: OracleCardsTable;
  oracleTexts: OracleTextsTable;
  cardNames: CardNamesTable;
  nameBlocks: NameBlocksTable;
  printings: PrintingsTable;
  draftRatings: DraftRatingsTable;
}
