import type { Card } from "@cardloft/rules/cards";

/** What an imported row says about its card. Absent and empty fields are ignored. */
export interface CardReference {
  id?: string;
  tcgplayerId?: number;
  cardmarketId?: number;
  mtgoId?: number;
  setCode?: string;
  setName?: string;
  collectorNo?: string;
  name?: string;
}

export type ResolvedPrinting = Pick<
  Card,
  "id" | "oracleId" | "game" | "name" | "setId" | "collectorNo" | "variants" | "isDeckCard"
>;

export interface ResolvedReference {
  card: ResolvedPrinting;
  matchedBy: "id" | "vendorId" | "setAndNumber" | "setAndName" | "name";
  /** True when the reference fits several printings, or names a set or number that did not match. */
  isPrintingGuessed: boolean;
}
