import { DecklistError, MAX_DECKLIST_LINE_COUNT } from "@cardloft/formats/decklist";
import { MAX_CARD_COUNT } from "@cardloft/rules/deck";

import { formatInteger } from "../../../components/format";
import type { LineProblem } from "./resolve-decklist";

export const LINE_PROBLEM_MESSAGES: Record<LineProblem, string> = {
  unknownCard: "Not in the card catalogue",
  possibleHeading: "Has no count, so it may be a heading",
  notDeckCard: "Tokens and emblems can't go in a deck",
  invalidQuantity: `The count must be a whole number from 1 to ${MAX_CARD_COUNT}`,
};

export function describeImportError(error: unknown): string {
  if (!(error instanceof DecklistError)) {
    return "That list couldn't be read. Please try again.";
  }
  const location = error.lineNumber === null ? "" : ` on line ${error.lineNumber}`;
  switch (error.code) {
    case "tooLarge":
      return "That's over 1 MB, too big for a decklist. Import a whole collection under Collection.";
    case "tooManyLines":
      return `That's over ${formatInteger(MAX_DECKLIST_LINE_COUNT)} lines, too long for a decklist. Import a whole collection under Collection.`;
    case "notText":
      return "That file isn't plain text. Save it as UTF-8 text or CSV, or paste the list.";
    case "malformedXml":
      return `That deck file is damaged${location}. Export it again, or paste the list.`;
    case "unclosedQuote":
      return `A quotation mark${location} is never closed. Fix it and try again.`;
    case "empty":
      return "No cards were found. Put each card on its own line, like “4 Lightning Bolt”.";
  }
}
