import type { DeckFormat, DeckZone } from "@cardloft/rules/deck";

export const MAX_DECKLIST_BYTE_COUNT = 1_000_000;
export const MAX_DECKLIST_LINE_COUNT = 2_000;

/** The zone as the file marks it. `excluded` is the maybeboard. */
export type DecklistZone = DeckZone | "companion" | "excluded";

/** Everything that a line says about which card it means. */
export interface DecklistReference {
  name: string;
  setCode?: string;
  collectorNo?: string;
  /** Scryfall id. */
  id?: string;
  mtgoId?: number;
}

/** A line that is not blank, a heading or a comment. Whether it names a card is not yet known. */
export interface DecklistLine {
  /** 1-based. Several cards share a line number in XML without line breaks. */
  lineNumber: number;
  /** The line as the user would recognise it. */
  text: string;
  /** Null when the line has none, NaN when it is not a number. Not checked against any limit. */
  quantity: number | null;
  zone: DecklistZone;
  finish: "nonfoil" | "foil" | "etched";
  reference: DecklistReference;
  /** True for a line that looks like a title or a category, even if a card has that name. */
  isPossibleHeading?: boolean;
}

export interface Decklist {
  name: string | null;
  format: DeckFormat | null;
  lines: DecklistLine[];
}

export type DecklistErrorCode =
  "tooLarge" | "tooManyLines" | "notText" | "malformedXml" | "unclosedQuote" | "empty";

/** The input as a whole cannot be read. */
export class DecklistError extends Error {
  constructor(
    readonly code: DecklistErrorCode,
    message: string,
    readonly lineNumber: number | null = null,
  ) {
    super(message);
    this.name = "DecklistError";
  }
}
