import type { Card, CardSet } from "@cardloft/rules/cards";

export interface VendorIds {
  tcgplayerId?: number;
  tcgplayerEtchedId?: number;
  cardmarketId?: number;
  mtgoId?: number;
  mtgoFoilId?: number;
}

/** A `Card` with the data that the catalog stores but the app's card objects do not carry. */
export interface CatalogCard extends Card {
  isBoosterCard: boolean;
  /** Source URLs, front face first. Only the server's export contains them. */
  imageUrls: { grid: string; full: string }[];
  vendorIds: VendorIds;
  /** The printing with the highest value is its card's default and supplies the shared text. */
  defaultPriority: number;
}

/** `cardCount` is derived from the cards. */
export type CatalogSet = Omit<CardSet, "cardCount">;

export interface CatalogRating {
  /** The drafted set. */
  setId: string;
  oracleId: string;
  draftRating: number;
}

/** What each game's importer produces. Ids are unique, and every `setId` is in `sets`. */
export interface CatalogContent {
  sets: CatalogSet[];
  cards: CatalogCard[];
  ratings: CatalogRating[];
}
